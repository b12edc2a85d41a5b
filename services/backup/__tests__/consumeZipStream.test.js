import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { createBytes } from '../../../test/backup/openBackupDevice';
import { runImmediatesAsOnPhone } from '../../../test/backup/runImmediatesAsOnPhone';
import { BLOCK_BYTE_COUNT, consumeZipStream } from '../consumeZipStream';

const CONTENT = createBytes(3 * BLOCK_BYTE_COUNT);

/** Loads the build that Metro bundles, without Node's `Buffer` and streams, and with React Native's `setImmediate`. */
function loadJsZipAsOnPhone() {
  runImmediatesAsOnPhone();
  const globals = { setImmediate, Uint8Array };
  runInNewContext(
    readFileSync(require.resolve('jszip/dist/jszip.min.js'), 'utf8'),
    Object.assign(globals, { global: globals }),
  );
  return globals.JSZip;
}

async function collectBytes(stream) {
  const blocks = [];
  await consumeZipStream(stream, (block) => blocks.push(block));
  return new Uint8Array(Buffer.concat(blocks));
}

afterEach(() => jest.restoreAllMocks());

test('packs and unpacks without Node streams', async () => {
  const JSZip = loadJsZipAsOnPhone();
  const zip = new JSZip().file('entry', CONTENT, { compression: 'DEFLATE' });

  const archive = await collectBytes(zip.generateInternalStream({ type: 'uint8array' }));
  const bytes = await collectBytes(
    (await JSZip.loadAsync(archive)).file('entry').internalStream('uint8array'),
  );

  expect(JSZip.support).toMatchObject({ nodestream: false, nodebuffer: false });
  expect(Buffer.compare(bytes, CONTENT)).toBe(0);
});

test('lets timers run while one entry is packed', async () => {
  const JSZip = loadJsZipAsOnPhone();
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 1));
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  const stream = new JSZip().file('entry', CONTENT).generateInternalStream({ type: 'uint8array' });
  await collectBytes(stream.on('data', () => events.push('data')));

  expect(events[0]).toBe('timer');
});
