import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Capsule } from './Capsule';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

/** A floating row of actions on a selection: `[{label, onPress, icon?, isIconOnly?, color?, disabled?}]`. */
export function ActionBar({ label, actions }) {
  return (
    <Capsule role="toolbar" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.actions}
      >
        {actions.map(({ label: actionLabel, icon, isIconOnly, color = 'capsuleText', disabled, onPress }) => (
          <Touchable
            key={actionLabel}
            aria-label={actionLabel}
            disabled={disabled}
            onPress={onPress}
            style={styles.action}
          >
            {icon && <Icon name={icon} size={isIconOnly ? 21 : 18} color={color} />}
            {!isIconOnly && (
              <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {actionLabel}
              </AppText>
            )}
          </Touchable>
        ))}
      </ScrollView>
    </Capsule>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: '100%' },
  scroll: { flexGrow: 0, borderRadius: RADII.pill },
  actions: { paddingHorizontal: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
  },
});
