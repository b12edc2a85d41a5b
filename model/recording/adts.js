// ADTS is a sequence of AAC frames, each with its own header, so any prefix of a file is playable.

export const SAMPLES_PER_FRAME = 1024;
export const MIN_HEADER_LENGTH = 7;
export const MAX_FRAME_LENGTH = 0x1fff;
const CRC_LENGTH = 2;
const SAMPLE_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000];

/**
 * Where the frames of one stream are in a file. `offsets` and `lengths` include each frame's header.
 *
 * @typedef {{format: object, offsets: number[], lengths: number[]}} FrameIndex
 */

/** Returns the 28 bits that are the same in every header of a stream. */
function readFixedHeader(bytes, offset) {
  return (
    (bytes[offset] << 20) | (bytes[offset + 1] << 12) | (bytes[offset + 2] << 4) | (bytes[offset + 3] >> 4)
  );
}

/** Returns the format of the stream that `bytes` starts with, or null if that is not an ADTS header. */
export function parseFormat(bytes) {
  const sampleRateIndex = (bytes[2] >> 2) & 0xf;
  const hasSyncWord = bytes[0] === 0xff && (bytes[1] & 0xf6) === 0xf0;
  if (!hasSyncWord || sampleRateIndex >= SAMPLE_RATES.length) return null;
  return {
    fixedHeader: readFixedHeader(bytes, 0),
    headerLength: bytes[1] & 1 ? MIN_HEADER_LENGTH : MIN_HEADER_LENGTH + CRC_LENGTH,
    objectType: (bytes[2] >> 6) + 1,
    sampleRateIndex,
    sampleRate: SAMPLE_RATES[sampleRateIndex],
    channelCount: ((bytes[2] & 1) << 2) | (bytes[3] >> 6),
  };
}

/** Returns the length of the frame of `format` at `offset`, or 0 if none starts there. */
export function readFrameLength(bytes, offset, format) {
  if (readFixedHeader(bytes, offset) !== format.fixedHeader) return 0;
  const length = ((bytes[offset + 3] & 3) << 11) | (bytes[offset + 4] << 3) | (bytes[offset + 5] >> 5);
  return length > format.headerLength ? length : 0;
}

export function getFramesDurationSec(frameCount, format) {
  return (frameCount * SAMPLES_PER_FRAME) / format.sampleRate;
}

/** Returns the offset after the last frame of a `FrameIndex`. */
export function getEndOffset({ offsets, lengths }) {
  return offsets.at(-1) + lengths.at(-1);
}
