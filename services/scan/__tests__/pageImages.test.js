import { Skia } from '@shopify/react-native-skia';

import { getCorners, getDistance } from '../../../model/geometry/bounds';
import { rotateCorners } from '../../../model/scan/perspective';
import { PAGE_CORNERS, PHOTO_SIZE, renderPagePhoto } from '../../../test/builders/renderPagePhoto';
import { rasterizeDrawing } from '../../../test/pixels';
import { findPageCorners, renderCorrectedPage } from '../pageImages';

const DIAGONAL_CORNERS = [
  { x: 150, y: 50 },
  { x: 280, y: 140 },
  { x: 150, y: 330 },
  { x: 20, y: 240 },
];

/** Corrects the test photo to 100 × 100 pixels, and returns a reader of the blue channel. */
function correctPhoto(options) {
  const bytes = renderCorrectedPage(renderPagePhoto(), {
    corners: PAGE_CORNERS,
    size: { w: 100, h: 100 },
    ...options,
  });
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const { getPixel } = rasterizeDrawing((canvas) => canvas.drawImage(image, 0, 0), 100);
  return (x, y) => getPixel(x, y)[2];
}

test.each([
  ['on a dark desk', { corners: PAGE_CORNERS }],
  ['on a pale desk', { corners: PAGE_CORNERS, deskColor: '#D4D4D4', paperColor: '#F2F2F2' }],
  ['in dim light', { corners: PAGE_CORNERS, deskColor: '#201810', paperColor: '#6A6252' }],
  ['that is unevenly lit', { corners: PAGE_CORNERS, paperColor: '#F8F8F8', bottomShadowOpacity: 0.45 }],
  ['turned by 35 degrees', { corners: DIAGONAL_CORNERS }],
])('finds the corners of a page %s', (_, options) => {
  const corners = findPageCorners(renderPagePhoto(options));

  const distances = corners.map((corner, index) => getDistance(corner, options.corners[index]));
  expect(Math.max(...distances)).toBeLessThan(6);
});

test('finds no corners when the page fills the photo', () => {
  const photoBytes = renderPagePhoto({ corners: getCorners({ x: 0, y: 0, ...PHOTO_SIZE }) });

  expect(findPageCorners(photoBytes)).toBeNull();
});

test('a corrected page shows paper, not desk, in all four corners', () => {
  const getBrightness = correctPhoto();

  const brightnesses = getCorners({ x: 2, y: 2, w: 95, h: 95 }).map(({ x, y }) => getBrightness(x, y));
  expect(Math.min(...brightnesses)).toBeGreaterThan(180);
});

test.each([
  [0, [23, 23]],
  [1, [77, 23]],
  [2, [77, 77]],
  [3, [23, 77]],
])('%i clockwise quarter turns move the top left mark to %j', (quarterTurnCount, [x, y]) => {
  const getBrightness = correctPhoto({ corners: rotateCorners(PAGE_CORNERS, quarterTurnCount) });

  expect(getBrightness(x, y)).toBeLessThan(30);
});

test('whitening makes the paper white and keeps the print black', () => {
  const getBrightness = correctPhoto({ isWhitened: true });

  expect(getBrightness(60, 60)).toBeGreaterThan(250);
  expect(getBrightness(23, 23)).toBeLessThan(30);
});
