// Elementary functions of a series. Each keeps at most `termCount` terms.
import Fraction from 'fraction.js';

import {
  BOUNDED_COEFFICIENT,
  collectTerms,
  compareScales,
  createConstantSeries,
  createScale,
  isBigO,
  multiplySeries,
  multiplyTerms,
  raiseTerm,
  scaleSeries,
  splitSeries,
} from './series';
import {
  applyToQuantity,
  createExactQuantity,
  createQuantity,
  createRationalQuantity,
  multiplyQuantities,
} from '../algebra/quantities';
import { PI } from '../algebra/sums';
import { throwUnresolved } from '../workBudget';

const MINUS_ONE = new Fraction(-1);
/** The logarithms of t and of ln t. */
const LOGARITHM_SCALES = [createScale([0, 1, 0]), createScale([0, 0, 1])];

/** Returns the sum of `getCoefficient(k)`·`vanishing`ᵏ by Horner's rule. */
function composeTaylorSeries(getCoefficient, vanishing, termCount) {
  if (vanishing.length === 0) return createConstantSeries(getCoefficient(0));
  let series = createConstantSeries(BOUNDED_COEFFICIENT);
  for (let degree = termCount - 1; degree >= 0; degree -= 1) {
    const higherTerms = multiplySeries(series, vanishing, termCount);
    series = [...createConstantSeries(getCoefficient(degree)), ...higherTerms];
  }
  return series;
}

/** Returns the quantity `getFactor(0)`·…·`getFactor(degree − 1)` / `degree`!. */
function divideByFactorial(degree, getFactor = () => 1) {
  let product = new Fraction(1);
  for (let index = 0; index < degree; index += 1) product = product.mul(getFactor(index)).div(index + 1);
  return createRationalQuantity(product);
}

/** Returns the terms v with `series` = its leading term × (1 + v). */
function divideByLeadingTerm([leadingTerm, ...otherTerms]) {
  if (!leadingTerm || isBigO(leadingTerm)) throwUnresolved('the leading term of series is unknown');
  return otherTerms.map((term) => multiplyTerms(term, raiseTerm(leadingTerm, MINUS_ONE)));
}

/** `exponent` is a Fraction. */
export function raiseSeries(series, exponent, termCount) {
  if (exponent.equals(1)) return series;
  if (exponent.valueOf() > 0 && series.length <= 1) return series.map((term) => raiseTerm(term, exponent));
  const getBinomial = (degree) => divideByFactorial(degree, (index) => exponent.sub(index));
  const binomialSeries = composeTaylorSeries(getBinomial, divideByLeadingTerm(series), termCount);
  return multiplySeries([raiseTerm(series[0], exponent)], binomialSeries, termCount);
}

function applyExp(series, termCount) {
  const { unbounded, constant, vanishing } = splitSeries(series);
  const scale = createScale([0, 0, 0], []);
  for (const term of unbounded) {
    if (isBigO(term)) throwUnresolved('an unbounded term of the exponent is unknown');
    const powerIndex = LOGARITHM_SCALES.findIndex((other) => compareScales(term.scale, other) === 0);
    if (powerIndex >= 0) scale.powers[powerIndex] = term.coefficient.value;
    else if (compareScales(term.scale, LOGARITHM_SCALES[0]) > 0) scale.exponent.push(term);
    else throwUnresolved('the exponent grows more slowly than ln t');
  }
  const taylorSeries = composeTaylorSeries(divideByFactorial, vanishing, termCount);
  return multiplySeries([{ coefficient: applyToQuantity('exp', constant), scale }], taylorSeries, termCount);
}

function applyLn(series, termCount) {
  const getCoefficient = (degree) =>
    createRationalQuantity(degree === 0 ? 0 : new Fraction(degree % 2 ? 1 : -1, degree));
  const taylorSeries = composeTaylorSeries(getCoefficient, divideByLeadingTerm(series), termCount);
  const { coefficient, scale } = series[0];
  if (scale.powers[2] !== 0) throwUnresolved('ln ln ln t has no scale');
  const logarithmTerms = LOGARITHM_SCALES.map((logarithmScale, index) => {
    const power = scale.powers[index];
    return {
      coefficient: Number.isInteger(power) ? createRationalQuantity(power) : createQuantity(power),
      scale: logarithmScale,
    };
  });
  const constantSeries = createConstantSeries(applyToQuantity('ln', coefficient));
  return collectTerms([...scale.exponent, ...logarithmTerms, ...constantSeries, ...taylorSeries], termCount);
}

/** Applies the derivative of the sine of order `phase`: 0 for the sine and 1 for the cosine. */
function applySinusoid(series, termCount, phase) {
  const { unbounded, constant, vanishing } = splitSeries(series);
  if (unbounded.length > 0) return createConstantSeries(BOUNDED_COEFFICIENT);
  function getCoefficient(degree) {
    const order = (degree + phase) % 4;
    const derivative = multiplyQuantities(
      applyToQuantity(order % 2 ? 'cos' : 'sin', constant),
      createRationalQuantity(order < 2 ? 1 : -1),
    );
    return multiplyQuantities(derivative, divideByFactorial(degree));
  }
  return composeTaylorSeries(getCoefficient, vanishing, termCount);
}

function applyAtan(series, termCount) {
  const getCoefficient = (degree) =>
    createRationalQuantity(degree % 2 ? new Fraction(degree % 4 === 1 ? 1 : -1, degree) : 0);
  const { unbounded, constant, vanishing } = splitSeries(series);
  if (unbounded.length > 0) {
    // atan u = ±π/2 + atan(−1/u)
    const argument = scaleSeries(raiseSeries(series, MINUS_ONE, termCount), -1);
    const limit = scaleSeries(
      createConstantSeries(createExactQuantity(PI)),
      new Fraction(Math.sign(series[0].coefficient.value), 2),
    );
    return [...limit, ...composeTaylorSeries(getCoefficient, argument, termCount)];
  }
  // atan u = atan c + atan((u − c)/(1 + cu))
  const product = multiplySeries(createConstantSeries(constant), series, termCount);
  const denominator = collectTerms([...createConstantSeries(createRationalQuantity(1)), ...product]);
  const argument = multiplySeries(vanishing, raiseSeries(denominator, MINUS_ONE, termCount), termCount);
  return [
    ...createConstantSeries(applyToQuantity('atan', constant)),
    ...composeTaylorSeries(getCoefficient, argument, termCount),
  ];
}

export const SERIES_FUNCTIONS = {
  group: (series) => series,
  exp: applyExp,
  ln: applyLn,
  sin: (series, termCount) => applySinusoid(series, termCount, 0),
  cos: (series, termCount) => applySinusoid(series, termCount, 1),
  atan: applyAtan,
};
