import { screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { pressAndSettle } from '../../test/drivers/renderApp';

async function openFormulaSheet({ window, isKeyboardVisible = false } = {}) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: isKeyboardVisible }));
  await renderNewNotebook('canvas', { window });
  await pressAndSettle('Insert');
  await pressAndSettle('Formula');
}

const getAction = (container) => container.getByRole('button', { name: 'Add to page' });

test('a sheet pins its action in a footer', async () => {
  await openFormulaSheet();

  expect(getAction(within(screen.getByTestId('sheet-footer')))).toBeOnTheScreen();
});

test('on a landscape phone the action is in the header', async () => {
  await openFormulaSheet({ window: { width: 812, height: 375 } });

  expect(getAction(within(screen.getByTestId('sheet-header')))).toBeOnTheScreen();
});

test('above the keyboard the action scrolls with the content', async () => {
  await openFormulaSheet({ isKeyboardVisible: true });

  expect(screen.queryByTestId('sheet-footer')).toBeNull();
  expect(getAction(screen)).toBeOnTheScreen();
});
