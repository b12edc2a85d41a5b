const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');

const { createAccountStore } = require('./accounts/createAccountStore');
const { handleCall } = require('./handlers/handleCall');
const { createAssistant } = require('./openai/createAssistant');

/** Connects the handlers to Firebase, OpenAI and the App Store. Returns a function of `{name, auth, data}`. */
function createServer({ firebaseApp, openai, modelNames, appStore, clock = Date, deadlineMs }) {
  async function deleteUser(uid) {
    // Unlike `deleteUser`, this succeeds if the user is already gone, so the app can repeat the call.
    const { errors } = await getAuth(firebaseApp).deleteUsers([uid]);
    if (errors.length > 0) throw errors[0].error;
  }

  const dependencies = {
    accounts: createAccountStore(getFirestore(firebaseApp)),
    assistant: createAssistant({ openai, modelNames }),
    appStore,
    clock,
    deadlineMs,
    deleteUser,
  };
  return (call) => handleCall(call, dependencies);
}

module.exports = { createServer };
