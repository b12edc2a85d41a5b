import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { FREE_ENTITLEMENT, PLANS } from '../../../functions/contract/plans';
import { createBilling } from '../../../platform/cloud/createBilling';
import { signInAs } from '../../../test/drivers/cloudDriver';
import { pressButton, renderApp } from '../../../test/drivers/renderApp';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { AppError } from '../../../utils/AppError';

const PLAN_CARD = /^Nibfolio (Free|Plus|Pro),/;

async function renderSettings({ planId, creditsLeft, adapters } = {}) {
  const app = await renderApp({ adapters });
  if (planId) await signInAs(app, planId, { creditsLeft });
  await pressButton('Settings', 'tab');
  return app;
}

async function renderPaywall(options) {
  const app = await renderSettings(options);
  await pressButton(PLAN_CARD);
  return app;
}

async function deleteAccount() {
  await pressButton('Signed in with Apple');
  await pressButton('Delete account');
  await pressButton('Delete');
}

describe('Settings', () => {
  test.each([
    ['plus', 'Nibfolio Plus, 84 of 300 credits left · resets 15 February'],
    ['trial', 'Nibfolio Pro, Trial · 7 days left, 84 of 900 credits left · until 22 January'],
  ])('shows the %s plan with its credits and date', async (planId, expectedName) => {
    await renderSettings({ planId, creditsLeft: 84 });

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test("a cancellation in the store's sheet shows at once", async () => {
    const { billing, firebase } = (await renderSettings({ planId: 'plus' })).adapters;
    const { appAccountToken } = await firebase.callFunction('preparePurchase');
    billing.storeKit.showManageSubscriptions.mockImplementation(() =>
      firebase.server.appStore.addTransaction({
        productId: PLANS.plus.productId,
        appAccountToken,
        renewal: { autoRenewStatus: 0 },
      }),
    );

    await pressButton('Signed in with Apple');
    await pressButton('Manage subscription');

    expect(screen.getByText('300 of 300 credits left · until 15 February')).toBeOnTheScreen();
  });

  test("closing the store's sheet offline shows no error", async () => {
    const { adapters } = await renderSettings({ planId: 'plus' });
    await act(async () => adapters.network.setIsOnline(false));

    await pressButton('Signed in with Apple');
    await pressButton('Manage subscription');

    expect(adapters.billing.storeKit.showManageSubscriptions).toHaveBeenCalled();
    expect(screen.queryByText('No connection')).toBeNull();
  });

  test('a cancelled sign-in leaves the user signed out', async () => {
    const { adapters, services } = await renderSettings();
    adapters.appleCredentials.requestCredential.mockResolvedValue(null);

    await pressButton('Sign in with Apple');

    expect(services.account.isSignedIn()).toBe(false);
  });

  test('a failed sign-in says so and leaves the user signed out', async () => {
    const { adapters, services } = await renderSettings();
    adapters.firebase.signInWithApple.mockRejectedValue(new AppError('sign-in-failed', 'invalid credential'));

    await pressButton('Sign in with Apple');

    expect(screen.getByText('Couldn’t sign in')).toBeOnTheScreen();
    expect(services.account.isSignedIn()).toBe(false);
  });

  test('signing out clears the cached entitlement', async () => {
    const { adapters } = await renderSettings({ planId: 'trial' });

    await pressButton('Signed in with Apple');
    await pressButton('Sign out');

    expect(JSON.parse(await adapters.keyValueStore.getItem('entitlement'))).toEqual(FREE_ENTITLEMENT);
  });

  test('deleting the account signs out and keeps the notebooks', async () => {
    const { adapters, services } = await renderSettings({ planId: 'plus' });
    await act(() => services.library.createNotebook({ kind: 'canvas' }));

    await deleteAccount();

    expect(adapters.firebase.server.deleteUser).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
    expect(services.library.getRecords('notebook')).toHaveLength(1);
  });

  test('deleting the account revokes the Apple authorization while the user still exists', async () => {
    const { firebase } = (await renderSettings({ planId: 'free' })).adapters;

    await deleteAccount();

    const [revocationOrder] = firebase.revokeAppleAuthorization.mock.invocationCallOrder;
    expect(revocationOrder).toBeLessThan(firebase.server.deleteUser.mock.invocationCallOrder[0]);
  });

  test("cancelling Apple's page keeps the account", async () => {
    const { adapters, services } = await renderSettings({ planId: 'free' });
    adapters.appleCredentials.requestCredential.mockResolvedValue(null);

    await deleteAccount();

    expect(adapters.firebase.server.deleteUser).not.toHaveBeenCalled();
    expect(services.account.isSignedIn()).toBe(true);
  });

  test('another Apple account cannot delete the account', async () => {
    const { appleCredentials, firebase } = (await renderSettings({ planId: 'free' })).adapters;
    appleCredentials.requestCredential.mockResolvedValue({ subject: 'other-subject' });

    await deleteAccount();

    expect(screen.getByText('That’s a different Apple account')).toBeOnTheScreen();
    expect(firebase.server.deleteUser).not.toHaveBeenCalled();
  });

  test('a failed revocation still deletes the account, and says how to remove the app at Apple', async () => {
    const { firebase } = (await renderSettings({ planId: 'free' })).adapters;
    firebase.revokeAppleAuthorization.mockRejectedValue(new AppError('revocation-failed', 'status 400'));

    await deleteAccount();

    expect(firebase.server.deleteUser).toHaveBeenCalled();
    expect(screen.getByText(/remove it at account\.apple\.com/)).toBeOnTheScreen();
  });

  test('deleting the account offline says so and keeps the session', async () => {
    const { adapters, services } = await renderSettings({ planId: 'plus' });
    await act(async () => adapters.network.setIsOnline(false));

    await deleteAccount();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(services.account.isSignedIn()).toBe(true);
  });

  test('a build without cloud settings offers no sign-in', async () => {
    const adapters = createTestAdapters();
    adapters.firebase.isConfigured = false;

    await renderSettings({ adapters });

    expect(screen.getByText('Cloud features are unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Sign in with Apple')).toBeNull();
  });
});

describe('the paywall', () => {
  test('signs in and sells Plus at the price of the store', async () => {
    await renderPaywall();

    await pressButton('Plus, £4.99 a month', 'radio');
    await pressButton('Subscribe to Plus');

    expect(screen.getByText('Welcome to Plus')).toBeOnTheScreen();
  });

  test.each([
    ['plus', 'Upgrade to Pro'],
    ['trial', 'Subscribe to Pro'],
  ])('sells Pro to a %s user', async (planId, buttonName) => {
    await renderPaywall({ planId });

    await pressButton(buttonName);

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['pending', 'Waiting for approval'],
    ['failed', 'The App Store couldn’t finish that'],
  ])('a %s purchase shows "%s" and grants nothing', async (outcome, expectedTitle) => {
    const { adapters, services } = await renderPaywall({ planId: 'free' });
    adapters.billing.storeKit.getOutcome.mockReturnValue(outcome);

    await pressButton('Subscribe to Pro');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(services.account.getEntitlement().plan).toBe('free');
  });

  test('confirms Plus when it is bought during the trial', async () => {
    await renderPaywall({ planId: 'trial' });

    await pressButton('Plus, £4.99 a month', 'radio');
    await pressButton('Subscribe to Plus');

    expect(screen.getByText('Welcome to Plus')).toBeOnTheScreen();
    expect(screen.getByText(/You keep your Pro trial until 22 January/)).toBeOnTheScreen();
  });

  test('marks Pro during the trial', async () => {
    await renderPaywall({ planId: 'trial' });

    expect(screen.getByRole('radio', { name: 'Pro, £11.99 a month, On trial' })).toBeOnTheScreen();
  });

  test('says that a subscription, unlike the trial, is charged at once', async () => {
    await renderPaywall();

    expect(screen.getByText(/subscription is charged at once.*Pro trial takes no payment/)).toBeOnTheScreen();
  });

  test('a pending purchase takes effect when it is approved', async () => {
    const { storeKit } = (await renderPaywall({ planId: 'free' })).adapters.billing;
    storeKit.getOutcome.mockReturnValue('pending');
    await pressButton('Subscribe to Pro');

    await act(storeKit.approvePendingPurchase);

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  });

  test('does not sell a plan that signing in reveals', async () => {
    const { adapters, services } = await renderSettings({ planId: 'pro' });
    await act(services.account.signOut);
    const purchase = jest.spyOn(adapters.billing, 'purchase');

    await pressButton(PLAN_CARD);
    await pressButton('Subscribe to Pro');

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
    expect(purchase).not.toHaveBeenCalled();
  });

  test('refuses a second trial and stops offering it', async () => {
    await renderSettings({ planId: 'trial' });
    await deleteAccount();

    await pressButton(PLAN_CARD);
    await pressButton('Start 7-day free trial');

    expect(screen.getByText('Trial already used')).toBeOnTheScreen();
    expect(screen.queryByText('Start 7-day free trial')).toBeNull();
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('scrolls to the outcome of a restore', async () => {
    await renderPaywall();
    fireEvent(screen.getByTestId('plan-chooser'), 'layout', { nativeEvent: { layout: { y: 900 } } });

    await pressButton('Restore purchases');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 900 });
  });

  test("opens the store's subscription sheet for a subscriber", async () => {
    const { adapters } = await renderPaywall({ planId: 'pro' });

    await pressButton('Manage subscription');

    expect(adapters.billing.storeKit.showManageSubscriptions).toHaveBeenCalled();
  });

  test('cannot sell until the prices load', async () => {
    const adapters = createTestAdapters();
    jest.spyOn(adapters.billing.storeKit, 'getProducts').mockRejectedValueOnce(new Error('offline'));
    await renderPaywall({ adapters });
    expect(screen.getByRole('button', { name: 'Subscribe to Pro' })).toBeDisabled();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Subscribe to Pro' })).toBeEnabled();
  });

  function renderPaywallWithoutStoreKit() {
    const adapters = createTestAdapters();
    adapters.billing = createBilling({ storeKit: null, firebase: adapters.firebase });
    return renderPaywall({ adapters });
  }

  test('without StoreKit, sells nothing', async () => {
    await renderPaywallWithoutStoreKit();

    expect(screen.getByText('Plans are sold on iPhone and iPad')).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe to Pro')).toBeNull();
  });

  test('without StoreKit, still grants the trial', async () => {
    await renderPaywallWithoutStoreKit();

    await pressButton('Start 7-day free trial');

    expect(screen.getByText('Your Pro trial is on')).toBeOnTheScreen();
  });
});
