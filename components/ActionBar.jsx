import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Capsule } from './Capsule';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

function renderAction({ label, icon, isIconOnly, color = 'capsuleText', disabled, onPress }) {
  return (
    <Touchable key={label} aria-label={label} disabled={disabled} onPress={onPress} style={styles.action}>
      {icon && <Icon name={icon} size={isIconOnly ? 21 : 18} color={color} />}
      {!isIconOnly && (
        <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

/**
 * A floating row of actions on a selection: `[{label, onPress, icon?, isIconOnly?, color?, disabled?}]`.
 * Where they do not fit, the trailing icon-only actions move to a second row together.
 */
export function ActionBar({ label, actions }) {
  const iconGroupIndex = actions.findLastIndex((action) => !action.isIconOnly) + 1;
  return (
    <Capsule
      role="toolbar"
      aria-label={label}
      style={[styles.group, styles.bar, iconGroupIndex < actions.length && styles.endingInIcon]}
    >
      {actions.slice(0, iconGroupIndex).map(renderAction)}
      <View style={styles.group}>{actions.slice(iconGroupIndex).map(renderAction)}</View>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, borderRadius: MIN_TOUCH_SIZE / 2 + 1 },
  endingInIcon: { paddingRight: 2 },
  group: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 7,
  },
});
