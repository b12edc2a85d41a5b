import { setStringAsync } from 'expo-clipboard';

/** The system clipboard. */
export const clipboard = {
  copyText: (text) => setStringAsync(text),
};
