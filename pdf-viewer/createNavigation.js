import { PixelsPerInch } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createDebouncer } from './createDebouncer';
import { getClientBounds, toClientBounds } from './pageGeometry';
import { CAPSULE_CLEARANCE, SPACING } from '../theme/metrics';
import { clampNumber } from '../utils/clampNumber';

/** Zoom is relative to the scale at which a typical page fits the width. */
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 8;
/** One column of a two-column page then fills the width. */
const DOUBLE_TAP_ZOOM = 2.25;
/** A pinch that ends this close to fitting the width snaps to it. */
const SNAP_TOLERANCE = 0.12;
/** Browsers cannot lay out an element taller than about 33 million pixels. */
const MAX_CONTENT_HEIGHT = 30_000_000;
/** Equals the padding of `.pdfViewer` in style.css. */
const PAGE_MARGIN = SPACING.sm;
const REPORT_DELAY_MS = 100;

/**
 * A reading position. It holds for any window size.
 *
 * @typedef {object} PdfPosition
 * @property {number} pdfPage The page that fills most of the view.
 * @property {number} zoom
 * @property {{pdfPage: number, x: number, y: number}} anchor The view's top left, in fractions of a page.
 */

/** Owns scrolling and zoom, keeps the position through a resize, and emits `positionChange`. */
export function createNavigation({ host, viewer, typicalPageWidth }) {
  const { container } = viewer;
  const viewOrigin = { x: PAGE_MARGIN, y: PAGE_MARGIN };
  let zoom = 1;
  let fittedWidth = null;
  let position = null;

  function setZoom(nextZoom) {
    zoom = nextZoom;
    fittedWidth = container.clientWidth;
    const pageWidth = Math.max(1, fittedWidth - 2 * PAGE_MARGIN) * zoom;
    viewer.currentScale = pageWidth / (typicalPageWidth * PixelsPerInch.PDF_TO_CSS_UNITS);
  }

  function getAnchor(pdfPage, clientPoint) {
    const { x, y, w, h } = getClientBounds(viewer.getPageView(pdfPage - 1).div);
    return { pdfPage, x: (clientPoint.x - x) / w, y: (clientPoint.y - y) / h };
  }

  function scrollAnchorTo(anchor, clientPoint) {
    const { x, y, w, h } = getClientBounds(viewer.getPageView(anchor.pdfPage - 1).div);
    container.scrollBy(x + anchor.x * w - clientPoint.x, y + anchor.y * h - clientPoint.y);
    viewer.update();
  }

  /** Until a page is loaded, its view has the size and rotation of the first page. */
  async function loadPageView(pdfPage) {
    const pageView = viewer.getPageView(clampNumber(pdfPage, 1, viewer.pagesCount) - 1);
    const page = await viewer.pdfDocument.getPage(pageView.id);
    if (!pageView.pdfPage) pageView.setPdfPage(page);
    return pageView;
  }

  const reportPosition = () => host.emit('positionChange', position);
  const scheduleReport = createDebouncer(reportPosition, REPORT_DELAY_MS);

  function applyPosition({ pdfPage, zoom: nextZoom, anchor }) {
    setZoom(nextZoom);
    viewer.currentPageNumber = pdfPage;
    scrollAnchorTo(anchor, viewOrigin);
    reportPosition();
  }

  viewer.eventBus.on('updateviewarea', ({ location }) => {
    // A resize scrolls the container before the observer below has restored the position.
    if (container.clientWidth !== fittedWidth) return;
    const isNewPage = position?.pdfPage !== viewer.currentPageNumber;
    position = {
      pdfPage: viewer.currentPageNumber,
      zoom,
      anchor: getAnchor(location.pageNumber, viewOrigin),
    };
    if (isNewPage) reportPosition();
    else scheduleReport();
  });

  new ResizeObserver(() => {
    if (!position || container.clientWidth === 0) return;
    if (container.clientWidth === fittedWidth) viewer.update();
    else applyPosition(position);
  }).observe(container);

  function limitZoomFactor(factor) {
    const maxFactor = Math.min(MAX_ZOOM / zoom, MAX_CONTENT_HEIGHT / viewer.viewer.offsetHeight);
    return clampNumber(factor, MIN_ZOOM / zoom, maxFactor);
  }

  /** Zooms by `factor` and moves the content at the client point `from` to `to`. */
  function zoomBy({ factor, from, to }) {
    const anchor = getAnchor(viewer.currentPageNumber, from);
    setZoom(Math.abs(zoom * factor - 1) < SNAP_TOLERANCE ? 1 : zoom * factor);
    scrollAnchorTo(anchor, to);
  }

  container.addEventListener('dblclick', ({ clientX: x, clientY: y }) => {
    // A mouse's double click selects a word instead.
    if (!document.getSelection().isCollapsed) return;
    const factor = limitZoomFactor(zoom === 1 ? DOUBLE_TAP_ZOOM : 1 / zoom);
    zoomBy({ factor, from: { x, y }, to: { x: container.clientWidth / 2, y } });
  });

  return {
    loadPageView,
    reportPosition,
    limitZoomFactor,
    zoomBy,

    async goToPosition(nextPosition) {
      await loadPageView(nextPosition.anchor.pdfPage);
      position = nextPosition;
      applyPosition(nextPosition);
    },

    goToPage(pdfPage) {
      viewer.currentPageNumber = clampNumber(pdfPage, 1, viewer.pagesCount);
      viewer.update();
    },

    /** Scrolls `pdfBounds` to the upper part of the view, showing as little of other pages as possible. */
    async revealBounds(pdfPage, pdfBounds) {
      const pageView = await loadPageView(pdfPage);
      viewer.currentPageNumber = pageView.id;
      const view = getClientBounds(container);
      const page = getClientBounds(pageView.div);
      const target = toClientBounds(pageView, pdfBounds);
      const pageTop = page.y - PAGE_MARGIN;
      const pageEnd = Math.max(pageTop, page.y + page.h + CAPSULE_CLEARANCE - view.h);
      container.scrollBy(
        target.x - Math.max(PAGE_MARGIN, (view.w - target.w) / 2),
        clampNumber(target.y - Math.max(PAGE_MARGIN, (view.h - target.h) / 3), pageTop, pageEnd),
      );
      viewer.update();
    },
  };
}
