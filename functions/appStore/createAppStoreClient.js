const axios = require('axios');
const { decodeJwt, importPKCS8, SignJWT } = require('jose');

const { BUNDLE_ID } = require('../contract/plans');
const { ServerError } = require('../ServerError');

const TIMEOUT_MS = 5000;

/** A client of the App Store Server API. `privateKey` is the PEM text of an In-App Purchase key. */
function createAppStoreClient({ productionUrl, sandboxUrl, issuerId, keyId, privateKey }) {
  async function signToken() {
    return new SignJWT({ bid: BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
  }

  async function requestStatuses(baseURL, transactionId) {
    const headers = { Authorization: `Bearer ${await signToken()}` };
    const options = { baseURL, headers, timeout: TIMEOUT_MS, validateStatus: null };
    return axios.get(`/inApps/v1/subscriptions/${transactionId}`, options).catch((error) => {
      throw new ServerError('store-unavailable', `the App Store request failed with ${error.code}`);
    });
  }

  return {
    /** Resolves to `[{status, transaction, renewal}]` for the customer who made `transactionId`. */
    async getSubscriptionStatuses(transactionId) {
      const production = await requestStatuses(productionUrl, transactionId);
      // App Review and TestFlight buy in the sandbox. Production answers 401 until the app's first release.
      const response = [401, 404].includes(production.status)
        ? await requestStatuses(sandboxUrl, transactionId)
        : production;
      if (production.status === 404 && response.status === 404) return [];
      if (response.status !== 200) {
        throw new ServerError('store-unavailable', `the App Store answered with status ${response.status}`);
      }
      // These tokens come straight from Apple over TLS, so their signatures add nothing.
      return response.data.data
        .flatMap((group) => group.lastTransactions)
        .map(({ status, signedTransactionInfo, signedRenewalInfo }) => ({
          status,
          transaction: decodeJwt(signedTransactionInfo),
          renewal: decodeJwt(signedRenewalInfo),
        }));
    },
  };
}

module.exports = { createAppStoreClient };
