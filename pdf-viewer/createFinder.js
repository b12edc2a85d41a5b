import { FindState, PDFFindController } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

/** pdf.js scrolls by the offsets of an unrotated text layer, which misses a match on a rotated page. */
class RevealingFindController extends PDFFindController {
  #isRevealPending = false;

  constructor({ eventBus, linkService, revealElement }) {
    super({ eventBus, linkService });
    this.revealElement = revealElement;
    eventBus.on('updatefindcontrolstate', ({ state }) => {
      this.#isRevealPending = state === FindState.FOUND || state === FindState.WRAPPED;
    });
  }

  scrollMatchIntoView({ element, pageIndex }) {
    if (!this.#isRevealPending) return;
    this.#isRevealPending = false;
    this.revealElement(pageIndex + 1, element.querySelector('.selected') ?? element);
  }
}

/** Searches the document, and emits `findChange` with `{query, matchNumber, matchCount, isPending, isPartial}`. */
export function createFinder({ host, eventBus, linkService, pdfDocument, pageText, revealElement }) {
  const findController = new RevealingFindController({ eventBus, linkService, revealElement });
  let result = { query: '', matchNumber: 0, matchCount: 0, isPending: false };
  let isTextStale = false;

  function reportResult({ matchesCount }, isPending) {
    result = { ...result, matchNumber: matchesCount.current, matchCount: matchesCount.total, isPending };
    host.emit('findChange', { ...result, isPartial: pageText.hasUnrecognizedScans() });
  }

  /** Without `direction` ('next' or 'previous'), starts at the present page. An empty `query` ends the search. */
  function findText({ query, direction }) {
    result = { ...result, query };
    if (query === '') {
      eventBus.dispatch('findbarclose', {});
      return;
    }
    if (isTextStale) {
      findController.setDocument(pdfDocument);
      isTextStale = false;
    }
    eventBus.dispatch('find', {
      type: direction ? 'again' : '',
      query,
      findPrevious: direction === 'previous',
      highlightAll: true,
    });
  }

  eventBus.on('updatefindcontrolstate', (event) => reportResult(event, event.state === FindState.PENDING));
  eventBus.on('updatefindmatchescount', (event) => reportResult(event, result.isPending));

  return {
    findController,
    findText,

    /** Makes the next search read the pages again. A search without a match is repeated at once. */
    invalidateText() {
      isTextStale = true;
      if (result.query !== '' && result.matchCount === 0) findText({ query: result.query });
    },
  };
}
