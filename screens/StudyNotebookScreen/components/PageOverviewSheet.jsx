import { Button } from '../../../components/Button';
import { SurfaceGridSheet } from '../../../components/SurfaceGridSheet';

/** Closes with the id of the tapped page. */
export function PageOverviewSheet({ session, activePageId, onAdd, onClose }) {
  function addPage() {
    onClose();
    onAdd();
  }

  return (
    <SurfaceGridSheet
      title="Note pages"
      type="page"
      session={session}
      getTileProps={(page, index) => ({ name: `Page ${index + 1}`, isActive: page.id === activePageId })}
      onClose={onClose}
      action={<Button variant="secondary" icon="plus" label="Add page" onPress={addPage} />}
    />
  );
}
