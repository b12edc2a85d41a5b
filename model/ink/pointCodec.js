// An ink point is `[x, y, pressure, t]`: surface coordinates, pressure from 0 to 1, and milliseconds
// since the stroke began. A stroke stores its points as base64 VLQ deltas, about 6 characters a point.
import { decode, encode } from 'vlq';

const POSITION_STEPS = 32;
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

/** With a `spacing`, returns only the first point, the last, and those at least that far apart between them. */
export function decodePoints(encodedPoints, spacing = 0) {
  const deltas = decode(encodedPoints);
  const lastIndex = deltas.length - (deltas.length % 4) - 4;
  const squaredSpacing = Math.round((spacing * POSITION_STEPS) ** 2);
  const points = [];
  let x = 0;
  let y = 0;
  let pressure = 0;
  let time = 0;
  let dx = 0;
  let dy = 0;
  for (let index = 0; index <= lastIndex; index += 4) {
    dx += deltas[index];
    dy += deltas[index + 1];
    pressure += deltas[index + 2];
    time += deltas[index + 3];
    if (dx * dx + dy * dy < squaredSpacing && index > 0 && index < lastIndex) continue;
    x += dx;
    y += dy;
    dx = 0;
    dy = 0;
    points.push([x / POSITION_STEPS, y / POSITION_STEPS, pressure / PRESSURE_STEPS, time]);
  }
  return points;
}
