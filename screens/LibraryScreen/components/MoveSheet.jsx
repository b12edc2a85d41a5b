import { Button } from '../../../components/Button';
import { useLibraryView } from '../../../components/hooks/useLibraryView';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SheetListGroup } from '../../../components/SheetListGroup';
import { getFolderIndent } from '../gridMetrics';
import { TOP_LEVEL_FOLDER } from '../topLevelFolder';

/**
 * Closes with the destination's `{id, name}`. `sourceFolderIds` are the folders that hold what is being
 * moved. The subtree of `movedFolderId` is left out, because a folder cannot move into itself.
 */
export function MoveSheet({ subject, sourceFolderIds, movedFolderId, onCreateFolder, onClose }) {
  const { folderTree } = useLibraryView();
  const excludedIds = movedFolderId ? folderTree.getSubtreeIds(movedFolderId) : new Set();
  const folders = folderTree.getDescendants(null).filter((folder) => !excludedIds.has(folder.id));

  async function moveToNewFolder() {
    const folder = await onCreateFolder();
    if (folder) onClose(folder);
  }

  function renderDestination(folder) {
    const isCurrent = sourceFolderIds.every((id) => id === folder.id);
    const marginLeft = getFolderIndent(folderTree.getPath(folder.id).length);
    return (
      <ListRow
        aria-label={`Move to ${folder.name}`}
        leading={<Icon name={folder.id ? 'folder-outline' : 'bookshelf'} style={{ marginLeft }} />}
        title={folder.name}
        value={isCurrent && 'Here now'}
        aria-selected={isCurrent}
        onPress={() => onClose(isCurrent ? undefined : folder)}
      />
    );
  }

  return (
    <Sheet
      title={`Move ${subject}`}
      isContentDraggable={false}
      action={
        <Button variant="secondary" icon="folder-plus-outline" label="New folder" onPress={moveToNewFolder} />
      }
    >
      <SheetListGroup records={[TOP_LEVEL_FOLDER, ...folders]} renderRow={renderDestination} />
    </Sheet>
  );
}
