import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createStylesHook } from '../context/ThemeContext';
import { RADII, SPACING } from '../theme/metrics';
import { useLayout } from './hooks/useLayout';

/** A notice with an optional `action` of `{label, onPress}`. `color` tints the icon. */
export function Banner({ icon = 'alert-circle-outline', color = 'danger', title, message, action, style }) {
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const button = action && (
    <Button isCompact={!isLargeText} variant="secondary" label={action.label} onPress={action.onPress} />
  );
  return (
    <View role="alert" style={[styles.banner, style]}>
      <ListRow leading={<Icon name={icon} size={24} color={color} />} title={title} detail={message}>
        {!isLargeText && button}
      </ListRow>
      {isLargeText && button && <View style={styles.buttonRow}>{button}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  buttonRow: { paddingHorizontal: 14, paddingBottom: SPACING.sm },
}));
