import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createBilling } from '../../../platform/cloud/createBilling';
import { deleteAccount, renderSettings } from '../../../test/drivers/accountDriver';
import { pressAndSettle, pressButton } from '../../../test/drivers/renderApp';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';

const PLAN_CARD = /^Nibfolio (Free|Plus|Pro),/;

async function renderPaywall(options) {
  const app = await renderSettings(options);
  await pressButton(PLAN_CARD);
  return app;
}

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

  test('shows a pending purchase although signing in revealed a trial', async () => {
    const { adapters } = await renderSettings({ planId: 'trial' });
    await pressButton('Signed in with Apple');
    await pressAndSettle('Sign out');
    adapters.billing.storeKit.getOutcome.mockReturnValue('pending');
    await pressButton(PLAN_CARD);

    await pressButton('Subscribe to Pro');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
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
