import { findPageCorners, renderCorrectedPage } from './pageImages';
import { getCorners } from '../../model/geometry/bounds';
import { fitSize, getContainedBounds, limitSize } from '../../model/geometry/sizes';
import { estimatePageSize, rotateCorners } from '../../model/scan/perspective';
import { createId } from '../../utils/createId';

export const MAX_PHOTO_SIDE = 3200;
/** About 200 dpi for A4. */
const MAX_SCAN_SIDE = 2400;
const MAX_SKETCH_SIZE = { w: 2048, h: 2048 };

/**
 * @typedef {{path: string, uri: string, size: {w: number, h: number}}} DraftImage
 *
 * @typedef {object} ScanPage
 * @property {string} id
 * @property {DraftImage} photo
 * @property {object[] | null} detectedCorners
 * @property {object[]} corners In pixels of `photo`, clockwise from its top left.
 * @property {number} quarterTurnCount Clockwise, from 0 to 3.
 * @property {boolean} isWhitened
 * @property {DraftImage} [output] The corrected page, set by `renderPage`.
 */

/**
 * Creates and renders scanned pages. Their images are files, so that memory does not grow with the
 * page count. With `frameSize`, every page gets its proportions instead of the paper's.
 */
export function createScanDraft({ fileStore, scanDrafts, notebookId, frameSize }) {
  function getFallbackCorners(photoSize) {
    const photoBounds = { x: 0, y: 0, ...photoSize };
    return getCorners(frameSize ? getContainedBounds(frameSize, photoBounds) : photoBounds);
  }

  return {
    /** Returns the `ScanPage` of an `image` from `convertImages`. */
    async createPage(image) {
      const detectedCorners = findPageCorners(image.bytes);
      return {
        id: createId(),
        photo: await scanDrafts.saveImage(notebookId, image),
        detectedCorners,
        corners: detectedCorners ?? getFallbackCorners(image.size),
        quarterTurnCount: 0,
        isWhitened: false,
      };
    },

    /** Returns `page` with the `output` for its present corners, rotation and whitening. */
    async renderPage(page) {
      const { photo, isWhitened } = page;
      const corners = rotateCorners(page.corners, page.quarterTurnCount);
      const size = frameSize
        ? limitSize(fitSize(frameSize, MAX_SKETCH_SIZE), MAX_SCAN_SIDE)
        : limitSize(estimatePageSize(corners, photo.size), MAX_SCAN_SIDE);
      const bytes = renderCorrectedPage(await fileStore.readBytes(photo.path), { corners, size, isWhitened });
      return { ...page, output: await scanDrafts.saveImage(notebookId, { bytes, extension: 'jpg', size }) };
    },
  };
}
