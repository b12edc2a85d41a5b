import { useState } from 'react';

import { useRecords } from '../../context/ServicesContext';

/**
 * Tracks which of the notebook's frames or pages (`type`) is open, starting with `initialId`. A new `target`
 * opens its surface. When the open one is deleted, the one that takes its position opens.
 */
export function useActiveSurface({ session, type, target, initialId }) {
  const surfaces = useRecords(session, type);
  const [choice, setChoice] = useState({ target, id: target?.surfaceId ?? initialId ?? surfaces[0]?.id });
  const [lastActive, setLastActive] = useState({ id: undefined, index: 0 });
  const chosenId = choice.target === target ? choice.id : (target?.surfaceId ?? choice.id);
  const findSurface = (id) => surfaces.find((surface) => surface.id === id);
  const activeSurface =
    findSurface(chosenId) ?? findSurface(lastActive.id) ?? surfaces[lastActive.index] ?? surfaces.at(-1);
  const activeIndex = surfaces.indexOf(activeSurface);
  if (activeSurface && (activeSurface.id !== lastActive.id || activeIndex !== lastActive.index))
    setLastActive({ id: activeSurface.id, index: activeIndex });

  return {
    surfaces,
    activeSurface,
    activeIndex,
    openSurface: (id) => setChoice({ target, id }),
  };
}
