import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useExclusiveTask } from './useExclusiveTask';
import { confirmDiscard } from '../../../components/confirmDiscard';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { importImages } from '../../../editor/images/importImages';
import { getSurfaceId } from '../../../model/records/recordTypes';
import { getSurfaceBounds } from '../../../model/records/surfaceTypes';
import { convertImages } from '../../../services/images/convertImages';
import { createScanDraft, MAX_PHOTO_SIDE } from '../../../services/scan/createScanDraft';
import { saveScanPages } from '../../../services/scan/saveScanPages';

function getInitialStep({ pages, pendingPage }) {
  if (pendingPage) return { name: 'crop', page: pendingPage };
  return pages.length > 0 ? { name: 'review', pageId: pages[0].id } : { name: 'camera' };
}

/**
 * The scanner's state and operations. `pages` are the accepted `ScanPage`s, and `step` is one of
 * `{name: 'camera', pageId?}` (with the page being retaken), `{name: 'crop', page}` and
 * `{name: 'review', pageId}`.
 */
export function useScanner({ session, surfaceId, center, initialDraft }) {
  const { notebookId } = session;
  const { fileStore, imageManipulator, imagePicker } = useAdapters();
  const services = useServices();
  const { scanDrafts } = services;
  const overlays = useOverlays();
  const navigation = useNavigation();
  const [surface] = useState(() => session.getRecord(initialDraft.surfaceId) ?? session.getRecord(surfaceId));
  const isSketch = surface.type === 'frame';
  const [draft] = useState(() =>
    createScanDraft({
      fileStore,
      scanDrafts,
      notebookId,
      frameSize: isSketch ? getSurfaceBounds(surface) : null,
    }),
  );
  const [pages, setShownPages] = useState(initialDraft.pages);
  const [step, setShownStep] = useState(() => getInitialStep(initialDraft));
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isBusy, runTask } = useExclusiveTask();
  const noun = isSketch ? 'screen' : 'page';

  function setPages(nextPages) {
    scanDrafts.saveDraft(notebookId, { surfaceId: surface.id, pages: nextPages });
    setShownPages(nextPages);
  }

  function setStep(nextStep) {
    scanDrafts.saveDraft(notebookId, { surfaceId: surface.id, pendingPage: nextStep.page });
    setShownStep(nextStep);
  }

  async function discardScan() {
    navigation.goBack();
    await scanDrafts.removeDraft(notebookId);
  }

  const showCamera = (pageId) => setStep({ name: 'camera', pageId });
  const showCrop = (page) => setStep({ name: 'crop', page });
  const showReview = (pageId = pages.at(-1).id) => setStep({ name: 'review', pageId });

  /** One photo opens for cropping. Several are accepted with their detected corners. */
  async function addPhotos(sources) {
    const options = { imageManipulator, sources, maxSide: MAX_PHOTO_SIDE };
    const isWhitened = pages.at(-1)?.isWhitened ?? false;
    if (sources.length === 1) {
      const [page] = await convertImages(options, draft.createPage);
      showCrop({ ...page, id: step.pageId ?? page.id, isWhitened });
      return;
    }
    const newPages = await importImages({ ...options, overlays }, async (image) =>
      draft.renderPage({ ...(await draft.createPage(image)), isWhitened }),
    );
    if (newPages.length === 0) return;
    setPages([...pages, ...newPages]);
    showReview(newPages[0].id);
  }

  /** Renders `page`, adds it or replaces the page with its id, and then shows `nextStep`. */
  async function acceptPage(page, nextStep = { name: 'review', pageId: page.id }) {
    const renderedPage = await draft.renderPage(page);
    const isNew = pages.every(({ id }) => id !== page.id);
    setPages(
      isNew ? [...pages, renderedPage] : pages.map((other) => (other.id === page.id ? renderedPage : other)),
    );
    setStep(nextStep);
  }

  function confirmRemoval(title, message) {
    return confirmDiscard(overlays, { title, message, cancelLabel: 'Keep' });
  }

  async function removePage(page) {
    const index = pages.indexOf(page);
    if (!(await confirmRemoval(`Discard ${noun} ${index + 1}?`, 'You would need to scan it again.'))) return;
    const remainingPages = pages.filter((other) => other !== page);
    setPages(remainingPages);
    if (remainingPages.length === 0) showCamera();
    else showReview(remainingPages[Math.max(0, index - 1)].id);
  }

  async function savePages() {
    const items = await saveScanPages({ services, fileStore, session, surface, center, pages });
    // An item that fills its surface is not selected, so that the user can draw on it at once.
    const fillsSurface = isSketch || (items.length > 1 && !surface.isUnbounded);
    const target = { surfaceId: getSurfaceId(items[0]), itemId: fillsSurface ? undefined : items[0].id };
    navigation.popTo('Notebook', { notebookId, target });
    if (items.length === 1) return;
    const arrangement = surface.isUnbounded ? 'side by side' : `one per ${surface.type}`;
    overlays.showToast(`Added ${items.length} ${isSketch ? 'sketches' : 'scans'}, ${arrangement}`);
  }

  async function goBack() {
    if (isBusy) return;
    if (step.name === 'crop') {
      if (pages.some(({ id }) => id === step.page.id)) showReview(step.page.id);
      else showCamera();
    } else if (pages.length === 0) {
      await discardScan();
    } else if (step.name === 'camera') {
      showReview(step.pageId);
    } else if (await confirmRemoval('Discard this scan?', 'Nothing has been added to your notebook yet.')) {
      await discardScan();
    }
  }

  return {
    pages,
    step,
    isBusy,
    isTorchOn,
    /** What the user is scanning, in their words. */
    noun,
    showCamera,
    showCrop,
    showReview,
    removePage,
    goBack,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    capturePhoto: (takePicture) => runTask(async () => addPhotos([await takePicture()])),
    pickPhotos: () =>
      runTask(async () => addPhotos(await imagePicker.pickImages({ multiple: !step.pageId }))),
    acceptPage: (page, nextStep) => runTask(() => acceptPage(page, nextStep)),
    savePages: () => runTask(savePages),
  };
}
