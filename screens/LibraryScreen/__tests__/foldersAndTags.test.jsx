import { act, fireEvent, screen } from '@testing-library/react-native';

import { getCardTitles, renderSeededLibrary } from '../../../test/drivers/libraryDriver';
import { pressButton, TABLET_WINDOW } from '../../../test/drivers/renderApp';

async function enterNewName(buttonName, fieldLabel, name) {
  await pressButton('New');
  await pressButton(buttonName);
  fireEvent.changeText(screen.getByLabelText(fieldLabel), name);
}

async function openSemesterFolder() {
  await renderSeededLibrary();
  await pressButton(/^Semester 3, folder/);
}

test.each([
  ['New folder', 'Use 60 characters or fewer.', 'Folder name', 'x'.repeat(61)],
  ['New tag', 'Use 30 characters or fewer.', 'Tag name', 'x'.repeat(31)],
  ['New tag', 'You already have a tag with this name.', 'Tag name', ' EXAM '],
  ['New tag', 'Add a name after the #.', 'Tag name', '#'],
])('"%s" refuses an invalid name with "%s"', async (buttonName, expectedMessage, fieldLabel, name) => {
  await renderSeededLibrary();

  await enterNewName(buttonName, fieldLabel, name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

describe('folders', () => {
  test('a new folder is created inside the open one', async () => {
    await openSemesterFolder();

    await enterNewName('New folder', 'Folder name', 'History');
    await pressButton('Create');

    expect(screen.getByRole('button', { name: 'History, folder, 0 notebooks' })).toBeOnTheScreen();
  });

  test('a new notebook takes the open folder and the filtered tag', async () => {
    await openSemesterFolder();
    await pressButton('Filter by tag portfolio');

    await pressButton('New');
    await pressButton('New design notebook');
    await pressButton('Back');

    expect(getCardTitles()).toEqual(['Untitled design']);
  });

  test('a breadcrumb opens that ancestor', async () => {
    await openSemesterFolder();
    await pressButton(/^Physics, folder/);

    await pressButton('Back to Semester 3');

    expect(getCardTitles()).toEqual(['Essay plan']);
  });

  test('a folder is offered neither itself nor its descendants as a destination', async () => {
    await openSemesterFolder();
    await pressButton('Folder options');

    await pressButton('Move');

    expect(screen.getByRole('button', { name: /^Move to/ })).toHaveAccessibleName('Move to Library');
  });

  test('of 500 destinations, only those in view are rendered', async () => {
    const { library } = await renderSeededLibrary();
    await pressButton(/^Semester 3, folder/);
    await act(async () => {
      for (let index = 0; index < 500; index += 1) library.createFolder({ name: `Course ${index}` });
    });
    await pressButton('Folder options');

    await pressButton('Move');

    expect(screen.getAllByRole('button', { name: /^Move to/ }).length).toBeLessThan(50);
  });

  test('deleting a folder warns with the number of notebooks at any depth', async () => {
    await openSemesterFolder();
    await pressButton('Folder options');

    await pressButton('Delete folder');

    expect(screen.getByText('2 notebooks inside it will move to Trash for 30 days.')).toBeOnTheScreen();
  });

  test('deleting the open folder opens its parent', async () => {
    await openSemesterFolder();
    await pressButton(/^Physics, folder/);
    await pressButton('Folder options');

    await pressButton('Delete folder');
    await pressButton('Delete');

    expect(getCardTitles()).toEqual(['Essay plan']);
  });
});

describe('tags', () => {
  test('a tag created from a card’s menu is assigned to that card', async () => {
    await renderSeededLibrary();
    await pressButton('Options for Algebra');
    await pressButton('Tags');
    await pressButton('New tag');

    fireEvent.changeText(screen.getByLabelText('Tag name'), '#maths');
    await pressButton('Create');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /^Algebra, .*tagged exam, maths$/ })).toBeOnTheScreen();
  });

  test('deleting the filtered tag ends the filter', async () => {
    await renderSeededLibrary();
    await pressButton('Filter by tag exam');
    await pressButton('Edit tags');

    await pressButton('Delete tag exam');
    await pressButton('Close');

    expect(getCardTitles()).toEqual(['Algebra', 'Plant care']);
  });
});

describe('the tablet sidebar', () => {
  test('opens a nested folder', async () => {
    await renderSeededLibrary({ window: TABLET_WINDOW });

    await pressButton('Open Physics');

    expect(getCardTitles()).toEqual(['Thermodynamics']);
  });

  test('hides the descendants of a collapsed folder', async () => {
    await renderSeededLibrary({ window: TABLET_WINDOW });

    await pressButton('Collapse Semester 3');

    expect(screen.queryByRole('button', { name: 'Open Physics' })).toBeNull();
  });
});
