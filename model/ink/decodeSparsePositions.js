import { POSITION_STEPS } from './pointCodec';

const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const DIGITS_BY_CODE = Array.from({ length: 128 }, (_, code) =>
  BASE64_DIGITS.indexOf(String.fromCharCode(code)),
);
const textEncoder = new TextEncoder();

/**
 * Returns the `[x, y]` of the first point, the last, and those at least `spacing` apart between them.
 *
 * A zoomed-out view runs this for every stroke, so it reads the digits itself and skips pressure and time,
 * which takes half as long as `decodePoints`. A VLQ digit has five value bits, and is 32 or more if another
 * follows. The lowest bit of a value is its sign.
 */
export function decodeSparsePositions(encodedPoints, spacing) {
  const codes = textEncoder.encode(encodedPoints);
  const codeCount = codes.length;
  const squaredSpacing = Math.round((spacing * POSITION_STEPS) ** 2);
  const positions = [];
  let index = 0;

  function readValue() {
    let digit = DIGITS_BY_CODE[codes[index++]];
    let bits = digit & 31;
    for (let shift = 5; digit >= 32; shift += 5) {
      digit = DIGITS_BY_CODE[codes[index++]];
      bits |= (digit & 31) << shift;
    }
    return bits & 1 ? -(bits >>> 1) : bits >>> 1;
  }

  let [x, y, dx, dy] = [0, 0, 0, 0];
  while (index < codeCount) {
    const isFirst = index === 0;
    dx += readValue();
    dy += readValue();
    while (DIGITS_BY_CODE[codes[index++]] >= 32); // Pressure
    while (DIGITS_BY_CODE[codes[index++]] >= 32); // Time
    if (isFirst || index >= codeCount || dx * dx + dy * dy >= squaredSpacing) {
      x += dx;
      y += dy;
      dx = 0;
      dy = 0;
      positions.push([x / POSITION_STEPS, y / POSITION_STEPS]);
    }
  }
  return positions;
}
