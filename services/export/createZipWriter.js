import { AppError } from '../../utils/AppError';
import { createTimeSlicer } from '../../utils/createTimeSlicer';

const BLOCK_BYTE_COUNT = 256 * 1024;
/** The offsets of a zip file without the ZIP64 extension have 32 bits. */
const MAX_ARCHIVE_BYTE_COUNT = 2 ** 32 - 1;

/** Appends a zip archive to `path` in `fileStore` entry by entry, so that only one entry is ever in memory. */
export function createZipWriter(fileStore, path) {
  const { Zip, ZipPassThrough } = require('fflate');
  const yieldIfDue = createTimeSlicer();
  const pendingChunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length;
      if (byteCount > MAX_ARCHIVE_BYTE_COUNT)
        throw new AppError('export-too-large', `${path} exceeds ${MAX_ARCHIVE_BYTE_COUNT} bytes`);
      if (chunk.length > 0) await fileStore.append(path, chunk);
    }
    await yieldIfDue();
  }

  async function addFile(entryPath, bytes) {
    const entry = new ZipPassThrough(entryPath);
    zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTE_COUNT) {
      entry.push(bytes.slice(offset, offset + BLOCK_BYTE_COUNT));
      await flushChunks();
    }
    entry.push(new Uint8Array(), true);
    await flushChunks();
  }

  return {
    addFile,
    addDirectory: (entryPath) => addFile(`${entryPath}/`, new Uint8Array()),

    async close() {
      zip.end();
      await flushChunks();
    },
  };
}
