import { assertUnambiguous } from './assertUnambiguous';
import { isConditionPrefix, isRelation, parseCases } from './parseCases';
import { parseExpression } from './parseExpression';
import { joinTokens, readTokens, splitTokens } from './readTokens';
import { AppError } from '../../../utils/AppError';
import { convertLatexToMathMl } from '../latex/convertLatex';
import { normalizeLatex } from '../latex/normalizeLatex';

/** Matches `y`, `f(x)`, `f_1'(x)` and `f(x,y)` as `joinTokens` writes them. */
const HEAD_PATTERN = /^(\p{L}(?:_[\p{L}\d]+)?)(?:\^[′″‴]+)?(?:\((\p{L}(?:_\w+)?(?:,\p{L}(?:_\w+)?)*)\))?$/u;
const MEMBERSHIP_PATTERN =
  /(\\[a-z]+|[a-zα-ω])\s*(?:\\in|∈)\s*(?:\\left)?([[(\]])([^;\])[]+(?=;)|[^,;]+)[,;]([^\])[]+?)(?:\\right)?([\])[])/g;
const REAL_MEMBERSHIP_PATTERN =
  /(?:\\[a-z]+|[a-zα-ω])\s*(?:\\in|∈)\s*(?:\\mathbb\s*(?:R|\{R\})|ℝ)(?=\s*(?:[,;.]|$))/g;

/** 1,500 may have a decimal or a thousands comma, and 2e-3 may mean 2e − 3 or 0.002. */
const AMBIGUOUS_NUMBER_PATTERNS = [
  /(?:^|[^\d.])[1-9]\d{0,2}(?:,|\{,\})\d{3}(?!\d)/,
  /\de-?\d|(?:\b1|\.\d+)e\+\d/,
];
/** Refuses, before MathJax reads it, a formula that would exceed the limit on nodes. */
const MAX_SYMBOL_COUNT = 800;

/** Drops `x \in ℝ`, and rewrites `x \in [a, b)` as `a ≤ x < b`, so that its comma is not read as a decimal one. */
function replaceMemberships(latex) {
  return latex
    .replace(REAL_MEMBERSHIP_PATTERN, '')
    .replace(MEMBERSHIP_PATTERN, (match, variable, opener, min, max, closer) => {
      const lowerBound = /infty|∞/.test(min) ? '' : `${min} ${opener === '[' ? '≤' : '<'}`;
      const upperBound = /infty|∞/.test(max) ? '' : `${closer === ']' ? '≤' : '<'} ${max}`;
      return ` ${lowerBound} ${variable} ${upperBound}`;
    });
}

function replaceNumberSeparators(latex) {
  const pattern = AMBIGUOUS_NUMBER_PATTERNS.find((candidate) => candidate.test(latex));
  if (pattern) throw new AppError('ambiguousNumber', `"${latex.match(pattern)[0]}" has two readings`);
  return latex.replace(/(\d)(?:,|\{,\})(?=\d)/g, '$1.').replace(/(\d)(?:\\,| )(?=\d{3}(?!\d))/g, '$1');
}

/** Removes the braces or the one-line `aligned` environment around a pasted definition. */
function unwrapTokens(tokens) {
  if (tokens.length !== 1) return tokens;
  const [{ kind, parts, rows }] = tokens;
  if (kind === 'group') return parts[0];
  return kind === 'table' && rows.length === 1 ? rows[0].flat() : tokens;
}

/** Returns the `name` and `parameters` that the `tokens` before an equals sign declare. */
function parseHead(tokens) {
  if (tokens.length === 0) throw new AppError('invalidLatex', 'nothing precedes the equals sign');
  const [, name, parameters] = joinTokens(tokens).match(HEAD_PATTERN) ?? [];
  if (!name) throw new AppError('notAFunction', `"${joinTokens(tokens)}" does not name a function`);
  return { name, parameters: parameters?.split(',') ?? [] };
}

/**
 * Returns the expression `tree` of the function that `source` defines, and the `symbol` of its variable.
 * Throws an `AppError` whose code says why `source` is not such a function.
 */
export function parseFunction(source) {
  const latex = replaceNumberSeparators(replaceMemberships(normalizeLatex(source)));
  assertUnambiguous(source);
  const symbolCount = latex.match(/\\[a-zA-Z]+|[\d.]+|[^\s{}()]/g)?.length;
  if (symbolCount > MAX_SYMBOL_COUNT)
    throw new AppError('tooComplex', `symbolCount (${symbolCount}) exceeds ${MAX_SYMBOL_COUNT}`);
  const tokens = unwrapTokens(readTokens(convertLatexToMathMl(latex)));
  const [definition] = splitTokens(tokens, isConditionPrefix).parts;
  const restriction = tokens.slice(definition.length);
  const { parts, separators } = splitTokens(definition, isRelation);
  if (separators.some((relation) => relation.text !== '='))
    throw new AppError('notAFunction', 'source is an inequality');

  const heads = parts.slice(0, -1).map(parseHead);
  const variables = new Set(heads.flatMap((head) => head.parameters));
  const parsePart = (partTokens) => parseExpression(partTokens, variables);
  const tree =
    restriction.length > 0 ? parseCases([[parts.at(-1), restriction]], parsePart) : parsePart(parts.at(-1));

  const [symbol = 'x'] = variables;
  if (heads.some(({ name }) => name === symbol || variables.has(name)))
    throw new AppError('notAFunction', `source is an equation in ${symbol}`);
  if (variables.size > 1)
    throw new AppError('multipleVariables', `source has the variables ${[...variables].join(', ')}`);
  return { tree, symbol };
}
