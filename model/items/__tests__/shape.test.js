import { buildItem } from '../../../test/builders/itemBuilders';
import { buildFrame } from '../../../test/builders/recordBuilders';
import { expandBounds, getCorners } from '../../geometry/bounds';
import { SHAPE_LABELS } from '../../shapes/shapeGeometry';
import { shapeType } from '../shape';

const BOUNDS = { x: 0, y: 0, w: 300, h: 300 };

function isSelectedByLasso(shapeFields, lassoBounds) {
  const shape = buildItem('shape', buildFrame(), { bounds: BOUNDS, ...shapeFields });
  return shapeType.isInsidePolygon(shape, getCorners(lassoBounds));
}

test.each(Object.keys(SHAPE_LABELS))('a lasso around a whole %s selects it', (name) => {
  expect(isSelectedByLasso({ shapeType: name }, expandBounds(BOUNDS, 20))).toBe(true);
});

test('a lasso around what an arrow points at leaves the arrow unselected', () => {
  expect(isSelectedByLasso({ shapeType: 'arrow' }, { x: 270, y: 270, w: 200, h: 200 })).toBe(false);
});

test('a lasso around the heading of a box leaves the box unselected', () => {
  expect(isSelectedByLasso({ shapeType: 'rect' }, { x: -10, y: -10, w: 320, h: 50 })).toBe(false);
});

test('a lasso that just misses the end of a line selects it', () => {
  expect(isSelectedByLasso({ shapeType: 'line' }, { x: -10, y: -10, w: 300, h: 300 })).toBe(true);
});
