import { test } from '../support/fixtures';

test('canvas notebook', async ({ app, page, saveScreenshot }) => {
  await app.runDevCommand('Add Rooftop garden ideas');
  await app.openNotebook('Rooftop garden ideas');
  await app.tapButton('Select');
  await app.tapOver(page.getByRole('img', { name: /^Sticky note: Wet soil/ }));
  await saveScreenshot('canvas-idea-map');

  await app.tapButton('Edit');
  await saveScreenshot('canvas-sticky-typing');
  await page.getByLabel('Sticky note text').fill('Wet soil is heavy, so weigh a full pot first. '.repeat(12));
  await saveScreenshot('canvas-sticky-overflow');
});

test('canvas tools', async ({ app, page, saveScreenshot }) => {
  const waitForSheetToClose = () =>
    page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  await app.createNotebook('canvas');
  await app.getButton('Insert').waitFor();
  for (const tool of ['Shape', 'Eraser']) {
    if (!(await app.getButton(tool).isVisible())) await app.tapButton('Insert');
    await app.tapButton(tool);
    await waitForSheetToClose();
    await app.tapButton(tool);
    await saveScreenshot(`canvas-${tool.toLowerCase()}-options`);
  }

  await app.tapButton('Insert');
  await saveScreenshot('canvas-insert');
  if (app.isTablet) await app.tapButton('Close');
  await app.tapButton('Text');
  await waitForSheetToClose();
  await app.dragFinger(await app.getEditorPoints([[-150, -100]]));
  await page.getByRole('textbox', { name: 'Text' }).fill('Questions for Thursday’s seminar on urban farming');
  await saveScreenshot('canvas-text-typing');
});
