import { createEmitter } from '../../utils/createEmitter';

/** A `SystemSearch` in memory. `getEntries` is what the system would list, and `openEntry` taps one. */
export function createMemorySystemSearch() {
  const emitter = createEmitter();
  let entries = [];
  return {
    kind: 'spotlight',
    async replaceEntries(newEntries) {
      entries = newEntries;
    },
    getInitialUrl: async () => null,
    subscribe: emitter.subscribe,
    getEntries: () => entries,
    openEntry: ({ url }) => emitter.emit(url),
  };
}
