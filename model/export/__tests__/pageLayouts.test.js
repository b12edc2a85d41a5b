import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { buildItem } from '../../../test/builders/itemBuilders';
import { containsPoint, expandBounds, getCorners } from '../../geometry/bounds';
import { transformPoint } from '../../geometry/transform';
import { createPage } from '../../records/surfaceTypes';
import { PAPER_SIZES, planPageLayouts } from '../pageLayouts';

const surface = createPage({ notebookId: 'notebook', isUnbounded: true });
const buildSticky = (x, y, w = 168, h = 148) => buildItem('sticky', surface, { bounds: { x, y, w, h } });
const planLayouts = (items, canvasLayout) => planPageLayouts({ surface, items, canvasLayout });

function showsPoint({ items, area, size, transform }, item, point) {
  const isOnPaper = containsPoint({ x: 0, y: 0, ...size }, transformPoint(point, transform));
  return items.includes(item) && containsPoint(expandBounds(area, 1e-6), point) && isOnPaper;
}

test.each(['fit', 'a4', 'letter'])('the %s layout shows every corner of every item', (canvasLayout) => {
  const coordinate = fc.integer({ min: -5000, max: 5000 });
  const length = fc.integer({ min: 10, max: 1500 });
  assertProperty(
    fc.property(fc.array(fc.tuple(coordinate, coordinate, length, length)), (boundsValues) => {
      const items = boundsValues.map((values) => buildSticky(...values));

      const layouts = planLayouts(items, canvasLayout);

      const hiddenCorners = items.flatMap((item) =>
        getCorners(item.bounds).filter(
          (corner) => !layouts.some((layout) => showsPoint(layout, item, corner)),
        ),
      );
      expect(hiddenCorners).toEqual([]);
    }),
  );
});

test('scales a very wide canvas down to a page that readers accept', () => {
  expect(planLayouts([buildSticky(-1e6, 0), buildSticky(1e6, 0)], 'fit')).toMatchObject([
    { size: { w: 2400, h: 144 } },
  ]);
});

test('gives an empty canvas one blank page', () => {
  expect(planLayouts([], 'letter')).toMatchObject([{ size: PAPER_SIZES.letter, items: [] }]);
});

test('skips empty tiles, and captions the others with their position', () => {
  const layouts = planLayouts([buildSticky(1200, 900), buildSticky(0, 0)], 'a4');

  expect(layouts.map(({ caption }) => caption)).toEqual(['Row 1, column 1', 'Row 2, column 3']);
});

test('shrinks content that is a little too wide for one sheet', () => {
  expect(planLayouts([buildSticky(0, 0), buildSticky(500, 0)], 'a4')).toHaveLength(1);
});

test('skips the tiles that a diagonal stroke passes far from', () => {
  const stroke = buildItem('stroke', surface, {
    positions: [
      [0, 0],
      [5000, 7500],
    ],
  });

  expect(planLayouts([stroke], 'a4').length).toBeLessThan(30);
});

test('refuses a canvas that needs too many tiles', () => {
  expect(() => planLayouts([buildSticky(0, 0, 1e7, 1e7)], 'a4')).toThrow('exceeds 500');
});

test('draws an item without a hit area on all four tiles that it overlaps', () => {
  const sticky = buildSticky(0, 0, 900, 900);
  const [{ area }] = planLayouts([sticky], 'a4');
  const note = buildItem('mentorNote', surface, {
    anchor: { x: area.x + area.w - 10, y: area.y + area.h + 10 },
  });

  const layouts = planLayouts([sticky, note], 'a4');

  expect(layouts.filter(({ items }) => items.includes(note))).toHaveLength(4);
});
