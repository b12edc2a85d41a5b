import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { NoteCallout } from './NoteCallout';
import { PinBadge } from './PinBadge';
import { usePinnedNotes } from './useMentorNotes';
import { usePinTip } from './usePinTip';
import { Touchable } from '../../components/Touchable';
import { useRecord } from '../../context/ServicesContext';
import { PIN_SIZE } from '../../model/items/mentorNote';
import { layOutPins, PIN_SLOT_SIZE } from '../../model/mentor/layOutPins';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { GESTURE_BLOCKING_STYLE } from '../../theme/metrics';

/** A surface that is smaller than the view is centered in it, and pins may use the margins. */
function getPinContainer(surfaceBounds, scale, area) {
  'worklet';
  if (!surfaceBounds) return null;
  const w = Math.max(area.w, surfaceBounds.w * scale);
  const h = Math.max(area.h, surfaceBounds.h * scale);
  return { x: (surfaceBounds.w * scale - w) / 2, y: (surfaceBounds.h * scale - h) / 2, w, h };
}

/** Returns a shared value with each pin's offset from the surface's origin, in view points. Only zooming changes it. */
function usePinOffsets(editor, notes, area) {
  const { viewport } = editor.view;
  const surfaceBounds = getSurfaceBounds(editor.getSurface());
  const anchors = notes.map(({ anchor }) => anchor);
  const sharedScale = useDerivedValue(() => viewport.get().scale);
  return useDerivedValue(() => {
    const scale = sharedScale.get();
    const scaledAnchors = anchors.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
    return layOutPins(scaledAnchors, getPinContainer(surfaceBounds, scale, area));
  });
}

function Pin({ editor, note, index, offsets, isExpanded }) {
  const tip = usePinTip({ editor, note, index, offsets });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = tip.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="mentor-pin" style={[styles.slot, positionStyle]}>
      <Touchable
        aria-label={`Mentor question ${note.number}: ${note.text}`}
        aria-expanded={isExpanded}
        onPress={() => (isExpanded ? editor.hideCallout() : editor.showCallout(note.id))}
        style={styles.touchArea}
      >
        <PinBadge note={note} />
      </Touchable>
    </Animated.View>
  );
}

function Pins({ editor, notes, calloutNote, area }) {
  const offsets = usePinOffsets(editor, notes, area);
  return (
    <>
      {notes.map((note, index) => (
        <Pin
          key={note.id}
          editor={editor}
          note={note}
          index={index}
          offsets={offsets}
          isExpanded={note === calloutNote}
        />
      ))}
      {notes.includes(calloutNote) && (
        <NoteCallout
          key={calloutNote.id}
          editor={editor}
          note={calloutNote}
          index={notes.indexOf(calloutNote)}
          offsets={offsets}
          area={area}
        />
      )}
    </>
  );
}

/**
 * The pins of the open questions, which keep their size at any zoom. A checked or hidden note has a pin only
 * while its callout is showing.
 */
export function MentorPinsOverlay({ editor, surfaceId, area }) {
  const calloutItemId = useStore(editor.state, (state) => state.calloutItemId);
  const isPointRequested = useStore(editor.state, (state) => Boolean(state.pointRequest));
  const calloutNote = useRecord(editor.session, calloutItemId);
  const notes = [...new Set([...usePinnedNotes(editor.session), calloutNote])].filter(
    (note) => note?.parentId === surfaceId,
  );
  if (notes.length === 0 || isPointRequested) return null;
  return <Pins key={surfaceId} editor={editor} notes={notes} calloutNote={calloutNote} area={area} />;
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: -(PIN_SLOT_SIZE.h + PIN_SIZE.h) / 2, left: 0 },
  touchArea: { ...GESTURE_BLOCKING_STYLE, height: PIN_SLOT_SIZE.h, justifyContent: 'center' },
});
