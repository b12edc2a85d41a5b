import { findPdfPage } from '../pdf/pageLabels';

/** Returns the ascending physical pages that `input` may name. Printed numbers can restart within a PDF. */
function listMatchingPages(pageLabels, input) {
  const exactMatches = pageLabels.flatMap((label, index) => (label === input.trim() ? [index + 1] : []));
  return exactMatches.length > 0 ? exactMatches : [findPdfPage(pageLabels, input)].filter(Boolean);
}

/**
 * Returns the ascending physical `{firstPage, lastPage}`, nearest to `currentPage`, for the typed page numbers
 * `fromInput` and `toInput`, or `{invalidField}`, which is 'from' or 'to'. A blank `toInput` names one page.
 */
export function resolvePageRange({ pageLabels, currentPage }, fromInput, toInput) {
  const [fromPage] = listMatchingPages(pageLabels, fromInput).sort(
    (first, second) => Math.abs(first - currentPage) - Math.abs(second - currentPage),
  );
  if (!fromPage) return { invalidField: 'from' };
  const toPages = toInput.trim() === '' ? [fromPage] : listMatchingPages(pageLabels, toInput);
  const toPage = toPages.find((pdfPage) => pdfPage >= fromPage) ?? toPages.at(-1);
  if (!toPage) return { invalidField: 'to' };
  return { firstPage: Math.min(fromPage, toPage), lastPage: Math.max(fromPage, toPage) };
}
