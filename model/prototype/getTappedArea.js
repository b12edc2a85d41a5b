import { containsPoint, getCenter, getDistance } from '../geometry/bounds';
import { centerSize } from '../geometry/sizes';
import { decodePoints } from '../ink/pointCodec';
import { isClosedShape } from '../shapes/shapeGeometry';

const ICON_BUTTON_SIDE = 48;
/** A narrower loop of ink is probably a letter of a label. */
const MIN_OUTLINE_WIDTH = 32;
const MAX_BUTTON_HEIGHT = 120;
/** Of the frame's width. A wider box is a bar that holds several buttons. */
const MAX_BUTTON_WIDTH_FRACTION = 0.95;

function isClosedStroke({ points, bounds }) {
  const positions = decodePoints(points).map(([x, y]) => ({ x, y }));
  return getDistance(positions[0], positions.at(-1)) < Math.min(bounds.w, bounds.h) / 2;
}

function isButtonOutline(item, frame) {
  const isClosed =
    item.type === 'stroke' ? isClosedStroke(item) : item.type === 'shape' && isClosedShape(item);
  const { w, h } = item.bounds;
  return (
    isClosed &&
    w >= MIN_OUTLINE_WIDTH &&
    w <= frame.width * MAX_BUTTON_WIDTH_FRACTION &&
    h <= MAX_BUTTON_HEIGHT
  );
}

/**
 * Returns the area that a tap at `point` stands for: the smallest button outline of `items` around it, else the
 * text box there, else a square. It is never smaller than an icon button.
 */
export function getTappedArea(point, items, frame) {
  const tappedItems = items
    .filter(({ bounds }) => bounds && containsPoint(bounds, point))
    .sort((first, second) => first.bounds.w * first.bounds.h - second.bounds.w * second.bounds.h);
  const button =
    tappedItems.find((item) => isButtonOutline(item, frame)) ??
    tappedItems.find(({ type }) => type === 'textBox');
  const bounds = button?.bounds ?? { x: point.x, y: point.y, w: 0, h: 0 };
  const size = { w: Math.max(bounds.w, ICON_BUTTON_SIDE), h: Math.max(bounds.h, ICON_BUTTON_SIDE) };
  return centerSize(size, getCenter(bounds));
}
