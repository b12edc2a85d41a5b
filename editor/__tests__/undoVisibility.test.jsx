import { act, screen } from '@testing-library/react-native';

import { getCenter, containsPoint } from '../../model/geometry/bounds';
import { buildItem } from '../../test/builders/itemBuilders';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { mergeRemoteDeletion } from '../../test/drivers/remoteEdits';
import { advanceTime, pressAndSettle, pressButton } from '../../test/drivers/renderApp';
import { renderFlow } from '../../test/drivers/renderFlow';
import { renderStudy, selectPassage } from '../../test/drivers/studyDriver';

const LINE = [
  [50, 50],
  [150, 60],
];

async function drawOnHome() {
  const notebook = await renderFlow({ Home: [], Detail: [] });
  await notebook.dragPointer(LINE);
  return notebook;
}

test('Undo opens the frame that it changes', async () => {
  const { editor } = await drawOnHome();
  await pressAndSettle('Detail');

  await pressAndSettle('Undo');

  expect(editor.getSurface().name).toBe('Home');
});

test('Redo opens the frame that it changes', async () => {
  const { editor } = await drawOnHome();
  await pressAndSettle('Undo');
  await pressAndSettle('Detail');

  await pressAndSettle('Redo');

  expect(editor.getSurface().name).toBe('Home');
});

test('Undo on the flow map names the frame that it changes', async () => {
  await drawOnHome();
  await pressAndSettle('Flow map');

  await pressAndSettle('Undo');

  expect(screen.getByText('Undid a change to “Home”')).toBeOnTheScreen();
});

test('Undo on a note page says that it changed a highlight', async () => {
  await renderStudy();
  await selectPassage();
  await pressButton('Highlight');
  await pressButton('Page', 'tab');

  await pressAndSettle('Undo');

  expect(screen.getByText('Undid a change to a highlight')).toBeOnTheScreen();
});

test('Undo scrolls to a change that is out of view', async () => {
  const { editor, session } = await renderNewNotebook('canvas');
  const bounds = { x: 5000, y: 5000, w: 100, h: 100 };
  act(() => void session.commitChange({ upserts: [buildItem('shape', editor.getSurface(), { bounds })] }));

  await pressButton('Undo');
  await advanceTime(1000);

  expect(containsPoint(editor.view.getVisibleBounds(), getCenter(bounds))).toBe(true);
});

test('Undo of a change in view leaves the view where it is', async () => {
  const { editor, dragPointer } = await renderNewNotebook('canvas');
  await dragPointer(LINE);
  const viewport = editor.view.getViewport();

  await pressButton('Undo');
  await advanceTime(1000);

  expect(editor.view.getViewport()).toEqual(viewport);
});

test('Undo removes a connector whose end sync has deleted', async () => {
  const { editor, session, services } = await renderNewNotebook('canvas');
  const page = editor.getSurface();
  const [from, to] = [40, 400].map((y) =>
    buildItem('sticky', page, { bounds: { x: 40, y, w: 168, h: 148 } }),
  );
  const connector = buildItem('connector', page, { fromId: from.id, toId: to.id });
  act(() => [[from, to], [connector]].forEach((upserts) => session.commitChange({ upserts })));
  await act(() => mergeRemoteDeletion(services.store, session.getRecord(to.id)));

  await pressAndSettle('Undo');

  expect(session.getRecord(connector.id)).toBeUndefined();
});
