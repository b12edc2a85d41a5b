// Floating-point helpers. An interval is `{min, max}`; it is open, and either end may be infinite.

const POSITION_TOLERANCE = 1e-12;
const VALUE_TOLERANCE = 1e-10;
const ROUNDING_TOLERANCE = 2e-14;
const ERROR_GROWTH = 50;
const MAX_SNAPPED_ANGLE = 1e4;
/** Not simple ratios, so that a sample does not fall on a special point of a textbook function. */
const SAMPLE_FRACTIONS = [0.4871393, 0.2360679, 0.7853107, 0.0901699, 0.9270509];

export const REAL_LINE = { min: -Infinity, max: Infinity };

export function isClose(first, second, tolerance = POSITION_TOLERANCE) {
  if (first === second) return true;
  const difference = Math.abs(first - second);
  return difference < Infinity && difference <= tolerance * Math.max(Math.abs(first), Math.abs(second));
}

/** Returns 0 if `value` is only the rounding error of operands of size `magnitude`, otherwise `value`. */
export function snapToZero(value, magnitude) {
  return Math.abs(value) < ROUNDING_TOLERANCE * magnitude ? 0 : value;
}

/** Raises `base` to the Fraction `exponent`. Odd roots of negative numbers are real. */
export function raiseFloat(base, exponent, exponentValue = exponent.valueOf()) {
  if (base >= 0 || Number.isInteger(exponentValue)) return base ** exponentValue;
  if (exponent.d % 2n === 0n) return NaN;
  return (exponent.n % 2n === 0n ? 1 : -1) * (-base) ** exponentValue;
}

/** Like `snapToZero`, for operands that already carry the rounding error of many operations. */
export function snapAccumulatedError(value, magnitude) {
  return snapToZero(value, ERROR_GROWTH * magnitude);
}

/** The elementary functions, with results such as sin(π) snapped to exactly 0. */
export const SNAPPED_FUNCTIONS = {
  exp: Math.exp,
  ln: (value) => (value > 0 ? snapAccumulatedError(Math.log(value), 1) : NaN),
  sin: (value) => snapAccumulatedError(Math.sin(value), Math.min(Math.abs(value), MAX_SNAPPED_ANGLE)),
  cos: (value) => snapAccumulatedError(Math.cos(value), Math.min(Math.abs(value), MAX_SNAPPED_ANGLE)),
  atan: Math.atan,
  asin: (value) => Math.asin(isClose(Math.abs(value), 1) ? Math.sign(value) : value),
};

export function isInside({ min, max }, x) {
  return x > min && x < max && !isClose(x, min) && !isClose(x, max);
}

export function isInsideOrOnEnd(interval, x) {
  return isInside(interval, x) || isClose(x, interval.min) || isClose(x, interval.max);
}

export function listSamplePoints({ min, max }) {
  return SAMPLE_FRACTIONS.map((fraction) => {
    if (min === -Infinity && max === Infinity) return 6 * fraction - 2;
    if (max === Infinity) return min + 2 * fraction * Math.max(1, Math.abs(min));
    if (min === -Infinity) return max - 2 * fraction * Math.max(1, Math.abs(max));
    return min + fraction * (max - min);
  });
}

/** Returns `positions` in ascending order, without those that repeat another up to rounding. */
export function sortDistinct(positions) {
  return [...positions]
    .sort((first, second) => first - second)
    .filter((x, index, sorted) => index === 0 || !isClose(x, sorted[index - 1]));
}

/** Returns the consecutive intervals into which `positions` cut `interval`. */
export function splitInterval(interval, positions) {
  const ends = [interval.min, ...sortDistinct(positions.filter((x) => isInside(interval, x))), interval.max];
  return ends.slice(1).map((max, index) => ({ min: ends[index], max }));
}

/** Returns the common part of two intervals, or null if they share at most an end. */
export function intersectIntervals(first, second) {
  const min = Math.max(first.min, second.min);
  const max = Math.min(first.max, second.max);
  return min < max && !isClose(min, max) ? { min, max } : null;
}

/** Returns where `getSign` changes in the finite `interval`, given that it starts as `startSign`. */
export function bisectInterval({ min, max }, startSign, getSign) {
  let [low, high] = [min, max];
  for (;;) {
    const middle = low < 0 && high > 0 ? 0 : low / 2 + high / 2;
    if (middle <= low || middle >= high) return middle;
    const sign = getSign(middle);
    if (sign === 0) return middle;
    if (sign === startSign) low = middle;
    else high = middle;
  }
}

/** Compares values of a function, which carry more rounding error than positions do. */
export function isSameValue(first, second) {
  return isClose(first, second, VALUE_TOLERANCE) || (Number.isNaN(first) && Number.isNaN(second));
}
