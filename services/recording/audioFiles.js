// Reads and writes audio a block at a time, so that memory use does not grow with a recording's length.
import { getEndOffset, MIN_HEADER_LENGTH, parseFormat, readFrameLength } from '../../model/recording/adts';
import { buildM4aHeader, buildM4aTrailer } from '../../model/recording/m4a';
import { AppError } from '../../utils/AppError';
import { createTimeSlicer } from '../../utils/createTimeSlicer';

const BLOCK_LENGTH = 256 * 1024;

/** Resolves to the size of `audioUri`. Rejects with `audio-missing` if sync has not yet brought the file. */
export async function getAudioSize(fileStore, audioUri) {
  const size = await fileStore.getSize(audioUri);
  if (size === null) throw new AppError('audio-missing', `audioUri ${audioUri} is not on this device`);
  return size;
}

/**
 * Resolves to the `FrameIndex` of the `length` bytes of ADTS at `start` in the file `path`, or to null if they hold
 * no frame. It leaves out a last frame that was cut short, and any bytes that are not a frame.
 */
export async function indexFrames(fileStore, path, { start = 0, length }) {
  if (length < MIN_HEADER_LENGTH) return null;
  const format = parseFormat(await fileStore.readRange(path, start, MIN_HEADER_LENGTH));
  if (!format) return null;

  const yieldIfDue = createTimeSlicer();
  const offsets = [];
  const lengths = [];
  let offset = 0;
  while (offset + MIN_HEADER_LENGTH <= length) {
    const blockStart = offset;
    const blockEnd = Math.min(blockStart + BLOCK_LENGTH, length);
    const block = await fileStore.readRange(path, start + blockStart, blockEnd - blockStart);
    while (offset + MIN_HEADER_LENGTH <= blockEnd) {
      const frameLength = readFrameLength(block, offset - blockStart, format);
      if (frameLength > 0 && offset + frameLength <= length) {
        offsets.push(offset);
        lengths.push(frameLength);
      }
      offset += Math.max(1, frameLength);
    }
    await yieldIfDue();
  }
  return offsets.length > 0 ? { format, offsets, lengths } : null;
}

/** Appends the first `length` bytes of `source` to `target`. Each is `{fileStore, path}`. */
export async function appendFile(source, target, length) {
  const yieldIfDue = createTimeSlicer();
  for (let offset = 0; offset < length; offset += BLOCK_LENGTH) {
    const block = await source.fileStore.readRange(
      source.path,
      offset,
      Math.min(BLOCK_LENGTH, length - offset),
    );
    await target.fileStore.append(target.path, block);
    await yieldIfDue();
  }
}

/** Writes the ADTS file `source` as the M4A file `target`. If that fails, as on a full disk, no `target` is left. */
export async function convertToM4a(source, target, frameIndex) {
  try {
    await target.fileStore.append(target.path, buildM4aHeader(frameIndex));
    await appendFile(source, target, getEndOffset(frameIndex));
    await target.fileStore.append(target.path, buildM4aTrailer(frameIndex));
  } catch (error) {
    await target.fileStore.remove(target.path);
    throw error;
  }
}
