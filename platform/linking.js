import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';

/** URLs that open the app, and URLs that the app opens. */
export const linking = {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl: getInitialURL,
  /** Calls `listener(url)` for each URL that arrives while the app runs. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: openURL,
  openSystemSettings: openSettings,
};
