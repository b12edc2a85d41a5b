import { buildItem } from '../../../test/builders/itemBuilders';
import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { LIGHT_COLORS } from '../../../theme/colors';
import { getItemCommands } from '../../items/items';
import { mergeLineCommands, splitIntoBatches } from '../inkBatches';

const FRAME = buildFrame();
const COARSE_PIXEL_SIZE = 2;

const getCoarseCommands = (...strokeFields) =>
  strokeFields.flatMap((fields) =>
    getItemCommands(buildStroke(FRAME, fields), { colors: LIGHT_COLORS, pixelSize: COARSE_PIXEL_SIZE }),
  );

test('another item ends a batch of coarse strokes', () => {
  const [first, second, third] = [0, 1, 2].map(() => buildStroke(FRAME));
  const sticky = buildItem('sticky', FRAME);

  expect(splitIntoBatches([first, second, sticky, third], COARSE_PIXEL_SIZE)).toEqual([
    [first, second],
    [sticky],
    [third],
  ]);
});

test('strokes at full detail are not batched', () => {
  expect(splitIntoBatches([buildStroke(FRAME), buildStroke(FRAME)], undefined)).toHaveLength(2);
});

test('consecutive pen strokes of one style become one path with all of their segments', () => {
  const [first, second] = getCoarseCommands({}, { positions: [[5, 5]] });

  expect(mergeLineCommands([first, second])).toEqual([{ ...first, path: [...first.path, ...second.path] }]);
});

test.each([
  ['of different colors', { color: 'black' }, { color: 'red' }],
  ['of different widths', { width: 3 }, { width: 6 }],
  ['of a highlighter', { tool: 'highlighter' }, { tool: 'highlighter' }],
])('strokes %s keep their own paths', (_, firstFields, secondFields) => {
  const commands = getCoarseCommands(firstFields, secondFields);

  expect(mergeLineCommands(commands)).toEqual(commands);
});
