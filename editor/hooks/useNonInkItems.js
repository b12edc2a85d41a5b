import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

function createItemsGetter(session, surfaceId) {
  let items = [];
  return () => {
    const currentItems = session.getNonInkItems(surfaceId);
    if (!shallow(items, currentItems)) items = currentItems;
    return items;
  };
}

/** Subscribes to the items of a surface other than strokes. Drawing causes no render. */
export function useNonInkItems(session, surfaceId) {
  const getItems = useMemo(() => createItemsGetter(session, surfaceId), [session, surfaceId]);
  return useSyncExternalStore(session.subscribe, getItems);
}
