import { MAX_LATEX_LENGTH } from './convertLatex';
import { AppError } from '../../../utils/AppError';
import { FUNCTION_NAMES } from '../parsing/namedFunctions';

const MATH_DELIMITER_PATTERN = /^(?:\$\$?|\\[([])([^$]*?)(?:\$\$?|\\[)\]])[.,]?$/;
const toPlainCharacters = (text) => text.normalize('NFKC');

/** `[pattern, replacement]` pairs, applied in order. */
const REPLACEMENTS = [
  // A superscript that has no base is the index of the root.
  [/((?:^|[=+\-−(/])\s*)³√/g, '$1∛'],
  [/[⁰¹²³⁴-⁹⁺⁻ˣⁿᵗ]+/g, (run) => `^{${toPlainCharacters(run)}}`],
  [/[₀-₉]+/g, (run) => `_{${toPlainCharacters(run)}}`],
  [/[¼-¾⅐-⅞]/g, (fraction) => ` ${toPlainCharacters(fraction)} `],
  // Wide spaces, full-width forms and the italic letters that word processors paste.
  [
    /[\u00a0\u2000-\u200a\u202f\uff01-\uff5eℎℯⅇ\u{1d434}-\u{1d49b}\u{1d6fc}-\u{1d714}\u{1d7ce}-\u{1d7d7}]/gu,
    toPlainCharacters,
  ],
  [/[\u200b-\u200f\u2061\u2062\ufeff]/g, ''],
  [/[−–—‐‑]/g, '-'],
  [/[’′]/g, "'"],
  [/(\d+)⁄(\d+)/g, '\\frac{$1}{$2}'],
  [/[⁄∕]/g, '/'],
  [/\*\*|ˆ/g, '^'],
  [/[·⋅∙]/g, '\\cdot '],
  [/([^^_{])\*(?![{}])/g, '$1\\cdot '],
  [/<=/g, '\\le '],
  [/>=/g, '\\ge '],
  // Without the space, this is a factorial: 5!=120.
  [/ !=/g, ' \\ne '],
  [/√/g, '\\sqrt '],
  [/∛/g, '\\sqrt[3] '],
  [/∜/g, '\\sqrt[4] '],
  [/\\?%/g, '\\%'],
];

const BUILT_IN_FUNCTION_PATTERN =
  /^(?:(?:arc)?(?:sin|cos|tan)|(?:sin|cos|tan|cot)h|cot|sec|csc|exp|ln|lo?g)$/;
const getFunctionCommand = (name) =>
  BUILT_IN_FUNCTION_PATTERN.test(name) ? `\\${name} ` : `\\operatorname{${name}}`;

const COMMANDS_BY_WORD = {
  ...Object.fromEntries(FUNCTION_NAMES.map((name) => [name, getFunctionCommand(name)])),
  sqrt: '\\sqrt ',
  cbrt: '\\sqrt[3] ',
  pi: '\\pi ',
  theta: '\\theta ',
};
const CONDITION_WORDS = ['if', 'for', 'when', 'where', 'otherwise', 'else', 'and', 'or'];
const WORDS = Object.keys(COMMANDS_BY_WORD)
  .sort((first, second) => second.length - first.length)
  .join('|');
const WORD_PATTERN = new RegExp(WORDS, 'g');
/** Matches a command together with its text argument, any other command, or a run of letters. */
const LETTERS_PATTERN =
  /\\(?:text[a-z]*|mbox|math[a-z]+|operatorname|begin|end)\s*\{[^{}]*\}|\\\\|\\?[a-zA-Z]+/g;

/** Rewrites `sin`, `xlnx`, `if` and commands that LaTeX lacks, such as `\sgn`. Other words stay as typed. */
function addCommands(letters) {
  if (letters.startsWith('\\'))
    return FUNCTION_NAMES.includes(letters.slice(1)) ? COMMANDS_BY_WORD[letters.slice(1)] : letters;
  if (CONDITION_WORDS.includes(letters)) return `\\text{ ${letters} }`;
  if (Object.keys(COMMANDS_BY_WORD).includes(letters.toLowerCase()))
    return COMMANDS_BY_WORD[letters.toLowerCase()];
  const hasOnlyVariablesBetween = letters.split(WORD_PATTERN).every((rest) => rest.length <= 1);
  return hasOnlyVariablesBetween ? letters.replace(WORD_PATTERN, (word) => COMMANDS_BY_WORD[word]) : letters;
}

function getArgumentDelimiters(command) {
  if (!command) return ['(', ')'];
  return command === '^-' ? ['^{-(', ')}'] : [`${command}{`, '}'];
}

/** Rewrites `^(…)`, `^-(…)`, `\sqrt(…)` and `\log_(…)` with braces. */
function replaceArgumentParentheses(latex) {
  const closers = [];
  return latex.replace(/(\^-?|\\sqrt(?:\[\d+\])?|\\log _)\s*\(|[()]/g, (match, command) => {
    if (match === ')') return closers.pop() ?? match;
    const [opener, closer] = getArgumentDelimiters(command);
    closers.push(closer);
    return opener;
  });
}

/** Without braces, LaTeX takes only the first character of `x^10`, `e^-x`, `e^sin(x)`, `\sqrt|x|` or `\log_10`. */
function addArgumentBraces(latex) {
  return latex.replace(
    /(\^|\\sqrt(?:\[\d+\])?|\\log _)\s*(-?\d+(?:\.\d+)?|-[a-zA-Z]|-?\|[^|]+\||\\(?:sin|cos|tan|ln) \([^()]*\))/g,
    '$1{$2}',
  );
}

/** Rewrites the symbols of `source` as LaTeX, without deciding yet where an argument ends. */
export function normalizeSymbols(source) {
  const trimmedSource = source.trim();
  if (trimmedSource.length > MAX_LATEX_LENGTH)
    throw new AppError('tooLong', `source.length (${trimmedSource.length}) exceeds ${MAX_LATEX_LENGTH}`);
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    trimmedSource.replace(MATH_DELIMITER_PATTERN, '$1'),
  );
}

/** Turns a formula as people type it into LaTeX. The page and the study both read the result. */
export function normalizeLatex(source) {
  const latex = normalizeSymbols(source).replace(LETTERS_PATTERN, addCommands);
  return addArgumentBraces(replaceArgumentParentheses(latex));
}

/** Returns LaTeX that other programs read as the page does. A `source` that already is such LaTeX stays as typed. */
export function toPortableLatex(source) {
  const latex = normalizeLatex(source);
  const removeOptionalSyntax = (text) => text.replace(/\{(\w)\}/g, '$1').replace(/\s/g, '');
  return removeOptionalSyntax(latex) === removeOptionalSyntax(source) ? source.trim() : latex.trim();
}
