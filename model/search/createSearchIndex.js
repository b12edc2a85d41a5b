import { createVocabulary } from './createVocabulary';
import { parseQuery } from './parseQuery';
import { countWholeTerms, findDocumentIndexes } from './shards';

/**
 * The matches in one notebook. `listHits` ranks them and builds their snippets.
 *
 * @typedef {object} ResultGroup
 * @property {object} notebook
 * @property {number} hitCount
 * @property {QueryTerm[]} queryTerms
 * @property {{shardKey: string, shard: Shard, documentIndexes: Set<number>}[]} matches
 */

function compareGroups(first, second) {
  return second.wholeTermCount - first.wholeTermCount || second.hitCount - first.hitCount;
}

/** Holds the loaded shards of every notebook, and answers queries. */
export function createSearchIndex() {
  const shardsByNotebookId = new Map();
  const vocabulary = createVocabulary();

  function findGroup(notebook, queryTerms) {
    const group = { notebook, queryTerms, matches: [], hitCount: 0, wholeTermCount: 0 };
    shardsByNotebookId.get(notebook.id)?.forEach((shard, shardKey) => {
      const documentIndexes = findDocumentIndexes(shard, queryTerms);
      if (documentIndexes.size === 0) return;
      group.matches.push({ shardKey, shard, documentIndexes });
      group.hitCount += documentIndexes.size;
      group.wholeTermCount = Math.max(group.wholeTermCount, countWholeTerms(shard, queryTerms));
    });
    return group;
  }

  function findGroups(notebooks, queryTerms) {
    return notebooks
      .map((notebook) => findGroup(notebook, queryTerms))
      .filter((group) => group.hitCount > 0)
      .sort(compareGroups);
  }

  return {
    /** Adds or replaces a shard. Hits of equal rank are listed in the order of `shardKey`. */
    setShard(notebookId, shardKey, shard) {
      if (!shardsByNotebookId.has(notebookId)) shardsByNotebookId.set(notebookId, new Map());
      const terms = shard.terms.map(vocabulary.addTerm);
      shardsByNotebookId.get(notebookId).set(shardKey, { ...shard, terms });
    },

    removeShards(notebookId, isRemovedKey) {
      const shards = shardsByNotebookId.get(notebookId) ?? new Map();
      [...shards.keys()].filter(isRemovedKey).forEach((shardKey) => shards.delete(shardKey));
    },

    removeNotebook: (notebookId) => shardsByNotebookId.delete(notebookId),

    /**
     * Returns the `ResultGroup`s of `query` among `notebooks`, best first. If nothing matches as typed,
     * each word may have one typo, and `isCorrected` is true.
     */
    findMatches(query, notebooks) {
      const queryTerms = parseQuery(query);
      const groups = findGroups(notebooks, queryTerms);
      if (groups.length > 0) return { groups, isCorrected: false };
      const correctedTerms = queryTerms.map((queryTerm) => ({
        ...queryTerm,
        corrections: vocabulary.findCorrections(queryTerm.term),
      }));
      return { groups: findGroups(notebooks, correctedTerms), isCorrected: true };
    },
  };
}
