import { getCorners } from '../../geometry/bounds';
import { estimatePageSize, getHomography, invertMatrix, isConvexQuad } from '../perspective';

const UNIT_CORNERS = getCorners({ x: 0, y: 0, w: 1, h: 1 });
const SKEWED_CORNERS = [
  { x: 70, y: 50 },
  { x: 250, y: 70 },
  { x: 270, y: 360 },
  { x: 30, y: 330 },
];

function applyMatrix([a, b, c, d, e, f, g, h, i], { x, y }) {
  const weight = g * x + h * y + i;
  return { x: (a * x + b * y + c) / weight, y: (d * x + e * y + f) / weight };
}

function toApproximatePoint({ x, y }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('the inverse homography maps the corners of a skewed page to the unit square', () => {
  const matrix = invertMatrix(getHomography(SKEWED_CORNERS));

  expect(SKEWED_CORNERS.map((corner) => applyMatrix(matrix, corner))).toEqual(
    UNIT_CORNERS.map(toApproximatePoint),
  );
});

test.each([0, 20, 40])('recovers the proportions of an A4 page tilted by %i degrees', (degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const corners = getCorners({ x: -105, y: -148.5, w: 210, h: 297 }).map(({ x, y }) => {
    const scale = 3000 / (400 - y * Math.sin(angle));
    return { x: 1500 + x * scale, y: 2000 + y * Math.cos(angle) * scale };
  });

  const { w, h } = estimatePageSize(corners, { w: 3000, h: 4000 });

  expect(w / h).toBeCloseTo(210 / 297);
});

test.each([
  ['accepts a skewed page', SKEWED_CORNERS[0], true],
  ['rejects a corner dragged past the diagonal', { x: 200, y: 250 }, false],
  ['rejects a corner dragged onto its neighbor', SKEWED_CORNERS[1], false],
])('isConvexQuad %s', (_, topLeft, expected) => {
  expect(isConvexQuad([topLeft, ...SKEWED_CORNERS.slice(1)], 6)).toBe(expected);
});
