import { createDebouncer } from './createDebouncer';
import { getClientBounds, listRenderedPageViews } from './pageGeometry';
import { intersectsBounds } from '../model/geometry/bounds';

/** Pages that the user only scrolls past are not recognized. */
const IDLE_DELAY_MS = 300;

/**
 * Recognizes pages that have no text, one at a time: the visible ones and, during a search, all others from
 * the present page on. Emits `recognitionChange`.
 */
export function startRecognition({ host, viewer, pageText, finder }) {
  const failedPages = new Set();
  let isRunning = false;

  function listVisiblePages() {
    const visibleBounds = getClientBounds(viewer.container);
    return listRenderedPageViews(viewer)
      .filter(({ div }) => intersectsBounds(getClientBounds(div), visibleBounds))
      .map(({ id }) => id);
  }

  /** Returns the pages to recognize, highest priority first. A page may be listed more than once. */
  function listDuePages() {
    const pages = pageText.listUnrecognizedPages();
    const visiblePages = listVisiblePages().filter((pdfPage) => pages.includes(pdfPage));
    if (!finder.isSearching()) return visiblePages;
    return [...visiblePages, ...pages.filter((pdfPage) => pdfPage >= viewer.currentPageNumber), ...pages];
  }

  function findNextPage() {
    return listDuePages().find((pdfPage) => !failedPages.has(pdfPage));
  }

  async function recognizePage(pdfPage) {
    host.emit('recognitionChange', 'running');
    try {
      const embeddedText = await pageText.readPageText(pdfPage);
      const text = await pageText.recognizePage(pdfPage);
      finder.addRecognizedText(text);
      // A new text layer would end a selection on the page.
      if (text === embeddedText) return;
      viewer.getPageView(pdfPage - 1).reset({ keepCanvasWrapper: true, keepAnnotationLayer: true });
      viewer.update();
    } catch (error) {
      console.warn(`text recognition failed on page ${pdfPage}`, error);
      failedPages.add(pdfPage);
    }
  }

  async function recognizeDuePages() {
    if (isRunning) return;
    isRunning = true;
    while (findNextPage()) await recognizePage(findNextPage());
    isRunning = false;
    finder.completeResult();
    host.emit('recognitionChange', listDuePages().length > 0 ? 'failed' : 'idle');
  }

  const scheduleRecognition = createDebouncer(recognizeDuePages, IDLE_DELAY_MS);
  viewer.eventBus.on('textlayerrendered', scheduleRecognition);
  viewer.eventBus.on('updateviewarea', scheduleRecognition);
  viewer.eventBus.on('searchend', scheduleRecognition);

  return {
    retryRecognition() {
      failedPages.clear();
      recognizeDuePages();
    },
  };
}
