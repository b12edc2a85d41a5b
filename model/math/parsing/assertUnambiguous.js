import { AppError } from '../../../utils/AppError';
import { normalizeSymbols } from '../latex/normalizeLatex';

const INEQUALITY_PATTERN = /[<>≤≥∈]|\\(?:[lg]eq?(?:slant)?|[lg]t|in)(?![a-z])/;

/** `[errorCode, pattern]` pairs. They apply before braces are added, because that picks one reading. */
const AMBIGUOUS_PATTERNS = [
  // e^2x, 2^-0.5t and (1.05)^12t
  ['ambiguousExponent', /(?:[e\d]|\([\d\s.,+/-]+\))\^-?(?:\d+(?:\.\d+)?|\.\d+)[a-df-zA-Zπθ(]/],
  // x^1/2
  ['ambiguousExponent', /\^-?[01]\//],
  // x^2,5 but not x^2,0<x<5
  ['ambiguousExponent', /\^-?\d+,\d(?!(?:[\d.\s/π]|\\pi)*(?:[<>≤≥]|\\[lg]e))/],
  // e^-x^2
  ['ambiguousExponent', /\^-[a-z]\^/],
  // √x²
  ['ambiguousRoot', /sqrt *[a-zA-Zθ]\^|\\sqrt +\([^()]*\)\^/],
  // log2 x
  ['ambiguousLogarithm', /(?:^|[^\\])log\d+\s+[a-z|]/i],
  // sin²(x) and sin⁻¹(x), pasted as sin2(x) and sin-1(x)
  ['ambiguousPower', /(?:^|[^\\])(?:sin|cos|tan|cot|sec|csc)h?(?:-1(?![\d.,])|\d\()/i],
  // x≠1,2
  ['ambiguousList', /(?:≠|\\neq?)\s*-?\d+,\d/],
];

/** Throws an `AppError` if LaTeX would read `source` in another way than its author is likely to mean. */
export function assertUnambiguous(source) {
  const text = normalizeSymbols(source);
  for (const [errorCode, pattern] of AMBIGUOUS_PATTERNS) {
    const [match] = text.match(pattern) ?? [];
    if (match) throw new AppError(errorCode, `"${match}" has two readings`);
  }
  // LaTeX reads a line break as a space, which would multiply one piece's bound by the next piece.
  const conditionCount = text.split(/\n|\\\\/).filter((line) => INEQUALITY_PATTERN.test(line)).length;
  if (conditionCount > 1 && !text.includes('\\begin'))
    throw new AppError(
      'piecesOutsideCases',
      `${conditionCount} lines have a condition outside an environment`,
    );
}
