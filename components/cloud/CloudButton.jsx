import { StyleSheet, View } from 'react-native';

import { describeAllowance } from './cloudMessages';
import { useAccount } from './hooks/useAccount';
import { PlanBadge } from './PlanBadge';
import { FEATURES, includesFeature } from '../../functions/contract/plans';
import { SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';

/**
 * A `Button` that starts the cloud `feature`. Without the plan it carries the plan's badge; with it, the cost.
 * When the credits left do not cover `cost`, it is disabled and shows the reset date. Its accessible name is
 * always `label`.
 */
export function CloudButton({
  feature,
  label,
  cost = FEATURES[feature].cost,
  disabled,
  style,
  ...buttonProps
}) {
  const { entitlement } = useAccount();
  const isIncluded = includesFeature(entitlement.plan, feature);
  const isAtLimit = isIncluded && entitlement.creditsLeft < cost;
  const costText = formatCount(cost, 'credit');

  return (
    <View style={[styles.container, style]}>
      <Button
        aria-label={label}
        accessibilityHint={`Uses ${costText}`}
        {...buttonProps}
        label={isIncluded ? `${label} · ${costText}` : label}
        disabled={disabled || isAtLimit}
      >
        {!isIncluded && <PlanBadge planId={FEATURES[feature].planId} />}
      </Button>
      {isAtLimit && (
        <AppText variant="caption" color="secondaryText" style={styles.limit}>
          {describeAllowance(entitlement)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  limit: { textAlign: 'center' },
});
