import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { PLANS } from '../../functions/contract/plans';
import { describeCloudError } from '../cloud/describeCloudError';

const PENDING_NOTICE = {
  icon: 'clock-outline',
  color: 'accentText',
  title: 'Waiting for approval',
  message: 'Your plan starts as soon as the purchase is approved. You can close this.',
};
const CANCELED_NOTICE = {
  icon: 'information-outline',
  color: 'secondaryText',
  title: 'Purchase cancelled',
  message: 'You haven’t been charged.',
};
const NOTHING_RESTORED_NOTICE = {
  icon: 'information-outline',
  color: 'secondaryText',
  title: 'Nothing to restore',
  message: 'This account has no active subscription.',
};
const RESTORED_NOTICE = {
  icon: 'check-circle-outline',
  color: 'success',
  title: 'Purchases restored',
  message: 'Your plan is up to date.',
};

/** The paywall's operations, each of which signs the user in first. `notice` holds `Banner` props for the outcome. */
export function usePaywallOperations() {
  const { account } = useServices();
  const [busyOperation, setBusyOperation] = useState(null);
  const [notice, setNotice] = useState(null);
  const [orderedPlanId, setOrderedPlanId] = useState(null);

  async function runOperation(name, performOperation, planId = null) {
    setOrderedPlanId(planId);
    setBusyOperation(name);
    setNotice(null);
    try {
      const hasSession = account.isSignedIn() && !account.session.getState().isExpired;
      if (hasSession || (await account.signIn())) await performOperation?.();
    } catch (error) {
      setNotice(describeCloudError(error, account.getEntitlement()));
    } finally {
      setBusyOperation(null);
    }
  }

  /** Signing in can reveal a plan that was bought on another device. */
  function isSubscribedTo(planId) {
    return PLANS[account.getEntitlement().paidPlan].rank >= PLANS[planId].rank;
  }

  async function startTrial() {
    if (account.getEntitlement().plan !== 'pro') await account.startTrial();
  }

  async function purchasePlan(planId) {
    if (isSubscribedTo(planId)) return;
    const status = await account.purchasePlan(planId);
    if (status === 'pending') setNotice(PENDING_NOTICE);
    if (status === 'cancelled') setNotice(CANCELED_NOTICE);
  }

  async function restorePurchases() {
    await account.restorePurchases();
    setNotice(isSubscribedTo('plus') ? RESTORED_NOTICE : NOTHING_RESTORED_NOTICE);
  }

  return {
    notice,
    /** Whether the last operation is a purchase that has not granted its plan. */
    isPurchaseIncomplete: orderedPlanId !== null && !isSubscribedTo(orderedPlanId),
    /** Returns the `Button` props for the operation `name`: one operation runs at a time. */
    getButtonProps: (name) => ({
      isBusy: busyOperation === name,
      disabled: busyOperation !== null && busyOperation !== name,
    }),
    signIn: () => runOperation('signIn'),
    startTrial: () => runOperation('trial', startTrial),
    purchasePlan: (planId) => runOperation('purchase', () => purchasePlan(planId), planId),
    restorePurchases: () => runOperation('restore', restorePurchases),
    manageSubscription: () => runOperation('manage', account.manageSubscription),
  };
}
