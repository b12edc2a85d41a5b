import { createItem } from '../../model/items/items';
import { createStrokeGeometry } from '../../model/items/stroke';
import { createFrame } from '../../model/prototype/frames';
import { createId } from '../../utils/createId';

export function buildFrame(fields) {
  return { ...createFrame({ notebookId: createId() }), ...fields };
}

/** Returns a pen stroke on `surface` through `positions` (`[x, y]` pairs). */
export function buildStroke(
  surface,
  {
    positions = [
      [20, 20],
      [120, 20],
    ],
    width = 3,
    ...fields
  } = {},
) {
  const points = positions.map(([x, y, pressure = 0.5], index) => [x, y, pressure, index * 8]);
  const stroke = {
    type: 'stroke',
    tool: 'pen',
    color: 'black',
    createdAt: 0,
    ...createStrokeGeometry(points, width),
  };
  return { ...createItem(stroke, surface, 0), ...fields };
}
