// The exact form of a smooth expression. Equal `key`s mean equal values.
//
//   sum     {terms}
//   term    {coefficient, factors}   a Fraction times a product
//   factor  {atom, exponent}         the exponent is a Fraction
//   atom    {kind, argument?}        variable, pi, integer (under a root), group (a sum in brackets),
//                                    or exp, ln, sin, cos, atan or asin of a sum
import Fraction from 'fraction.js';

import { compareStrings } from '../../../utils/collections';
import { spendSteps } from '../workBudget';

export const FRACTION_ONE = new Fraction(1);

export function createAtom(kind, argument) {
  const depth = 1 + Math.max(0, ...listFactors(argument).map(({ atom }) => atom.depth));
  return { kind, argument, key: `${kind}(${argument.key})`, isConstant: argument.isConstant, depth };
}

export function createFactor(atom, exponent = FRACTION_ONE) {
  return { atom, exponent, exponentValue: exponent.valueOf(), key: `${atom.key}^${exponent.toFraction()}` };
}

function assembleTerm(coefficient, factors) {
  return {
    coefficient,
    coefficientValue: coefficient.valueOf(),
    factors,
    key: factors.map((factor) => factor.key).join('*'),
    isConstant: factors.every(({ atom }) => atom.isConstant),
  };
}

function assembleSum(terms) {
  const key = terms.map((term) => `${term.coefficient.toFraction()}*${term.key}`).join('+');
  return { terms, key, isConstant: terms.every((term) => term.isConstant) };
}

function createSymbol(kind, isConstant) {
  return assembleSum([
    assembleTerm(FRACTION_ONE, [createFactor({ kind, key: kind[0], isConstant, depth: 0 })]),
  ]);
}

/** `value` is an integer, a BigInt or a Fraction. */
export function createRational(value) {
  const fraction = new Fraction(value);
  return assembleSum(fraction.n === 0n ? [] : [assembleTerm(fraction, [])]);
}

export const ZERO = createRational(0);
export const ONE = createRational(1);
export const VARIABLE = createSymbol('variable', false);
export const PI = createSymbol('pi', true);

/** Returns `sum` as a Fraction, or null if it is not a rational number. */
export function getRationalValue({ terms }) {
  if (terms.length === 0) return new Fraction(0);
  return terms.length === 1 && terms[0].factors.length === 0 ? terms[0].coefficient : null;
}

/** Raises the Fraction `base` to the whole Fraction `exponent`. */
export function raiseFraction(base, exponent) {
  spendSteps((base.toFraction().length * Math.abs(exponent.valueOf())) / 2);
  return base.pow(exponent);
}

/** Merges the factors that share an atom, and moves whole powers of integers into the coefficient. */
export function createTerm(coefficient, factors) {
  spendSteps(4 + 2 * factors.length);
  const factorsByAtom = new Map();
  for (const factor of factors) {
    const previous = factorsByAtom.get(factor.atom.key);
    factorsByAtom.set(
      factor.atom.key,
      previous ? createFactor(factor.atom, previous.exponent.add(factor.exponent)) : factor,
    );
  }
  let product = coefficient;
  const mergedFactors = [...factorsByAtom.values()]
    .map((factor) => {
      if (factor.atom.kind !== 'integer') return factor;
      const wholeExponent = factor.exponent.floor();
      product = product.mul(raiseFraction(getRationalValue(factor.atom.argument), wholeExponent));
      return createFactor(factor.atom, factor.exponent.sub(wholeExponent));
    })
    .filter((factor) => factor.exponentValue !== 0)
    .sort((first, second) => compareStrings(first.atom.key, second.atom.key));
  return assembleTerm(product, mergedFactors);
}

/** Collects like terms. */
export function createSum(terms) {
  const termsByKey = new Map();
  for (const term of terms) {
    const previous = termsByKey.get(term.key);
    termsByKey.set(
      term.key,
      previous ? assembleTerm(previous.coefficient.add(term.coefficient), term.factors) : term,
    );
  }
  const sum = assembleSum(
    [...termsByKey.values()]
      .filter((term) => term.coefficient.n !== 0n)
      .sort((first, second) => compareStrings(first.key, second.key)),
  );
  spendSteps(4 + 2 * terms.length + sum.key.length / 50);
  return sum;
}

export function createProduct(factors, coefficient = FRACTION_ONE) {
  return createSum([createTerm(coefficient, factors)]);
}

/** Returns the sum that is only the atom `kind` of `argument`, without simplifying it. */
export function wrapInAtom(kind, argument) {
  return createProduct([createFactor(createAtom(kind, argument))]);
}

export function listFactors(sum) {
  return sum.terms.flatMap((term) => term.factors);
}

/** Like `listFactors`, with the factors inside arguments too. */
export function listNestedFactors(sum) {
  spendSteps(sum.terms.length);
  return listFactors(sum).flatMap((factor) =>
    factor.atom.argument ? [factor, ...listNestedFactors(factor.atom.argument)] : [factor],
  );
}

export function isOscillating(atom) {
  return (atom.kind === 'sin' || atom.kind === 'cos') && !atom.isConstant;
}

export function isPositiveAtom({ kind }) {
  return kind === 'exp' || kind === 'pi' || kind === 'integer';
}
