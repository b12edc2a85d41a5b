// A recursive descent parser. `input` is `{tokens, index, variables, closer?}`: the tokens, the index of the
// next one, the set that collects the names of the variables met, and the bracket that ends the open group.
import { applyNamedFunction, createLogarithm, findInverseName, FUNCTION_NAMES } from './namedFunctions';
import {
  addNodes,
  createNode,
  createNumber,
  divideNodes,
  invertNode,
  isNumber,
  multiplyNodes,
  negateNode,
  raiseNode,
} from './nodes';
import { parseCases } from './parseCases';
import { joinTokens } from './readTokens';
import { AppError } from '../../../utils/AppError';

const BRACKETS = new Map([
  ['(', { closer: ')' }],
  ['[', { closer: ']' }],
  ['{', { closer: '}' }],
  ['|', { closer: '|', functionName: 'abs' }],
  ['⌊', { closer: '⌋', functionName: 'floor' }],
  ['⌈', { closer: '⌉', functionName: 'ceil' }],
]);

const peekToken = (input, offset = 0) => input.tokens[input.index + offset];
const isFunctionName = (token) => FUNCTION_NAMES.includes(token.text);

/** Consumes and returns the next token if its `field` is one of `values`. */
function acceptToken(input, field, ...values) {
  return values.includes(peekToken(input)?.[field]) ? input.tokens[input.index++] : undefined;
}

function throwUnexpected(token) {
  const isIncomplete = !token || /^[-+*/()[\]|.]$/.test(token.text) || token.kind === 'superscript';
  throw new AppError(
    isIncomplete ? 'invalidLatex' : 'unsupported',
    `unexpected token ${token?.text ?? token?.kind}`,
  );
}

/** The second bar of |x² − 4|x| + 3| opens a pair, because the third one can only close. */
function isAtInnerOpeningBar({ tokens, index }) {
  const nextBarIndex = tokens.findIndex(({ text }, tokenIndex) => tokenIndex > index && text === '|');
  if (tokens[index].text !== '|' || nextBarIndex === -1) return false;
  const [firstToken, lastToken] = [tokens[index + 1], tokens[nextBarIndex - 1]];
  return (
    (firstToken.kind !== 'operator' || firstToken.text === '(') &&
    (lastToken.kind !== 'operator' || lastToken.text === ')') &&
    ['+', '-', '|'].includes(tokens[nextBarIndex + 1]?.text)
  );
}

function isAtFactor(input) {
  const token = peekToken(input);
  if (token?.kind !== 'operator') return Boolean(token);
  return BRACKETS.has(token.text) && (token.text !== input.closer || isAtInnerOpeningBar(input));
}

function parseBrackets(input, { closer, functionName }) {
  const innerInput = { ...input, closer };
  const content = parseSum(innerInput);
  input.index = innerInput.index;
  if (!acceptToken(input, 'text', closer)) throwUnexpected(peekToken(input));
  return functionName ? applyNamedFunction(functionName, content) : content;
}

/** A pasted x² often arrives as x2, so a number after a letter or a bracket is not taken as a factor. */
function parseImplicitFactor(input) {
  const [previousToken, token, nextToken] = [-1, 0, 1].map((offset) => peekToken(input, offset));
  const canTakePower = previousToken.kind === 'name' || previousToken.text === ')';
  if (canTakePower && token.kind === 'number' && nextToken?.kind !== 'superscript')
    throw new AppError('ambiguousPower', `the number ${token.text} may be a power or a factor`);
  return parseFactor(input);
}

/** sin x/x and ln x/ln 2 are quotients. In sin x/2 and sin 1/x, the division may belong to `argument`. */
function assertArgumentEnded(input, argument) {
  const [lastToken, operator, divisor] = [-1, 0, 1].map((offset) => peekToken(input, offset));
  if (operator?.text !== '/' || lastToken.text === '|' || !divisor || isFunctionName(divisor)) return;
  if (!argument.hasVariable || divisor.kind === 'number')
    throw new AppError('ambiguousArgument', 'a division follows an argument without brackets');
}

function isAtBracketedArgument(input) {
  const token = peekToken(input);
  return token?.kind === 'group'
    ? /^\(.*\)$/.test(joinTokens(token.parts[0]))
    : ['(', '['].includes(token?.text);
}

/** An argument without brackets ends with its first factor that has the variable: sin 2x, sin x · eˣ. */
function parseBareArgument(input) {
  let argument = parseFactor(input);
  while (!argument.hasVariable && isAtFactor(input) && !isFunctionName(peekToken(input)))
    argument = multiplyNodes(argument, parseImplicitFactor(input));
  assertArgumentEnded(input, argument);
  return argument;
}

