import { CLIENT_TIMEOUT_MS } from '../../functions/contract/plans';
import { AppError } from '../../utils/AppError';

const CODES_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'no-connection',
  'functions/deadline-exceeded': 'request-timeout',
  'functions/unauthenticated': 'sign-in-required',
};

function toAppError(error, defaultCode) {
  // The SDK ends the message with the HTTP status, which is 0 when no response arrived.
  if (error.message.endsWith('[0]')) return new AppError('no-connection', error.message);
  const { code = CODES_BY_FIREBASE_CODE[error.code] ?? defaultCode, ...details } = error.details ?? {};
  return new AppError(code, error.message, details);
}

async function mapErrors(promise, defaultCode) {
  try {
    return await promise;
  } catch (error) {
    throw toAppError(error, defaultCode);
  }
}

/**
 * Firebase Authentication and the callable functions. Methods reject with an `AppError`, whose code is the
 * server's if the server answered. `createClients()` returns the SDK's `{auth, functions}`; it runs on
 * first use, which keeps the SDK out of start-up. `revocationUrl` is Identity Toolkit's `accounts:revokeToken`.
 */
export function createFirebase({ isConfigured, createClients, revocationUrl }) {
  let clients;

  async function loadClients() {
    clients ??= createClients();
    await clients.auth.authStateReady();
    return clients;
  }

  async function getCurrentUser() {
    const { currentUser } = (await loadClients()).auth;
    if (!currentUser) throw new AppError('sign-in-required', 'auth.currentUser is null');
    return currentUser;
  }

  async function getIdToken({ shouldRefreshToken }) {
    return mapErrors((await getCurrentUser()).getIdToken(shouldRefreshToken), 'sign-in-required');
  }

  async function callOnce(name, data, { shouldRefreshToken }) {
    const { functions } = await loadClients();
    // The Functions SDK hides a failed refresh and calls without a token, so offline would look signed out.
    await getIdToken({ shouldRefreshToken });
    const { httpsCallable } = require('./firebaseSdk');
    const callable = httpsCallable(functions, name, { timeout: CLIENT_TIMEOUT_MS });
    return (await mapErrors(callable(data), 'server-error')).data;
  }

  return {
    /** False in a build without the owner's settings, where no method may be called. */
    isConfigured,

    /** Resolves to the user's uid. The session is kept across restarts. */
    async signInWithApple({ idToken, rawNonce }) {
      const { auth } = await loadClients();
      const { OAuthProvider, signInWithCredential } = require('./firebaseSdk');
      const credential = new OAuthProvider('apple.com').credential({ idToken, rawNonce });
      return (await mapErrors(signInWithCredential(auth, credential), 'sign-in-failed')).user.uid;
    },

    /** Resolves to the `subject` of the `AppleCredential` that the user signed in with. */
    getAppleSubject: async () => (await getCurrentUser()).providerData[0].uid,

    /**
     * Removes the app from the user's Sign in with Apple list. The SDK's `revokeAccessToken` cannot: it takes
     * only an access token, which Apple's sign-in page does not return.
     */
    async revokeAppleAuthorization({ authorizationCode, redirectUrl }) {
      const body = JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        redirectUri: redirectUrl,
        idToken: await getIdToken({ shouldRefreshToken: false }),
      });
      const headers = { 'Content-Type': 'application/json' };
      const request = { method: 'POST', headers, body, signal: AbortSignal.timeout(CLIENT_TIMEOUT_MS) };
      const { ok, status } = await mapErrors(fetch(revocationUrl, request), 'no-connection');
      if (!ok) throw new AppError('revocation-failed', `accounts:revokeToken answered with status ${status}`);
    },

    async signOut() {
      await (await loadClients()).auth.signOut();
    },

    /** Calls the callable `name` with the ID token. A rejected token is refreshed once. */
    async callFunction(name, data = {}) {
      try {
        return await callOnce(name, data, { shouldRefreshToken: false });
      } catch (error) {
        if (error.code !== 'sign-in-required') throw error;
        return callOnce(name, data, { shouldRefreshToken: true });
      }
    },
  };
}
