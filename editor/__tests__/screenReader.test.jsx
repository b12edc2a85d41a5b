import { act, screen } from '@testing-library/react-native';

import { containsPoint, getCenter } from '../../model/geometry/bounds';
import { attachEditor, renderNewNotebook } from '../../test/drivers/editorDriver';
import { buildRecognizedText, finishIndexing } from '../../test/drivers/openTestSearch';
import { advanceTime, pressAndSettle, pressButton, SETTLE_DURATION_MS } from '../../test/drivers/renderApp';

const NEAR_BOUNDS = { x: -50, y: 20, w: 100, h: 100 };
const FAR_BOUNDS = { x: 3000, y: 4000, w: 100, h: 100 };

async function renderStickies() {
  const { editor } = await renderNewNotebook('canvas');
  act(() => {
    editor.addItem({ type: 'sticky', text: 'Far', color: 'yellow', bounds: FAR_BOUNDS });
    editor.addItem({ type: 'sticky', text: 'Near', color: 'yellow', bounds: NEAR_BOUNDS });
  });
  await advanceTime();
  return editor;
}

async function sendAction(element, actionName) {
  act(() => element.props.onAccessibilityAction({ nativeEvent: { actionName } }));
  await advanceTime(SETTLE_DURATION_MS);
}

const getFarSticky = () => screen.getByRole('img', { name: 'Sticky note: Far' });
const getStepper = () => screen.getByRole('slider', { name: 'Go to item' });

test('the item layer encloses every item', async () => {
  await renderStickies();

  expect(screen.getByTestId('item-layer')).toHaveStyle({ width: 3150, height: 4080 });
  expect(getFarSticky()).toHaveStyle({ left: 3050, top: 3980, width: 100, height: 100 });
});

test('the activate action of TalkBack selects an item', async () => {
  const editor = await renderStickies();

  await sendAction(getFarSticky(), 'activate');

  expect(editor.getSelectedItems()).toMatchObject([{ text: 'Far' }]);
});

test('the accessibility tap of VoiceOver selects an item', async () => {
  const editor = await renderStickies();

  act(() => getFarSticky().props.onAccessibilityTap());

  expect(editor.getSelectedItems()).toMatchObject([{ text: 'Far' }]);
});

test('the stepper reads the topmost item first', async () => {
  await renderStickies();

  await sendAction(getStepper(), 'increment');

  expect(getStepper()).toHaveAccessibilityValue({ text: '1 of 2. Sticky note: Near' });
});

test('the stepper pans to an item outside the view', async () => {
  const editor = await renderStickies();

  await sendAction(getStepper(), 'increment');
  await sendAction(getStepper(), 'increment');

  expect(containsPoint(editor.view.getVisibleBounds(), getCenter(FAR_BOUNDS))).toBe(true);
});

describe('ink', () => {
  const queryInkHint = () => screen.queryByRole('img', { name: 'Ink: drawing or handwriting' });
  const queryHandwriting = () => screen.queryByRole('img', { name: 'Handwriting: second law' });

  async function renderStroke(kind) {
    const app = await renderNewNotebook(kind);
    await app.dragPointer([
      [100, 100],
      [200, 140],
    ]);
    return app;
  }

  async function renderRecognizedStroke() {
    const { adapters } = await renderStroke('canvas');
    adapters.textRecognizer.recognizeText.mockResolvedValue(buildRecognizedText('second law'));
    await pressAndSettle('Back');
    await act(finishIndexing);
    await pressButton(/^Untitled canvas, Canvas/);
    return attachEditor();
  }

  test.each(['design', 'canvas'])('is announced in a %s notebook', async (kind) => {
    await renderStroke(kind);

    expect(queryInkHint()).toBeOnTheScreen();
  });

  test('is not announced once the last stroke is undone', async () => {
    await renderStroke('canvas');

    await pressButton('Undo');

    expect(queryInkHint()).toBeNull();
  });

  test('is read as the text that search has recognized', async () => {
    await renderRecognizedStroke();

    expect(queryHandwriting()).toBeOnTheScreen();
  });

  test('is no longer read as text after it is erased', async () => {
    const { session, getItems } = await renderRecognizedStroke();

    await act(async () => session.commitChange({ deletions: getItems('stroke') }));

    expect(queryHandwriting()).toBeNull();
  });
});
