import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { FUNCTIONS_URL, STAND_IN_URL } from '../../dev/backendAddresses';
import { buildAppleCredential } from '../../dev/fakes/buildAppleCredential';
import { firebaseApp } from '../../dev/functions/firebaseApp';
import { buildCallData, buildPayloads } from '../../test/builders/cloudPayloads';
import { createEmulatorUser } from '../../test/drivers/serverDriver';
import { createId } from '../../utils/createId';
import { STATUSES } from '../appStore/subscriptions';

const PLUS_COSTS = { ask: 1, latexFromInk: 1, transcribe: 1 };
const PRO_COSTS = { ...PLUS_COSTS, critique: 3, search: 1, explainStudy: 1, runCode: 1 };
const FEATURE_NAMES = Object.keys(PRO_COSTS);

async function createExpiredUser() {
  const user = await createEmulatorUser('pro');
  await user.purchasePlan('pro', { status: STATUSES.expired, expiresDate: Date.now() - 1 });
  return user;
}

test.each([
  ...FEATURE_NAMES,
  'cancelRequest',
  'deleteAccount',
  'getEntitlement',
  'preparePurchase',
  'recheckSubscription',
  'startTrial',
  'verifyPurchase',
])('%s refuses a signed-out client', async (name) => {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: buildCallData(name) }),
  });

  expect((await response.json()).error.status).toBe('UNAUTHENTICATED');
});

describe.each([
  ['free', {}],
  ['plus', PLUS_COSTS],
  ['pro', PRO_COSTS],
  ['trial', PRO_COSTS],
  ['expired', {}],
])('%s user', (planId, expectedCosts) => {
  const createUser = () => (planId === 'expired' ? createExpiredUser() : createEmulatorUser(planId));

  for (const feature of FEATURE_NAMES) {
    if (feature in expectedCosts) {
      test(`${feature} costs ${expectedCosts[feature]}`, async () => {
        const user = await createUser();

        await user.callFeature(feature);

        expect(await user.getUsedCredits()).toBe(expectedCosts[feature]);
      });
    } else {
      test(`${feature} is refused`, async () => {
        const user = await createUser();

        await expect(user.callFeature(feature)).rejects.toMatchObject({ code: 'plan-required' });
      });
    }
  }
});

test('a second trial is refused', async () => {
  const user = await createEmulatorUser('trial');

  await expect(user.callFunction('startTrial')).rejects.toMatchObject({ code: 'trial-used' });
});

test('the signed-in user has the Apple subject of the credential', async () => {
  const { appleSubject, firebase } = await createEmulatorUser('free');

  expect(await firebase.getAppleSubject()).toBe(appleSubject);
});

test('a signed-in user can revoke the Apple authorization', async () => {
  const { appleSubject, firebase } = await createEmulatorUser('free');

  await expect(
    firebase.revokeAppleAuthorization(buildAppleCredential(appleSubject)),
  ).resolves.toBeUndefined();
});

describe('after account deletion', () => {
  async function deleteAndSignInAgain(user) {
    await user.callFunction('deleteAccount');
    return createEmulatorUser('free', user.appleSubject);
  }

  test('the Firebase user is gone', async () => {
    const user = await createEmulatorUser('free');

    await user.callFunction('deleteAccount');

    await expect(getAuth(firebaseApp).getUser(user.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test.each(['trial', 'pro'])('a %s plan is gone', async (planId) => {
    const user = await deleteAndSignInAgain(await createEmulatorUser(planId));

    expect((await user.getEntitlement()).plan).toBe('free');
  });

  test('a second trial is refused', async () => {
    const user = await deleteAndSignInAgain(await createEmulatorUser('trial'));

    await expect(user.callFunction('startTrial')).rejects.toMatchObject({ code: 'trial-used' });
  });

  test('restoring the purchase does not reset its credits', async () => {
    const firstUser = await createEmulatorUser('free');
    const transactionId = await firstUser.addTransaction('plus');
    await firstUser.callFunction('verifyPurchase', { transactionId });
    await firstUser.setCreditsLeft(10);
    const user = await deleteAndSignInAgain(firstUser);

    expect(await user.callFunction('verifyPurchase', { transactionId })).toMatchObject({
      plan: 'plus',
      cloudUsed: 290,
    });
  });
});

test('content reaches neither Firestore nor the logs, whether a call succeeds or fails', async () => {
  const marker = `marker-${createId()}`;
  const user = await createEmulatorUser('pro');
  for (const [feature, payload] of Object.entries(buildPayloads(marker))) {
    await user.callFeature(feature, { payload });
    const failingFields = [
      { payload, standIn: { fault: 'serverError' } },
      { payload, standIn: { fault: 'malformed' } },
      { payload: { ...payload, [marker]: marker } },
    ];
    for (const fields of failingFields) await expect(user.callFeature(feature, fields)).rejects.toThrow();
  }

  const log = await (await fetch(`${STAND_IN_URL}/emulator-log`)).text();
  const collections = await Promise.all(
    (await getFirestore(firebaseApp).listCollections()).map((collection) => collection.get()),
  );
  const documents = JSON.stringify(
    collections.flatMap(({ docs }) => docs.map((document) => document.data())),
  );

  expect(log).toContain('transcribe failed with provider-error');
  expect(documents).toContain('transcribe');
  expect(log + documents).not.toContain(marker);
  expect(log + documents).not.toContain(btoa(marker));
});

test("Apple's answer is redirected to the app's fixed URL, with only the known fields", async () => {
  const response = await fetch(`${FUNCTIONS_URL}/redirectAppleSignIn`, {
    method: 'POST',
    body: new URLSearchParams({
      state: 'a&b',
      id_token: 'token',
      code: 'grant',
      redirect_uri: 'other-app://',
    }),
    redirect: 'manual',
  });

  expect(response.headers.get('Location')).toBe(
    'nibfolio://apple-sign-in?state=a%26b&id_token=token&code=grant',
  );
});