function parseCall(input, name) {
  const [base, exponent] = ['subscript', 'superscript'].map((kind) => {
    const script = acceptToken(input, 'kind', kind);
    return script && parseExpression(script.parts[0], input.variables);
  });
  if (base && name !== 'log') throw new AppError('unsupported', `function ${name} has a subscript`);
  if (!base && name === 'log' && /^\d+\($/.test(joinTokens(input.tokens.slice(input.index, input.index + 2))))
    throw new AppError('ambiguousLogarithm', 'the number after log may be a base or a factor');
  const argument = isAtBracketedArgument(input) ? parsePrimary(input) : parseBareArgument(input);
  const inverseName = exponent?.floatValue === -1 && findInverseName(name);
  if (inverseName) return applyNamedFunction(inverseName, argument);
  const call = base ? createLogarithm(argument, base) : applyNamedFunction(name, argument);
  return exponent ? raiseNode(call, exponent) : call;
}

function parseName(input, token) {
  if (token.text === 'e') return createNode('exp', [createNumber(1)]);
  if (token.text === 'π') return createNode('pi');
  if (!/^\p{L}$/u.test(token.text)) throwUnexpected(token);
  const subscript = acceptToken(input, 'kind', 'subscript');
  input.variables.add(joinTokens(subscript ? [token, subscript] : [token]));
  return createNode('variable');
}

/** A whole number before a proper fraction of whole numbers is a mixed number. */
function parseNumber(input, token) {
  const nextToken = peekToken(input);
  if (!/^(\d+\.?\d*|\.\d+)$/.test(token.text) || nextToken?.kind === 'number')
    throw new AppError('ambiguousNumber', `cannot read the number that starts with ${token.text}`);
  const number = createNumber(token.text.replace(/\.$/, ''));
  const [numerator, denominator] = nextToken?.kind === 'fraction' ? nextToken.parts.map(joinTokens) : [];
  const isMixed =
    [token.text, numerator, denominator].every((text) => /^\d+$/.test(text)) &&
    Number(numerator) < Number(denominator);
  return isMixed ? addNodes(number, parsePrimary(input)) : number;
}

function parsePrimary(input) {
  const token = input.tokens[input.index++] ?? throwUnexpected();
  const parsePart = (tokens) => parseExpression(tokens, input.variables);
  if (isFunctionName(token)) return parseCall(input, token.text);
  if (BRACKETS.has(token.text)) return parseBrackets(input, BRACKETS.get(token.text));
  switch (token.kind) {
    case 'number':
      return parseNumber(input, token);
    case 'name':
    case 'text':
      return parseName(input, token);
    case 'group':
      return parsePart(token.parts[0]);
    case 'fraction':
      return divideNodes(...token.parts.map(parsePart));
    case 'root':
      return raiseNode(parsePart(token.parts[0]), invertNode(parsePart(token.parts[1])));
    case 'cases':
      return parseCases(token.rows, parsePart);
    default:
      return throwUnexpected(token);
  }
}

function parseFactor(input) {
  let isNegative = false;
  for (let sign; (sign = acceptToken(input, 'text', '+', '-'));)
    isNegative = isNegative !== (sign.text === '-');
  const base = parsePrimary(input);
  const superscript = acceptToken(input, 'kind', 'superscript');
  const power = superscript ? raiseNode(base, parseExpression(superscript.parts[0], input.variables)) : base;
  return isNegative ? negateNode(power) : power;
}

/** 1/2x is half of x, as in a slope. In x/2π, readers disagree on where the divisor ends. */
function parseQuotient(input, dividend) {
  const divisor = parseFactor(input);
  if (isAtFactor(input) && !(isNumber(dividend) && isNumber(divisor)))
    throw new AppError('ambiguousDivision', 'an implicit product follows a divisor');
  return divideNodes(dividend, divisor);
}

function parseProduct(input) {
  let product = parseFactor(input);
  for (;;) {
    if (acceptToken(input, 'text', '/')) product = parseQuotient(input, product);
    else if (acceptToken(input, 'text', '*')) product = multiplyNodes(product, parseFactor(input));
    else if (isAtFactor(input)) product = multiplyNodes(product, parseImplicitFactor(input));
    else return product;
  }
}

function parseSum(input) {
  const terms = [parseProduct(input)];
  while (['+', '-'].includes(peekToken(input)?.text)) terms.push(parseProduct(input));
  return addNodes(...terms);
}

/** Returns the expression tree of `tokens`, and adds the names of its variables to the set `variables`. */
export function parseExpression(tokens, variables) {
  const input = { tokens, index: 0, variables };
  const tree = parseSum(input);
  if (peekToken(input)) throwUnexpected(peekToken(input));
  return tree;
}
