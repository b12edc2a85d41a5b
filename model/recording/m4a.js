// Wraps an ADTS stream, unchanged, in an MP4 file (ISO/IEC 14496-12 and -14): header, stream, trailer.
// The trailer's sample table points past each frame's ADTS header, so players see plain AAC and seek exactly.
import { getEndOffset, getFramesDurationSec, SAMPLES_PER_FRAME } from './adts';
import { concatenateBytes } from '../../utils/bytes';

/** The `ftyp` box, and the size and type of the `mdat` box. */
export const M4A_HEADER_LENGTH = 36;
const BOX_HEADER_LENGTH = 8;
/** 1.0 in 16.16 and in 8.8 fixed point. */
const UNIT_RATE = 0x10000;
const FULL_VOLUME = 0x100;
const IDENTITY_MATRIX = [UNIT_RATE, 0, 0, 0, UNIT_RATE, 0, 0, 0, 0x40000000];
const TRACK_ID = 1;
const TRACK_ENABLED_IN_MOVIE = 3;
const UNDETERMINED_LANGUAGE = 0x55c4;
const DATA_IN_SAME_FILE = 1;
const MPEG4_AUDIO = 0x40;
const AUDIO_STREAM = 0x15;
const MP4_SYNC_LAYER = 2;
const DESCRIPTOR_TAGS = { stream: 3, decoderConfig: 4, audioConfig: 5, syncLayer: 6 };

function encodeUint32s(values) {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  values.forEach((value, index) => view.setUint32(4 * index, value));
  return new Uint8Array(view.buffer);
}

const encodeUint16s = (values) => values.flatMap((value) => [value >> 8, value & 0xff]);
const encodeAscii = (text) => [...text].map((character) => character.charCodeAt(0));
const createZeros = (length) => new Uint8Array(length);

function buildBoxHeader(type, bodyLength) {
  return concatenateBytes([encodeUint32s([BOX_HEADER_LENGTH + bodyLength]), encodeAscii(type)]);
}

function buildBox(type, ...parts) {
  const body = concatenateBytes(parts);
  return concatenateBytes([buildBoxHeader(type, body.length), body]);
}

/** A box that starts with version 0 and no flags. */
function buildFullBox(type, ...parts) {
  return buildBox(type, createZeros(4), ...parts);
}

function buildDescriptor(name, ...parts) {
  const body = concatenateBytes(parts);
  return concatenateBytes([[DESCRIPTOR_TAGS[name], body.length], body]);
}

function buildSampleEntry(frameIndex) {
  const { format, offsets } = frameIndex;
  const { objectType, sampleRateIndex, sampleRate, channelCount } = format;
  const bitRate = Math.round((8 * getEndOffset(frameIndex)) / getFramesDurationSec(offsets.length, format));
  const audioConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  const decoderConfig = buildDescriptor(
    'decoderConfig',
    [MPEG4_AUDIO, AUDIO_STREAM],
    createZeros(3),
    encodeUint32s([bitRate, bitRate]),
    buildDescriptor('audioConfig', encodeUint16s([audioConfig])),
  );
  const syncLayer = buildDescriptor('syncLayer', [MP4_SYNC_LAYER]);
  const [dataReferenceIndex, bitDepth] = [1, 16];
  return buildBox(
    'mp4a',
    createZeros(6),
    encodeUint16s([dataReferenceIndex]),
    createZeros(8),
    encodeUint16s([channelCount, bitDepth, 0, 0, sampleRate, 0]),
    buildFullBox('esds', buildDescriptor('stream', createZeros(3), decoderConfig, syncLayer)),
  );
}

/** Each frame is one sample, and each sample one MP4 chunk with its own offset. */
function buildSampleTable(frameIndex) {
  const { format, offsets, lengths } = frameIndex;
  const sampleSizes = lengths.map((length) => length - format.headerLength);
  const sampleOffsets = offsets.map((offset) => M4A_HEADER_LENGTH + offset + format.headerLength);
  return buildBox(
    'stbl',
    buildFullBox('stsd', encodeUint32s([1]), buildSampleEntry(frameIndex)),
    buildFullBox('stts', encodeUint32s([1, offsets.length, SAMPLES_PER_FRAME])),
    buildFullBox('stsc', encodeUint32s([1, 1, 1, 1])),
    buildFullBox('stsz', encodeUint32s([0, offsets.length]), encodeUint32s(sampleSizes)),
    buildFullBox('stco', encodeUint32s([offsets.length]), encodeUint32s(sampleOffsets)),
  );
}

function buildMedia(frameIndex, timing) {
  const dataReference = buildBox('url ', encodeUint32s([DATA_IN_SAME_FILE]));
  return buildBox(
    'mdia',
    buildFullBox('mdhd', timing, encodeUint16s([UNDETERMINED_LANGUAGE, 0])),
    buildFullBox('hdlr', createZeros(4), encodeAscii('soun'), createZeros(13)),
    buildBox(
      'minf',
      buildFullBox('smhd', createZeros(4)),
      buildBox('dinf', buildFullBox('dref', encodeUint32s([1]), dataReference)),
      buildSampleTable(frameIndex),
    ),
  );
}

/** Returns what precedes the stream of `frameIndex`, whose offsets count from the start of the stream. */
export function buildM4aHeader(frameIndex) {
  return concatenateBytes([
    buildBox('ftyp', encodeAscii('M4A '), createZeros(4), encodeAscii('M4A mp42isom')),
    buildBoxHeader('mdat', getEndOffset(frameIndex)),
  ]);
}

/** Returns what follows the last frame of `frameIndex`. */
export function buildM4aTrailer(frameIndex) {
  const sampleCount = frameIndex.offsets.length * SAMPLES_PER_FRAME;
  // Creation time, modification time, time scale and duration.
  const timing = encodeUint32s([0, 0, frameIndex.format.sampleRate, sampleCount]);
  const matrix = encodeUint32s(IDENTITY_MATRIX);
  const volume = encodeUint16s([FULL_VOLUME, 0]);
  const movieHeader = buildFullBox(
    'mvhd',
    timing,
    encodeUint32s([UNIT_RATE]),
    volume,
    createZeros(8),
    matrix,
    createZeros(24),
    encodeUint32s([TRACK_ID + 1]),
  );
  const trackHeader = buildBox(
    'tkhd',
    encodeUint32s([TRACK_ENABLED_IN_MOVIE, 0, 0, TRACK_ID, 0, sampleCount]),
    createZeros(12),
    volume,
    matrix,
    createZeros(8),
  );
  return buildBox('moov', movieHeader, buildBox('trak', trackHeader, buildMedia(frameIndex, timing)));
}

/** Returns the length of the stream that follows `header`, a result of `buildM4aHeader`. */
export function readStreamLength(header) {
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  return view.getUint32(M4A_HEADER_LENGTH - BOX_HEADER_LENGTH) - BOX_HEADER_LENGTH;
}
