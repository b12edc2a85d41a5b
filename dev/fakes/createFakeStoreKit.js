import { PLANS } from '../../functions/contract/plans';
import { createEmitter } from '../../utils/createEmitter';

const PRICES = { [PLANS.plus.productId]: '£4.99', [PLANS.pro.productId]: '£11.99' };
const STORAGE_KEY = 'fakeStoreKit';

/**
 * Stands in for `modules/store-kit`. `addTransaction(fields)` records a purchase with the fake App Store.
 * `getOutcome()` selects how a purchase ends: undefined for success, 'cancelled', 'pending' or 'failed'.
 */
export function createFakeStoreKit({ keyValueStore, addTransaction, getOutcome }) {
  const updates = createEmitter();
  let pendingPurchase = null;

  const readTransactions = async () => JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) ?? [];
  const saveTransaction = (transaction) => keyValueStore.setItem(STORAGE_KEY, JSON.stringify([transaction]));

  async function recordPurchase(purchase, { isFinished }) {
    const id = await addTransaction(purchase);
    await saveTransaction({ id, isFinished });
    return id;
  }

  return {
    getProducts: async (productIds) =>
      productIds.map((productId) => ({ productId, price: PRICES[productId] })),

    async purchaseProduct(productId, appAccountToken) {
      const purchase = { productId, appAccountToken };
      const status = getOutcome() ?? 'purchased';
      if (status === 'failed') throw new Error('the sample payment was declined');
      if (status === 'pending') pendingPurchase = purchase;
      if (status !== 'purchased') return { status };
      return { status, transactionId: await recordPurchase(purchase, { isFinished: false }) };
    },

    restoreTransactionIds: async () => (await readTransactions()).map(({ id }) => id),
    getUnfinishedTransactionIds: async () =>
      (await readTransactions()).filter(({ isFinished }) => !isFinished).map(({ id }) => id),
    finishTransaction: (id) => saveTransaction({ id, isFinished: true }),
    showManageSubscriptions: async () =>
      globalThis.alert('On an iPhone, this opens your App Store subscriptions.'),
    addListener: (eventName, listener) => updates.subscribe(listener),

    // The real module has neither of these: they stand for what happens outside the app.
    async approvePendingPurchase() {
      await recordPurchase(pendingPurchase, { isFinished: false });
      updates.emit();
    },
    addRestorablePurchase: (purchase) => recordPurchase(purchase, { isFinished: true }),
  };
}
