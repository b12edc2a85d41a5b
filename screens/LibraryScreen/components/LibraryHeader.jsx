import { CreateSheet } from './CreateSheet';
import { IconButton } from '../../../components/IconButton';
import { LargeHeader } from '../../../components/LargeHeader';
import { SyncStatusButton } from '../../../components/sync/SyncStatusButton';
import { useOverlays } from '../../../context/OverlaysContext';

export function LibraryHeader({ title, center, filter, actions, canSelect, onSelect }) {
  const overlays = useOverlays();

  async function createFolder() {
    const folder = await actions.createFolder(filter.folderId);
    // A filtered list would hide the new folder.
    if (folder) filter.clearFilters();
  }

  async function showCreateSheet() {
    const choice = await overlays.showOverlay(CreateSheet);
    if (choice === 'folder') await createFolder();
    else if (choice === 'tag') await actions.createTag();
    else if (choice) await actions.createNotebook(choice, filter);
  }

  return (
    <LargeHeader title={title} center={center}>
      <SyncStatusButton />
      {canSelect && (
        <IconButton
          icon="check-circle-outline"
          label="Select notebooks"
          color="secondaryText"
          onPress={onSelect}
        />
      )}
      <IconButton icon="plus" label="New" color="background" background="text" onPress={showCreateSheet} />
    </LargeHeader>
  );
}
