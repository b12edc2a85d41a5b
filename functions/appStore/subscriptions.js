const { DAY_MS } = require('../accounts/account');
const { BUNDLE_ID, findPlanId } = require('../contract/plans');
const { ServerError } = require('../ServerError');

const STATUSES = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const isEntitled = ({ status }) => status === STATUSES.active || status === STATUSES.gracePeriod;

/** Asks the App Store about `transactionId` and returns the `subscription` field of `user`'s account. */
async function fetchSubscription(user, transactionId, { appStore, clock }) {
  const verifiedAt = clock.now();
  const statuses = (await appStore.getSubscriptionStatuses(transactionId)).filter(
    ({ transaction }) => transaction.bundleId === BUNDLE_ID && findPlanId(transaction.productId),
  );
  if (statuses.length === 0) {
    throw new ServerError('purchase-invalid', `transaction ${transactionId} is not a plan of ${BUNDLE_ID}`);
  }
  const ownStatuses = statuses.filter(
    ({ transaction }) => transaction.appAccountToken?.toLowerCase() === user.appAccountToken,
  );
  if (ownStatuses.length === 0) {
    throw new ServerError(
      'purchase-other-account',
      `transaction ${transactionId} has another appAccountToken`,
    );
  }
  const { status, transaction, renewal } = ownStatuses.find(isEntitled) ?? ownStatuses[0];
  return {
    transactionId: transaction.originalTransactionId,
    planId: findPlanId(transaction.productId),
    isActive: isEntitled({ status }),
    periodStart: transaction.purchaseDate,
    periodEnd: status === STATUSES.gracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate,
    willRenew: renewal.autoRenewStatus === 1,
    verifiedAt,
  };
}

/** Of two concurrent verifications, the one that started later wins. */
function saveSubscription(user, subscription, { accounts }) {
  return accounts.updateAccount(user.accountId, (account) =>
    account.subscription?.verifiedAt > subscription.verifiedAt ? account : { ...account, subscription },
  );
}

/** Reads `user`'s account, verifying its subscription again when the period has ended or a day has passed. */
async function readCurrentAccount(user, dependencies) {
  const account = await dependencies.accounts.readAccount(user.accountId);
  const { subscription } = account;
  if (!subscription) return account;
  const now = dependencies.clock.now();
  const hasPeriodEnded = subscription.isActive && now >= subscription.periodEnd;
  if (!hasPeriodEnded && now - subscription.verifiedAt < DAY_MS) return account;

  try {
    return await saveSubscription(
      user,
      await fetchSubscription(user, subscription.transactionId, dependencies),
      dependencies,
    );
  } catch (error) {
    if (error.code === 'purchase-invalid' || error.code === 'purchase-other-account') {
      return saveSubscription(user, { ...subscription, isActive: false, verifiedAt: now }, dependencies);
    }
    // An App Store outage must not interrupt a period that is paid for.
    if (error.code === 'store-unavailable' && !hasPeriodEnded) return account;
    throw error;
  }
}

module.exports = { STATUSES, fetchSubscription, readCurrentAccount, saveSubscription };
