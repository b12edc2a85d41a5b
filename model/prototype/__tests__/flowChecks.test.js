import { buildFlow } from '../../../test/builders/buildFlow';
import { findFlowProblems } from '../flowChecks';

function describeProblems(flow, kind) {
  return findFlowProblems(flow)
    .filter((problem) => problem.kind === kind)
    .map((problem) => problem.description);
}

/** Returns a flow whose start frame links to A, B and C from `boundsList`, bottom first. */
function buildStackedFlow(boundsList) {
  const flow = buildFlow({ Home: ['A', 'B', 'C'], A: [], B: [], C: [] });
  return {
    ...flow,
    hotspots: flow.hotspots.map((hotspot, index) => ({
      ...hotspot,
      bounds: boundsList[index] ?? hotspot.bounds,
    })),
  };
}

const WHOLE = { x: 0, y: 0, w: 100, h: 50 };
const LEFT_HALF = { ...WHOLE, w: 50 };
const RIGHT_HALF = { ...LEFT_HALF, x: 50 };

test('a connected flow has no problems', () => {
  expect(findFlowProblems(buildFlow({ Home: ['Detail'], Detail: ['back'] }))).toEqual([]);
});

test('a notebook without frames has no problems', () => {
  expect(findFlowProblems({ frames: [], hotspots: [] })).toEqual([]);
});

test('frames that link only to each other are unreachable', () => {
  expect(describeProblems(buildFlow({ Home: [], A: ['B'], B: ['A'] }), 'unreachable')).toEqual([
    'A can’t be reached from Home',
    'B can’t be reached from Home',
  ]);
});

test('reachability starts at the marked start frame', () => {
  const flow = buildFlow({ Home: ['Detail'], Detail: [] });
  flow.framesByName.Detail.isStart = true;

  expect(describeProblems(flow, 'unreachable')).toEqual(['Home can’t be reached from Detail']);
});

test('a hotspot that others cover completely does not make its target reachable', () => {
  expect(describeProblems(buildStackedFlow([WHOLE, LEFT_HALF, RIGHT_HALF]), 'unreachable')).toEqual([
    'A can’t be reached from Home',
  ]);
});

test('a partly covered hotspot makes its target reachable', () => {
  expect(describeProblems(buildStackedFlow([WHOLE, LEFT_HALF]), 'unreachable')).toEqual([]);
});

test('a frame without hotspots is a dead end unless it is an ending', () => {
  const flow = buildFlow({ Home: ['Detail', 'Done'], Detail: [], Done: [] });
  flow.framesByName.Done.isEnding = true;

  expect(describeProblems(flow, 'deadEnd')).toEqual(['Detail has no way out']);
});

test('a Back hotspot is no way out of the start frame', () => {
  expect(describeProblems(buildFlow({ Home: ['back'] }), 'deadEnd')).toEqual(['Home has no way out']);
});

test('an overlap names the covered hotspot', () => {
  const flow = buildStackedFlow([WHOLE, LEFT_HALF]);

  expect(findFlowProblems(flow).filter(({ kind }) => kind === 'overlap')).toMatchObject([
    { hotspotId: flow.hotspots[0].id, description: 'On Home, the link to B lies over the link to A' },
  ]);
});

test('hotspots that share only an edge do not overlap', () => {
  expect(describeProblems(buildStackedFlow([LEFT_HALF, RIGHT_HALF]), 'overlap')).toEqual([]);
});
