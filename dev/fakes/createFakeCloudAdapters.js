import { createFakeAppleCredentials } from './createFakeAppleCredentials';
import { createFakeStoreKit } from './createFakeStoreKit';
import { faults } from './faults';
import { createBilling } from '../../platform/cloud/createBilling';
import { createFirebase } from '../../platform/cloud/createFirebase';
import { REVOCATION_URL } from '../backendAddresses';
import { postToStandIn } from '../postToStandIn';

/** The real Firebase and Billing adapters, on the emulators and on a fake StoreKit and Apple sign-in. */
export function createFakeCloudAdapters({ keyValueStore }) {
  const firebase = createFirebase({
    isConfigured: true,
    createClients: () => require('../connectToEmulators').connectToEmulators({ keyValueStore }),
    revocationUrl: REVOCATION_URL,
  });
  const storeKit = createFakeStoreKit({
    keyValueStore,
    addTransaction: (fields) => postToStandIn('/app-store/transactions', fields),
    getOutcome: () => faults.getState().purchaseOutcome,
  });

  return {
    appleCredentials: createFakeAppleCredentials(keyValueStore),
    billing: { ...createBilling({ storeKit, firebase }), storeKit },
    firebase: {
      ...firebase,
      // The fault travels with each call, so it affects no other user of the same emulators.
      callFunction: (name, data) =>
        firebase.callFunction(name, { ...data, standIn: faults.getState().openAi }),
    },
  };
}
