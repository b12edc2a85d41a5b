// Conversions between PDF user space, a page's viewport, and client (window) coordinates.
import { getCorners, getPointsBounds } from '../model/geometry/bounds';

function convertBounds(bounds, convertPoint) {
  return getPointsBounds(
    getCorners(bounds)
      .map((corner) => convertPoint(corner.x, corner.y))
      .map(([x, y]) => ({ x, y })),
  );
}

/** Returns the client bounds of an element or a range. */
export function getClientBounds(target) {
  const { x, y, width, height } = target.getBoundingClientRect();
  return { x, y, w: width, h: height };
}

export function toViewportBounds(viewport, pdfBounds) {
  return convertBounds(pdfBounds, (x, y) => viewport.convertToViewportPoint(x, y));
}

export function toClientBounds(pageView, pdfBounds) {
  const origin = getClientBounds(pageView.div);
  const bounds = toViewportBounds(pageView.viewport, pdfBounds);
  return { ...bounds, x: bounds.x + origin.x, y: bounds.y + origin.y };
}

export function toPdfBounds(pageView, clientBounds) {
  const origin = getClientBounds(pageView.div);
  return convertBounds(clientBounds, (x, y) =>
    pageView.viewport.convertToPdfPoint(x - origin.x, y - origin.y),
  );
}

/** Returns the page views that are rendered or rendering, in page order. */
export function listRenderedPageViews(viewer) {
  return [...viewer.getCachedPageViews()].sort((first, second) => first.id - second.id);
}
