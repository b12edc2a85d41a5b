import { useState } from 'react';

import { useRecords } from '../../context/ServicesContext';

/**
 * Tracks which of the notebook's frames or pages (`type`) is open. A new `target` opens its surface.
 * When the open one is deleted, the one that takes its position opens.
 */
export function useActiveSurface({ session, type, target }) {
  const surfaces = useRecords(session, type);
  const [choice, setChoice] = useState({ target, id: target?.surfaceId, index: 0 });
  const chosenId = choice.target === target ? choice.id : (target?.surfaceId ?? choice.id);
  const chosenIndex = surfaces.findIndex((surface) => surface.id === chosenId);
  const activeIndex = chosenIndex >= 0 ? chosenIndex : Math.min(choice.index, surfaces.length - 1);

  function openSurface(id) {
    setChoice({
      target,
      id,
      index: Math.max(
        0,
        session.getRecords(type).findIndex((surface) => surface.id === id),
      ),
    });
  }

  return { surfaces, activeSurface: surfaces[activeIndex], activeIndex, openSurface };
}
