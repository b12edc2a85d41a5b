import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { CELL_PADDING } from '../../../theme/grid';
import { RADII, SPACING } from '../../../theme/metrics';
import { formatCount } from '../../../utils/formatting';

/** The tiles are in a list's header, which is not virtualized. */
const FOLDER_COUNT_STEP = 24;

export function FolderTiles({ view, folders, columnCount, onOpen, onShowMenu }) {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(FOLDER_COUNT_STEP);

  function renderFolder(folder) {
    const countText = formatCount(view.getSubtreeNotebooks(folder.id).length, 'notebook');
    return (
      <View key={folder.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <Touchable
          aria-label={`${folder.name}, folder, ${countText}`}
          onPress={() => onOpen(folder)}
          onLongPress={() => onShowMenu(folder)}
          style={styles.tile}
        >
          <Icon name="folder-outline" />
          <View style={styles.labels}>
            <AppText variant="label" numberOfLines={2}>
              {folder.name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {countText}
            </AppText>
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <>
      <View style={styles.grid}>{folders.slice(0, visibleCount).map(renderFolder)}</View>
      {folders.length > visibleCount && (
        <Button
          variant="text"
          label="Show more folders"
          onPress={() => setVisibleCount(visibleCount + FOLDER_COUNT_STEP)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  labels: { flex: 1 },
}));
