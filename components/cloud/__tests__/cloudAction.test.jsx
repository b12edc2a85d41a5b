import { act, screen } from '@testing-library/react-native';

import { buildPayloads } from '../../../test/builders/cloudPayloads';
import { deferNextCall, failNextCall, getModelMock, signInAs } from '../../../test/drivers/cloudDriver';
import { advanceTime, pressButton, renderApp } from '../../../test/drivers/renderApp';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { AppError } from '../../../utils/AppError';
import { CloudButton } from '../CloudButton';
import { CloudStatus } from '../CloudStatus';
import { useCloudAction } from '../hooks/useCloudAction';

const PAYLOADS = buildPayloads('Why is the slope zero?');
const SEND = /^Send ·/;

function CloudFeature({ feature, payload, onReply }) {
  const action = useCloudAction(feature, onReply);
  return (
    <>
      <CloudButton
        feature={feature}
        label="Start"
        isBusy={action.isBusy}
        onPress={() => action.run(payload)}
      />
      <CloudStatus action={action} />
    </>
  );
}

async function renderFeature({
  planId,
  creditsLeft,
  adapters,
  feature = 'ask',
  payload = PAYLOADS[feature],
}) {
  const onReply = jest.fn();
  const app = await renderApp({
    adapters,
    children: <CloudFeature feature={feature} payload={payload} onReply={onReply} />,
  });
  if (planId) await signInAs(app, planId, { creditsLeft });
  const getUsedCredits = async () => (await app.adapters.billing.getEntitlement()).cloudUsed;
  return { ...app, onReply, getUsedCredits, callFunction: app.adapters.firebase.callFunction };
}

async function pressAndConsent(name = 'Start') {
  await pressButton(name);
  await pressButton(SEND);
}

describe('the plan check', () => {
  test.each([
    [undefined, 'ask', /Circle anything/],
    ['free', 'ask', /Circle anything/],
    ['plus', 'critique', /A mentor that asks/],
    ['plus', 'search', /Answers from the web/],
    ['plus', 'explainStudy', /See the steps/],
    ['plus', 'runCode', /Run your code/],
  ])('plan %s gets the paywall for %s, and nothing is sent', async (planId, feature, headline) => {
    const { callFunction } = await renderFeature({ planId, feature });

    await pressButton('Start');
    expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
    await pressButton('Close');

    expect(callFunction).not.toHaveBeenCalled();
  });

  test('the action continues after the paywall grants the plan', async () => {
    const { onReply } = await renderFeature({ feature: 'critique' });
    await pressButton('Start');

    await pressButton('Start 7-day free trial');
    await pressAndConsent('Continue');

    expect(onReply).toHaveBeenCalledTimes(1);
  });

  test('an edited cached entitlement unlocks nothing, and is corrected', async () => {
    const app = await renderFeature({ planId: 'free' });
    act(() => app.services.account.cachedEntitlement.setState({ plan: 'pro', cloudLimit: 900 }));

    await pressAndConsent();

    expect(screen.getByText('Not in your plan')).toBeOnTheScreen();
    expect(app.services.account.getEntitlement().plan).toBe('free');
  });

  test('a build without cloud settings says so', async () => {
    const adapters = createTestAdapters();
    adapters.firebase.isConfigured = false;
    await renderFeature({ adapters });

    await pressButton('Start');

    expect(screen.getByText('Cloud features are unavailable')).toBeOnTheScreen();
  });
});

