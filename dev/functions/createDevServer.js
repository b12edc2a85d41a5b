const { generateKeyPairSync } = require('node:crypto');
const { OpenAI } = require('openai');

const { firebaseApp } = require('./firebaseApp');
const { createAppStoreClient } = require('../../functions/appStore/createAppStoreClient');
const { createServer } = require('../../functions/createServer');
const { STAND_IN_URL } = require('../backendAddresses');

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const appStore = createAppStoreClient({
  productionUrl: `${STAND_IN_URL}/app-store/production`,
  sandboxUrl: `${STAND_IN_URL}/app-store/sandbox`,
  issuerId: 'sample-issuer',
  keyId: 'sample-key',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
});

/** The real server on the emulators and stand-ins. `fault` names an entry of `dev/servers/openAiFaults.js`. */
function createDevServer({ fault = '', deadlineMs, clock } = {}) {
  return createServer({
    firebaseApp,
    openai: new OpenAI({
      apiKey: 'sample-key',
      baseURL: `${STAND_IN_URL}/openai/v1`,
      defaultHeaders: { 'X-Stand-In-Fault': fault },
    }),
    modelNames: { text: 'sample-text-model', transcription: 'sample-transcription-model' },
    appStore,
    clock,
    deadlineMs,
  });
}

module.exports = { createDevServer };
