import { useStore } from 'zustand';

import { reportAudioFailure } from './audioMessages';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';

const STOPPED_STATE = { positionSec: 0, isPlaying: false };

/** Subscribes to `selectValue({positionSec, isPlaying})` for `recording`, whether or not it is in the player. */
export function usePlaybackValue(recording, selectValue) {
  const { player } = useServices();
  return useStore(player.state, (state) =>
    selectValue(state.recordingId === recording.id ? state : STOPPED_STATE),
  );
}

/** Returns the player's commands for `recording`. Each reports its own failure. */
export function usePlaybackCommands(recording) {
  const { player } = useServices();
  const overlays = useOverlays();
  return {
    togglePlayback: () => reportAudioFailure(overlays, player.togglePlayback(recording)),
    playFrom: (timeSec) => reportAudioFailure(overlays, player.playFrom(recording, timeSec)),
    seekTo: (timeSec) => reportAudioFailure(overlays, player.seekTo(recording, timeSec)),
    skipBy: (offsetSec) => reportAudioFailure(overlays, player.skipBy(recording, offsetSec)),
  };
}
