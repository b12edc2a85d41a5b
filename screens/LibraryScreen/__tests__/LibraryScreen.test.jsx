import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

async function openCardMenu() {
  await renderApp();
  await pressButton('New design notebook');
  await pressButton('Back');
  await pressButton('Options for Untitled design');
}

test('a fresh install shows the empty state with three kinds', async () => {
  await renderApp();

  expect(screen.getByText('Create your first notebook')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^New \w+ notebook$/ })).toHaveLength(3);
});

test('renaming trims the title and updates the card', async () => {
  await openCardMenu();
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Title'), '  Plant care ');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Plant care, Design/ })).toBeOnTheScreen();
});

test('a title over 120 characters cannot be saved, and the field says why', async () => {
  await openCardMenu();
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(121));

  expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Undo within 5 seconds brings a deleted notebook back', async () => {
  await openCardMenu();
  await pressButton('Delete');
  await advanceTime(4900);

  await pressButton('Undo');

  expect(screen.getAllByTestId('notebook-card')).toHaveLength(1);
});
