import { getSearchKey } from './getSearchKey';

/** Thai, kana, Han and Hangul: scripts in which spaces do not delimit every word. */
const UNSPACED_RANGES =
  '\\u0e01-\\u0e4e\\u3005-\\u3007\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff' +
  '\\u2f00-\\u2fd5\\uff66-\\uff9f\\u1100-\\u11ff\\u{20000}-\\u{323af}';
/** Arrows, mathematical operators other than the minus sign, pictographs and emoji. */
const SYMBOL_RANGES = '\\u2190-\\u2211\\u2213-\\u2bff\\u{1f300}-\\u{1faff}';
const WORD_START = `(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}]`;
/** A longer run, such as base64 data in code, is split. */
const MAX_WORD_LENGTH = 64;
const WORD = `${WORD_START}(?:${WORD_START}|[\\p{M}\\u00ad\\u200c]){0,${MAX_WORD_LENGTH - 1}}`;
const RUN_PATTERN = new RegExp(`([${UNSPACED_RANGES}]+)|${WORD}|[${SYMBOL_RANGES}]`, 'gu');
/** One character with the kana voicing marks or Hangul jamo that compose with it. */
const GRAPHEME_PATTERN = /.[\u3099\u309a\uff9e\uff9f\u1160-\u11ff]*/gu;
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');
const UNSPACED_LINE_BREAK_PATTERN = new RegExp(`([${UNSPACED_RANGES}])\\n(?=[${UNSPACED_RANGES}])`, 'gu');
/** The last letter before each part of `parseHTTPResponse`. A plural, such as `PDFs`, is one part. */
const CAMEL_CASE_PATTERN = /[a-z](?=[A-Z])|[A-Z](?=[A-Z][a-z]{2})/g;
/** The definite article, with the conjunction and preposition that Arabic attaches before it. */
const ARABIC_ARTICLE_PATTERN = /^[\u0648\u0641]?(?:[\u0628\u0643]?\u0627\u0644|\u0644\u0644)(?=..)/;
const ARABIC_PROCLITIC_PATTERN = /^[\u0648\u0641\u0628\u0643\u0644](?=...)/;

/** @typedef {{term: string, start: number, end: number}} Token `term` is the key of `text.slice(start, end)`. */

/** Unlike `matchAll`, this does not copy the global `pattern` on each call. */
function listMatches(text, pattern) {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

export function isUnspacedTerm(term) {
  return UNSPACED_PATTERN.test(term);
}

/** Removes the line breaks of a printed page within scripts that wrap in the middle of a word. */
export function joinUnspacedLines(text) {
  return text.replace(UNSPACED_LINE_BREAK_PATTERN, '$1');
}

/** Returns one token per character of `run`: the bigram that it starts or, for the last, itself. */
function createBigramTokens(run, runStart) {
  const graphemes = run.match(GRAPHEME_PATTERN);
  let nextStart = runStart;
  return graphemes.map((grapheme, index) => {
    const start = nextStart;
    const bigram = grapheme + (graphemes[index + 1] ?? '');
    nextStart += grapheme.length;
    return { term: getSearchKey(bigram), start, end: start + bigram.length };
  });
}

/** Returns tokens for `word`, for its Arabic stem, and for each of its camel-case suffixes. */
function createWordTokens(word, start) {
  const term = getSearchKey(word);
  const end = start + word.length;
  const tokens = [{ term, start, end }];
  const prefix = ARABIC_ARTICLE_PATTERN.exec(term) ?? ARABIC_PROCLITIC_PATTERN.exec(term);
  if (prefix) tokens.push({ term: term.slice(prefix[0].length), start, end });
  for (const { index } of listMatches(word, CAMEL_CASE_PATTERN)) {
    tokens.push({ term: getSearchKey(word.slice(index + 1)), start: start + index + 1, end });
  }
  return tokens;
}

/** Returns the `Token`s under which `text` is indexed, in order of `start`. */
export function tokenizeText(text) {
  return listMatches(text, RUN_PATTERN).flatMap((match) =>
    match[1] ? createBigramTokens(match[0], match.index) : createWordTokens(match[0], match.index),
  );
}

/** Returns the terms that a text must have, whole or as prefixes of its own, to match `query`. */
export function tokenizeQuery(query) {
  const terms = listMatches(query, RUN_PATTERN).flatMap(([run, unspacedRun]) => {
    if (!unspacedRun) return getSearchKey(run).replace(ARABIC_ARTICLE_PATTERN, '');
    const bigrams = createBigramTokens(run, 0).map(({ term }) => term);
    return bigrams.length > 1 ? bigrams.slice(0, -1) : bigrams;
  });
  return terms.filter(Boolean);
}
