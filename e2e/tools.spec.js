import { expect, test } from './support/fixtures';

const CIRCLE = Array.from({ length: 17 }, (_, step) => [
  60 * Math.cos((step * Math.PI) / 8),
  60 * Math.sin((step * Math.PI) / 8),
]);
/** The pause is the gesture under test. */
const HOLD_DURATION_MS = 900;

test('draw shapes, snap a stroke and erase part of it', async ({ app, page }) => {
  await app.createNotebook('design');

  await test.step('draw each shape', async () => {
    await app.tapButton('Shape');
    for (const [index, name] of ['Rectangle', 'Ellipse', 'Line', 'Arrow'].entries()) {
      await app.tapButton('Shape');
      await app.tapButton(name, 'radio');
      await app.dragFinger(
        await app.getEditorPoints([
          [-50, -250 + index * 40],
          [50, -220 + index * 40],
        ]),
      );
      await expect(page.getByRole('img', { name })).toBeAttached();
    }
  });

  await test.step('hold at the end of a circle to snap it', async () => {
    await app.tapButton('Pen');
    await app.dragFinger(await app.getEditorPoints(CIRCLE), {
      // The page's own timer cannot fire before the app's shorter one, however busy the page is.
      beforeLift: () =>
        page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), HOLD_DURATION_MS),
    });
    await expect(page.getByRole('img', { name: 'Ellipse' })).toHaveCount(2);
    expect(await app.readRecords('stroke')).toHaveLength(0);
  });

  await test.step('undo restores the ink', async () => {
    await app.tapButton('Undo');
    await expect.poll(() => app.readRecords('stroke')).toHaveLength(1);
  });

  await test.step('the precise eraser splits it', async () => {
    await app.tapButton('Eraser');
    await app.tapButton('Eraser');
    await app.tapButton('Precise', 'radio');
    await app.dragFinger(
      await app.getEditorPoints([
        [-90, 0],
        [-30, 0],
      ]),
    );
    await expect.poll(() => app.readRecords('stroke')).toHaveLength(2);
  });
});

test('type on a frame and keep the text', async ({ app, page }) => {
  const field = page.getByRole('textbox', { name: 'Text', exact: true });
  await app.createNotebook('design');

  await test.step('type in several scripts', async () => {
    await app.tapButton('Insert');
    await app.tapButton('Text');
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    await app.dragFinger(await app.getEditorPoints([[-90, -150]]));
    await expect(field).toBeFocused();
    await page.keyboard.insertText('Hello Привет 你好 مرحبا');
  });

  await test.step('restart without finishing', async () => {
    await app.restartApp();
    await app.openNotebook('Untitled design');
    await expect(page.getByRole('img', { name: 'Text: Hello Привет 你好 مرحبا' })).toBeVisible();
  });

  await test.step('edit it, and leave without finishing', async () => {
    await app.tapButton('Select');
    await app.dragFinger(await app.getEditorPoints([[-70, -150]]));
    await app.tapButton('Edit');
    await expect(field).toBeFocused();
    await page.keyboard.insertText('!');
    await app.tapButton('Back');
    expect(await app.readRecords('textBox')).toMatchObject([{ text: 'Hello Привет 你好 مرحبا!' }]);
  });
});
