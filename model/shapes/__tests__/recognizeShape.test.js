import hersheyFonts from 'hersheytext/hersheytext.min.json';
import seedrandom from 'seedrandom';

import { interpolateInk } from '../../ink/splitInk';
import { recognizeShape } from '../recognizeShape';

const STROKE_COUNT = 200;

/** Returns positions along `vertices` (`[x, y]` pairs), rotated by `angle`, with a slow drift and jitter. */
function drawByHand(vertices, random, angle = (random() - 0.5) * 0.08) {
  const [phaseX, phaseY] = [random() * 7, random() * 7];
  return vertices
    .flatMap((vertex, index) => interpolateInk(vertices[index - 1] ?? vertex, vertex, 3 + random() * 5))
    .map(([x, y], index) => ({
      x: x * Math.cos(angle) - y * Math.sin(angle) + 2.5 * Math.sin(index / 9 + phaseX) + random() * 1.5,
      y: x * Math.sin(angle) + y * Math.cos(angle) + 2.5 * Math.sin(index / 7 + phaseY) + random() * 1.5,
    }));
}

/** Parses "x,y x,y …". */
function parseVertices(text) {
  return text.match(/-?[\d.]+,-?[\d.]+/g).map((pair) => pair.split(',').map(Number));
}

function sampleCurve(turnCount, getVertex) {
  return Array.from({ length: Math.round(turnCount * 32) + 1 }, (_, step) =>
    getVertex((step * Math.PI) / 16),
  );
}

function recognizeStrokes(drawStroke) {
  const random = seedrandom('shapes');
  return Array.from({ length: STROKE_COUNT }, () => recognizeShape(drawStroke(random), 1)?.shapeType).filter(
    Boolean,
  );
}

const SHAPE_DRAWERS = {
  line: (random) => drawByHand(parseVertices(`0,0 ${90 + random() * 400},0`), random, random() * 7),
  arrow(random) {
    const length = 110 + random() * 200;
    const barb = 18 + random() * 14;
    const vertices = parseVertices(`${-length},0 0,0 ${-barb},${-barb * 0.7} 0,0 ${-barb},${barb * 0.7}`);
    return drawByHand(vertices, random, random() * 7);
  },
  rect(random) {
    const [w, h] = [70 + random() * 260, 50 + random() * 200];
    return drawByHand(
      parseVertices(`0,0 ${w},0 ${w},${h} 0,${h} 0,${(random() * 14 - 7).toFixed(1)}`),
      random,
    );
  },
  ellipse(random) {
    const [radiusX, radiusY, start] = [35 + random() * 110, 35 + random() * 70, random() * 7];
    const getVertex = (angle) => [radiusX * Math.cos(start - angle), radiusY * Math.sin(start - angle)];
    return drawByHand(sampleCurve(0.96 + random() * 0.16, getVertex), random);
  },
};

test.each(Object.keys(SHAPE_DRAWERS))(
  'recognizes at least 97%% of noisy %s strokes, and none as another shape',
  (shapeType) => {
    const results = recognizeStrokes(SHAPE_DRAWERS[shapeType]);

    expect(new Set(results)).toEqual(new Set([shapeType]));
    expect(results.length).toBeGreaterThanOrEqual(STROKE_COUNT * 0.97);
  },
);

test.each([
  ['a triangle', parseVertices('0,120 70,0 140,120 0,120')],
  ['a diamond', parseVertices('70,0 140,70 70,140 0,70 70,0')],
  ['a tick', parseVertices('0,50 30,90 100,0')],
  ['three sides of a box', parseVertices('0,0 0,120 120,120 120,0')],
  ['a zigzag', parseVertices('0,0 30,40 60,0 90,40 120,0 150,40')],
  ['a scribble', parseVertices('0,0 200,2 0,5 200,8')],
  ['a spiral', sampleCurve(2.5, (angle) => [5 * angle * Math.cos(angle), 5 * angle * Math.sin(angle)])],
  ['a figure of eight', sampleCurve(1, (angle) => [40 * Math.sin(2 * angle), 80 * Math.sin(angle)])],
  [
    'a long word of small loops',
    sampleCurve(24, (angle) => [2 * angle - 4 * Math.sin(angle), 6 * Math.cos(angle)]),
  ],
])('leaves %s as ink', (_, vertices) => {
  expect(recognizeStrokes((random) => drawByHand(vertices, random))).toEqual([]);
});

function findSnappedCharacters(characters, fontName, scale) {
  const random = seedrandom('letters');
  return [...characters].filter((character) =>
    hersheyFonts[fontName].chars[character.charCodeAt(0) - 33].d
      .split('M')
      .filter(Boolean)
      .some((line) =>
        recognizeShape(
          drawByHand(
            parseVertices(line).map(([x, y]) => [x * scale, y * scale]),
            random,
          ),
          1,
        ),
      ),
  );
}

test.each(['futural', 'scripts'])(
  'leaves every %s letter and digit of handwriting size as ink',
  (fontName) => {
    const characters = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

    expect(findSnappedCharacters(characters, fontName, 1.5)).toEqual([]);
  },
);

test('leaves large curved letters as ink', () => {
  expect(findSnappedCharacters('CJSUces235689', 'futural', 6)).toEqual([]);
});

test('judges size as it appears on screen', () => {
  const circle = sampleCurve(1, (angle) => ({ x: 8 * Math.cos(angle), y: 8 * Math.sin(angle) }));

  expect([1, 8].map((scale) => recognizeShape(circle, scale)?.shapeType)).toEqual([undefined, 'ellipse']);
});

test('levels a line that is nearly horizontal', () => {
  const { bounds } = recognizeShape(
    [
      { x: 10, y: 50 },
      { x: 210, y: 58 },
    ],
    1,
  );

  expect(bounds).toEqual({ x: 10, y: 50, w: 200, h: 0 });
});
