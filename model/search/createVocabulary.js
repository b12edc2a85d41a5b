import SearchableMap from 'minisearch/SearchableMap';

/** One edit turns a shorter word into too many others. */
const MIN_CORRECTED_LENGTH = 4;

/** A number with a different digit is another number, not a typo. */
function isCorrectable(term) {
  return term.length >= MIN_CORRECTED_LENGTH && !/\d/.test(term);
}

function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

/** A set of terms that suggests corrections for a mistyped one. */
export function createVocabulary() {
  const internedTerms = new Map();
  const termTree = new SearchableMap();

  return {
    /** Returns the one string instance that all equal terms share. */
    addTerm(term) {
      const internedTerm = internedTerms.get(term);
      if (internedTerm !== undefined) return internedTerm;
      internedTerms.set(term, term);
      if (isCorrectable(term)) termTree.set(term, true);
      return term;
    },

    /** Returns the terms within one insertion, deletion, substitution or transposition of `term`. */
    findCorrections(term) {
      if (!isCorrectable(term)) return [];
      const transpositions = listTranspositions(term).filter((candidate) => internedTerms.has(candidate));
      return [...termTree.fuzzyGet(term, 1).keys(), ...transpositions];
    },
  };
}
