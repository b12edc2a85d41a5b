import fc from 'fast-check';

import { RECORD_TYPES } from '../../../model/records/recordTypes';
import { assertProperty } from '../../../test/assertProperty';
import { createRecordArbitrary } from '../../../test/backup/createRecordArbitrary';
import { createBytes, openBackupDevice } from '../../../test/backup/openBackupDevice';

/** Finds media names in the text of a record, so a field that is missing from `mediaFields` fails a test. */
const MEDIA_NAME_PATTERN = /media\/[0-9a-f-]{36}\.[a-z0-9]{2,4}/g;

function moveIntoNotebook(record, notebookId) {
  return 'notebookId' in record ? { ...record, notebookId } : record;
}

/** Returns `record` with a `deletedAt` that has not expired, if it has one. */
function withRecentDeletion(record, clock) {
  return typeof record.deletedAt === 'number'
    ? { ...record, deletedAt: clock.now() - record.deletedAt }
    : record;
}

async function writeMediaFiles(device, byteCount) {
  const { records } = await device.readSnapshot();
  const fileNames = JSON.stringify(records).match(MEDIA_NAME_PATTERN) ?? [];
  for (const [index, fileName] of fileNames.entries())
    await device.fileStore.write(fileName, createBytes(byteCount + index));
}

async function expectRoundTrip(device) {
  const freshDevice = await openBackupDevice();
  await freshDevice.restoreArchives((await device.backUpLibrary()).reverse());
  expect(await freshDevice.readSnapshot()).toEqual(await device.readSnapshot());
}

beforeEach(() => {
  // Generated references lead nowhere, which the Markdown export may report.
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each(RECORD_TYPES)('a $type record and its media survive a backup', async (recordType) => {
  const device = await openBackupDevice();
  const notebook = await device.library.createNotebook({ kind: 'canvas' });
  const records = fc.sample(createRecordArbitrary(recordType), { seed: 1, numRuns: 10 });
  await device.saveRecords(
    ...records.map((record) => withRecentDeletion(moveIntoNotebook(record, notebook.id), device.clock)),
  );
  await writeMediaFiles(device, 100);

  expect((await device.readRecords(recordType.type)).length).toBeGreaterThanOrEqual(records.length);
  await expectRoundTrip(device);
});

const historyArbitrary = fc.oneof(
  ...RECORD_TYPES.map(createRecordArbitrary).map((recordArbitrary) =>
    fc.record({
      record: recordArbitrary,
      otherRecord: recordArbitrary,
      notebookIndex: fc.nat(),
      event: fc.constantFrom('none', 'none', 'deletion', 'concurrentEdit', 'concurrentDeletion'),
    }),
  ),
);

/** Saves `history.record` in one of the notebooks, and then applies `history.event` to it. */
async function applyHistory({ store, library, clock }, history) {
  const notebooks = library.getRecords('notebook');
  const record = withRecentDeletion(
    moveIntoNotebook(history.record, notebooks[history.notebookIndex % notebooks.length].id),
    clock,
  );
  await store.loadAndApplyChange({ upserts: [record] });
  clock.advanceBy(1000);

  const { id, notebookId, parentId } = record;
  const remoteFields = { id, notebookId, parentId, updatedAt: clock.now(), versionVector: { remote: 1 } };
  const remoteEdit = { ...withRecentDeletion(history.otherRecord, clock), ...remoteFields };
  if (history.event === 'concurrentEdit') await store.mergeRevisions([remoteEdit]);
  if (history.event === 'concurrentDeletion')
    await store.mergeRevisions([{ ...remoteEdit, isTombstone: true }]);
  if (history.event === 'deletion') await store.loadAndApplyChange({ deletions: [record] });
}

test('any library survives a backup record for record and byte for byte', () => {
  const libraryArbitrary = fc.record({
    histories: fc.array(historyArbitrary, { maxLength: 40, size: 'max' }),
    mediaByteCount: fc.nat(12_000),
    volumeByteCount: fc.oneof(fc.integer({ min: 4000, max: 12_000 }), fc.constant(undefined)),
  });

  return assertProperty(
    fc.asyncProperty(
      fc.noShrink(libraryArbitrary),
      async ({ histories, mediaByteCount, volumeByteCount }) => {
        const device = await openBackupDevice({ volumeByteCount });
        await device.library.createNotebook({ kind: 'design' });
        for (const history of histories) await applyHistory(device, history);
        await writeMediaFiles(device, mediaByteCount);

        await expectRoundTrip(device);
      },
    ),
    25,
  );
});
