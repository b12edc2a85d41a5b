import { AnnotationEditorType, AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { createFinder } from './createFinder';
import { createMarkLayer } from './createMarkLayer';
import { createNavigation } from './createNavigation';
import { createSelection } from './createSelection';
import { HostLinkService } from './HostLinkService';
import { getClientBounds, toPdfBounds } from './pageGeometry';
import { findDestinationPage } from './readOutline';
import { startPinchZoom } from './startPinchZoom';
import { startRecognition } from './startRecognition';
import { getQuadsBounds } from '../model/pdf/passages';
import { LIGHT_COLORS } from '../theme/colors';

/** A cover often differs in size from the body of a book, so the middle page sets the scale. */
async function readTypicalPageWidth(pdfDocument) {
  const page = await pdfDocument.getPage(Math.ceil(pdfDocument.numPages / 2));
  return page.getViewport({ scale: 1 }).width;
}

/** PDF pages are white in both appearances, so everything on them uses the light palette. */
function defineColorProperties() {
  const { style } = document.documentElement;
  style.setProperty('--link-color', LIGHT_COLORS.link);
  style.setProperty('--match-color', LIGHT_COLORS.ink.yellow);
  style.setProperty('--current-match-color', LIGHT_COLORS.ink.orange);
}

/** Shows `pdfDocument` at `position`, and resolves to the methods that the app can then call. */
export async function showDocument({ host, pdfDocument, pageLabels, pageText, position }) {
  defineColorProperties();
  const typicalPageWidth = await readTypicalPageWidth(pdfDocument);
  const eventBus = new EventBus();
  const linkService = new HostLinkService({
    eventBus,
    prepareJump,
    onExternalLink: (url) => host.emit('externalLinkTap', url),
  });
  const finder = createFinder({ host, eventBus, linkService, pdfDocument, pageText, revealElement });
  // Without a scripting manager, pdf.js runs no script from the document.
  const viewer = new PDFViewer({
    container: document.getElementById('container'),
    eventBus,
    linkService,
    findController: finder.findController,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    // style.css supplies the icon of a comment.
    imageResourcesPath: 'data:,',
    removePageBorders: true,
  });
  const navigation = createNavigation({ host, viewer, typicalPageWidth });
  const markLayer = createMarkLayer(viewer);
  const selection = createSelection({ host, viewer, markLayer });
  const recognition = startRecognition({ host, viewer, pageText, finder });
  startPinchZoom({ viewer, navigation });

  function revealElement(pdfPage, element) {
    navigation.revealBounds(pdfPage, toPdfBounds(viewer.getPageView(pdfPage - 1), getClientBounds(element)));
  }

  async function prepareJump(destination) {
    const pdfPage = await findDestinationPage(pdfDocument, destination);
    if (!pdfPage) return;
    await navigation.loadPageView(pdfPage);
    navigation.reportPosition();
    host.emit('jumpStart');
  }

  linkService.setViewer(viewer);
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);
  await new Promise((resolve) => eventBus.on('pagesinit', resolve));
  viewer.setPageLabels(pageLabels);
  await navigation.goToPosition(position);

  return {
    ...selection,
    ...recognition,
    findText: finder.findText,
    setMarks: markLayer.setSavedMarks,
    goToPage: navigation.goToPage,
    goToPosition: navigation.goToPosition,
    goToDestination: (destination) => linkService.goToDestination(destination),

    async revealPassage(passage) {
      selection.clearSelection();
      markLayer.setTransientMark({ kind: 'revealed', color: LIGHT_COLORS.link, passage });
      await navigation.revealBounds(passage.pdfPage, getQuadsBounds(passage.quads));
    },
  };
}
