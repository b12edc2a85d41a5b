import { toViewPoint } from './graphWindow';
import { clampNumber } from '../../../utils/clampNumber';
import { formatPoint } from '../../geometry/pathData';
import { formatDecimal } from '../display/formatQuantity';
import { getValueSymbol } from '../display/notation';

const LABEL = { fontSize: 11, height: 15, width: 90, digitWidth: 6.5, gap: 4 };
const MIN_TICK_SPACING = { x: 36, y: 26 };
const TICK_DIGIT_COUNT = 12;

export function buildLinePath(start, end) {
  return `M${formatPoint(start.x, start.y)}L${formatPoint(end.x, end.y)}`;
}

/** Returns the multiples from `min` to `max` of the least 1, 2 or 5 × 10ⁿ that gives at most `maxCount`. */
export function listTicks(min, max, maxCount) {
  const minStep = (max - min) / Math.max(1, maxCount);
  const unit = 10 ** Math.floor(Math.log10(minStep));
  const step = unit * ([1, 2, 5].find((multiple) => multiple * unit >= minStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, index) => {
    const value = (firstIndex + index) * step;
    return { value, text: formatDecimal(value, TICK_DIGIT_COUNT).text.replace('×10^', 'e') };
  });
}

const getLabelWidth = (ticks) => LABEL.digitWidth * Math.max(1, ...ticks.map(({ text }) => text.length));

function listHorizontalTicks({ xMin, xMax }, width) {
  const labelWidth = getLabelWidth(listTicks(xMin, xMax, width / MIN_TICK_SPACING.x));
  return listTicks(xMin, xMax, width / Math.max(MIN_TICK_SPACING.x, labelWidth + 2 * LABEL.gap));
}

/** Returns the draw commands of the `grid` with its axes, and of their `labels`, which stay in view. */
export function getAxisCommands({ window, size, symbol, colors }) {
  const origin = toViewPoint(window, size, 0, 0);
  const xTicks = listHorizontalTicks(window, size.w).map((tick) => ({
    ...tick,
    x: toViewPoint(window, size, tick.value, 0).x,
  }));
  const yTicks = listTicks(window.yMin, window.yMax, size.h / MIN_TICK_SPACING.y).map((tick) => ({
    ...tick,
    y: toViewPoint(window, size, 0, tick.value).y,
  }));

  function buildGridPath(isIncluded) {
    return [
      ...xTicks.filter(isIncluded).map(({ x }) => buildLinePath({ x, y: 0 }, { x, y: size.h })),
      ...yTicks.filter(isIncluded).map(({ y }) => buildLinePath({ x: 0, y }, { x: size.w, y })),
    ].join('');
  }

  /** `x` is the label's left edge, center or right edge, according to `align`. */
  function createLabel(text, x, y, align, color = colors.secondaryText) {
    const left = x - { left: 0, center: LABEL.width / 2, right: LABEL.width }[align];
    return {
      kind: 'text',
      text,
      x: left,
      y,
      width: LABEL.width,
      align,
      font: 'medium',
      fontSize: LABEL.fontSize,
      color,
      maxLines: 1,
    };
  }

  const labelTop = clampNumber(origin.y + 2, 0, size.h - LABEL.height);
  const hasRoomOnLeft = origin.x > getLabelWidth(yTicks) + 2 * LABEL.gap;
  const labelEdge = clampNumber(origin.x, 0, size.w) + (hasRoomOnLeft ? -LABEL.gap : LABEL.gap);
  const xMargin = getLabelWidth(xTicks) / 2 + LABEL.gap;
  return {
    grid: [
      {
        kind: 'path',
        path: buildGridPath(({ value }) => value !== 0),
        stroke: colors.text,
        strokeWidth: 1,
        opacity: 0.08,
      },
      {
        kind: 'path',
        path: buildGridPath(({ value }) => value === 0),
        stroke: colors.secondaryText,
        strokeWidth: 1,
      },
    ].filter(({ path }) => path),
    labels: [
      ...xTicks
        .filter(({ value, x }) => value !== 0 && x > xMargin && x < size.w - xMargin)
        .map(({ text, x }) => createLabel(text, x, labelTop, 'center')),
      ...yTicks
        .filter(
          ({ value, y }) =>
            value !== 0 && y > (hasRoomOnLeft ? 0.5 : 1.5) * LABEL.height && y < size.h - LABEL.height,
        )
        .map(({ text, y }) =>
          createLabel(text, labelEdge, y - LABEL.height / 2, hasRoomOnLeft ? 'right' : 'left'),
        ),
      createLabel(
        symbol,
        size.w - 2 * LABEL.gap,
        clampNumber(origin.y - LABEL.height - 2, LABEL.height, size.h - 2 * LABEL.height),
        'right',
        colors.text,
      ),
      createLabel(
        getValueSymbol(symbol),
        clampNumber(origin.x, LABEL.gap, size.w - 5 * LABEL.gap) + 6,
        2,
        'left',
        colors.text,
      ),
    ],
  };
}
