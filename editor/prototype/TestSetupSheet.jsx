import { useState } from 'react';

import { FramePickerSheet } from './FramePickerSheet';
import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/confirmDiscard';
import { useDraftText } from '../../components/hooks/useDraftText';
import { IconCaption } from '../../components/IconCaption';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { getLengthError, TextField } from '../../components/TextField';
import { useOverlays } from '../../context/OverlaysContext';
import { useRecords } from '../../context/ServicesContext';
import { getTapDistances } from '../../model/prototype/flowGraph';
import { findStartFrame } from '../../model/prototype/frames';
import { MAX_TASK_LENGTH } from '../../model/usability/runs';

/** Asks for the task of a usability test, and closes with `{text, startFrameId, goalFrameId}`. */
export function TestSetupSheet({ session, draft, onClose }) {
  const overlays = useOverlays();
  const frames = useRecords(session, 'frame');
  const hotspots = useRecords(session, 'hotspot');
  const [value, setValue] = useDraftText(draft);
  const [startFrameId, setStartFrameId] = useState(null);
  const [goalFrameId, setGoalFrameId] = useState(null);
  const text = value.trim();
  const startFrame = frames.find(({ id }) => id === startFrameId) ?? findStartFrame(frames);
  const goalCandidates = frames.filter((frame) => frame !== startFrame);
  const goalFrame = goalCandidates.find(({ id }) => id === goalFrameId);
  const isGoalUnreachable = goalFrame && !getTapDistances(hotspots, startFrame.id).has(goalFrame.id);
  const task = { text, startFrameId: startFrame?.id, goalFrameId: goalFrame?.id ?? null };

  async function pickFrame(pickerProps, onPick) {
    const frameId = await overlays.showOverlay(FramePickerSheet, pickerProps);
    if (frameId !== undefined) onPick(frameId);
  }

  function pickStartFrame() {
    pickFrame({ title: 'Starting frame', frames, selectedId: task.startFrameId }, setStartFrameId);
  }

  function pickGoalFrame() {
    pickFrame(
      { title: 'Goal frame', frames: goalCandidates, selectedId: task.goalFrameId, noFrameLabel: 'No goal' },
      setGoalFrameId,
    );
  }

  async function requestClose() {
    const isConfirmed = text === '' || (await confirmDiscard(overlays, { title: 'Discard this task?' }));
    if (isConfirmed) onClose();
  }

  return (
    <Sheet
      title="Run a test"
      subtitle="Set a task, then see where people tap."
      onRequestClose={requestClose}
      action={
        <Button
          icon="play"
          label="Start test"
          disabled={!startFrame || text === '' || Boolean(getLengthError(text, MAX_TASK_LENGTH))}
          onPress={() => onClose(task)}
        />
      }
    >
      <TextField
        multiline
        label="Task"
        placeholder="Find a recipe and save it for later"
        value={value}
        lengthLimit={MAX_TASK_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={setValue}
      />
      <ListGroup>
        <ListRow
          hasChevron
          icon="flag-outline"
          title="Starting frame"
          value={startFrame?.name}
          onPress={pickStartFrame}
        />
        <ListRow
          hasChevron
          icon="flag-checkered"
          title="Goal frame"
          value={goalFrame?.name ?? 'None'}
          onPress={pickGoalFrame}
        />
      </ListGroup>
      {isGoalUnreachable && (
        <IconCaption
          icon="alert-outline"
          color="danger"
          text={`No links lead from ${startFrame.name} to ${goalFrame.name} yet.`}
        />
      )}
      <IconCaption icon="gesture-tap-hold" text="To end a run yourself, hold the close button." />
    </Sheet>
  );
}
