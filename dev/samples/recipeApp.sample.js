import { createSampleNotebook } from './createSampleNotebook';
import { createSketch } from './createSketch';
import { drawWireframe } from './drawWireframe';
import { createFrame } from '../../model/prototype/frames';
import { BACK_TARGET, createHotspot } from '../../model/prototype/hotspots';
import { createRun, extendRun, recordTap, recordVisit } from '../../model/usability/runs';

export const title = 'Recipe app';

const TAB_NAMES = ['Home', 'Search', 'Basket', 'Profile'];
const TRANSITIONS_BY_ROLE = { content: 'push', button: 'slideUp', tab: 'instant', back: 'instant' };

/** A label that is the name of another screen links to it. */
const SCREENS = [
  { name: 'Welcome', layout: 'detail', labels: ['Sign in'], button: ['Look around', 'Home'] },
  { name: 'Sign in', layout: 'form', labels: ['email', 'password'], button: ['Sign in', 'Home'] },
  { name: 'Home', layout: 'grid', labels: ['Ramen', 'Tacos', 'Risotto', 'Dal'] },
  { name: 'Ramen', layout: 'detail', labels: ['Ingredients', 'Reviews'], button: ['Cook', 'Broth'] },
  { name: 'Tacos', layout: 'detail', labels: ['20 min', 'Easy'] },
  { name: 'Ingredients', layout: 'list', labels: ['Noodles', 'Miso', 'Eggs'], button: ['Buy all', 'Basket'] },
  {
    name: 'Reviews',
    layout: 'list',
    labels: ['So good', 'Too salty', 'Quick!'],
    button: ['Write', 'My review'],
  },
  { name: 'My review', layout: 'form', labels: ['stars', 'comment'] },
  { name: 'Broth', layout: 'detail', labels: ['Timer'], button: ['Next', 'Enjoy!'] },
  { name: 'Timer', layout: 'form', labels: ['minutes'] },
  { name: 'Enjoy!', layout: 'confirmation', isEnding: true },
  { name: 'Search', layout: 'form', labels: ['dish', 'Filters'], button: ['Go', 'Results'] },
  { name: 'Filters', layout: 'form', labels: ['time', 'diet', 'price'], button: ['Apply', 'Results'] },
  { name: 'Results', layout: 'grid', labels: ['Pho', 'Laksa', 'Udon', 'Soba'] },
  { name: 'Pho', layout: 'detail', labels: ['45 min', 'Medium'] },
  { name: 'Basket', layout: 'list', labels: ['Noodles', 'Miso', 'Eggs'], button: ['Check out', 'Delivery'] },
  {
    name: 'Delivery',
    layout: 'form',
    labels: ['street', 'postcode', 'Time slot'],
    button: ['Next', 'Payment'],
  },
  { name: 'Time slot', layout: 'list', labels: ['Today', 'Tomorrow'] },
  { name: 'Payment', layout: 'form', labels: ['card', 'expiry'], button: ['Pay', 'Ordered'] },
  { name: 'Ordered', layout: 'confirmation' },
  { name: 'Profile', layout: 'list', labels: ['Saved', 'Orders', 'Settings'] },
  { name: 'Saved', layout: 'grid', labels: ['Curry', 'Paella', 'Gyoza'] },
  { name: 'Orders', layout: 'list', labels: ['Monday', 'Last week'] },
  { name: 'Settings', layout: 'form', labels: ['name', 'allergies'] },
  { name: 'Meal plan', layout: 'grid', labels: ['Mon', 'Tue', 'Wed', 'Thu'] },
];

const RUN_INTERVAL_MS = 600_000;
const TAP_INTERVAL_MS = 3400;
const SHOPPING_TASK = { text: 'Buy everything you need to cook ramen tonight', goalName: 'Delivery' };

/** Each tap is `[x, y]` for a miss, or `[x, y, nextScreenName]`. Every run starts on Home. */
const RUNS = [
  {
    text: 'Find last week’s order',
    goalName: 'Orders',
    taps: [
      [328, 790, 'Profile'],
      [190, 322, 'Orders'],
    ],
  },
  {
    ...SHOPPING_TASK,
    taps: [
      [96, 250, 'Ramen'],
      [190, 290],
      [110, 566, 'Ingredients'],
      [180, 684, 'Basket'],
      [210, 680, 'Delivery'],
    ],
  },
  {
    ...SHOPPING_TASK,
    taps: [
      [100, 470],
      [118, 452],
      [124, 226, 'Ramen'],
      [212, 312],
      [176, 322],
      [200, 686, 'Broth'],
    ],
  },
  {
    ...SHOPPING_TASK,
    taps: [
      [290, 120],
      [80, 284, 'Ramen'],
      [88, 560, 'Ingredients'],
      [230, 678, 'Basket'],
      [160, 688, 'Delivery'],
    ],
  },
];

function buildRun(frames, { text, goalName, taps }, startedAt) {
  const findFrame = (name) => frames.find((frame) => frame.name === name);
  let run = createRun({ text, startFrame: findFrame('Home'), goalFrame: findFrame(goalName) }, startedAt);
  for (const [x, y, nextName] of taps) {
    run = recordTap(
      extendRun(run, startedAt + run.durationMs + TAP_INTERVAL_MS),
      { x, y },
      Boolean(nextName),
    );
    if (nextName) run = recordVisit(run, findFrame(nextName));
  }
  return run;
}

function buildRecords(firstFrame) {
  const frames = SCREENS.map(({ name, isEnding = false }, order) => ({
    ...(order === 0 ? firstFrame : createFrame(firstFrame)),
    name,
    order,
    isEnding,
  }));
  const items = frames.flatMap((frame, index) => {
    const screen = SCREENS[index];
    const hasBackButton = index > 0 && screen.layout !== 'confirmation' && !TAB_NAMES.includes(screen.name);
    const sketch = createSketch(frame);
    const hotspots = drawWireframe(sketch, { ...screen, hasBackButton }, TAB_NAMES)
      .map(({ bounds, targetName, role }, order) => ({
        frame,
        bounds,
        order,
        transition: TRANSITIONS_BY_ROLE[role],
        targetFrameId: role === 'back' ? BACK_TARGET : frames.find(({ name }) => name === targetName)?.id,
      }))
      .filter(({ targetFrameId }) => targetFrameId !== undefined && targetFrameId !== frame.id);
    return [...sketch.items, ...hotspots.map(createHotspot)];
  });
  return [
    ...frames,
    ...items,
    ...RUNS.map((run, index) => buildRun(frames, run, Date.now() - (RUNS.length - index) * RUN_INTERVAL_MS)),
  ];
}

export function createSample({ services }) {
  return createSampleNotebook(services, { kind: 'design', title }, buildRecords);
}
