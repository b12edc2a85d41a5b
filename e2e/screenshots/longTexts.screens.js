import { test } from '../support/fixtures';

/** Each text has the maximum length of its field. */
const LONGEST_TEXTS = {
  title:
    'Watering reminders and light measurements for the shared greenhouse of the Department of Botany, after the second review',
  folderName: 'Human-computer interaction and prototyping, summer term 2027',
  frameName: 'Overview of every plant that needs watering before Wednesday',
  tagNames: ['questions for the oral defence', 'Donaudampfschifffahrtskapitäne'],
};

/** Adds the design sample with `LONGEST_TEXTS`, inside a folder and its subfolder of the same name. */
async function addLongTextSample(app) {
  await app.page.evaluate(async ({ title, folderName, frameName, tagNames }) => {
    const { services, runCommand } = window.nibfolioDev;
    const { library, sessions } = services;
    const { id } = await runCommand('Add Plant care app');
    const folder = library.createFolder({ name: folderName });
    library.createFolder({ name: folderName, parentId: folder.id });
    const tagIds = tagNames.map((name) => library.createTag(name).id);
    library.updateRecord(id, { title, folderId: folder.id, tagIds });

    const { opening, release } = sessions.acquireSession(id);
    const session = await opening;
    for (const frame of session.getRecords('frame')) session.updateRecord(frame.id, { name: frameName });
    release();
  }, LONGEST_TEXTS);
}

test.beforeEach(async ({ app }) => {
  await addLongTextSample(app);
  await app.tapButton(/^Human-computer.*, folder/);
});

test('longest texts in the Library and the Trash', async ({ app, saveScreenshot }) => {
  const menuButtonName = `Options for ${LONGEST_TEXTS.title}`;
  await saveScreenshot('long-folder');
  for (const action of ['Move', 'Tags']) {
    await app.tapButton(menuButtonName);
    await app.tapButton(action);
    await saveScreenshot(`long-${action.toLowerCase()}`);
    await app.tapButton('Close');
  }

  await app.tapButton(menuButtonName);
  await app.tapButton('Delete');
  await app.tapButton('Trash', 'tab');
  await saveScreenshot('long-trash');
});

test('longest texts in a design notebook', async ({ app, saveScreenshot }) => {
  await app.openNotebook(LONGEST_TEXTS.title);
  await saveScreenshot('long-design');
  await app.tapButton('More');
  await saveScreenshot('long-design-menu');
  await app.tapButton('Rename notebook');
  await saveScreenshot('long-rename');
  await app.tapButton('Cancel');
  await app.tapButton('Flow map');
  await saveScreenshot('long-flow');
});
