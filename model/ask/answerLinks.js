// An answer refers to a PDF page as `[p. xii](page:14)` and cites a web source as `[[1]](<url>)`.
const PAGE_LINK_PATTERN = /\[([^\]]*)\]\(page:\d+\)/g;
const CITATION_PATTERN = /\[(\[\d+\])\]\(<[^>]*>\)/g;

/** Returns the page or page image of `material`, with its `pageNumber` and `label`, that `href` refers to. */
export function findLinkedPage({ pages, images }, href) {
  return [...pages, ...images].find(({ pageNumber }) => pageNumber && href === `page:${pageNumber}`);
}

/** Returns `answer` for the clipboard: without the links that work only in the app, and with its `sources`. */
export function formatAnswerForCopy({ answer, sources = [] }) {
  const text = answer.replace(PAGE_LINK_PATTERN, '$1').replace(CITATION_PATTERN, '$1');
  const sourceLines = sources.map(({ number, title, url }) => `[${number}] ${title}: ${url}`);
  return `${text}\n\n${sourceLines.join('\n')}`.trim();
}
