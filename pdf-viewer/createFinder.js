import { FindState } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { RevealingFindController } from './RevealingFindController';

/** Removes at least everything that pdf.js ignores when it matches. */
function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}

/**
 * Searches the document, and emits `findChange` with `{query, matchNumber, matchCount, isPending,
 * unrecognizedPageCount}`. It dispatches `searchend` on `eventBus` once the text of every page is known.
 *
 * pdf.js reads the pages once, and takes in a page that is recognized later only by starting again, which
 * loses the selected match. So a search starts again only where that cannot disturb the user.
 */
export function createFinder({ host, eventBus, linkService, pdfDocument, pageText, revealElement }) {
  let result = { query: '', matchNumber: 0, matchCount: 0, isPending: false };
  let searchOptions = {};
  let hasReadAllPages = false;
  /** The folded text of the pages that were recognized after pdf.js read them. */
  let unsearchedTexts = [];

  const findController = new RevealingFindController({
    eventBus,
    linkService: {
      pagesCount: pdfDocument.numPages,
      get page() {
        return searchOptions.startPage ?? linkService.page;
      },
      set page(pdfPage) {
        if (!searchOptions.keepsPosition) linkService.page = pdfPage;
      },
    },
    revealElement(pdfPage, element) {
      if (!searchOptions.keepsPosition) revealElement(pdfPage, element);
    },
    onSearchEnd() {
      hasReadAllPages = true;
      eventBus.dispatch('searchend', {});
    },
  });

  function reportResult(fields) {
    result = { ...result, ...fields };
    host.emit('findChange', { ...result, unrecognizedPageCount: pageText.listUnrecognizedPages().length });
  }

  function reportMatches({ matchesCount }, isPending) {
    reportResult({ matchNumber: matchesCount.current, matchCount: matchesCount.total, isPending });
  }

  function isSearching() {
    return result.query !== '';
  }

  function mayLackMatches() {
    const query = foldText(result.query);
    return isSearching() && hasReadAllPages && unsearchedTexts.some((text) => text.includes(query));
  }

  /** `options` is `{direction?, startPage?, keepsPosition?}`. */
  function runSearch(options) {
    searchOptions = options;
    eventBus.dispatch('find', {
      type: options.direction ? 'again' : '',
      query: result.query,
      findPrevious: options.direction === 'previous',
      highlightAll: true,
    });
  }

  function restartSearch(options) {
    findController.setDocument(pdfDocument);
    hasReadAllPages = false;
    unsearchedTexts = [];
    runSearch(options);
  }

  /** Returns the adjacent page in `direction`, or undefined if the selected match's page has a further match. */
  function findContinuationPage(direction) {
    const { pageIdx, matchIdx } = findController.selected;
    const step = direction === 'previous' ? -1 : 1;
    if (pageIdx < 0 || findController.pageMatches[pageIdx][matchIdx + step] !== undefined) return undefined;
    return ((pageIdx + step + pdfDocument.numPages) % pdfDocument.numPages) + 1;
  }

  eventBus.on('updatefindcontrolstate', (event) => reportMatches(event, event.state === FindState.PENDING));
  eventBus.on('updatefindmatchescount', (event) => reportMatches(event, result.isPending));

  return {
    findController,
    isSearching,

    /** Without `direction` ('next' or 'previous'), starts at the present page. An empty `query` ends the search. */
    findText({ query, direction }) {
      result = { ...result, query };
      const startPage = direction ? findContinuationPage(direction) : linkService.page;
      if (query === '') eventBus.dispatch('findbarclose', {});
      else if (startPage && mayLackMatches()) restartSearch({ direction, startPage });
      else runSearch({ direction });
    },

    addRecognizedText(text) {
      unsearchedTexts.push(foldText(text));
      if (result.matchCount === 0 && mayLackMatches()) restartSearch({});
      else reportResult();
    },

    /** Counts the matches on the pages that were recognized after the first match was found. */
    completeResult() {
      if (mayLackMatches()) restartSearch({ keepsPosition: result.matchCount > 0 });
    },
  };
}
