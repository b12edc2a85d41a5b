const { GrpcStatus } = require('firebase-admin/firestore');
const { setTimeout: sleep } = require('node:timers/promises');
const { isDeepStrictEqual } = require('node:util');

const { EMPTY_ACCOUNT } = require('./account');

const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED];
const MAX_WRITE_COUNT = 20;
const BACKOFF_STEP_MS = 25;

/** Keeps one Firestore document per account. */
function createAccountStore(firestore) {
  const collection = firestore.collection('accounts');
  const toAccount = (snapshot) => ({ ...EMPTY_ACCOUNT, ...snapshot.data() });

  async function compareAndSet(accountId, getUpdatedAccount) {
    const snapshot = await collection.doc(accountId).get();
    const account = toAccount(snapshot);
    const updatedAccount = getUpdatedAccount(account);
    if (isDeepStrictEqual(updatedAccount, account)) return account;
    if (snapshot.exists) await snapshot.ref.update(updatedAccount, { lastUpdateTime: snapshot.updateTime });
    else await snapshot.ref.create(updatedAccount);
    return updatedAccount;
  }

  return {
    readAccount: async (accountId) => toAccount(await collection.doc(accountId).get()),

    /**
     * Atomically replaces the record with `getUpdatedAccount(account)` and returns the result. It uses a
     * write precondition, because the locks of `runTransaction` time out under many concurrent calls.
     */
    async updateAccount(accountId, getUpdatedAccount) {
      for (let writeCount = 1; ; writeCount += 1) {
        try {
          return await compareAndSet(accountId, getUpdatedAccount);
        } catch (error) {
          if (!CONFLICT_CODES.includes(error.code) || writeCount === MAX_WRITE_COUNT) throw error;
          await sleep(Math.random() * BACKOFF_STEP_MS * writeCount);
        }
      }
    },
  };
}

module.exports = { createAccountStore };
