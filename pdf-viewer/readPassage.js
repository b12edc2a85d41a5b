// Turns a DOM range or a dragged rectangle into a `Passage`.
import { normalizeUnicode } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { getClientBounds, listRenderedPageViews, toPdfBounds } from './pageGeometry';
import { containsPoint, getCenter, getDistance } from '../model/geometry/bounds';
import { createLineQuads, createQuad, joinTextLines } from '../model/pdf/passages';

/** Returns `{node, textOffset}` for each text node and line break of a page, in reading order. */
function listTextRuns(pageView) {
  const textLayer = pageView.div.querySelector('.textLayer');
  if (!textLayer) return [];
  const walker = document.createTreeWalker(textLayer);
  const runs = [];
  let textOffset = 0;
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.nodeType !== Node.TEXT_NODE && node.nodeName !== 'BR') continue;
    runs.push({ node, textOffset });
    textOffset += node.textContent.length;
  }
  return runs;
}

/** Adds the `text` and client `bounds` of a run, cut to `selectedRange`. A line break has no bounds. */
function measureRun({ node, textOffset }, selectedRange) {
  if (node.nodeName === 'BR') return { textOffset, text: '\n' };
  const range = new Range();
  range.selectNodeContents(node);
  if (node === selectedRange?.startContainer) range.setStart(node, selectedRange.startOffset);
  if (node === selectedRange?.endContainer) range.setEnd(node, selectedRange.endOffset);
  return {
    textOffset: textOffset + range.startOffset,
    text: range.toString(),
    bounds: getClientBounds(range),
  };
}

function isVisibleRun({ text, bounds }) {
  return text.trim() !== '' && bounds.w > 0;
}

function joinRuns(runsByPage) {
  const pageTexts = runsByPage.map((runs) => runs.map((run) => run.text).join(''));
  return joinTextLines(normalizeUnicode(pageTexts.join('\n')));
}

function getPageFields(pageView) {
  return { pdfPage: pageView.id, pageLabel: pageView.pageLabel };
}

/** Returns the passage that `range` covers, or null if it covers no text. */
export function readTextPassage(viewer, range) {
  const pages = listRenderedPageViews(viewer)
    .filter((pageView) => range.intersectsNode(pageView.div))
    .map((pageView) => ({
      pageView,
      runs: listTextRuns(pageView)
        .filter(({ node }) => range.intersectsNode(node))
        .map((run) => measureRun(run, range)),
    }))
    .filter(({ runs }) => runs.some(isVisibleRun));
  if (pages.length === 0) return null;

  const [{ quads }, ...continuations] = pages.map(({ pageView, runs }) => ({
    pdfPage: pageView.id,
    quads: createLineQuads(runs.filter(isVisibleRun).map((run) => toPdfBounds(pageView, run.bounds))),
  }));
  return {
    ...getPageFields(pages[0].pageView),
    quads,
    continuations,
    text: joinRuns(pages.map(({ runs }) => runs)),
    textOffset: pages[0].runs[0].textOffset,
  };
}

/** Returns the passage for `clientBounds` on a page, with the text whose runs are centered inside it. */
export function readAreaPassage(pageView, clientBounds) {
  const runs = listTextRuns(pageView).map((run) => measureRun(run));
  const [nearestRun] = runs
    .filter(isVisibleRun)
    .sort(
      (first, second) => getDistance(first.bounds, clientBounds) - getDistance(second.bounds, clientBounds),
    );
  return {
    ...getPageFields(pageView),
    quads: [createQuad(toPdfBounds(pageView, clientBounds))],
    continuations: [],
    text: joinRuns([runs.filter(({ bounds }) => !bounds || containsPoint(clientBounds, getCenter(bounds)))]),
    textOffset: nearestRun?.textOffset ?? 0,
  };
}
