import { openSyncDevice } from './openSyncDevice';
import { buildStroke } from '../builders/recordBuilders';
import { describeStrokes } from '../drivers/openTestReplicas';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore';
import { createTestClock } from '../fakes/createTestAdapters';
import { createTestDrive } from '../fakes/createTestDrive';

/** Opens a device with its own disk, clock and drive faults on the drive that holds `files`. */
export function openNewDevice(deviceId, files) {
  const drive = createTestDrive(files);
  const mediaStore = drive.openMediaStore();
  return openSyncDevice({
    deviceId,
    drive,
    mediaStore,
    fileStore: createMemoryFileStore(),
    clock: createTestClock(),
  });
}

export async function readColors(device) {
  return describeStrokes(await device.readRecords('stroke'));
}

/** Syncs each of `devices` twice, so that each has the others' changes. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) await device.runSync();
}

/** Opens two devices that have synced one notebook with one black stroke. */
export async function openSyncedDevices({ kind = 'design' } = {}) {
  const files = new Map();
  const phone = await openNewDevice('phone', files);
  const tablet = await openNewDevice('tablet', files);
  const notebook = await phone.library.createNotebook({ kind, title: 'Notes' });
  const [surface] = await phone.readRecords(kind === 'design' ? 'frame' : 'page');
  const stroke = buildStroke(surface);
  await phone.saveRecords(stroke);
  await syncDevices(phone, tablet);
  [phone, tablet].forEach((device) => device.clock.advanceBy(1000));
  return { files, phone, tablet, notebook, surface, stroke };
}
