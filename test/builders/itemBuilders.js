import { buildStroke } from './recordBuilders';
import { createItem } from '../../model/items/items';
import { createId } from '../../utils/createId';

const BOUNDS = { x: 40, y: 40, w: 168, h: 148 };
const PASSAGE = {
  pdfPage: 1,
  quads: [[72, 720, 300, 720, 72, 700, 300, 700]],
  continuations: [],
  pageLabel: '1',
  text: 'A limit is unique.',
  textOffset: 0,
};
export const IMAGE_FILE_NAME = 'media/00000000-0000-4000-8000-000000000001.png';

const DEFAULT_FIELDS_BY_TYPE = {
  codeBlock: { language: 'python', source: 'print(6 * 7)', stdin: '', lastRun: null, bounds: BOUNDS },
  connector: { color: 'black' },
  formulaBlock: { latex: 'x^2-1', showsGraph: false, studyResult: null, bounds: BOUNDS },
  hotspot: { targetFrameId: null, transition: 'instant', bounds: BOUNDS },
  imageItem: { imageUri: IMAGE_FILE_NAME, bounds: BOUNDS },
  mentorNote: {
    kind: 'question',
    text: 'What does this step assume?',
    anchor: { x: 100, y: 100 },
    number: 1,
    status: 'open',
    reply: '',
    createdAt: 0,
  },
  passageLink: { ...PASSAGE, anchor: { x: 40, y: 40 }, size: { w: 220, h: 36 } },
  recording: {
    title: 'Lecture 4',
    audioUri: 'media/00000000-0000-4000-8000-000000000002.wav',
    durationSec: 5,
    language: 'en-GB',
    segments: [{ startSec: 0, endSec: 5, text: 'Spoken words' }],
    transcript: 'Spoken words',
    transcriptStatus: 'done',
    bounds: BOUNDS,
  },
  scan: { imageUri: IMAGE_FILE_NAME, recognizedText: 'Scanned words', status: 'done', bounds: BOUNDS },
  shape: { shapeType: 'rect', startCorner: 0, color: 'black', width: 2, bounds: BOUNDS },
  sticky: { text: 'Sticky words', color: 'yellow', bounds: BOUNDS },
  textBox: { text: 'Typed words', color: 'black', fontSize: 17, bounds: BOUNDS },
};

/** Returns a valid item of `type` on `surface`. */
export function buildItem(type, surface, fields) {
  if (type === 'stroke') return buildStroke(surface, fields);
  return createItem({ type, ...DEFAULT_FIELDS_BY_TYPE[type], ...fields }, surface, 0);
}

export function buildPdfDoc(notebook, fields) {
  const fileUri = `media/${createId()}.pdf`;
  return {
    id: createId(),
    type: 'pdfDoc',
    notebookId: notebook.id,
    order: 0,
    name: 'Calculus',
    fileUri,
    pageCount: 3,
    ...fields,
  };
}

export function buildHighlight({ id: pdfId, notebookId }, fields) {
  return { id: createId(), type: 'pdfHighlight', notebookId, pdfId, color: 'yellow', ...PASSAGE, ...fields };
}
