// The fields that go with each image of a critique. `notebook` is `{getRecord, getRecords}`, as in a session.
import { LIMITS } from '../../functions/contract/payloads';
import { groupBy } from '../../utils/collections';
import { sortByReadingOrder } from '../export/sortByReadingOrder';
import { getItemText } from '../items/items';
import { findFlowProblems } from '../prototype/flowChecks';
import { findStartFrame } from '../prototype/frames';
import { getTargetName } from '../prototype/hotspots';
import { getMissesByFrame } from '../usability/results';

/** The types whose text the user typed or scanned. A transcript is someone else's words. */
const WRITTEN_TYPES = ['textBox', 'sticky', 'scan', 'codeBlock'];

const filterByType = (items, ...types) => items.filter(({ type }) => types.includes(type));

/** Returns the text, formulas, passages and earlier questions among `items`. */
export function describeItems(items) {
  return {
    text: sortByReadingOrder(filterByType(items, ...WRITTEN_TYPES))
      .map(getItemText)
      .filter(Boolean)
      .join('\n\n'),
    formulas: sortByReadingOrder(filterByType(items, 'formulaBlock')).map(({ latex }) => latex),
    passages: filterByType(items, 'passageLink')
      .filter(({ text }) => text)
      .map(({ pageLabel, text }) => ({ label: `p. ${pageLabel}`, text })),
    earlierQuestions: filterByType(items, 'mentorNote')
      .slice(-LIMITS.listCount)
      .map(({ text, reply, status }) => ({ question: text, reply, status })),
  };
}

function describeMisses(misses = []) {
  return [...groupBy(misses, (miss) => miss.taskText)].map(([task, taskMisses]) => ({
    task,
    points: taskMisses.slice(-LIMITS.missCount).map(({ x, y }) => ({ x, y })),
  }));
}

/** Returns a function from a frame of `notebook` to its links, flow checks and missed taps. */
export function createFlowDescriber(notebook) {
  const [frames, hotspots, runs] = ['frame', 'hotspot', 'usabilityTestRun'].map((type) =>
    notebook.getRecords(type),
  );
  const problems = findFlowProblems({ frames, hotspots });
  const missesByFrameId = getMissesByFrame(runs);

  return (frame) => ({
    links: hotspots
      .filter(({ frameId }) => frameId === frame.id)
      .map((hotspot) => ({ bounds: hotspot.bounds, targetName: getTargetName(hotspot, notebook.getRecord) })),
    flowChecks: [
      frame.id === findStartFrame(frames).id && `The prototype starts at ${frame.name}`,
      frame.isEnding && `${frame.name} is marked as an ending`,
      ...problems.filter(({ frameId }) => frameId === frame.id).map(({ description }) => description),
    ].filter(Boolean),
    misses: describeMisses(missesByFrameId.get(frame.id)),
  });
}
