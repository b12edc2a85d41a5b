import { decodePoints } from './pointCodec';
import { splitInk } from './splitInk';
import { sweepHitsBounds } from '../geometry/polyline';
import { createStrokeGeometry } from '../items/stroke';
import { convertShapeToInk } from '../shapes/shapeGeometry';

function splitRuns(item, runs, sweep, strokeFields) {
  const inkSweep = { ...sweep, radius: sweep.radius + item.width / 2 };
  const remainingRuns = runs.flatMap((run) => splitInk(run, inkSweep));
  if (runs.every((run) => remainingRuns.includes(run))) return [item];
  return remainingRuns.map((run) => ({ ...strokeFields, ...createStrokeGeometry(run, item.width) }));
}

/**
 * Returns the fields of the strokes that remain when `sweep` erases part of `item`, or `[item]` if it
 * removes nothing. A shape becomes pen ink dated `createdAt`. Any other item is erased whole.
 */
export function splitItem(item, sweep, createdAt) {
  if (item.type === 'shape')
    return splitRuns(item, convertShapeToInk(item), sweep, {
      type: 'stroke',
      tool: 'pen',
      color: item.color,
      createdAt,
    });
  if (item.type !== 'stroke') return [];
  return sweepHitsBounds(sweep, item.bounds)
    ? splitRuns(item, [decodePoints(item.points)], sweep, item)
    : [item];
}
