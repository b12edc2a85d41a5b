import { useState } from 'react';

import { FrameChoiceGrid } from './FrameChoiceGrid';
import { useLayout } from '../../components/hooks/useLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { getLengthError, TextField } from '../../components/TextField';
import { useRecords } from '../../context/ServicesContext';
import { filterFramesByName } from '../../model/prototype/frames';
import { BACK_TARGET, TRANSITIONS } from '../../model/prototype/hotspots';
import { MAX_FRAME_NAME_LENGTH } from '../../model/records/surfaceTypes';

const TRANSITION_LABELS = { instant: 'Instant', push: 'Push', slideUp: 'Slide up', fade: 'Fade' };
const TRANSITION_OPTIONS = TRANSITIONS.map((value) => ({ value, label: TRANSITION_LABELS[value] }));

/**
 * Chooses the target and transition of a hotspot on `sourceFrame`. Closes with `{transition}` and either
 * `targetFrameId` or `newFrame` (`{name, isCopy}`). `targetFrameId` marks the present target, if any.
 */
export function LinkTargetSheet({
  session,
  sourceFrame,
  targetFrameId,
  initialTransition,
  onTransitionChange,
  onClose,
}) {
  const { isLandscapePhone } = useLayout();
  const [transition, setTransition] = useState(initialTransition);
  const [query, setQuery] = useState('');
  const frames = useRecords(session, 'frame').filter((frame) => frame.id !== sourceFrame.id);
  const name = query.trim();

  function changeTransition(value) {
    setTransition(value);
    onTransitionChange?.(value);
  }

  function chooseNewFrame(isCopy) {
    if (!getLengthError(name, MAX_FRAME_NAME_LENGTH)) onClose({ transition, newFrame: { name, isCopy } });
  }

  function createTargetChoice(id) {
    return { isActive: id === targetFrameId, onPress: () => onClose({ transition, targetFrameId: id }) };
  }

  const actionChoices = [
    { label: 'New frame', icon: 'plus', onPress: () => chooseNewFrame(false) },
    { label: 'Copy of this', icon: 'plus-box-multiple-outline', onPress: () => chooseNewFrame(true) },
    { label: 'Back', icon: 'arrow-u-left-top', ...createTargetChoice(BACK_TARGET) },
  ];
  const frameChoices = filterFramesByName(frames, query).map((frame) => ({
    frame,
    ...createTargetChoice(frame.id),
  }));
  const subtitle =
    targetFrameId === BACK_TARGET
      ? 'Back reverses the transition that led here.'
      : !isLandscapePhone && 'Which frame does a tap here open, and how?';

  return (
    <Sheet title="Link to" subtitle={subtitle} isContentDraggable={false}>
      <SegmentedControl options={TRANSITION_OPTIONS} value={transition} onChange={changeTransition} />
      <TextField
        label="Find a frame, or name a new one"
        value={query}
        lengthLimit={MAX_FRAME_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setQuery}
      />
      <FrameChoiceGrid
        choices={[...actionChoices, ...frameChoices]}
        reservedCount={actionChoices.length + frames.length}
      />
    </Sheet>
  );
}
