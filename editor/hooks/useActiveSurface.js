import { useState } from 'react';

import { useRecords } from '../../context/ServicesContext';

/**
 * Tracks which of the notebook's frames or pages (`type`) is open, starting with `initialId`. A new `target`
 * opens its surface. When the open one is deleted, the one that takes its position opens.
 */
export function useActiveSurface({ session, type, target, initialId }) {
  const surfaces = useRecords(session, type);
  const [choice, setChoice] = useState({ target, id: target?.surfaceId ?? initialId ?? surfaces[0]?.id });
  const [lastIndex, setLastIndex] = useState(0);
  const chosenId = choice.target === target ? choice.id : (target?.surfaceId ?? choice.id);
  const chosenIndex = surfaces.findIndex((surface) => surface.id === chosenId);
  if (chosenIndex >= 0 && chosenIndex !== lastIndex) setLastIndex(chosenIndex);
  const activeIndex = chosenIndex >= 0 ? chosenIndex : Math.min(lastIndex, surfaces.length - 1);

  return {
    surfaces,
    activeSurface: surfaces[activeIndex],
    activeIndex,
    openSurface: (id) => setChoice({ target, id }),
  };
}
