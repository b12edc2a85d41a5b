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
