const express = require('express');
const { getAuth } = require('firebase-admin/auth');

const { firebaseApp } = require('../functions/firebaseApp');

async function isValidRequest({ providerId, tokenType, token, redirectUri, idToken }) {
  const [verification] = await Promise.allSettled([getAuth(firebaseApp).verifyIdToken(idToken)]);
  return (
    verification.status === 'fulfilled' &&
    providerId === 'apple.com' &&
    tokenType === 'CODE' &&
    ![undefined, 'expired'].includes(token) &&
    redirectUri?.startsWith('https://')
  );
}

/** Stands in for Identity Toolkit's `accounts:revokeToken`, which the Auth emulator lacks. */
function createRevocationRouter() {
  return express.Router().post('/', express.json(), async ({ body }, response) => {
    if (await isValidRequest(body)) response.json({});
    else response.status(400).json({ error: { code: 400, status: 'INVALID_ARGUMENT' } });
  });
}

module.exports = { createRevocationRouter };
