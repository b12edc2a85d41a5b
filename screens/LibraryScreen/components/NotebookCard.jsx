import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconCaption } from '../../../components/IconCaption';
import { NotebookCover } from '../../../components/NotebookCover';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { COVER_BOUNDS } from '../../../services/rendering/renderCoverPng';
import { CELL_PADDING } from '../../../theme/grid';
import { RADII, SPACING } from '../../../theme/metrics';
import { KIND_PRESENTATIONS } from '../../../theme/notebookKinds';
import { formatRelativeDate } from '../../../utils/formatting';

function SelectionMark({ isSelected }) {
  const styles = useStyles();
  return (
    <>
      {isSelected && <View style={styles.selectionRing} />}
      <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
        {isSelected && <Icon name="check-bold" size={15} color="onAccent" />}
      </View>
    </>
  );
}

/** `notebook` comes from the library view. While `isSelectable`, the card is a checkbox and has no menu. */
export const NotebookCard = memo(function NotebookCard({
  notebook,
  folderName,
  editedAt,
  now,
  isSelectable,
  isSelected,
  onPress,
  onShowMenu,
}) {
  const styles = useStyles();
  const { label, icon, color } = KIND_PRESENTATIONS[notebook.kind];
  const editedText = formatRelativeDate(editedAt, now);
  const tagText = notebook.tags.map((tag) => tag.name).join(', ');
  const descriptions = [
    notebook.title,
    label,
    editedText,
    folderName && `in ${folderName}`,
    tagText && `tagged ${tagText}`,
  ];
  const modeProps = isSelectable
    ? { role: 'checkbox', 'aria-checked': isSelected }
    : { onLongPress: () => onShowMenu(notebook) };

  return (
    <View testID="notebook-card" style={styles.card}>
      <Touchable
        {...modeProps}
        aria-label={descriptions.filter(Boolean).join(', ')}
        onPress={() => onPress(notebook)}
      >
        <View>
          <NotebookCover notebook={notebook} />
          {isSelectable && <SelectionMark isSelected={isSelected} />}
        </View>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {notebook.title}
        </AppText>
        <IconCaption icon={icon} iconColor={color} text={`${label} · ${editedText}`} />
        {folderName && <IconCaption icon="folder-outline" text={folderName} numberOfLines={1} />}
        {tagText !== '' && <IconCaption icon="pound" text={tagText} numberOfLines={1} />}
      </Touchable>
      {!isSelectable && (
        // A screen reader cannot reach a button inside another, so this one is laid over the title's end.
        <View style={styles.menuLayer}>
          <View style={styles.coverSpacer} />
          <IconButton
            icon="dots-vertical"
            size={20}
            color="secondaryText"
            label={`Options for ${notebook.title}`}
            onPress={() => onShowMenu(notebook)}
            style={styles.menuButton}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { marginHorizontal: CELL_PADDING, paddingBottom: SPACING.lg },
  title: { marginTop: SPACING.sm, marginRight: SPACING.xl },
  menuLayer: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  coverSpacer: { width: '100%', aspectRatio: COVER_BOUNDS.w / COVER_BOUNDS.h, pointerEvents: 'none' },
  menuButton: { alignSelf: 'flex-end', alignItems: 'flex-end', paddingBottom: SPACING.sm },
  selectionRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADII.card,
  },
  checkbox: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondaryText,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
