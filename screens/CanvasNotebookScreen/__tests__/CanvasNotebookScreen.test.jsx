import { act, screen } from '@testing-library/react-native';

import { containsPoint, getCorners } from '../../../model/geometry/bounds';
import { getItemBounds } from '../../../model/items/items';
import { renderNewNotebook } from '../../../test/drivers/editorDriver';
import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { rasterizeDrawing } from '../../../test/pixels';

const BETWEEN_NOTES = [
  [70, 70],
  [290, 70],
];

function addSticky(editor, x, y) {
  act(() => {
    editor.addItem({ type: 'sticky', text: '', color: 'yellow', bounds: { x, y, w: 100, h: 100 } });
  });
}

async function renderConnectedNotes() {
  const app = await renderNewNotebook('canvas');
  addSticky(app.editor, 20, 20);
  addSticky(app.editor, 240, 20);
  await pressButton('Connector');
  await app.dragPointer(BETWEEN_NOTES);
  return app;
}

async function selectAt({ dragPointer }, position) {
  await pressButton('Select');
  await dragPointer([position]);
}

describe('zoom', () => {
  async function pinchFingers({ sendTouch }, fromSpan, toSpan) {
    sendTouch('down', [0, 0]);
    sendTouch('down', [fromSpan, 0], { id: 1 });
    sendTouch('move', [toSpan, 0], { id: 1 });
    await advanceTime(100);
  }

  test.each([
    [100, 250, 'Canvas · 250%'],
    [10, 300, 'Canvas · 800%'],
    [300, 10, 'Canvas · 10%'],
  ])('a pinch from %d to %d shows "%s"', async (fromSpan, toSpan, expectedText) => {
    await pinchFingers(await renderNewNotebook('canvas'), fromSpan, toSpan);

    expect(screen.getByTestId('zoom-label').props.jestAnimatedProps.value.text).toBe(expectedText);
  });

  test('a pinch causes no React render', async () => {
    const app = await renderNewNotebook('canvas');
    await advanceTime(3000);
    app.onRender.mockClear();

    await pinchFingers(app, 100, 250);

    expect(app.onRender).not.toHaveBeenCalled();
  });

  test('fit to content brings distant items into view', async () => {
    const { editor, getItems } = await renderNewNotebook('canvas');
    addSticky(editor, -900, -400);
    addSticky(editor, 1200, 2000);

    await pressButton('More');
    await pressButton('Fit to content');
    await advanceTime(500);

    const corners = getItems('sticky').flatMap((sticky) => getCorners(sticky.bounds));
    expect(corners.filter((corner) => containsPoint(editor.view.getVisibleBounds(), corner))).toHaveLength(8);
  });
});

describe('connector', () => {
  test('is drawn to the new position while an item is still being dragged', async () => {
    const app = await renderConnectedNotes();
    await selectAt(app, [290, 70]);

    app.sendTouch('down', [290, 70]);
    app.sendTouch('move', [70, 400]);

    const preview = app.editor.layers.slots.preview.sharedPicture.get();
    expect(rasterizeDrawing((canvas) => canvas.drawPicture(preview)).getAlpha(70, 180)).toBe(255);
  });

  test('follows a moved item', async () => {
    const app = await renderConnectedNotes();
    await selectAt(app, [290, 70]);

    await app.dragPointer([
      [290, 70],
      [390, 70],
    ]);

    expect(getItemBounds(app.getItems('connector')[0], app.session.getRecord)).toMatchObject({
      x: 125,
      w: 210,
    });
  });

  test('goes with a deleted item and comes back on undo', async () => {
    const app = await renderConnectedNotes();
    const [{ id }] = app.getItems('connector');
    await selectAt(app, [290, 70]);

    await pressButton('Delete');
    expect(app.session.getRecord(id)).toBeUndefined();

    await pressButton('Undo');
    expect(app.editor.getScene().getItem(id)).toBeDefined();
  });

  test('is not added twice between the same items', async () => {
    const { dragPointer, getItems } = await renderConnectedNotes();

    await dragPointer(BETWEEN_NOTES);

    expect(getItems('connector')).toHaveLength(1);
  });

  test('a drag that ends on nothing shows the hint', async () => {
    const { dragPointer } = await renderConnectedNotes();

    await dragPointer([
      [70, 70],
      [70, 500],
    ]);

    expect(screen.getByText('Drag from one item to another')).toBeOnTheScreen();
  });

  async function connectStickyToInk() {
    const { editor, dragPointer, getItems } = await renderNewNotebook('canvas');
    addSticky(editor, 20, 20);
    await dragPointer([
      [20, 400],
      [300, 400],
    ]);
    await pressButton('Connector');
    await dragPointer([
      [70, 70],
      [70, 400],
    ]);
    return { dragPointer, getItems };
  }

  test('attaches to ink', async () => {
    const { getItems } = await connectStickyToInk();

    expect(getItems('connector')).toMatchObject([{ toId: getItems('stroke')[0].id }]);
  });

  test('is deleted when its ink is erased', async () => {
    const { dragPointer, getItems } = await connectStickyToInk();

    await pressButton('Eraser');
    await dragPointer([[290, 400]]);

    expect(getItems('connector')).toEqual([]);
  });
});
