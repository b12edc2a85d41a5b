import fc from 'fast-check';
import JSZip from 'jszip';

import { assertProperty } from '../../../test/assertProperty';
import { addNotebook, openBackupDevice } from '../../../test/backup/openBackupDevice';
import { createPickedFile } from '../../../test/builders/createPickedFile';
import { createId } from '../../../utils/createId';
import { MAX_ARCHIVE_BYTE_COUNT } from '../extractBackup';

const MANIFEST_PATH = 'nibfolio-manifest.json';
const SPLIT_OPTIONS = { volumeByteCount: 10_000, pdfByteCount: 25_000 };

async function createBackup({ volumeByteCount, pdfByteCount } = {}) {
  const device = await openBackupDevice({ volumeByteCount });
  const records = await addNotebook(device, { pdfByteCount });
  return {
    device,
    ...records,
    archives: await device.backUpLibrary(),
    snapshot: await device.readSnapshot(),
  };
}

/** Resolves to an object from entry path to bytes. */
async function unzipArchive(bytes) {
  const entries = Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files);
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.name, await entry.async('uint8array')])),
  );
}

function zipFiles(files, mapPath = (path) => path) {
  const zip = new JSZip();
  Object.entries(files).forEach(
    ([path, content]) => content !== undefined && zip.file(mapPath(path), content),
  );
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}

function editManifest(files, getFields) {
  const manifest = JSON.parse(Buffer.from(files[MANIFEST_PATH]));
  return zipFiles({ ...files, [MANIFEST_PATH]: JSON.stringify({ ...manifest, ...getFields(manifest) }) });
}

async function restoreOnFreshDevice(archives) {
  const device = await openBackupDevice();
  await device.restoreArchives(archives);
  return device.readSnapshot();
}

async function expectRejection(archives, expectedError) {
  const device = await openBackupDevice();
  await expect(device.restoreArchives(archives)).rejects.toMatchObject(expectedError);
  expect([...device.fileStore.files.keys()]).toEqual([]);
}

