import { AppError } from '../AppError';
import { createRpcChannel } from '../createRpcChannel';

function connectClient(methods) {
  const client = createRpcChannel({ postMessage: (text) => server.receiveMessage(text), methods: {} });
  const server = createRpcChannel({ postMessage: client.receiveMessage, methods });
  return client;
}

test('a call resolves to the result of the remote method', async () => {
  const client = connectClient({ doubleNumber: async (number) => number * 2 });

  expect(await client.call('doubleNumber', 21)).toBe(42);
});

test('a remote error keeps its code', async () => {
  const client = connectClient({ openFile: () => Promise.reject(new AppError('pdf-damaged', 'bad xref')) });

  await expect(client.call('openFile')).rejects.toMatchObject({ code: 'pdf-damaged', message: 'bad xref' });
});

test('closing rejects a pending call', async () => {
  const client = connectClient({ waitForever: () => new Promise(() => {}) });
  const pendingCall = client.call('waitForever');

  client.close(new AppError('cancelled', 'closed by the test'));

  await expect(pendingCall).rejects.toMatchObject({ code: 'cancelled' });
});
