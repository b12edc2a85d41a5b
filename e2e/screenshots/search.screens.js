import { expect, test } from '../support/fixtures';

test('search', async ({ app, page, saveScreenshot }) => {
  const progressText = page.getByText(/^Still looking/);
  await app.runDevCommand('Add Thermodynamics');
  await app.runDevCommand('Add Plant biology');
  await page.getByRole('searchbox').fill('heat');
  await progressText.waitFor();
  await expect(progressText).toBeHidden({ timeout: 90_000 });
  await saveScreenshot('search-results');
  await page.getByRole('searchbox').fill('secnod law');
  await saveScreenshot('search-typo');
  await page.getByRole('searchbox').fill('thermo');
  await saveScreenshot('search-title');
  await page.getByRole('searchbox').fill('need');
  await app.tapButton(/Handwriting · Page 1$/);
  await app.getButton('Delete').waitFor();
  await saveScreenshot('search-opened-handwriting');

  await app.runDevCommand('Fail text recognition');
  await app.tapButton('Delete');
  await app.tapButton('Back');
  await page.getByRole('searchbox').fill('volcano');
  await app.getButton('Try again').waitFor();
  await saveScreenshot('search-incomplete');
});
