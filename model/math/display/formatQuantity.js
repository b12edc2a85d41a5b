import { formatConstant } from './formatConstant';
import { concatNotations, createNotation, SYMBOLS } from './notation';
import { simplifyConstant } from '../algebra/exactForms';
import { tryResolve } from '../workBudget';

const SIGNIFICANT_DIGIT_COUNT = 5;
/** A longer exact form says less than its decimal does. */
const MAX_EXACT_TEXT_LENGTH = 24;

/** Returns the notation of the finite `value`, rounded to `digitCount` significant digits. */
export function formatDecimal(value, digitCount = SIGNIFICANT_DIGIT_COUNT) {
  const magnitude = Number(Math.abs(value).toPrecision(digitCount));
  const sign = value < 0 ? SYMBOLS.negative : '';
  if (magnitude === 0 || (magnitude >= 1e-5 && magnitude < 1e9))
    return concatNotations(sign, String(magnitude));
  const [mantissa, exponent] = magnitude.toExponential().split('e').map(Number);
  return concatNotations(
    sign,
    createNotation(`${mantissa}\\times 10^{${exponent}}`, `${mantissa}×10^${exponent}`),
  );
}

/** Returns the notation of `quantity`, with `isExact` unless it is a rounded decimal. It adds no ≈. */
export function formatUnmarked(quantity) {
  const exactNotation = tryResolve(() => {
    const exact = quantity.getExact();
    return exact && formatConstant(simplifyConstant(exact));
  });
  if (exactNotation?.text.length <= MAX_EXACT_TEXT_LENGTH) return { ...exactNotation, isExact: true };
  if (!Number.isFinite(quantity.value)) return createNotation('\\text{out of range}', 'out of range');
  // Large values keep two decimal places, so that neighbors stay distinct.
  const integerDigitCount = Math.ceil(Math.log10(Math.abs(quantity.value)));
  return formatDecimal(
    quantity.value,
    integerDigitCount > 3 && integerDigitCount <= 9 ? integerDigitCount + 2 : undefined,
  );
}

/** Puts ≈ before a notation that lacks `isExact`. */
export function markApproximation({ latex, text, isExact }) {
  return isExact ? createNotation(latex, text) : createNotation(`{\\approx}\\,{${latex}}`, `≈ ${text}`);
}

/** Returns the verified exact form of `quantity`, or its decimal after ≈. */
export function formatQuantity(quantity) {
  return markApproximation(formatUnmarked(quantity));
}

/** Returns "`symbol` = …", or "`symbol` ≈ …" unless `notation.isExact`. */
export function formatEquality(symbol, notation) {
  return concatNotations(`${symbol} `, notation.isExact ? '= ' : SYMBOLS.approximately, notation);
}

export function formatInfinity(direction) {
  return concatNotations(direction < 0 ? SYMBOLS.negative : createNotation('{+}', '+'), SYMBOLS.infinity);
}
