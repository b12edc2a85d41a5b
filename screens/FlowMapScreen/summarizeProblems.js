import { findStartFrame } from '../../model/prototype/frames';
import { groupBy } from '../../utils/collections';

const MAX_NAMED_FRAME_COUNT = 2;
const MAX_SUBJECT_LENGTH = 40;

const SUMMARIZERS_BY_KIND = {
  unreachable: ({ subject, startFrame }) => ({
    icon: 'alert-outline',
    heading: 'Out of reach',
    title: `${subject} can’t be reached`,
    detail: `No path leads there from ${startFrame.name}`,
  }),
  deadEnd: ({ subject, frameCount }) => ({
    icon: 'sign-direction-remove',
    heading: 'No way out',
    title: `${subject} ${frameCount === 1 ? 'has' : 'have'} no way out`,
    detail: 'Add a link, or mark an ending',
  }),
  overlap: ({ subject }) => ({
    icon: 'vector-intersection',
    heading: 'Overlapping links',
    title: `Links overlap on ${subject}`,
    detail: 'Only the top one gets the tap',
  }),
};

function describeFrames(frames) {
  const names = frames.map((frame) => frame.name).join(' and ');
  const isShort = frames.length <= MAX_NAMED_FRAME_COUNT && names.length <= MAX_SUBJECT_LENGTH;
  return frames.length === 1 || isShort ? names : `${frames.length} frames`;
}

/** Returns one `{kind, problems, icon, heading, title, detail}` for each kind of problem in the flow. */
export function summarizeProblems({ frames, problems: allProblems }) {
  const startFrame = findStartFrame(frames);
  return [...groupBy(allProblems, (problem) => problem.kind)].map(([kind, problems]) => {
    const frameIds = new Set(problems.map((problem) => problem.frameId));
    const subject = describeFrames(frames.filter((frame) => frameIds.has(frame.id)));
    return {
      kind,
      problems,
      ...SUMMARIZERS_BY_KIND[kind]({ subject, frameCount: frameIds.size, startFrame }),
    };
  });
}
