// Layout of a draft: a sticky or text box whose text is being typed and may exceed its type's limit.
import { splitText } from './textLength';
import {
  fitStickyFontSize,
  FONT_SHRINK_FACTOR,
  MAX_STICKY_LENGTH,
  measureStickyHeight,
} from '../items/sticky';
import { getTextBoxCommand, MAX_TEXT_BOX_LENGTH } from '../items/textBox';
import { constrainToSurface } from '../records/surfaceTypes';

export const MAX_LENGTHS = { sticky: MAX_STICKY_LENGTH, textBox: MAX_TEXT_BOX_LENGTH };
const WRAP_WIDTH = 320;
export const MIN_WRAP_WIDTH_EMS = 6;
const STICKY_WIDTH_STEP = 40;
const MAX_STICKY_ASPECT_RATIO = 1.25;
const MIN_STICKY_TYPING_FONT_SIZE = 12;
/** Keeps a line from wrapping when rounding changes its width at another font size. */
const LINE_WIDTH_TOLERANCE = 1.03;
const CONTINUATION_GAP = 12;

/** Returns the draft of `item`: a text box widened to where its lines wrap, or a sticky with a `fontSize`. */
export function createDraft(item, { surface, measureText }) {
  if (item.type === 'sticky')
    return { ...item, fontSize: Math.max(fitStickyFontSize(item, measureText), MIN_STICKY_TYPING_FONT_SIZE) };
  const availableWidth = surface.isUnbounded ? Infinity : surface.width - item.bounds.x;
  const wrapWidth = Math.min(Math.max(WRAP_WIDTH, MIN_WRAP_WIDTH_EMS * item.fontSize), availableWidth);
  return { ...item, bounds: { ...item.bounds, w: Math.max(item.bounds.w, wrapWidth) } };
}

function growStickyBounds(draft, measureText) {
  const { bounds } = draft;
  const h = Math.ceil(measureStickyHeight(draft, draft.fontSize, measureText));
  if (h <= bounds.h) return bounds;
  if (bounds.w >= WRAP_WIDTH || h <= bounds.w * MAX_STICKY_ASPECT_RATIO) return { ...bounds, h };
  return growStickyBounds({ ...draft, bounds: { ...bounds, w: bounds.w + STICKY_WIDTH_STEP } }, measureText);
}

/** Returns the bounds that show all of the text of `draft`. */
export function getDraftBounds(draft, measureText) {
  if (draft.type === 'sticky') return growStickyBounds(draft, measureText);
  return { ...draft.bounds, h: measureText(getTextBoxCommand({ ...draft, text: draft.text || ' ' })).height };
}

function getFinishedBounds(draft, measureText) {
  if (draft.type === 'sticky') return getDraftBounds(draft, measureText);
  const lineWidth = measureText(getTextBoxCommand(draft)).width * LINE_WIDTH_TOLERANCE + 1;
  return getDraftBounds(
    { ...draft, bounds: { ...draft.bounds, w: Math.min(lineWidth, draft.bounds.w) } },
    measureText,
  );
}

/** Returns a finished item for each of `texts`, small enough that all of them fit in `maxHeight` together. */
function fitParts(draft, texts, maxHeight, measureText) {
  const parts = texts.map((text) => ({
    ...draft,
    text,
    bounds: getFinishedBounds({ ...draft, text }, measureText),
  }));
  const totalHeight = parts.reduce((sum, { bounds }) => sum + bounds.h, 0);
  if (totalHeight <= maxHeight) return parts;
  if (draft.type === 'textBox')
    return fitParts(
      { ...draft, fontSize: draft.fontSize * FONT_SHRINK_FACTOR },
      texts,
      maxHeight,
      measureText,
    );
  // A sticky fits its font to its bounds.
  return parts.map((part) => ({
    ...part,
    bounds: { ...part.bounds, h: (part.bounds.h * maxHeight) / totalHeight },
  }));
}

/** Returns the items that hold the text of `draft`: itself, then one below it for each part over the limit. */
export function splitDraft(draft, { surface, measureText }) {
  const texts = splitText(draft.text, MAX_LENGTHS[draft.type]);
  const gapHeight = (texts.length - 1) * CONTINUATION_GAP;
  const parts = fitParts(
    draft,
    texts,
    surface.isUnbounded ? Infinity : surface.height - gapHeight,
    measureText,
  );
  const stackHeight = parts.reduce((sum, { bounds }) => sum + bounds.h, gapHeight);
  let { y } = constrainToSurface({ ...draft.bounds, h: stackHeight }, surface);
  return parts.map((part) => {
    const bounds = constrainToSurface({ ...part.bounds, y }, surface);
    y += bounds.h + CONTINUATION_GAP;
    return { ...part, bounds };
  });
}
