import { screen } from '@testing-library/react-native';

import {
  askCloud,
  getLastPayload,
  giveConsent,
  renderAskSheet,
  typeQuestion,
} from '../../../test/drivers/askDriver';
import { deferNextCall, failNextCall, getModelMock } from '../../../test/drivers/cloudDriver';
import { pressAndSettle, pressButton } from '../../../test/drivers/renderApp';

describe('the conversation', () => {
  test('continues from the paywall once a free user has started the trial', async () => {
    await renderAskSheet({ planId: 'free' });

    await pressButton('Start 7-day free trial');
    await pressAndSettle('Continue');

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
    await pressAndSettle('Keep it');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Why?');
  });

  test('reopens from the notebook menu', async () => {
    await renderAskSheet();
    await askCloud();
    await pressAndSettle('Close');

    await pressButton('More');
    await pressAndSettle('Last answer');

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
