import { listRenderedPageViews, toClientBounds } from './pageGeometry';
import { containsPoint, expandBounds, uniteBounds } from '../model/geometry/bounds';
import { buildRectanglePath } from '../model/geometry/pathData';
import { getQuadBounds, listPassageSegments } from '../model/pdf/passages';

/** In PDF points. */
const MARK_PADDING = 1;
const MARK_RADIUS = 2;
/** In CSS pixels. */
const TAP_MARGIN = 6;

function createSvgElement(name, attributes) {
  const element = document.createElementNS('http://www.w3.org/2000/svg', name);
  Object.entries(attributes).forEach(([key, value]) => element.setAttribute(key, value));
  return element;
}

function listBoundsOnPage(passage, pdfPage) {
  return listPassageSegments(passage)
    .filter((segment) => segment.pdfPage === pdfPage)
    .flatMap((segment) => segment.quads.map(getQuadBounds));
}

/**
 * Draws marks over the rendered pages. A mark is `{kind, color, passage, id?}`, and `kind` is its CSS
 * class. Besides the saved marks there is one transient mark: a revealed passage or a selected area.
 */
export function createMarkLayer(viewer) {
  let savedMarks = [];
  let transientMark = null;

  function drawPage({ id, div, viewport }) {
    const paths = [...savedMarks, transientMark].filter(Boolean).flatMap(({ kind, color, passage }) => {
      const outlines = listBoundsOnPage(passage, id).map((bounds) =>
        buildRectanglePath(expandBounds(bounds, MARK_PADDING), MARK_RADIUS),
      );
      if (outlines.length === 0) return [];
      const transform = `matrix(${viewport.transform})`;
      return createSvgElement('path', { class: kind, color, transform, d: outlines.join('') });
    });
    div.querySelector('.marks')?.remove();
    if (paths.length === 0) return;
    const viewBox = `0 0 ${viewport.width} ${viewport.height}`;
    div
      .appendChild(createSvgElement('svg', { class: 'marks', viewBox, 'aria-hidden': true }))
      .append(...paths);
  }

  function listClientBounds(passage) {
    return listRenderedPageViews(viewer).flatMap((pageView) =>
      listBoundsOnPage(passage, pageView.id).map((bounds) => toClientBounds(pageView, bounds)),
    );
  }

  // pdf.js empties a page's element before each rendering.
  viewer.eventBus.on('pagerender', ({ pageNumber }) => drawPage(viewer.getPageView(pageNumber - 1)));

  return {
    setSavedMarks(marks) {
      savedMarks = marks;
      listRenderedPageViews(viewer).forEach(drawPage);
    },

    setTransientMark(mark) {
      if (mark === transientMark) return;
      transientMark = mark;
      listRenderedPageViews(viewer).forEach(drawPage);
    },

    /** Returns the client bounds of the rendered part of `passage`, or null if none is rendered. */
    getPassageBounds: (passage) => uniteBounds(listClientBounds(passage)),

    findMarksAtPoint: (clientPoint) =>
      savedMarks.filter(({ passage }) =>
        listClientBounds(passage).some((bounds) =>
          containsPoint(expandBounds(bounds, TAP_MARGIN), clientPoint),
        ),
      ),
  };
}
