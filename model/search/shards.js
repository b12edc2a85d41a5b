import { tokenizeText } from './tokenizeText';

/**
 * An immutable inverted index. Its flat arrays are usable as soon as their JSON is parsed.
 *
 * @typedef {object} Shard
 * @property {SearchDocument[]} documents
 * @property {string[]} terms Sorted by code unit, so the terms with one prefix are adjacent.
 * @property {number[]} postings For each term in turn, the indexes of the documents that have it.
 * @property {number[]} offsets Where each term's postings start, followed by `postings.length`.
 */

/** Resolves to the `Shard` of `documents`. It awaits `yieldIfDue()` between small steps. */
export async function buildShard(documents, yieldIfDue) {
  const postingsByTerm = new Map();
  for (const [documentIndex, { text }] of documents.entries()) {
    for (const { term } of tokenizeText(text)) {
      const termPostings = postingsByTerm.get(term);
      if (!termPostings) postingsByTerm.set(term, [documentIndex]);
      else if (termPostings.at(-1) !== documentIndex) termPostings.push(documentIndex);
    }
    await yieldIfDue();
  }
  const terms = [...postingsByTerm.keys()].sort();
  const offsets = [0];
  for (const term of terms) offsets.push(offsets.at(-1) + postingsByTerm.get(term).length);
  return { documents, terms, offsets, postings: terms.flatMap((term) => postingsByTerm.get(term)) };
}

/** Returns the index of the first of the sorted `terms` that is not less than `term`. */
function findLowerBound(terms, term) {
  let low = 0;
  let high = terms.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (terms[middle] < term) low = middle + 1;
    else high = middle;
  }
  return low;
}

function getPostings({ terms, offsets, postings }, term, isPrefix) {
  const endTerm = term + (isPrefix ? '\uffff' : '\0');
  return postings.slice(offsets[findLowerBound(terms, term)], offsets[findLowerBound(terms, endTerm)]);
}

/** Returns the Set of the indexes of the documents of `shard` that match all of `queryTerms`. */
export function findDocumentIndexes(shard, queryTerms) {
  let documentIndexes = null;
  for (const { term, isPrefix, corrections } of queryTerms) {
    const postings = getPostings(shard, term, isPrefix).concat(
      ...corrections.map((correction) => getPostings(shard, correction, false)),
    );
    const candidates = documentIndexes;
    documentIndexes = new Set(candidates ? postings.filter((index) => candidates.has(index)) : postings);
    if (documentIndexes.size === 0) break;
  }
  return documentIndexes ?? new Set();
}

/** Returns how many of `queryTerms` occur in `shard` as whole terms. */
export function countWholeTerms({ terms }, queryTerms) {
  return queryTerms.filter(({ term }) => terms[findLowerBound(terms, term)] === term).length;
}
