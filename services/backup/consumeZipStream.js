import { AppError } from '../../utils/AppError';
import { concatenateBytes } from '../../utils/bytes';
import { createTimeSlicer } from '../../utils/createTimeSlicer';

export const BLOCK_BYTE_COUNT = 256 * 1024;
const SLICE_MS = 3;

/** Removes about `BLOCK_BYTE_COUNT` bytes from the start of `chunks`, and returns them as one array. */
function takeBlock(chunks) {
  let chunkCount = 0;
  let byteCount = 0;
  while (chunkCount < chunks.length && byteCount < BLOCK_BYTE_COUNT) {
    byteCount += chunks[chunkCount].length;
    chunkCount += 1;
  }
  return concatenateBytes(chunks.splice(0, chunkCount));
}

/**
 * Awaits `onBlock(bytes)` for the output of a JSZip `StreamHelper`. If `onBlock` throws, the stream stays paused.
 *
 * JSZip schedules its steps with `setImmediate`, which is a microtask in React Native, so it would never let
 * input or rendering run. It emits nothing while it packs an entry, so it is paused by time, not by output.
 */
export async function consumeZipStream(stream, onBlock) {
  const yieldIfDue = createTimeSlicer();
  const chunks = [];
  let pendingByteCount = 0;
  let outcome = null;
  stream.on('data', (chunk) => {
    chunks.push(chunk);
    pendingByteCount += chunk.length;
  });
  stream.on('error', (error) => (outcome = { error }));
  stream.on('end', () => (outcome ??= { error: null }));
  const hasOutput = () => outcome !== null || pendingByteCount >= BLOCK_BYTE_COUNT;

  async function runSlice() {
    const deadline = performance.now() + SLICE_MS;
    stream.resume();
    do await new Promise((resolve) => setImmediate(resolve));
    while (!hasOutput() && performance.now() < deadline);
    stream.pause();
    await yieldIfDue();
  }

  while (!outcome) {
    while (!hasOutput()) await runSlice();
    pendingByteCount = 0;
    while (chunks.length > 0) {
      await onBlock(takeBlock(chunks));
      await yieldIfDue();
    }
  }
  if (outcome.error) throw new AppError('backup-damaged', `zip stream failed: ${outcome.error.message}`);
}
