import { AppError } from '../../../utils/AppError';

export const MAX_LATEX_LENGTH = 2000;
export const MAX_NESTING_DEPTH = 24;
/** MathJax's time grows with the square of the number of vertical bars in a row. */
const MAX_BAR_COUNT = 200;

/** Macro definitions can expand exponentially, and they and labels persist into later formulas. */
const FORBIDDEN_COMMAND_PATTERN =
  /\\(?:DeclareMathOperator|(?:re)?new(?:command|environment)|def|let|label|tag|mmlToken)(?![a-zA-Z])|\\begin\s*\{x*align(?:ed)?at\*?\}/;

function getNestingDepth(latex) {
  let depth = 0;
  let maxDepth = 0;
  for (const [token] of latex.matchAll(/\\(?:begin|end)\b|\\(?:left|right)[|.]|[{([\])}]/g)) {
    depth = /^(?:[{([]|\\begin|\\left)/.test(token) ? depth + 1 : Math.max(0, depth - 1);
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

function assertConvertible(latex) {
  // Normalization lengthens a source that was within MAX_LATEX_LENGTH.
  if (latex.length > 3 * MAX_LATEX_LENGTH) throw new AppError('tooLong', `latex.length is ${latex.length}`);
  if (getNestingDepth(latex) > MAX_NESTING_DEPTH)
    throw new AppError('tooDeep', `latex nests more than ${MAX_NESTING_DEPTH} levels`);
  const barCount = latex.match(/[|‖∣∥]/g)?.length;
  if (barCount > MAX_BAR_COUNT)
    throw new AppError('tooComplex', `barCount (${barCount}) exceeds ${MAX_BAR_COUNT}`);
  const [command] = latex.match(FORBIDDEN_COMMAND_PATTERN) ?? [];
  if (command)
    throw new AppError('invalidLatex', `latex uses ${command}`, {
      detail: `${command} isn’t available here`,
    });
}

/** Returns the root of MathJax's MathML tree. Throws `tooLong`, `tooDeep` or `invalidLatex`. */
export function convertLatexToMathMl(latex) {
  assertConvertible(latex);
  return require('./mathJax').convertToMathMl(latex);
}

/** Returns MathJax's `svg` element. Throws `tooLong`, `tooDeep` or `invalidLatex`. */
export function convertLatexToSvg(latex, isDisplay) {
  assertConvertible(latex);
  return require('./mathJax').convertToSvg(latex, isDisplay);
}

/** Returns `task()`, or `{error, detail?}` with the code of the `AppError` that it throws. */
export function catchFormulaError(task) {
  try {
    return task();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const { detail } = error.details;
    return { error: error.code, ...(detail && { detail }) };
  }
}
