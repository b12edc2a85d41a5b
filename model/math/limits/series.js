// An asymptotic series in t → +∞ is a list of terms `{coefficient, scale}`, largest first. The coefficient
// is a quantity. The scale `{powers: [p, q, r], exponent}` is tᵖ·(ln t)^q·(ln ln t)ʳ·e^exponent, where
// `exponent` is a series of unbounded terms. A coefficient of NaN is only known to be bounded: it is the
// big-O term that ends a series.
import {
  addQuantities,
  createQuantity,
  createRationalQuantity,
  multiplyQuantities,
  raiseQuantity,
} from '../algebra/quantities';
import { spendSteps, throwUnresolved } from '../workBudget';

const POWER_TOLERANCE = 1e-12;

export const BOUNDED_COEFFICIENT = createQuantity(NaN);

export function createScale(powers, exponent = []) {
  return { powers, exponent };
}

export const UNIT_SCALE = createScale([0, 0, 0]);
export const LINEAR_SCALE = createScale([1, 0, 0]);

export function isBigO(term) {
  return Number.isNaN(term.coefficient.value);
}

export function createConstantSeries(coefficient) {
  return coefficient.value === 0 ? [] : [{ coefficient, scale: UNIT_SCALE }];
}

/** Multiplies `series` by `rational`, an integer or a Fraction. */
export function scaleSeries(series, rational) {
  const multiplier = createRationalQuantity(rational);
  return series.map(({ coefficient, scale }) => ({
    coefficient: multiplyQuantities(coefficient, multiplier),
    scale,
  }));
}

/** Returns 1 if `first` outgrows `second`, −1 if `second` outgrows `first`, and 0 if they are equal. */
export function compareScales(first, second) {
  if (first.exponent.length + second.exponent.length > 0) {
    const [difference] = collectTerms([...first.exponent, ...scaleSeries(second.exponent, -1)]);
    if (difference) return Math.sign(difference.coefficient.value);
  }
  for (let index = 0; index < first.powers.length; index += 1) {
    const difference = first.powers[index] - second.powers[index];
    if (Math.abs(difference) > POWER_TOLERANCE) return Math.sign(difference);
  }
  return 0;
}

/** Returns the series that is the sum of `terms`, cut off with a big-O term after `termCount` terms. */
export function collectTerms(terms, termCount = Infinity) {
  spendSteps(2 + 3 * terms.length);
  const groups = [];
  for (const { coefficient, scale } of [...terms].sort((first, second) =>
    compareScales(second.scale, first.scale),
  )) {
    const group = groups.at(-1);
    if (group && compareScales(group.scale, scale) === 0) group.coefficients.push(coefficient);
    else groups.push({ scale, coefficients: [coefficient] });
  }
  const series = [];
  for (const { scale, coefficients } of groups) {
    const coefficient = series.length < termCount ? addQuantities(coefficients) : BOUNDED_COEFFICIENT;
    if (Math.abs(coefficient.value) === Infinity) throwUnresolved('a series coefficient overflows');
    if (coefficient.value !== 0) series.push({ coefficient, scale });
    if (Number.isNaN(coefficient.value)) break;
  }
  return series;
}

export function multiplyTerms(first, second) {
  const powers = first.scale.powers.map((power, index) => power + second.scale.powers[index]);
  const exponentTerms = [...first.scale.exponent, ...second.scale.exponent];
  const coefficient = multiplyQuantities(first.coefficient, second.coefficient);
  if (coefficient.value === 0) throwUnresolved('a series coefficient underflows');
  return {
    coefficient,
    scale: createScale(powers, exponentTerms.length > 1 ? collectTerms(exponentTerms) : exponentTerms),
  };
}

export function multiplySeries(first, second, termCount) {
  return collectTerms(
    first.flatMap((left) => second.map((right) => multiplyTerms(left, right))),
    termCount,
  );
}

/** `exponent` is a Fraction. */
export function raiseTerm({ coefficient, scale }, exponent) {
  const powers = scale.powers.map((power) => power * exponent.valueOf());
  return {
    coefficient: raiseQuantity(coefficient, exponent),
    scale: createScale(powers, scaleSeries(scale.exponent, exponent)),
  };
}

/** Returns the `unbounded` terms, the `constant` quantity and the `vanishing` terms of `series`. */
export function splitSeries(series) {
  const selectTerms = (order) => series.filter(({ scale }) => compareScales(scale, UNIT_SCALE) === order);
  return {
    unbounded: selectTerms(1),
    constant: selectTerms(0)[0]?.coefficient ?? createRationalQuantity(0),
    vanishing: selectTerms(-1),
  };
}
