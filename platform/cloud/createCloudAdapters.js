import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';

import { createAppleCredentials } from './createAppleCredentials';
import { createBilling } from './createBilling';
import { createFirebase } from './createFirebase';

// docs/deployment.md describes these settings.
const API_KEY = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const PROJECT_ID = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const APPLE_SERVICES_ID = process.env.EXPO_PUBLIC_APPLE_SERVICES_ID;

function connectToProject() {
  const { getFunctions, getReactNativePersistence, initializeApp, initializeAuth } = require('./firebaseSdk');
  const app = initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID });
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    functions: getFunctions(app),
  };
}

export function createCloudAdapters() {
  const firebase = createFirebase({
    isConfigured: Boolean(API_KEY && PROJECT_ID && APPLE_SERVICES_ID),
    createClients: connectToProject,
    revocationUrl: `https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=${API_KEY}`,
  });
  return {
    appleCredentials: createAppleCredentials({
      servicesId: APPLE_SERVICES_ID,
      redirectUrl: `https://us-central1-${PROJECT_ID}.cloudfunctions.net/redirectAppleSignIn`,
    }),
    billing: createBilling({ firebase, storeKit: requireOptionalNativeModule('NibfolioStoreKit') }),
    firebase,
  };
}
