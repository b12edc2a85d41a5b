import { expect, test } from './support/fixtures';
import { closeSheet } from './support/proDriver';

async function openFormulaEditor(app) {
  await app.createNotebook('canvas');
  await app.tapButton('Insert');
  await app.page.getByText('Formula', { exact: true }).tap();
  return app.page.getByRole('textbox', { name: 'LaTeX' });
}

test('a formula is typed, graphed and studied', async ({ app, page }) => {
  const sourceField = await openFormulaEditor(app);
  const graph = page.getByRole('img', { name: /^Graph for x/ });
  const initialGraphName = 'Graph for x from −3.12 to 3.12';

  await test.step('the focused field stays in view when the window shrinks below the sheet', async () => {
    const { width, height } = page.viewportSize();
    await sourceField.tap();
    await page.setViewportSize({ width, height: 220 });
    await expect(sourceField).toBeInViewport({ ratio: 0.9 });
    await page.setViewportSize({ width, height });
  });

  await test.step('type it with the keys', async () => {
    await sourceField.pressSequentially('f(x) = x');
    await app.tapButton('Power');
    await page.keyboard.type('3');
    await app.tapButton('Next part');
    await page.keyboard.type(' - 3x');
    await expect(
      page.getByTestId('formula-preview').getByRole('img', { name: 'f(x) = x^{3} - 3x' }),
    ).toBeVisible();
    await closeSheet(app, 'Add to page');
  });

  await test.step('show the graph on the page', async () => {
    await app.tapButton('Graph');
    await page.getByRole('switch', { name: 'Show on the page' }).tap();
    await expect(graph).toHaveAccessibleName(initialGraphName);
  });

  await test.step('trace the curve to its maximum', async () => {
    await app.dragFinger([await app.getPointIn(graph), await app.getPointIn(graph, 0.34, 0.4)]);
    await expect(page.getByTestId('trace-readout')).toHaveText('Local maximumx = −1, y = 2');
  });

  await test.step('pan, reset and zoom', async () => {
    await app.dragFinger([await app.getPointIn(graph, 0.1, 0.1), await app.getPointIn(graph, 0.4, 0.1)]);
    await expect(graph).toHaveAccessibleName(/from −4/);
    await app.tapButton('Reset view');
    await expect(graph).toHaveAccessibleName(initialGraphName);
    await app.pinchFingers(await app.getPointIn(graph), 60, 240);
    await expect(graph).toHaveAccessibleName(/from −[0-2]/);
  });

  await test.step('read the study after a restart', async () => {
    await app.restartApp();
    await page.getByTestId('notebook-card').tap();
    await app.tapButton('Select');
    await app.tapOver(page.getByRole('img', { name: /^Formula: f/ }));
    await app.tapButton('Study');
    await expect(page.getByLabel('Roots: −√3, 0, √3')).toBeVisible();
    await expect(page.getByTestId('sign-table').getByLabel('Decreasing')).toHaveCount(1);
    expect(await app.readRecords('formulaBlock')).toMatchObject([
      { showsGraph: true, studyResult: { yIntercept: 0 } },
    ]);
  });
});

test('each kind of mistake is explained and can be corrected', async ({ app, page }) => {
  const sourceField = await openFormulaEditor(app);

  await test.step('invalid LaTeX is saved as typed', async () => {
    await sourceField.fill('\\sqr{x}');
    await expect(page.getByRole('alert')).toContainText('Unknown command \\sqr.');
    await closeSheet(app, 'Add to page');
  });

  for (const [expectedMessage, nextSource] of [
    ['Check this formula', 'x^2 + y^2'],
    ['More than one variable', 'x^2 > 4'],
    ['This is an equation or inequality', 'cos(x)'],
  ]) {
    await test.step(expectedMessage, async () => {
      await app.tapButton('Study');
      await expect(page.getByRole('alert')).toContainText(expectedMessage);
      await app.tapButton('Edit formula');
      await sourceField.fill(nextSource);
      await closeSheet(app, 'Save');
    });
  }

  await app.tapButton('Study');
  await expect(page.getByLabel('Roots: x = π/2 + kπ')).toBeVisible();
});
