import { act, screen, within } from '@testing-library/react-native';

import { decodePoints } from '../../model/ink/pointCodec';
import { buildItem } from '../../test/builders/itemBuilders';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { advanceTime, pressButton } from '../../test/drivers/renderApp';
import { ToolSlots } from '../components/ToolSlots';

const DIAGONAL = [
  [50, 100],
  [250, 200],
];
const CROSSING = [
  [150, 60],
  [150, 140],
];
const WAVY_LINE = Array.from({ length: 21 }, (_, index) => [50 + index * 10, 100 + (index % 2) * 2]);

async function chooseToolOptions(toolLabel, ...optionLabels) {
  await pressButton(toolLabel);
  await pressButton(toolLabel);
  for (const label of optionLabels) await pressButton(label, 'radio');
}

async function drawAndHold({ sendTouch }, positions) {
  positions.forEach((position, index) => sendTouch(index === 0 ? 'down' : 'move', position));
  await advanceTime(600);
}

describe('shape tool', () => {
  test('draws the chosen shape in the chosen colour', async () => {
    const { dragPointer, getItems } = await renderNewNotebook('canvas');
    await chooseToolOptions('Shape', 'Ellipse', 'Blue');

    await dragPointer(DIAGONAL);

    expect(getItems('shape')).toMatchObject([
      { shapeType: 'ellipse', color: 'blue', bounds: { x: 50, y: 100, w: 200, h: 100 } },
    ]);
  });

  test('a tap draws nothing', async () => {
    const { dragPointer, getItems } = await renderNewNotebook('design');
    await pressButton('Shape');

    await dragPointer([[50, 50]]);

    expect(getItems('shape')).toEqual([]);
  });

  test('a tap inside a rectangle selects it', async () => {
    const { editor, dragPointer, getItems } = await renderNewNotebook('canvas');
    await pressButton('Shape');
    await dragPointer(DIAGONAL);
    await pressButton('Select');

    await dragPointer([[150, 150]]);

    expect(editor.getSelectedItems()).toEqual([getItems('shape')[0]]);
  });
});

describe('hold to snap', () => {
  test('replaces the stroke, and one undo restores it as drawn', async () => {
    const app = await renderNewNotebook('canvas');

    await drawAndHold(app, WAVY_LINE);
    app.sendTouch('up', WAVY_LINE.at(-1));
    expect([app.getItems('shape'), app.getItems('stroke')]).toMatchObject([[{ shapeType: 'line' }], []]);

    await pressButton('Undo');
    expect([app.getItems('shape'), app.getItems('stroke')]).toMatchObject([[], [{ tool: 'pen' }]]);
  });

  test('writing on after a pause keeps the ink', async () => {
    const app = await renderNewNotebook('canvas');

    await drawAndHold(app, WAVY_LINE);
    app.sendTouch('move', [250, 160]);
    app.sendTouch('up', [250, 160]);

    expect(decodePoints(app.getItems('stroke')[0].points)).toHaveLength(WAVY_LINE.length + 1);
  });

  test('a highlighter stroke is straightened and stays a highlighter stroke', async () => {
    const app = await renderNewNotebook('canvas');
    await pressButton('Highlighter');

    await drawAndHold(app, WAVY_LINE);
    app.sendTouch('up', WAVY_LINE.at(-1));

    const [stroke] = app.getItems('stroke');
    expect(stroke.tool).toBe('highlighter');
    expect(new Set(decodePoints(stroke.points).map(([, y]) => y))).toEqual(new Set([100]));
  });
});

describe('precise eraser', () => {
  test('a connector stays attached to what is left of a shape', async () => {
    const { editor, session, dragPointer, getItems } = await renderNewNotebook('canvas');
    const page = editor.getSurface();
    const box = buildItem('shape', page, { bounds: { x: 40, y: 40, w: 100, h: 100 } });
    const sticky = buildItem('sticky', page, { bounds: { x: 40, y: 400, w: 168, h: 148 } });
    const connector = buildItem('connector', page, { fromId: box.id, toId: sticky.id });
    act(() => void session.commitChange({ upserts: [box, sticky, connector] }));
    await chooseToolOptions('Eraser', 'Precise');

    await dragPointer([
      [90, 30],
      [90, 42],
    ]);

    expect(getItems('connector').map(({ fromId, toId }) => [session.getRecord(fromId).type, toId])).toEqual([
      ['stroke', sticky.id],
    ]);
  });

  test('splits a stroke in one undo step', async () => {
    const { dragPointer, getItems } = await renderNewNotebook('canvas');
    await dragPointer(WAVY_LINE);
    const [{ id, points }] = getItems('stroke');
    await chooseToolOptions('Eraser', 'Precise');

    await dragPointer([...CROSSING, [200, 140], [200, 60]]);
    expect(getItems('stroke')).toHaveLength(3);

    await pressButton('Undo');
    expect(getItems('stroke')).toMatchObject([{ id, points }]);
  });

  test.each([
    ['Thin', 10],
    ['Thick', 48],
  ])('the %s size leaves a gap of about %d points', async (size, expectedGap) => {
    const { dragPointer, getItems } = await renderNewNotebook('canvas');
    await dragPointer(WAVY_LINE);
    await chooseToolOptions('Eraser', 'Precise', size);

    await dragPointer(CROSSING);

    const [left, right] = getItems('stroke').map((stroke) => stroke.bounds);
    expect(Math.abs(right.x - left.x - left.w - expectedGap)).toBeLessThan(expectedGap / 4);
  });

  test('turns what is left of a shape into ink', async () => {
    const { dragPointer, getItems } = await renderNewNotebook('canvas');
    await chooseToolOptions('Shape', 'Red');
    await dragPointer(DIAGONAL);
    await chooseToolOptions('Eraser', 'Precise');

    await dragPointer(CROSSING);

    expect([getItems('shape'), getItems('stroke')]).toMatchObject([[], [{ color: 'red' }, { color: 'red' }]]);
  });
});

test('on a phone, a tool from the Insert menu takes one of the seven slots', async () => {
  await renderNewNotebook('canvas');

  await pressButton('Insert');
  await pressButton('Text');

  const slots = within(screen.UNSAFE_getByType(ToolSlots)).getAllByRole('button');
  expect(slots.map((slot) => slot.props.accessibilityLabel)).toEqual([
    'Pen',
    'Highlighter',
    'Eraser',
    'Text',
    'Connector',
    'Select',
    'Insert',
  ]);
});
