import { formatCoefficientProduct, formatFamily, groupIntoFamilies } from './families';
import {
  formatEquality,
  formatInfinity,
  formatQuantity,
  formatUnmarked,
  markApproximation,
} from './formatQuantity';
import { concatNotations, createNotation, getValueSymbol, joinNotations, SYMBOLS } from './notation';
import { isClose } from '../floats';
import { isInDomain } from '../study/createPointFactory';
import { selectFirstCycle } from '../study/periodicity';

const MAX_EXCLUDED_POINT_COUNT = 4;

function formatSet(members) {
  return concatNotations(
    createNotation('\\left\\{', '{'),
    joinNotations(members, SYMBOLS.comma),
    createNotation('\\right\\}', '}'),
  );
}

function formatPair(opener, first, second, closer) {
  return concatNotations(
    createNotation(`\\left${opener}`, opener),
    first,
    SYMBOLS.comma,
    second,
    createNotation(`\\right${closer}`, closer),
  );
}

/** Returns the functions that write the points, intervals and lines of `curve`, whose variable is `symbol`. */
export function createListFormatter({ period, getPoint, pieces, breakpoints }, symbol) {
  const indexLetter = symbol === 'k' ? 'n' : 'k';

  /** Returns the points of `list`, as families if it repeats. */
  const listPoints = ({ items, repeats }) => (repeats ? groupIntoFamilies(items, period) : items);
  const formatUnmarkedPosition = (point) =>
    point.step ? formatFamily(point, indexLetter) : formatUnmarked(point.position);
  const formatPosition = (point) => markApproximation(formatUnmarkedPosition(point));
  const formatVerticalLine = (point) => formatEquality(symbol, formatUnmarkedPosition(point));

  function formatEnd(x, repeats) {
    return Number.isFinite(x)
      ? formatPosition({ ...getPoint(x), step: repeats && period })
      : formatInfinity(x);
  }

  function formatInterval({ min, max, minClosed, maxClosed }, repeats) {
    if (min === -Infinity && max === Infinity) return SYMBOLS.realLine;
    if (min === max) return formatSet([formatEnd(min, repeats)]);
    const [opener, closer] = [minClosed ? '[' : '(', maxClosed ? ']' : ')'];
    return formatPair(opener, formatEnd(min, repeats), formatEnd(max, repeats), closer);
  }

  /** Returns the points that `domain` lacks if it is the real line without a few, otherwise none. */
  function listExcludedPoints({ items, repeats }) {
    if (repeats) {
      const excludedPoints = selectFirstCycle(breakpoints, period.value).filter(
        (point) => !isInDomain(point),
      );
      return pieces.every((piece) => piece.formula) ? groupIntoFamilies(excludedPoints, period) : [];
    }
    const hasNoGap = items.every(({ min }, index) => isClose(min, items[index - 1]?.max ?? -Infinity));
    return hasNoGap && items.at(-1)?.max === Infinity ? items.slice(1).map(({ min }) => getPoint(min)) : [];
  }

  return {
    indexLetter,
    listPoints,
    formatInterval,
    formatVerticalLine,
    formatRoot: (point) => (point.step ? formatVerticalLine(point) : formatPosition(point)),
    formatPoint: (point) => formatPair('(', formatPosition(point), formatQuantity(point.value), ')'),

    /** Returns "ℝ ∖ {…}" if that is a short way to write `domain`, otherwise null. */
    formatPuncturedLine(domain) {
      const points = listExcludedPoints(domain);
      if (points.length === 0 || points.length > MAX_EXCLUDED_POINT_COUNT) return null;
      return concatNotations(
        SYMBOLS.realLine,
        createNotation('\\setminus', ' \\ '),
        formatSet(points.map(formatPosition)),
      );
    },

    formatAsymptoticLine({ slope, intercept, directions }) {
      const [slopeNotation, interceptNotation] = [slope, intercept].map(formatUnmarked);
      const parts = [
        ...(slope.value === 0 ? [] : [formatCoefficientProduct(slopeNotation, symbol)]),
        ...(slope.value !== 0 && intercept.value === 0 ? [] : [interceptNotation]),
      ];
      const { latex, text } = joinNotations(parts, SYMBOLS.plus);
      const isExact = slopeNotation.isExact && interceptNotation.isExact;
      const line = formatEquality(getValueSymbol(symbol), {
        latex: latex.replace('+{-}', '-'),
        text: text.replace('+ −', '− '),
        isExact,
      });
      if (directions.length === 2) return line;
      return concatNotations(
        line,
        createNotation(`\\ \\ (${symbol}\\to `, ` (${symbol} → `),
        formatInfinity(directions[0]),
        ')',
      );
    },
  };
}
