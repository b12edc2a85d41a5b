import { buildSilentM4a } from './buildSilentM4a';
import { createSampleNotebook } from './createSampleNotebook';
import { createSketch } from './createSketch';
import { LECTURE_SENTENCES } from './lectureSentences';
import { CARD_SIZE } from '../../model/recording/card';
import { EMPTY_TRANSCRIPT_FIELDS, getTranscriptFields } from '../../model/recording/transcript';
import { WAVEFORM_BAR_COUNT } from '../../model/recording/waveform';

export const title = 'Neurons, lecture 4';

const STARTED_AT = Date.UTC(2027, 0, 7, 9);
const DURATION_SEC = 90 * 60;
const SEGMENT_SEC = 6;
const NOTES = ['rest: -70 mV', 'Na+ in, then K+ out', 'refractory = one way', 'myelin = speed'];

function buildSegments() {
  return Array.from({ length: DURATION_SEC / SEGMENT_SEC }, (_, index) => ({
    startSec: index * SEGMENT_SEC,
    endSec: (index + 1) * SEGMENT_SEC,
    text: LECTURE_SENTENCES[index % LECTURE_SENTENCES.length],
  }));
}

/** The audio is silent. */
async function addRecording({ sketch, media }, y, fields) {
  sketch.addItem({
    type: 'recording',
    bounds: { x: 24, y, ...CARD_SIZE },
    audioUri: await media.saveBytes(buildSilentM4a(fields.durationSec), 'm4a'),
    waveform: Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => 25 + ((index * index * 37 + y) % 61)),
    ...EMPTY_TRANSCRIPT_FIELDS,
    ...fields,
  });
}

async function buildRecords(page, media) {
  const sketch = createSketch(page);
  sketch.writeText('Action potentials', { x: 24, y: 44, size: 22 });
  NOTES.forEach((note, index) =>
    sketch.writeText(note, { x: 24, y: 96 + 40 * index, size: 15 }, { color: index % 2 ? 'blue' : 'black' }),
  );
  await addRecording({ sketch, media }, 250, {
    title: 'Lecture 4: how neurons fire',
    language: 'en-GB',
    durationSec: DURATION_SEC,
    timeAnchors: [{ startedAt: STARTED_AT, startSec: 0 }],
    ...getTranscriptFields(buildSegments()),
    transcriptStatus: 'done',
  });
  await addRecording({ sketch, media }, 398, {
    title: 'Seminar in Welsh',
    language: 'cy-GB',
    durationSec: 150,
  });

  const msPerItem = (DURATION_SEC * 1000) / sketch.items.length;
  return sketch.items.map((item, index) =>
    item.type === 'stroke' ? { ...item, createdAt: STARTED_AT + Math.round(index * msPerItem) } : item,
  );
}

export function createSample({ services }) {
  return createSampleNotebook(services, { kind: 'canvas', title }, (page) =>
    buildRecords(page, services.media),
  );
}
