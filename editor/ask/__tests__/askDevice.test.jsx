import { act, screen } from '@testing-library/react-native';

import { LARGE_SCAN, renderAskSheet, submitQuestion } from '../../../test/drivers/askDriver';
import { pressButton } from '../../../test/drivers/renderApp';

const getCreditsLeft = (app) => app.services.account.getEntitlement().creditsLeft;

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
