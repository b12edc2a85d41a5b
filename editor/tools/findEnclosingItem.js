import { containsPoint } from '../../model/geometry/bounds';
import { isClosedShape } from '../../model/shapes/shapeGeometry';

/** Returns the smallest item of `type` whose `bounds` field contains `point`, such as the box around a label. */
export function findEnclosingItem(editor, point, type) {
  const getArea = ({ bounds }) => bounds.w * bounds.h;
  return editor
    .getScene()
    .findItemsInBounds({ x: point.x, y: point.y, w: 0, h: 0 })
    .filter((item) => item.type === type && containsPoint(item.bounds, point))
    .filter((item) => type !== 'shape' || isClosedShape(item))
    .sort((first, second) => getArea(first) - getArea(second))[0];
}
