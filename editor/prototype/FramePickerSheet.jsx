import { useState } from 'react';

import { FrameChoiceGrid } from './FrameChoiceGrid';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { filterFramesByName } from '../../model/prototype/frames';

const MAX_UNSEARCHED_FRAME_COUNT = 8;

/** Closes with the id of the chosen one of `frames`. With `noFrameLabel`, it also offers to close with null. */
export function FramePickerSheet({ title, frames, selectedId, noFrameLabel, onClose }) {
  const [query, setQuery] = useState('');
  const createChoice = (id) => ({ isActive: id === selectedId, onPress: () => onClose(id) });
  const actionChoices = noFrameLabel ? [{ label: noFrameLabel, icon: 'cancel', ...createChoice(null) }] : [];
  const frameChoices = filterFramesByName(frames, query).map((frame) => ({
    frame,
    ...createChoice(frame.id),
  }));

  return (
    <Sheet title={title} isContentDraggable={false}>
      {frames.length > MAX_UNSEARCHED_FRAME_COUNT && (
        <TextField
          label="Find a frame"
          value={query}
          error={frameChoices.length === 0 ? 'No frame has that name.' : null}
          autoCorrect={false}
          onChangeText={setQuery}
        />
      )}
      <FrameChoiceGrid
        choices={[...actionChoices, ...frameChoices]}
        reservedCount={actionChoices.length + frames.length}
      />
    </Sheet>
  );
}
