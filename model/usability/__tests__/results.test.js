import { buildFlow } from '../../../test/builders/buildFlow';
import { findCoveringHotspot, findMissClusters } from '../missClusters';
import { getMissesByFrame, getTaskResults } from '../results';
import { formatRunDuration } from '../resultText';
import { createRun, extendRun, recordTap, recordVisit } from '../runs';

const {
  frames,
  framesByName: { Home, Detail, Done },
} = buildFlow({ Home: [], Detail: [], Done: [] });

/** Returns a run with one miss and one hit on Home, which ends on `lastFrame`. */
function buildRun({ lastFrame = Done, durationMs = 1000, startedAt = 0, ...task } = {}) {
  const run = extendRun(
    createRun({ text: 'Water it', startFrame: Home, goalFrame: Done, ...task }, startedAt),
    startedAt + durationMs,
  );
  return recordVisit(recordTap(recordTap(run, { x: 10, y: 20 }, false), { x: 30, y: 40 }, true), lastFrame);
}

test('counts the runs that reached the goal and where the others stopped', () => {
  const runs = [Done, Home, Detail, Detail].map((lastFrame) => buildRun({ lastFrame }));

  expect(getTaskResults(runs, frames)).toMatchObject([
    {
      reachedCount: 1,
      stops: [
        { frame: Detail, runCount: 2 },
        { frame: Home, runCount: 1 },
      ],
    },
  ]);
});

test.each([
  [[], null],
  [[9000, 100_000, 20_000], 20_000],
  [[9000, 20_000], 14_500],
])(
  'the median of successful runs lasting %j is %p, whatever the abandoned run took',
  (durations, expectedMedian) => {
    const runs = [
      buildRun({ lastFrame: Detail, durationMs: 1 }),
      ...durations.map((durationMs) => buildRun({ durationMs })),
    ];

    expect(getTaskResults(runs, frames)[0].medianDurationMs).toBe(expectedMedian);
  },
);

test('without a goal, the median covers every run', () => {
  const runs = [1000, 3000].map((durationMs) => buildRun({ goalFrame: null, durationMs }));

  expect(getTaskResults(runs, frames)[0].medianDurationMs).toBe(2000);
});

test('a task retyped with other letter case or spacing is the same task', () => {
  expect(getTaskResults([buildRun(), buildRun({ text: 'water  IT' })], frames)).toHaveLength(1);
});

test('another goal makes another task, and the latest task comes first', () => {
  const runs = [buildRun(), buildRun({ goalFrame: Detail, startedAt: 5000 })];

  expect(getTaskResults(runs, frames).map(({ goalFrame }) => goalFrame.name)).toEqual(['Detail', 'Done']);
});

test('a deleted frame keeps its name, size and taps', () => {
  const [{ frameTaps }] = getTaskResults([buildRun()], [Detail, Done]);

  expect(frameTaps).toMatchObject([
    {
      frame: { name: 'Home', width: 390, height: 844, isDeleted: true },
      misses: [{ x: 10, y: 20 }],
      hits: [{ x: 30, y: 40 }],
    },
  ]);
});

test('lists the misses on a frame across tasks', () => {
  expect(getMissesByFrame([buildRun(), buildRun({ text: 'Add one' })]).get(Home.id)).toMatchObject([
    { x: 10, y: 20, taskText: 'Water it' },
    { x: 10, y: 20, taskText: 'Add one' },
  ]);
});

describe('misses on both sides of a link', () => {
  const misses = [
    { x: 70, y: 194 },
    { x: 70, y: 246 },
  ];
  const [{ bounds }] = findMissClusters(misses, Home);
  const missedHotspot = { id: 'missed', order: 0, bounds: { x: 20, y: 200, w: 100, h: 40 } };

  test('are not covered by that link', () => {
    expect(findCoveringHotspot([missedHotspot], misses, bounds)).toBeUndefined();
  });

  test('are covered by a link over their cluster', () => {
    const addedHotspot = { id: 'added', order: 1, bounds };

    expect(findCoveringHotspot([missedHotspot, addedHotspot], misses, bounds)).toBe(addedHotspot);
  });
});

test('nearby misses form a cluster, and a lone miss does not', () => {
  const misses = [
    { x: 100, y: 100 },
    { x: 300, y: 700 },
    { x: 120, y: 110 },
  ];

  expect(findMissClusters(misses, Home)).toEqual([{ missCount: 2, bounds: { x: 78, y: 78, w: 64, h: 54 } }]);
});

test('a cluster in a corner stays inside its frame', () => {
  expect(
    findMissClusters(
      [
        { x: 1, y: 1 },
        { x: 3, y: 3 },
      ],
      Home,
    )[0].bounds,
  ).toMatchObject({ x: 0, y: 0 });
});

test.each([
  [8400, '8 s'],
  [59_600, '1 min 0 s'],
  [80_000, '1 min 20 s'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatRunDuration(durationMs)).toBe(expectedText);
});
