import { useEffect, useEffectEvent, useRef } from 'react';

/** A longer scroll is not animated, because each tile that passes would mount. */
const MAX_ANIMATED_TILE_COUNT = 6;

/** Returns the ref of a list, `listLength` long, that scrolls to the active frame and to each added frame. */
export function useStripScroll({ frames, activeIndex, listLength }) {
  const listRef = useRef(null);
  const centeredIndexRef = useRef(0);
  const knownFramesRef = useRef(frames);

  const centerTile = useEffectEvent((index) => {
    if (listLength === 0) return;
    const animated = Math.abs(index - centeredIndexRef.current) <= MAX_ANIMATED_TILE_COUNT;
    centeredIndexRef.current = index;
    listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated });
  });

  useEffect(() => centerTile(activeIndex), [activeIndex, listLength]);

  useEffect(() => {
    const knownIds = new Set(knownFramesRef.current.map(({ id }) => id));
    knownFramesRef.current = frames;
    const addedIndex = frames.findIndex(({ id }) => !knownIds.has(id));
    if (addedIndex >= 0) centerTile(addedIndex);
  }, [frames]);

  return listRef;
}
