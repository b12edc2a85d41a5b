import { test } from '../support/fixtures';
import { followLink, getPlayLink, openSample } from '../support/prototypeDriver';

test('usability test', async ({ app, page, saveScreenshot }) => {
  await openSample(app, 'Recipe app');
  await app.tapButton('More');
  await app.tapButton('Test results');
  await saveScreenshot('usability-results');
  await app.getButton('Delete all runs of this task').scrollIntoViewIfNeeded();
  await saveScreenshot('usability-runs');

  await app.tapButton('New test');
  await page.getByLabel('Task', { exact: true }).fill('Find out how long the tacos take to make');
  await page.getByRole('button', { name: /Goal frame/ }).tap();
  await saveScreenshot('usability-goal');
  await app.tapButton('Tacos');
  await saveScreenshot('usability-setup');

  await app.tapButton('Start test');
  await saveScreenshot('usability-task');

  await app.tapButton('Start');
  await followLink(app, 'Home');
  await saveScreenshot('usability-playing');

  await app.tapOver(getPlayLink(app, 'Tacos'));
  await app.getButton('Next participant').waitFor();
  await saveScreenshot('usability-thanks');
});
