import { MAX_LATEX_LENGTH } from './convertLatex';
import { AppError } from '../../../utils/AppError';
import { FUNCTION_NAMES } from '../parsing/namedFunctions';

const MATH_DELIMITER_PATTERN = /^(?:\$\$?|\\[([])([^$]*?)(?:\$\$?|\\[)\]])[.,]?$/;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ˣⁿ';
const SUPERSCRIPT_VALUES = '0123456789+-xn';
const REPLACEMENTS = [
  [/[\u200b-\u200f\u2061\u2062\ufeff]/g, ''],
  [/[−–—‐‑]/g, '-'],
  [/[’′]/g, "'"],
  [/(\d+)⁄(\d+)/g, '\\frac{$1}{$2}'],
  [/\*\*/g, '^'],
  [/[·⋅∙]/g, '\\cdot '],
  [/([^^_{])\*(?![{}])/g, '$1\\cdot '],
  [/<=/g, '\\le '],
  [/>=/g, '\\ge '],
  [/√/g, '\\sqrt '],
  [/∛/g, '\\sqrt[3] '],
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
const WORDS = Object.keys(COMMANDS_BY_WORD)
  .sort((first, second) => second.length - first.length)
  .join('|');
const WORD_PATTERN = new RegExp(WORDS, 'g');
/** Matches a command together with its text argument, any other command, or a run of letters. */
const LETTERS_PATTERN =
  /\\(?:text[a-z]*|mbox|math[a-z]+|operatorname|begin|end)\s*\{[^{}]*\}|\\\\|\\?[a-zA-Z]+/g;

/** Rewrites `sin`, `xlnx` and commands that LaTeX lacks, such as `\sgn`. Other words stay as typed. */
function addCommands(letters) {
  if (letters.startsWith('\\'))
    return FUNCTION_NAMES.includes(letters.slice(1)) ? COMMANDS_BY_WORD[letters.slice(1)] : letters;
  if (FUNCTION_NAMES.includes(letters.toLowerCase())) return COMMANDS_BY_WORD[letters.toLowerCase()];
  const hasOnlyVariablesBetween = letters.split(WORD_PATTERN).every((rest) => rest.length <= 1);
  return hasOnlyVariablesBetween ? letters.replace(WORD_PATTERN, (word) => COMMANDS_BY_WORD[word]) : letters;
}

/** Rewrites `^(…)` and `\sqrt(…)` with braces. */
function replaceArgumentParentheses(latex) {
  const closers = [];
  return latex.replace(/(\^|\\sqrt(?:\[\d+\])?)\s*\(|[()]/g, (match, command) => {
    if (match === ')') return closers.pop() ?? match;
    closers.push(command ? '}' : ')');
    return command ? `${command}{` : match;
  });
}

function replaceUnicode(text) {
  const convertSuperscripts = (run) =>
    `^{${[...run].map((character) => SUPERSCRIPT_VALUES[SUPERSCRIPTS.indexOf(character)]).join('')}}`;
  return (
    text
      .replace(new RegExp(`[${SUPERSCRIPTS}]+`, 'g'), convertSuperscripts)
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')} `)
      // Wide spaces, full-width forms and the italic letters that word processors paste.
      .replace(
        /[\u00a0\u2000-\u200a\u202f\uff01-\uff5e\u{1d434}-\u{1d467}\u{1d6fc}-\u{1d714}]/gu,
        (character) => character.normalize('NFKC'),
      )
  );
}

/** Turns a formula as people type it into LaTeX. The page and the study both read the result. */
export function normalizeLatex(source) {
  const trimmedSource = source.trim();
  if (trimmedSource.length > MAX_LATEX_LENGTH)
    throw new AppError('tooLong', `source.length (${trimmedSource.length}) exceeds ${MAX_LATEX_LENGTH}`);
  const latex = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    replaceUnicode(trimmedSource.replace(MATH_DELIMITER_PATTERN, '$1')),
  );
  return replaceArgumentParentheses(latex.replace(LETTERS_PATTERN, addCommands))
    .replace(/(\^|\\sqrt(?:\[\d+\])?)\s*(-?\d+(?:\.\d+)?|-[a-zA-Z])/g, '$1{$2}')
    .replace(/\\?%/g, '\\%');
}
