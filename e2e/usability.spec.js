import { expect, test } from './support/fixtures';
import { followLink, getPlayingFrame, getPlayLink, openSample } from './support/prototypeDriver';

const FRAME_SIZE = { width: 390, height: 844 };
/** The unlinked "Basil" row of Home, in frame coordinates. */
const MISS_POINT = { x: 260, y: 420 };

/** Starts a run in a window of `windowSize`, and taps `MISS_POINT` of the frame that Play fits into it. */
async function startRunWithMiss(app, windowSize) {
  const { width, height } = windowSize;
  const scale = Math.min(width / FRAME_SIZE.width, height / FRAME_SIZE.height);
  await app.page.setViewportSize(windowSize);
  await expect(app.page.getByRole('heading', { name: 'Water the monstera' })).toBeVisible();
  await app.tapButton('Start');
  await getPlayingFrame(app, 'Home').waitFor();
  await app.page.touchscreen.tap(
    width / 2 + (MISS_POINT.x - FRAME_SIZE.width / 2) * scale,
    height / 2 + (MISS_POINT.y - FRAME_SIZE.height / 2) * scale,
  );
}

async function reachGoal(app) {
  await followLink(app, 'Detail');
  await app.tapOver(getPlayLink(app, 'Done'));
  await expect(app.page.getByText('Task complete')).toBeVisible();
}

/** Returns the center of each miss mark on the picture of Home, in frame coordinates. */
async function readMissMarks(app) {
  const picture = app.getButton('Edit Home');
  const { x, y, height } = await picture.boundingBox();
  const marks = await picture.locator('path[stroke-width="4"]').all();
  const centers = await Promise.all(marks.map((mark) => app.getPointIn(mark)));
  const scale = height / FRAME_SIZE.height;
  return centers.map((center) => ({ x: (center.x - x) / scale, y: (center.y - y) / scale }));
}

test('three runs on different screen sizes, one abandoned, give the right results', async ({ app, page }) => {
  await openSample(app, 'Plant care app');
  await app.tapButton('More');
  await app.tapButton('Run a test');
  await page.getByLabel('Task', { exact: true }).fill('Water the monstera');
  await page.getByRole('button', { name: /Goal frame/ }).tap();
  await app.tapButton('Done');
  await app.tapButton('Start test');

  await test.step('a participant on a tablet reaches the goal', async () => {
    await startRunWithMiss(app, { width: 820, height: 1180 });
    await reachGoal(app);
    await app.tapButton('Next participant');
  });
  await test.step('one on a small phone gets no flash, and only a long press ends the run', async () => {
    await startRunWithMiss(app, { width: 375, height: 667 });
    await app.tapButton('End this run');
    expect(await page.getByTestId('hotspot-flash').count()).toBe(0);
    await expect(page.getByText('Hold the close button to end this run.')).toBeVisible();
    await app.dragFinger([await app.getPointIn(app.getButton('End this run'))], {
      beforeLift: () => page.getByText('Run ended').waitFor(),
    });
    await app.tapButton('Next participant');
  });
  await test.step('one on a phone of the frame’s size reaches the goal', async () => {
    await startRunWithMiss(app, FRAME_SIZE);
    await reachGoal(app);
  });
  await test.step('the counts are right after a restart', async () => {
    await app.restartApp();
    await app.openNotebook('Plant care app');
    await app.tapButton('More');
    await app.tapButton('Test results');
    await expect(page.getByLabel('2 of 3 reached the goal')).toBeVisible();
    await expect(page.getByLabel('3 missed taps')).toBeVisible();
    await expect(page.getByLabel('1 run stopped on Home')).toBeVisible();
  });
  await test.step('each miss is drawn on the spot that was tapped', async () => {
    const distances = (await readMissMarks(app)).map(({ x, y }) =>
      Math.hypot(x - MISS_POINT.x, y - MISS_POINT.y),
    );
    expect(distances).toHaveLength(3);
    expect(Math.max(...distances)).toBeLessThan(2);
  });
  await test.step('the cluster of misses becomes a link', async () => {
    await page.getByRole('button', { name: /Add a link here/ }).tap();
    await app.tapButton('Detail');
    await expect(page.getByText('Now links to Detail')).toBeVisible();
  });
  await test.step('deleting the abandoned run updates the counts', async () => {
    await app.tapButton('Delete run 2');
    await expect(page.getByLabel('2 of 2 reached the goal')).toBeVisible();
  });
});
