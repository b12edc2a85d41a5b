import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildItem } from '../../test/builders/itemBuilders';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import {
  advanceTime,
  pressAndSettle,
  pressButton,
  renderApp,
  SETTLE_DURATION_MS,
  TABLET_WINDOW,
} from '../../test/drivers/renderApp';
import { renderFlow } from '../../test/drivers/renderFlow';
import { isolateWorklet } from '../../test/worklets';

const ITEM_COUNT = 60;
const INDEXES = Array.from({ length: ITEM_COUNT }, (_, index) => index);

/** An element keeps the identity of its props until it renders again. */
const getProps = (label) => screen.getByLabelText(label).props;

describe('a canvas of many stickies', () => {
  /** The first two stickies are connected. */
  async function renderStickies() {
    const app = await renderNewNotebook('canvas');
    const page = app.editor.getSurface();
    const stickies = INDEXES.map((index) =>
      buildItem('sticky', page, { text: `Idea ${index}`, bounds: { x: 200 * index, y: 0, w: 168, h: 148 } }),
    );
    const connector = buildItem('connector', page, { fromId: stickies[0].id, toId: stickies[1].id });
    await act(async () => app.session.commitChange({ upserts: [...stickies, connector] }));
    return { ...app, stickyIds: stickies.map(({ id }) => id) };
  }

  test('does not render the other items when one is edited', async () => {
    const { session, stickyIds } = await renderStickies();
    const initialProps = getProps('Sticky note: Idea 5');

    act(() => session.updateRecord(stickyIds[1], { text: 'Edited' }));

    expect(getProps('Sticky note: Idea 5')).toBe(initialProps);
  });

  test('relabels a connector when one of its ends is edited', async () => {
    const { session, stickyIds } = await renderStickies();

    act(() => session.updateRecord(stickyIds[1], { text: 'Edited' }));

    expect(screen.getByLabelText(/^Connector .* Edited$/)).toBeOnTheScreen();
  });

  test('lays out no text while all of them are dragged', async () => {
    const { editor, sendTouch, stickyIds } = await renderStickies();
    act(() => editor.selectItems(stickyIds));
    sendTouch('down', [100, 80]);
    sendTouch('move', [120, 80]);
    await advanceTime(SETTLE_DURATION_MS);
    const measureText = jest.spyOn(editor.getDrawContext(), 'measureText');

    sendTouch('move', [140, 80]);
    await advanceTime(20);

    expect(editor.draggedBounds.get()).toMatchObject({ x: 40, y: 0 });
    expect(measureText).not.toHaveBeenCalled();
  });
});

describe('a design notebook', () => {
  const FLOW = { Home: ['Detail'], Detail: ['back'] };

  test('renders no thumbnail behind Play', async () => {
    const { services, session, frames } = await renderFlow(FLOW);
    await pressButton('Play');
    const getUri = jest.spyOn(services.thumbnails, 'getUri');

    act(() => session.updateRecord(frames[1].id, { name: 'Renamed' }));
    await advanceTime(SETTLE_DURATION_MS);

    expect(getUri).not.toHaveBeenCalled();
  });

  test('does not render a frame again while it stays on the moving flow map', async () => {
    await renderFlow(
      Object.fromEntries(INDEXES.map((index) => [`Step ${index}`, [`Step ${(index + 1) % ITEM_COUNT}`]])),
    );
    await pressButton('Flow map');
    fireEvent(screen.getByTestId('flow-map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
    await advanceTime(20);
    const initialProps = getProps('Edit Step 3');

    act(() =>
      isolateWorklet(getByGestureTestId('flow-map-pan').handlers.onChange)({ changeX: 0, changeY: -300 }),
    );
    await advanceTime(50);

    expect(screen.queryByLabelText(/^Edit Step 0/)).toBeNull();
    expect(getProps('Edit Step 3')).toBe(initialProps);
  });
});

describe('a library of many folders', () => {
  async function renderFolders() {
    const { services } = await renderApp({ window: TABLET_WINDOW });
    await act(async () =>
      INDEXES.forEach((index) => services.library.createFolder({ name: `Course ${index}` })),
    );
  }

  test('mounts only the first rows of the sidebar', async () => {
    await renderFolders();

    expect(screen.getAllByLabelText(/^Open Course/).length).toBeLessThan(ITEM_COUNT / 2);
  });

  test('does not render the sidebar for a key of a search', async () => {
    await renderFolders();
    const initialProps = getProps('Open Course 1');

    fireEvent.changeText(screen.getByLabelText('Search the library'), 'e');

    expect(getProps('Open Course 1')).toBe(initialProps);
  });

  test('does not render the list for further keys of a search', async () => {
    await renderFolders();
    fireEvent.changeText(screen.getByLabelText('Search the library'), 'e');
    const initialProps = getProps(/^Course 1, folder/);

    fireEvent.changeText(screen.getByLabelText('Search the library'), 'en');

    expect(getProps(/^Course 1, folder/)).toBe(initialProps);
  });

  test('shows folder tiles 24 at a time', async () => {
    await renderFolders();

    await pressButton('Show more folders');

    expect(screen.getAllByLabelText(/, folder, /)).toHaveLength(48);
  });
});

test('emptying a full Trash does not update the screens for each notebook', async () => {
  const { library } = (await renderApp()).services;
  await act(async () => {
    const notebooks = await Promise.all(INDEXES.map(() => library.createNotebook({ kind: 'canvas' })));
    library.moveToTrash(...notebooks.map(({ id }) => id));
  });
  await pressButton('Trash', 'tab');
  await pressButton('Empty Trash');
  const onLibraryChange = jest.fn();
  library.subscribe(onLibraryChange);

  await pressAndSettle('Delete for good');

  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
  expect(onLibraryChange).toHaveBeenCalledTimes(1);
});
