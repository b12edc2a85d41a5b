import { PLANS } from '../../functions/contract/plans';
import { faults } from '../fakes/faults';
import { postToStandIn } from '../postToStandIn';

const EXPIRED_STATUS = 2;

async function signInAsNewUser({ services: { account }, adapters }, planId) {
  await adapters.appleCredentials.switchToNewSubject();
  await account.signIn();
  if (planId === 'trial') await account.startTrial();
  else if (planId !== 'free') await account.purchasePlan(planId);
}

async function setCreditsLeft({ services, adapters }, creditsLeft) {
  await postToStandIn('/test-accounts/credits', {
    appleSubject: await adapters.appleCredentials.getSubject(),
    creditsLeft,
  });
  await services.account.refreshEntitlement();
}

async function addRestorablePurchase({ adapters }, planId, fields) {
  const { appAccountToken } = await adapters.firebase.callFunction('preparePurchase');
  await adapters.billing.storeKit.addRestorablePurchase({
    productId: PLANS[planId].productId,
    appAccountToken,
    ...fields,
  });
}

async function changeSubscription(context, fields) {
  const { account } = context.services;
  await addRestorablePurchase(context, account.getEntitlement().plan, fields);
  await account.restorePurchases();
}

export const title = 'Account and billing';
export const commands = [
  { label: 'Sign in as a new free user', run: (context) => signInAsNewUser(context, 'free') },
  { label: 'Sign in as a new plus user', run: (context) => signInAsNewUser(context, 'plus') },
  { label: 'Sign in as a new pro user', run: (context) => signInAsNewUser(context, 'pro') },
  { label: 'Sign in as a new trial user', run: (context) => signInAsNewUser(context, 'trial') },
  { label: 'Leave 1 credit', run: (context) => setCreditsLeft(context, 1) },
  { label: 'Use all credits', run: (context) => setCreditsLeft(context, 0) },
  { label: 'Renew the subscription', run: (context) => changeSubscription(context) },
  {
    label: 'Cancel the subscription',
    run: (context) => changeSubscription(context, { renewal: { autoRenewStatus: 0 } }),
  },
  {
    label: 'Expire the subscription',
    run: (context) => changeSubscription(context, { status: EXPIRED_STATUS }),
  },
  { label: 'Add a Pro purchase to restore', run: (context) => addRestorablePurchase(context, 'pro') },
  {
    label: 'Approve the pending purchase',
    run: ({ adapters }) => adapters.billing.storeKit.approvePendingPurchase(),
  },
  ...[undefined, 'cancelled', 'pending', 'failed'].map((purchaseOutcome) => ({
    label: `Purchases: ${purchaseOutcome ?? 'normal'}`,
    run: () => faults.setState({ purchaseOutcome }),
  })),
  ...[undefined, 'cancelled', 'failed', 'expired code'].map((signInOutcome) => ({
    label: `Sign-in: ${signInOutcome ?? 'normal'}`,
    run: () => faults.setState({ signInOutcome }),
  })),
];
