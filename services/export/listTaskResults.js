import { getTaskResults } from '../../model/usability/results';

/** Returns the `TaskResult`s of the usability tests in `session`, if `options` include them. */
export function listTaskResults(session, { includesTestResults }) {
  if (!includesTestResults) return [];
  return getTaskResults(session.getRecords('usabilityTestRun'), session.getRecords('frame'));
}
