const { getPeriod, updateUsage } = require('../../functions/accounts/account');
const { PLANS } = require('../../functions/contract/plans');

/** Returns the record `account`, which has a plan at `now`, with all but `creditCount` credits used. */
function setCreditsLeft(account, creditCount, now) {
  const period = getPeriod(account, now);
  return updateUsage(account, period, { usedCredits: PLANS[period.planId].creditLimit - creditCount });
}

module.exports = { setCreditsLeft };
