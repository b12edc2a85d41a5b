import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../context/ServicesContext';
import { getItemsKey } from '../../services/storage/partitionKeys';

/** Explains why the notebook of `session` has no page: sync has deleted them all, or has yet to deliver one. */
export function NoPagesState({ session }) {
  const { store } = useServices();
  // Reusing a deleted page's id gives a canvas one page, even if two devices both add it.
  const { deletedContainers } = store.findLoadedPartition(getItemsKey(session.notebookId));
  const deletedPage = [...deletedContainers.values()].find((tombstone) => tombstone.type === 'page');

  return deletedPage ? (
    <EmptyState icon="file-outline" title="No pages left" message="Every page of this notebook was deleted.">
      <Button icon="plus" label="Add page" onPress={() => session.commitChange({ upserts: [deletedPage] })} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="cloud-download-outline"
      title="Downloading notebook"
      message="It opens here as soon as its pages arrive from your cloud drive."
    />
  );
}
