import appConfig from '../app.json';
import { expect, test } from './support/fixtures';

const SEED_COMMAND = 'Add folders, tags and notebooks';

async function chooseCardAction(app, title, actionLabel) {
  await app.tapButton(`Options for ${title}`);
  await app.tapButton(actionLabel);
}

async function chooseFolderAction(app, actionLabel) {
  await app.tapButton('Folder options');
  await app.tapButton(actionLabel);
}

async function submitName({ page }, fieldLabel, name) {
  const field = page.getByRole('textbox', { name: fieldLabel });
  await field.fill(name);
  await field.press('Enter');
}

/** The list recycles its cells, so display order comes from their positions, not from the document's order. */
function readCardTitles({ page }) {
  return page.getByTestId('notebook-card').evaluateAll((cards) =>
    cards
      .map((card) => ({ title: card.innerText.split('\n')[0], bounds: card.getBoundingClientRect() }))
      .sort((first, second) => first.bounds.y - second.bounds.y || first.bounds.x - second.bounds.x)
      .map(({ title }) => title),
  );
}

function expectCardTitles(app, expectedTitles) {
  return expect.poll(() => readCardTitles(app)).toEqual(expectedTitles);
}

test.describe('library', { tag: '@tablet' }, () => {
  test('acceptance check 12: a notebook restored from the trash returns with its tags', async ({
    app,
    page,
  }) => {
    await app.createNotebook('design');
    await app.tapButton('Back');
    await chooseCardAction(app, 'Untitled design', 'Tags');
    await app.tapButton('New tag');
    await submitName(app, 'Tag name', 'exam');
    await app.tapButton('Close');
    await chooseCardAction(app, 'Untitled design', 'Delete');
    await expect(page.getByText('Create your first notebook')).toBeVisible();
    await app.restartApp();

    await app.tapButton('Trash', 'tab');
    await expect(page.getByText('30 days left')).toBeVisible();
    await app.tapButton('Restore Untitled design');
    await app.tapButton('Library', 'tab');

    await expect(app.getButton(/^Untitled design, .*tagged exam$/)).toBeVisible();
  });

  test('organizing notebooks in nested folders', async ({ app, page }) => {
    await test.step('create two nested folders and a notebook', async () => {
      for (const name of ['Year 2', 'Phisics']) {
        await app.tapButton('New');
        await app.tapButton('New folder');
        await submitName(app, 'Folder name', name);
        await app.tapButton(app.isTablet ? `Open ${name}` : `${name}, folder, 0 notebooks`);
      }
      await expect(page.getByText('This folder is empty')).toBeVisible();
      await app.createNotebook('design');
      await app.tapButton('Back');
    });

    await test.step('rename the folder and move it to the top level', async () => {
      await chooseFolderAction(app, 'Rename');
      await submitName(app, 'Folder name', 'Physics');
      await chooseFolderAction(app, 'Move');
      await app.tapButton('Move to Library');
      await app.tapButton('Back to Library');
      await app.tapButton('Physics, folder, 1 notebook');
    });

    await test.step('delete the folder, then undo', async () => {
      await chooseFolderAction(app, 'Delete folder');
      await expect(page.getByText('1 notebook inside it will move to Trash')).toBeVisible();
      await app.tapButton('Delete');
      await app.tapButton('Undo');
      await expectCardTitles(app, ['Untitled design']);
    });
  });

  test('finding a notebook by tag, kind, sort order and search', async ({ app, page }) => {
    await app.runDevCommand(SEED_COMMAND);

    await test.step('filter and sort', async () => {
      await app.tapButton('Filter by tag exam');
      await expectCardTitles(app, ['Entropy and heat', 'Linear algebra', 'Optics']);
      await app.tapButton('Show: All kinds');
      await app.tapButton('Study');
      await chooseCardAction(app, 'Optics', 'Rename');
      await submitName(app, 'Title', 'Applied optics');
      await app.tapButton('Sort by: Last edited');
      await app.tapButton('Title');
      await expectCardTitles(app, ['Applied optics', 'Entropy and heat']);
    });

    await test.step('search within the filters', async () => {
      await page.getByRole('searchbox').fill('semester');
      await expectCardTitles(app, ['Applied optics']);
      await page.getByRole('searchbox').fill('recipe');
      await expect(page.getByText('No results')).toBeVisible();
      await app.tapButton('Clear search and filters');
    });

    await test.step('rename one tag and delete another', async () => {
      await app.tapButton('Edit tags');
      await app.tapButton('Rename tag reading');
      await submitName(app, 'Tag name', 'books');
      await app.tapButton('Delete tag ideas');
      await app.tapButton('Close');
      await expect(app.getButton(/^Reading list, .*tagged books$/)).toBeVisible();
    });
  });

  test('duplicating a notebook, then moving and deleting a selection', async ({ app }) => {
    await app.runDevCommand(SEED_COMMAND);
    await app.tapButton(/^Semester 3, folder/);

    await test.step('duplicate', async () => {
      await chooseCardAction(app, 'Essay plan', 'Duplicate');
      await expectCardTitles(app, ['Essay plan copy', 'Essay plan']);
    });

    await test.step('move both', async () => {
      await app.tapButton('Select notebooks');
      await app.tapButton('Select all');
      await app.tapButton('Move');
      await app.tapButton('Move to Archive');
      await app.tapButton('Archive, folder, 2 notebooks');
    });

    await test.step('delete both, then undo', async () => {
      await chooseCardAction(app, 'Essay plan', 'Select');
      await app.tapButton(/^Essay plan copy/, 'checkbox');
      await expect(app.getButton('2 selected', 'heading')).toBeVisible();
      await app.tapButton('Delete');
      await app.tapButton('Undo');
      await expectCardTitles(app, ['Essay plan copy', 'Essay plan']);
    });
  });

  test('emptying the trash and reading Settings', async ({ app, page }) => {
    await app.runDevCommand(SEED_COMMAND);

    await test.step('delete one notebook now, then empty the trash', async () => {
      await app.tapButton('Trash', 'tab');
      await app.tapButton('Delete now: Old wireframes');
      await app.tapButton('Delete for good');
      await expect(page.getByTestId('trash-card')).toHaveCount(1);
      await app.tapButton('Empty Trash');
      await app.tapButton('Delete for good');
      await expect(page.getByText('Trash is empty')).toBeVisible();
    });

    await test.step('Settings shows storage, the version and the privacy page', async () => {
      await app.tapButton('Settings', 'tab');
      await expect(page.getByText(/^Notes\s[\d.]+\skB/)).toBeVisible();
      await expect(page.getByText(appConfig.expo.version)).toBeVisible();
      await app.tapButton('Privacy');
      await expect(page.getByText('Our server keeps no requests')).toBeVisible();
    });
  });
});
