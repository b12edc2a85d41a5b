import { evaluateExactly } from './convertNode';
import { findExactRoot } from '../algebra/exactForms';
import { createQuantity, createRationalQuantity, deriveQuantity } from '../algebra/quantities';
import { isClose, isInside } from '../floats';
import { evaluateTree } from '../parsing/evaluateTree';

/**
 * Returns `getPoint(x)`, which gives `{x, position, value, isDefined}` with the quantities of `x` and of `tree`
 * there. `x` is one of `zeros`, whose equation gives its exact form, or a whole number.
 */
export function createPointFactory(tree, pieces, zeros) {
  const points = new Map();

  function createPosition(x) {
    const equations = zeros.filter((zero) => isClose(zero.x, x)).map((zero) => zero.equation);
    if (equations.length === 0 && Number.isInteger(x)) return createRationalQuantity(x);
    return createQuantity(x, () =>
      equations.reduce((root, equation) => root ?? findExactRoot(equation, x), null),
    );
  }

  return function getPoint(x) {
    if (!points.has(x)) {
      const position = createPosition(x);
      // Adding 0 turns −0 into 0.
      const value = deriveQuantity(evaluateTree(tree, x) + 0, [position], (exactX) =>
        evaluateExactly(tree, x, exactX),
      );
      // Inside a piece, NaN can only be an overflow.
      const isDefined =
        !Number.isNaN(value.value) || pieces.some((piece) => piece.formula && isInside(piece, x));
      points.set(x, { x, position, value, isDefined });
    }
    return points.get(x);
  };
}

export function isInDomain(point) {
  return point.isDefined;
}
