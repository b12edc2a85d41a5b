import { parsePayload } from '../../../functions/contract/payloads';
import { describePayload } from '../describePayload';

const BOUNDS = { x: 0, y: 0, w: 390, h: 844 };
let markerCount = 0;

/** Returns a distinct text that is also valid base64. */
function createMarker() {
  markerCount += 1;
  return `Marker${String(markerCount).padStart(2, '0')}`;
}

const buildImage = () => ({ mimeType: 'image/png', base64: createMarker() });

const QUESTION = {
  question: createMarker(),
  images: [buildImage(), { ...buildImage(), pageNumber: 1, label: createMarker() }],
  text: createMarker(),
  pages: [{ pageNumber: 2, label: createMarker(), text: createMarker() }],
  history: [{ question: createMarker(), answer: createMarker() }],
};
const SURFACE = {
  id: 'frame-1',
  name: createMarker(),
  bounds: BOUNDS,
  image: buildImage(),
  text: createMarker(),
  formulas: [createMarker()],
  passages: [{ label: createMarker(), text: createMarker() }],
  links: [{ bounds: BOUNDS, targetName: createMarker() }],
  flowChecks: [createMarker()],
  misses: [{ task: createMarker(), points: [{ x: 1, y: 2 }] }],
  earlierQuestions: [{ question: createMarker(), reply: createMarker() }],
};

test.each([
  ['ask', QUESTION],
  ['search', QUESTION],
  ['latexFromInk', { image: buildImage() }],
  ['critique', { scope: 'frames', surfaces: [SURFACE] }],
  [
    'explainStudy',
    { latex: createMarker(), rows: [{ id: 'roots', label: createMarker(), value: createMarker() }] },
  ],
  ['runCode', { language: 'python', source: createMarker(), stdin: createMarker() }],
])('the consent rows of %s hold every text and image of the payload', (feature, input) => {
  const findMarkers = (value) => new Set(JSON.stringify(value).match(/Marker\d+/g));

  expect(findMarkers(describePayload(feature, parsePayload(feature, input).payload))).toEqual(
    findMarkers(input),
  );
});
