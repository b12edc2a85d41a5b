import { act, fireEvent, screen } from '@testing-library/react-native';

import { PROGRESS_DELAY_MS } from '../../../components/runWithProgress';
import { getCardTitles, renderSeededLibrary } from '../../../test/drivers/libraryDriver';
import { advanceTime, pressButton, renderApp } from '../../../test/drivers/renderApp';
import { SEARCH_DELAY_MS } from '../hooks/useLibraryFilter';

async function openCardMenu() {
  await renderApp();
  await pressButton('New design notebook');
  await pressButton('Back');
  await pressButton('Options for Untitled design');
}

async function searchFor(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(SEARCH_DELAY_MS);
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

test('Duplicate adds a copy beside the original', async () => {
  await openCardMenu();

  await pressButton('Duplicate');

  expect(getCardTitles().sort()).toEqual(['Untitled design', 'Untitled design copy']);
});

test.each([
  ['Last edited', ['Plant care', 'Zoology', 'Algebra']],
  ['Date created', ['Zoology', 'Algebra', 'Plant care']],
  ['Title', ['Algebra', 'Plant care', 'Zoology']],
])('sorts by "%s"', async (optionLabel, expectedTitles) => {
  const { services, adapters, library, notebooks } = await renderSeededLibrary();
  await act(() => library.createNotebook({ kind: 'canvas', title: 'Zoology' }));
  act(() => services.editTimes.setState({ [notebooks.plantCare.id]: adapters.clock.now() + 1 }));
  await pressButton('Sort by: Last edited');

  await pressButton(optionLabel);

  expect(getCardTitles()).toEqual(expectedTitles);
});

test('the kind filter lists that kind from every folder', async () => {
  await renderSeededLibrary();
  await pressButton('Show: All kinds');

  await pressButton('Canvas');

  expect(getCardTitles()).toEqual(['Essay plan', 'Algebra']);
});

describe('search', () => {
  test('combines with the tag filter', async () => {
    await renderSeededLibrary();
    await pressButton('Filter by tag exam');

    await searchFor('semester');

    expect(getCardTitles()).toEqual(['Thermodynamics']);
  });

  test('says what was searched when nothing matches', async () => {
    await renderSeededLibrary();
    await pressButton('Filter by tag exam');

    await searchFor('plant');

    expect(screen.getByText('There are no notebooks tagged “exam” that match “plant”.')).toBeOnTheScreen();
  });

  test('without results in a folder can widen to the whole library', async () => {
    await renderSeededLibrary();
    await pressButton(/^Semester 3, folder/);
    await searchFor('algebra');

    await pressButton('Search the whole library');

    expect(getCardTitles()).toEqual(['Algebra']);
  });
});

describe('multi-select', () => {
  async function selectTopLevelNotebooks() {
    const app = await renderSeededLibrary();
    await pressButton('Select notebooks');
    await pressButton('Select all');
    return app;
  }

  test('tapping a selected card deselects it', async () => {
    await selectTopLevelNotebooks();

    await pressButton(/^Algebra/, 'checkbox');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Plant care/);
  });

  test('Move moves every selected notebook', async () => {
    await selectTopLevelNotebooks();
    await pressButton('Move');

    await pressButton('Move to Physics');

    expect(screen.getByRole('button', { name: 'Semester 3, folder, 4 notebooks' })).toBeOnTheScreen();
  });

  test('Stop ends a slow duplication after the notebook in progress', async () => {
    const { library, services } = await selectTopLevelNotebooks();
    const { listPartitionKeys } = services.store;
    jest.spyOn(services.store, 'listPartitionKeys').mockImplementationOnce(async (notebookId) => {
      await new Promise((resolve) => setTimeout(resolve, 2 * PROGRESS_DELAY_MS));
      return listPartitionKeys(notebookId);
    });
    await pressButton('Duplicate');
    await advanceTime(PROGRESS_DELAY_MS);

    await pressButton('Stop');
    await advanceTime(2 * PROGRESS_DELAY_MS);

    const copies = library.getView().notebooks.filter(({ title }) => title.endsWith('copy'));
    expect(copies).toMatchObject([{ title: 'Algebra copy' }]);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('one Undo brings back every deleted notebook', async () => {
    await selectTopLevelNotebooks();
    await pressButton('Delete');
    expect(getCardTitles()).toEqual([]);

    await pressButton('Undo');

    expect(getCardTitles()).toEqual(['Algebra', 'Plant care']);
  });

  test('Delete spares a selected notebook that the search has since hidden', async () => {
    const { library } = await selectTopLevelNotebooks();
    await searchFor('algebra');

    await pressButton('Delete');

    expect(library.getView().trashedNotebooks).toMatchObject([{ title: 'Algebra' }]);
  });

  test('a tag that only some of the notebooks have shows as mixed', async () => {
    await selectTopLevelNotebooks();

    await pressButton('Tags');

    expect(screen.getByRole('checkbox', { name: 'exam' })).toBePartiallyChecked();
  });
});