describe('the allowance', () => {
  test.each([
    ['ask', 0, 'No credits left. Credits reset on 15 February.'],
    ['critique', 2, '2 credits left. Credits reset on 15 February.'],
  ])('%s is disabled with the reset date at %i credits left', async (feature, creditsLeft, expectedText) => {
    await renderFeature({ planId: 'pro', feature, creditsLeft });

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('credits spent on another device disable the button when the server refuses', async () => {
    const { adapters } = await renderFeature({ planId: 'plus' });
    adapters.firebase.server.setCreditsLeft(0);

    await pressAndConsent();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

describe('consent', () => {
  test('shows the content, the cost and the retention statement', async () => {
    await renderFeature({ planId: 'plus' });

    await pressButton('Start');

    expect(screen.getByText('“Why is the slope zero?”')).toBeOnTheScreen();
    expect(screen.getByLabelText('The area you circled').props.source).toMatchObject([
      { uri: `data:image/png;base64,${PAYLOADS.ask.images[0].base64}` },
    ]);
    expect(screen.getByText(/up to 30 days/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send · 1 credit' })).toBeOnTheScreen();
  });

  test('expands long text to all of it', async () => {
    const text = `${'word '.repeat(200)}end`;
    await renderFeature({ planId: 'plus', payload: { question: 'Why?', text } });
    await pressButton('Start');

    await pressButton('Show all: Text in that area');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('declining sends nothing', async () => {
    const { callFunction } = await renderFeature({ planId: 'plus' });

    await pressButton('Start');
    await pressButton('Don’t send');

    expect(callFunction).not.toHaveBeenCalled();
  });

  test('accepting sends the payload and delivers the reply', async () => {
    const app = await renderFeature({ planId: 'plus' });

    await pressAndConsent();

    const [sentPayload] = getModelMock(app, 'ask').mock.lastCall;
    expect(sentPayload).toMatchObject(PAYLOADS.ask);
    expect(app.onReply).toHaveBeenCalledWith({ answer: 'Sample answer.' }, sentPayload);
  });

  test('is asked every time', async () => {
    const { callFunction } = await renderFeature({ planId: 'plus' });
    await pressAndConsent();

    await pressButton('Start');

    expect(screen.getByRole('button', { name: SEND })).toBeOnTheScreen();
    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  test('an over-limit payload is refused first, with the limit', async () => {
    await renderFeature({ planId: 'plus', payload: { question: 'a'.repeat(2001) } });

    await pressButton('Start');

    expect(screen.getByText('The limit is 2,000 characters in a question.')).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  test('while sending, delivers and charges nothing', async () => {
    const app = await renderFeature({ planId: 'plus' });
    const resumeCall = deferNextCall(app, 'ask');
    await pressAndConsent();

    await pressButton('Cancel');
    await resumeCall();

    expect(app.onReply).not.toHaveBeenCalled();
    expect(await app.getUsedCredits()).toBe(0);
  });

  test('by leaving the screen, charges nothing', async () => {
    const app = await renderFeature({ planId: 'plus' });
    const resumeCall = deferNextCall(app, 'ask');
    await pressAndConsent();

    screen.unmount();
    await resumeCall();

    expect(await app.getUsedCredits()).toBe(0);
  });

  test('while preparing, asks for no consent', async () => {
    function preparePayload({ onProgress }) {
      onProgress(0.5);
      return new Promise((resolve) => setTimeout(resolve, 5000, PAYLOADS.ask));
    }
    await renderFeature({ planId: 'plus', payload: preparePayload });
    await pressButton('Start');
    expect(screen.getByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: SEND })).toBeNull();
  });
});

describe('errors', () => {
  test('offline shows "No connection" and sends nothing', async () => {
    const { adapters, callFunction } = await renderFeature({ planId: 'plus' });
    adapters.network.setIsOnline(false);

    await pressButton('Start');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test.each([
    ['request-timeout', 'That took too long'],
    ['provider-busy', 'The AI service is busy'],
    ['bad-reply', 'The answer wasn’t usable'],
  ])('%s shows "%s", and only its Retry is charged', async (code, expectedTitle) => {
    const app = await renderFeature({ planId: 'plus' });
    failNextCall(app, 'ask', code);
    await pressAndConsent();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressAndConsent('Retry');

    expect(app.services.account.getEntitlement().creditsLeft).toBe(299);
  });

  test("the app's own timeout cancels the attempt", async () => {
    const { callFunction } = await renderFeature({ planId: 'plus' });
    callFunction.mockRejectedValueOnce(new AppError('request-timeout', 'deadline-exceeded'));

    await pressAndConsent();

    const [[, { attemptId }]] = callFunction.mock.calls;
    expect(callFunction).toHaveBeenLastCalledWith('cancelRequest', { attemptId });
  });

  test('a charged answer that was lost is retried for free, even with no credits left', async () => {
    const app = await renderFeature({ planId: 'plus', creditsLeft: 1 });
    const resumeCall = deferNextCall(app, 'ask');
    await pressAndConsent();
    app.adapters.network.setIsOnline(false);
    await resumeCall();
    await act(async () => app.adapters.network.setIsOnline(true));

    await pressAndConsent('Retry');

    expect(app.onReply).toHaveBeenCalledTimes(1);
    expect(await app.getUsedCredits()).toBe(300);
  });

  test('a rejected session shows "Sign in again", which signs in and continues', async () => {
    const { adapters, callFunction, onReply } = await renderFeature({ planId: 'plus' });
    callFunction.mockRejectedValueOnce(new AppError('sign-in-required', 'unauthenticated'));
    await pressAndConsent();
    expect(screen.getByText('Sign in again')).toBeOnTheScreen();

    await pressAndConsent('Sign in');

    expect(adapters.firebase.signInWithApple).toHaveBeenCalledTimes(2);
    expect(onReply).toHaveBeenCalledTimes(1);
  });

  test('the app rejects a critique with strokes even if the server passes it', async () => {
    const { callFunction, onReply } = await renderFeature({ planId: 'pro', feature: 'critique' });
    const note = { anchor: { parentId: 'page-1', x: -400, y: -200 }, text: 'Why?' };
    callFunction.mockResolvedValueOnce({ reply: { notes: [note], strokes: [] } });

    await pressAndConsent();

    expect(onReply).not.toHaveBeenCalled();
    expect(screen.getByText('The answer wasn’t usable')).toBeOnTheScreen();
  });
});
