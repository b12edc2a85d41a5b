import { findPlanId, PAID_PLAN_IDS, PLANS } from '../../functions/contract/plans';
import { AppError } from '../../utils/AppError';

/** The server's answers about a transaction that asking again would not change. */
const FINAL_REJECTION_CODES = ['purchase-invalid', 'purchase-other-account'];

/**
 * The `Billing` interface. The store takes the payment, and only the server grants a plan.
 * `storeKit` is the module in `modules/store-kit`; it is null on Android, which sells nothing.
 */
export function createBilling({ storeKit, firebase }) {
  async function callStore(methodName, ...methodArguments) {
    try {
      return await storeKit[methodName](...methodArguments);
    } catch (error) {
      throw new AppError('store-failed', `StoreKit's ${methodName} failed: ${error.message}`);
    }
  }

  /** A transaction stays unfinished until the server has seen it, so that a paid plan cannot be lost. */
  async function submitTransaction(transactionId) {
    const entitlement = await firebase.callFunction('verifyPurchase', { transactionId });
    await callStore('finishTransaction', transactionId);
    return entitlement;
  }

  async function submitUnfinishedTransactions() {
    for (const transactionId of await callStore('getUnfinishedTransactionIds')) {
      try {
        await submitTransaction(transactionId);
      } catch (error) {
        if (!FINAL_REJECTION_CODES.includes(error.code)) throw error;
        await callStore('finishTransaction', transactionId);
      }
    }
  }

  /** Resolves to the server's entitlement, after handing it any renewal or late-approved purchase. */
  async function getEntitlement() {
    if (storeKit) await submitUnfinishedTransactions();
    return firebase.callFunction('getEntitlement');
  }

  return {
    canPurchase: Boolean(storeKit),
    getEntitlement,

    /** Resolves to `[{planId, price}]`, with each monthly price formatted by the store. */
    async getOffers() {
      if (!storeKit) return [];
      const products = await callStore(
        'getProducts',
        PAID_PLAN_IDS.map((planId) => PLANS[planId].productId),
      );
      return products.map(({ productId, price }) => ({ planId: findPlanId(productId), price }));
    },

    /** Resolves to `{status: 'cancelled' | 'pending'}` or `{status: 'purchased', entitlement}`. */
    async purchase(planId) {
      const { appAccountToken } = await firebase.callFunction('preparePurchase');
      const { status, transactionId } = await callStore(
        'purchaseProduct',
        PLANS[planId].productId,
        appAccountToken,
      );
      if (status !== 'purchased') return { status };
      try {
        return { status, entitlement: await submitTransaction(transactionId) };
      } catch (error) {
        if (FINAL_REJECTION_CODES.includes(error.code)) throw error;
        throw new AppError(
          'purchase-unconfirmed',
          `transaction ${transactionId} is paid but unverified: ${error.message}`,
        );
      }
    },

    /** Resolves to the entitlement after the store account's current purchases are verified. */
    async restore() {
      const transactionIds = storeKit ? await callStore('restoreTransactionIds') : [];
      for (const transactionId of transactionIds) await submitTransaction(transactionId);
      return getEntitlement();
    },

    /** Resolves to the entitlement of the account's one trial. */
    startTrial: () => firebase.callFunction('startTrial'),
    /** Resolves when the store's sheet closes. */
    manageSubscription: () => callStore('showManageSubscriptions'),
    /** Resolves to the entitlement after the server has asked the store again. */
    recheckSubscription: () => firebase.callFunction('recheckSubscription'),

    /** Calls `listener` when a transaction arrives outside `purchase`, such as a renewal or an approval. */
    addTransactionListener(listener) {
      storeKit?.addListener('onTransactionUpdate', listener);
    },
  };
}
