import fc from 'fast-check';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

import { buildSilentM4a } from '../../../dev/samples/buildSilentM4a';
import { getTranscriptionCost } from '../../../functions/contract/plans';
import { remuxAudio } from '../../../functions/openai/remuxAudio';
import { assertProperty } from '../../../test/assertProperty';
import { buildAdtsFrame } from '../../../test/builders/buildAdtsFrame';
import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { convertToM4a, indexFrames } from '../audioFiles';
import { openAudioChunks } from '../openAudioChunks';

/** Payloads of different lengths and contents, more than one read block in all. */
const PAYLOADS = Array.from({ length: 1200 }, (_, index) => Buffer.alloc(200 + (index % 97), index % 251));
const STREAM = Buffer.concat(PAYLOADS.map(buildAdtsFrame));

function indexBytes(bytes) {
  const fileStore = createMemoryFileStore(new Map([['capture.aac', bytes]]));
  return indexFrames(fileStore, 'capture.aac', { length: bytes.length });
}

async function convertBytes(bytes) {
  const fileStore = createMemoryFileStore(new Map([['capture.aac', bytes]]));
  await convertToM4a(
    { fileStore, path: 'capture.aac' },
    { fileStore, path: 'audio.m4a' },
    await indexBytes(bytes),
  );
  return fileStore.readBytes('audio.m4a');
}

function openChunks(m4aBytes) {
  return openAudioChunks(createMemoryFileStore(new Map([['audio.m4a', m4aBytes]])), 'audio.m4a');
}

async function readAllChunks(m4aBytes) {
  const { chunkCount, readChunk } = await openChunks(m4aBytes);
  return Promise.all(Array.from({ length: chunkCount }, (_, index) => readChunk(index)));
}

/** Reads `m4aBytes` with an independent demuxer. */
async function demuxM4a(m4aBytes) {
  const track = await new Input({
    formats: [MP4],
    source: new BufferSource(m4aBytes),
  }).getPrimaryAudioTrack();
  const sink = new EncodedPacketSink(track);
  const payloads = [];
  for (let packet = await sink.getFirstPacket(); packet; packet = await sink.getNextPacket(packet))
    payloads.push(Buffer.from(packet.data).toString('hex'));
  return { payloads, config: await track.getDecoderConfig(), durationSec: await track.computeDuration() };
}

const toHex = (payloads) => payloads.map((payload) => payload.toString('hex'));

test('a file cut at any byte keeps exactly its whole frames', () => {
  const frames = PAYLOADS.slice(0, 8).map(buildAdtsFrame);
  const stream = Buffer.concat(frames);

  return assertProperty(
    fc.asyncProperty(fc.nat(stream.length), async (length) => {
      const expectedFrames = frames.filter(
        (_, index) => Buffer.concat(frames.slice(0, index + 1)).length <= length,
      );

      const frameIndex = await indexBytes(stream.subarray(0, length));

      expect(frameIndex?.lengths ?? []).toEqual(expectedFrames.map((frame) => frame.length));
    }),
  );
});

test('frames after a run of damaged bytes are kept', async () => {
  const [first, second] = PAYLOADS.map(buildAdtsFrame);

  const { payloads } = await demuxM4a(await convertBytes(Buffer.concat([first, Buffer.alloc(4096), second])));

  expect(payloads).toEqual(toHex(PAYLOADS.slice(0, 2)));
});

test('the M4A file holds every frame as 16 kHz mono AAC', async () => {
  const { payloads, config, durationSec } = await demuxM4a(await convertBytes(STREAM));

  expect(payloads).toEqual(toHex(PAYLOADS));
  expect(config).toMatchObject({ codec: 'mp4a.40.2', sampleRate: 16_000, numberOfChannels: 1 });
  expect(durationSec).toBeCloseTo(76.8);
});

test('the chunks together are the recorded stream', async () => {
  const chunks = await readAllChunks(await convertBytes(STREAM));

  expect(Buffer.concat(chunks.map((chunk) => chunk.adtsBytes)).equals(STREAM)).toBe(true);
});

test('a chunk is also an M4A file of its own', async () => {
  const [, secondChunk] = await readAllChunks(await convertBytes(STREAM));

  const { payloads } = await demuxM4a(secondChunk.getM4aBytes());

  expect(payloads).toEqual(toHex(PAYLOADS.slice(938)));
});

test.each([
  [0.5, 1],
  [60, 1],
  [60.2, 2],
  [180, 3],
  [181, 4],
])('the server charges the chunks of %d s as %d credits', async (durationSec, expectedCost) => {
  const chunks = await readAllChunks(buildSilentM4a(durationSec));

  const measurements = await Promise.all(
    chunks.map(({ adtsBytes }) => remuxAudio(Buffer.from(adtsBytes).toString('base64'))),
  );

  expect(measurements.map((audio) => getTranscriptionCost(audio.durationSec))).toEqual(
    Array(expectedCost).fill(1),
  );
});

test('the last chunk of 90 minutes starts at minute 89', async () => {
  const { chunkCount, readChunk } = await openChunks(buildSilentM4a(90 * 60));

  expect((await readChunk(chunkCount - 1)).startSec).toBeCloseTo(89 * 60, 1);
});
