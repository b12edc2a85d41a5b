import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { useRecords, useServices } from '../../context/ServicesContext';
import { getItemsKey } from '../../services/storage/partitionKeys';

/** Renders `children` unless sync has left a study or canvas notebook without a page. */
export function PageGate({ notebook, session, children }) {
  const { store } = useServices();
  const pages = useRecords(session, 'page');
  if (notebook.kind === 'design' || pages.length > 0) return children;

  // Reusing a deleted page's id gives a canvas one page, even if two devices both add it.
  const { deletedContainers } = store.findLoadedPartition(getItemsKey(notebook.id));
  const deletedPage = [...deletedContainers.values()].find((tombstone) => tombstone.type === 'page');
  return (
    <Screen background="editorBackground">
      <StackHeader title={notebook.title}>
        <SyncStatusButton />
      </StackHeader>
      {deletedPage ? (
        <EmptyState
          icon="file-outline"
          title="No pages left"
          message="Every page of this notebook was deleted."
        >
          <Button
            icon="plus"
            label="Add page"
            onPress={() => session.commitChange({ upserts: [deletedPage] })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Downloading notebook"
          message="It opens here as soon as its pages arrive from your cloud drive."
        />
      )}
    </Screen>
  );
}
