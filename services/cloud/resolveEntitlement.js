import { millisecondsInDay } from 'date-fns/constants';

import { FREE_ENTITLEMENT, PLANS } from '../../functions/contract/plans';

/** How long a subscription counts as renewed without the server's word, so that it works offline. */
const ASSUMED_RENEWAL_MS = 7 * millisecondsInDay;

function applyPeriodEnd(entitlement, now) {
  const { plan, paidPlan, periodEnd, trialEndsAt, willRenew } = entitlement;
  if (periodEnd === null || now < periodEnd) return entitlement;
  const isPlusAfterTrial = plan === 'pro' && paidPlan === 'plus';
  if ((willRenew || isPlusAfterTrial) && now < periodEnd + ASSUMED_RENEWAL_MS) {
    return { ...entitlement, plan: paidPlan, cloudUsed: 0, cloudLimit: PLANS[paidPlan].creditLimit };
  }
  return { ...FREE_ENTITLEMENT, trialEndsAt };
}

/**
 * Returns what `cachedEntitlement` means at `now`, with three derived fields added. It only decides
 * what the app shows: the server checks every call against its own record.
 */
export function resolveEntitlement(cachedEntitlement, now) {
  const entitlement = applyPeriodEnd(cachedEntitlement, now);
  return {
    ...entitlement,
    creditsLeft: Math.max(0, entitlement.cloudLimit - entitlement.cloudUsed),
    isTrial: entitlement.plan === 'pro' && entitlement.periodEnd === entitlement.trialEndsAt,
    canStartTrial: entitlement.plan !== 'pro' && entitlement.trialEndsAt === null,
  };
}
