import { expect, test } from './support/fixtures';
import { followLink, getPlayingFrame, openSample } from './support/prototypeDriver';
import { compareByOrder } from '../model/records/ordering';

const LASSO_LOOP = [
  [-100, -60],
  [100, -60],
  [100, 60],
  [-100, 60],
  [-100, -55],
];

async function dragInEditor(app, offsets) {
  await app.dragFinger(await app.getEditorPoints(offsets));
}

function getLink({ page }, targetName) {
  return page.getByRole('img', { name: `Link to ${targetName}`, exact: true });
}

function expectOpenFrame({ page }, name) {
  return expect(page.getByText(new RegExp(`^${name} · \\d+ of`))).toBeVisible();
}

function tapRow({ page }, titlePattern) {
  return page.getByRole('button', { name: titlePattern }).tap();
}

async function readFrameNames(app) {
  return (await app.readRecords('frame')).sort(compareByOrder).map(({ name }) => name);
}

/** With the Link tool active, links the area between `offsets` to a new frame called `name`. */
async function linkToNewFrame(app, offsets, name) {
  await dragInEditor(app, offsets);
  await app.page.getByLabel('Find a frame, or name a new one').fill(name);
  await app.tapButton('New frame');
  await getLink(app, name).waitFor();
}

/** Drags the selection by `[dx, dy]` from `fraction` of the way along its diagonal: 0.5 moves it, 1 resizes it. */
async function dragSelection(app, fraction, [dx, dy]) {
  const start = await app.getPointIn(app.page.getByTestId('selection-outline'), fraction, fraction);
  await app.dragFinger([start, { x: start.x + dx, y: start.y + dy }]);
}

test('a selection is moved, resized, recoloured, duplicated and deleted', async ({ app }) => {
  const readStroke = async () => (await app.readRecords('stroke'))[0];
  await app.createNotebook('design');
  await dragInEditor(app, [
    [-50, -30],
    [50, 30],
  ]);
  const { bounds: initialBounds } = await readStroke();
  await app.tapButton('Select');
  await dragInEditor(app, LASSO_LOOP);

  await test.step('move', async () => {
    await dragSelection(app, 0.5, [0, -80]);
    expect((await readStroke()).bounds.y).toBeLessThan(initialBounds.y - 80);
  });
  await test.step('resize', async () => {
    await dragSelection(app, 1, [50, 30]);
    expect((await readStroke()).bounds.w).toBeGreaterThan(initialBounds.w * 1.4);
  });
  await test.step('recolour', async () => {
    await app.tapButton('Colour');
    await app.page.getByLabel('Red', { exact: true }).tap();
    await expect.poll(readStroke).toMatchObject({ color: 'red' });
  });
  await test.step('duplicate, then delete the duplicate', async () => {
    await app.tapButton('Duplicate');
    await expect.poll(() => app.readRecords('stroke')).toHaveLength(2);
    await app.tapButton('Delete');
    await expect.poll(() => app.readRecords('stroke')).toHaveLength(1);
  });
});

test('a copied tab bar brings the links that are valid where it is pasted', async ({ app }) => {
  async function pasteClipboard() {
    await app.tapButton('Insert');
    await app.tapButton('Paste');
  }
  await app.createNotebook('design');
  await dragInEditor(app, [
    [-80, -30],
    [80, -30],
  ]);
  await app.tapButton('Link');
  await linkToNewFrame(
    app,
    [
      [-70, -20],
      [-10, 20],
    ],
    'Search',
  );
  await linkToNewFrame(
    app,
    [
      [10, -20],
      [70, 20],
    ],
    'Profile',
  );
  const originalBox = await getLink(app, 'Profile').boundingBox();
  await app.tapButton('Select');
  await dragInEditor(app, LASSO_LOOP);
  await app.tapButton('Copy');

  await test.step('on another frame it lines up, without the link to that frame', async () => {
    await app.tapButton('Search');
    await pasteClipboard();
    await expect.poll(() => getLink(app, 'Profile').boundingBox()).toEqual(originalBox);
    await expect(getLink(app, 'Search')).toHaveCount(0);
    expect(await app.readRecords('stroke')).toHaveLength(2);
  });
  await test.step('cut and pasted into another notebook, it has no links', async () => {
    await app.tapButton('Cut');
    await expect.poll(() => app.readRecords('stroke')).toHaveLength(1);
    await app.tapButton('Back');
    await app.createNotebook('design');
    await pasteClipboard();
    await expect.poll(() => app.readRecords('stroke')).toHaveLength(2);
    expect(await app.readRecords('hotspot')).toHaveLength(2);
  });
});

test('frames are duplicated, renamed and reordered by drag', { tag: '@tablet' }, async ({ app, page }) => {
  await openSample(app, 'Plant care app');

  await test.step('a duplicate has the links of its source', async () => {
    await app.tapButton('Home, start frame');
    await app.tapButton('Duplicate frame');
    await expectOpenFrame(app, 'Home copy');
    await expect(getLink(app, 'Detail')).toBeVisible();
  });
  await test.step('rename', async () => {
    await app.tapButton('Home copy');
    await app.tapButton('Rename');
    await page.getByLabel('Name', { exact: true }).fill('Empty');
    await app.tapButton('Save');
    await expectOpenFrame(app, 'Empty');
  });
  await test.step('reorder', async () => {
    await app.chooseAction('All frames');
    await app.dragTile('Empty', 'Add', 0.7);
    await expect.poll(() => readFrameNames(app)).toEqual(['Home', 'Detail', 'Add', 'Empty', 'Done']);
  });
});

