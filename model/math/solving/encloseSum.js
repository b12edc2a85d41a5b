// Interval arithmetic. An enclosure `[low, high]` contains every value that an expression takes.
import { ATOM_FUNCTIONS } from '../algebra/evaluateSum';
import { raiseFloat } from '../floats';
import { spendSteps } from '../workBudget';

const ROUNDING_ERROR = 2 * Number.EPSILON;
const ARGUMENT_RANGES = { ln: [0, Infinity], asin: [-1, 1] };

/** Returns the enclosure of one to four values, widened by their rounding error. */
function encloseValues(first, second = first, third = first, fourth = first) {
  const low = Math.min(Number.MAX_VALUE, first, second, third, fourth);
  const high = Math.max(-Number.MAX_VALUE, first, second, third, fourth);
  if (Number.isNaN(low)) return [-Infinity, Infinity];
  return [low - ROUNDING_ERROR * Math.abs(low), high + ROUNDING_ERROR * Math.abs(high)];
}

function multiplyEnclosures([a, b], [c, d]) {
  // An infinite end is never reached, so 0 · ∞ counts as 0.
  return encloseValues(a * c || 0, a * d || 0, b * c || 0, b * d || 0);
}

function raiseEnclosure([low, high], { exponent, exponentValue }) {
  if (exponentValue === 1) return [low, high];
  const start = low < 0 && exponent.d % 2n === 0n ? 0 : low;
  // The signed zeros give the one-sided limits of a negative power.
  const bases =
    start < 0 && high > 0
      ? [start, -Number.MIN_VALUE, 0, high]
      : [start || 0, high || (start < 0 ? -Number.MIN_VALUE : 0)];
  return encloseValues(...bases.map((base) => raiseFloat(base, exponent, exponentValue)));
}

function encloseSinusoid(kind, [low, high]) {
  if (!(high - low < 2 * Math.PI)) return [-1, 1];
  const peakAngle = kind === 'sin' ? Math.PI / 2 : 0;
  const containsAngle = (angle) => Math.ceil((low - angle) / (2 * Math.PI)) <= (high - angle) / (2 * Math.PI);
  const values = [Math[kind](low), Math[kind](high)];
  if (containsAngle(peakAngle)) values.push(1);
  if (containsAngle(peakAngle + Math.PI)) values.push(-1);
  return encloseValues(...values);
}

function encloseAtom({ kind, argument }, range) {
  if (kind === 'variable') return range;
  if (kind === 'pi') return encloseValues(Math.PI);
  const enclosure = encloseTerms(argument, range);
  if (kind === 'sin' || kind === 'cos') return encloseSinusoid(kind, enclosure);
  // Every other function increases.
  const [min, max] = ARGUMENT_RANGES[kind] ?? enclosure;
  return encloseValues(
    ATOM_FUNCTIONS[kind](Math.max(enclosure[0], min)),
    ATOM_FUNCTIONS[kind](Math.min(enclosure[1], max)),
  );
}

function encloseFactor(factor, range) {
  const { atom, exponentValue } = factor;
  if (atom.kind !== 'exp') return raiseEnclosure(encloseAtom(atom, range), factor);
  const [low, high] = multiplyEnclosures(encloseTerms(atom.argument, range), [exponentValue, exponentValue]);
  return encloseValues(Math.exp(low), Math.exp(high));
}

function encloseTerms(sum, range) {
  let total = [0, 0];
  for (const { coefficientValue, factors } of sum.terms) {
    spendSteps(2 + 3 * factors.length);
    let product = encloseValues(coefficientValue);
    for (const factor of factors) product = multiplyEnclosures(product, encloseFactor(factor, range));
    total = encloseValues(total[0] + product[0], total[1] + product[1]);
  }
  return total;
}

/** Returns an enclosure of `sum` from `min` to `max`, both included. */
export function encloseSum(sum, { min, max }) {
  return encloseTerms(sum, encloseValues(min, max));
}

/** Whether `sum` certainly has no zero in `interval` or on its ends. */
export function excludesZero(sum, interval) {
  const [low, high] = encloseSum(sum, interval);
  return low > 0 || high < 0;
}
