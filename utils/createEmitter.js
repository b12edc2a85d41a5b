/** Returns a single-event emitter whose `subscribe` fits `useSyncExternalStore`. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