test('a link is moved, resized, retargeted and deleted within the rules', async ({ app }) => {
  const readHotspot = async () => (await app.readRecords('hotspot'))[0];
  await app.createNotebook('design');
  await app.tapButton('Link');
  await linkToNewFrame(
    app,
    [
      [-50, -30],
      [50, 30],
    ],
    'Detail',
  );
  await app.tapOver(getLink(app, 'Detail'));

  await test.step('it stops at the edge of its frame', async () => {
    await dragSelection(app, 0.5, [-170, 0]);
    await expect.poll(readHotspot).toMatchObject({ bounds: { x: 0 } });
  });
  await test.step('it shrinks no further than 24×24', async () => {
    await dragSelection(app, 1, [-130, -90]);
    await expect.poll(readHotspot).toMatchObject({ bounds: { w: 24, h: 24 } });
  });
  await test.step('it gets another target and transition', async () => {
    await app.tapButton('Edit link');
    await app.tapButton('Fade', 'tab');
    await app.tapButton('Copy of this');
    await expect(getLink(app, 'Frame 1 copy')).toBeVisible();
    expect(await readHotspot()).toMatchObject({ transition: 'fade' });
    await app.tapButton('Play');
    await followLink(app, 'Frame 1 copy');
    await app.tapButton('Close prototype');
  });
  await test.step('delete', async () => {
    await app.tapButton('Delete');
    await expect(getLink(app, 'Frame 1 copy')).toHaveCount(0);
  });
});

test('the topmost of overlapping links wins, and the flow map opens the covered one', async ({ app }) => {
  await app.createNotebook('design');
  await app.tapButton('Link');
  await linkToNewFrame(
    app,
    [
      [-30, -20],
      [30, 20],
    ],
    'Lower',
  );
  await linkToNewFrame(
    app,
    [
      [-70, -50],
      [70, 50],
    ],
    'Upper',
  );
  await app.tapButton('Play');
  await followLink(app, 'Lower', 'Upper');
  await app.tapButton('Close prototype');

  await app.tapButton('Flow map');
  await tapRow(app, /Links overlap on Frame 1/);
  await app.tapButton('Bring to front');

  await app.tapButton('Play');
  await followLink(app, 'Lower');
});

test('the flow map of 25 frames pans, zooms and opens each problem', async ({ app, page }) => {
  await openSample(app, 'Recipe app');
  await app.tapButton('Flow map');
  const getHomeBox = () => app.getButton('Edit Home').boundingBox();
  const initialBox = await getHomeBox();

  await test.step('pan and zoom', async () => {
    // Beside the frames, where a delay before the first move cannot become a long press.
    const start = await app.getPointIn(page.getByTestId('flow-map'), 0.1, 0.3);
    await app.dragFinger([start, { ...start, y: start.y - 120 }]);
    await expect.poll(async () => (await getHomeBox()).y).toBeLessThan(initialBox.y - 30);
    await app.pinchFingers(await app.getPointIn(app.getButton('Edit Home')), 80, 200);
    await expect.poll(async () => (await getHomeBox()).width).toBeGreaterThan(initialBox.width * 1.2);
    await app.tapButton('Fit to screen');
  });
  await test.step('a tap edits the frame', async () => {
    await app.tapButton('Edit Payment');
    await expectOpenFrame(app, 'Payment');
    await expect(app.getButton('Payment')).toBeInViewport();
  });
  await test.step('an unreachable frame opens', async () => {
    await app.tapButton('Flow map');
    await tapRow(app, /Meal plan can’t be reached/);
    await expectOpenFrame(app, 'Meal plan');
  });
  await test.step('a dead end opens, and stops being one when marked as an ending', async () => {
    await app.tapButton('Flow map');
    await tapRow(app, /Ordered has no way out/);
    await app.tapButton('Ordered');
    await tapRow(app, /Mark as an ending/);
    await app.tapButton('Flow map');
    await expect(page.getByText('Meal plan can’t be reached')).toBeVisible();
    await expect(page.getByText('Ordered has no way out')).toHaveCount(0);
  });
});

test('Play follows Back links, restarts, and starts from any frame', async ({ app }) => {
  await openSample(app, 'Recipe app');
  await app.tapButton('Play');
  await expect(getPlayingFrame(app, 'Welcome')).toBeVisible();

  await test.step('Back returns to whichever frame came before', async () => {
    for (const name of ['Home', 'Search', 'Results']) await followLink(app, name);
    await followLink(app, 'the previous frame', 'Search');
    for (const name of ['Filters', 'Results']) await followLink(app, name);
    await followLink(app, 'the previous frame', 'Filters');
  });
  await test.step('restart', async () => {
    await app.tapButton('Restart');
    await expect(getPlayingFrame(app, 'Welcome')).toBeVisible();
  });
  await test.step('play from here', async () => {
    await app.tapButton('Close prototype');
    await app.tapButton('Ramen');
    await app.tapButton('Ramen');
    await app.tapButton('Play from here');
    await expect(getPlayingFrame(app, 'Ramen')).toBeVisible();
  });
});
