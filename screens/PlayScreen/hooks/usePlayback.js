import { useMemo, useState } from 'react';

import { useRecords } from '../../../context/ServicesContext';
import { findStartFrame } from '../../../model/prototype/frames';
import { filterFrameHotspots, findHotspotAtPoint } from '../../../model/prototype/hotspots';
import {
  canGoBack,
  followHotspot,
  getPresentFrameId,
  goBack,
  removeMissingFrames,
  startPlayback,
} from '../../../model/prototype/playback';

function useFrameHotspots(session, frameId) {
  const hotspots = useRecords(session, 'hotspot');
  return useMemo(() => filterFrameHotspots(hotspots, frameId), [hotspots, frameId]);
}

/** Runs the prototype of `session`, which must have a frame, from `startFrameId` or else its start frame. */
export function usePlayback(session, startFrameId) {
  const defaultFrameId = findStartFrame(useRecords(session, 'frame')).id;
  const initialState = startPlayback(startFrameId ?? defaultFrameId);
  const [storedState, setState] = useState(initialState);
  // Sync may delete a frame while it is playing.
  const state = removeMissingFrames(storedState, session.getRecord, defaultFrameId);
  const frameId = getPresentFrameId(state);
  const hotspots = useFrameHotspots(session, frameId);

  function enterState(nextState) {
    setState(nextState);
    return session.getRecord(getPresentFrameId(nextState));
  }

  return {
    frame: session.getRecord(frameId),
    hotspots,
    lastMove: state.lastMove,
    moveCount: state.moveCount,
    canGoBack: canGoBack(state),
    restart: () => setState(initialState),
    /** Returns the frame that shows next. */
    goBack: () => enterState(goBack(state)),

    /** Follows the hotspot at `point` (frame coordinates). Returns the frame that shows next, or null for a miss. */
    tapPoint(point) {
      const hotspot = findHotspotAtPoint(hotspots, point);
      return hotspot ? enterState(followHotspot(state, hotspot)) : null;
    },
  };
}
