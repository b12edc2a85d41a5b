import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { buildFlow } from '../../../test/builders/buildFlow';
import { LIGHT_COLORS } from '../../../theme/colors';
import { constrainBounds, intersectsBounds } from '../../geometry/bounds';
import { getFlowCommands } from '../flowArrows';
import { layOutFlow } from '../flowLayout';

/** `targetIndexLists[i]` holds the indexes, modulo the frame count, of the frames that frame `i` links to. */
function buildNumberedFlow(targetIndexLists) {
  const entries = targetIndexLists.map((targetIndexes, index) => [
    `Frame ${index}`,
    targetIndexes
      .map((targetIndex) => `Frame ${targetIndex % targetIndexLists.length}`)
      .filter((name) => name !== `Frame ${index}`),
  ]);
  return buildFlow(Object.fromEntries(entries));
}

test('rows follow the distance from the start frame, and unreachable frames come last', () => {
  const { nodes } = layOutFlow(buildFlow({ Home: ['A', 'B'], Unlinked: [], C: [], A: ['C'], B: ['Home'] }));

  expect(Object.fromEntries(nodes.map(({ frame, rowIndex }) => [frame.name, rowIndex]))).toEqual({
    Home: 0,
    A: 1,
    B: 1,
    C: 2,
    Unlinked: 3,
  });
});

test('200 unlinked frames make a roughly square map', () => {
  const { bounds } = layOutFlow(buildNumberedFlow(Array(200).fill([])));

  expect(bounds.w / bounds.h).toBeCloseTo(1, 0);
});

test('every frame has its own area inside the map', () => {
  assertProperty(
    fc.property(
      fc.array(fc.array(fc.nat(), { maxLength: 6 }), { minLength: 1, maxLength: 25 }),
      (targetIndexLists) => {
        const { nodes, bounds } = layOutFlow(buildNumberedFlow(targetIndexLists));

        expect(nodes).toHaveLength(targetIndexLists.length);
        for (const node of nodes) {
          expect(constrainBounds(node.bounds, bounds)).toEqual(node.bounds);
          expect(nodes.filter((other) => intersectsBounds(other.bounds, node.bounds))).toHaveLength(1);
        }
      },
    ),
  );
});

test('each hotspot other than Back has one arrow', () => {
  const flow = buildFlow({ Home: ['A', 'B'], A: ['back'], B: ['Home'] });

  const { overlay, underlay } = getFlowCommands(layOutFlow(flow).nodes, flow.hotspots, LIGHT_COLORS);

  expect([...overlay, ...underlay].filter(({ path }) => Array.isArray(path))).toHaveLength(3);
});
