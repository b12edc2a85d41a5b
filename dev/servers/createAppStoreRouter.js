const express = require('express');
const { decodeJwt, decodeProtectedHeader, UnsecuredJWT } = require('jose');

const { createFakeAppStore } = require('./createFakeAppStore');
const { BUNDLE_ID } = require('../../functions/contract/plans');

/** Checks the header and claims that Apple requires. The signing key is random, so the signature is not checked. */
function isAuthorized(request) {
  const token = request.get('Authorization')?.replace('Bearer ', '');
  if (!token) return false;
  const { alg, kid } = decodeProtectedHeader(token);
  const { aud, bid, iss, iat, exp } = decodeJwt(token);
  return (
    Boolean(kid && iss) &&
    alg === 'ES256' &&
    aud === 'appstoreconnect-v1' &&
    bid === BUNDLE_ID &&
    exp - iat <= 3600
  );
}

function toLastTransaction({ status, transaction, renewal }) {
  return {
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: new UnsecuredJWT(transaction).encode(),
    signedRenewalInfo: new UnsecuredJWT(renewal).encode(),
  };
}

/** Stands in for the App Store Server API. `POST /transactions` stands for a purchase on a device. */
function createAppStoreRouter() {
  const appStore = createFakeAppStore(Date);
  const router = express.Router();

  router.post('/transactions', express.json(), ({ body }, response) =>
    response.json(appStore.addTransaction(body)),
  );

  router.get('/:environment/inApps/v1/subscriptions/:transactionId', (request, response) => {
    const { environment, transactionId } = request.params;
    const statuses = appStore
      .getSubscriptionStatuses(transactionId)
      .filter((status) => status.environment === environment);
    if (!isAuthorized(request)) response.sendStatus(401);
    else if (statuses.length === 0)
      response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    else if (statuses[0].isUnavailable)
      response.status(500).json({ errorCode: 5000000, errorMessage: 'An unknown error occurred.' });
    else
      response.json({ bundleId: BUNDLE_ID, data: [{ lastTransactions: statuses.map(toLastTransaction) }] });
  });

  return router;
}

module.exports = { createAppStoreRouter };
