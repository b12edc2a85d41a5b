import { createId } from '../../utils/createId';
import { recognizeImage } from '../scan/recognizeImage';
import { MEDIA_DIRECTORY } from '../storage/openMediaFiles';

const CACHE_DIRECTORY = 'pdf-text';

function getCachePath(fileName, pdfPage) {
  return `${CACHE_DIRECTORY}/${fileName}/${pdfPage}.json`;
}

/** Recognizes the pages of scanned PDFs on the device, and caches `{text, words, scale}` for each. */
export function createRecognitionCache({ cacheStore, textRecognizer }) {
  return {
    removeRecognitions: (fileName) => cacheStore.remove(`${CACHE_DIRECTORY}/${fileName}`),

    /** Resolves to the media files that have cached pages. */
    async listFileNames() {
      const names = await cacheStore.list(`${CACHE_DIRECTORY}/${MEDIA_DIRECTORY}`);
      return names.map((name) => `${MEDIA_DIRECTORY}/${name}`);
    },

    /** Resolves to the numbers of the pages of `fileName` that have a cached recognition. */
    async listRecognizedPages(fileName) {
      const names = await cacheStore.list(`${CACHE_DIRECTORY}/${fileName}`);
      return names.map((name) => Number.parseInt(name, 10));
    },

    /** Resolves to the cached recognition of a page, or null. */
    async readRecognition(fileName, pdfPage) {
      const path = getCachePath(fileName, pdfPage);
      return (await cacheStore.getSize(path)) ? JSON.parse(await cacheStore.readText(path)) : null;
    },

    /** Recognizes and caches the JPEG `base64` of a page rendered at `scale`. */
    async recognizePage(fileName, { pdfPage, base64, scale }) {
      const { text, words } = await recognizeImage(
        { cacheStore, textRecognizer },
        { mimeType: 'image/jpeg', base64 },
      );
      const incompletePath = `${CACHE_DIRECTORY}/${createId()}.json`;
      await cacheStore.write(incompletePath, JSON.stringify({ text, words, scale }));
      await cacheStore.remove(getCachePath(fileName, pdfPage));
      await cacheStore.rename(incompletePath, getCachePath(fileName, pdfPage));
    },
  };
}
