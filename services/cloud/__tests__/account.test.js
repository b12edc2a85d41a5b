import { FREE_ENTITLEMENT } from '../../../functions/contract/plans';
import { buildPayloads } from '../../../test/builders/cloudPayloads';
import { deferNextCall, signInAs } from '../../../test/drivers/cloudDriver';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { AppError } from '../../../utils/AppError';
import { createId } from '../../../utils/createId';
import { createCloud } from '../createCloud';
import { openAccount } from '../openAccount';

const DAY_MS = 86_400_000;

async function openAs(planId) {
  const adapters = createTestAdapters();
  const account = await openAccount(adapters);
  const app = { adapters, services: { account } };
  await signInAs(app, planId);
  return { app, adapters, account, cloud: createCloud({ ...adapters, account }) };
}

const buildChunkRequest = () => ({
  feature: 'transcribe',
  payload: buildPayloads().transcribe,
  requestId: createId(),
});

test('the plan is known offline after a restart', async () => {
  const { adapters } = await openAs('plus');
  adapters.network.setIsOnline(false);

  expect((await openAccount(adapters)).hasFeature('onDeviceAssistant')).toBe(true);
});

test.each([
  ['plus', 33, true],
  ['plus', 40, false],
  ['trial', 6, true],
  ['trial', 7, false],
])(
  'without the server, a cached %s plan after %i days still applies: %s',
  async (planId, dayCount, expected) => {
    const { adapters, account } = await openAs(planId);

    adapters.clock.advanceBy(dayCount * DAY_MS);

    expect(account.hasFeature('onDeviceAssistant')).toBe(expected);
  },
);

test('a Plus subscriber is on Plus again when a trial ends offline', async () => {
  const { adapters, account } = await openAs('plus');
  await account.startTrial();

  adapters.clock.advanceBy(7 * DAY_MS);

  expect(account.getEntitlement()).toMatchObject({ plan: 'plus', cloudLimit: 300, isTrial: false });
});

test('an answer that arrives after signing out does not bring the plan back', async () => {
  const { app, account, cloud } = await openAs('plus');
  const resumeCall = deferNextCall(app, 'transcribe');
  const sending = cloud.sendRequest(buildChunkRequest());
  await new Promise(setImmediate);

  await account.signOut();
  await resumeCall();
  await sending;

  expect(account.getEntitlement().plan).toBe('free');
});

test('a refresh that started before a purchase does not undo it', async () => {
  const { adapters, account } = await openAs('free');
  let resolveRefresh;
  jest
    .spyOn(adapters.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRefresh = resolve)));
  const refreshing = account.refreshEntitlement();
  await account.purchasePlan('pro');

  resolveRefresh(FREE_ENTITLEMENT);
  await refreshing;

  expect(account.getEntitlement().plan).toBe('pro');
});

test('a paid purchase that the server could not confirm is submitted again at the next refresh', async () => {
  const { adapters, account } = await openAs('free');
  jest
    .spyOn(adapters.firebase.server.appStore, 'getSubscriptionStatuses')
    .mockRejectedValueOnce(new AppError('store-unavailable', 'status 500'));
  await expect(account.purchasePlan('pro')).rejects.toMatchObject({ code: 'purchase-unconfirmed' });

  await account.refreshEntitlement();

  expect(account.getEntitlement().plan).toBe('pro');
});

test('sendRequest charges a requestId once', async () => {
  const { account, cloud } = await openAs('plus');
  const request = buildChunkRequest();

  await cloud.sendRequest(request);
  await cloud.sendRequest(request);

  expect(account.getEntitlement().creditsLeft).toBe(299);
});

test('sendRequest sends nothing with an aborted signal', async () => {
  const { adapters, cloud } = await openAs('plus');
  const controller = new AbortController();
  controller.abort();

  await expect(
    cloud.sendRequest({ ...buildChunkRequest(), signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'request-cancelled' });
  expect(adapters.firebase.callFunction).not.toHaveBeenCalled();
});
