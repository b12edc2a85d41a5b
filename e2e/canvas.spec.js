import { expect, test } from './support/fixtures';

function getSticky(page, text) {
  return page.getByRole('img', { name: `Sticky note: ${text}`, exact: true });
}

async function addSticky(app, text, colorLabel) {
  await app.tapButton('Insert');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sticky note' }).tap();
  await expect(app.page.getByLabel('Sticky note text')).toBeFocused();
  await app.page.keyboard.insertText(text);
  await expect(app.page.getByText(`${text.length}/500`)).toBeVisible();
  await app.tapButton(colorLabel, 'radio');
  await app.tapButton('Done');
  await expect(app.getButton('Edit')).toBeVisible();
}

async function dragBy(app, start, [dx, dy]) {
  await app.dragFinger([start, { x: start.x + dx, y: start.y + dy }]);
}

test('connect two sticky notes', { tag: '@tablet' }, async ({ app, page }) => {
  const [cause, effect] = ['Cause', 'Effect'].map((text) => getSticky(page, text));
  const connector = page.getByRole('img', {
    name: 'Connector from Sticky note: Cause to Sticky note: Effect',
  });
  const getHeight = async (locator) => Math.round((await locator.boundingBox()).height);
  await app.createNotebook('canvas');

  await test.step('add two notes', async () => {
    await addSticky(app, 'Cause', 'Green');
    await dragBy(app, await app.getPointIn(cause), [-60, -220]);
    await addSticky(app, 'Effect', 'Pink');
    expect(await app.readRecords('sticky')).toMatchObject([{ color: 'green' }, { color: 'pink' }]);
  });

  await test.step('resize one', async () => {
    const height = await getHeight(effect);
    await dragBy(app, await app.getPointIn(effect, 1, 1), [30, -40]);
    await expect.poll(() => getHeight(effect)).toBe(height - 40);
  });

  await test.step('connect them', async () => {
    await app.tapButton('Connector');
    await app.dragFinger([await app.getPointIn(cause), await app.getPointIn(effect)]);
    await expect(connector).toBeVisible();
  });

  await test.step('the connector follows a moved note', async () => {
    const height = await getHeight(connector);
    await app.tapButton('Select');
    await app.tapOver(effect);
    await expect(app.getButton('Edit')).toBeVisible();
    await dragBy(app, await app.getPointIn(effect), [0, 100]);
    await expect.poll(() => getHeight(connector)).toBe(height + 100);
  });

  await test.step('it goes and comes back with the note', async () => {
    await app.tapButton('Delete');
    await expect(connector).toHaveCount(0);
    await app.tapButton('Undo');
    await expect(connector).toBeVisible();
  });
});

test('zoom to both limits and fit to content', async ({ app, page }) => {
  const zoomLabel = page.getByTestId('zoom-label');
  await app.createNotebook('canvas');
  await expect(zoomLabel).toHaveValue('Canvas · 100%');
  await addSticky(app, 'Find me', 'Blue');
  const [center] = await app.getEditorPoints([[0, 200]]);

  await app.pinchFingers(center, 30, 340);
  await expect(zoomLabel).toHaveValue('Canvas · 800%');
  await expect(getSticky(page, 'Find me')).not.toBeInViewport();

  await app.pinchFingers(center, 340, 30);
  await app.pinchFingers(center, 340, 30);
  await expect(zoomLabel).toHaveValue('Canvas · 10%');

  await app.getButton('More').click();
  await app.tapButton('Fit to content');
  await expect(zoomLabel).toHaveValue('Canvas · 100%');
  await expect(getSticky(page, 'Find me')).toBeInViewport({ ratio: 0.99 });
});
