import { COMPLETE, getWeakestCoverage, PARTIAL } from './coverage';
import { isInDomain } from './createPointFactory';
import { repeatItems } from './periodicity';
import { SEARCH_INTERVAL } from '../solving/findOscillatingRoots';

const MAX_REPEATED_ITEM_COUNT = 2000;

/** Narrows `SEARCH_INTERVAL` by powers of ten until its cycles hold a bounded number of items. */
function chooseSearchInterval(period, lists) {
  const itemsPerUnit = period
    ? lists.reduce((count, list) => count + list.items.length, 1) / period.value
    : 0;
  const max = Math.min(
    SEARCH_INTERVAL.max,
    10 ** Math.floor(Math.log10(MAX_REPEATED_ITEM_COUNT / (2 * itemsPerUnit))),
  );
  return { min: -max, max };
}

/** Returns the main lists of `analysis` in plain numbers, with null for an infinite end. */
export function summarizeAnalysis({
  curve,
  domain,
  roots,
  zeroIntervals,
  extrema,
  endpointExtrema,
  inflections,
}) {
  const lists = [domain, roots, zeroIntervals, extrema, endpointExtrema];
  const bounds = chooseSearchInterval(curve.period, [...lists, inflections]);
  const coverage = getWeakestCoverage(...lists.map((list) => list.coverage));
  const intercept = curve.getPoint(0);

  const listItems = ({ items, repeats }) =>
    repeats ? repeatItems(items, curve.period.value, bounds) : items;
  const listExtrema = (list) => listItems(list).map(({ x, value, kind }) => ({ x, y: value.value, kind }));
  const convertEnd = (x) => (Number.isFinite(x) ? x : null);
  const listIntervals = (list) =>
    listItems(list).map((interval) => ({
      ...interval,
      min: convertEnd(interval.min),
      max: convertEnd(interval.max),
    }));

  return {
    domain: listIntervals(domain),
    roots: listItems(roots).map(({ x }) => x),
    zeroIntervals: listIntervals(zeroIntervals),
    yIntercept: isInDomain(intercept) ? intercept.value.value : null,
    extrema: listExtrema(extrema),
    endpointExtrema: listExtrema(endpointExtrema),
    inflections: {
      positions: listItems(inflections).map(({ x }) => x),
      isComplete: !curve.period && inflections.coverage === COMPLETE,
    },
    searchInterval: curve.period || coverage !== COMPLETE ? [bounds.min, bounds.max] : null,
    isPartial: coverage === PARTIAL,
  };
}
