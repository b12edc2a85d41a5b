import { signInAs } from '../support/cloud';
import { test } from '../support/fixtures';
import { closeSheet, getPins, getSourceField, sendToCloud, writeCode } from '../support/proDriver';
import { openSample } from '../support/prototypeDriver';

const SOURCE = `def slope(x):
    return 3 * x**2 - 3

# Where is the curve flat?
for x in range(-2, 3):
    if slope(x) == 0:
        print("flat")`;

test('mentor on frames', async ({ app, page, saveScreenshot }) => {
  await signInAs(app, 'pro');
  await openSample(app, 'Plant care app');
  await app.tapButton('Mentor');
  await saveScreenshot('mentor-intro');
  await sendToCloud(app, 'Critique frames');
  await page.getByText('3 questions to check').waitFor();
  await saveScreenshot('mentor-questions');
  await closeSheet(app);

  await getPins(app).nth(1).tap();
  await app.tapButton('Reply');
  await page.getByLabel('Your reply').fill('This is the first screen, so there is nowhere to go back to.');
  await saveScreenshot('mentor-reply');
  await closeSheet(app, 'Save reply');
  await saveScreenshot('mentor-callout');
  await app.tapButton('Checked');
  await app.tapButton('Mentor');
  await saveScreenshot('mentor-checked');
  await app.tapButton('Choose…', 'tab');
  await app.tapButton('Detail', 'checkbox');
  await saveScreenshot('mentor-picker');
});

test('mentor consent with missed taps', async ({ app, page, saveScreenshot }) => {
  await signInAs(app, 'pro');
  await openSample(app, 'Recipe app');
  await app.tapButton('Mentor');
  await app.tapButton('Critique frames');
  await page.getByText('Send this to the cloud?').waitFor();
  await saveScreenshot('mentor-consent');
});

test('code and the mentor on a canvas', async ({ app, page, saveScreenshot }) => {
  await signInAs(app, 'pro');
  await app.createNotebook('canvas');
  await app.tapButton('Mentor');
  await app.tapButton('Critique notes');
  await saveScreenshot('mentor-empty');
  await closeSheet(app);

  await writeCode(app, SOURCE);
  await saveScreenshot('code-editor');
  await sendToCloud(app, 'Run');
  await page.getByTestId('run-output').waitFor();
  await closeSheet(app, 'Done');
  await saveScreenshot('code-block');

  await app.tapButton('Edit');
  await getSourceField(app).fill(`${SOURCE}\nraise ValueError`);
  await saveScreenshot('code-stale');
  await sendToCloud(app, 'Run');
  await page.getByText('Failed · exit code 1').waitFor();
  await saveScreenshot('code-failed');
  await closeSheet(app, 'Done');

  await app.tapButton('Mentor');
  await sendToCloud(app, 'Critique notes');
  await page.getByRole('button', { name: /Which rule/ }).tap();
  await saveScreenshot('mentor-canvas');
});

test('mentor on study notes', async ({ app, page, saveScreenshot }) => {
  await signInAs(app, 'pro');
  await openSample(app, 'Thermodynamics');
  if (!app.isTablet) await app.tapButton('Page', 'tab');
  await app.tapButton('Mentor');
  await sendToCloud(app, 'Critique notes');
  await page.getByRole('button', { name: /Which rule/ }).tap();
  await saveScreenshot('mentor-study');
});
