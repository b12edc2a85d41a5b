import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { SPACING } from '../../../theme/metrics';
import { KIND_PRESENTATIONS } from '../../../theme/notebookKinds';

export function KindButtons({ onChoose }) {
  const { colors } = useTheme();
  return Object.entries(KIND_PRESENTATIONS).map(([kind, { label, description, icon, color }]) => (
    <ListGroup key={kind}>
      <Touchable
        aria-label={`New ${kind} notebook`}
        accessibilityHint={description}
        onPress={() => onChoose(kind)}
        style={styles.button}
      >
        <View style={[styles.iconTile, { backgroundColor: colors[color] }]}>
          <Icon name={icon} size={24} color="onAccent" />
        </View>
        <View style={styles.labels}>
          <AppText variant="headline">{label}</AppText>
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
    </ListGroup>
  ));
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
  },
  iconTile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  labels: { flex: 1 },
});
