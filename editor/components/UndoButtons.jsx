import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';

export function UndoButtons({ session }) {
  const canUndo = useStore(session.historyState, (state) => state.canUndo);
  const canRedo = useStore(session.historyState, (state) => state.canRedo);
  return (
    <>
      <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={session.undo} />
      <IconButton icon="redo" label="Redo" disabled={!canRedo} onPress={session.redo} />
    </>
  );
}
