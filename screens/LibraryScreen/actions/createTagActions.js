import { PromptDialog } from '../../../components/PromptDialog';
import { parseTagName } from '../../../model/library/tags';
import { MAX_TAG_NAME_LENGTH } from '../../../model/records/libraryTypes';
import { EditTagsSheet } from '../components/EditTagsSheet';

export function createTagActions({ services: { library }, overlays }) {
  function getNameError(name, tagId) {
    if (parseTagName(name) === '') return 'Add a name after the #.';
    return library.isTagNameTaken(name, tagId) ? 'You already have a tag with this name.' : null;
  }

  function promptTagName({ tag, ...dialogProps }) {
    return overlays.showOverlay(PromptDialog, {
      ...dialogProps,
      label: 'Tag name',
      initialValue: tag?.name,
      lengthLimit: MAX_TAG_NAME_LENGTH,
      getError: (name) => getNameError(name, tag?.id),
      inputProps: { autoCapitalize: 'none' },
    });
  }

  /** Resolves to the new tag, or to undefined if the user cancels. */
  async function createTag() {
    const name = await promptTagName({ title: 'New tag', confirmLabel: 'Create' });
    return name && library.createTag(name);
  }

  async function renameTag(tag) {
    const baseRecord = library.getRecord(tag.id);
    const name = await promptTagName({ title: 'Rename tag', tag });
    if (name && name !== tag.name) library.renameTag(tag.id, name, baseRecord);
  }

  function deleteTag(tag) {
    const revertDeletion = library.deleteTag(tag.id);
    overlays.showUndoToast(`Tag “${tag.name}” deleted`, revertDeletion);
  }

  function editTags() {
    overlays.showOverlay(EditTagsSheet, { onCreate: createTag, onRename: renameTag, onDelete: deleteTag });
  }

  return { createTag, editTags };
}
