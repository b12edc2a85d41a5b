const FRAME_LABELS = {
  noun: 'frame',
  action: 'Critique frames',
  current: 'This frame',
  getAllLabel: (count) => `All ${count} frames`,
  emptyAdvice: 'Sketch something first.',
};
const PAGE_LABELS = {
  noun: 'page',
  action: 'Critique notes',
  current: 'This page',
  getAllLabel: (count) => `All ${count} pages`,
  emptyAdvice: 'Write or draw something first.',
};
const CANVAS_LABELS = {
  action: 'Critique notes',
  current: 'On screen',
  getAllLabel: () => 'Whole canvas',
  emptyAdvice: 'Write something first, or move to where you have.',
};

/** Returns the user's words for a critique of surfaces like `surface`. */
export function getScopeLabels(surface) {
  if (surface.type === 'frame') return FRAME_LABELS;
  return surface.isUnbounded ? CANVAS_LABELS : PAGE_LABELS;
}
