import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { getItemsKey } from '../../../services/storage/partitionKeys';
import { getCardTitles, renderSeededLibrary } from '../../../test/drivers/libraryDriver';
import { pressButton, renderApp } from '../../../test/drivers/renderApp';

/** Opens the Trash with "Algebra" and "Thermodynamics" in it. */
async function renderTrash() {
  const app = await renderSeededLibrary();
  act(() => app.library.moveToTrash(app.notebooks.algebra.id, app.notebooks.thermodynamics.id));
  await pressButton('Trash', 'tab');
  return app;
}

async function relaunchAfterDays({ adapters }, dayCount) {
  screen.unmount();
  adapters.clock.advanceBy(dayCount * millisecondsInDay);
  await renderApp({ adapters: { ...adapters } });
  await pressButton('Trash', 'tab');
}

test('a launch on day 29 shows one day left', async () => {
  await relaunchAfterDays(await renderTrash(), 29);

  expect(screen.getAllByText('1 day left')).toHaveLength(2);
});

test('a launch on day 31 empties the Trash', async () => {
  await relaunchAfterDays(await renderTrash(), 31);

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('a restored notebook returns to its folder with its tags', async () => {
  await renderTrash();

  await pressButton('Restore Thermodynamics');

  await pressButton('Library', 'tab');
  await pressButton('Filter by tag exam');
  expect(
    screen.getByRole('button', { name: /^Thermodynamics, .*in Physics, tagged exam$/ }),
  ).toBeOnTheScreen();
});

test('a notebook whose folder was deleted is restored to the top level', async () => {
  const { library, notebooks } = await renderTrash();
  act(() => {
    library.deleteFolder(notebooks.thermodynamics.folderId);
  });

  await pressButton('Restore Thermodynamics');

  await pressButton('Library', 'tab');
  expect(getCardTitles()).toEqual(['Thermodynamics', 'Plant care']);
});

test('"Delete now" purges only that notebook', async () => {
  const { library } = await renderTrash();

  await pressButton('Delete now: Algebra');
  await pressButton('Delete for good');

  expect(library.getView().trashedNotebooks).toMatchObject([{ title: 'Thermodynamics' }]);
});

test('cancelling "Empty Trash" keeps every notebook', async () => {
  await renderTrash();

  await pressButton('Empty Trash');
  await pressButton('Cancel');

  expect(screen.getAllByTestId('trash-card')).toHaveLength(2);
});

test('"Empty Trash" purges the trashed notebooks and no others', async () => {
  const { library } = await renderTrash();

  await pressButton('Empty Trash');
  await pressButton('Delete for good');

  await screen.findByText('Trash is empty');
  const remainingTitles = library.getRecords('notebook').map(({ title }) => title);
  expect(remainingTitles.sort()).toEqual(['Essay plan', 'Plant care']);
});

test('a notebook saved by a newer version is not purged, and a dialog says why', async () => {
  const { adapters, notebooks } = await renderTrash();
  await adapters.fileStore.write(`${getItemsKey(notebooks.algebra.id)}/9.journal`, '{"formatVersion":99}\n');

  await pressButton('Delete now: Algebra');
  await pressButton('Delete for good');

  expect(await screen.findByText(/^A newer version of Nibfolio saved it/)).toBeOnTheScreen();
});
