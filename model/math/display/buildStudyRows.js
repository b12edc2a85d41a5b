// A row is `{id, label, values, separator, words, note}`. It shows the notations `values`, divided by the
// `separator` 'comma' or 'union', or `words` if it has none. `note` says what limits the answer.
import { createListFormatter } from './createListFormatter';
import { formatQuantity } from './formatQuantity';
import { getValueSymbol } from './notation';
import { clampNumber } from '../../../utils/clampNumber';
import { SEARCH_INTERVAL } from '../solving/findOscillatingRoots';
import { COMPLETE, getWeakestCoverage, PARTIAL, RESTRICTED } from '../study/coverage';
import { isInDomain } from '../study/createPointFactory';

const MAX_VALUE_COUNT = 13;
const SYMMETRY_WORDS = { even: 'Even', odd: 'Odd', 'even,odd': 'Even and odd', '': 'Neither even nor odd' };
const UNKNOWN_WORDS = 'Couldn’t be worked out';

export const RESTRICTED_NOTE = `Searched from −${-SEARCH_INTERVAL.min} to ${SEARCH_INTERVAL.max} only.`;

function createRow(id, label, fields) {
  return { id, label, values: [], separator: 'comma', words: '', note: '', ...fields };
}

function selectShownItems(items) {
  const negativeCount = items.filter(({ x, min }) => (x ?? min) < 0).length;
  const startIndex = clampNumber(
    negativeCount - Math.floor(MAX_VALUE_COUNT / 2),
    0,
    Math.max(0, items.length - MAX_VALUE_COUNT),
  );
  return items.slice(startIndex, startIndex + MAX_VALUE_COUNT);
}

function createRowBuilders(formatter) {
  function buildListRow(id, label, { items, coverage, repeats }, formatItem) {
    const isEmpty = items.length === 0;
    const notes = [
      repeats && !isEmpty && `For every integer ${formatter.indexLetter}.`,
      coverage === RESTRICTED && RESTRICTED_NOTE,
      items.length > MAX_VALUE_COUNT && `Of ${items.length}, the ${MAX_VALUE_COUNT} around 0 are shown.`,
      coverage === PARTIAL && (isEmpty ? 'There may be some.' : 'There may be more.'),
    ];
    return createRow(id, label, {
      values: selectShownItems(items).map((item) => formatItem(item, repeats)),
      words: isEmpty ? `None${coverage === COMPLETE ? '' : ' found'}` : '',
      note: notes.filter(Boolean).join(' '),
    });
  }

  /** `labels` is `[singular, plural]`. */
  function buildPointRow(id, labels, list, formatPoint = formatter.formatPoint) {
    const isPlural = list.items.length > (list.repeats ? 0 : 1);
    return buildListRow(
      id,
      labels[Number(isPlural)],
      { ...list, items: formatter.listPoints(list) },
      formatPoint,
    );
  }

  const buildIntervalRow = (id, label, list) => buildListRow(id, label, list, formatter.formatInterval);
  return { ...formatter, buildListRow, buildPointRow, buildIntervalRow };
}

const hasValues = (row) => row.values.length > 0;
const filterList = (list, isKept) => ({ ...list, items: list.items.filter(isKept) });

function buildDomainRow({ domain }, { buildIntervalRow, formatPuncturedLine }) {
  const row = { ...buildIntervalRow('domain', 'Domain', domain), separator: 'union' };
  if (!hasValues(row)) return { ...row, words: 'No real numbers' };
  const puncturedLine = formatPuncturedLine(domain);
  return puncturedLine ? { ...row, values: [puncturedLine] } : row;
}

function buildInterceptRows({ curve, roots, zeroIntervals }, builders, symbol) {
  const { buildListRow, listPoints, formatRoot, formatInterval, formatPoint } = builders;
  const zeroSet = { ...roots, items: [...listPoints(roots), ...zeroIntervals.items] };
  const intercepts = { items: [curve.getPoint(0)].filter(isInDomain), coverage: COMPLETE };
  return [
    buildListRow('roots', 'Roots', zeroSet, (item, repeats) =>
      'x' in item ? formatRoot(item) : formatInterval(item, repeats),
    ),
    buildListRow('yIntercept', `${getValueSymbol(symbol)}-intercept`, intercepts, formatPoint),
  ];
}

