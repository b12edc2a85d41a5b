import { clampNumber } from '../../utils/clampNumber';
import { PIN_SIZE } from '../items/mentorNote';

/** The touch target of a pin. No two of them overlap. */
export const PIN_SLOT_SIZE = { w: 52, h: 44 };
/** Absorbs rounding, so that slots which only touch do not count as overlapping. */
const TOLERANCE = 0.01;

function isOverlapping(first, second) {
  'worklet';
  return (
    Math.abs(first.x - second.x) < PIN_SLOT_SIZE.w - TOLERANCE &&
    Math.abs(first.y - second.y) < PIN_SLOT_SIZE.h - TOLERANCE
  );
}

function constrainTip(tip, container) {
  'worklet';
  if (!container) return tip;
  return {
    x: clampNumber(tip.x, container.x, container.x + container.w - PIN_SIZE.w),
    y: clampNumber(tip.y, container.y + PIN_SIZE.h, container.y + container.h),
  };
}

/** Tries the slots around `anchor`, nearest first. Returns undefined if all of them are taken. */
function findFreeTip(anchor, takenTips, container) {
  'worklet';
  const origin = constrainTip(anchor, container);
  for (let distance = 0; distance <= takenTips.length; distance += 1) {
    for (let rowDistance = distance; rowDistance >= 0; rowDistance -= 1) {
      const dx = (distance - rowDistance) * PIN_SLOT_SIZE.w;
      const dy = rowDistance * PIN_SLOT_SIZE.h;
      const freeTip = [
        { x: origin.x + dx, y: origin.y + dy },
        { x: origin.x - dx, y: origin.y + dy },
        { x: origin.x + dx, y: origin.y - dy },
        { x: origin.x - dx, y: origin.y - dy },
      ]
        .map((tip) => constrainTip(tip, container))
        .find((tip) => !takenTips.some((takenTip) => isOverlapping(tip, takenTip)));
      if (freeTip) return freeTip;
    }
  }
  return undefined;
}

/**
 * Returns the tip of a pin for each of `anchors`, moved where it would overlap an earlier pin. Pins stay inside
 * the bounds `container`, if given, for as long as it has room.
 */
export function layOutPins(anchors, container) {
  'worklet';
  const tips = [];
  for (const anchor of anchors)
    tips.push(findFreeTip(anchor, tips, container) ?? findFreeTip(anchor, tips, null));
  return tips;
}
