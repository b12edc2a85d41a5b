import { addSums, distributeProduct } from './arithmetic';
import { createFactor, createProduct, listFactors, ONE } from './sums';
import { groupBy } from '../../../utils/collections';
import { assertStepsRemain } from '../workBudget';

function isExpandable({ atom, exponentValue }) {
  return atom.kind === 'group' && exponentValue >= 1;
}

function expandTerm({ coefficient, factors }) {
  const keptFactors = factors.map((factor) =>
    isExpandable(factor) ? createFactor(factor.atom, factor.exponent.mod(1)) : factor,
  );
  let product = createProduct(keptFactors, coefficient);
  for (const { atom, exponentValue } of factors.filter(isExpandable)) {
    const content = expandSum(atom.argument);
    for (let count = 1; count <= exponentValue; count += 1) product = distributeProduct(product, content);
  }
  return product;
}

/** A bracket usually adds a term to a product, so n brackets take about n² multiplications of 6 steps. */
function estimateExpansionSteps({ factors }) {
  const bracketCount = factors
    .filter(isExpandable)
    .reduce((total, { exponentValue }) => total + Math.floor(exponentValue), 0);
  return 6 * bracketCount ** 2;
}

/** Multiplies out all brackets other than denominators and those under a root. */
export function expandSum(sum) {
  if (!listFactors(sum).some(isExpandable)) return sum;
  assertStepsRemain(sum.terms.reduce((total, term) => total + estimateExpansionSteps(term), 0));
  return expandSum(addSums(...sum.terms.map(expandTerm)));
}

/** Returns the lowest power of each atom that is in every term of `sum` or in a denominator. */
function findCommonFactors(sum) {
  return [...groupBy(listFactors(sum), ({ atom }) => atom.key).values()].flatMap((factors) => {
    const lowest = factors.reduce((first, second) =>
      second.exponentValue < first.exponentValue ? second : first,
    );
    return factors.length === sum.terms.length || lowest.exponentValue < 0 ? [lowest] : [];
  });
}

/** Writes `sum` as `factors` times a `remainder` that is expanded and has no denominator or common factor. */
export function factorizeSum(sum) {
  let common = ONE;
  let remainder = sum;
  for (;;) {
    const factors = findCommonFactors(remainder);
    if (factors.length > 0) {
      const reciprocals = factors.map(({ atom, exponent }) => createFactor(atom, exponent.neg()));
      common = distributeProduct(common, createProduct(factors));
      remainder = distributeProduct(remainder, createProduct(reciprocals));
    }
    const expansion = expandSum(remainder);
    if (expansion === remainder) return { factors: listFactors(common), remainder };
    remainder = expansion;
  }
}

/** Whether exact algebra reduces `sum` to 0. False does not prove the opposite. */
export function isProvablyZero(sum) {
  const { factors, remainder } = factorizeSum(sum);
  return (
    remainder.terms.length === 0 ||
    factors.some(
      ({ atom, exponentValue }) =>
        atom.kind === 'group' && exponentValue > 0 && isProvablyZero(atom.argument),
    )
  );
}
