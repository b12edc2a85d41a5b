const express = require('express');
const { getFirestore } = require('firebase-admin/firestore');

const { buildAppleAuth } = require('./buildAppleAuth');
const { setCreditsLeft } = require('./setCreditsLeft');
const { createAccountStore } = require('../../functions/accounts/createAccountStore');
const { identifyUser } = require('../../functions/accounts/identifyUser');
const { firebaseApp } = require('../functions/firebaseApp');

/** Lets the dev menu and tests spend an account's credits without making hundreds of calls. */
function createTestAccountRouter() {
  const accounts = createAccountStore(getFirestore(firebaseApp));
  return express.Router().post('/credits', express.json(), async ({ body }, response) => {
    const { accountId } = identifyUser(buildAppleAuth(body.appleSubject));
    await accounts.updateAccount(accountId, (account) =>
      setCreditsLeft(account, body.creditsLeft, Date.now()),
    );
    response.json({});
  });
}

module.exports = { createTestAccountRouter };
