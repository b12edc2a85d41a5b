import { expect, test } from './support/fixtures';
import { decodePoints } from '../model/ink/pointCodec';

const BOX = [
  [-70, -120],
  [70, -120],
  [70, -70],
  [-70, -70],
  [-70, -120],
];

async function linkArea(app, offsets, targetName) {
  await app.dragFinger(await app.getEditorPoints(offsets));
  await app.tapButton(targetName);
}

/** Sketches a button on "Frame 1" and links it to a new "Frame 2". */
async function createLinkedFrames(app) {
  await app.createNotebook('design');
  await app.dragFinger(await app.getEditorPoints(BOX));
  await app.tapButton('Link');
  await linkArea(app, [BOX[0], BOX[2]], 'New frame');
}

function getPlayingFrame(page, name) {
  return page.getByRole('img', { name: `Playing ${name}` });
}

test.describe('acceptance checks', { tag: '@tablet' }, () => {
  test('1: a fresh install is empty, and creating a design notebook adds one card', async ({ app, page }) => {
    await expect(page.getByText('Create your first notebook')).toBeVisible();

    await app.createNotebook('design');
    await app.tapButton('Back');

    await expect(page.getByTestId('notebook-card')).toHaveCount(1);
  });

  test('2: after a restart, tapping a hotspot in Play shows its target', async ({ app, page }) => {
    await createLinkedFrames(app);
    await app.restartApp();
    await app.openNotebook('Untitled design');
    await app.tapButton('Play');

    await app.tapOver(page.getByRole('link', { name: 'Go to Frame 2' }));

    await expect(getPlayingFrame(page, 'Frame 2')).toBeVisible();
    expect(await app.readRecords('stroke')).toHaveLength(1);
  });

  test('3: a missed tap highlights every hotspot for a moment', async ({ app, page }) => {
    await createLinkedFrames(app);
    await linkArea(
      app,
      [
        [-70, -200],
        [70, -160],
      ],
      'Frame 2',
    );
    await app.tapButton('Play');

    await app.tapOver(getPlayingFrame(page, 'Frame 1'));

    await expect(page.getByTestId('hotspot-flash')).toHaveCount(2);
    await expect(page.getByTestId('hotspot-flash')).toHaveCount(0);
  });

  test('4: deleting the target of 2 hotspots warns with their count and removes them', async ({
    app,
    page,
  }) => {
    await createLinkedFrames(app);
    await linkArea(
      app,
      [
        [-70, 0],
        [70, 50],
      ],
      'Frame 2',
    );
    await app.tapButton('Frame 2');
    await app.tapButton('Frame 2');

    await app.tapButton('Delete frame');
    await expect(page.getByText('2 links point to this frame')).toBeVisible();
    await app.tapButton('Delete');

    await expect.poll(() => app.readRecords('hotspot')).toEqual([]);
  });
});

test('a swipe to the right in Play returns to the previous frame', async ({ app, page }) => {
  await createLinkedFrames(app);
  await app.tapButton('Play');
  await app.tapOver(page.getByRole('link', { name: 'Go to Frame 2' }));
  await getPlayingFrame(page, 'Frame 2').waitFor();

  await app.dragFinger([
    { x: 10, y: 400 },
    { x: 200, y: 400 },
  ]);

  await expect(getPlayingFrame(page, 'Frame 1')).toBeVisible();
});

test('a pen stroke records its pressure', { tag: '@tablet-only' }, async ({ app }) => {
  await app.createNotebook('design');
  const [start, end] = await app.getEditorPoints([
    [-100, 0],
    [100, 0],
  ]);

  await app.dragPen([
    { ...start, pressure: 0.125 },
    { ...end, pressure: 1 },
  ]);

  const pressures = decodePoints((await app.readRecords('stroke'))[0].points).map((point) => point[2]);
  expect(pressures[0]).toBe(0.125);
  expect(pressures.at(-1)).toBeGreaterThan(0.8);
});

test('a pinch zooms the frame and leaves no mark', async ({ app, page }) => {
  await createLinkedFrames(app);
  await app.tapButton('Pen');
  const getLinkWidth = async () =>
    (await page.getByRole('img', { name: 'Link to Frame 2' }).boundingBox()).width;
  const fittedWidth = await getLinkWidth();

  await app.pinchFingers((await app.getEditorPoints([[0, 0]]))[0], 100, 200);

  await expect.poll(getLinkWidth).toBeCloseTo(fittedWidth * 2, 0);
  expect(await app.readRecords('stroke')).toHaveLength(1);
});
