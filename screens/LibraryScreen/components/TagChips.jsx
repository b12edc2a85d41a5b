import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { CELL_PADDING, GRID_PADDING } from '../../../theme/grid';
import { SPACING } from '../../../theme/metrics';

/** The phone's tag filter. `selectedId` is null for "All". */
export const TagChips = memo(function TagChips({ tags, selectedId, onSelect, onEdit }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" isSelected={selectedId === null} onPress={() => onSelect(null)} />
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          label={`# ${tag.name}`}
          aria-label={`Filter by tag ${tag.name}`}
          isSelected={tag.id === selectedId}
          onPress={() => onSelect(tag.id === selectedId ? null : tag.id)}
          onLongPress={onEdit}
        />
      ))}
      <Chip icon="pencil-outline" label="Edit tags" onPress={onEdit} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: -GRID_PADDING },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: CELL_PADDING,
  },
});
