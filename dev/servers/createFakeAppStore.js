const { addMonths } = require('date-fns/addMonths');

const { STATUSES } = require('../../functions/appStore/subscriptions');
const { BUNDLE_ID } = require('../../functions/contract/plans');

/** The App Store's records, in memory: one subscription per `appAccountToken`. */
function createFakeAppStore(clock) {
  const subscriptionsByToken = new Map();
  const tokensByTransactionId = new Map();

  return {
    /**
     * Records a purchase, upgrade, renewal or refund and returns its transaction id. `transactionFields`
     * holds at least `productId` and `appAccountToken`.
     */
    addTransaction({
      status = STATUSES.active,
      environment = 'sandbox',
      isUnavailable = false,
      renewal,
      ...transactionFields
    }) {
      const { appAccountToken, purchaseDate = clock.now() } = transactionFields;
      const transactionId = `${clock.now()}${tokensByTransactionId.size}`;
      const previousTransaction = subscriptionsByToken.get(appAccountToken)?.transaction;
      tokensByTransactionId.set(transactionId, appAccountToken);
      subscriptionsByToken.set(appAccountToken, {
        status,
        environment,
        isUnavailable,
        renewal: { autoRenewStatus: 1, ...renewal },
        transaction: {
          transactionId,
          originalTransactionId: previousTransaction?.originalTransactionId ?? transactionId,
          bundleId: BUNDLE_ID,
          purchaseDate,
          expiresDate: addMonths(purchaseDate, 1).getTime(),
          ...transactionFields,
        },
      });
      return transactionId;
    },

    getSubscriptionStatuses(transactionId) {
      if (!tokensByTransactionId.has(transactionId)) return [];
      return [subscriptionsByToken.get(tokensByTransactionId.get(transactionId))];
    },
  };
}

module.exports = { createFakeAppStore };
