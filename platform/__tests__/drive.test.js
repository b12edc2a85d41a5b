import { requireNativeModule } from 'expo';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { arrayBuffer, json } from 'node:stream/consumers';

import { createHttpMediaStore } from '../../dev/fakes/createHttpMediaStore';
import { withDriveFaults } from '../../dev/fakes/withDriveFaults';
import { createDriveServer } from '../../dev/servers/createDriveServer';
import { createMemoryMediaStore } from '../../test/fakes/createTestDrive';
import { drive } from '../drive';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index);

let directory;
let server;
let fault;

/** Jest's environment has a stub in place of `fetch`. */
async function fetchOnNode(url, { body, ...options }) {
  const [response] = await once(request(url, { ...options, agent: false }).end(body), 'response');
  const status = response.statusCode;
  return { status, ok: status === 200, json: () => json(response), arrayBuffer: () => arrayBuffer(response) };
}

/** The native module's functions and error codes, on Node's file system. */
function createNativeModule() {
  const defineFunction = (run) => async (directoryId, name, bytes) => {
    if (fault) throw Object.assign(new Error(fault), { code: `ERR_DRIVE_${fault.toUpperCase()}` });
    return run(path.join(directoryId, name ?? ''), bytes).catch((error) => {
      throw Object.assign(error, { code: 'ERR_FILE_MISSING' });
    });
  };
  return {
    pickDirectory: async () => ({ id: directory, name: 'Notes' }),
    listFiles: defineFunction(fs.readdir),
    readFile: defineFunction(fs.readFile),
    writeFile: defineFunction(fs.writeFile),
    removeFile: defineFunction(fs.rm),
  };
}

async function openProductionStore() {
  requireNativeModule.mockReturnValue(createNativeModule());
  return drive.openMediaStore(JSON.parse(JSON.stringify(await drive.pickLocation())));
}

async function openFakeStore() {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return withDriveFaults(createHttpMediaStore(`http://127.0.0.1:${server.address().port}/a`), () => fault);
}

beforeEach(async () => {
  globalThis.fetch = fetchOnNode;
  directory = await fs.mkdtemp(path.join(tmpdir(), 'nibfolio-'));
  server = createDriveServer(directory);
  fault = null;
});

afterEach(async () => {
  server.close();
  await fs.rm(directory, { recursive: true });
});

describe.each([
  ['production', openProductionStore],
  ['fake', openFakeStore],
  ['memory', () => withDriveFaults(createMemoryMediaStore(), () => fault)],
])('the %s MediaStore', (_, openStore) => {
  let store;

  beforeEach(async () => {
    store = await openStore();
  });

  test('has exactly four methods', () => {
    expect(Object.keys(store)).toEqual(['put', 'get', 'list', 'remove']);
  });

  test('get returns the bytes that were put', async () => {
    await store.put('file.bin', ALL_BYTE_VALUES);

    expect([...(await store.get('file.bin'))]).toEqual([...ALL_BYTE_VALUES]);
  });

  test('put replaces a longer file', async () => {
    await store.put('file.bin', ALL_BYTE_VALUES);

    await store.put('file.bin', Uint8Array.of(7));

    expect([...(await store.get('file.bin'))]).toEqual([7]);
  });

  test('get returns null for a missing file', async () => {
    expect(await store.get('missing')).toBeNull();
  });

  test('list returns names unchanged', async () => {
    await store.put('Copy #1 100% ノート.zip', ALL_BYTE_VALUES);

    expect(await store.list()).toEqual(['Copy #1 100% ノート.zip']);
  });

  test('remove is idempotent', async () => {
    await store.put('file.bin', ALL_BYTE_VALUES);

    await store.remove('file.bin');
    await store.remove('file.bin');

    expect(await store.list()).toEqual([]);
  });

  test.each(['denied', 'full', 'unreachable'])('put reports a drive that is %s', async (faultName) => {
    fault = faultName;

    await expect(store.put('file.bin', ALL_BYTE_VALUES)).rejects.toMatchObject({ code: `drive-${fault}` });
  });

  test('an unreachable drive is not listed as empty', async () => {
    fault = 'unreachable';

    await expect(store.list()).rejects.toMatchObject({ code: 'drive-unreachable' });
  });
});

test('a cancelled picker gives no location', async () => {
  requireNativeModule.mockReturnValue({ pickDirectory: async () => undefined });

  expect(await drive.pickLocation()).toBeNull();
});
