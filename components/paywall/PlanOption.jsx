import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { PLAN_NAMES } from '../cloud/cloudMessages';
import { PlanBadge } from '../cloud/PlanBadge';
import { Touchable } from '../Touchable';

export function PlanOption({ planId, priceText, badgeLabel, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={[PLAN_NAMES[planId], priceText, badgeLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && [styles.selected, styles[planId]]]}
    >
      <View style={styles.heading}>
        <AppText variant="headline">{PLAN_NAMES[planId]}</AppText>
        {badgeLabel && <PlanBadge planId={planId} label={badgeLabel} />}
      </View>
      <AppText variant="caption" color="secondaryText">
        {priceText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flex: 1,
    padding: SPACING.md + 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  selected: { padding: SPACING.md - 1, borderWidth: 3 },
  plus: { borderColor: colors.accent },
  pro: { borderColor: colors.mentor },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
}));
