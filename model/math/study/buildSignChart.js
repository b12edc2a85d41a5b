// A sign chart is `{segments, zeros, coverage, omitsZeros}`. Its segments are the open intervals between
// breakpoints and zeros, each with the sign just inside its ends: `startSign` and `endSign`. These are
// equal unless the coverage is partial.
import { COMPLETE, PARTIAL, RESTRICTED } from './coverage';
import { differentiateSum } from '../algebra/differentiateSum';
import { bisectInterval, intersectIntervals, isClose, splitInterval } from '../floats';
import { PADDED_SEARCH_INTERVAL } from '../solving/findOscillatingRoots';
import { findZeros } from '../solving/findZeros';
import { estimateSign, getEquationSign, getSignOnInterval } from '../solving/signs';
import { runWithBudget, STEP_BUDGETS } from '../workBudget';

const SAMPLE_COUNT = 200;

function differentiatePieces(pieces, order) {
  const definedPieces = pieces.filter((piece) => piece.formula);
  if (order === 0) return definedPieces;
  return differentiatePieces(pieces, order - 1).map((piece) => ({
    ...piece,
    formula: differentiateSum(piece.formula),
  }));
}

function solveSignChart(pieces) {
  const results = pieces.map((piece) => ({ piece, ...findZeros(piece.formula, piece) }));
  const isRestricted = results.some((result) => result.omitsSignChanges);
  const segments = results.flatMap(({ piece, zeros }) => {
    const interval = isRestricted ? intersectIntervals(piece, PADDED_SEARCH_INTERVAL) : piece;
    return (
      interval
        ? splitInterval(
            interval,
            zeros.map(({ x }) => x),
          )
        : []
    ).map((section) => {
      const sign = getSignOnInterval(piece.formula, section);
      return { ...section, startSign: sign, endSign: sign };
    });
  });
  return {
    segments,
    zeros: results.flatMap((result) => result.zeros),
    coverage: isRestricted ? RESTRICTED : COMPLETE,
    omitsZeros: results.some((result) => result.omitsZeros),
  };
}

/** Adds to `chart` each sign change of `piece` that shows between evenly spaced samples. */
function samplePiece(chart, { formula, ...piece }) {
  const interval = Number.isFinite(piece.max - piece.min)
    ? piece
    : intersectIntervals(piece, PADDED_SEARCH_INTERVAL);
  if (!interval) return;
  const step = (interval.max - interval.min) / SAMPLE_COUNT;
  let previous = { sign: 0 };
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const end = interval.min + (index + 0.5) * step;
    const sign = estimateSign(formula, end);
    if (
      sign * previous.sign === -1 &&
      getEquationSign(formula, previous.x) * getEquationSign(formula, end) === -1
    ) {
      const x = bisectInterval({ min: previous.x, max: end }, -sign, (middle) =>
        estimateSign(formula, middle),
      );
      chart.zeros.push({ x, equation: formula });
      chart.segments.push({ min: previous.x, max: x, endSign: -sign }, { min: x, max: end, startSign: sign });
    }
    previous = { x: end, sign };
  }
}

/** Returns the sign chart of the derivative of `order` (0 for the function itself) of `pieces`. */
export function buildSignChart(pieces, order) {
  const solvedChart = runWithBudget(STEP_BUDGETS.signChart, () =>
    solveSignChart(differentiatePieces(pieces, order)),
  );
  if (solvedChart) return solvedChart;
  const chart = { segments: [], zeros: [], coverage: PARTIAL, omitsZeros: true };
  runWithBudget(STEP_BUDGETS.sampling, () =>
    differentiatePieces(pieces, order).forEach((piece) => samplePiece(chart, piece)),
  );
  return chart;
}

/** Returns the signs `[left, right]` of `chart` next to `x`. An unknown one is undefined. */
export function getAdjacentSigns({ segments }, x) {
  return [
    segments.find(({ max }) => isClose(max, x))?.endSign,
    segments.find(({ min }) => isClose(min, x))?.startSign,
  ];
}
