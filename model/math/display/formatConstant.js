// Writes a constant sum as a textbook would.
import Fraction from 'fraction.js';

import { concatNotations, createNotation, SYMBOLS } from './notation';
import { addSums, multiplySums } from '../algebra/arithmetic';
import {
  createRational,
  createSum,
  FRACTION_ONE,
  getRationalValue,
  ONE,
  raiseFraction,
  wrapInAtom,
} from '../algebra/sums';

const FUNCTION_NAMES = { ln: 'ln', sin: 'sin', cos: 'cos', atan: 'arctan', asin: 'arcsin' };
const RADICAL_SIGNS = { 2: '√', 3: '∛', 4: '∜' };
/** Fractions in tenths and finer read better as the decimals that they were typed as. */
const MIN_DECIMAL_DENOMINATOR = 10n;

function addBrackets({ latex, text }) {
  return createNotation(`\\left(${latex}\\right)`, `(${text})`);
}

function bracketCompoundText(text) {
  return /^(?:[√∛∜]?(?:\d+|π|e)(?:\^\d+)?|\([^()]*\))$/.test(text) ? text : `(${text})`;
}

function formatQuotient(numerator, denominator) {
  const numeratorText = /[ ]/.test(numerator.text) ? bracketCompoundText(numerator.text) : numerator.text;
  return createNotation(
    `\\frac{${numerator.latex}}{${denominator.latex}}`,
    `${numeratorText}/${bracketCompoundText(denominator.text)}`,
  );
}

function formatPositiveRational(fraction) {
  const { n, d } = fraction;
  const isDecimal = d === 1n || (d >= MIN_DECIMAL_DENOMINATOR && d % 5n === 0n && 10n ** 12n % d === 0n);
  return isDecimal
    ? createNotation(fraction.toString())
    : formatQuotient(createNotation(`${n}`), createNotation(`${d}`));
}

function formatSuperscript(base, exponent) {
  return createNotation(
    `${base.latex}^{${exponent.latex}}`,
    `${base.text}^${bracketCompoundText(exponent.text)}`,
  );
}

function formatPower(base, exponent, needsBrackets) {
  if (exponent.equals(1)) return base;
  if (exponent.n !== 1n || !RADICAL_SIGNS[exponent.d])
    return formatSuperscript(needsBrackets ? addBrackets(base) : base, createNotation(exponent.toFraction()));
  const command = exponent.d === 2n ? '\\sqrt' : `\\sqrt[${exponent.d}]`;
  return createNotation(
    `${command}{${base.latex}}`,
    RADICAL_SIGNS[exponent.d] + bracketCompoundText(base.text),
  );
}

function formatFactor({ atom: { kind, argument }, exponent: signedExponent }) {
  const exponent = signedExponent.abs();
  if (kind === 'pi') return formatPower(SYMBOLS.pi, exponent);
  if (kind === 'exp' && argument.key === ONE.key) return formatPower(createNotation('e'), exponent);
  if (kind === 'exp')
    return formatSuperscript(
      createNotation('e'),
      formatConstant(multiplySums(createRational(exponent), argument)),
    );
  const content = formatConstant(argument);
  if (kind === 'group')
    return exponent.equals(1) && /[+−]/.test(content.text)
      ? addBrackets(content)
      : formatPower(content, exponent, true);
  const operand = /^[\d.]+$/.test(content.text) ? concatNotations(' ', content) : addBrackets(content);
  return formatPower(
    concatNotations(createNotation(`\\${FUNCTION_NAMES[kind]}`, FUNCTION_NAMES[kind]), operand),
    exponent,
    true,
  );
}

/** Puts the roots of integers under one radical sign: √6 for √2·√3. */
function formatRadicals(factors) {
  if (factors.length === 0) return [];
  const exponent = factors.reduce((divisor, factor) => divisor.gcd(factor.exponent), FRACTION_ONE);
  const radicand = factors.reduce(
    (product, factor) =>
      product.mul(raiseFraction(getRationalValue(factor.atom.argument), factor.exponent.div(exponent))),
    FRACTION_ONE,
  );
  return [formatPower(formatPositiveRational(radicand), exponent)];
}

function formatProduct(integer, factors) {
  const selectFactors = (...kinds) => factors.filter(({ atom }) => kinds.includes(atom.kind));
  const parts = [
    ...selectFactors('pi').map(formatFactor),
    ...formatRadicals(selectFactors('integer')),
    ...selectFactors('exp', 'group').map(formatFactor),
    ...selectFactors(...Object.keys(FUNCTION_NAMES)).map(formatFactor),
  ];
  const allParts = integer === 1n && parts.length > 0 ? parts : [createNotation(`${integer}`), ...parts];
  return allParts.reduce((product, part) => {
    const latexSeparator = /^\d/.test(part.latex) ? '\\cdot ' : '';
    const isJuxtaposable = /^\d*π?$/.test(product.text) && !/^\d/.test(part.text);
    return concatNotations(product, createNotation(latexSeparator, isJuxtaposable ? '' : '·'), part);
  });
}

function formatMagnitude({ coefficient, factors }) {
  if (factors.length === 0) return formatPositiveRational(coefficient.abs());
  const numerator = formatProduct(
    coefficient.n,
    factors.filter(({ exponentValue }) => exponentValue > 0),
  );
  const denominator = formatProduct(
    coefficient.d,
    factors.filter(({ exponentValue }) => exponentValue < 0),
  );
  return denominator.text === '1' ? numerator : formatQuotient(numerator, denominator);
}

/** Rewrites ln 2 + ln 5 as ln 10. */
function mergeLogarithms(sum) {
  const getArgument = ({ factors: [factor, otherFactor] }) =>
    !otherFactor &&
    factor?.atom.kind === 'ln' &&
    factor.exponentValue === 1 &&
    getRationalValue(factor.atom.argument);
  const logarithms = sum.terms.filter(getArgument);
  if (logarithms.length < 2) return sum;
  const magnitude = logarithms.reduce((divisor, term) => divisor.gcd(term.coefficient), new Fraction(0));
  const product = logarithms.reduce(
    (total, term) => total.mul(raiseFraction(getArgument(term), term.coefficient.div(magnitude))),
    FRACTION_ONE,
  );
  const [multiplier, argument] =
    product.valueOf() < 1 ? [magnitude.neg(), product.inverse()] : [magnitude, product];
  return addSums(
    createSum(sum.terms.filter((term) => !getArgument(term))),
    multiplySums(createRational(multiplier), wrapInAtom('ln', createRational(argument))),
  );
}

/** Returns the notation of the constant `sum`. */
export function formatConstant(sum) {
  const { terms } = mergeLogarithms(sum);
  if (terms.length === 0) return createNotation('0');
  if (terms.length > 1 && terms.every(({ coefficient }) => coefficient.d > 1n)) {
    const denominator = terms.reduce(
      (multiple, { coefficient }) => multiple.lcm(coefficient.d),
      FRACTION_ONE,
    );
    return formatQuotient(
      formatConstant(multiplySums(createRational(denominator), sum)),
      formatPositiveRational(denominator),
    );
  }
  const positiveTermsFirst = [...terms].sort(
    (first, second) => Math.sign(second.coefficientValue) - Math.sign(first.coefficientValue),
  );
  return concatNotations(
    ...positiveTermsFirst.flatMap((term, index) => {
      const [positiveSign, negativeSign] =
        index === 0 ? ['', SYMBOLS.negative] : [SYMBOLS.plus, SYMBOLS.minus];
      return [term.coefficientValue < 0 ? negativeSign : positiveSign, formatMagnitude(term)];
    }),
  );
}
