import { act, screen } from '@testing-library/react-native';

import {
  askCloud,
  getLastPayload,
  giveConsent,
  pressClosingButton,
  renderAskSheet,
  renderCanvas,
  submitQuestion,
  typeQuestion,
} from '../../../test/askDriver';
import { deferNextCall, failNextCall, getModelMock } from '../../../test/cloudDriver';
import { countPixels } from '../../../test/countPixels';
import { pressButton } from '../../../test/renderApp';

const LARGE_SCAN = ['scan', { bounds: { x: 0, y: 0, w: 600, h: 800 }, recognizedText: 'The whole page' }];
const isRed = ([red, green]) => red - green > 40;
const isBlue = ([red, , blue]) => blue - red > 40;
const getCreditsLeft = (app) => app.services.account.getEntitlement().creditsLeft;

describe('what is sent', () => {
  test('has no pixel from outside the lasso, even within its bounding box', async () => {
    const app = await renderCanvas({
      items: [
        [
          'stroke',
          {
            color: 'blue',
            positions: [
              [40, 40],
              [80, 40],
            ],
          },
        ],
        [
          'stroke',
          {
            color: 'red',
            positions: [
              [120, 140],
              [150, 140],
            ],
          },
        ],
      ],
    });
    await app.dragPointer([
      [20, 20],
      [160, 20],
      [20, 160],
    ]);
    await pressButton('Ask');

    await askCloud();

    const [image] = getLastPayload(app, 'ask').images;
    expect(countPixels(image, isBlue)).toBeGreaterThan(0);
    expect(countPixels(image, isRed)).toBe(0);
  });

  test('has the text of enclosed items, and not of a selected item that the lasso cuts', async () => {
    const app = await renderAskSheet({
      items: [
        ['textBox', { text: 'Enclosed', bounds: { x: 40, y: 40, w: 100, h: 24 } }],
        ['textBox', { text: 'Cut by the lasso', bounds: { x: 100, y: 100, w: 200, h: 24 } }],
      ],
    });

    await askCloud();

    expect(app.editor.getSelectedItems()).toHaveLength(2);
    expect(getLastPayload(app, 'ask').text).toBe('Enclosed');
  });

  test('is the picture alone for part of a scan, which selects nothing', async () => {
    const app = await renderAskSheet({ items: [LARGE_SCAN] });

    await askCloud();

    expect(app.editor.getSelectedItems()).toEqual([]);
    expect(getLastPayload(app, 'ask')).toMatchObject({ images: [{ mimeType: 'image/png' }], text: '' });
  });

  test('is only the tapped item when there is no lasso', async () => {
    const app = await renderCanvas({
      items: [
        ['sticky', { color: 'blue' }],
        [
          'stroke',
          {
            color: 'red',
            positions: [
              [50, 170],
              [190, 170],
            ],
          },
        ],
      ],
    });
    await app.dragPointer([[100, 100]]);
    await pressButton('Ask');

    await askCloud();

    const { images, text } = getLastPayload(app, 'ask');
    expect(text).toBe('Sticky words');
    expect(countPixels(images[0], isRed)).toBe(0);
  });

  test('a loop around empty space offers no Ask', async () => {
    const app = await renderCanvas();

    await app.circleBounds({ x: 40, y: 300, w: 100, h: 100 });

    expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();
  });
});

describe('the conversation', () => {
  test('continues from the paywall once a free user has started the trial', async () => {
    await renderAskSheet({ planId: 'free' });

    await pressButton('Start 7-day free trial');
    await pressClosingButton('Continue');

    expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
  });

  test('sends earlier turns with a follow-up', async () => {
    const app = await renderAskSheet();
    await askCloud('First?');

    await askCloud('Second?');

    expect(getLastPayload(app, 'ask').history).toEqual([{ question: 'First?', answer: 'Sample answer.' }]);
  });

  test('keeps the question after Cancel', async () => {
    const app = await renderAskSheet();
    deferNextCall(app, 'ask');
    await askCloud('Why?');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Why?');
  });

  test('repeats the requestId when Ask is pressed again after a failure', async () => {
    const app = await renderAskSheet();
    failNextCall(app, 'ask', 'provider-error');
    await askCloud();

    await pressButton('Ask');
    await giveConsent();

    const [first, second] = app.adapters.firebase.callFunction.mock.calls.filter(([name]) => name === 'ask');
    expect(second[1].requestId).toBe(first[1].requestId);
  });

  test('sends the edited question after a failure', async () => {
    const app = await renderAskSheet();
    failNextCall(app, 'ask', 'provider-error');
    await askCloud('First wording?');

    await askCloud('Second wording?');

    expect(getLastPayload(app, 'ask').question).toBe('Second wording?');
  });

  test('refuses a question of more than 2,000 characters', async () => {
    await renderAskSheet();

    await typeQuestion('a'.repeat(2001));

    expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask' })).toBeDisabled();
  });

  test('asks before discarding a typed question', async () => {
    await renderAskSheet();
    await typeQuestion('Why?');

    await pressButton('Close');
    await pressClosingButton('Keep it');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Why?');
  });

  test('reopens from the notebook menu', async () => {
    await renderAskSheet();
    await askCloud();
    await pressClosingButton('Close');

    await pressButton('More');
    await pressClosingButton('Last answer');

    expect(screen.getByText('Sample answer.')).toBeOnTheScreen();
  });
});

