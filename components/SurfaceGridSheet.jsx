import { useSheetListSize } from './hooks/useSheetListSize';
import { Sheet } from './Sheet';
import { SurfaceGrid } from './SurfaceGrid';
import { useRecords } from '../context/ServicesContext';
import { createReorderChange } from '../model/records/ordering';

/**
 * Shows the frames or pages (`type`) of `session` in a `SurfaceGrid`, above the button `action`. Each move is one
 * undo step. Closes with the id of a tapped surface.
 */
export function SurfaceGridSheet({ title, session, type, getTileProps, action, onClose }) {
  const surfaces = useRecords(session, type);
  const listSize = useSheetListSize(0.62);
  return (
    <Sheet
      title={title}
      subtitle="Tap to open. Hold and drag to reorder."
      isContentDraggable={false}
      action={action}
    >
      <SurfaceGrid
        {...listSize}
        type={type}
        surfaces={surfaces}
        getTileProps={getTileProps}
        onOpen={onClose}
        onMove={(fromIndex, toIndex) =>
          session.commitChange(createReorderChange(surfaces, fromIndex, toIndex))
        }
      />
    </Sheet>
  );
}
