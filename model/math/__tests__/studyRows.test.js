import { computeFunctionStudy } from '../computeFunctionStudy';
import { typesetLatex } from '../latex/typesetLatex';
import { getFunctionStudy, getStudyRows } from '../storedStudy';
import { getAnswers } from './studyHelpers';

const FOR_EVERY_K = '(For every integer k.)';

test('wrong guesses at the roots leave enough steps for the exact forms of later rows', () => {
  expect(getAnswers('\\frac{1}{x^3-\\pi x}+\\frac{1}{\\pi-x}-(x^3-10x)^3').verticalAsymptotes).toBe(
    'x = −√π, x = 0, x = √π, x = π',
  );
});

test.each([
  ['x^3-3x', 'roots', '−√3, 0, √3'],
  ['x^2-x-1', 'roots', '(1 − √5)/2, (1 + √5)/2'],
  ['x^5-x-1', 'roots', '≈ 1.1673'],
  ['\\ln(x-1)-2', 'roots', '1 + e^2'],
  ['2^x-5', 'roots', '(ln 5)/(ln 2)'],
  ['|x|+x', 'roots', '(−∞, 0]'],
  ['|\\ln(x^3-10x)|', 'roots', '≈ −3.111, ≈ −0.1001, ≈ 3.2111'],
  ['x\\ln x-\\ln x-x+1', 'roots', '1, e'],
  ['x-x', 'roots', 'ℝ'],
  ['\\cos x', 'roots', `x = π/2 + kπ ${FOR_EVERY_K}`],
  ['\\cos x+1.0000001', 'roots', 'None'],
  ['xe^{-x}', 'maxima', '(1, 1/e)'],
  ['(x^2-2x+1)\\ln(2x)', 'minima', '(1, 0)'],
  ['\\begin{cases}x^2&x\\ne1\\\\3&\\text{otherwise}\\end{cases}', 'maxima', '(1, 3)'],
  ['\\tan x', 'domain', `ℝ \\ {π/2 + kπ} ${FOR_EVERY_K}`],
  ['\\sqrt{x-\\sqrt x}', 'domain', '{0} ∪ [1, +∞)'],
  ['\\sqrt{-1-x^2}', 'domain', 'No real numbers'],
  ['x+|\\sin x|', 'domain', 'ℝ'],
  ['\\frac{1}{(x^2-3)^3+e^x}', 'domain', 'ℝ \\ {≈ −1.5503, ≈ 1.2233}'],
  ['x^3', 'increasing', 'ℝ'],
  ['1/x', 'decreasing', '(−∞, 0), (0, +∞)'],
  ['|x|+|x-1|', 'constant', '(0, 1)'],
  ['\\sqrt[3]{x}', 'inflections', '(0, 0)'],
  ['|x^2-1|', 'inflections', 'None'],
  ['\\frac{x^2-4}{x^2-2x}', 'verticalAsymptotes', 'x = 0'],
  ['\\frac{x-\\sin x}{x^3}', 'holes', '(0, 1/6)'],
  ['\\arctan\\frac1x', 'jumps', 'x = 0'],
  ['(1+1/x)^x', 'horizontalAsymptotes', 'y = e'],
  ['\\sqrt{x^2-2x}', 'obliqueAsymptotes', 'y = −x + 1 (x → −∞), y = x − 1 (x → +∞)'],
  ['x+\\ln x', 'obliqueAsymptotes', undefined],
  ['2x+3', 'asymptotes', 'None'],
  ['\\ln\\frac{1+x}{1-x}', 'symmetry', 'Odd'],
  ['x\\sin x', 'symmetry', 'Even'],
  ['\\frac{x^2(x-1)}{x-1}', 'symmetry', 'Neither even nor odd'],
  ['\\sin^4x+\\cos^4x', 'period', 'π/2'],
  ['\\sin\\frac x2+\\cos\\frac x3', 'period', '12π'],
  ['\\sin\\pi x', 'period', '2'],
  ['\\sin^2x+\\cos^2x', 'period', undefined],
])('%s has the %s %s', (latex, rowId, expectedText) => {
  expect(getAnswers(latex)[rowId]).toBe(expectedText);
});

test('the sign table marks turning points and poles', () => {
  const { columns, signs } = computeFunctionStudy('x+1/x').signTable;

  expect(signs).toEqual([1, -1, -1, 1]);
  expect(columns.map(({ position, slopeSign, value }) => [position.text, slopeSign, value?.text])).toEqual([
    ['−∞', null, undefined],
    ['−1', 0, '−2'],
    ['0', null, undefined],
    ['1', 0, '2'],
    ['+∞', null, undefined],
  ]);
});

test('the sign table leaves a gap where the function has no value', () => {
  expect(computeFunctionStudy('\\sqrt{x^2-9}').signTable.signs).toEqual([-1, null, 1]);
});

test.each(['\\tan\\theta', 'e^{-x}\\sin x', 'x\\arctan x', '\\log_3(x^2-2)'])(
  'every row of %s is valid LaTeX',
  (latex) => {
    const rows = getStudyRows(computeFunctionStudy(latex));

    expect(rows.filter((row) => typesetLatex(row.latex, false).error)).toEqual([]);
  },
);

describe('a stored study', () => {
  const storeStudy = (latex) => JSON.parse(JSON.stringify(getFunctionStudy({ latex })));

  test('is reused for the same source', () => {
    const studyResult = storeStudy('x+1/x');

    expect(getFunctionStudy({ latex: 'x+1/x', studyResult })).toBe(studyResult);
  });

  test('is ignored for another source', () => {
    expect(getFunctionStudy({ latex: 'x-2', studyResult: storeStudy('x-1') }).roots).toEqual([2]);
  });

  test('is ignored if it is malformed', () => {
    const studyResult = { ...storeStudy('x-1'), graph: null };

    expect(getFunctionStudy({ latex: 'x-1', studyResult }).graph).toEqual(storeStudy('x-1').graph);
  });
});
