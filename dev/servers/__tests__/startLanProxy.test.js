import { once } from 'node:events';
import net from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { HOST } from '../../backendAddresses';
import { createPortProxy } from '../startLanProxy';

const servers = [];

/** Resolves to the free loopback port that `server` listens on. */
async function startServer(server) {
  servers.push(server);
  await once(server.listen(0, HOST), 'listening');
  return server.address().port;
}

afterEach(() => servers.splice(0).forEach((server) => server.close()));

test('forwards a request and its answer', async () => {
  const echoPort = await startServer(net.createServer((socket) => socket.pipe(socket)));
  const proxyPort = await startServer(createPortProxy(echoPort));

  expect(await readText(net.connect(proxyPort, HOST).end('ping'))).toBe('ping');
});

test('closes the connection while the target is not listening', async () => {
  const target = net.createServer();
  const proxyPort = await startServer(createPortProxy(await startServer(target)));
  await once(target.close(), 'close');

  expect(await readText(net.connect(proxyPort, HOST))).toBe('');
});
