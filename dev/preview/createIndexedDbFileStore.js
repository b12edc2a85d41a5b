import { openDB } from 'idb';

const STORE_NAME = 'files';

function getDirectoryRange(path) {
  const prefix = path === '' ? '' : `${path}/`;
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** A `FileStore` that keeps one Blob per path in IndexedDB. */
export function createIndexedDbFileStore(databaseName) {
  const opening = openDB(databaseName, 1, { upgrade: (database) => database.createObjectStore(STORE_NAME) });

  async function runTransaction(mode, callback) {
    const transaction = (await opening).transaction(STORE_NAME, mode);
    const [result] = await Promise.all([callback(transaction.store), transaction.done]);
    return result;
  }

  async function readBlob(path) {
    const blob = await runTransaction('readonly', (files) => files.get(path));
    if (!blob) throw new Error(`file "${path}" does not exist`);
    return blob;
  }

  async function readBlobRange(blob, { offset, length }) {
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  }

  async function writeContent(path, content) {
    await runTransaction('readwrite', (files) => files.put(new Blob([content]), path));
  }

  return {
    readText: async (path) => (await readBlob(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    readRange: async (path, offset, length) => readBlobRange(await readBlob(path), { offset, length }),
    async readRanges(path, ranges) {
      const blob = await readBlob(path);
      return Promise.all(ranges.map((range) => readBlobRange(blob, range)));
    },
    write: writeContent,
    importFile: async (sourceUri, path) => writeContent(path, await (await fetch(sourceUri)).blob()),
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
    append: (path, content) =>
      runTransaction('readwrite', async (files) => {
        await files.put(new Blob([(await files.get(path)) ?? '', content]), path);
      }),
    rename: (sourcePath, targetPath) =>
      runTransaction('readwrite', async (files) => {
        const blob = await files.get(sourcePath);
        if (!blob) throw new Error(`sourcePath "${sourcePath}" does not exist`);
        await files.add(blob, targetPath);
        await files.delete(sourcePath);
      }),
    remove: (path) =>
      runTransaction('readwrite', async (files) => {
        await Promise.all([files.delete(path), files.delete(getDirectoryRange(path))]);
      }),
    async list(path) {
      const paths = await runTransaction('readonly', (files) => files.getAllKeys(getDirectoryRange(path)));
      return [...new Set(paths.map((filePath) => filePath.slice(path.length).split('/').find(Boolean)))];
    },
    async getSize(path) {
      const blobs = await runTransaction('readonly', async (files) => [
        ...(await files.getAll(path)),
        ...(await files.getAll(getDirectoryRange(path))),
      ]);
      return blobs.length === 0 ? null : blobs.reduce((total, blob) => total + blob.size, 0);
    },
  };
}
