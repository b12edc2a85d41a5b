import { openBackups } from '../../services/backup/openBackups';
import { createTrash } from '../../services/library/createTrash';
import { createSessionPool } from '../../services/notebook/createSessionPool';
import { withNotebookSession } from '../../services/notebook/openNotebookSession';
import { openSettings } from '../../services/openSettings';
import { compareStrings } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { createPickedFile } from '../builders/createPickedFile';
import { buildItem, buildPdfDoc } from '../builders/itemBuilders';
import { buildStroke } from '../builders/recordBuilders';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore';
import { createMemoryKeyValueStore } from '../fakes/createTestAdapters';
import { openNewDevice } from '../sync/openSyncedDevices';

/** Returns `byteCount` bytes that differ from block to block. */
export function createBytes(byteCount) {
  return Uint8Array.from({ length: byteCount }, (_, index) => (index * index) % 251);
}

/** Creates a study notebook with a stroke, a sticky note and a PDF. */
export async function addNotebook(
  { library, store, media },
  { title = 'Notes', pdfByteCount = 300, ...fields } = {},
) {
  const notebook = await library.createNotebook({ kind: 'study', title, ...fields });
  const [page] = await withNotebookSession(store, notebook.id, (session) => session.getRecords('page'));
  const stroke = buildStroke(page);
  const pdfDoc = buildPdfDoc(notebook, { fileUri: await media.saveBytes(createBytes(pdfByteCount), 'pdf') });
  await store.loadAndApplyChange({ upserts: [stroke, buildItem('sticky', page), pdfDoc] });
  return { notebook, page, stroke, pdfDoc };
}

/** Adds the backup service and its test helpers to a result of `openSyncDevice`. */
export async function addBackups(
  device,
  { volumeByteCount, keyValueStore = createMemoryKeyValueStore() } = {},
) {
  const { store, library, media, fileStore, drive } = device;
  const settings = await openSettings(keyValueStore);
  const adapters = { ...device, keyValueStore, cacheStore: createMemoryFileStore() };
  const backups = await openBackups(adapters, { ...device, settings }, volumeByteCount);
  const itemClipboard = { getState: () => ({ items: [] }) };
  const trash = createTrash({ ...device, settings, itemClipboard, sessions: createSessionPool(store) });
  await backups.chooseLocation();

  function planRestore(archives, progress) {
    return backups.planFromFiles(
      archives.map((bytes) => createPickedFile(fileStore, bytes)),
      progress,
    );
  }

  return {
    ...device,
    keyValueStore,
    backups,
    planRestore,
    listTitles: () =>
      library
        .getView()
        .notebooks.map(({ title }) => title)
        .sort(),

    /** Backs up to the drive, and resolves to the bytes of each volume. */
    async backUpLibrary(progress) {
      const draft = await backups.prepareBackup();
      await backups.saveToDrive(draft, progress).finally(() => backups.discardFiles(draft));
      return [...drive.files].filter(([name]) => name.includes(draft.backupId)).map(([, bytes]) => bytes);
    },

    async restoreArchives(archives, options) {
      const plan = await planRestore(archives);
      const { failures } = await backups.applyPlan(plan, options);
      await backups.discardFiles(plan);
      if (failures.length > 0) throw failures[0].error;
    },

    async purgeNotebook({ id }) {
      library.moveToTrash(id);
      await trash.purgeNotebooks([library.getRecord(id)]);
    },

    /** Resolves to every version of every record, without version vectors, and the bytes of each media file. */
    async readSnapshot() {
      const records = await device.readPartitions((partition) => [
        ...[...partition.records.values()].filter(
          ({ id, conflict }) => !conflict && !partition.conflicts.has(id),
        ),
        ...[...partition.conflicts.values()].flatMap((resolution) => resolution.records),
      ]);
      const fileNames = await media.listFileNames();
      return {
        records: records
          .map(({ versionVector, restoredFrom, isRestored, isRecovered, ...record }) => record)
          .sort((first, second) => compareStrings(first.id, second.id)),
        media: Object.fromEntries(
          fileNames.map((name) => [name, Buffer.from(fileStore.files.get(name)).toString('base64')]),
        ),
      };
    },
  };
}

/** Opens a fresh installation with a drive of its own. */
export async function openBackupDevice(options) {
  return addBackups(await openNewDevice(createId().slice(0, 8), new Map()), options);
}
