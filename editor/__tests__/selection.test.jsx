import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildStroke } from '../../test/builders/recordBuilders';
import { attachEditor, renderNewNotebook } from '../../test/drivers/editorDriver';
import { advanceTime, pressButton } from '../../test/drivers/renderApp';

const LASSO = [
  [60, 60],
  [240, 60],
  [240, 240],
  [60, 240],
];

/** Draws one stroke from (100, 100) to (200, 200) and another far away, and lassos the first. */
async function selectStroke(kind = 'canvas') {
  const notebook = await renderNewNotebook(kind);
  await notebook.dragPointer([
    [100, 100],
    [200, 200],
  ]);
  await notebook.dragPointer([
    [300, 500],
    [320, 520],
  ]);
  await pressButton('Select');
  await notebook.dragPointer(LASSO);
  const getSelectedBounds = () => notebook.editor.state.getState().selection.bounds;
  return { ...notebook, getSelectedBounds, initialBounds: getSelectedBounds() };
}

test('the lasso selects only what is inside it', async () => {
  const { editor } = await selectStroke();

  expect(editor.getSelectedItems()).toHaveLength(1);
});

test('dragging the selection moves it', async () => {
  const { dragPointer, getSelectedBounds, initialBounds } = await selectStroke();

  await dragPointer([
    [150, 150],
    [180, 190],
  ]);

  expect(getSelectedBounds()).toEqual({ ...initialBounds, x: initialBounds.x + 30, y: initialBounds.y + 40 });
});

test('a selection cannot be dragged off its frame', async () => {
  const { dragPointer, getSelectedBounds } = await selectStroke('design');

  await dragPointer([
    [150, 150],
    [900, 150],
  ]);

  expect(getSelectedBounds().x).toBeLessThan(390);
});

test('dragging a corner scales the selection', async () => {
  const { dragPointer, getSelectedBounds, initialBounds } = await selectStroke();

  await dragPointer([
    [208, 208],
    [208 + initialBounds.w, 208 + initialBounds.h],
  ]);

  expect(getSelectedBounds().w / initialBounds.w).toBeCloseTo(2, 1);
});

test('Colour recolours the selection', async () => {
  const { getItems } = await selectStroke();

  await pressButton('Colour');
  await pressButton('Green', 'radio');

  expect(getItems('stroke').map((stroke) => stroke.color)).toEqual(['green', 'black']);
});

test.each([
  ['Duplicate', 3],
  ['Delete', 1],
  ['Cut', 1],
])('%s leaves %d strokes', async (label, expectedCount) => {
  const { getItems } = await selectStroke();

  await pressButton(label);

  expect(getItems('stroke')).toHaveLength(expectedCount);
});

test('a copy pastes into another notebook at the same position', async () => {
  const { initialBounds } = await selectStroke();
  await pressButton('Copy');
  await pressButton('Back');
  await pressButton('New');
  await pressButton('New design notebook');
  const { getItems } = await attachEditor();

  await pressButton('Insert');
  await pressButton('Paste');

  expect(getItems('stroke')).toMatchObject([{ bounds: initialBounds }]);
});

test('dragging 1,000 selected strokes causes no React render per move', async () => {
  const { editor, session, sendTouch, onRender } = await renderNewNotebook('canvas');
  const strokes = Array.from({ length: 1000 }, () =>
    buildStroke(editor.getSurface(), {
      positions: [
        [100, 100],
        [200, 200],
      ],
    }),
  );
  act(() => {
    session.commitChange({ upserts: strokes });
    editor.selectItems(strokes.map((stroke) => stroke.id));
  });
  sendTouch('down', [150, 150]);
  sendTouch('move', [160, 160]);
  await advanceTime(1000);
  onRender.mockClear();

  [170, 180, 190].forEach((offset) => sendTouch('move', [offset, offset]));
  await advanceTime(100);

  expect(editor.draggedBounds.get().x).toBe(strokes[0].bounds.x + 40);
  expect(onRender).not.toHaveBeenCalled();
});

describe('a bar that wraps', () => {
  function reportBarHeight(height) {
    fireEvent(screen.getByLabelText('Selection'), 'layout', {
      nativeEvent: { layout: { width: 374, height } },
    });
  }

  test('moves Duplicate, Copy and Cut out of the bar', async () => {
    await selectStroke();

    reportBarHeight(89);

    expect(screen.queryAllByLabelText(/^(Duplicate|Copy|Cut)$/)).toEqual([]);
  });

  test('runs them from its menu', async () => {
    const { getItems } = await selectStroke();
    reportBarHeight(89);
    reportBarHeight(45);

    await pressButton('More actions');
    await pressButton('Duplicate');

    expect(getItems('stroke')).toHaveLength(3);
  });
});

test('the bar has no area to take touches until it has been measured', async () => {
  await selectStroke();

  const { transform } = StyleSheet.flatten(screen.getByTestId('selection-bar').props.style);
  expect(transform).toContainEqual({ scale: 0 });
});
