// Flattens MathJax's MathML into tokens. A token is `{kind, text}` for a number, name, operator or text;
// `{kind, parts}`, with a token list per part, for a group, fraction, root, superscript or subscript;
// or `{kind: 'table', rows}`, with a token list per cell.
import { AppError } from '../../../utils/AppError';

const KINDS_BY_TAG = { mn: 'number', mi: 'name', mo: 'operator', mtext: 'text' };
const OPERATOR_SPELLINGS = {
  '−': '-',
  '⋅': '*',
  '×': '*',
  '∗': '*',
  '÷': '/',
  '∣': '|',
  '⩽': '≤',
  '⩾': '≥',
  ':=': '=',
};
const SQUARE_ROOT_INDEX = [{ kind: 'number', text: '2' }];

function readLeaf(node) {
  const text = node
    .getText()
    .replace(/[\u2061\u2062]/g, '')
    .trim();
  if (!text) return [];
  // MathJax tags a typed × or ÷ as a name.
  if (Object.hasOwn(OPERATOR_SPELLINGS, text)) return [{ kind: 'operator', text: OPERATOR_SPELLINGS[text] }];
  return [{ kind: KINDS_BY_TAG[node.kind], text }];
}

function readChildren(node) {
  return node.childNodes.flatMap(readTokens);
}

function groupTokens(tokens) {
  return tokens.length > 1 ? [{ kind: 'group', parts: [tokens] }] : tokens;
}

function readScripts(node, kinds) {
  const [base, ...scripts] = node.childNodes;
  return [
    ...readTokens(base),
    ...kinds.map((kind, index) => ({ kind, parts: [readTokens(scripts[index])] })),
  ];
}

function readRow(node) {
  const tokens = readChildren(node);
  if (tokens.length === 2 && tokens[0].text === '{' && tokens[1].kind === 'table')
    return [{ ...tokens[1], kind: 'cases' }];
  return tokens[0]?.text === '|' ? groupTokens(tokens) : tokens;
}

const READERS_BY_TAG = {
  math: readChildren,
  inferredMrow: readChildren,
  mstyle: readChildren,
  mspace: () => [],
  mrow: readRow,
  TeXAtom: (node) => groupTokens(readChildren(node)),
  mfrac: (node) => [
    {
      kind: node.attributes.getExplicit('linethickness') === undefined ? 'fraction' : 'binomial',
      parts: node.childNodes.map(readTokens),
    },
  ],
  msqrt: (node) => [{ kind: 'root', parts: [readChildren(node), SQUARE_ROOT_INDEX] }],
  mroot: (node) => [{ kind: 'root', parts: node.childNodes.map(readTokens) }],
  msup: (node) => readScripts(node, ['superscript']),
  msub: (node) => readScripts(node, ['subscript']),
  msubsup: (node) => readScripts(node, ['subscript', 'superscript']),
  mtable: (node) => [{ kind: 'table', rows: node.childNodes.map((row) => row.childNodes.map(readChildren)) }],
};

/** Returns the tokens of the MathML `node`. A table after a left brace has the kind `cases`. */
export function readTokens(node) {
  if (KINDS_BY_TAG[node.kind]) return readLeaf(node);
  if (!READERS_BY_TAG[node.kind])
    throw new AppError('unsupported', `unsupported MathML element ${node.kind}`);
  return READERS_BY_TAG[node.kind](node);
}

/** Splits `tokens` at those outside brackets that match `isSeparator`. Returns `{parts, separators}`. */
export function splitTokens(tokens, isSeparator) {
  const parts = [[]];
  const separators = [];
  let depth = 0;
  for (const token of tokens) {
    if (token.text === '(' || token.text === '[') depth += 1;
    if (token.text === ')' || token.text === ']') depth -= 1;
    if (depth === 0 && isSeparator(token)) {
      separators.push(token);
      parts.push([]);
    } else {
      parts.at(-1).push(token);
    }
  }
  return { parts, separators };
}

/** Returns `tokens` as plain text, with `_` before a subscript and `^` before a superscript. */
export function joinTokens(tokens) {
  const prefixes = { subscript: '_', superscript: '^' };
  return tokens
    .map(({ kind, text, parts }) => text ?? (prefixes[kind] ? prefixes[kind] + joinTokens(parts[0]) : '#'))
    .join('');
}
