import { createStore } from 'zustand/vanilla';

import { createDraft, MAX_LENGTHS, splitDraft } from '../../model/text/textLayout';
import { countCharacters } from '../../model/text/textLength';
import { createId } from '../../utils/createId';
import { formatCount } from '../../utils/formatting';

/** A draft may be this many times as long as one item. */
const MAX_OVERFLOW_FACTOR = 10;

/**
 * Opens the sticky or text box `item`, saved or new, for typing. Every change is saved at once, so nothing
 * is pending when the screen closes or the app is killed, and all of them merge into one undo step.
 */
export function startTextEditing(editor, item) {
  const { session, state } = editor;
  const layoutContext = { surface: editor.getSurface(), measureText: editor.services.renderer.measureText };
  const draftStore = createStore(() => createDraft(item, layoutContext));
  const mergeKey = createId();
  /** The id of `item`, then those of the items that continue its text. */
  const itemIds = [item.id];
  let isSaving = false;

  function saveItems(parts) {
    while (itemIds.length < parts.length) itemIds.push(createId());
    isSaving = true;
    session.commitChange({
      upserts: parts.map((part, index) => ({ ...part, id: itemIds[index] })),
      deletions: itemIds.slice(parts.length).map(session.getRecord).filter(Boolean),
      mergeKey,
    });
    isSaving = false;
  }

  function hideSavedItems() {
    editor.layers.hideItems([...itemIds]);
  }

  function updateDraft(fields) {
    const maxLength = MAX_LENGTHS[item.type] * MAX_OVERFLOW_FACTOR;
    if (countCharacters(fields.text ?? '') > maxLength) {
      editor.overlays.showToast(
        `That’s too long. Add up to ${formatCount(maxLength, 'character')} at a time.`,
      );
      return;
    }
    draftStore.setState(fields);
    saveItems(splitDraft(draftStore.getState(), layoutContext));
    hideSavedItems();
  }

  function closeEditing() {
    unsubscribe();
    editor.layers.clearPreview();
    state.setState({ textEditing: null });
  }

  /** Removes a text box that was left blank. A blank sticky stays, to be written on with the pen. */
  function finishEditing() {
    if (state.getState().textEditing?.draftStore !== draftStore) return;
    closeEditing();
    if (item.type === 'textBox' && draftStore.getState().text.trim() === '') saveItems([]);
    else if (state.getState().toolId !== 'text') editor.selectItems(itemIds);
  }

  // An undo or a synced edit makes the draft stale, and the next key press would overwrite it.
  const unsubscribe = session.subscribe((updates) => {
    if (!isSaving && updates.some(({ previous }) => itemIds.includes(previous?.id))) closeEditing();
  });

  state.setState({
    selection: null,
    toolPopover: null,
    textEditing: { draftStore, updateDraft, hideSavedItems, finishEditing },
  });
  if (item.type === 'sticky' && !session.getRecord(item.id)) saveItems([item]);
}
