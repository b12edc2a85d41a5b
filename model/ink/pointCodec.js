// An ink point is `[x, y, pressure, t]`: surface coordinates, pressure from 0 to 1, and milliseconds
// since the stroke began. A stroke stores its points as base64 VLQ deltas, about 6 characters a point.
import { decode, encode } from 'vlq';

const POSITION_STEPS = 32;
const PRESSURE_STEPS = 64;

export function encodePoints(points) {
  const values = points.flatMap(([x, y, pressure, time]) =>
    [x * POSITION_STEPS, y * POSITION_STEPS, pressure * PRESSURE_STEPS, time].map(Math.round),
  );
  return encode(values.map((value, index) => value - (values[index - 4] ?? 0)));
}

export function decodePoints(encodedPoints) {
  const deltas = decode(encodedPoints);
  const points = [];
  let x = 0;
  let y = 0;
  let pressure = 0;
  let time = 0;
  for (let index = 0; index + 3 < deltas.length; index += 4) {
    x += deltas[index];
    y += deltas[index + 1];
    pressure += deltas[index + 2];
    time += deltas[index + 3];
    points.push([x / POSITION_STEPS, y / POSITION_STEPS, pressure / PRESSURE_STEPS, time]);
  }
  return points;
}

/** Returns the positions `{x, y}` of the first point, the last, and those at least `spacing` apart between them. */
export function decodeSparsePositions(encodedPoints, spacing) {
  const deltas = decode(encodedPoints);
  const squaredSpacing = (spacing * POSITION_STEPS) ** 2;
  let position = { x: deltas[0] / POSITION_STEPS, y: deltas[1] / POSITION_STEPS };
  const positions = [position];
  let dx = 0;
  let dy = 0;
  for (let index = 4; index + 3 < deltas.length; index += 4) {
    if (dx * dx + dy * dy >= squaredSpacing) {
      position = { x: position.x + dx / POSITION_STEPS, y: position.y + dy / POSITION_STEPS };
      positions.push(position);
      dx = 0;
      dy = 0;
    }
    dx += deltas[index];
    dy += deltas[index + 1];
  }
  positions.push({ x: position.x + dx / POSITION_STEPS, y: position.y + dy / POSITION_STEPS });
  return positions;
}
