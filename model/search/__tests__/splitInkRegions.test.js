import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { MAX_REGION_SIDE, splitInkRegions } from '../splitInkRegions';

function buildLine(y) {
  return Array.from({ length: 20 }, (_, index) => ({
    tool: 'pen',
    bounds: { x: index * 20, y: y + (index % 3), w: 16, h: 20 },
  }));
}

test('a full page of writing is one region', async () => {
  expect(await splitInkRegions([...buildLine(0), ...buildLine(820)], jest.fn())).toHaveLength(1);
});

test('a long canvas is cut between its lines', async () => {
  const strokes = Array.from({ length: 40 }, (_, index) => buildLine(index * 80)).flat();

  const regions = await splitInkRegions(strokes, jest.fn());

  expect(regions.length).toBeGreaterThan(3);
  expect(regions.filter((region) => region.strokes.length % 20 !== 0)).toEqual([]);
});

test('highlighter strokes and large drawings are left out', async () => {
  const strokes = [
    { tool: 'highlighter', bounds: { x: 0, y: 0, w: 100, h: 20 } },
    { tool: 'pen', bounds: { x: 0, y: 0, w: 5000, h: 20 } },
  ];

  expect(await splitInkRegions(strokes, jest.fn())).toEqual([]);
});

test('every stroke is in exactly one region of limited size', () => {
  const position = fc.integer({ min: -3000, max: 3000 });
  const side = fc.integer({ min: 1, max: 480 });
  const stroke = fc.record({
    tool: fc.constant('pen'),
    bounds: fc.record({ x: position, y: position, w: side, h: side }),
  });
  return assertProperty(
    fc.asyncProperty(fc.array(stroke, { minLength: 1, maxLength: 60 }), async (strokes) => {
      const regions = await splitInkRegions(strokes, jest.fn());

      expect(regions.flatMap((region) => region.strokes)).toHaveLength(strokes.length);
      expect(Math.max(...regions.flatMap(({ bounds }) => [bounds.w, bounds.h]))).toBeLessThanOrEqual(
        MAX_REGION_SIDE,
      );
    }),
  );
});
