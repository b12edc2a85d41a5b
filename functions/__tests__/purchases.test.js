import { createInProcessUser } from '../../test/drivers/serverDriver';
import { DAY_MS } from '../accounts/account';
import { STATUSES } from '../appStore/subscriptions';

const AFTER_PERIOD_MS = 32 * DAY_MS;

describe('verifyPurchase', () => {
  test.each(['production', 'sandbox'])('grants a plan bought in %s', async (environment) => {
    const user = await createInProcessUser('free');

    expect(await user.purchasePlan('plus', { environment })).toMatchObject({
      plan: 'plus',
      cloudLimit: 300,
      willRenew: true,
    });
  });

  test.each([
    ["another app's purchase", { bundleId: 'app.other' }],
    ['an unknown product', { productId: 'app.nibfolio.other' }],
  ])('refuses %s', async (_, fields) => {
    const user = await createInProcessUser('free');

    await expect(user.purchasePlan('pro', fields)).rejects.toMatchObject({ code: 'purchase-invalid' });
  });

  test.each([
    ['1', 'purchase-invalid'],
    ['not/a/number', 'invalid-request'],
  ])('refuses transactionId %s with %s', async (transactionId, code) => {
    const user = await createInProcessUser('free');

    await expect(user.callFunction('verifyPurchase', { transactionId })).rejects.toMatchObject({ code });
  });

  test("refuses another account's purchase", async () => {
    const [buyer, otherUser] = await Promise.all([createInProcessUser('free'), createInProcessUser('free')]);
    const transactionId = await buyer.addTransaction('pro');

    await expect(otherUser.callFunction('verifyPurchase', { transactionId })).rejects.toMatchObject({
      code: 'purchase-other-account',
    });
  });

  test.each(['expired', 'billingRetry', 'revoked'])('grants nothing for status %s', async (statusName) => {
    const user = await createInProcessUser('free');

    expect((await user.purchasePlan('pro', { status: STATUSES[statusName] })).plan).toBe('free');
  });

  test('grants nothing while the App Store is unavailable', async () => {
    const user = await createInProcessUser('free');

    await expect(user.purchasePlan('pro', { isUnavailable: true })).rejects.toMatchObject({
      code: 'store-unavailable',
    });
  });

  test('starts a new period on an upgrade', async () => {
    const user = await createInProcessUser('plus');
    await user.setCreditsLeft(0);

    expect(await user.purchasePlan('pro')).toMatchObject({ plan: 'pro', cloudUsed: 0, cloudLimit: 900 });
  });
});

test('recheckSubscription picks up a cancellation at once', async () => {
  const user = await createInProcessUser('plus');
  await user.addTransaction('plus', { renewal: { autoRenewStatus: 0 } });

  expect(await user.callFunction('recheckSubscription')).toMatchObject({ plan: 'plus', willRenew: false });
});

describe('without any report from the app', () => {
  test('a renewal resets the credits when the period ends', async () => {
    const user = await createInProcessUser('plus');
    await user.setCreditsLeft(0);
    user.advanceTime(AFTER_PERIOD_MS);
    await user.addTransaction('plus', { purchaseDate: user.clock.now() });

    expect((await user.callFeature('ask')).entitlement).toMatchObject({ plan: 'plus', cloudUsed: 1 });
  });

  test('an expiry applies when the period ends', async () => {
    const user = await createInProcessUser('plus');
    await user.addTransaction('plus', { status: STATUSES.expired });
    user.advanceTime(AFTER_PERIOD_MS);

    await expect(user.callFeature('ask')).rejects.toMatchObject({ code: 'plan-required' });
  });

  test('a refund applies within a day', async () => {
    const user = await createInProcessUser('pro');
    await user.addTransaction('pro', { status: STATUSES.revoked });
    user.advanceTime(DAY_MS);

    await expect(user.callFeature('ask')).rejects.toMatchObject({ code: 'plan-required' });
  });

  test('a subscription that is no longer for one of our plans ends within a day', async () => {
    const user = await createInProcessUser('pro');
    await user.addTransaction('pro', { productId: 'app.nibfolio.other' });
    user.advanceTime(DAY_MS);

    expect((await user.getEntitlement()).plan).toBe('free');
  });

  test('a billing grace period extends the plan without new credits', async () => {
    const user = await createInProcessUser('free');
    const purchaseDate = user.clock.now();
    await user.purchasePlan('plus', { purchaseDate });
    await user.setCreditsLeft(5);
    user.advanceTime(AFTER_PERIOD_MS);
    const gracePeriodExpiresDate = user.clock.now() + DAY_MS;
    await user.addTransaction('plus', {
      purchaseDate,
      status: STATUSES.gracePeriod,
      renewal: { gracePeriodExpiresDate },
    });

    expect(await user.getEntitlement()).toMatchObject({
      plan: 'plus',
      cloudUsed: 295,
      periodEnd: gracePeriodExpiresDate,
    });
  });

  test('an App Store outage does not interrupt a paid period', async () => {
    const user = await createInProcessUser('plus');
    await user.addTransaction('plus', { isUnavailable: true });
    user.advanceTime(2 * DAY_MS);

    expect((await user.getEntitlement()).plan).toBe('plus');
  });

  test('an App Store outage does not extend a period', async () => {
    const user = await createInProcessUser('plus');
    await user.addTransaction('plus', { isUnavailable: true });
    user.advanceTime(AFTER_PERIOD_MS);

    await expect(user.callFeature('ask')).rejects.toMatchObject({ code: 'store-unavailable' });
  });
});
