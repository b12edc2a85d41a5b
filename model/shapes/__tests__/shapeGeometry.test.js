import { createShapeGeometry, getShapePolylines } from '../shapeGeometry';

test.each([
  [80, 60],
  [-80, 60],
  [80, -60],
  [-80, -60],
  [-80, 0],
  [0, -60],
])('an arrow dragged to (%d, %d) points there', (x, y) => {
  const arrow = { ...createShapeGeometry('arrow', { x: 0, y: 0 }, { x, y }), width: 3 };

  const [shaft] = getShapePolylines(arrow);

  expect(shaft).toEqual([
    { x: 0, y: 0 },
    { x, y },
  ]);
});
