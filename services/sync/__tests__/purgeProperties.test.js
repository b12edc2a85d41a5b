import fc from 'fast-check';

import { coversVector } from '../../../model/records/versionVector';
import { assertProperty } from '../../../test/assertProperty';
import { readReachableRecords } from '../../../test/sync/createSimulatedUser';
import { DEVICE_IDS, readStrokeIds, simulatePurges, SYNC_ROUND } from '../../../test/sync/simulatePurges';
import { indexById } from '../../../utils/collections';

const RUN_COUNT = 20;
const BATCH_SOURCES = DEVICE_IDS.flatMap((deviceId) => [`library_${deviceId}`, `contents_${deviceId}`]);
const TRASH_EVERYWHERE = [{ deviceIndex: 0, action: 'trash' }, ...SYNC_ROUND];

const deviceIndex = fc.nat(DEVICE_IDS.length - 1);
const step = fc.oneof(
  fc.record({
    deviceIndex,
    action: fc.constantFrom('draw', 'trash', 'restore', 'rename', 'purge', 'restart'),
  }),
  fc.record({ deviceIndex, action: fc.constant('sync'), lateNameParts: fc.subarray(BATCH_SOURCES) }),
);

/** Calls `assertOutcome` with the result of `simulatePurges` for random steps. */
function assertEveryOutcome(assertOutcome) {
  return assertProperty(
    fc.asyncProperty(
      fc.constantFrom([], TRASH_EVERYWHERE),
      fc.array(step, { maxLength: 30, size: 'max' }),
      async (firstSteps, steps) => assertOutcome(await simulatePurges([...firstSteps, ...steps])),
    ),
    RUN_COUNT,
  );
}

const hasSeenEdit = (purge, edit) => coversVector(purge.versionVector, edit.versionVector);
const listStrokeIds = (revisions) => revisions.flatMap(({ strokeIds }) => strokeIds);

test('the devices converge', () =>
  assertEveryOutcome(async ({ devices }) => {
    const [records, ...otherRecords] = (await Promise.all(devices.map(readReachableRecords))).map(indexById);

    expect(otherRecords).toEqual([records, records]);
  }));

test('ink that no purge has seen survives', () =>
  assertEveryOutcome(async ({ devices, drawnStrokeIds, purges }) => {
    const expectedIds = drawnStrokeIds.filter((id) => !listStrokeIds(purges).includes(id));

    expect(await readStrokeIds(devices[0])).toEqual(expect.arrayContaining(expectedIds));
  }));

test('a notebook that survives a purge through a restore or another edit keeps the ink that it had then', () =>
  assertEveryOutcome(async ({ devices, purges, edits }) => {
    const survivingEdits = edits.filter((edit) => !purges.some((purge) => hasSeenEdit(purge, edit)));

    expect(await readStrokeIds(devices[0])).toEqual(expect.arrayContaining(listStrokeIds(survivingEdits)));
  }));

test('ink is gone if nobody overruled a purge of it', () =>
  assertEveryOutcome(async ({ devices, purges, edits }) => {
    const overruledPurges = purges.filter((purge) => edits.some((edit) => !hasSeenEdit(purge, edit)));
    const purgedIds = listStrokeIds(purges).filter((id) => !listStrokeIds(overruledPurges).includes(id));

    expect((await readStrokeIds(devices[0])).filter((id) => purgedIds.includes(id))).toEqual([]);
  }));
