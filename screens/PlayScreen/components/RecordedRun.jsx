import { useEffect, useEffectEvent, useState } from 'react';

import { Player } from './Player';
import { MessageDialog } from '../../../components/MessageDialog';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import {
  extendRun,
  hasReachedGoal,
  MAX_TAP_COUNT,
  recordTap,
  recordVisit,
} from '../../../model/usability/runs';
import { usePlayback } from '../hooks/usePlayback';

/** The participant sees the last frame for this long before the thank-you. */
export const LAST_FRAME_DISPLAY_MS = 900;
const END_PRESS_MS = 800;

/** Plays and records `initialRun`, with no miss flash, until it reaches its goal or is ended by a long press. */
export function RecordedRun({ session, initialRun, onEnd }) {
  const { clock, haptics } = useAdapters();
  const { store } = useServices();
  const { showOverlay, showToast, hideToast } = useOverlays();
  const [run, setRun] = useState(initialRun);
  const playback = usePlayback(session, run.task.startFrameId);
  const isFinished = hasReachedGoal(run) || run.taps.length >= MAX_TAP_COUNT;

  const reportEnd = useEffectEvent(() => onEnd(run));
  useEffect(() => {
    if (!isFinished) return undefined;
    const timer = setTimeout(() => reportEnd(), LAST_FRAME_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [isFinished]);

  /** Bypasses the session, so that Undo in the editor never removes a run. */
  function saveRun(nextRun) {
    store.applyChange({ upserts: [nextRun] });
    setRun(nextRun);
  }

  function handleTap(point) {
    if (isFinished) return;
    const nextFrame = playback.tapPoint(point);
    const tappedRun = recordTap(extendRun(run, clock.now()), point, nextFrame !== null);
    saveRun(recordVisit(tappedRun, nextFrame ?? playback.frame));
  }

  function handleBack() {
    if (!isFinished) saveRun(recordVisit(extendRun(run, clock.now()), playback.goBack()));
  }

  function endRun() {
    if (!isFinished) saveRun(extendRun(run, clock.now()));
    haptics.playImpact();
    hideToast();
    onEnd(run);
  }

  const controls = [
    {
      icon: 'help',
      label: 'Show the task',
      onPress: () => showOverlay(MessageDialog, { title: 'Your task', message: run.task.text }),
    },
    {
      icon: 'close',
      label: 'End this run',
      delayLongPress: END_PRESS_MS,
      onPress: () => showToast('Hold the close button to end this run.'),
      onLongPress: endRun,
      accessibilityActions: [{ name: 'longpress', label: 'End this run' }],
      onAccessibilityAction: endRun,
    },
  ];

  return (
    <Player session={session} playback={playback} controls={controls} onTap={handleTap} onBack={handleBack} />
  );
}
