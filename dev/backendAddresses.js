const { emulators } = require('../firebase.dev.json');

/** Where every server listens. */
const HOST = '127.0.0.1';
/** This computer's address on the local network. Setting it lets a phone connect, through `startLanProxy`. */
const LAN_HOST = process.env.EXPO_PUBLIC_LAN_HOST;
const CLIENT_HOST = LAN_HOST || HOST;
/** With the `demo-` prefix, the Firebase tools never contact a real project. */
const PROJECT_ID = 'demo-nibfolio';
const STAND_IN_PORT = 8191;
const DRIVE_PORT = 8195;
const PRINTER_PORT = 8197;
/** The browser preview calls each stand-in from a loopback port of its own. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const EMULATORS = emulators;
const AUTH_URL = `http://${CLIENT_HOST}:${emulators.auth.port}`;
const FUNCTIONS_URL = `http://${CLIENT_HOST}:${emulators.functions.port}/${PROJECT_ID}/us-central1`;
const STAND_IN_URL = `http://${CLIENT_HOST}:${STAND_IN_PORT}`;
const REVOCATION_URL = `${STAND_IN_URL}/revoke-token`;
/** Answers 200 once the emulators accept calls. */
const READY_URL = `${STAND_IN_URL}/ready`;

module.exports = {
  AUTH_URL,
  CLIENT_HOST,
  DRIVE_PORT,
  EMULATORS,
  FUNCTIONS_URL,
  HOST,
  LAN_HOST,
  LOOPBACK_ORIGIN_PATTERN,
  PRINTER_PORT,
  PROJECT_ID,
  READY_URL,
  REVOCATION_URL,
  STAND_IN_PORT,
  STAND_IN_URL,
};
