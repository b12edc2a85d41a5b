import { computeFunctionStudy } from '../computeFunctionStudy';
import referenceCases from './fixtures/function-study.json';
import textbookCases from './fixtures/textbook-functions.json';
import { getAnswers, matchApproximately } from './studyHelpers';

test.each(referenceCases)('$id: $latex', ({ id, category, latex, ...expected }) => {
  expect(computeFunctionStudy(latex)).toMatchObject(matchApproximately(expected));
});

test.each(textbookCases)('textbook function $latex', ({ latex, roots, extrema, inflections, lines }) => {
  expect(computeFunctionStudy(latex)).toMatchObject(
    matchApproximately({
      roots,
      extrema,
      inflections: { positions: inflections },
      graph: { lines },
      isPartial: false,
    }),
  );
});

describe('an answer that is not certain says so', () => {
  test('an infinite list names the interval that was searched', () => {
    expect(getAnswers('x\\sin x').roots).toBe('−3π, −2π, −π, 0, π, 2π, 3π (Searched from −10 to 10 only.)');
  });

  test('roots that accumulate at a point are marked as partial', () => {
    expect(computeFunctionStudy('\\sin(1/x)').isPartial).toBe(true);
  });

  test('a root beyond the float range is not reported as no root', () => {
    expect(getAnswers('\\ln x - 1000').roots).toBe('None found (There may be some.)');
  });

  test('two roots that rounding in the expansion hides are not reported as one', () => {
    expect(getAnswers('(x-1000)^6 - \\sqrt x').roots).toBe('None found (There may be some.)');
  });

  test('a root within rounding of √2 is not written as √2', () => {
    expect(getAnswers('x^2 - 2.0000000000001').roots).toBe('≈ −1.4142, ≈ 1.4142');
  });

  test('a root within rounding of 1/2 is not written as 1/2', () => {
    expect(getAnswers('x^{100} - 2x + 1').roots).toBe('≈ 0.5, 1');
  });

  test('a function that exhausts the step budget gets no sign table', () => {
    expect(computeFunctionStudy('(x+1)^{200} + x')).toMatchObject({ isPartial: true, signTable: null });
  });

  test('a very short period narrows searchInterval', () => {
    expect(computeFunctionStudy('\\sin(1000x)').searchInterval).toEqual(matchApproximately([-0.1, 0.1]));
  });
});
