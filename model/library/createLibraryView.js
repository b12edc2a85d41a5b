import { createFolderTree } from './createFolderTree';
import { mergeTags } from './tags';
import { groupBy } from '../../utils/collections';

/**
 * Derives what the user sees from the stored library records. The result depends only on the records, so
 * it is the same on every device. Each of its notebooks is the record with a `folderId` that exists or is
 * null, plus `tags`: the merged tags (see `mergeTags`) that its `tagIds` still refer to.
 */
export function createLibraryView({ notebookRecords, folderRecords, tagRecords }) {
  const folderTree = createFolderTree(folderRecords);
  const tags = mergeTags(tagRecords);
  const tagsByRecordId = new Map(tags.flatMap((tag) => tag.recordIds.map((id) => [id, tag])));
  const getTag = (tagId) => tagsByRecordId.get(tagId);

  const allNotebooks = notebookRecords.map((record) => ({
    ...record,
    folderId: folderTree.resolveId(record.folderId),
    tags: [...new Set(record.tagIds.map(getTag))].filter(Boolean),
  }));
  const notebooks = allNotebooks.filter((notebook) => notebook.deletedAt === null);
  const notebooksByFolderId = groupBy(notebooks, (notebook) => notebook.folderId);
  const assignmentsByTagId = groupBy(
    notebooks.flatMap((notebook) => notebook.tags),
    (tag) => tag.id,
  );

  return {
    folderTree,
    tags,
    /** Returns the merged tag that includes the record `tagId`, or undefined. */
    getTag,
    /** The notebooks outside the trash. */
    notebooks,
    /** Most recently deleted first. */
    trashedNotebooks: allNotebooks
      .filter((notebook) => notebook.deletedAt !== null)
      .sort((first, second) => second.deletedAt - first.deletedAt),
    /** Returns the notebooks in `folderId` and in every folder below it. */
    getSubtreeNotebooks: (folderId) =>
      [...folderTree.getSubtreeIds(folderId)].flatMap((id) => notebooksByFolderId.get(id) ?? []),
    countTaggedNotebooks: (tagId) => assignmentsByTagId.get(tagId)?.length ?? 0,
  };
}
