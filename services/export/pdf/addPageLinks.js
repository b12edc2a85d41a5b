import { addLink, createPageDestination, createScrollDestination } from './pdfNavigation';
import { findBackTargets } from '../../../model/export/findBackTargets';
import { getQuadBounds, getQuadsBounds, listPassageSegments } from '../../../model/pdf/passages';

/** The space that stays visible above the target of a link. */
const SCROLL_MARGIN = 48;

const getRoute = ({ route, surfaceId }) => route ?? [surfaceId];

/**
 * Turns the `links` of `pages` (the `PrintPage`s at the start of `pdf`) into annotations. `findSourcePage(pdfId,
 * pdfPage)` returns an appended source page, if any. Returns the number of links to frames that are not exported.
 */
export function addPageLinks(pdf, { session, pages, findSourcePage }) {
  const exportedIds = pages.map(({ surfaceId }) => surfaceId);
  const backTargets = findBackTargets(
    session.getRecords('frame'),
    session.getRecords('hotspot'),
    exportedIds,
  );
  const pdfPages = pdf.getPages();
  const pdfPagesByRoute = new Map(pages.map((page, index) => [getRoute(page).join(), pdfPages[index]]));
  let unresolvedLinkCount = 0;

  function linkToRoute(page, bounds, route) {
    const targetPage = pdfPagesByRoute.get(route.join()) ?? pdfPagesByRoute.get(route.at(-1));
    if (targetPage) addLink(page, bounds, { destination: createPageDestination(targetPage) });
    else unresolvedLinkCount += 1;
  }

  function linkToBounds(page, bounds, targetPage, { y, h }) {
    addLink(page, bounds, { destination: createScrollDestination(targetPage, y + h + SCROLL_MARGIN) });
  }

  /** Links a chip to its passage, and the passage back to the chip. */
  function linkWithPassage(page, bounds, passage) {
    const firstSourcePage = findSourcePage(passage.pdfId, passage.pdfPage);
    if (firstSourcePage) linkToBounds(page, bounds, firstSourcePage, getQuadsBounds(passage.quads));
    for (const { pdfPage, quads } of listPassageSegments(passage)) {
      const sourcePage = findSourcePage(passage.pdfId, pdfPage);
      if (sourcePage) quads.forEach((quad) => linkToBounds(sourcePage, getQuadBounds(quad), page, bounds));
    }
  }

  pages.forEach((printPage, index) => {
    const { size, links, surfaceId } = printPage;
    const route = getRoute(printPage);
    const page = pdfPages[index];
    for (const { target, bounds: pageBounds } of links) {
      const bounds = { ...pageBounds, y: size.h - pageBounds.y - pageBounds.h };
      if (target.kind === 'url') addLink(page, bounds, target);
      else if (target.kind === 'passage') linkWithPassage(page, bounds, target.passage);
      else if (target.kind === 'surface') linkToRoute(page, bounds, [...route, target.surfaceId]);
      else if (route.length > 1) linkToRoute(page, bounds, route.slice(0, -1));
      else if (backTargets.has(surfaceId)) linkToRoute(page, bounds, [backTargets.get(surfaceId)]);
    }
  });
  return unresolvedLinkCount;
}
