import { createTranslation } from '../geometry/transform';
import { getRecordType } from '../records/recordTypes';

export const COPY_GAP = 20;
/** Strokes share this offset, so that handwriting stays legible. */
export const DEFAULT_COPY_OFFSET = { x: 0, y: 56 };
const UNLIMITED_SURFACE = { width: Infinity, height: Infinity };

/** Returns `item` moved from its stored position by `plannedOffset` (see `planCopyOffsets`), or by the default. */
export function moveBesideOriginal(item, copyIndex, plannedOffset) {
  const stagger = copyIndex * COPY_GAP;
  const { x, y } = plannedOffset ?? {
    x: DEFAULT_COPY_OFFSET.x + stagger,
    y: DEFAULT_COPY_OFFSET.y + stagger,
  };
  return getRecordType(item.type).applyTransform(item, createTranslation(x, y), UNLIMITED_SURFACE);
}
