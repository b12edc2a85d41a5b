import { estimateSign, getEquationSign } from './signs';
import { bisectInterval, isInside, splitInterval } from '../floats';
import { throwUnresolved } from '../workBudget';

/** Returns the first position at which `equation` has `sign`, in growing steps from `start` in `direction`. */
function findPositionWithSign(equation, sign, start, direction) {
  for (let distance = Math.max(1, Math.abs(start)); distance < Infinity; distance *= 4) {
    if (estimateSign(equation, start + direction * distance) === sign) return start + direction * distance;
  }
  return throwUnresolved(`a root beyond ${start} exceeds the float range`);
}

function findSignChange(equation, interval, startSign) {
  const { min, max } = interval;
  const bracket = {
    min: min === -Infinity ? findPositionWithSign(equation, startSign, max, -1) : min,
    max: max === Infinity ? findPositionWithSign(equation, -startSign, min, 1) : max,
  };
  const root = bisectInterval(bracket, startSign, (x) => estimateSign(equation, x));
  return isInside(interval, root) ? root : throwUnresolved(`a root is within rounding of the end ${root}`);
}

/**
 * Returns the roots of `equation` inside `interval`, given `separators` such that there is at most one
 * root from each to the next, and the signs `endSigns` of `equation` at the two ends of `interval`.
 */
export function findSeparatedRoots(equation, interval, separators, endSigns) {
  // With 0 as a separator, a root there is exactly 0 rather than rounding residue.
  const sections = splitInterval(interval, [0, ...separators]);
  const signs = [
    endSigns[0],
    ...sections.slice(1).map(({ min }) => getEquationSign(equation, min)),
    endSigns[1],
  ];
  return sections.flatMap((section, index) => {
    const [startSign, endSign] = [signs[index], signs[index + 1]];
    if (startSign === 0 && endSign === 0) throwUnresolved(`rounding hides the sign after ${section.min}`);
    if (startSign === 0) return index > 0 ? [section.min] : [];
    return startSign === -endSign ? [findSignChange(equation, section, startSign)] : [];
  });
}
