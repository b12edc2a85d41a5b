import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING } from '../theme/metrics';

/** A line of secondary text after a small icon. */
export function IconCaption({ icon, text, color = 'secondaryText', iconColor = color, numberOfLines }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={iconColor} />
      <AppText variant="caption" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 1 },
  text: { flexShrink: 1 },
});