function buildShapeRows(analysis, { buildPointRow, buildIntervalRow }) {
  const selectKind = (list, kind) => filterList(list, (point) => point.kind === kind);
  const { extrema, endpointExtrema, constant } = analysis;
  // Every point of a flat stretch is a weak extremum, so "None" needs the qualifier there.
  const qualifier = constant.items.length > 0 ? 'Strict local' : 'Local';
  return [
    buildPointRow('maxima', [`${qualifier} maximum`, `${qualifier} maxima`], selectKind(extrema, 'max')),
    buildPointRow('minima', [`${qualifier} minimum`, `${qualifier} minima`], selectKind(extrema, 'min')),
    ...[
      buildPointRow(
        'endpointMaxima',
        ['Endpoint maximum', 'Endpoint maxima'],
        selectKind(endpointExtrema, 'max'),
      ),
      buildPointRow(
        'endpointMinima',
        ['Endpoint minimum', 'Endpoint minima'],
        selectKind(endpointExtrema, 'min'),
      ),
      buildIntervalRow('increasing', 'Increasing', analysis.increasing),
      buildIntervalRow('decreasing', 'Decreasing', analysis.decreasing),
      buildIntervalRow('constant', 'Constant', constant),
    ].filter(hasValues),
    buildPointRow('inflections', ['Inflection point', 'Inflection points'], analysis.inflections),
  ];
}

function buildAsymptoteRows({ verticalAsymptotes, asymptoticLines, holes, jumps }, builders) {
  const { buildListRow, buildPointRow, formatVerticalLine, formatAsymptoticLine } = builders;
  const getLabels = (kind) => [`${kind} asymptote`, `${kind} asymptotes`];
  const selectLines = (isFlat) => filterList(asymptoticLines, ({ slope }) => (slope.value === 0) === isFlat);
  const rows = [
    buildPointRow('verticalAsymptotes', getLabels('Vertical'), verticalAsymptotes, formatVerticalLine),
    buildPointRow('horizontalAsymptotes', getLabels('Horizontal'), selectLines(true), formatAsymptoticLine),
    buildPointRow('obliqueAsymptotes', getLabels('Oblique'), selectLines(false), formatAsymptoticLine),
  ];
  const coverage = getWeakestCoverage(verticalAsymptotes.coverage, asymptoticLines.coverage);
  return [
    ...(rows.some(hasValues)
      ? rows.filter((row) => hasValues(row) || row.note)
      : [buildListRow('asymptotes', 'Asymptotes', { items: [], coverage })]),
    ...[
      buildPointRow('holes', ['Hole', 'Holes'], holes),
      buildPointRow('jumps', ['Jump', 'Jumps'], jumps, formatVerticalLine),
    ].filter(hasValues),
  ];
}

function buildSymmetryRows({ curve, symmetry, extrema, constant }) {
  const symmetryRow = createRow('symmetry', 'Symmetry', {
    words: symmetry.coverage === PARTIAL ? UNKNOWN_WORDS : SYMMETRY_WORDS[symmetry.items.join()],
    note: symmetry.coverage === RESTRICTED ? RESTRICTED_NOTE : '',
  });
  if (constant.items.some(({ min, max }) => min === -Infinity && max === Infinity)) return [symmetryRow];
  // A function that changes direction only finitely often cannot repeat.
  const words = extrema.coverage === COMPLETE ? 'Not periodic' : 'None found';
  return [
    symmetryRow,
    createRow('period', 'Period', curve.period ? { values: [formatQuantity(curve.period)] } : { words }),
  ];
}

/** Returns the rows that show `analysis` of a function of the variable `symbol`. */
export function buildStudyRows(analysis, symbol) {
  const builders = createRowBuilders(createListFormatter(analysis.curve, symbol));
  const domainRow = buildDomainRow(analysis, builders);
  if (!hasValues(domainRow)) return [domainRow];
  return [
    domainRow,
    ...buildInterceptRows(analysis, builders, symbol),
    ...buildShapeRows(analysis, builders),
    ...buildAsymptoteRows(analysis, builders),
    ...buildSymmetryRows(analysis),
  ];
}
