const { HttpsError, onCall, onRequest } = require('firebase-functions/https');
const logger = require('firebase-functions/logger');

const { APPLE_SIGN_IN_RETURN_URL } = require('./contract/plans');
const { CALLABLE_NAMES } = require('./handlers/handleCall');
const { ServerError } = require('./ServerError');

/** Codes that are not listed are failures of an upstream service. */
const STATUSES_BY_CODE = {
  'sign-in-required': 'unauthenticated',
  'invalid-request': 'invalid-argument',
  'too-large': 'invalid-argument',
  'plan-required': 'permission-denied',
  'purchase-invalid': 'permission-denied',
  'purchase-other-account': 'permission-denied',
  'trial-used': 'failed-precondition',
  'model-refused': 'failed-precondition',
  'no-result': 'failed-precondition',
  'allowance-exhausted': 'resource-exhausted',
  'rate-limited': 'resource-exhausted',
  'request-cancelled': 'cancelled',
  'request-timeout': 'deadline-exceeded',
};
const APPLE_RESPONSE_FIELDS = ['state', 'id_token', 'code', 'error'];

function toHttpsError(callableName, error) {
  if (error instanceof ServerError) {
    const { code, message, details } = error;
    logger.warn(`${callableName} failed with ${code}: ${message}`);
    return new HttpsError(STATUSES_BY_CODE[code] ?? 'unavailable', message, { ...details, code });
  }
  // A library's message and stack can quote the request, so neither is logged.
  logger.error(`${callableName} failed with ${error.name}, code ${error.code}`);
  return new HttpsError('internal', `${callableName} failed unexpectedly`, { code: 'server-error' });
}

/** Apple posts its answer to an https address. This hands it to the app, at one fixed URL. */
function redirectAppleSignIn(request, response) {
  const fields = APPLE_RESPONSE_FIELDS.map((name) => [name, request.body?.[name]]);
  const query = new URLSearchParams(fields.filter(([, value]) => typeof value === 'string'));
  response.set('Cache-Control', 'no-store').redirect(303, `${APPLE_SIGN_IN_RETURN_URL}?${query}`);
}

/** Returns the Cloud Functions to export. Every callable goes to `handleCall({name, auth, data})`. */
function createFunctions(handleCall, callableOptions) {
  const options = { memory: '1GiB', concurrency: 16, timeoutSeconds: 60, ...callableOptions };
  const callables = CALLABLE_NAMES.map((name) => [
    name,
    onCall(options, async ({ auth, data }) => {
      try {
        return await handleCall({ name, auth, data });
      } catch (error) {
        throw toHttpsError(name, error);
      }
    }),
  ]);
  return { ...Object.fromEntries(callables), redirectAppleSignIn: onRequest(redirectAppleSignIn) };
}

module.exports = { createFunctions };
