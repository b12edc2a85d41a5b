import { createHit } from './documents';
import { findDocumentIndexes } from './shards';
import { compareStrings } from '../../utils/collections';

/** The index has no word positions, so a phrase is looked for in the text of this many documents. */
const MAX_PHRASE_CHECK_COUNT = 200;

/** Returns the documents of `group`: first those that have every term as a whole word, then the others. */
function listDocuments({ matches, queryTerms }) {
  const wholeTerms = queryTerms.map((queryTerm) => ({ ...queryTerm, isPrefix: false }));
  const sortedMatches = [...matches].sort((first, second) => compareStrings(first.shardKey, second.shardKey));
  const wholeWordDocuments = [];
  const prefixDocuments = [];
  for (const { shard, documentIndexes } of sortedMatches) {
    const wholeWordIndexes = findDocumentIndexes(shard, wholeTerms);
    for (const index of Uint32Array.from(documentIndexes).sort()) {
      (wholeWordIndexes.has(index) ? wholeWordDocuments : prefixDocuments).push(shard.documents[index]);
    }
  }
  return wholeWordDocuments.concat(prefixDocuments);
}

function findPhraseDocuments(documents, queryTerms) {
  if (queryTerms.length === 1) return [];
  const phrase = queryTerms.map(({ term }) => term).join(' ');
  return documents.slice(0, MAX_PHRASE_CHECK_COUNT).filter(({ text }) => text.toUpperCase().includes(phrase));
}

/** Returns the best `maxCount` hits (see `createHit`) of a `ResultGroup`. */
export function listHits(group, maxCount) {
  const documents = listDocuments(group);
  const rankedDocuments = new Set([
    ...findPhraseDocuments(documents, group.queryTerms),
    ...documents.slice(0, maxCount),
  ]);
  return [...rankedDocuments].slice(0, maxCount).map((document) => createHit(document, group.queryTerms));
}
