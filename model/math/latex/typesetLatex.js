import { catchFormulaError, convertLatexToSvg } from './convertLatex';
import { normalizeLatex } from './normalizeLatex';
import { AppError } from '../../../utils/AppError';
import { buildRectanglePath } from '../../geometry/pathData';
import { memoizeRecent } from '../memoizeRecent';

const UNITS_PER_EM = 1000;
const MAX_SIZE_EM = 3000;
const RULE_WIDTH = 60;
/** In em: the distance from the top of a text command to its baseline. */
const TEXT_ASCENT = 1.02;

function parseNumbers(text) {
  return text.split(/[\s,]+/).map(Number);
}

/** Returns one matrix per operation of an SVG `transform`, outermost first. */
function parseTransform(transform = '') {
  return [...transform.matchAll(/(translate|scale|matrix)\(([^)]*)\)/g)].map(([, operation, text]) => {
    const values = parseNumbers(text);
    if (operation === 'translate') return [1, 0, 0, 1, values[0], values[1] ?? 0];
    return operation === 'scale' ? [values[0], 0, 0, values[1] ?? values[0], 0, 0] : values;
  });
}

function readBounds({ x = 0, y = 0, width, height }) {
  return { x: Number(x), y: Number(y), w: Number(width), h: Number(height) };
}

function convertChildren(element, color) {
  return (element.children ?? []).flatMap((child) => convertElement(child, color));
}

const CONVERTERS_BY_TAG = {
  path: ({ attributes }, color) => (attributes.d ? [{ kind: 'path', path: attributes.d, fill: color }] : []),
  line: ({ attributes: { x1, y1, x2, y2 } }, color) => [
    { kind: 'path', path: `M${x1} ${y1}L${x2} ${y2}`, stroke: color, strokeWidth: RULE_WIDTH },
  ],
  rect({ attributes }, color) {
    const isFrame = attributes.fill === 'none' || attributes['data-frame'];
    const paint = isFrame ? { stroke: color, strokeWidth: RULE_WIDTH } : { fill: color };
    return [{ kind: 'path', path: buildRectanglePath(readBounds(attributes)), ...paint }];
  },
  /** Characters that MathJax's fonts lack. */
  text({ attributes, children }, color) {
    const text = children.map((child) => child.value).join('');
    const fontSize = parseFloat(attributes['font-size']);
    const width = 2 * fontSize * text.length;
    return [{ kind: 'text', text, x: 0, y: -TEXT_ASCENT * fontSize, width, fontSize, color, align: 'left' }];
  },
  /** The clipped middle part of a stretched delimiter. */
  svg(element, color) {
    const { x, y, w, h } = readBounds(element.attributes);
    const [viewX, viewY] = parseNumbers(element.attributes.viewBox ?? '0 0');
    if (!Number.isFinite(w + h)) return convertChildren(element, color);
    return [
      {
        kind: 'group',
        matrix: [1, 0, 0, 1, x - viewX, y - viewY],
        clipPath: buildRectanglePath({ x: viewX, y: viewY, w, h }),
        commands: convertChildren(element, color),
      },
    ];
  },
};

function convertElement(element, color) {
  return parseTransform(element.attributes?.transform).reduceRight(
    (commands, matrix) => [{ kind: 'group', matrix, commands }],
    (CONVERTERS_BY_TAG[element.kind] ?? convertChildren)(element, color),
  );
}

function createLayout(latex, isDisplay) {
  const svg = convertLatexToSvg(latex, isDisplay);
  const [, top, width, height] = parseNumbers(svg.attributes.viewBox ?? '').map(
    (length) => length / UNITS_PER_EM,
  );
  if (!(width >= 0 && width < MAX_SIZE_EM && height >= 0 && height < MAX_SIZE_EM))
    throw new AppError('invalidLatex', `the typeset size (${width} × ${height} em) is out of range`);
  return {
    width,
    height,
    depth: height + top,
    getCommand({ x, y, fontSize, color }) {
      const scale = fontSize / UNITS_PER_EM;
      const matrix = [scale, 0, 0, scale, x, y - top * fontSize];
      return { kind: 'group', matrix, commands: convertChildren(svg, color) };
    },
  };
}

/**
 * Typesets strict `latex`, in display style if `isDisplay`. Returns `{error, detail?}`, or the `width`,
 * `height` and `depth` below the baseline in em, with `getCommand({x, y, fontSize, color})`, which gives
 * the draw command for a top left corner.
 */
export const typesetLatex = memoizeRecent(300, (latex, isDisplay) =>
  catchFormulaError(() => createLayout(latex, isDisplay)),
);

/** Like `typesetLatex`, for a `source` as people type it. */
export function typesetFormula(source) {
  return catchFormulaError(() => typesetLatex(normalizeLatex(source), true));
}
