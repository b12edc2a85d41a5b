import { memo, useState } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SidebarFolder } from './SidebarFolder';
import { SidebarRow } from './SidebarRow';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { createStylesHook } from '../../../context/ThemeContext';
import { CAPSULE_CLEARANCE, RADII, SPACING } from '../../../theme/metrics';
import { SIDEBAR_WIDTH } from '../gridMetrics';
import { TOP_LEVEL_FOLDER } from '../topLevelFolder';

/** Fills the height of a large tablet. */
const INITIAL_ROW_COUNT = 28;

function SectionHeader({ title, button, emptyMessage, isEmpty }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <IconButton size={20} color="secondaryText" {...button} />
      </View>
      {isEmpty && (
        <AppText variant="caption" color="secondaryText" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      )}
    </>
  );
}

/** Returns the folders below `parentId`, depth first, without the descendants of `collapsedIds`. */
function listShownFolders(folderTree, collapsedIds, parentId = null) {
  if (collapsedIds.includes(parentId)) return [];
  return folderTree
    .getChildren(parentId)
    .flatMap((folder) => [folder, ...listShownFolders(folderTree, collapsedIds, folder.id)]);
}

/** The tablet's folder tree and tag filter. `folderId` and `tagId` are the selected ones, or null. */
export const Sidebar = memo(function Sidebar({ view, folderId, tagId, onOpenFolder, onSelectTag, actions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [collapsedIds, setCollapsedIds] = useState([]);

  function renderFolder({ item: folder }) {
    const isExpanded = !collapsedIds.includes(folder.id);
    return (
      <SidebarFolder
        folder={folder}
        view={view}
        isSelected={folder.id === folderId}
        isExpanded={isExpanded}
        onPress={() => onOpenFolder(folder.id)}
        onLongPress={() => actions.showFolderMenu(folder)}
        onToggle={() =>
          setCollapsedIds(
            isExpanded ? [...collapsedIds, folder.id] : collapsedIds.filter((id) => id !== folder.id),
          )
        }
      />
    );
  }

  function renderTag({ item: tag }) {
    return (
      <SidebarRow
        icon="pound"
        name={tag.name}
        label={`Filter by tag ${tag.name}`}
        notebookCount={view.countTaggedNotebooks(tag.id)}
        isSelected={tag.id === tagId}
        onPress={() => onSelectTag(tag.id === tagId ? null : tag.id)}
        onLongPress={actions.editTags}
      />
    );
  }

  const sections = [
    {
      data: listShownFolders(view.folderTree, collapsedIds),
      renderItem: renderFolder,
      headerProps: {
        title: 'Folders',
        button: { icon: 'plus', label: 'Add folder', onPress: () => actions.createFolder(folderId) },
        emptyMessage: 'Group notebooks by course or project.',
      },
    },
    {
      data: view.tags,
      renderItem: renderTag,
      headerProps: {
        title: 'Tags',
        button: { icon: 'pencil-outline', label: 'Edit tags', onPress: actions.editTags },
        emptyMessage: 'Tag notebooks to find them in any folder.',
      },
    },
  ];

  return (
    <View
      role="navigation"
      aria-label="Folders and tags"
      style={[styles.panel, { marginBottom: insets.bottom + SPACING.md }]}
    >
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => (
          <SectionHeader {...section.headerProps} isEmpty={section.data.length === 0} />
        )}
        ListHeaderComponent={
          <SidebarRow
            icon="bookshelf"
            name={TOP_LEVEL_FOLDER.name}
            label={`Open ${TOP_LEVEL_FOLDER.name}`}
            notebookCount={view.notebooks.length}
            isSelected={folderId === null}
            onPress={() => onOpenFolder(null)}
          />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  panel: {
    width: SIDEBAR_WIDTH - SPACING.md - SPACING.xs,
    marginTop: SPACING.sm,
    marginLeft: SPACING.md,
    marginRight: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { padding: SPACING.md, paddingBottom: CAPSULE_CLEARANCE },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.md,
    paddingLeft: SPACING.md,
  },
  emptyMessage: { paddingHorizontal: SPACING.md },
}));
