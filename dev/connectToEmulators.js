import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { AUTH_URL, CLIENT_HOST, EMULATORS, PROJECT_ID } from './backendAddresses';

/** Returns the Firebase SDK's `{auth, functions}`, connected to the local emulators. */
export function connectToEmulators({ keyValueStore, appName }) {
  // Only the SDK's React Native build has `getReactNativePersistence`.
  const persistence = getReactNativePersistence?.(keyValueStore) ?? browserLocalPersistence;
  const app = initializeApp({ apiKey: 'sample-key', projectId: PROJECT_ID }, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
  connectFunctionsEmulator(functions, CLIENT_HOST, EMULATORS.functions.port);
  return { auth, functions };
}
