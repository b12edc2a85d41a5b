const { initializeApp } = require('firebase-admin/app');
const { onInit } = require('firebase-functions');
const { defineSecret, defineString } = require('firebase-functions/params');
const { OpenAI } = require('openai');

const { createAppStoreClient } = require('./appStore/createAppStoreClient');
const { createFunctions } = require('./createFunctions');
const { createServer } = require('./createServer');

const openAiApiKey = defineSecret('OPENAI_API_KEY');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const textModel = defineString('OPENAI_TEXT_MODEL', { default: 'gpt-5.6-terra' });
const transcriptionModel = defineString('OPENAI_TRANSCRIPTION_MODEL', { default: 'gpt-transcribe' });

let handleCall;

// Parameters and secrets have no value while the functions are being deployed.
onInit(() => {
  handleCall ??= createServer({
    firebaseApp: initializeApp(),
    openai: new OpenAI({ apiKey: openAiApiKey.value() }),
    modelNames: { text: textModel.value(), transcription: transcriptionModel.value() },
    appStore: createAppStoreClient({
      productionUrl: 'https://api.storekit.itunes.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.itunes.apple.com',
      issuerId: appStoreIssuerId.value(),
      keyId: appStoreKeyId.value(),
      privateKey: appStorePrivateKey.value(),
    }),
  });
});

module.exports = createFunctions((call) => handleCall(call), { secrets: [openAiApiKey, appStorePrivateKey] });
