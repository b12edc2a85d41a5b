const { z } = require('zod');

const { assertPlanIncludes, toEntitlement } = require('../accounts/account');
const { cancelAttempt, commitCredits, releaseCredits, reserveCredits } = require('../accounts/ledger');
const { readCurrentAccount } = require('../appStore/subscriptions');
const { parsePayload } = require('../contract/payloads');
const { FEATURES, getTranscriptionCost, SERVER_DEADLINE_MS } = require('../contract/plans');
const { parseReply } = require('../contract/replies');
const { parseRequest, ServerError } = require('../ServerError');

const attemptSchema = z.object({ attemptId: z.guid() });
/** A retry keeps its `requestId` and takes a new `attemptId`. */
const envelopeSchema = attemptSchema.extend({ requestId: z.guid() });

/** How long after the model's deadline a charge may be written. A later answer would not reach the app in time. */
const CHARGE_GRACE_MS = 2000;

async function measureCost(feature, payload, assistant) {
  if (feature !== 'transcribe') return FEATURES[feature].cost;
  return getTranscriptionCost(await assistant.measureAudio(payload));
}

/** Runs every paid callable: validate, check the plan, reserve, call the model, validate, then commit or release. */
async function handlePaidCall({ name: feature, user, data }, dependencies) {
  const { accounts, assistant, clock, deadlineMs = SERVER_DEADLINE_MS } = dependencies;
  const deadline = clock.now() + deadlineMs;
  const { requestId, attemptId } = parseRequest(envelopeSchema, data);
  const { payload, failure } = parsePayload(feature, data.payload);
  if (failure) throw new ServerError(...failure);

  assertPlanIncludes(await readCurrentAccount(user, dependencies), feature, clock.now());
  const attempt = { requestId, attemptId, feature, cost: await measureCost(feature, payload, assistant) };
  const updateLedger = (operation) =>
    accounts.updateAccount(user.accountId, (account) => operation(account, attempt, clock.now()));

  // Concurrent calls of one account delay the write, so each of its retries checks the time.
  function commitCreditsInTime(account, reservedAttempt, now) {
    if (now > deadline + CHARGE_GRACE_MS)
      throw new ServerError('request-timeout', `the charge is ${now - deadline} ms past the deadline`);
    return commitCredits(account, reservedAttempt, now);
  }

  await updateLedger(reserveCredits);
  try {
    const timeoutMs = Math.max(0, deadline - clock.now());
    const reply = parseReply(feature, payload, await assistant[feature](payload, { timeoutMs }));
    if (!reply) throw new ServerError('bad-reply', `the reply does not match the schema of ${feature}`);
    return { reply, entitlement: toEntitlement(await updateLedger(commitCreditsInTime), clock.now()) };
  } catch (error) {
    await updateLedger(releaseCredits);
    throw error;
  }
}

async function cancelRequest({ user, data }, { accounts, clock }) {
  const attempt = parseRequest(attemptSchema, data);
  const now = clock.now();
  const updatedAccount = await accounts.updateAccount(user.accountId, (account) =>
    cancelAttempt(account, attempt, now),
  );
  return { entitlement: toEntitlement(updatedAccount, now) };
}

module.exports = { cancelRequest, handlePaidCall };
