import { test } from '../support/fixtures';

test('formulas', async ({ app, page, saveScreenshot }) => {
  async function closeSheet() {
    await app.tapButton('Close');
    await page.locator('[role=dialog]').waitFor({ state: 'detached' });
  }
  async function showStudy(formulaName, screenshotName) {
    await app.tapOver(page.getByRole('img', { name: formulaName }).first());
    await app.tapButton('Study');
    await saveScreenshot(screenshotName);
  }

  await app.runDevCommand('Add Calculus, week 6');
  await app.openNotebook('Calculus, week 6');
  await app.tapButton('Select');
  await showStudy(/^Formula: y/, 'formulas-study-periodic');
  await closeSheet();
  await showStudy(/^Formula: g/, 'formulas-study-rational');
  await page.getByText('Worked out on this device').scrollIntoViewIfNeeded();
  await saveScreenshot('formulas-sign-table');
  await closeSheet();
  await showStudy(/^Formula: f/, 'formulas-study');
  await closeSheet();

  await saveScreenshot('formulas-page');

  await app.tapButton('Graph');
  await page.getByRole('img', { name: /^Graph for/ }).tap({ position: { x: 118, y: 100 } });
  await saveScreenshot('formulas-graph');
  await closeSheet();

  await app.tapButton('Edit');
  await saveScreenshot('formulas-editor');
  await page.getByRole('textbox', { name: 'LaTeX' }).fill('f(x) = \\sqr{x} + 1');
  await saveScreenshot('formulas-editor-invalid');
  await app.tapButton('Close');
  await saveScreenshot('formulas-discard');
  await app.tapButton('Keep editing');
  await app.tapButton('Save');
  await app.tapButton('Study');
  await saveScreenshot('formulas-study-invalid');

  for (const [name, source] of [
    ['root', '√x²'],
    ['list', '1/(x^2-x), x≠0,1'],
    ['pieces', 'x^2, x<0\nx, x≥0'],
  ]) {
    await app.tapButton('Edit formula');
    await page.getByRole('textbox', { name: 'LaTeX' }).fill(source);
    await app.tapButton('Save');
    await app.tapButton('Study');
    await saveScreenshot(`formulas-study-ambiguous-${name}`);
  }
});

test('unsaved formula', async ({ app, page, saveScreenshot }) => {
  await app.createNotebook('canvas');
  if (!(await app.getButton('Formula').isVisible())) await app.tapButton('Insert');
  await app.tapButton('Formula');
  await page.getByRole('textbox', { name: 'LaTeX' }).fill('f(x) = x^3 - 3x');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('x^3 - 3x'));

  await app.restartApp();
  await app.tapButton(/^Untitled canvas/);
  await app.getButton('Resume unsaved formula').waitFor();
  await saveScreenshot('formulas-unsaved');
});
