import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { containsPoint } from '../../geometry/bounds';
import { layOutPins, PIN_SLOT_SIZE } from '../layOutPins';
import { splitIntoAreas } from '../splitIntoAreas';

const FRAME_BOUNDS = { x: 0, y: 0, w: 390, h: 844 };

function countOverlaps(tips) {
  const isOverlapping = (first, second) =>
    Math.abs(first.x - second.x) < PIN_SLOT_SIZE.w && Math.abs(first.y - second.y) < PIN_SLOT_SIZE.h;
  return tips.filter((tip, index) => tips.slice(0, index).some((other) => isOverlapping(tip, other))).length;
}

describe('layOutPins', () => {
  test('leaves pins that are apart at their anchors', () => {
    const anchors = [100, 300].map((y) => ({ x: 100, y }));

    expect(layOutPins(anchors, FRAME_BOUNDS)).toEqual(anchors);
  });

  test('never stacks pins, even in a container that is too small for them', () => {
    const anchors = fc.array(fc.record({ x: fc.nat(120), y: fc.nat(120) }), { maxLength: 30, size: 'max' });
    const containers = fc.constantFrom(null, FRAME_BOUNDS, { x: 0, y: 0, w: 100, h: 100 });

    assertProperty(
      fc.property(
        anchors,
        containers,
        (points, container) => countOverlaps(layOutPins(points, container)) === 0,
      ),
    );
  });

  test('keeps ten pins that share a corner inside the container', () => {
    const tips = layOutPins(Array(10).fill({ x: 390, y: 844 }), FRAME_BOUNDS);

    expect(tips.filter((tip) => containsPoint(FRAME_BOUNDS, tip))).toHaveLength(10);
  });
});

describe('splitIntoAreas', () => {
  const buildEntry = (x, y = 0) => ({ bounds: { x, y, w: 100, h: 100 } });

  test('splits at the gap between two clusters', () => {
    const clusters = [[0, 200, 400, 600, 800], [1300]].map((positions) =>
      positions.map((x) => buildEntry(x)),
    );

    expect(splitIntoAreas(clusters.flat(), 1000).map(({ entries }) => entries)).toEqual(clusters);
  });

  test('puts every entry in one area of at most maxSide', () => {
    const positions = fc.array(fc.tuple(fc.nat(9000), fc.nat(9000)), { maxLength: 60, size: 'max' });

    assertProperty(
      fc.property(positions, (pairs) => {
        const areas = splitIntoAreas(
          pairs.map(([x, y]) => buildEntry(x, y)),
          1000,
        );

        expect(areas.flatMap(({ entries }) => entries)).toHaveLength(pairs.length);
        expect(areas.filter(({ bounds }) => Math.max(bounds.w, bounds.h) > 1000)).toEqual([]);
      }),
    );
  });

  test('keeps an entry that exceeds maxSide whole', () => {
    expect(splitIntoAreas([buildEntry(0)], 50)).toMatchObject([buildEntry(0)]);
  });
});
