import { createStore } from 'zustand/vanilla';

async function readState(keyValueStore, key) {
  try {
    return JSON.parse(await keyValueStore.getItem(key));
  } catch (error) {
    console.warn(`cannot read "${key}"; using its defaults`, error);
    return null;
  }
}

/**
 * Returns a zustand store of device-local state, saved as JSON under `key`. With `saveDelayMs`,
 * changes within that time share one write. Never use it for notebook content.
 */
export async function openPersistentState(keyValueStore, key, { defaults = {}, saveDelayMs = 0 } = {}) {
  const savedState = await readState(keyValueStore, key);
  const store = createStore(() => ({ ...defaults, ...savedState }));
  let saveTimer = null;

  function saveState() {
    saveTimer = null;
    keyValueStore
      .setItem(key, JSON.stringify(store.getState()))
      .catch((error) => console.warn(`cannot save "${key}"`, error));
  }

  store.subscribe(() => {
    if (saveDelayMs === 0) saveState();
    else saveTimer ??= setTimeout(saveState, saveDelayMs);
  });
  return store;
}
