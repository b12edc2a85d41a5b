import { matchesQueryTerm } from './parseQuery';
import { isUnspacedTerm, tokenizeText } from './tokenizeText';

/** Short enough for the first match to be on the first two lines of a phone, in any script. */
const LEADING_LENGTH = 28;
const SNIPPET_LENGTH = 180;
/** Matches within this many characters are taken to be visible together. */
const WINDOW_LENGTH = 60;
const MAX_RANGE_COUNT = 200;

function findMatchRanges(text, queryTerms) {
  const ranges = [];
  for (const { term, start, end } of tokenizeText(text)) {
    const queryTerm = queryTerms.find((candidate) => matchesQueryTerm(term, candidate));
    if (!queryTerm) continue;
    const isHalfOfBigram = isUnspacedTerm(term) && term !== queryTerm.term;
    ranges.push({ queryTerm, start, end: isHalfOfBigram ? start + queryTerm.term.length : end });
  }
  return ranges.slice(0, MAX_RANGE_COUNT);
}

/** Returns where the shortest window with the most distinct query terms starts. */
function findBestStart(ranges) {
  const windows = ranges.map(({ start }, index) => {
    const endsByTerm = new Map();
    for (const { queryTerm, end } of ranges.slice(index)) {
      if (!endsByTerm.has(queryTerm)) endsByTerm.set(queryTerm, end);
      if (end - start > WINDOW_LENGTH) break;
    }
    const length = endsByTerm.size > 1 ? Math.max(...endsByTerm.values()) - start : 0;
    return { start, length, termCount: endsByTerm.size };
  });
  windows.sort(
    (first, second) =>
      second.termCount - first.termCount || first.length - second.length || first.start - second.start,
  );
  return windows[0].start;
}

/** Joins the ranges that overlap or have only whitespace between them. */
function mergeRanges(text, ranges) {
  const mergedRanges = [];
  for (const { start, end } of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && text.slice(previous.end, start).trim() === '') previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** Moves `offset` out of the middle of a surrogate pair. */
function alignToCodePoint(text, offset) {
  return text.codePointAt(offset - 1) > 0xffff ? offset + 1 : offset;
}

function findSnippetStart(text, matchStart) {
  if (matchStart <= LEADING_LENGTH) return 0;
  const earliestStart = alignToCodePoint(text, matchStart - LEADING_LENGTH);
  return earliestStart + text.slice(earliestStart, matchStart).search(/\s/) + 1;
}

/**
 * Returns an excerpt of `text`, which must match `queryTerms`, as `parts` (`[{text, isMatch}]`).
 * `matchRange` is the `{start, end}` in `text` of the match that the excerpt is built around.
 */
export function createSnippet(text, queryTerms) {
  const tokenRanges = findMatchRanges(text, queryTerms);
  const bestStart = findBestStart(tokenRanges);
  const ranges = mergeRanges(text, tokenRanges);
  const matchRange = ranges.findLast((range) => range.start <= bestStart);
  const start = findSnippetStart(text, matchRange.start);
  const end = alignToCodePoint(text, start + SNIPPET_LENGTH);

  const parts = start > 0 ? [{ text: '…', isMatch: false }] : [];
  let offset = start;
  function appendPart(partEnd, isMatch) {
    const partText = text.slice(offset, partEnd);
    if (partText !== '') parts.push({ text: partText.replace(/\s+/g, ' '), isMatch });
    offset += partText.length;
  }
  for (const range of ranges.filter((candidate) => candidate.start < end)) {
    appendPart(range.start, false);
    appendPart(range.end, true);
  }
  appendPart(end, false);
  if (offset < text.length) parts.push({ text: '…', isMatch: false });
  return { parts, matchRange };
}
