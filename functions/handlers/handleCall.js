const accountHandlers = require('./accountHandlers');
const { cancelRequest, handlePaidCall } = require('./paidHandlers');
const { identifyUser } = require('../accounts/identifyUser');
const { CLOUD_FEATURES } = require('../contract/plans');

const HANDLERS = {
  ...accountHandlers,
  ...Object.fromEntries(Object.keys(CLOUD_FEATURES).map((feature) => [feature, handlePaidCall])),
  cancelRequest,
};
const CALLABLE_NAMES = Object.keys(HANDLERS);

/** Runs the callable `name` for the verified ID token in `auth`. `createServer` lists the `dependencies`. */
async function handleCall({ name, auth, data }, dependencies) {
  return HANDLERS[name]({ name, user: identifyUser(auth), data }, dependencies);
}

module.exports = { CALLABLE_NAMES, handleCall };
