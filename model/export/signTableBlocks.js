import { createNotation } from '../math/display/notation';

const EMPTY_CELL = createNotation('');
const UNDEFINED_CELL = createNotation('\\|', '‖');
const TRENDS_BY_SIGN = new Map([
  [1, [createNotation('+'), createNotation('\\nearrow', '↗')]],
  [-1, [createNotation('-', '−'), createNotation('\\searrow', '↘')]],
  [0, [createNotation('0'), createNotation('\\rightarrow', '→')]],
]);

/** Returns the cells of the slope and the value. */
function getTrendCells(sign) {
  return TRENDS_BY_SIGN.get(sign) ?? [UNDEFINED_CELL, UNDEFINED_CELL];
}

function getPointCells({ position, isInfinite, slopeSign, value }) {
  if (isInfinite) return [position, EMPTY_CELL, EMPTY_CELL];
  return [position, getTrendCells(slopeSign)[0], value ?? UNDEFINED_CELL];
}

/** Returns the `TextBlock`s of a result of `buildSignTable`, for a function of `symbol`. */
export function getSignTableBlocks({ columns: points, signs, note }, symbol) {
  const columns = [
    [createNotation(symbol), createNotation("f'", 'f′'), createNotation('f')],
    getPointCells(points[0]),
    ...points
      .slice(1)
      .flatMap((point, index) => [[EMPTY_CELL, ...getTrendCells(signs[index])], getPointCells(point)]),
  ];
  const legend = columns.flat().includes(UNDEFINED_CELL) ? 'A double bar means undefined.' : '';
  return [
    { kind: 'label', text: 'Sign table' },
    { kind: 'table', columns },
    { kind: 'note', text: `${note} ${legend}`.trim() },
  ];
}
