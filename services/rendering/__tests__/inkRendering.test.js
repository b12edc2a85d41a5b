import { buildOutlinePath } from '../../../model/ink/inkPath';
import { getItemCommands } from '../../../model/items/items';
import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';
import { LIGHT_COLORS } from '../../../theme/colors';

async function rasterizeStroke(fields, pixelSize) {
  const renderer = await createTestRenderer();
  const commands = getItemCommands(buildStroke(buildFrame(), fields), { colors: LIGHT_COLORS, pixelSize });
  return rasterizeDrawing((canvas) => renderer.drawCommands(canvas, commands));
}

test('a highlighter stroke does not darken where it crosses itself', async () => {
  const positions = [
    [20, 100],
    [180, 100],
    [100, 20],
    [100, 180],
  ];

  const { getAlpha } = await rasterizeStroke({ tool: 'highlighter', width: 20, positions });

  expect(getAlpha(40, 100)).toBeGreaterThan(0);
  expect(getAlpha(100, 100)).toBe(getAlpha(40, 100));
});

test.each(['pen', 'highlighter'])('a %s stroke of one point is a dot', async (tool) => {
  const { getAlpha } = await rasterizeStroke({ tool, width: 6, positions: [[50, 50]] });

  expect([48, 51, 56].map((x) => getAlpha(x, 50) > 0)).toEqual([true, true, false]);
});

test('a pen stroke is wider where the pressure is higher', async () => {
  const { getAlpha } = await rasterizeStroke({
    width: 12,
    positions: [
      [10, 50, 0],
      [100, 50, 0.5],
      [190, 50, 1],
    ],
  });

  expect([getAlpha(20, 56), getAlpha(180, 56)]).toEqual([0, 255]);
});

test('a pen stroke that doubles back has no gap at the turn', async () => {
  const { getAlpha } = await rasterizeStroke({
    width: 8,
    positions: [
      [20, 50],
      [150, 50],
      [20, 52],
    ],
  });

  expect([60, 140, 150, 152].map((x) => getAlpha(x, 50))).toEqual([255, 255, 255, 255]);
});

test.each([1, 2, 3, 40])(
  'an outline that is built in ranges of %i points covers every point',
  async (rangeLength) => {
    const renderer = await createTestRenderer();
    const points = Array.from({ length: 40 }, (_, index) => [
      20 + index * 4,
      20 + 30 * Math.abs(Math.sin(index / 4)),
      0.5,
    ]);
    const path = points.flatMap((_, index) =>
      index % rangeLength === 0
        ? buildOutlinePath(points, 8, index, Math.min(index + rangeLength, points.length))
        : [],
    );

    const { getAlpha } = rasterizeDrawing((canvas) =>
      renderer.drawCommands(canvas, [{ kind: 'path', path, fill: '#000000' }]),
    );

    expect(points.filter(([x, y]) => getAlpha(x, Math.floor(y)) < 255)).toEqual([]);
  },
);

describe('coarse ink', () => {
  const PIXEL_SIZE = 2;

  test('passes through every point of a circle', async () => {
    const positions = Array.from({ length: 60 }, (_, index) => [
      100 + 15 * Math.cos(index / 10),
      100 + 15 * Math.sin(index / 10),
    ]);

    const { getAlpha } = await rasterizeStroke({ width: 2, positions }, PIXEL_SIZE);

    expect(positions.filter(([x, y]) => getAlpha(Math.floor(x), Math.floor(y)) < 100)).toEqual([]);
  });

  test('does not overshoot the corner after a long edge', async () => {
    const positions = [[20, 50], ...[50, 60, 70, 80].map((y) => [150, y])];

    const { getAlpha } = await rasterizeStroke({ width: 2, positions }, PIXEL_SIZE);

    expect([50, 52, 54, 56, 58].map((y) => getAlpha(153, y))).toEqual([0, 0, 0, 0, 0]);
  });

  test('shows a stroke of one point as a dot', async () => {
    const { getAlpha } = await rasterizeStroke({ width: 6, positions: [[50, 50]] }, PIXEL_SIZE);

    expect(getAlpha(50, 50)).toBe(255);
  });
});
