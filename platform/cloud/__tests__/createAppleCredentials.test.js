import { openAuthSessionAsync } from 'expo-web-browser';
import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

import { createAppleCredentials } from '../createAppleCredentials';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.createHash(algorithm).update(text).digest('hex'),
    randomUUID: crypto.randomUUID,
  };
});

const REDIRECT_URL = 'https://functions.example/redirectAppleSignIn';
const ID_TOKEN = `header.${Buffer.from('{"sub":"001234.ab?>"}').toString('base64url')}.signature`;
const { requestCredential } = createAppleCredentials({
  servicesId: 'app.nibfolio.signin',
  redirectUrl: REDIRECT_URL,
});

const getLastQuery = () => Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

function answerWith(fields) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?${new URLSearchParams({ state: getLastQuery().state, ...fields })}`,
  }));
}

beforeEach(() => answerWith({ id_token: ID_TOKEN }));

test("asks Apple to post to the https address, and waits for the app's own URL", async () => {
  await requestCredential();

  expect(getLastQuery()).toEqual({
    client_id: 'app.nibfolio.signin',
    redirect_uri: REDIRECT_URL,
    response_type: 'code id_token',
    response_mode: 'form_post',
    nonce: expect.any(String),
    state: expect.any(String),
  });
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe('nibfolio://apple-sign-in');
});

test('sends Apple the SHA-256 of the nonce that it returns with the token', async () => {
  const { idToken, rawNonce } = await requestCredential();

  expect(idToken).toBe(ID_TOKEN);
  expect(getLastQuery().nonce).toBe(createHash('sha256').update(rawNonce).digest('hex'));
});

test('returns the authorization code with the address that it was issued for', async () => {
  answerWith({ id_token: ID_TOKEN, code: 'apple-code' });

  expect(await requestCredential()).toMatchObject({
    authorizationCode: 'apple-code',
    redirectUrl: REDIRECT_URL,
  });
});

test("reads the subject from the token's unpadded base64url payload", async () => {
  expect((await requestCredential()).subject).toBe('001234.ab?>');
});

test('uses a new nonce each time', async () => {
  expect((await requestCredential()).rawNonce).not.toBe((await requestCredential()).rawNonce);
});

test.each(['cancel', 'dismiss'])('resolves to null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await requestCredential()).toBeNull();
});

test("resolves to null when the user cancels on Apple's page", async () => {
  answerWith({ error: 'user_cancelled_authorize' });

  expect(await requestCredential()).toBeNull();
});

test('rejects an answer with another state', async () => {
  answerWith({ id_token: ID_TOKEN, state: 'other' });

  await expect(requestCredential()).rejects.toMatchObject({ code: 'sign-in-failed' });
});
