import { getMoveTransform } from './selectionGeometry';
import { containsPoint, getCenter } from '../../model/geometry/bounds';
import { copyItems } from '../../model/items/copyItems';
import { getItemText } from '../../model/items/items';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { formatCount } from '../../utils/formatting';

const DUPLICATE_OFFSET = { x: 20, y: 20 };

/** Adds copies of `items`, whose united bounds are `bounds`, moved by `offset`, and selects them. */
function addCopies(editor, { items, bounds }, offset) {
  const surface = editor.getSurface();
  const copies = copyItems(items, {
    surface,
    transform: getMoveTransform(bounds, offset, surface),
    firstOrder: editor.getScene().getNextOrder(),
    getRecord: editor.session.getRecord,
  });
  editor.session.commitChange({ upserts: copies });
  editor.selectItems(copies.map((copy) => copy.id));
  const droppedCount = items.length - copies.length;
  if (droppedCount > 0)
    editor.overlays.showToast(`Left out ${formatCount(droppedCount, 'item')} that can’t go here`);
}

function getOffsetToCenter(bounds, targetBounds) {
  const [from, to] = [bounds, targetBounds].map(getCenter);
  return { x: to.x - from.x, y: to.y - from.y };
}

/** Pasting keeps the position where it can, so that a tab bar lines up from frame to frame. */
function getPasteOffset(editor, { items, bounds }) {
  const visibleBounds = editor.view.getVisibleBounds();
  if (!containsPoint(getSurfaceBounds(editor.getSurface()) ?? visibleBounds, getCenter(bounds))) {
    return getOffsetToCenter(bounds, visibleBounds);
  }
  return editor.getScene().getItem(items[0].id) ? DUPLICATE_OFFSET : { x: 0, y: 0 };
}

function getClipboardContent(editor) {
  return editor.services.itemClipboard.getState();
}

function canPaste(editor) {
  return getClipboardContent(editor).items.length > 0;
}

function copySelection(editor) {
  const { items, bounds } = editor.state.getState().selection;
  editor.services.itemClipboard.setState({ items, bounds });
  const text = items.map(getItemText).filter(Boolean).join('\n\n');
  if (text) editor.adapters.clipboard.copyText(text);
}

function deleteSelection(editor) {
  editor.session.commitChange({ deletions: editor.getSelectedItems() });
}

export const duplicateAction = {
  label: 'Duplicate',
  icon: 'plus-box-multiple-outline',
  isIconOnly: true,
  isSecondary: true,
  run: (editor) => addCopies(editor, editor.state.getState().selection, DUPLICATE_OFFSET),
};

export const copyAction = {
  label: 'Copy',
  icon: 'content-copy',
  isIconOnly: true,
  isSecondary: true,
  run(editor) {
    copySelection(editor);
    editor.clearSelection();
    editor.overlays.showToast('Copied. Tap an empty spot to paste.');
  },
};

export const cutAction = {
  label: 'Cut',
  icon: 'content-cut',
  isIconOnly: true,
  isSecondary: true,
  run(editor) {
    copySelection(editor);
    deleteSelection(editor);
  },
};

export const deleteAction = {
  label: 'Delete',
  icon: 'delete-outline',
  isIconOnly: true,
  color: 'capsuleDanger',
  run: deleteSelection,
};

export const pasteAction = {
  label: 'Paste',
  icon: 'content-paste',
  isAvailable: canPaste,
  run(editor) {
    const content = getClipboardContent(editor);
    addCopies(editor, content, getPasteOffset(editor, content));
  },
};

export const pasteHereAction = {
  label: 'Paste here',
  icon: 'gesture-tap',
  isAvailable: canPaste,
  run(editor) {
    const content = getClipboardContent(editor);
    addCopies(editor, content, getOffsetToCenter(content.bounds, editor.state.getState().selection.bounds));
  },
};
