import fc from 'fast-check';
import Fraction from 'fraction.js';

import { matchApproximately } from './studyHelpers';
import { assertProperty } from '../../../test/assertProperty';
import { computeFunctionStudy } from '../computeFunctionStudy';

const RUN_COUNT = 50;

/** In thousandths: whole, close together, and distant. */
const positionArbitrary = fc.oneof(
  fc.integer({ min: -6, max: 6 }).map((whole) => whole * 1000),
  fc.integer({ min: 998, max: 1002 }),
  fc.integer({ min: -900_000, max: 900_000 }),
);
const factorsArbitrary = fc.uniqueArray(
  fc.record({ thousandths: positionArbitrary, multiplicity: fc.integer({ min: 1, max: 3 }) }),
  {
    selector: (factor) => factor.thousandths,
    minLength: 1,
    maxLength: 4,
  },
);

const listPositions = (factors) =>
  factors.map(({ thousandths }) => thousandths / 1000).sort((first, second) => first - second);

function writeFactored(factors) {
  return factors
    .map(({ thousandths, multiplicity }) => `(x-(${thousandths / 1000}))^${multiplicity}`)
    .join('');
}

function writeExpanded(factors) {
  const roots = factors.flatMap(({ thousandths, multiplicity }) =>
    Array(multiplicity).fill(new Fraction(thousandths, 1000)),
  );
  const coefficients = roots.reduce(
    (product, root) =>
      [0, ...product].map((value, degree) =>
        root
          .neg()
          .mul(product[degree] ?? 0)
          .add(value),
      ),
    [1],
  );
  return coefficients
    .map((value, degree) => `(${value.toFraction()})${degree ? `x^{${degree}}` : ''}`)
    .join('+');
}

test('an expanded polynomial has exactly the roots that it was built from', () =>
  assertProperty(
    fc.property(factorsArbitrary, (factors) => {
      expect(computeFunctionStudy(writeExpanded(factors)).roots).toEqual(
        matchApproximately(listPositions(factors)),
      );
    }),
    RUN_COUNT,
  ));

test('a polynomial with real roots turns between neighboring roots and at each even one', () =>
  assertProperty(
    fc.property(factorsArbitrary, (factors) => {
      const evenRootCount = factors.filter(({ multiplicity }) => multiplicity % 2 === 0).length;

      expect(computeFunctionStudy(writeFactored(factors)).extrema).toHaveLength(
        factors.length - 1 + evenRootCount,
      );
    }),
    RUN_COUNT,
  ));

test('a rational function has the roots, gaps and poles that it was built from', () =>
  assertProperty(
    fc.property(factorsArbitrary, factorsArbitrary, (numerator, denominator) => {
      const getMultiplicity = (factors, { thousandths }) =>
        factors.find((factor) => factor.thousandths === thousandths)?.multiplicity ?? 0;

      const { roots, domain, graph } = computeFunctionStudy(
        `\\frac{${writeFactored(numerator)}}{${writeFactored(denominator)}}`,
      );

      expect({ roots, gaps: domain.slice(1).map(({ min }) => min), poles: graph.poles }).toEqual(
        matchApproximately({
          roots: listPositions(numerator.filter((factor) => getMultiplicity(denominator, factor) === 0)),
          gaps: listPositions(denominator),
          poles: listPositions(
            denominator.filter((factor) => factor.multiplicity > getMultiplicity(numerator, factor)),
          ),
        }),
      );
    }),
    RUN_COUNT,
  ));

test.each([
  ['#e^{-#}', [0], [1]],
  ['\\frac{\\ln#}{#}', [1], [Math.E]],
  ['#\\sqrt{2-#^2}', [-Math.SQRT2, 0, Math.SQRT2], [-1, 1]],
  ['e^{#}-#-1', [0], [0]],
  ['|#^2-4|', [-2, 2], [-2, 0, 2]],
  ['#^{2/3}(#-5)', [0, 5], [0, 2]],
])('shifting and scaling # in %s moves its roots and extrema alike', (template, roots, turningPoints) =>
  assertProperty(
    fc.property(fc.integer({ min: -400, max: 400 }), fc.constantFrom(0.1, 0.5, 1, 3, 7), (tenths, scale) => {
      const movePosition = (position) => position / scale + tenths / 10;

      expect(computeFunctionStudy(template.replaceAll('#', `(${scale}(x-(${tenths / 10})))`))).toMatchObject(
        matchApproximately({
          roots: roots.map(movePosition),
          extrema: turningPoints.map((x) => ({ x: movePosition(x) })),
          isPartial: false,
        }),
      );
    }),
    15,
  ),
);

test('the period of |sin(kx + c)| is π/k', () =>
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 40 }), fc.integer({ min: -5, max: 5 }), (quarters, phase) => {
      expect(computeFunctionStudy(`|\\sin(${quarters / 4}x+${phase})|`).graph.period).toBeCloseTo(
        (4 * Math.PI) / quarters,
        9,
      );
    }),
    15,
  ));

test('any sequence of symbols gives a study or an error code', () => {
  const symbols =
    'x x 2 0 e + - / ^ _ ( ) { } | = , . \\frac \\sqrt \\sin \\ln \\left( \\right) & \\\\ $ π ²'.split(' ');
  return assertProperty(
    fc.property(fc.array(fc.constantFrom(...symbols), { maxLength: 7 }), (parts) => {
      const study = computeFunctionStudy(parts.join(' '));

      expect(study.error ?? study.rows[0].id).toEqual(expect.any(String));
    }),
    300,
  );
});
