import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SidebarFolder } from './SidebarFolder';
import { SidebarRow } from './SidebarRow';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { createStylesHook } from '../../../context/ThemeContext';
import { CAPSULE_CLEARANCE, RADII, SPACING } from '../../../theme/metrics';
import { SIDEBAR_WIDTH } from '../gridMetrics';
import { TOP_LEVEL_FOLDER } from '../topLevelFolder';

function SidebarSection({ title, button, emptyMessage, children: rows }) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <IconButton size={20} color="secondaryText" {...button} />
      </View>
      {rows}
      {rows.length === 0 && (
        <AppText variant="caption" color="secondaryText" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      )}
    </View>
  );
}

/** The tablet's folder tree and tag filter. */
export function Sidebar({ view, filter, actions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Folders and tags"
      style={[styles.panel, { marginBottom: insets.bottom + SPACING.md }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SidebarRow
          icon="bookshelf"
          name={TOP_LEVEL_FOLDER.name}
          label={`Open ${TOP_LEVEL_FOLDER.name}`}
          notebookCount={view.notebooks.length}
          isSelected={filter.folderId === null}
          onPress={() => filter.openFolder(null)}
        />
        <SidebarSection
          title="Folders"
          button={{ icon: 'plus', label: 'Add folder', onPress: () => actions.createFolder(filter.folderId) }}
          emptyMessage="Group notebooks by course or project."
        >
          {view.folderTree.getChildren(null).map((folder) => (
            <SidebarFolder key={folder.id} folder={folder} view={view} filter={filter} actions={actions} />
          ))}
        </SidebarSection>
        <SidebarSection
          title="Tags"
          button={{ icon: 'pencil-outline', label: 'Edit tags', onPress: actions.editTags }}
          emptyMessage="Tag notebooks to find them in any folder."
        >
          {view.tags.map((tag) => (
            <SidebarRow
              key={tag.id}
              icon="pound"
              name={tag.name}
              label={`Filter by tag ${tag.name}`}
              notebookCount={view.countTaggedNotebooks(tag.id)}
              isSelected={tag.id === filter.tagId}
              onPress={() => filter.setTagId(tag.id === filter.tagId ? null : tag.id)}
              onLongPress={actions.editTags}
            />
          ))}
        </SidebarSection>
      </ScrollView>
    </View>
  );
}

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
  content: { gap: SPACING.md, padding: SPACING.md, paddingBottom: CAPSULE_CLEARANCE },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
  },
  emptyMessage: { paddingHorizontal: SPACING.md },
}));
