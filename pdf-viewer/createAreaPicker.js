import { getClientBounds, listRenderedPageViews } from './pageGeometry';
import { readAreaPassage } from './readPassage';
import { constrainBounds, containsPoint, expandBounds, getPointsBounds } from '../model/geometry/bounds';

/** In CSS pixels. */
const MIN_AREA_SIDE = 8;
const PAGE_EDGE_MARGIN = 8;

/** While enabled, a drag draws a rectangle on one page instead of scrolling, and calls `onPick(passage)`. */
export function createAreaPicker({ viewer, onPick }) {
  const overlay = Object.assign(document.createElement('div'), { id: 'area-picker', hidden: true });
  const outline = Object.assign(document.createElement('div'), { hidden: true });
  document.body.appendChild(overlay).append(outline);
  let drag = null;

  function getDraggedBounds({ clientX, clientY }) {
    const pageBounds = getClientBounds(drag.pageView.div);
    const corners = [drag.start, { x: clientX, y: clientY }];
    return getPointsBounds(corners.map((corner) => constrainBounds({ ...corner, w: 0, h: 0 }, pageBounds)));
  }

  function endDrag() {
    drag = null;
    outline.hidden = true;
  }

  overlay.addEventListener('pointerdown', ({ pointerId, clientX, clientY }) => {
    const start = { x: clientX, y: clientY };
    const pageView = listRenderedPageViews(viewer).find(({ div }) =>
      containsPoint(expandBounds(getClientBounds(div), PAGE_EDGE_MARGIN), start),
    );
    if (drag || !pageView) return;
    overlay.setPointerCapture(pointerId);
    drag = { pointerId, pageView, start };
  });

  overlay.addEventListener('pointermove', (event) => {
    if (event.pointerId !== drag?.pointerId) return;
    const { x, y, w, h } = getDraggedBounds(event);
    outline.style.cssText = `left: ${x}px; top: ${y}px; width: ${w}px; height: ${h}px`;
    outline.hidden = false;
  });

  overlay.addEventListener('pointerup', (event) => {
    if (event.pointerId !== drag?.pointerId) return;
    const bounds = getDraggedBounds(event);
    if (Math.min(bounds.w, bounds.h) >= MIN_AREA_SIDE) onPick(readAreaPassage(drag.pageView, bounds));
    endDrag();
  });

  overlay.addEventListener('pointercancel', endDrag);

  return {
    setIsEnabled(isEnabled) {
      overlay.hidden = !isEnabled;
      endDrag();
    },
  };
}
