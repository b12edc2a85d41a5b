import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createStylesHook } from '../context/ThemeContext';
import { RADII, SPACING } from '../theme/metrics';

/** A notice with an optional `action` of `{label, onPress}`. `color` tints the icon. */
export function Banner({ icon = 'alert-circle-outline', color = 'danger', title, message, action, style }) {
  return (
    <View role="alert" style={[useStyles().banner, style]}>
      <ListRow leading={<Icon name={icon} size={24} color={color} />} title={title} detail={message}>
        {action && <Button isCompact variant="secondary" label={action.label} onPress={action.onPress} />}
      </ListRow>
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
}));
