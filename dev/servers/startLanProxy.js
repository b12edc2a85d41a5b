const net = require('node:net');
const { pipeline } = require('node:stream');

const { DRIVE_PORT, EMULATORS, HOST, STAND_IN_PORT } = require('../backendAddresses');

/** The ports that the app calls. Firestore and the emulators' hub stay on loopback. */
const APP_PORTS = [EMULATORS.auth.port, EMULATORS.functions.port, STAND_IN_PORT, DRIVE_PORT];

/** Returns a server that forwards each connection to `port` on loopback. */
function createPortProxy(port) {
  return net.createServer({ allowHalfOpen: true }, (clientSocket) => {
    // A failure on either side destroys both sockets, which is how the client learns of it.
    pipeline(clientSocket, net.connect(port, HOST), clientSocket, () => clientSocket.destroy());
  });
}

/** Opens the app's ports at `lanHost`, this computer's address, to everyone on its network. */
function startLanProxy(lanHost) {
  APP_PORTS.forEach((port) => createPortProxy(port).listen(port, lanHost).unref());
  console.log(`Ports ${APP_PORTS.join(', ')} are open to the network at ${lanHost}`);
}

module.exports = { createPortProxy, startLanProxy };
