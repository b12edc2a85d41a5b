import { getAnchorBounds, getPasteTransform } from './surfaceLimits';
import { containsPoint, getCenter } from '../../model/geometry/bounds';
import { copyItems } from '../../model/items/copyItems';
import { getItemText } from '../../model/items/items';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { formatCount } from '../../utils/formatting';

const DUPLICATE_OFFSET = { x: 20, y: 20 };

/** Returns the selected `items` with their united `bounds` and their `anchorBounds`. */
function getSelectionContent(editor) {
  const { items, bounds } = editor.state.getState().selection;
  return {
    items,
    bounds,
    anchorBounds: getAnchorBounds(items, editor.getSurface(), editor.session.getRecord),
  };
}

/** Adds copies of `content` (see `getSelectionContent`), moved by `offset`, and selects them. */
function addCopies(editor, content, offset) {
  const { items } = content;
  const surface = editor.getSurface();
  const copies = copyItems(items, {
    surface,
    transform: getPasteTransform(content, offset, surface),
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
  const content = getSelectionContent(editor);
  editor.services.itemClipboard.setState(content);
  const text = content.items.map(getItemText).filter(Boolean).join('\n\n');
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
  run: (editor) => addCopies(editor, getSelectionContent(editor), DUPLICATE_OFFSET),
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
