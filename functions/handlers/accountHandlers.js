const { z } = require('zod');

const { eraseAccount, grantTrial, toEntitlement } = require('../accounts/account');
const { countUnchargedCall } = require('../accounts/rateLimit');
const { fetchSubscription, readCurrentAccount, saveSubscription } = require('../appStore/subscriptions');
const { parseRequest } = require('../ServerError');

const purchaseSchema = z.object({ transactionId: z.string().regex(/^\d{1,20}$/) });

async function getEntitlement({ user }, dependencies) {
  return toEntitlement(await readCurrentAccount(user, dependencies), dependencies.clock.now());
}

/** Returns the token that the app passes to StoreKit, which ties a purchase to this account. */
async function preparePurchase({ user }) {
  return { appAccountToken: user.appAccountToken };
}

/** The client's `transactionId` is only a lookup key: the plan comes from the App Store's answer. */
async function verifyPurchase({ user, data }, dependencies) {
  const { accounts, clock } = dependencies;
  const { transactionId } = parseRequest(purchaseSchema, data);
  await accounts.updateAccount(user.accountId, (account) => countUnchargedCall(account, clock.now()));
  const subscription = await fetchSubscription(user, transactionId, dependencies);
  return toEntitlement(await saveSubscription(user, subscription, dependencies), clock.now());
}

/** Asks the App Store about the account's subscription now. A cancellation creates no transaction to verify. */
async function recheckSubscription({ user }, dependencies) {
  const { subscription } = await dependencies.accounts.readAccount(user.accountId);
  if (!subscription) return getEntitlement({ user }, dependencies);
  return verifyPurchase({ user, data: { transactionId: subscription.transactionId } }, dependencies);
}

async function startTrial({ user }, { accounts, clock }) {
  const now = clock.now();
  return toEntitlement(
    await accounts.updateAccount(user.accountId, (account) => grantTrial(account, now)),
    now,
  );
}

async function deleteAccount({ user }, { accounts, clock, deleteUser }) {
  await accounts.updateAccount(user.accountId, (account) => eraseAccount(account, clock.now()));
  await deleteUser(user.uid);
  return {};
}

module.exports = {
  deleteAccount,
  getEntitlement,
  preparePurchase,
  recheckSubscription,
  startTrial,
  verifyPurchase,
};
