import { createId } from '../../utils/createId';

const SAMPLE_RATE = 16_000;
/** One ADTS frame of silence: AAC-LC, 16 kHz, mono, 1,024 samples. */
const ADTS_FRAME = Buffer.from('fff16040017ffc01182007', 'hex');
const ADTS_FRAME_SEC = 1024 / SAMPLE_RATE;

export function buildAdtsAudio(durationSec) {
  return Buffer.concat(Array(Math.ceil(durationSec / ADTS_FRAME_SEC)).fill(ADTS_FRAME));
}

/** Returns a 16 kHz, mono, 16-bit WAV file that holds the bytes `samples`. */
export function buildWavAudio(samples) {
  const header = Buffer.from(
    '524946460000000057415645666d74201000000001000100803e0000007d0000020010006461746100000000',
    'hex',
  );
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** Returns a valid payload per cloud feature, with `content` in each of its texts, images and recordings. */
export function buildPayloads(content = 'Sample content') {
  const image = { mimeType: 'image/png', base64: Buffer.from(content).toString('base64') };
  const question = {
    question: content,
    images: [image],
    pages: [{ pageNumber: 14, label: 'xii', text: content }],
  };
  const surface = {
    id: 'page-1',
    name: content,
    bounds: { x: -500, y: -300, w: 400, h: 200 },
    image,
    text: content,
  };
  return {
    ask: question,
    search: question,
    latexFromInk: { image },
    critique: { scope: 'notes', surfaces: [surface] },
    explainStudy: {
      latex: content,
      rows: ['Domain', 'Roots'].map((label) => ({ id: label, label, value: content })),
    },
    runCode: { language: 'python', source: `print("${content}")`, stdin: content },
    transcribe: {
      audioBase64: buildWavAudio(Buffer.from(content.repeat(200))).toString('base64'),
      language: 'cy-GB',
    },
  };
}

/** Returns the `data` of a call of `feature`. */
export function buildCallData(feature, fields) {
  return { requestId: createId(), attemptId: createId(), payload: buildPayloads()[feature], ...fields };
}
