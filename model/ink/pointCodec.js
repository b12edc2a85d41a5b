// An ink point is `[x, y, pressure, t]`: surface coordinates, pressure from 0 to 1, and milliseconds
// since the stroke began. A stroke stores its points as base64 VLQ deltas, about 6 characters a point.
import { decode, encode } from 'vlq';

export const POSITION_STEPS = 32;
const PRESSURE_STEPS = 64;
/** The first two VLQ values. Each ends with the first digit below 32. */
const FIRST_POSITION_PATTERN = /^(?:[^A-Za-f]*[A-Za-f]){2}/;

export function encodePoints(points) {
  const deltas = [];
  let previous = [0, 0, 0, 0];
  for (const point of points) {
    const steps = [
      Math.round(point[0] * POSITION_STEPS),
      Math.round(point[1] * POSITION_STEPS),
      Math.round(point[2] * PRESSURE_STEPS),
      Math.round(point[3]),
    ];
    deltas.push(
      steps[0] - previous[0],
      steps[1] - previous[1],
      steps[2] - previous[2],
      steps[3] - previous[3],
    );
    previous = steps;
  }
  return encode(deltas);
}

/** Moves all of `encodedPoints` by rewriting the first position, to which the others are relative. */
export function translatePoints(encodedPoints, dx, dy) {
  return encodedPoints.replace(FIRST_POSITION_PATTERN, (encodedPosition) => {
    const [x, y] = decode(encodedPosition);
    return encode([x + Math.round(dx * POSITION_STEPS), y + Math.round(dy * POSITION_STEPS)]);
  });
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