describe('web search', () => {
  async function renderSearchAnswer(reply) {
    const app = await renderAskSheet({ planId: 'pro' });
    if (reply) getModelMock(app, 'search').mockResolvedValueOnce(reply);
    await pressButton('Search web', 'switch');
    await askCloud();
    return app;
  }

  test.each(['Source 1', 'Source 1: Sample source, example.org'])('"%s" opens the source', async (name) => {
    const { adapters } = await renderSearchAnswer();

    await pressButton(name, 'link');

    expect(adapters.linking.openUrl).toHaveBeenCalledWith('https://example.org/');
  });

  test('shows the URL of a link that is not a source before opening it', async () => {
    const { adapters } = await renderSearchAnswer({
      answer: '[More](https://example.com/?q=notes)',
      sources: [],
    });

    await pressButton('More', 'link');

    expect(screen.getByText('https://example.com/?q=notes')).toBeOnTheScreen();
    expect(adapters.linking.openUrl).not.toHaveBeenCalled();
  });

  test('shows links of other schemes as text', async () => {
    await renderSearchAnswer({
      answer: '[a](tel:123) [b](nibfolio://x) [c](mailto:a@example.org)',
      sources: [],
    });

    expect(screen.getByText('a b c')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('copies the answer with its sources', async () => {
    const { adapters } = await renderSearchAnswer();

    await pressButton('Copy answer');

    expect(adapters.clipboard.copyText).toHaveBeenCalledWith(
      'Sample answer. [1]\n\n[1] Sample source: https://example.org/',
    );
  });
});

describe('the on-device assistant', () => {
  async function askDevice() {
    await pressButton('On this device', 'tab');
    await submitQuestion();
  }

  function getLastPrompt({ adapters }) {
    return adapters.onDeviceAssistant.generateAnswer.mock.lastCall[0].at(-1).content;
  }

  test('answers from typed text while offline and without credits', async () => {
    const app = await renderAskSheet({ creditsLeft: 0 });
    await act(async () => app.adapters.network.setIsOnline(false));

    await askDevice();

    expect(await screen.findByText('Device answer.')).toBeOnTheScreen();
    expect(getLastPrompt(app)).toContain('Sticky words');
  });

  test('sends and charges nothing', async () => {
    const app = await renderAskSheet();

    await askDevice();

    await screen.findByText('Device answer.');
    expect(app.adapters.firebase.callFunction).not.toHaveBeenCalled();
    expect(getCreditsLeft(app)).toBe(300);
  });

  test('recognizes the circled part of a scan', async () => {
    const app = await renderAskSheet({ items: [LARGE_SCAN] });
    app.adapters.textRecognizer.recognizeText.mockResolvedValueOnce({ text: 'One corner', words: [] });

    await askDevice();

    await screen.findByText('Device answer.');
    expect(getLastPrompt(app)).toBe('Material:\nOne corner\n\nQuestion: Why?');
  });

  test('says that handwriting gives it no text', async () => {
    await renderAskSheet({
      items: [
        [
          'stroke',
          {
            positions: [
              [40, 40],
              [80, 40],
            ],
          },
        ],
      ],
    });

    await askDevice();

    expect(await screen.findByText('No text to work from')).toBeOnTheScreen();
  });

  test('keeps the question when the model fails', async () => {
    const app = await renderAskSheet();
    app.adapters.onDeviceAssistant.generateAnswer.mockRejectedValueOnce(new Error('guardrailViolation'));

    await askDevice();

    expect(await screen.findByText('This device couldn’t answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Why?');
  });

  test('discards an answer that arrives after Cancel', async () => {
    const app = await renderAskSheet();
    let resolveAnswer;
    app.adapters.onDeviceAssistant.generateAnswer.mockReturnValueOnce(
      new Promise((resolve) => (resolveAnswer = resolve)),
    );
    await askDevice();

    await pressButton('Cancel');
    await act(async () => resolveAnswer('Late answer.'));

    expect(screen.queryByText('Late answer.')).toBeNull();
  });

  test('offers the cloud where it is unavailable', async () => {
    const app = await renderAskSheet();
    app.adapters.onDeviceAssistant.isAvailable.mockReturnValue(false);
    await pressButton('On this device', 'tab');
    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();

    await pressButton('Use cloud');

    expect(screen.getByRole('tab', { name: 'Cloud' })).toBeSelected();
  });
});
