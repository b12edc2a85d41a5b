// Runs the SDK's React Native build against a mocked `fetch`.
import { createMemoryKeyValueStore } from '../../../test/fakes/createTestAdapters';
import { createFirebase } from '../createFirebase';

const CREDENTIAL = {
  idToken: 'identity-token',
  rawNonce: 'raw-nonce',
  authorizationCode: 'apple-code',
  redirectUrl: 'https://functions.example/redirectAppleSignIn',
};
const REVOCATION_URL = 'https://auth.example/v2/accounts:revokeToken';
const UNAUTHENTICATED = [401, { error: { status: 'UNAUTHENTICATED' } }];

let endpoints;
let keyValueStore;

/** Loads the SDK anew, as a launch of the app does. */
function launchFirebase() {
  jest.resetModules();
  const {
    getFunctions,
    getReactNativePersistence,
    initializeApp,
    initializeAuth,
  } = require('../firebaseSdk');
  const app = initializeApp({ apiKey: 'key', projectId: 'demo-test' });
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(keyValueStore) });
  return createFirebase({
    createClients: () => ({ auth, functions: getFunctions(app) }),
    revocationUrl: REVOCATION_URL,
  });
}

async function launchSignedIn() {
  const firebase = launchFirebase();
  await firebase.signInWithApple(CREDENTIAL);
  return firebase;
}

const getSentTokens = () => endpoints.ask.mock.calls.map(([{ headers }]) => headers.Authorization);

beforeEach(() => {
  jest.useFakeTimers();
  keyValueStore = createMemoryKeyValueStore();
  endpoints = {
    'accounts:signInWithIdp': jest.fn(() => [
      200,
      { localId: 'uid-1', idToken: 'first', refreshToken: 'refresh', expiresIn: '3600' },
    ]),
    'accounts:lookup': () => [200, { users: [{ localId: 'uid-1' }] }],
    'accounts:revokeToken': jest.fn(() => [200, {}]),
    token: jest.fn(() => [200, { access_token: 'second', refresh_token: 'refresh', expires_in: '3600' }]),
    ask: jest.fn(() => [200, { result: 'answer' }]),
  };
  global.fetch = async (url, request) => {
    const [status, body] = await endpoints[new URL(url).pathname.split('/').at(-1)](request);
    return { status, ok: status === 200, json: async () => body };
  };
});

afterEach(() => jest.clearAllTimers());

test("signs in with Apple's token and the raw nonce", async () => {
  await launchSignedIn();

  const { postBody } = JSON.parse(endpoints['accounts:signInWithIdp'].mock.lastCall[0].body);
  expect(Object.fromEntries(new URLSearchParams(postBody))).toEqual({
    providerId: 'apple.com',
    id_token: 'identity-token',
    nonce: 'raw-nonce',
  });
});

test("revokes the Apple authorization with its code and the user's ID token", async () => {
  await (await launchSignedIn()).revokeAppleAuthorization(CREDENTIAL);

  expect(JSON.parse(endpoints['accounts:revokeToken'].mock.lastCall[0].body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'apple-code',
    redirectUri: CREDENTIAL.redirectUrl,
    idToken: 'first',
  });
});

test('reports a refused revocation', async () => {
  const firebase = await launchSignedIn();
  endpoints['accounts:revokeToken'].mockReturnValue([400, {}]);

  await expect(firebase.revokeAppleAuthorization(CREDENTIAL)).rejects.toMatchObject({
    code: 'revocation-failed',
  });
});

test('keeps the session across a restart', async () => {
  await launchSignedIn();

  await launchFirebase().callFunction('ask');

  expect(getSentTokens()).toEqual(['Bearer first']);
});

test('sends nothing after signing out', async () => {
  await (await launchSignedIn()).signOut();

  await expect(launchFirebase().callFunction('ask')).rejects.toMatchObject({ code: 'sign-in-required' });
  expect(getSentTokens()).toEqual([]);
});

test('refreshes a rejected token and repeats the call', async () => {
  const firebase = await launchSignedIn();
  endpoints.ask.mockReturnValueOnce(UNAUTHENTICATED);

  expect(await firebase.callFunction('ask')).toBe('answer');
  expect(getSentTokens()).toEqual(['Bearer first', 'Bearer second']);
});

test('refreshes only once', async () => {
  const firebase = await launchSignedIn();
  endpoints.ask.mockReturnValue(UNAUTHENTICATED);

  await expect(firebase.callFunction('ask')).rejects.toMatchObject({ code: 'sign-in-required' });
  expect(endpoints.token).toHaveBeenCalledTimes(1);
});

test('reports a token refresh that fails offline as no-connection', async () => {
  const firebase = await launchSignedIn();
  jest.setSystemTime(Date.now() + 3_600_000);
  endpoints.token.mockRejectedValue(new TypeError('Network request failed'));

  await expect(firebase.callFunction('ask')).rejects.toMatchObject({ code: 'no-connection' });
});

test('reports a call without a response as no-connection', async () => {
  const firebase = await launchSignedIn();
  endpoints.ask.mockRejectedValue(new TypeError('Network request failed'));

  await expect(firebase.callFunction('ask')).rejects.toMatchObject({ code: 'no-connection' });
});

test('times out after 30 seconds', async () => {
  const firebase = await launchSignedIn();
  endpoints.ask.mockReturnValue(new Promise(() => {}));

  const [result] = await Promise.allSettled([
    firebase.callFunction('ask'),
    jest.advanceTimersByTimeAsync(30_000),
  ]);

  expect(result.reason).toMatchObject({ code: 'request-timeout' });
});
