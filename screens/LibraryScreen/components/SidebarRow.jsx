import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';
import { getFolderIndent } from '../gridMetrics';

/** `children` is a trailing button, which replaces the notebook count. */
export function SidebarRow({
  icon,
  name,
  label,
  notebookCount,
  depth = 0,
  isSelected,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        {...touchableProps}
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={formatCount(notebookCount, 'notebook')}
        style={[styles.button, { paddingLeft: SPACING.md + getFolderIndent(depth) }]}
      >
        <Icon name={icon} size={20} color={isSelected ? 'accentText' : 'secondaryText'} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {!children && (
          <AppText variant="caption" color="secondaryText" style={styles.count}>
            {notebookCount}
          </AppText>
        )}
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card },
  selectedRow: { backgroundColor: colors.control },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginLeft: SPACING.sm },
  count: { minWidth: MIN_TOUCH_SIZE, textAlign: 'center' },
}));
