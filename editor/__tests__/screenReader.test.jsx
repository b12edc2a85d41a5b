import { act, screen } from '@testing-library/react-native';

import { containsPoint, getCenter } from '../../model/geometry/bounds';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { advanceTime, SETTLE_DURATION_MS } from '../../test/drivers/renderApp';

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
