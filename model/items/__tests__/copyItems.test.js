import { buildItem } from '../../../test/builders/itemBuilders';
import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { createId } from '../../../utils/createId';
import { createTranslation } from '../../geometry/transform';
import { createHotspot } from '../../prototype/hotspots';
import { createPage } from '../../records/surfaceTypes';
import { copyItems } from '../copyItems';

const source = buildFrame();
const [target, third] = [1, 2].map(() => buildFrame({ notebookId: source.notebookId }));
const tabBar = [
  buildStroke(source),
  createHotspot({ frame: source, bounds: { x: 0, y: 0, w: 90, h: 40 }, targetFrameId: target.id }),
];

function copyTabBar(surface, records = [source, target, third]) {
  const getRecord = (id) => records.find((record) => record.id === id);
  return copyItems(tabBar, { surface, transform: createTranslation(0, 0), firstOrder: 0, getRecord });
}

test('a copied tab bar brings its hotspot to another frame', () => {
  expect(copyTabBar(third)).toMatchObject([
    { parentId: third.id },
    { frameId: third.id, targetFrameId: target.id },
  ]);
});

test('drops a hotspot that would target its own frame', () => {
  expect(copyTabBar(target)).toMatchObject([{ type: 'stroke' }]);
});

test('drops a hotspot whose target is in another notebook', () => {
  expect(copyTabBar(buildFrame(), [])).toMatchObject([{ type: 'stroke' }]);
});

test('drops a hotspot pasted on a page', () => {
  expect(copyTabBar(createPage(source))).toMatchObject([{ type: 'stroke' }]);
});

test('drops a connector whose end is dropped', () => {
  const page = createPage(source);
  const ends = [buildItem('sticky', page), buildItem('passageLink', page, { pdfId: createId() })];
  const connector = buildItem('connector', page, { fromId: ends[0].id, toId: ends[1].id });

  const copies = copyItems([...ends, connector], {
    surface: createPage(buildFrame()),
    transform: createTranslation(0, 0),
    firstOrder: 0,
    getRecord: () => undefined,
  });

  expect(copies).toMatchObject([{ type: 'sticky' }]);
});
