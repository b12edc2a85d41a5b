const { initializeApp } = require('firebase-admin/app');

const { EMULATORS, HOST, PROJECT_ID } = require('../backendAddresses');

// The Admin SDK reads these. The last stops it from looking for Google's metadata server.
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${EMULATORS.firestore.port}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${EMULATORS.auth.port}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const firebaseApp = initializeApp({ projectId: PROJECT_ID }, 'emulators');

module.exports = { firebaseApp };
