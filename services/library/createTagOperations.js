import { includeConflictVersions } from './includeConflictVersions';
import { findTagByName, parseTagName } from '../../model/library/tags';
import { createDraftChange } from '../../model/records/createDraftChange';
import { AppError } from '../../utils/AppError';
import { createId } from '../../utils/createId';

/** Each operation on a `tagId` applies to every record that is merged into that tag. */
export function createTagOperations({ store, getRecord, getView, updateRecords }) {
  function getRecordIds(tagId) {
    return getView().getTag(tagId)?.recordIds ?? [];
  }

  /** Returns whether a tag other than `tagId` has `name`, whatever its letter case or spacing. */
  function isTagNameTaken(name, tagId) {
    const tag = findTagByName(getView().tags, name);
    return tag !== undefined && !tag.recordIds.includes(tagId);
  }

  function parseUniqueName(name, tagId) {
    if (isTagNameTaken(name, tagId)) throw new AppError('tag-name-taken', `a tag has the name "${name}"`);
    return parseTagName(name);
  }

  return {
    isTagNameTaken,

    /** Returns the new tag record, or throws `tag-name-taken`. */
    createTag(name) {
      const id = createId();
      store.applyChange({ upserts: [{ id, type: 'tag', name: parseUniqueName(name) }] });
      return getRecord(id);
    },

    /** `baseRecord` is the tag's record as the user saw it. A rename that arrived since becomes a conflict. */
    renameTag(tagId, text, baseRecord = getRecord(tagId)) {
      const fields = { name: parseUniqueName(text, tagId) };
      const mergedIds = getRecordIds(tagId).filter((id) => id !== tagId);
      const presentRecord = getRecord(tagId);
      if (presentRecord) store.applyChange(createDraftChange({ baseRecord, presentRecord, fields }));
      updateRecords(mergedIds, fields);
    },

    /** Notebooks keep the id, which is hidden on read. Returns a function that reverts the deletion. */
    deleteTag(tagId) {
      const records = getRecordIds(tagId).map(getRecord);
      store.applyChange({ deletions: includeConflictVersions(store.libraryPartition, records) });
      return () => store.applyChange({ upserts: records });
    },

    setTagAssigned(notebookIds, tagId, isAssigned) {
      const recordIds = getRecordIds(tagId);
      const upserts = notebookIds
        .map(getRecord)
        .filter((notebook) => notebook && notebook.tagIds.some((id) => recordIds.includes(id)) !== isAssigned)
        .map((notebook) => ({
          ...notebook,
          tagIds: isAssigned
            ? [...notebook.tagIds, tagId]
            : notebook.tagIds.filter((id) => !recordIds.includes(id)),
        }));
      store.applyChange({ upserts });
    },
  };
}
