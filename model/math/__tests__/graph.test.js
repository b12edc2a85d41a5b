import { matchApproximately } from './studyHelpers';
import { computeFunctionStudy } from '../computeFunctionStudy';
import { listTicks } from '../graph/getAxisCommands';
import { toPlaneX, toViewPoint, zoomWindow } from '../graph/graphWindow';
import { createPlot, listVisiblePoints, tracePlot } from '../graph/plots';
import { sampleCurve } from '../graph/sampleCurve';

const SIZE = { w: 300, h: 200 };
const WINDOW = { xMin: -4, xMax: 4, yMin: -5, yMax: 5 };

const buildPlot = (latex) => createPlot(latex, computeFunctionStudy(latex));

test.each([
  ['1/x', 0],
  ['\\frac{0.01}{x-1}', 1],
  ['\\tan x', Math.PI / 2],
  ['sgn(x)', 0],
  ['\\lfloor x\\rfloor', 2],
])('no line of %s crosses x = %d', (latex, position) => {
  const viewX = toViewPoint(WINDOW, SIZE, position, 0).x;

  const { polylines } = sampleCurve(buildPlot(latex).tree, WINDOW, SIZE);

  expect(polylines.length).toBeGreaterThan(1);
  expect(polylines.filter((points) => points[0].x < viewX - 0.01 && points.at(-1).x > viewX + 0.01)).toEqual(
    [],
  );
});

test('a vertical tangent is drawn without a gap', () => {
  expect(sampleCurve(buildPlot('\\sqrt[3]{x}').tree, WINDOW, SIZE).polylines).toHaveLength(1);
});

test('the curve reaches the end of its domain', () => {
  const [points] = sampleCurve(buildPlot('\\sqrt{4-x^2}').tree, WINDOW, SIZE).polylines;

  expect(toPlaneX(WINDOW, SIZE, points[0].x)).toBeCloseTo(-2, 4);
});

test.each(['x^3-150x^2', '(x-1)(x-1.001)', 'e^{-(x-50)^2}', '\\ln x-7'])(
  'the window of %s holds every marker',
  (latex) => {
    const { window, markers } = buildPlot(latex);
    const isVisible = ({ x, y }) => x > window.xMin && x < window.xMax && y > window.yMin && y < window.yMax;

    expect(new Set(markers.map(isVisible))).toEqual(new Set([true]));
  },
);

test('a removable discontinuity is marked as a hole', () => {
  expect(buildPlot('\\frac{x^2-1}{x-1}').markers).toContainEqual({ x: 1, y: 2, kind: 'hole' });
});

test('the markers of a periodic function repeat far from the origin', () => {
  const { markers, period } = buildPlot('\\sin x');

  expect(listVisiblePoints(markers, period, { xMin: 314, xMax: 315 })).toEqual([
    matchApproximately({ x: 100 * Math.PI, y: 0, kind: 'root' }),
  ]);
});

test('tracing snaps to an extremum nearby', () => {
  const viewX = toViewPoint(WINDOW, SIZE, -1.1, 0).x;

  expect(tracePlot(buildPlot('x^3-3x'), WINDOW, SIZE, viewX)).toEqual({ x: -1, y: 2, kind: 'max' });
});

test('zooming keeps the point under the focus', () => {
  const focus = { x: 60, y: 50 };

  expect(toPlaneX(zoomWindow(WINDOW, SIZE, 3, focus), SIZE, focus.x)).toBeCloseTo(
    toPlaneX(WINDOW, SIZE, focus.x),
    12,
  );
});

test('ticks are round numbers', () => {
  expect(listTicks(-0.13, 0.34, 5).map(({ text }) => text)).toEqual(['−0.1', '0', '0.1', '0.2', '0.3']);
});
