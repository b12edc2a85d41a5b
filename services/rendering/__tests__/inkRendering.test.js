import { getItemCommands } from '../../../model/items/items';
import { buildFrame, buildStroke } from '../../../test/builders';
import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';
import { LIGHT_COLORS } from '../../../theme/colors';

async function rasterizeStroke(fields) {
  const renderer = await createTestRenderer();
  const commands = getItemCommands(buildStroke(buildFrame(), fields), { colors: LIGHT_COLORS });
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
