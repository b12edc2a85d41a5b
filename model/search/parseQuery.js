import { isUnspacedTerm, tokenizeQuery } from './tokenizeText';

const MAX_TERM_COUNT = 32;

/**
 * @typedef {object} QueryTerm
 * @property {string} term
 * @property {boolean} isPrefix Whether longer terms that start with `term` match too.
 * @property {string[]} corrections Other whole terms that match.
 */

/**
 * Returns the `QueryTerm`s of `query`. A single letter or digit, as in "x^2" or "can't", matches only
 * itself, unless it begins the word that is being typed.
 */
export function parseQuery(query) {
  const terms = tokenizeQuery(query).slice(0, MAX_TERM_COUNT);
  const endsWithInitial = /(^|\s)\S$/.test(query);
  return terms.map((term, index) => ({
    term,
    isPrefix: term.length > 1 || isUnspacedTerm(term) || (endsWithInitial && index === terms.length - 1),
    corrections: [],
  }));
}

export function matchesQueryTerm(indexedTerm, { term, isPrefix, corrections }) {
  return (
    (isPrefix ? indexedTerm.startsWith(term) : indexedTerm === term) || corrections.includes(indexedTerm)
  );
}
