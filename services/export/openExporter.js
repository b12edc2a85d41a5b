import { format } from 'date-fns/format';

import { DEFAULT_EXPORT_OPTIONS, EXPORT_FORMATS } from './exportFormats';
import { writeLibraryZip } from './writeLibraryZip';
import { createFileName } from '../../model/export/fileNames';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { createId } from '../../utils/createId';
import { createPasswordStore } from '../pdf/createPasswordStore';

/** Emptied at launch and not after sharing, because the receiving app may read a file much later. */
const EXPORTS_DIRECTORY = 'exports';

/**
 * Writes exports to the cache. Each method takes partial `ExportOptions` and the `{onProgress, signal}` of
 * `runWithProgress`. It resolves to `{file, notices}`, where `file` is the argument of `sharing.shareFile`, or
 * rejects, with `cancelled` if that is the cause, and leaves no file.
 */
export async function openExporter(adapters, { store, library, renderer }) {
  const { fileStore, cacheStore, secureStore, assets, printer, textRecognizer, clock } = adapters;
  const passwords = createPasswordStore(secureStore);
  const dependencies = {
    store,
    library,
    renderer,
    passwords,
    fileStore,
    cacheStore,
    assets,
    printer,
    textRecognizer,
  };
  await cacheStore.remove(EXPORTS_DIRECTORY);

  function createContext(options, { onProgress, signal } = {}) {
    function reportProgress(fraction) {
      assertNotAborted(signal);
      onProgress?.(fraction);
    }
    return { ...dependencies, options: { ...DEFAULT_EXPORT_OPTIONS, ...options }, reportProgress };
  }

  /** `writeContent(path)` writes the file and resolves to its notices. */
  async function createExport({ fileName, mimeType }, writeContent) {
    const directory = `${EXPORTS_DIRECTORY}/${createId()}`;
    const path = `${directory}/${fileName}`;
    try {
      const notices = await writeContent(path);
      return { file: { uri: await cacheStore.getUri(path), fileName, mimeType }, notices };
    } catch (error) {
      await cacheStore.remove(directory);
      throw error;
    }
  }

  return {
    exportNotebook(notebook, options, progress) {
      const context = createContext(options, progress);
      const { suffix, mimeType, exportNotebook } = EXPORT_FORMATS[context.options.format];
      return createExport({ fileName: createFileName(notebook.title, suffix), mimeType }, async (path) => {
        const { bytes, notices } = await exportNotebook(context, notebook);
        context.reportProgress(1);
        await cacheStore.write(path, bytes);
        return notices;
      });
    },

    exportLibrary(options, progress) {
      const fileName = `Nibfolio library ${format(clock.now(), 'yyyy-MM-dd')}.zip`;
      return createExport({ fileName, mimeType: 'application/zip' }, (path) =>
        writeLibraryZip(createContext(options, progress), path),
      );
    },
  };
}
