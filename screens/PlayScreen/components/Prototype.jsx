import { useEffect, useState } from 'react';

import { Player } from './Player';
import { useOverlays } from '../../../context/OverlaysContext';
import { usePlayback } from '../hooks/usePlayback';

const MISS_FLASH_MS = 1500;

/** Ordinary Play: a missed tap reveals the hotspots, and nothing is recorded. */
export function Prototype({ session, startFrameId, onClose }) {
  const { showToast } = useOverlays();
  const playback = usePlayback(session, startFrameId);
  const [missPoint, setMissPoint] = useState(null);

  useEffect(() => {
    if (!missPoint) return undefined;
    const timer = setTimeout(() => setMissPoint(null), MISS_FLASH_MS);
    return () => clearTimeout(timer);
  }, [missPoint]);

  function handleTap(point) {
    const nextFrame = playback.tapPoint(point);
    setMissPoint(nextFrame ? null : point);
    if (nextFrame === playback.frame) showToast('No frame came before this one.');
  }

  function handleBack() {
    setMissPoint(null);
    if (playback.canGoBack) playback.goBack();
    else onClose();
  }

  function handleRestart() {
    setMissPoint(null);
    playback.restart();
  }

  const controls = [
    playback.canGoBack && { icon: 'restart', label: 'Restart', onPress: handleRestart },
    { icon: 'close', label: 'Close prototype', onPress: onClose },
  ].filter(Boolean);

  return (
    <Player
      session={session}
      playback={playback}
      controls={controls}
      missPoint={missPoint}
      onTap={handleTap}
      onBack={handleBack}
    />
  );
}
