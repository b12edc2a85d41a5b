import { screen } from '@testing-library/react-native';

import { countPixels } from '../../../test/countPixels';
import {
  askCloud,
  getLastPayload,
  LARGE_SCAN,
  renderAskSheet,
  renderCanvas,
} from '../../../test/drivers/askDriver';
import { pressButton } from '../../../test/drivers/renderApp';

const isRed = ([red, green]) => red - green > 40;
const isBlue = ([red, , blue]) => blue - red > 40;

describe('what is sent', () => {
  test('has no pixel from outside the lasso, even within its bounding box', async () => {
    const app = await renderCanvas({
      items: [
        [
          'stroke',
          {
            color: 'blue',
            positions: [
              [40, 40],
              [80, 40],
            ],
          },
        ],
        [
          'stroke',
          {
            color: 'red',
            positions: [
              [120, 140],
              [150, 140],
            ],
          },
        ],
      ],
    });
    await app.dragPointer([
      [20, 20],
      [160, 20],
      [20, 160],
    ]);
    await pressButton('Ask');

    await askCloud();

    const [image] = getLastPayload(app, 'ask').images;
    expect(countPixels(image, isBlue)).toBeGreaterThan(0);
    expect(countPixels(image, isRed)).toBe(0);
  });

  test('has the text of enclosed items, and not of a selected item that the lasso cuts', async () => {
    const app = await renderAskSheet({
      items: [
        ['textBox', { text: 'Enclosed', bounds: { x: 40, y: 40, w: 100, h: 24 } }],
        ['textBox', { text: 'Cut by the lasso', bounds: { x: 100, y: 100, w: 200, h: 24 } }],
      ],
    });

    await askCloud();

    expect(app.editor.getSelectedItems()).toHaveLength(2);
    expect(getLastPayload(app, 'ask').text).toBe('Enclosed');
  });

  test('is the picture alone for part of a scan, which selects nothing', async () => {
    const app = await renderAskSheet({ items: [LARGE_SCAN] });

    await askCloud();

    expect(app.editor.getSelectedItems()).toEqual([]);
    expect(getLastPayload(app, 'ask')).toMatchObject({ images: [{ mimeType: 'image/png' }], text: '' });
  });

  test('is only the tapped item when there is no lasso', async () => {
    const app = await renderCanvas({
      items: [
        ['sticky', { color: 'blue' }],
        [
          'stroke',
          {
            color: 'red',
            positions: [
              [50, 170],
              [190, 170],
            ],
          },
        ],
      ],
    });
    await app.dragPointer([[100, 100]]);
    await pressButton('Ask');

    await askCloud();

    const { images, text } = getLastPayload(app, 'ask');
    expect(text).toBe('Sticky words');
    expect(countPixels(images[0], isRed)).toBe(0);
  });

  test('a loop around empty space offers no Ask', async () => {
    const app = await renderCanvas();

    await app.circleBounds({ x: 40, y: 300, w: 100, h: 100 });

    expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();
  });
});
