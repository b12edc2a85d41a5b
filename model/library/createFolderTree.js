import { compareNames } from './names';
import { compareStrings, groupBy, indexById } from '../../utils/collections';

/** Returns whether `folder` lies on a cycle of `parentId` references and has that cycle's lowest id. */
function isLowestIdInCycle(folder, foldersById) {
  const visitedIds = new Set();
  let ancestor = foldersById.get(folder.parentId);
  while (ancestor && ancestor.id > folder.id && !visitedIds.has(ancestor.id)) {
    visitedIds.add(ancestor.id);
    ancestor = foldersById.get(ancestor.parentId);
  }
  return ancestor === folder;
}

function resolveParents(folders) {
  const foldersById = indexById(folders);
  return folders.map((folder) => {
    const hasParent = foldersById.has(folder.parentId) && !isLowestIdInCycle(folder, foldersById);
    return hasParent ? folder : { ...folder, parentId: null };
  });
}

/**
 * Arranges folder records as a tree, in which the folder id null is the top level. Concurrent edits can
 * leave a missing parent or a cycle: the orphan, or the cycle's lowest id, appears at the top level.
 */
export function createFolderTree(folderRecords) {
  const folders = resolveParents(folderRecords).sort(
    (first, second) => compareNames(first.name, second.name) || compareStrings(first.id, second.id),
  );
  const foldersById = indexById(folders);
  const childrenByParentId = groupBy(folders, (folder) => folder.parentId);

  function getChildren(folderId) {
    return childrenByParentId.get(folderId) ?? [];
  }

  function getDescendants(folderId) {
    return getChildren(folderId).flatMap((child) => [child, ...getDescendants(child.id)]);
  }

  function getPath(folderId) {
    const folder = foldersById.get(folderId);
    return folder ? [...getPath(folder.parentId), folder] : [];
  }

  return {
    getFolder: (folderId) => foldersById.get(folderId),
    /** Returns `folderId` if that folder exists, else null. */
    resolveId: (folderId) => (foldersById.has(folderId) ? folderId : null),
    /** Returns the folders directly in `folderId`, by name. */
    getChildren,
    /** Returns every folder below `folderId`, depth first. */
    getDescendants,
    /** Returns the folders from the top level down to `folderId`, inclusive. */
    getPath,
    /** Returns the Set of `folderId` and the ids of its descendants. */
    getSubtreeIds: (folderId) => new Set([folderId, ...getDescendants(folderId).map(({ id }) => id)]),
  };
}
