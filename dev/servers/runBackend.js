// Usage: node dev/servers/runBackend.js [--wait] [COMMAND...]
// Runs the emulators and stand-ins until interrupted, or for as long as COMMAND runs. With --wait, COMMAND
// needs them and starts when they are ready. Without it, COMMAND starts at once and outlives their failure.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const { startBackend } = require('./startBackend');
const { startLanProxy } = require('./startLanProxy');
const { LAN_HOST } = require('../backendAddresses');

async function runCommand([executable, ...commandArguments]) {
  const child = spawn(executable, commandArguments, { stdio: 'inherit' });
  ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => child.kill(signal)));
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
}

function reportFailure(error) {
  console.error(`Cloud features are unavailable: ${error.message}`);
  process.exitCode = 1;
}

async function runAfterBackend(command) {
  const { ready, stopBackend } = await startBackend();
  await ready;
  await runCommand(command).finally(stopBackend);
}

async function runBesideBackend(command) {
  const starting = startBackend({ onOutput: (chunk) => process.stdout.write(chunk) }).catch(reportFailure);
  starting.then((backend) => backend?.ready).catch(reportFailure);
  if (command.length > 0) await runCommand(command).finally(async () => (await starting)?.stopBackend());
}

if (LAN_HOST) startLanProxy(LAN_HOST);
const commandLine = process.argv.slice(2);
if (commandLine[0] === '--wait') runAfterBackend(commandLine.slice(1));
else runBesideBackend(commandLine);
