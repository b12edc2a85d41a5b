import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { isolateWorklet } from '../../../test/worklets';
import { decodeSparsePositions } from '../decodeSparsePositions';
import { buildCenterLinePath, buildOutlinePath } from '../inkPath';
import { decodePoints, encodePoints, translatePoints } from '../pointCodec';
import { appendInkPoint } from '../sampling';

const coordinate = fc.double({ min: -1e6, max: 1e6, noNaN: true });
const inkPoints = fc.array(
  fc.tuple(coordinate, coordinate, fc.double({ min: 0, max: 1, noNaN: true }), fc.nat(1e6)),
  { minLength: 1 },
);
const POINTS = [
  [0, 0, 0.2, 0],
  [10, 5, 0.5, 8],
  [20, 0, 0.9, 16],
  [5, 0, 0.5, 24],
];

test('decoded points are within 1/64 of the encoded ones', () => {
  assertProperty(
    fc.property(inkPoints, (points) => {
      const values = points.flat();
      const errors = decodePoints(encodePoints(points))
        .flat()
        .map((value, index) => Math.abs(value - values[index]));
      expect(errors.filter((error) => error <= 1 / 64)).toHaveLength(values.length);
    }),
  );
});

test('translating encoded points moves every position', () => {
  assertProperty(
    fc.property(inkPoints, (points) => {
      const encodedPoints = encodePoints(points);
      const expectedPoints = decodePoints(encodedPoints).map(([x, y, ...rest]) => [
        x + 700.5,
        y - 3,
        ...rest,
      ]);
      expect(decodePoints(translatePoints(encodedPoints, 700.5, -3))).toEqual(expectedPoints);
    }),
  );
});

test('sparse positions without a spacing are those of the decoded points', () => {
  assertProperty(
    fc.property(inkPoints.map(encodePoints), (encodedPoints) => {
      const expectedPositions = decodePoints(encodedPoints).map(([x, y]) => [x, y]);
      expect(decodeSparsePositions(encodedPoints, 0)).toEqual(expectedPositions);
    }),
  );
});

test('sparse positions keep both ends and drop the points within the spacing', () => {
  const encodedPoints = encodePoints([0, 2, 5, 7, 10, 11].map((x) => [x, 0, 0.5, 0]));

  expect(decodeSparsePositions(encodedPoints, 5).map(([x]) => x)).toEqual([0, 5, 10, 11]);
});

test('the outline of any points, repeated ones included, has only finite numbers', () => {
  assertProperty(
    fc.property(inkPoints, (points) => {
      const values = buildOutlinePath([points[0], ...points], 3, 0, points.length + 1).flat();
      expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
  );
});

test('the outline is the same in an isolated worklet runtime', () => {
  expect(isolateWorklet(buildOutlinePath)(POINTS, 3, 0, 4)).toEqual(buildOutlinePath(POINTS, 3, 0, 4));
});

test('the center line is the same in an isolated worklet runtime', () => {
  expect(isolateWorklet(buildCenterLinePath)(POINTS, 0, 4)).toEqual(buildCenterLinePath(POINTS, 0, 4));
});

test('an isolated worklet that calls an ordinary function throws', () => {
  function encodeOnUiThread(points) {
    'worklet';
    return encodePoints(points);
  }

  expect(() => isolateWorklet(encodeOnUiThread)(POINTS)).toThrow('calls non-worklet encodePoints');
});

test('a sample within jitter distance adds no point', () => {
  const points = [[0, 0, 0.5, 0]];

  appendInkPoint(points, { x: 1, y: 0, pressure: 0.5, elapsedMs: 8, scale: 1 }, false);

  expect(points).toHaveLength(1);
});

test('a stroke ends exactly where the pointer lifts', () => {
  const points = [[0, 0, 0.5, 0]];

  appendInkPoint(points, { x: 3, y: 2, pressure: 0.5, elapsedMs: 8, scale: 1 }, true);

  expect(points.at(-1)).toEqual([3, 2, 0.5, 8]);
});
