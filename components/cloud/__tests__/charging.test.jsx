import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderCanvas } from '../../../test/drivers/askDriver';
import { deferNextCall, getModelMock } from '../../../test/drivers/cloudDriver';
import { advanceTime, pressAndSettle, pressButton } from '../../../test/drivers/renderApp';
import { AppError } from '../../../utils/AppError';

async function runCode(buttonLabel = 'Run') {
  await pressAndSettle(buttonLabel);
  await pressAndSettle('Send · 1 credit');
}

async function openCodeSheet() {
  const app = await renderCanvas({ planId: 'pro', items: [['codeBlock']] });
  await app.dragPointer([[100, 100]]);
  await pressAndSettle('Edit');
  return app;
}

async function startDeferredRun() {
  const app = await openCodeSheet();
  const finishCall = deferNextCall(app, 'runCode');
  await runCode();
  return { app, finishCall };
}

async function setIsOnline(app, isOnline) {
  act(() => app.adapters.network.setIsOnline(isOnline));
  await advanceTime(1000);
}

async function getUsedCredits({ services: { account } }) {
  await act(() => account.refreshEntitlement());
  return account.getEntitlement().cloudUsed;
}

test('a request that is cancelled offline is refunded when the connection returns', async () => {
  const { app, finishCall } = await startDeferredRun();
  await setIsOnline(app, false);
  await pressAndSettle('Cancel');
  await finishCall();

  await setIsOnline(app, true);

  expect(await getUsedCredits(app)).toBe(0);
});

test('running again after a lost answer is charged once', async () => {
  const { app, finishCall } = await startDeferredRun();
  await setIsOnline(app, false);
  await finishCall();
  await advanceTime(1000);
  await setIsOnline(app, true);

  await runCode();

  expect(await getUsedCredits(app)).toBe(1);
});

test('an answer that arrives while its sheet closes is not charged', async () => {
  const { app, finishCall } = await startDeferredRun();
  await pressButton('Done');
  await advanceTime(50);

  await finishCall();
  await advanceTime(1000);

  expect(await getUsedCredits(app)).toBe(0);
});

test('Retry runs the code as it was edited during the failed run', async () => {
  const app = await openCodeSheet();
  const modelMock = getModelMock(app, 'runCode');
  let rejectCall;
  modelMock.mockImplementationOnce(() => new Promise((resolve, reject) => (rejectCall = reject)));
  await runCode();
  fireEvent.changeText(screen.getByLabelText('Code'), 'print(1)');
  await act(async () => rejectCall(new AppError('sandbox-failed', 'runCode failed in a test')));
  await advanceTime(1000);

  await runCode('Retry');

  expect(modelMock.mock.lastCall[0].source).toBe('print(1)');
});
