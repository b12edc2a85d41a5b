import { buildStroke } from '../../../test/builders/recordBuilders';
import { createId } from '../../../utils/createId';
import { getCorners } from '../../geometry/bounds';
import { createFrame } from '../frames';
import { getTappedArea } from '../getTappedArea';

const FRAME = createFrame({ notebookId: createId() });
const POINT = { x: 100, y: 130 };
const BUTTON_BOUNDS = { x: 60, y: 100, w: 240, h: 60 };
const SQUARE_AT_POINT = { x: 76, y: 106, w: 48, h: 48 };

function buildOutline(bounds) {
  const positions = getCorners(bounds).map(({ x, y }) => [x, y]);
  return buildStroke(FRAME, { positions: [...positions, positions[0]] });
}

test('a tap in a drawn button stands for the whole button', () => {
  const button = buildOutline(BUTTON_BOUNDS);

  expect(getTappedArea(POINT, [button], FRAME)).toEqual(button.bounds);
});

test.each([
  ['typed label', { type: 'textBox', bounds: { x: 80, y: 120, w: 90, h: 20 } }],
  ['handwritten "o"', buildOutline({ x: 92, y: 122, w: 16, h: 16 })],
])('a tap on the %s of a button stands for the button', (_, label) => {
  const button = buildOutline(BUTTON_BOUNDS);

  expect(getTappedArea(POINT, [label, button], FRAME)).toEqual(button.bounds);
});

test('a tap on text alone stands for the text, at the height of a button', () => {
  const textBox = { type: 'textBox', bounds: { x: 80, y: 120, w: 150, h: 20 } };

  expect(getTappedArea(POINT, [textBox], FRAME)).toEqual({ x: 80, y: 106, w: 150, h: 48 });
});

test.each([
  ['a bar across the frame', buildOutline({ x: 0, y: 100, w: 390, h: 60 })],
  ['a tall card', buildOutline({ ...BUTTON_BOUNDS, h: 400 })],
  [
    'an open stroke',
    buildStroke(FRAME, {
      positions: [
        [60, 100],
        [300, 160],
      ],
    }),
  ],
])('a tap within %s stands for a square around the tap', (_, item) => {
  expect(getTappedArea(POINT, [item], FRAME)).toEqual(SQUARE_AT_POINT);
});
