import { FindState, PDFFindController } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

/** Keeps the length of `text`, so the offsets of a match stay valid. */
function replaceDashes(text) {
  return text.replace(/[\p{Pd}−]/gu, '-');
}

/** pdf.js scrolls by the offsets of an unrotated text layer, which misses a match on a rotated page. */
export class RevealingFindController extends PDFFindController {
  #isRevealPending = false;

  /** `onSearchEnd` is called each time that the last page has been searched. */
  constructor({ eventBus, linkService, revealElement, onSearchEnd }) {
    super({ eventBus, linkService });
    this.lastPageIndex = linkService.pagesCount - 1;
    this.revealElement = revealElement;
    this.onSearchEnd = onSearchEnd;
    eventBus.on('updatefindcontrolstate', ({ state }) => {
      this.#isRevealPending = state === FindState.FOUND || state === FindState.WRAPPED;
    });
  }

  match(query, pageContent, pageIndex) {
    // pdf.js counts the page's matches after this method returns.
    if (pageIndex === this.lastPageIndex) queueMicrotask(this.onSearchEnd);
    return super.match(replaceDashes(query), replaceDashes(pageContent), pageIndex);
  }

  scrollMatchIntoView({ element, pageIndex }) {
    if (!this.#isRevealPending) return;
    this.#isRevealPending = false;
    this.revealElement(pageIndex + 1, element.querySelector('.selected') ?? element);
  }
}
