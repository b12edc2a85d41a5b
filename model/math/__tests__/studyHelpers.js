import { computeFunctionStudy } from '../computeFunctionStudy';
import { getStudyRows } from '../storedStudy';

/** Returns a matcher of `expected` in which every number may be off by 1e-6, or 1e-9 of a large one. */
export function matchApproximately(expected) {
  if (typeof expected === 'number')
    return expect.closeTo(expected, -Math.log10(2 * Math.max(1e-6, 1e-9 * Math.abs(expected))));
  if (Array.isArray(expected)) return expected.map(matchApproximately);
  if (expected === null || typeof expected !== 'object') return expected;
  return Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, matchApproximately(value)]));
}

/** Returns the plain-text answers of the study of `latex`, by row id. */
export function getAnswers(latex) {
  return Object.fromEntries(getStudyRows(computeFunctionStudy(latex)).map(({ id, text }) => [id, text]));
}
