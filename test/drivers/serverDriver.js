import { REVOCATION_URL } from '../../dev/backendAddresses';
import { connectToEmulators } from '../../dev/connectToEmulators';
import { buildAppleCredential } from '../../dev/fakes/buildAppleCredential';
import { createDevServer } from '../../dev/functions/createDevServer';
import { postToStandIn } from '../../dev/postToStandIn';
import { buildAppleAuth } from '../../dev/servers/buildAppleAuth';
import { PLANS } from '../../functions/contract/plans';
import { createFirebase } from '../../platform/cloud/createFirebase';
import { createId } from '../../utils/createId';
import { buildCallData } from '../builders/cloudPayloads';

async function createUser({ appleSubject, callFunction, planId }) {
  /** Records a transaction of this user with the App Store stand-in, and returns its id. */
  async function addTransaction(purchasedPlanId, fields) {
    const { appAccountToken } = await callFunction('preparePurchase');
    return postToStandIn('/app-store/transactions', {
      productId: PLANS[purchasedPlanId].productId,
      appAccountToken,
      ...fields,
    });
  }

  async function purchasePlan(purchasedPlanId, fields) {
    return callFunction('verifyPurchase', { transactionId: await addTransaction(purchasedPlanId, fields) });
  }

  if (planId === 'trial') await callFunction('startTrial');
  else if (planId !== 'free') await purchasePlan(planId);

  return {
    appleSubject,
    addTransaction,
    callFunction,
    purchasePlan,
    callFeature: (feature, fields) => callFunction(feature, buildCallData(feature, fields)),
    getEntitlement: () => callFunction('getEntitlement'),
    getUsedCredits: async () => (await callFunction('getEntitlement')).cloudUsed,
    setCreditsLeft: (creditsLeft) => postToStandIn('/test-accounts/credits', { appleSubject, creditsLeft }),
  };
}

/** A new 'free', 'plus', 'pro' or 'trial' user who calls the emulators through the app's Firebase adapter. */
export async function createEmulatorUser(planId, appleSubject = createId()) {
  const firebase = createFirebase({
    createClients: () => connectToEmulators({ appName: createId() }),
    revocationUrl: REVOCATION_URL,
  });
  const uid = await firebase.signInWithApple(buildAppleCredential(appleSubject));
  return {
    uid,
    firebase,
    ...(await createUser({ appleSubject, callFunction: firebase.callFunction, planId })),
  };
}

/** The same, with the server's code in this process, so that `advanceTime` can move its clock. */
export async function createInProcessUser(planId) {
  const appleSubject = createId();
  let offsetMs = 0;
  const clock = { now: () => Date.now() + offsetMs };
  const callFunction = (name, data) =>
    createDevServer({ ...data?.standIn, clock })({ name, auth: buildAppleAuth(appleSubject), data });
  return {
    ...(await createUser({ appleSubject, callFunction, planId })),
    clock,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
