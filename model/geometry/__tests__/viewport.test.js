import { fitViewport, MAX_SCALE, MIN_SCALE, moveViewport, toSurfacePoint } from '../viewport';

const AREA = { x: 0, y: 0, w: 400, h: 800 };
const UNBOUNDED_LIMITS = { area: AREA, surfaceSize: null, minScale: MIN_SCALE };
const VIEWPORT = { x: 30, y: -20, scale: 1 };
const FOCUS = { x: 100, y: 300 };

function zoomBy(scaleFactor) {
  return moveViewport(VIEWPORT, { from: FOCUS, to: FOCUS, scaleFactor }, UNBOUNDED_LIMITS);
}

test('zooming keeps the content under the fingers in place', () => {
  expect(toSurfacePoint(zoomBy(2), FOCUS)).toEqual(toSurfacePoint(VIEWPORT, FOCUS));
});

test.each([
  [100, MAX_SCALE],
  [0.001, MIN_SCALE],
])('zooming by %d stops at scale %d', (scaleFactor, expectedScale) => {
  expect(zoomBy(scaleFactor).scale).toBe(expectedScale);
});

test('a bounded surface that fits the view stays centered when panned', () => {
  const limits = { ...UNBOUNDED_LIMITS, surfaceSize: { w: 200, h: 400 } };

  expect(moveViewport(VIEWPORT, { from: FOCUS, to: { x: 900, y: 900 }, scaleFactor: 1 }, limits)).toEqual({
    x: 100,
    y: 200,
    scale: 1,
  });
});

test('fitting centers the bounds at the largest scale that shows them whole', () => {
  expect(fitViewport({ x: 0, y: 0, w: 200, h: 200 }, AREA)).toEqual({ x: 0, y: 200, scale: 2 });
});
