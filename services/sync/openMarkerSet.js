/**
 * Opens a persistent set of strings, which may contain slashes but no tilde. Each is the name of an
 * empty file, so no interruption leaves one half-written. Changes go through the store's write queue,
 * which orders them with the records that they describe.
 */
export async function openMarkerSet({ store, fileStore }, directory) {
  const markers = new Set((await fileStore.list(directory)).map((name) => name.replaceAll('~', '/')));
  const getPath = (marker) => `${directory}/${marker.replaceAll('/', '~')}`;

  /** Adds `marker` if `isPresent`, and removes it otherwise. */
  function setIsPresent(marker, isPresent) {
    if (markers.has(marker) === isPresent) return;
    if (isPresent) markers.add(marker);
    else markers.delete(marker);
    store.enqueueWrite(() =>
      isPresent ? fileStore.write(getPath(marker), '') : fileStore.remove(getPath(marker)),
    );
  }

  return {
    setIsPresent,
    add: (marker) => setIsPresent(marker, true),
    delete: (marker) => setIsPresent(marker, false),
    has: (marker) => markers.has(marker),
    list: () => [...markers],
  };
}
