// A scope is what one batch covers: the library, or the contents of the notebook whose id it is.
import { getNotebookId, LIBRARY_KEY } from '../storage/partitionKeys';

export const LIBRARY_SCOPE = 'library';

/** Returns the scope of a partition key, or of the path of a partition's file. */
export function getScope(key) {
  return key.startsWith(LIBRARY_KEY) ? LIBRARY_SCOPE : getNotebookId(key);
}

/** Returns the distinct `scopes` with the library last, so that a notebook follows its contents. */
export function sortScopes(scopes) {
  const notebookIds = [...new Set(scopes)].filter((scope) => scope !== LIBRARY_SCOPE);
  return scopes.includes(LIBRARY_SCOPE) ? [...notebookIds, LIBRARY_SCOPE] : notebookIds;
}
