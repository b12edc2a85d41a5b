import { intersectsBounds } from '../model/geometry/bounds';
import { getItemBounds, getItemsBounds } from '../model/items/items';
import { getReferenceIds, getSurfaceId } from '../model/records/recordTypes';

const DESCRIPTIONS_BY_TYPE = {
  frame: 'a frame',
  page: 'a page',
  pdfDoc: 'a PDF',
  pdfHighlight: 'a highlight',
  usabilityTestRun: 'the test results',
};

/** Returns the id of the frame or page that `record` is or lies on, if any. */
function getAffectedSurfaceId(record) {
  return ['frame', 'page'].includes(record.type) ? record.id : getSurfaceId(record);
}

/** Scrolls to the items among `records` that are on the open surface, unless one of them is in view. */
function revealItems(editor, records) {
  // A connector takes its bounds from items that may have been deleted, with it or by sync.
  const getRecord = (id) => editor.session.getRecord(id) ?? records.find((record) => record.id === id);
  const items = records.filter(
    (record) => getSurfaceId(record) === editor.getSurface().id && getReferenceIds(record).every(getRecord),
  );
  const visibleBounds = editor.view.getVisibleBounds();
  const isInView = (item) => intersectsBounds(getItemBounds(item, getRecord), visibleBounds);
  if (items.length > 0 && !items.some(isInView)) editor.view.revealBounds(getItemsBounds(items, getRecord));
}

/**
 * Shows the `updates` of an undo or redo, which can be anywhere in the notebook. Without an `editor`, or a surface to
 * open in it, a toast that starts with `verb` names what changed.
 */
export function revealHistoryStep({ session, overlays, editor, openSurface }, updates, verb) {
  const records = updates.flatMap(({ previous, current }) => [previous, current]).filter(Boolean);
  if (records.length === 0) return;
  const surfaceIds = [...new Set(records.map(getAffectedSurfaceId).filter(Boolean))];
  const surface = surfaceIds.map(session.getRecord).find(Boolean);

  if (surfaceIds.includes(editor?.getSurface()?.id)) {
    revealItems(editor, records);
  } else if (editor && surface) {
    openSurface(surface.id);
  } else {
    const description = records.map(({ type }) => DESCRIPTIONS_BY_TYPE[type]).find(Boolean) ?? 'a page';
    overlays.showToast(`${verb} a change to ${surface?.name ? `“${surface.name}”` : description}`);
  }
}
