import { createDebouncer } from './createDebouncer';
import { getClientBounds, listRenderedPageViews } from './pageGeometry';
import { intersectsBounds } from '../model/geometry/bounds';

/** Pages that the user only scrolls past are not recognized. */
const IDLE_DELAY_MS = 300;

/** Recognizes the visible pages that have no text, one at a time, and emits `recognitionChange`. */
export function startRecognition({ host, viewer, pageText, onTextChange }) {
  const failedPages = new Set();
  let isRunning = false;

  function listUnrecognizedPageViews() {
    const visibleBounds = getClientBounds(viewer.container);
    return listRenderedPageViews(viewer).filter(
      ({ id, div }) => pageText.needsRecognition(id) && intersectsBounds(getClientBounds(div), visibleBounds),
    );
  }

  function findNextPageView() {
    return listUnrecognizedPageViews().find(({ id }) => !failedPages.has(id));
  }

  async function recognizePageView(pageView) {
    host.emit('recognitionChange', 'running');
    try {
      if ((await pageText.recognizePage(pageView.id)) === 0) return;
      pageView.reset({ keepCanvasWrapper: true, keepAnnotationLayer: true });
      viewer.update();
      onTextChange();
    } catch (error) {
      console.warn(`text recognition failed on page ${pageView.id}`, error);
      failedPages.add(pageView.id);
    }
  }

  async function recognizeVisiblePages() {
    if (isRunning) return;
    isRunning = true;
    while (findNextPageView()) await recognizePageView(findNextPageView());
    isRunning = false;
    host.emit('recognitionChange', listUnrecognizedPageViews().length > 0 ? 'failed' : 'idle');
  }

  const scheduleRecognition = createDebouncer(recognizeVisiblePages, IDLE_DELAY_MS);
  viewer.eventBus.on('textlayerrendered', scheduleRecognition);
  viewer.eventBus.on('updateviewarea', scheduleRecognition);

  return {
    retryRecognition() {
      failedPages.clear();
      recognizeVisiblePages();
    },
  };
}
