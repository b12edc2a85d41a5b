import sanitizeFileName from 'sanitize-filename';

const MAX_NAME_BYTE_COUNT = 255;
const FALLBACK_PREFIX = 'Untitled';

function truncateToBytes(text, maxByteCount) {
  const encoder = new TextEncoder();
  const characters = [...text];
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns `title` without what file systems forbid, then `suffix` (such as '.pdf'), in at most 255 bytes. */
export function createFileName(title, suffix = '') {
  const line = title.normalize('NFC').replace(/[\t\n\r]+/g, ' ');
  // Nothing is left of a title such as "???", or of one that Windows reserves, such as "Aux".
  const stem = sanitizeFileName(line).trim() || sanitizeFileName(`${FALLBACK_PREFIX} ${line}`);
  const maxStemByteCount = MAX_NAME_BYTE_COUNT - new TextEncoder().encode(suffix).length;
  return truncateToBytes(stem, maxStemByteCount) + suffix;
}

/**
 * Returns `allocatePath(directory, title, suffix)`, which never returns a path twice, even where file names
 * ignore case: repeats are numbered. `directory` is '' or an earlier result.
 */
export function createPathAllocator() {
  const usedKeys = new Set();
  return function allocatePath(directory, title, suffix = '') {
    for (let number = 1; ; number += 1) {
      const name = createFileName(title, number === 1 ? suffix : ` (${number})${suffix}`);
      const path = directory ? `${directory}/${name}` : name;
      const key = path.toUpperCase().toLowerCase();
      if (usedKeys.has(key)) continue;
      usedKeys.add(key);
      return path;
    }
  };
}

/**
 * Mirrors the library as relative paths. Returns Maps by id: `notebookPaths`, which end in `suffix`, and
 * `folderPaths`. `folderTree` comes from `createFolderTree`.
 */
export function planLibraryPaths({ notebooks, folderTree, suffix }) {
  const allocatePath = createPathAllocator();
  const folderPaths = new Map();
  const getDirectory = (folderId) => folderPaths.get(folderId) ?? '';
  for (const { id, parentId, name } of folderTree.getDescendants(null))
    folderPaths.set(id, allocatePath(getDirectory(parentId), name));
  const notebookPaths = new Map(
    notebooks.map(({ id, folderId, title }) => [id, allocatePath(getDirectory(folderId), title, suffix)]),
  );
  return { notebookPaths, folderPaths };
}
