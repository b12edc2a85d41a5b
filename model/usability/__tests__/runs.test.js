import { buildFrame } from '../../../test/builders/recordBuilders';
import { openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';
import { getTaskResults } from '../results';
import { createRun, extendRun, recordTap } from '../runs';

function buildRun(startFrame = buildFrame()) {
  return createRun({ text: 'Look around', startFrame }, 10_000);
}

test('a tap beside the frame is not recorded', () => {
  expect(recordTap(buildRun(), { x: -40, y: 100 }, false).taps).toEqual([]);
});

test('a clock that is set back does not shorten a run', () => {
  expect(extendRun(extendRun(buildRun(), 12_000), 0).durationMs).toBe(2000);
});

test('runs of one task on two devices sync into one result', async () => {
  const { phone, tablet, surface } = await openSyncedDevices();
  await phone.saveRecords(recordTap(buildRun(surface), { x: 10, y: 20 }, false));
  await tablet.saveRecords(buildRun(surface));

  await syncDevices(phone, tablet);

  expect(getTaskResults(await tablet.readRecords('usabilityTestRun'), [surface])).toMatchObject([
    { attempts: [{}, {}], frameTaps: [{ misses: [{ x: 10, y: 20 }] }] },
  ]);
});
