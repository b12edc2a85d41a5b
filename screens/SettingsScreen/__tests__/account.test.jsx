import { act, screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT, PLANS } from '../../../functions/contract/plans';
import { deleteAccount, renderSettings } from '../../../test/drivers/accountDriver';
import { pressButton } from '../../../test/drivers/renderApp';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { AppError } from '../../../utils/AppError';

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
