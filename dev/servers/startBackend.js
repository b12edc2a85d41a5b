const cors = require('cors');
const express = require('express');
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const { createAppStoreRouter } = require('./createAppStoreRouter');
const { createOpenAiRouter } = require('./createOpenAiRouter');
const { createRevocationRouter } = require('./createRevocationRouter');
const { createTestAccountRouter } = require('./createTestAccountRouter');
const {
  HOST,
  LOOPBACK_ORIGIN_PATTERN,
  PROJECT_ID,
  READY_URL,
  STAND_IN_PORT,
} = require('../backendAddresses');

const EMULATOR_ARGUMENTS = [
  'emulators:start',
  '--only=auth,firestore,functions',
  '--config=firebase.dev.json',
  `--project=${PROJECT_ID}`,
];
const EMULATOR_ENVIRONMENT = {
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  FUNCTIONS_EMULATOR_PARALLEL: '12',
  METADATA_SERVER_DETECTION: 'none',
  // Keeps the Firebase CLI from prompting and from checking for updates.
  CI: 'true',
};
const READY_MESSAGE = 'All emulators ready';

function startEmulators(onOutput) {
  // Detached, so that Ctrl+C does not reach it as well: a second signal makes it leave Java running.
  const child = spawn('firebase', EMULATOR_ARGUMENTS, {
    detached: true,
    env: { ...process.env, ...EMULATOR_ENVIRONMENT },
  });
  let log = '';
  const closed = new Promise((resolve) => child.on('close', resolve));
  const ready = new Promise((resolve, reject) => {
    function appendOutput(chunk) {
      log += chunk;
      onOutput?.(chunk);
      if (log.includes(READY_MESSAGE)) resolve();
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('error', (error) => appendOutput(`${error.message}\n`));
    closed.then((exitCode) =>
      reject(
        new Error(
          `the emulators exited with code ${exitCode}; they need the Firebase CLI, Java and free ports`,
          { cause: log },
        ),
      ),
    );
  });

  function stopEmulators() {
    if (child.pid && !child.killed) child.kill('SIGINT');
    return closed;
  }
  return { ready, getLog: () => log, stopEmulators };
}

/**
 * Starts the stand-ins and the Firebase emulators, unless they are already running. Resolves at once to
 * `{ready, stopBackend}`: `ready` settles when the emulators accept calls or have failed to start.
 */
async function startBackend({ onOutput } = {}) {
  const isRunning = await fetch(READY_URL).then(
    ({ ok }) => ok,
    () => false,
  );
  if (isRunning) return { ready: Promise.resolve(), stopBackend: async () => {} };

  const app = express();
  const server = app.listen(STAND_IN_PORT, HOST);
  await once(server, 'listening');
  const { ready, getLog, stopEmulators } = startEmulators(onOutput);

  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }));
  app.use('/openai', createOpenAiRouter());
  app.use('/app-store', createAppStoreRouter());
  app.use('/revoke-token', createRevocationRouter());
  app.use('/test-accounts', createTestAccountRouter());
  app.get('/ready', (request, response) => ready.then(() => response.end()));
  app.get('/emulator-log', (request, response) => response.type('text').send(getLog()));

  async function stopBackend() {
    server.close();
    server.closeAllConnections();
    await stopEmulators();
  }
  ready.catch(stopBackend);
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, stopBackend));
  return { ready, stopBackend };
}

module.exports = { startBackend };
