// Every function that a formula may name, written in terms of the few kinds of node.
import {
  addNodes,
  createNode,
  createNumber,
  divideNodes,
  invertNode,
  multiplyNodes,
  negateNode,
  raiseNode,
  subtractNodes,
} from './nodes';

const ONE = createNumber(1);
const TWO = createNumber(2);
const HALF = createNumber('0.5');

const createBuilder = (kind) => (argument) => createNode(kind, [argument]);
const [exp, ln, sin, cos, arctan, arcsin, floor] = ['exp', 'ln', 'sin', 'cos', 'atan', 'asin', 'floor'].map(
  createBuilder,
);

const halveNode = (node) => multiplyNodes(HALF, node);
const complementAngle = (angle) => subtractNodes(halveNode(createNode('pi')), angle);

export function createLogarithm(argument, base) {
  return divideNodes(ln(argument), ln(base));
}

const BUILDERS = {
  exp,
  ln,
  log: (x) => createLogarithm(x, createNumber(10)),
  sin,
  cos,
  tan: (x) => divideNodes(sin(x), cos(x)),
  cot: (x) => divideNodes(cos(x), sin(x)),
  sec: (x) => invertNode(cos(x)),
  csc: (x) => invertNode(sin(x)),
  arcsin,
  arccos: (x) => complementAngle(arcsin(x)),
  arctan,
  arccot: (x) => complementAngle(arctan(x)),
  arcsec: (x) => complementAngle(arcsin(invertNode(x))),
  arccsc: (x) => arcsin(invertNode(x)),
  sinh: (x) => halveNode(subtractNodes(exp(x), exp(negateNode(x)))),
  cosh: (x) => halveNode(addNodes(exp(x), exp(negateNode(x)))),
  // This form does not overflow for large x.
  tanh: (x) => subtractNodes(ONE, divideNodes(TWO, addNodes(exp(multiplyNodes(TWO, x)), ONE))),
  coth: (x) => invertNode(BUILDERS.tanh(x)),
  sech: (x) => invertNode(BUILDERS.cosh(x)),
  csch: (x) => invertNode(BUILDERS.sinh(x)),
  arcsinh: (x) => ln(addNodes(x, raiseNode(addNodes(raiseNode(x, TWO), ONE), HALF))),
  arccosh: (x) => ln(addNodes(x, raiseNode(subtractNodes(raiseNode(x, TWO), ONE), HALF))),
  arctanh: (x) => halveNode(subtractNodes(ln(addNodes(ONE, x)), ln(subtractNodes(ONE, x)))),
  abs: createBuilder('abs'),
  sgn: createBuilder('sign'),
  floor,
  ceil: (x) => negateNode(floor(negateNode(x))),
};

const ALIASES = {
  lg: 'log',
  tg: 'tan',
  ctg: 'cot',
  cosec: 'csc',
  asin: 'arcsin',
  acos: 'arccos',
  atan: 'arctan',
  arctg: 'arctan',
  arsinh: 'arcsinh',
  arcosh: 'arccosh',
  artanh: 'arctanh',
  sign: 'sgn',
};

export const FUNCTION_NAMES = [...Object.keys(BUILDERS), ...Object.keys(ALIASES)];

/** `name` is one of `FUNCTION_NAMES`. */
export function applyNamedFunction(name, argument) {
  return BUILDERS[ALIASES[name] ?? name](argument);
}

/** Returns the name of the function that `name` with the exponent −1 denotes, or undefined. */
export function findInverseName(name) {
  return FUNCTION_NAMES.find((candidate) => candidate === `arc${ALIASES[name] ?? name}`);
}
