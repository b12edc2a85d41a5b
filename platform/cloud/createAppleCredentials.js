import { toByteArray } from 'base64-js';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { APPLE_SIGN_IN_RETURN_URL } from '../../functions/contract/plans';
import { AppError } from '../../utils/AppError';

const DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };

/**
 * @typedef {object} AppleCredential
 * @property {string} subject Identifies the Apple account.
 * @property {string} idToken
 * @property {string} rawNonce
 * @property {string} authorizationCode Valid for one use within five minutes.
 * @property {string} redirectUrl Apple accepts `authorizationCode` only together with it.
 */

/** Does not verify `idToken`; Firebase does. */
function readSubject(idToken) {
  const payload = idToken.split('.')[1];
  const bytes = toByteArray(payload.padEnd(Math.ceil(payload.length / 4) * 4, '='));
  return JSON.parse(new TextDecoder().decode(bytes)).sub;
}

/** Apple posts its answer to the https `redirectUrl`, a Cloud Function that redirects to the app's scheme. */
export function createAppleCredentials({ servicesId, redirectUrl }) {
  return {
    /** Shows Apple's sign-in page. Resolves to an `AppleCredential`, or to null if the user cancels. */
    async requestCredential() {
      const rawNonce = randomUUID();
      const config = {
        clientId: servicesId,
        responseType: 'code id_token',
        usePKCE: false,
        state: randomUUID(),
        extraParams: {
          response_mode: 'form_post',
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
        },
      };
      const url = await new AuthRequest({ ...config, redirectUri: redirectUrl }).makeAuthUrlAsync(DISCOVERY);
      const request = new AuthRequest({ ...config, redirectUri: APPLE_SIGN_IN_RETURN_URL });
      const { type, params, error } = await request.promptAsync(DISCOVERY, { url });

      if (type === 'success') {
        const { id_token: idToken, code: authorizationCode } = params;
        return { subject: readSubject(idToken), idToken, rawNonce, authorizationCode, redirectUrl };
      }
      if (type !== 'error' || params.error === 'user_cancelled_authorize') return null;
      throw new AppError('sign-in-failed', `Apple sign-in failed with ${error.code}`);
    },
  };
}
