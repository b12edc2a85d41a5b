import { createStore } from 'zustand/vanilla';

/** The faults that the dev menu has switched on, by name. Fakes read it on each call. */
export const faults = createStore(() => ({}));
