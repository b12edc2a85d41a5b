const { createHash } = require('node:crypto');

const { ServerError } = require('../ServerError');

/** Formats the start of `hex` as a version 8 (custom) UUID. */
function formatUuid(hex) {
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/**
 * Returns the caller's `{uid, accountId, appAccountToken}`. The last two derive from the Apple subject,
 * because the Firebase `uid` changes when a user deletes the account and signs in again.
 */
function identifyUser(auth) {
  const appleSubject = auth?.token.firebase?.identities?.['apple.com']?.[0];
  if (!appleSubject)
    throw new ServerError('sign-in-required', 'the call has no ID token with an Apple identity');
  const accountId = createHash('sha256').update(appleSubject).digest('hex');
  return { uid: auth.uid, accountId, appAccountToken: formatUuid(accountId) };
}

module.exports = { identifyUser };
