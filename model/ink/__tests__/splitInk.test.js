import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { sweepHitsPolyline } from '../../geometry/polyline';
import { splitInk } from '../splitInk';

const LINE = [
  [0, 0, 0, 0],
  [100, 0, 1, 1000],
];
const createCrossingSweep = (x) => ({ start: { x, y: -20 }, end: { x, y: 20 }, radius: 10 });

test('cuts between two distant points, interpolating pressure and time', () => {
  const [first, second] = splitInk(LINE, createCrossingSweep(50));

  expect([first.at(-1), second[0]]).toEqual([
    [38, 0, 0.38, 380],
    [62, 0, 0.62, 620],
  ]);
});

test('returns the same points when the sweep misses', () => {
  expect(splitInk(LINE, createCrossingSweep(150))[0]).toBe(LINE);
});

test('no remaining ink passes through the sweep', () => {
  const position = fc.record({ x: fc.integer({ min: 0, max: 200 }), y: fc.integer({ min: 0, max: 200 }) });
  const sweeps = fc.record({ start: position, end: position, radius: fc.integer({ min: 2, max: 30 }) });

  assertProperty(
    fc.property(fc.array(position, { minLength: 1 }), sweeps, (positions, sweep) => {
      const runs = splitInk(
        positions.map(({ x, y }) => [x, y, 0.5, 0]),
        sweep,
      );
      const innerSweep = { ...sweep, radius: sweep.radius * 0.95 };
      return runs.every(
        (run) =>
          !sweepHitsPolyline(
            innerSweep,
            run.map(([x, y]) => ({ x, y })),
          ),
      );
    }),
  );
});
