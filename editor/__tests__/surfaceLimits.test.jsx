import { act } from '@testing-library/react-native';

import { containsPoint, getCenter } from '../../model/geometry/bounds';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { buildItem } from '../../test/builders/itemBuilders';
import { pressAndSettle, pressButton } from '../../test/drivers/renderApp';
import { renderFlow } from '../../test/drivers/renderFlow';
import { pasteAction } from '../selection/editActions';

const TAB_BOUNDS = [0, 130, 260].map((x) => ({ x, y: 400, w: 130, h: 60 }));

function addSelectedItems({ editor, session }, items) {
  act(() => {
    session.commitChange({ upserts: items });
    editor.selectItems(items.map(({ id }) => id));
  });
}

function addSelectedShapes(notebook, boundsList) {
  addSelectedItems(
    notebook,
    boundsList.map((bounds) => buildItem('shape', notebook.editor.getSurface(), { bounds })),
  );
}

function countShapesOnFrame({ editor, getItems }) {
  const frameBounds = getSurfaceBounds(editor.getSurface());
  return getItems('shape').filter(({ bounds }) => containsPoint(frameBounds, getCenter(bounds))).length;
}

const listLeftEdges = (items) => items.map(({ bounds }) => bounds.x);

test('a group dragged past the edge keeps each item on the frame', async () => {
  const notebook = await renderFlow({ Home: [] });
  addSelectedShapes(notebook, TAB_BOUNDS);

  await notebook.dragPointer([
    [195, 430],
    [250, 430],
    [385, 430],
  ]);

  expect(listLeftEdges(notebook.getItems('shape'))).toEqual([65, 195, 325]);
});

test('links dragged against the edge stay on their buttons', async () => {
  const notebook = await renderFlow({ Home: [], Detail: [] });
  const { Home, Detail } = notebook.framesByName;
  addSelectedItems(
    notebook,
    TAB_BOUNDS.flatMap((bounds) => [
      buildItem('shape', Home, { bounds }),
      buildItem('hotspot', Home, { bounds, targetFrameId: Detail.id }),
    ]),
  );

  await notebook.dragPointer([
    [195, 430],
    [230, 450],
    [275, 500],
  ]);

  const listBounds = (type) => notebook.getItems(type).map(({ bounds }) => bounds);
  expect(listBounds('hotspot')).toEqual(TAB_BOUNDS.map((bounds) => ({ ...bounds, y: 470 })));
  expect(listBounds('shape')).toEqual(listBounds('hotspot'));
});

test('a group enlarged past the edge keeps each item on the frame', async () => {
  const notebook = await renderFlow({ Home: [] });
  addSelectedShapes(notebook, [
    { x: 100, y: 100, w: 20, h: 20 },
    { x: 280, y: 280, w: 20, h: 20 },
  ]);

  await notebook.dragPointer([
    [306, 306],
    [340, 400],
    [385, 700],
  ]);

  expect(notebook.getItems('shape')[0].bounds.w).toBeGreaterThan(20);
  expect(countShapesOnFrame(notebook)).toBe(2);
});

test('an item that overhangs the edge stays on the frame when it shrinks toward its outer corner', async () => {
  const notebook = await renderFlow({ Home: [] });
  addSelectedShapes(notebook, [{ x: -120, y: 200, w: 300, h: 400 }]);

  await notebook.dragPointer([
    [186, 606],
    [120, 450],
    [10, 300],
  ]);

  expect(notebook.getItems('shape')[0].bounds).toMatchObject({ x: -120, w: 240 });
});

test('a group that is wider than the frame shrinks to fit when it is pasted', async () => {
  const notebook = await renderFlow({ Home: [] });
  await pressButton('Add frame');
  await pressAndSettle(/Tablet/);
  addSelectedShapes(
    notebook,
    [20, 380, 740].map((x) => ({ x, y: 500, w: 60, h: 40 })),
  );
  await pressAndSettle('Cut');
  await pressAndSettle(/^Home/);

  act(() => pasteAction.run(notebook.editor));

  expect(countShapesOnFrame(notebook)).toBe(3);
});

test('a bar that overhangs its frame is pasted on another at the same position and size', async () => {
  const notebook = await renderFlow({ Home: [], Detail: [] });
  const bounds = { x: -10, y: 780, w: 410, h: 80 };
  addSelectedShapes(notebook, [bounds]);
  await pressAndSettle('Copy');
  await pressAndSettle('Detail');

  act(() => pasteAction.run(notebook.editor));

  expect(notebook.getItems('shape')[0].bounds).toEqual(bounds);
});