test('holds a Markdown copy of each notebook, in its folder or the trash', async () => {
  const device = await openBackupDevice();
  const folder = { id: createId(), type: 'folder', name: '物理', parentId: null };
  await device.saveRecords(folder);
  await addNotebook(device, { title: '../Heat: 1', folderId: folder.id });
  await addNotebook(device, { title: '../Heat: 1', folderId: folder.id });
  device.library.moveToTrash((await addNotebook(device, { title: 'Old' })).notebook.id);

  const files = await unzipArchive((await device.backUpLibrary())[0]);

  expect(Object.keys(files).filter((path) => path.endsWith('.md'))).toEqual([
    'Notebooks/物理/..Heat 1.md',
    'Notebooks/物理/..Heat 1 (2).md',
    'Trash/Old.md',
  ]);
  expect(Buffer.from(files['Trash/Old.md']).toString()).toMatch(/^# Old\n[^]*Sticky words/);
});

test.each(
  Object.entries({
    'inside a directory, with the files that macOS adds': (files) =>
      zipFiles({ ...files, '.DS_Store': 'x', [`__MACOSX/Backup/._${MANIFEST_PATH}`]: 'x' }, (path) =>
        path.startsWith('__MACOSX') ? path : `Backup/${path}`,
      ),
    'with backslashes': (files) => zipFiles(files, (path) => `Copies/Été/${path}`.replaceAll('/', '\\')),
    'with "./" before each path': (files) => zipFiles(files, (path) => `./${path}`),
    'with edited Markdown': (files) =>
      zipFiles({ ...files, 'Notebooks/Notes.md': 'Edited', 'README.txt': undefined }),
    'with a reformatted manifest': (files) => editManifest(files, () => ({})),
  }),
)('restores an archive that was zipped again %s', async (_, zipAgain) => {
  const { archives, snapshot } = await createBackup();

  expect(await restoreOnFreshDevice([await zipAgain(await unzipArchive(archives[0]))])).toEqual(snapshot);
});

test.each([
  ['a truncated archive', 'backup-truncated', ({ archive }) => archive.slice(0, -40)],
  ['an empty file', 'backup-truncated', () => new Uint8Array()],
  ['a PDF', 'backup-foreign', () => Buffer.from('%PDF-1.7')],
  ['the zip of another app', 'backup-foreign', () => zipFiles({ 'manifest.json': '{}' })],
  ['a zip of the backup', 'backup-nested', ({ archive }) => zipFiles({ 'backup.zip': archive })],
  [
    'changed media',
    'backup-damaged',
    ({ files, fileUri }) => zipFiles({ ...files, [fileUri]: files[fileUri].reverse() }),
  ],
  [
    'missing media',
    'backup-entry-missing',
    ({ files, fileUri }) => zipFiles({ ...files, [fileUri]: undefined }),
  ],
  ['an unreadable manifest', 'backup-damaged', ({ files }) => zipFiles({ ...files, [MANIFEST_PATH]: '{' })],
  [
    'a manifest without its last entry',
    'backup-damaged',
    ({ files }) => editManifest(files, ({ entries }) => ({ entries: entries.slice(0, -1) })),
  ],
  [
    'a newer format',
    'format-too-new',
    ({ files }) => editManifest(files, () => ({ formatVersion: 2, entries: null })),
  ],
  [
    'a parent path',
    'backup-unsafe-path',
    ({ files }) => zipFiles({ ...files, 'media/../../library/1.journal': 'x' }),
  ],
  [
    'a parent path with backslashes',
    'backup-unsafe-path',
    ({ files }) => zipFiles({ ...files, '..\\device-id': 'x' }),
  ],
  ['an absolute path', 'backup-unsafe-path', ({ files }) => zipFiles({ ...files, '/device-id': 'x' })],
  [
    'a declared size of 1 TB',
    'backup-oversized',
    ({ files }) => editManifest(files, ({ entries }) => ({ entries: [{ ...entries[0], size: 1e12 }] })),
  ],
  [
    'an entry that unpacks past its limit',
    'backup-oversized',
    () => zipFiles({ [MANIFEST_PATH]: new Uint8Array(16_100_000) }),
  ],
])('rejects %s with %s and changes nothing', async (_, code, createArchive) => {
  const { archives, pdfDoc } = await createBackup();
  const [archive] = archives;

  const bytes = await createArchive({ archive, files: await unzipArchive(archive), fileUri: pdfDoc.fileUri });

  await expectRejection([bytes], { code, details: { fileName: 'backup.zip' } });
});

test('rejects a file that is too large before reading it', async () => {
  const { backups, fileStore } = await openBackupDevice();
  const file = { ...createPickedFile(fileStore, new Uint8Array()), size: MAX_ARCHIVE_BYTE_COUNT + 1 };

  await expect(backups.planFromFiles([file])).rejects.toMatchObject({ code: 'backup-file-too-large' });
});

test('rejects a file of unknown size that proves too large', async () => {
  const { backups, fileStore } = await openBackupDevice();
  const file = { ...createPickedFile(fileStore, new Uint8Array()), size: undefined };
  jest.spyOn(fileStore, 'getSize').mockResolvedValue(MAX_ARCHIVE_BYTE_COUNT + 1);

  await expect(backups.planFromFiles([file])).rejects.toMatchObject({ code: 'backup-file-too-large' });
});

test('rejects an invalid record before it restores any notebook', async () => {
  const { device, stroke } = await createBackup();
  await addNotebook(device, { title: 'Valid' });
  await device.store.mergeRevisions([
    { ...stroke, id: createId(), tool: 'brush', updatedAt: 1, versionVector: { other: 1 } },
  ]);

  await expectRejection(await device.backUpLibrary(), { code: 'record-invalid' });
});

test('a changed byte anywhere gives the same library or a named cause', async () => {
  const { archives, snapshot } = await createBackup();
  const [archive] = archives;

  await assertProperty(
    fc.asyncProperty(fc.noBias(fc.nat(archive.length - 1)), fc.nat(255), async (changedIndex, value) => {
      const changedArchive = archive.map((byte, index) => (index === changedIndex ? value : byte));

      const result = await restoreOnFreshDevice([changedArchive]).catch((error) => error.code ?? error.stack);

      expect(result).toEqual(
        typeof result === 'string' ? expect.stringMatching(/^(backup|format)-/) : snapshot,
      );
    }),
  );
});

describe('a backup in volumes', () => {
  test('splits larger media so that no volume exceeds the limit', async () => {
    const { archives } = await createBackup(SPLIT_OPTIONS);

    expect(archives).toHaveLength(4);
    expect(Math.max(...archives.map(({ length }) => length))).toBeLessThanOrEqual(
      SPLIT_OPTIONS.volumeByteCount,
    );
  });

  test('restores in any order, with a volume selected twice', async () => {
    const { archives, snapshot } = await createBackup(SPLIT_OPTIONS);

    expect(await restoreOnFreshDevice([2, 0, 3, 2, 1].map((index) => archives[index]))).toEqual(snapshot);
  });

  test('restores after all volumes were unzipped into one directory and zipped again', async () => {
    const { archives, snapshot } = await createBackup(SPLIT_OPTIONS);
    const files = Object.assign({}, ...(await Promise.all(archives.map(unzipArchive))));

    expect(await restoreOnFreshDevice([await zipFiles(files)])).toEqual(snapshot);
  });

  test('names the missing volumes', async () => {
    const { archives } = await createBackup(SPLIT_OPTIONS);

    await expectRejection([archives[1], archives[3]], {
      code: 'backup-volume-missing',
      details: { missingNumbers: [1, 3], volumeCount: 4 },
    });
  });

  test('rejects a volume of another backup', async () => {
    const { device, archives } = await createBackup(SPLIT_OPTIONS);
    const [otherArchive] = await device.backUpLibrary();

    await expectRejection([otherArchive, ...archives.slice(1)], { code: 'backup-mixed' });
  });
});
