import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanOption } from './PlanOption';
import { useOffers } from './useOffers';
import { useAdapters } from '../../context/AdaptersContext';
import { FEATURES, PAID_PLAN_IDS, PLANS, TRIAL_DAY_COUNT } from '../../functions/contract/plans';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { PLAN_NAMES } from '../cloud/cloudMessages';
import { useAccount } from '../cloud/hooks/useAccount';

/** The two plans with their store prices, and the buttons for the selected one. */
export function PlanChooser({ feature, operations }) {
  const { canPurchase } = useAdapters().billing;
  const { paidPlan, isTrial, canStartTrial } = useAccount().entitlement;
  const { offers, reloadOffers } = useOffers();
  const [selectedPlanId, setSelectedPlanId] = useState(
    canStartTrial || !feature ? 'pro' : FEATURES[feature].planId,
  );
  const { getButtonProps, notice } = operations;
  const findOffer = (planId) => offers?.find((offer) => offer.planId === planId);
  // Moving down a plan takes effect at renewal, which the App Store's own sheet handles.
  const isOwned = PLANS[paidPlan].rank >= PLANS[selectedPlanId].rank;

  function getPriceText(planId) {
    if (offers === null) return 'Loading price…';
    const offer = findOffer(planId);
    return offer ? `${offer.price} a month` : `${PLANS[planId].creditLimit} credits a month`;
  }

  function getBadgeLabel(planId) {
    if (planId === paidPlan) return 'Your plan';
    if (planId === 'pro' && isTrial) return 'On trial';
    return planId === 'pro' && canStartTrial ? `${TRIAL_DAY_COUNT} days free` : null;
  }

  const isTrialOffered = canStartTrial && selectedPlanId === 'pro';
  return (
    <>
      <View role="radiogroup" style={styles.options}>
        {PAID_PLAN_IDS.map((planId) => (
          <PlanOption
            key={planId}
            planId={planId}
            priceText={getPriceText(planId)}
            badgeLabel={getBadgeLabel(planId)}
            isSelected={planId === selectedPlanId}
            onPress={() => setSelectedPlanId(planId)}
          />
        ))}
      </View>
      {notice && <Banner {...notice} />}
      {canPurchase && offers?.length === 0 && !notice && (
        <Banner
          title="Prices didn’t load"
          message="Check your connection."
          action={{ label: 'Retry', onPress: reloadOffers }}
        />
      )}
      {isTrialOffered && (
        <Button
          label={`Start ${TRIAL_DAY_COUNT}-day free trial`}
          onPress={operations.startTrial}
          {...getButtonProps('trial')}
        />
      )}
      {canPurchase && !isOwned && (
        <Button
          variant={isTrialOffered ? 'secondary' : 'primary'}
          label={`${paidPlan === 'free' ? 'Subscribe' : 'Upgrade'} to ${PLAN_NAMES[selectedPlanId]}`}
          onPress={() => operations.purchasePlan(selectedPlanId)}
          {...getButtonProps('purchase')}
          {...(!findOffer(selectedPlanId) && { disabled: true })}
        />
      )}
      {canPurchase && isOwned && (
        <Button
          variant="secondary"
          label="Manage subscription"
          onPress={operations.manageSubscription}
          {...getButtonProps('manage')}
        />
      )}
      {!canPurchase && (
        <Banner
          icon="information-outline"
          color="secondaryText"
          title="Plans are sold on iPhone and iPad"
          message="A plan bought there works here when you sign in with the same Apple account."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.md },
});
