import { createChangeRevisions } from '../../model/records/revisions';
import { withNotebookPartitions } from '../../services/library/withNotebookPartitions';
import { encodeBatch } from '../../services/sync/batchCodec';
import { formatBatchName } from '../../services/sync/driveNames';
import { LIBRARY_SCOPE } from '../../services/sync/scopes';
import { computeChecksum } from '../../utils/checksum';
import { groupBy } from '../../utils/collections';
import { createId } from '../../utils/createId';

const MAX_STROKE_COUNT = 16;

/** Returns `[record, fieldsOnThisDevice, fieldsOnOtherDevice]` for the title, a sticky note and some ink. */
function planEdits(notebook, records) {
  const strokes = records.filter((record) => record.type === 'stroke').slice(0, MAX_STROKE_COUNT);
  const stickies = records.filter((record) => record.type === 'sticky').slice(0, 1);
  return [
    [notebook, { title: 'Final version' }, { title: 'Second draft' }],
    ...stickies.map((sticky) => [
      sticky,
      { text: 'Exam moved to Friday' },
      { text: 'Exam on Thursday, room 4' },
    ]),
    ...strokes.map((stroke) => [stroke, { color: 'blue' }, { color: 'red' }]),
  ];
}

/** Edits the first notebook here, and puts concurrent edits by another device on the drive. Sync must be on. */
export async function simulateConflicts({ services, adapters }) {
  const { store, library, settings, sync } = services;
  const [notebook] = library.getRecords('notebook').filter(({ deletedAt }) => !deletedAt);
  const edits = await withNotebookPartitions(store, notebook.id, (partitions) =>
    planEdits(
      notebook,
      partitions.flatMap(({ records }) => [...records.values()]).filter((record) => !record.conflict),
    ),
  );
  const author = { deviceId: createId().slice(-12), now: adapters.clock.now() - 1 };
  const revisions = edits.flatMap(([record, , fields]) =>
    createChangeRevisions({ upserts: [{ ...record, ...fields }], deletions: [] }, [record], author),
  );
  await store.loadAndApplyChange({ upserts: edits.map(([record, fields]) => ({ ...record, ...fields })) });

  const mediaStore = adapters.drive.openMediaStore(settings.getState().syncLocation);
  for (const [scope, group] of groupBy(revisions, ({ notebookId }) => notebookId ?? LIBRARY_SCOPE)) {
    const bytes = await encodeBatch(group);
    const checksum = await computeChecksum(bytes);
    await mediaStore.put(formatBatchName({ scope, deviceId: author.deviceId, sequence: 1, checksum }), bytes);
  }
  await sync.syncNow();
}
