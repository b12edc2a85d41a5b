const { FREE_ENTITLEMENT, includesFeature, PLANS, TRIAL_DAY_COUNT } = require('../contract/plans');
const { ServerError } = require('../ServerError');

const DAY_MS = 24 * 60 * 60 * 1000;

/** The server's whole record of an account. No field is derived from the content of a request. */
const EMPTY_ACCOUNT = {
  trialEndsAt: null,
  /** `{transactionId, planId, isActive, periodStart, periodEnd, willRenew, verifiedAt}` */
  subscription: null,
  /** `{periodId, usedCredits, waiverCount}` under the keys `trial` and `subscription`. */
  usage: {},
  reservations: [],
  recentCharges: [],
  canceledAttemptIds: [],
  rateWindow: { endsAt: 0, callCount: 0 },
};

function getPaidPlanId({ subscription }, now) {
  return subscription?.isActive && now < subscription.periodEnd ? subscription.planId : 'free';
}

/** Returns the credit period in force at `now`, or null. A trial takes precedence over Plus. */
function getPeriod(account, now) {
  const { subscription, trialEndsAt } = account;
  const paidPlanId = getPaidPlanId(account, now);
  const isInTrial = trialEndsAt !== null && now < trialEndsAt;
  if (paidPlanId === 'pro' || (paidPlanId === 'plus' && !isInTrial)) {
    const { planId, periodStart, periodEnd, willRenew } = subscription;
    return { id: `${planId}:${periodStart}`, source: 'subscription', planId, endsAt: periodEnd, willRenew };
  }
  return isInTrial
    ? { id: 'trial', source: 'trial', planId: 'pro', endsAt: trialEndsAt, willRenew: false }
    : null;
}

/** Usage saved for an earlier period does not count, which resets the credits on renewal. */
function getUsage(account, period) {
  const usage = account.usage[period.source];
  return usage?.periodId === period.id ? usage : { periodId: period.id, usedCredits: 0, waiverCount: 0 };
}

function updateUsage(account, period, fields) {
  return {
    ...account,
    usage: { ...account.usage, [period.source]: { ...getUsage(account, period), ...fields } },
  };
}

function toEntitlement(account, now) {
  const period = getPeriod(account, now);
  if (!period) return { ...FREE_ENTITLEMENT, trialEndsAt: account.trialEndsAt };
  return {
    plan: period.planId,
    paidPlan: getPaidPlanId(account, now),
    trialEndsAt: account.trialEndsAt,
    cloudUsed: getUsage(account, period).usedCredits,
    cloudLimit: PLANS[period.planId].creditLimit,
    periodEnd: period.endsAt,
    willRenew: period.willRenew,
  };
}

function assertPlanIncludes(account, feature, now) {
  const entitlement = toEntitlement(account, now);
  if (!includesFeature(entitlement.plan, feature)) {
    throw new ServerError('plan-required', `plan ${entitlement.plan} does not include ${feature}`, {
      entitlement,
    });
  }
}

function grantTrial(account, now) {
  if (account.trialEndsAt !== null) {
    throw new ServerError('trial-used', `trialEndsAt is already set to ${account.trialEndsAt}`, {
      entitlement: toEntitlement(account, now),
    });
  }
  return { ...account, trialEndsAt: now + TRIAL_DAY_COUNT * DAY_MS };
}

/** Keeps only what stops a deletion from earning a second trial or a second allowance for one period. */
function eraseAccount({ trialEndsAt, usage }, now) {
  return {
    ...EMPTY_ACCOUNT,
    trialEndsAt: trialEndsAt === null ? null : Math.min(trialEndsAt, now),
    usage: usage.subscription ? { subscription: usage.subscription } : {},
  };
}

module.exports = {
  DAY_MS,
  EMPTY_ACCOUNT,
  assertPlanIncludes,
  eraseAccount,
  getPeriod,
  getUsage,
  grantTrial,
  toEntitlement,
  updateUsage,
};
