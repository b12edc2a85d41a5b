// A family is a point `{position, value}` that repeats at every multiple of the quantity `step`.
import Fraction from 'fraction.js';

import { formatUnmarked } from './formatQuantity';
import { concatNotations, createNotation, SYMBOLS } from './notation';
import { createRationalQuantity, multiplyQuantities } from '../algebra/quantities';
import { isSameValue } from '../floats';
import { hasSamePhase } from '../study/periodicity';

const MAX_FAMILY_SIZE = 24;

/** Groups the `points` of one cycle into few families: 0 and π become kπ. Members of one share their value. */
export function groupIntoFamilies(points, period) {
  const families = [];
  let remainingPoints = points;
  for (let size = Math.min(points.length, MAX_FAMILY_SIZE); size >= 1; size -= 1) {
    const step = multiplyQuantities(period, createRationalQuantity(new Fraction(1, size)));
    for (const point of remainingPoints.filter(({ x }) => x < step.value)) {
      const members = remainingPoints.filter(
        ({ x, value }) => hasSamePhase(x, point.x, step.value) && isSameValue(value.value, point.value.value),
      );
      if (members.length !== size) continue;
      families.push({ ...point, step });
      remainingPoints = remainingPoints.filter((other) => !members.includes(other));
    }
  }
  return families.sort((first, second) => first.x - second.x);
}

/** Returns `step` times `letter`: kπ/2, 2kπ, 3k. */
function formatMultiple(step, letter) {
  const { latex, text, isExact } = formatUnmarked(step);
  if (/^\d*π/.test(text))
    return { latex: latex.replace('\\pi', `${letter}\\pi`), text: text.replace('π', `${letter}π`), isExact };
  return { ...formatCoefficientProduct({ latex, text }, letter), isExact };
}

/** Returns the notation `coefficient` times `letter`: x, −x, 2x, (1/2)x. */
export function formatCoefficientProduct({ latex, text }, letter) {
  if (text === '1' || text === '−1') return concatNotations(text === '1' ? '' : SYMBOLS.negative, letter);
  const isPlainNumber = /^−?[\d.]+$/.test(text);
  return createNotation(
    text.includes(' ') ? `\\left(${latex}\\right)${letter}` : `${latex} ${letter}`,
    isPlainNumber ? text + letter : `(${text})${letter}`,
  );
}

/** Returns "`position` + `letter`·`step`", with `isExact` if both are exact. */
export function formatFamily({ position, step }, letter) {
  const multiple = formatMultiple(step, letter);
  if (position.value === 0) return multiple;
  const offset = formatUnmarked(position);
  return { ...concatNotations(offset, SYMBOLS.plus, multiple), isExact: offset.isExact && multiple.isExact };
}
