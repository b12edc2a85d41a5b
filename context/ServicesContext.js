import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** Returns the result of `openServices`. */
export function useServices() {
  return use(ServicesContext);
}

/** Returns `[value, setValue]` for one persisted setting. */
export function useSetting(name) {
  const { settings } = useServices();
  return [useStore(settings, (state) => state[name]), (value) => settings.setState({ [name]: value })];
}

/** Subscribes to the records of one `type` in `source`, which is the library or a notebook session. */
export function useRecords(source, type) {
  return useSyncExternalStore(source.subscribe, () => source.getRecords(type));
}

/** Subscribes to one record in `source`. Returns undefined once it is deleted. */
export function useRecord(source, id) {
  return useSyncExternalStore(source.subscribe, () => source.getRecord(id));
}
