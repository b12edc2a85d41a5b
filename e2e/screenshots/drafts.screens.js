import { test } from '../support/fixtures';

test('text that was unsaved at a kill', async ({ app, page, saveScreenshot }) => {
  await app.createNotebook('canvas');
  await app.tapButton('Insert');
  await page.getByText('Formula', { exact: true }).last().tap();
  await page.getByRole('textbox', { name: 'LaTeX' }).fill('\\int_0^1 x^2\\,dx');

  await app.restartApp();
  await app.openNotebook('Untitled canvas');
  await app.getButton('Resume unsaved formula').waitFor();
  await saveScreenshot('drafts-unsaved');

  await app.tapButton('Resume unsaved formula');
  await saveScreenshot('drafts-resumed');
});
