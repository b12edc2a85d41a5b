import { computeFunctionStudy } from '../computeFunctionStudy';
import { evaluateTree } from '../parsing/evaluateTree';
import { parseFunction } from '../parsing/parseFunction';

const X = 0.7;

test.each([
  ['$y = x^2$', X ** 2],
  ['\\[ y = f(t) = t^2 \\]', X ** 2],
  ['x² − π', X ** 2 - Math.PI],
  ['𝑥⁻¹\u00a0+ ½', 1 / X + 0.5],
  ['0,5x + 1{,}25', 0.5 * X + 1.25],
  ['sin(x)', Math.sin(X)],
  ['2xlnx', 2 * X * Math.log(X)],
  ['sqrt(x + 1) * abs(-x)', Math.sqrt(X + 1) * X],
  ['√(x + 1)', Math.sqrt(X + 1)],
  ['e^(-x**2)', Math.exp(-(X ** 2))],
  ['x^10 + x^-1', X ** 10 + 1 / X],
  ['||x| - 1||x|', Math.abs(X - 1) * X],
  ['2e+1', 2 * Math.E + 1],
  ['1/2x', X / 2],
  ['2\\frac12 x', 2.5 * X],
  ['\\cos^{-1} x', Math.acos(X)],
  ['\\ln^2 x', Math.log(X) ** 2],
  ['\\sin x/x', Math.sin(X) / X],
  ['\\sin 2x \\cos x', Math.sin(2 * X) * Math.cos(X)],
  ['\\sin x\\,e^x', Math.sin(X) * Math.exp(X)],
  ['\\lfloor 3x \\rfloor', 2],
  ['\\left\\{\\begin{array}{ll} 1, & x < 0 \\\\ x, & x \\geq 0. \\end{array}\\right.', X],
  ['x, x \\in [0,1)', X],
  ['2×x ÷ 3', (2 * X) / 3],
  ['|x^2 - 4|x| + 3|', Math.abs(X ** 2 - 4 * X + 3)],
  ['|x - 1|x|x - 2|', (1 - X) * X * (2 - X)],
  ['log_10(x)', Math.log10(X)],
  ['log_0.5 x', -Math.log2(X)],
  ['log_(1/2) x', -Math.log2(X)],
  ['log₂x', Math.log2(X)],
  ['ln x/ln 2', Math.log2(X)],
  ['\\ln{(x)}^2', Math.log(X) ** 2],
  ['x2^x', X * 2 ** X],
  ['e^-(x + 1)', Math.exp(-X - 1)],
  ['e^-|x - 1|', Math.exp(X - 1)],
  ['1 + ³√x', 1 + Math.cbrt(X)],
  ['Sqrt(PI x)', Math.sqrt(Math.PI * X)],
  ['{\\displaystyle f(x)={\\frac {1}{x}}.}', 1 / X],
  ['\\begin{aligned} f(x) &= x^2 \\end{aligned}', X ** 2],
  ['\\begin{cases} x & if x != 1 \\\\ 2 & otherwise \\end{cases}', X],
  ['x, x \\in \\mathbb{R}, x > 0', X],
  ['e^sin(x)', Math.exp(Math.sin(X))],
  ['x, x∈[0,5; 2,5]', X],
  ['x^2,0<x<2', X ** 2],
  ['(x - 1)^2(x + 2)', (X - 1) ** 2 * (X + 2)],
  ['x^2,1/2<x<2', X ** 2],
  ['\\sin2(x - 1)', Math.sin(2 * (X - 1))],
  ['sin2x', Math.sin(2 * X)],
  ['√((x − 1)²) + (√x)²', 1],
  ['x, x≠1, x≠2', X],
  ['\\begin{cases} x^2 & x < 0 \\\\\n x & x \\ge 0 \\end{cases}', X],
])('reads %s', (source, expectedValue) => {
  expect(evaluateTree(parseFunction(source).tree, X)).toBeCloseTo(expectedValue, 12);
});

test('a condition after the formula restricts its domain', () => {
  expect(evaluateTree(parseFunction('x^2 \\text{ for } x > 1').tree, X)).toBeNaN();
});

test.each([
  ['f(x) = ax^2', 'multipleVariables'],
  ['f(x) = t^2', 'multipleVariables'],
  ['x = 3', 'notAFunction'],
  ['x^2 + y^2 = 1', 'notAFunction'],
  ['', 'invalidLatex'],
  ['f(x) = x +', 'invalidLatex'],
  ['(x + 1', 'invalidLatex'],
  ['\\DeclareMathOperator{\\f}{f} x', 'invalidLatex'],
  ['x!', 'unsupported'],
  ['\\int x\\,dx', 'unsupported'],
  ['x/2\\pi', 'ambiguousDivision'],
  ['1,500x', 'ambiguousNumber'],
  ['x + 1e-3', 'ambiguousNumber'],
  ['log2(x)', 'ambiguousLogarithm'],
  ['log2 x', 'ambiguousLogarithm'],
  ['1,234x', 'ambiguousNumber'],
  ['2e-3x', 'ambiguousNumber'],
  ['100e^-0.2t', 'ambiguousExponent'],
  ['x^1/2', 'ambiguousExponent'],
  ['1000(1+0.05/12)^12t', 'ambiguousExponent'],
  ['e^-0.5(x-1)^2', 'ambiguousExponent'],
  ['𝑒^–2𝑥', 'ambiguousExponent'],
  ['e^.5x', 'ambiguousExponent'],
  ['e^-x²', 'ambiguousExponent'],
  ['x^0,5', 'ambiguousExponent'],
  ['√(x−1)²', 'ambiguousRoot'],
  ['sin−1(x)', 'ambiguousPower'],
  ['sin2(x) + cos2(x)', 'ambiguousPower'],
  ['1/(x^2-x), x≠0,1', 'ambiguousList'],
  ['x^2, x<0\nx, x≥0', 'piecesOutsideCases'],
  ['x^2, x\\leq1 \\\\ x + 1, x∈(1,2]', 'piecesOutsideCases'],
  ['sqrt x^2', 'ambiguousRoot'],
  ['x3 - 3x2 + 1', 'ambiguousPower'],
  ['(x + 1)2', 'ambiguousPower'],
  ['sin x/2', 'ambiguousArgument'],
  ['ln 1/x', 'ambiguousArgument'],
  ['(-2)^x', 'nonPositiveBase'],
  ['0^x', 'nonPositiveBase'],
  ['x, x \\in \\mathbb{R}^+', 'unsupported'],
])('refuses "%s" as %s', (source, expectedError) => {
  expect(computeFunctionStudy(source).error).toBe(expectedError);
});

test.each([
  ['tooLong', 'x+'.repeat(1000) + 'x'],
  ['tooDeep', `${'('.repeat(500)}x${')'.repeat(500)}`],
  ['tooDeep', `${'sin '.repeat(400)}x`],
  ['tooComplex', 'x'.repeat(2000)],
  ['tooComplex', `${'\\tan'.repeat(20)} x`],
  ['tooComplex', '9^{9^{9}}'],
])('refuses oversized input as %s', (expectedError, source) => {
  expect(computeFunctionStudy(source).error).toBe(expectedError);
});
