import { fetchCreditsLeft, recordCloudRequests, signInAs } from './support/cloud';
import { expect, test } from './support/fixtures';
import { closeSheet, getPins, getSourceField, sendToCloud, writeCode } from './support/proDriver';
import { getPlayingFrame, openSample } from './support/prototypeDriver';

async function readPinBoxes(app) {
  return Promise.all((await getPins(app).all()).map((pin) => pin.boundingBox()));
}

function isOverlapping(first, second) {
  return Math.abs(first.x - second.x) < first.width - 1 && Math.abs(first.y - second.y) < first.height - 1;
}

test('acceptance 9: a critique pins questions, draws nothing, and can be hidden', async ({ app, page }) => {
  await signInAs(app, 'pro');
  await openSample(app, 'Plant care app');
  const expectedStrokes = await app.readRecords('stroke');
  await app.tapButton('Mentor');
  await app.tapButton('All 4 frames', 'tab');

  await test.step('a reply with strokes is rejected and not charged', async () => {
    await app.runDevCommand('OpenAI: critique with strokes');
    await sendToCloud(app, 'Critique frames');
    await expect(page.getByText('The answer wasn’t usable')).toBeVisible();
    expect(await fetchCreditsLeft(app)).toBe(900);
  });
  await test.step('a good reply costs 3 credits and adds no stroke', async () => {
    await app.runDevCommand('OpenAI: normal');
    await sendToCloud(app, 'Retry');
    await expect(page.getByRole('heading', { name: '4 questions to check' })).toBeVisible();
    expect(await fetchCreditsLeft(app)).toBe(897);
    expect(await app.readRecords('stroke')).toEqual(expectedStrokes);
  });
  await test.step('each pin is on its own frame', async () => {
    await closeSheet(app, /How does someone get back/);
    await expect(page.getByText('Detail · 2 of 4')).toBeVisible();
    await expect(getPins(app)).toHaveAccessibleName(/^Mentor question 2: .*How does someone get back/);
    await app.tapButton('Next question');
    await expect(page.getByText('Add · 3 of 4')).toBeVisible();
    await expect(getPins(app)).toHaveAccessibleName(/^Mentor question 3:/);
  });
  await test.step('Play has no pins', async () => {
    await app.tapButton('Play');
    await getPlayingFrame(app, 'Home').waitFor();
    await expect(getPins(app)).toHaveCount(0);
    await app.tapButton('Close prototype');
  });
  await test.step('hiding is remembered and deletes nothing', async () => {
    await app.tapButton('Mentor');
    await app.tapButton('Hide mentor notes', 'switch');
    await closeSheet(app);
    await expect(getPins(app)).toHaveCount(0);
    await app.restartApp();
    await app.openNotebook('Plant care app');
    await app.tapButton('Mentor');
    await expect(app.getButton('Hide mentor notes', 'switch')).toBeChecked();
    await expect(page.getByRole('heading', { name: '4 questions to check' })).toBeVisible();
  });
});

test('pins on a canvas keep their size and stay apart when zoomed out', async ({ app, page }) => {
  await signInAs(app, 'trial');
  await app.createNotebook('canvas');
  await app.dragFinger(
    await app.getEditorPoints([
      [-60, -60],
      [60, 60],
    ]),
  );
  await app.tapButton('Mentor');
  await sendToCloud(app, 'Critique notes');
  await page.getByRole('heading', { name: '3 questions to check' }).waitFor();
  await closeSheet(app);
  const [{ width: expectedWidth }] = await readPinBoxes(app);

  for (const expectedLabel of ['Canvas · 50%', 'Canvas · 25%']) {
    await app.tapButton('More');
    await closeSheet(app, 'Zoom out');
    await expect(page.getByTestId('zoom-label')).toHaveValue(expectedLabel);
  }

  const boxes = await readPinBoxes(app);
  expect(boxes.map(({ width }) => width)).toEqual(Array(3).fill(expect.closeTo(expectedWidth, 1)));
  expect(
    boxes.filter((box, index) => boxes.slice(0, index).some((other) => isOverlapping(box, other))),
  ).toEqual([]);
});

test('code is typed, run, changed and run again', async ({ app, page }) => {
  const requests = recordCloudRequests(page);
  const output = page.getByTestId('run-output');
  await signInAs(app, 'pro');
  await app.createNotebook('canvas');

  await test.step('the keys and the keyboard write indented code with plain quotes', async () => {
    await writeCode(app, 'if ready:');
    await page.keyboard.type('\nprint');
    await app.tapButton('Round brackets');
    await page.keyboard.type('“go”');
    await expect(getSourceField(app)).toHaveValue('if ready:\n    print("go")');
  });
  await test.step('a sandbox failure is not charged', async () => {
    await app.runDevCommand('OpenAI: sandbox failure');
    await sendToCloud(app, 'Run');
    await expect(page.getByText('Your code couldn’t be run')).toBeVisible();
    expect(await fetchCreditsLeft(app)).toBe(900);
  });
  await test.step('a run shows the output of the unchanged source', async () => {
    await app.runDevCommand('OpenAI: normal');
    await sendToCloud(app, 'Retry');
    await expect(output).toContainText(/exit code 0.*\ngo$/s);
    expect(requests.at(-1).payload.source).toBe('if ready:\n    print("go")');
  });
  await test.step('an edit makes it stale, and an endless loop is a result', async () => {
    await getSourceField(app).fill('while True: pass');
    await expect(output).toContainText('Out of date');
    await sendToCloud(app, 'Run');
    await expect(output).toContainText('Stopped at the time limit');
  });
  await test.step('the block and its result survive a restart', async () => {
    await closeSheet(app, 'Done');
    await app.restartApp();
    expect(await app.readRecords('codeBlock')).toMatchObject([
      { source: 'while True: pass', lastRun: { isTimedOut: true } },
    ]);
  });
});

test('a Plus user gets the paywall for all four Pro features, and nothing is sent', async ({ app, page }) => {
  async function closePaywall(expectedHeading) {
    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
    await closeSheet(app, 'Close', 1);
  }
  const requests = recordCloudRequests(page);
  await signInAs(app, 'plus');
  await openSample(app, 'Calculus, week 6');

  await test.step('the mentor', async () => {
    await app.tapButton('Mentor');
    await app.tapButton('Critique notes');
    await closePaywall(/^A mentor that asks/);
    await closeSheet(app);
  });
  await test.step('the explanation', async () => {
    await app.tapButton('Select');
    await app.tapOver(page.getByRole('img', { name: /^Formula: f/ }).first());
    await app.tapButton('Study');
    await app.tapButton('Explain the steps');
    await closePaywall(/^See the steps/);
    await closeSheet(app);
  });
  await test.step('web search', async () => {
    await app.tapButton('Ask');
    await app.tapButton('Search web', 'switch');
    await closePaywall(/^Answers from the web/);
    await expect(app.getButton('Search web', 'switch')).not.toBeChecked();
    await closeSheet(app);
  });
  await test.step('a code run', async () => {
    await writeCode(app, 'print(1)');
    await app.tapButton('Run');
    await closePaywall(/^Run your code/);
  });

  expect(requests).toEqual([]);
});
