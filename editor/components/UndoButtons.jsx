import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { useOverlays } from '../../context/OverlaysContext';
import { revealHistoryStep } from '../revealHistoryStep';

/** A screen that has an `editor` passes it, with `onOpenSurface(id)` to show a step on another frame or page. */
export function UndoButtons({ session, editor, onOpenSurface }) {
  const overlays = useOverlays();
  const canUndo = useStore(session.historyState, (state) => state.canUndo);
  const canRedo = useStore(session.historyState, (state) => state.canRedo);
  const context = { session, overlays, editor, openSurface: onOpenSurface };
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => revealHistoryStep(context, session.undo(), 'Undid')}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => revealHistoryStep(context, session.redo(), 'Redid')}
      />
    </>
  );
}
