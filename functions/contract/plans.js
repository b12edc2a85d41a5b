// `functions/contract/` is pure and shared: the app imports it too.

const BUNDLE_ID = 'app.nibfolio';
const APPLE_SIGN_IN_RETURN_URL = 'nibfolio://apple-sign-in';
const TRIAL_DAY_COUNT = 7;
const CLIENT_TIMEOUT_MS = 30_000;
/** Leaves time to clean up and answer within `CLIENT_TIMEOUT_MS`. */
const SERVER_DEADLINE_MS = 26_000;
/** Audio is cut at frame boundaries, so a one-minute chunk may be up to one frame longer. */
const AUDIO_TOLERANCE_SEC = 0.1;

const PLANS = {
  free: { rank: 0, creditLimit: 0 },
  plus: { rank: 1, creditLimit: 300, productId: `${BUNDLE_ID}.plus.monthly` },
  pro: { rank: 2, creditLimit: 900, productId: `${BUNDLE_ID}.pro.monthly` },
};
const PAID_PLAN_IDS = ['plus', 'pro'];

/** The paid callables. `cost` is in credits; for `transcribe` it is per started minute. */
const CLOUD_FEATURES = {
  ask: { planId: 'plus', cost: 1 },
  latexFromInk: { planId: 'plus', cost: 1 },
  transcribe: { planId: 'plus', cost: 1 },
  critique: { planId: 'pro', cost: 3 },
  search: { planId: 'pro', cost: 1 },
  explainStudy: { planId: 'pro', cost: 1 },
  runCode: { planId: 'pro', cost: 1 },
};
const FEATURES = { ...CLOUD_FEATURES, onDeviceAssistant: { planId: 'plus', cost: 0 } };

/** Times are milliseconds since the epoch. `trialEndsAt` is null until the account starts its one trial. */
const FREE_ENTITLEMENT = {
  plan: 'free',
  /** The subscribed plan, which differs from `plan` during a trial. */
  paidPlan: 'free',
  trialEndsAt: null,
  cloudUsed: 0,
  cloudLimit: 0,
  periodEnd: null,
  willRenew: false,
};

function includesFeature(planId, feature) {
  return PLANS[planId].rank >= PLANS[FEATURES[feature].planId].rank;
}

function findPlanId(productId) {
  return PAID_PLAN_IDS.find((planId) => PLANS[planId].productId === productId);
}

function getTranscriptionCost(durationSec) {
  const minuteCount = Math.max(1, Math.ceil((durationSec - AUDIO_TOLERANCE_SEC) / 60));
  return minuteCount * FEATURES.transcribe.cost;
}

module.exports = {
  APPLE_SIGN_IN_RETURN_URL,
  BUNDLE_ID,
  CLIENT_TIMEOUT_MS,
  CLOUD_FEATURES,
  FEATURES,
  FREE_ENTITLEMENT,
  PAID_PLAN_IDS,
  PLANS,
  SERVER_DEADLINE_MS,
  TRIAL_DAY_COUNT,
  findPlanId,
  getTranscriptionCost,
  includesFeature,
};
