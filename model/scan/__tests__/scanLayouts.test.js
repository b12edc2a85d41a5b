import { createId } from '../../../utils/createId';
import { createPage } from '../../records/surfaceTypes';
import { layOutScans } from '../scanLayouts';

const IMAGE = { imageUri: 'media/page.jpg', size: { w: 1500, h: 2000 } };

function layOutOnNotePage(images, isSurfaceEmpty) {
  const surface = createPage({ notebookId: createId() });
  return layOutScans({ images, surface, surfaces: [surface], center: { x: 0, y: 0 }, isSurfaceEmpty });
}

test('a single scan stays inside the open note page', () => {
  expect(layOutOnNotePage([IMAGE], false)).toMatchObject([
    { surface: { order: 0 }, fields: { bounds: { x: 0, y: 0, w: 360, h: 480 } } },
  ]);
});

test.each([
  ['start on the open note page if it is empty', true, [0, 1, 2]],
  ['take new note pages if the open one has content', false, [1, 2, 3]],
])('several scans %s', (_, isSurfaceEmpty, expectedOrders) => {
  const layout = layOutOnNotePage([IMAGE, IMAGE, IMAGE], isSurfaceEmpty);

  expect(layout.map(({ surface }) => surface.order)).toEqual(expectedOrders);
});
