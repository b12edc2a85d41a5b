import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useLayout } from '../../components/hooks/useLayout';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../context/ThemeContext';
import { MAX_SHEET_WIDTH, RADII, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

/** A grid of tiles for `actions` (`[{label, icon, onPress}]`). The sheet closes before the chosen one runs. */
export function InsertSheet({ actions, onClose }) {
  const styles = useStyles();
  const { width } = useLayout();
  const columnCount = Math.min(actions.length, width >= MAX_SHEET_WIDTH ? 5 : 3);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title="Insert">
      <View style={styles.grid}>
        {actions.map((action) => (
          <View
            key={action.label}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Touchable aria-label={action.label} onPress={() => runAction(action)} style={styles.tile}>
              <Icon name={action.icon} size={28} color="accentText" />
              <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
                {action.label}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceInset,
  },
  label: { textAlign: 'center' },
}));
