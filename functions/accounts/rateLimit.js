// Credits limit the calls that succeed. This limits the others, which still cost us money.
const { ServerError } = require('../ServerError');

const MAX_UNCHARGED_CALL_COUNT = 30;
const RATE_WINDOW_MS = 10 * 60 * 1000;

function countUnchargedCall(account, now) {
  const { endsAt, callCount } =
    now < account.rateWindow.endsAt ? account.rateWindow : { endsAt: now + RATE_WINDOW_MS, callCount: 0 };
  if (callCount >= MAX_UNCHARGED_CALL_COUNT) {
    throw new ServerError('rate-limited', `${callCount} uncharged calls in ${RATE_WINDOW_MS} ms`, {
      retryAt: endsAt,
    });
  }
  return { ...account, rateWindow: { endsAt, callCount: callCount + 1 } };
}

/** Takes a call that was charged after all out of the count. */
function discountChargedCall(account) {
  const { endsAt, callCount } = account.rateWindow;
  return { ...account, rateWindow: { endsAt, callCount: Math.max(0, callCount - 1) } };
}

module.exports = { MAX_UNCHARGED_CALL_COUNT, RATE_WINDOW_MS, countUnchargedCall, discountChargedCall };
