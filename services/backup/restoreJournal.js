// A notebook spans several partition files. If the app were killed between them, sync would show the restored
// half as new work in a deleted notebook. So its revisions are saved first, and applied again at launch.
import { createId } from '../../utils/createId';
import { decodeBatch, encodeBatch } from '../sync/batchCodec';

const JOURNAL_DIRECTORY = 'restore';

async function applyJournal({ store, fileStore }, journalPath, revisions) {
  try {
    await store.restoreRecords(revisions);
  } finally {
    // The queue removes it after the restored records are written, and before any later deletion of them.
    store.enqueueWrite(() => fileStore.remove(journalPath));
  }
}

/** Like `store.restoreRecords`, and all or nothing even if the app is killed. Resolves once they are on disk. */
export async function restoreAtomically(services, revisions) {
  const { store, media, fileStore } = services;
  const stagingPath = media.createStagingPath('jsonl');
  const journalPath = `${JOURNAL_DIRECTORY}/${createId()}.jsonl`;
  await fileStore.write(stagingPath, await encodeBatch(revisions));
  await fileStore.rename(stagingPath, journalPath);
  await applyJournal(services, journalPath, revisions);
  await store.flush();
}

export async function finishInterruptedRestore(services) {
  const { fileStore } = services;
  for (const name of await fileStore.list(JOURNAL_DIRECTORY)) {
    const journalPath = `${JOURNAL_DIRECTORY}/${name}`;
    await applyJournal(services, journalPath, await decodeBatch(await fileStore.readBytes(journalPath)));
  }
}
