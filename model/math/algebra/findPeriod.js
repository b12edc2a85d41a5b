import { divideSums, multiplySums } from './arithmetic';
import { findLinearSlope } from './differentiateSum';
import { evaluateSum } from './evaluateSum';
import { createRational, getRationalValue, isOscillating, listFactors, PI } from './sums';

/** Returns the slope of each sine's or cosine's argument in `sum`, and null for any other use of the variable. */
function listFrequencies(sum) {
  return listFactors(sum).flatMap(({ atom }) => {
    if (atom.isConstant) return [];
    if (atom.kind === 'variable') return [null];
    const frequency = isOscillating(atom) && findLinearSlope(atom.argument);
    return frequency ? [frequency] : listFrequencies(atom.argument);
  });
}

/** Returns the least common period of sinusoids with `frequencies`, or null if one is null or there is none. */
export function findCommonPeriod(frequencies) {
  if (frequencies.length === 0 || frequencies.includes(null)) return null;
  const [reference] = frequencies;
  const ratios = frequencies.map((frequency) => getRationalValue(divideSums(frequency, reference)));
  if (ratios.includes(null)) return null;
  const divisor = ratios.reduce((first, second) => first.gcd(second)).mul(Math.sign(evaluateSum(reference)));
  return divideSums(multiplySums(createRational(divisor.inverse().mul(2)), PI), reference);
}

/** Returns a period of `sum`, not always the least, or null. */
export function findSumPeriod(sum) {
  return findCommonPeriod(listFrequencies(sum));
}
