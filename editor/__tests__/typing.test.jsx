import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { intersectsBounds } from '../../model/geometry/bounds';
import { toViewBounds } from '../../model/geometry/viewport';
import { STICKY_SIZE } from '../../model/items/sticky';
import { createFrame } from '../../model/prototype/frames';
import { attachEditor, renderNewNotebook } from '../../test/drivers/editorDriver';
import { advanceTime, pressButton, renderApp, TABLET_WINDOW } from '../../test/drivers/renderApp';
import { SIDE_BAR_WIDTH } from '../text/getTypingArea';

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: height > 0, height }));
}

async function typeText(text) {
  fireEvent.changeText(screen.getByLabelText(/^(Sticky note text|Text)$/), text);
  await advanceTime();
}

async function openTextBox(kind = 'canvas', position = [50, 100]) {
  const app = await renderNewNotebook(kind);
  await pressButton('Insert');
  await pressButton('Text');
  await app.dragPointer([position]);
  return app;
}

async function openSticky(kind = 'canvas', options) {
  const app = await renderNewNotebook(kind, options);
  await pressButton('Insert');
  await pressButton('Sticky note');
  return app;
}

beforeEach(() => setKeyboardHeight(0));

test('the canvas takes no touches during typing', async () => {
  await openTextBox();

  expect(screen.getByTestId('editor-canvas')).toHaveStyle({ pointerEvents: 'none' });
});

test.each(['canvas', 'study'])('a second sticky in a %s notebook does not cover the first', async (kind) => {
  const { editor, getItems } = await openSticky(kind, { window: TABLET_WINDOW });
  await pressButton('Done');

  const bounds = editor.getInsertionBounds(STICKY_SIZE);

  expect(intersectsBounds(bounds, getItems('sticky')[0].bounds)).toBe(false);
});

describe('text box', () => {
  test('everything typed in one sitting is one undo step', async () => {
    const { getItems } = await openTextBox();
    await typeText('مرحبا');
    await typeText('مرحبا 你好 👋');
    await pressButton('Done');

    await pressButton('Undo');
    expect(getItems('textBox')).toEqual([]);

    await pressButton('Redo');
    expect(getItems('textBox')).toMatchObject([{ text: 'مرحبا 你好 👋' }]);
  });

  test('a box left blank leaves no item and no undo step', async () => {
    const { getItems } = await openTextBox();
    await typeText('a');
    await typeText(' ');

    await pressButton('Done');

    expect(getItems('textBox')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a tap on saved text edits it', async () => {
    const { dragPointer, getItems } = await openTextBox();
    await typeText('Sign in');
    fireEvent.press(screen.getByTestId('typing-backdrop'));

    await dragPointer([[70, 100]]);
    await pressButton('Large', 'radio');

    expect(getItems('textBox')).toMatchObject([{ text: 'Sign in', fontSize: 32 }]);
  });

  test('text survives a restart in the middle of typing', async () => {
    const { adapters } = await openTextBox();
    await typeText('Half a thou');
    screen.unmount();

    await renderApp({ adapters: { ...adapters } });
    await pressButton(/^Untitled canvas/);

    expect((await attachEditor()).getItems('textBox')).toMatchObject([{ text: 'Half a thou' }]);
  });

  test('switching frames in the middle of typing leaves the text on its own frame', async () => {
    const { editor, session } = await openTextBox('design');
    const frame = editor.getSurface();
    act(() => {
      session.commitChange({ upserts: [createFrame({ ...frame, frames: [frame] })] });
    });
    await typeText('Welcome');

    await pressButton(/^Frame 2/);

    expect(screen.queryByDisplayValue('Welcome')).toBeNull();
    expect(session.getRecords('textBox')).toMatchObject([{ text: 'Welcome', parentId: frame.id }]);
  });

  test('undo while typing closes the field', async () => {
    await openTextBox();
    await typeText('Oops');

    await pressButton('Undo');

    expect(screen.queryByDisplayValue('Oops')).toBeNull();
  });

  test('text at the bottom of a frame moves above the keyboard', async () => {
    const editorHeight = 700;
    setKeyboardHeight(336);
    const { editor, getItems } = await openTextBox('design', [50, 820]);

    await typeText('Home');
    await advanceTime(500);

    const { y, h } = toViewBounds(editor.view.getViewport(), getItems('textBox')[0].bounds);
    expect(y + h).toBeLessThan(editorHeight - 336);
  });
});

describe('sticky note', () => {
  test('counts an emoji as one character', async () => {
    await openSticky();

    await typeText('Idea 💡');

    expect(screen.getByText('6/500')).toBeOnTheScreen();
  });

  test('can be added to a study page', async () => {
    const { getItems } = await openSticky('study', { window: TABLET_WINDOW });

    await typeText('Reread this');

    expect(getItems('sticky')).toMatchObject([{ text: 'Reread this' }]);
  });

  test('grows with its text', async () => {
    const { getItems } = await openSticky();

    await typeText('word '.repeat(100));

    expect(getItems('sticky')[0].bounds.h).toBeGreaterThan(2 * STICKY_SIZE.h);
  });

  test('text past 500 characters continues on a second note until it is shortened', async () => {
    const { getItems } = await openSticky();

    await typeText('word '.repeat(110));
    expect(getItems('sticky').map(({ text }) => text.length)).toEqual([500, 50]);

    await typeText('word');
    expect(getItems('sticky')).toMatchObject([{ text: 'word' }]);
  });

  describe('that is taller than the view', () => {
    const LONG_TEXT = 'A line\n'.repeat(60);

    /** Returns the view bounds that the text field can fill. */
    function getFieldBounds({ editor }) {
      const draft = editor.state.getState().textEditing.draftStore.getState();
      const { width, maxHeight } = StyleSheet.flatten(screen.getByLabelText('Sticky note text').props.style);
      return { ...toViewBounds(editor.view.getViewport(), draft.bounds), w: width, h: maxHeight };
    }

    function reportLayout(element, layout) {
      fireEvent(element, 'layout', { nativeEvent: { layout } });
    }

    test('ends above a typing bar of three rows', async () => {
      const [editorHeight, barHeight] = [700, 148];
      const app = await openSticky();
      reportLayout(screen.getByLabelText('Text style'), { height: barHeight });

      await typeText(LONG_TEXT);
      await advanceTime(500);

      const { y, h } = getFieldBounds(app);
      expect(y + h).toBeLessThan(editorHeight - barHeight);
    });

    test('stays left of the typing bar on a phone in landscape', async () => {
      const app = await openSticky('canvas', { window: { width: 667, height: 375 } });
      reportLayout(screen.getByTestId('editor'), { width: 667, height: 330 });

      await typeText(LONG_TEXT);
      await advanceTime(500);

      const { x, w } = getFieldBounds(app);
      expect(x + w).toBeLessThan(667 - SIDE_BAR_WIDTH);
    });
  });

  test('refuses a huge paste and keeps its text', async () => {
    const { getItems } = await openSticky();
    await typeText('Kept');

    await typeText('x'.repeat(100_000));

    expect(screen.getByText(/up to 5,000 characters/)).toBeOnTheScreen();
    expect(getItems('sticky')).toMatchObject([{ text: 'Kept' }]);
  });

  test('can be recoloured from its selection', async () => {
    const { getItems } = await openSticky();
    await pressButton('Done');

    await pressButton('Note colour');
    await pressButton('Pink', 'radio');

    expect(getItems('sticky')).toMatchObject([{ color: 'pink' }]);
  });
});
