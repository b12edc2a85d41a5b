// Pure operations on an account record. An `attempt` is `{requestId, attemptId, feature, cost}`.
const { assertPlanIncludes, getPeriod, getUsage, toEntitlement, updateUsage } = require('./account');
const { countUnchargedCall, discountChargedCall } = require('./rateLimit');
const { ServerError } = require('../ServerError');

const RESERVATION_LIFETIME_MS = 60_000;
/** Free retries and refunds per period. Both rest on the app's word that it never showed an answer. */
const MAX_WAIVER_COUNT = 5;
const MAX_HISTORY_LENGTH = 50;

/** A request that was already charged may run once more for free, a few times per period. */
function canRetryForFree(account, attempt, reservations, now) {
  const wasCharged = account.recentCharges.some(
    ({ requestId, feature, cost }) =>
      requestId === attempt.requestId && feature === attempt.feature && cost === attempt.cost,
  );
  const { waiverCount } = getUsage(account, getPeriod(account, now));
  const pendingRetryCount = reservations.filter(({ cost }) => cost === 0).length;
  return wasCharged && waiverCount + pendingRetryCount < MAX_WAIVER_COUNT;
}

/** Holds the credits of `attempt`. It replaces an earlier attempt of the same request, so only one is charged. */
function reserveCredits(account, attempt, now) {
  assertPlanIncludes(account, attempt.feature, now);
  if (account.canceledAttemptIds.includes(attempt.attemptId)) {
    throw new ServerError(
      'request-cancelled',
      `attempt ${attempt.attemptId} was cancelled before it arrived`,
    );
  }
  const reservations = account.reservations.filter(
    ({ requestId, expiresAt }) => requestId !== attempt.requestId && now < expiresAt,
  );
  const cost = canRetryForFree(account, attempt, reservations, now) ? 0 : attempt.cost;
  const entitlement = toEntitlement(account, now);
  const reservedCredits = reservations.reduce((sum, reservation) => sum + reservation.cost, 0);
  const availableCredits = entitlement.cloudLimit - entitlement.cloudUsed - reservedCredits;
  if (cost > availableCredits) {
    throw new ServerError(
      'allowance-exhausted',
      `cost ${cost} exceeds the ${availableCredits} available credits`,
      { entitlement },
    );
  }
  return {
    ...countUnchargedCall(account, now),
    reservations: [...reservations, { ...attempt, cost, expiresAt: now + RESERVATION_LIFETIME_MS }],
  };
}

function findReservation(account, { attemptId }) {
  return account.reservations.find((reservation) => reservation.attemptId === attemptId);
}

function releaseCredits(account, { attemptId }) {
  return {
    ...account,
    reservations: account.reservations.filter((reservation) => reservation.attemptId !== attemptId),
  };
}

/** Charges the reservation of `attempt`. Throws if it is gone, so a cancelled attempt is not answered. */
function commitCredits(account, attempt, now) {
  const reservation = findReservation(account, attempt);
  if (!reservation)
    throw new ServerError('request-cancelled', `attempt ${attempt.attemptId} has no reservation`);
  const releasedAccount = releaseCredits(account, attempt);
  const period = getPeriod(account, now);
  // The plan ended during the call, so there is no allowance left to charge.
  if (!period) return releasedAccount;

  const { requestId, cost } = reservation;
  const { usedCredits, waiverCount } = getUsage(account, period);
  const otherCharges = account.recentCharges.filter((charge) => charge.requestId !== requestId);
  if (cost === 0) {
    return {
      ...updateUsage(releasedAccount, period, { waiverCount: waiverCount + 1 }),
      recentCharges: otherCharges,
    };
  }
  return {
    ...updateUsage(discountChargedCall(releasedAccount), period, { usedCredits: usedCredits + cost }),
    recentCharges: [...otherCharges, { ...attempt, periodId: period.id }].slice(-MAX_HISTORY_LENGTH),
  };
}

function refundCharge(account, charge, now) {
  const period = getPeriod(account, now);
  if (period?.id !== charge.periodId) return account;
  const { usedCredits, waiverCount } = getUsage(account, period);
  if (waiverCount >= MAX_WAIVER_COUNT) return account;
  return {
    ...updateUsage(account, period, { usedCredits: usedCredits - charge.cost, waiverCount: waiverCount + 1 }),
    recentCharges: account.recentCharges.filter((recentCharge) => recentCharge !== charge),
  };
}

/** A cancellation can arrive during its attempt, just after the charge, or before the upload has finished. */
function cancelAttempt(account, attempt, now) {
  if (findReservation(account, attempt)) return releaseCredits(account, attempt);
  const charge = account.recentCharges.find(({ attemptId }) => attemptId === attempt.attemptId);
  if (charge) return refundCharge(account, charge, now);
  return {
    ...countUnchargedCall(account, now),
    canceledAttemptIds: [...account.canceledAttemptIds, attempt.attemptId].slice(-MAX_HISTORY_LENGTH),
  };
}

module.exports = {
  MAX_WAIVER_COUNT,
  RESERVATION_LIFETIME_MS,
  cancelAttempt,
  commitCredits,
  releaseCredits,
  reserveCredits,
};
