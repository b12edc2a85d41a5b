import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconCaption } from '../../../components/IconCaption';
import { NotebookCover } from '../../../components/NotebookCover';
import { createStylesHook } from '../../../context/ThemeContext';
import { CELL_PADDING } from '../../../theme/grid';
import { RADII, SPACING } from '../../../theme/metrics';
import { KIND_PRESENTATIONS } from '../../../theme/notebookKinds';
import { formatCount } from '../../../utils/formatting';

const WARNING_DAY_COUNT = 3;

export function TrashCard({ notebook, remainingDayCount, onRestore, onDelete }) {
  const styles = useStyles();
  const { label, icon, color } = KIND_PRESENTATIONS[notebook.kind];
  const isExpiring = remainingDayCount <= WARNING_DAY_COUNT;
  return (
    <View testID="trash-card" style={styles.card}>
      <NotebookCover notebook={notebook} style={styles.cover} />
      <View style={styles.details}>
        <AppText variant="label" numberOfLines={2}>
          {notebook.title}
        </AppText>
        <View style={styles.row}>
          <IconCaption icon={icon} iconColor={color} text={label} />
          <IconCaption
            icon={isExpiring ? 'clock-alert-outline' : 'clock-outline'}
            color={isExpiring ? 'danger' : 'secondaryText'}
            text={remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'Expired'}
          />
        </View>
        <View style={[styles.row, styles.buttons]}>
          <Button
            isCompact
            variant="secondary"
            label="Restore"
            aria-label={`Restore ${notebook.title}`}
            onPress={onRestore}
          />
          <Button
            isCompact
            variant="text"
            label="Delete now"
            aria-label={`Delete now: ${notebook.title}`}
            onPress={onDelete}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: CELL_PADDING,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  cover: { width: 100, borderRadius: RADII.field },
  details: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  buttons: { marginTop: SPACING.sm },
}));
