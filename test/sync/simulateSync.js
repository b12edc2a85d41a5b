import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import assert from 'node:assert/strict';
import seedrandom from 'seedrandom';

import { createSimulatedDrive } from './createSimulatedDrive';
import { createSimulatedUser, getSerial, isEditable, readReachableRecords } from './createSimulatedUser';
import { launchSimulatedDevice } from './launchSimulatedDevice';
import { getContent } from '../../model/records/revisions';
import { compareStrings } from '../../utils/collections';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore';

const DEVICE_COUNT = 3;
const STEP_COUNT = 50;
const MAX_KILL_STEP_COUNT = 30;
const SETTLING_ROUND_COUNT = 3;
const CLOCK_OFFSETS = [0, 0, millisecondsInHour, -millisecondsInHour, 365 * millisecondsInDay];

function ignoreDriveFault(error) {
  if (!error.code?.startsWith('drive-')) throw error;
}

async function readVisibleState(device) {
  const records = (await readReachableRecords(device)).sort((first, second) =>
    compareStrings(first.id, second.id),
  );
  const resolutions = (await device.readConflicts()).flatMap((conflict) => conflict.resolutions);
  return {
    records: records.map((record) => ({ ...getContent(record), isConflict: Boolean(record.conflict) })),
    conflictIds: resolutions.map((resolution) => resolution.records[0].id).sort(),
    mediaFiles: await Promise.all(
      records.flatMap(({ fileUri }) => fileUri ?? []).map(device.fileStore.readBytes),
    ),
  };
}

async function runScenario(random) {
  const pickIndex = (length) => Math.floor(random() * length);
  const pickElement = (elements) => elements[pickIndex(elements.length)];
  const drive = createSimulatedDrive(random);
  const user = createSimulatedUser({ random, pickElement });
  const devices = [];
  let time = Date.UTC(2027, 0, 15);
  let deviceIdCount = 0;

  function createDeviceId() {
    deviceIdCount += 1;
    return `device-${String(deviceIdCount).padStart(3, '0')}`;
  }

  function launchNewDevice() {
    const clockOffset = pickElement(CLOCK_OFFSETS);
    const clock = { now: () => time + clockOffset };
    return launchSimulatedDevice({ disk: createMemoryFileStore(), drive, deviceId: createDeviceId(), clock });
  }

  async function syncDevice(device) {
    const records = random() < 0.2 ? await readReachableRecords(device) : [];
    const page = pickElement(records.filter((record) => record.type === 'page' && isEditable(record)));
    const drawings = [];
    const onProgress = () => page && drawings.push(user.drawStroke(device, page));
    await device.engine.runSync(device.mediaStore, onProgress).catch(ignoreDriveFault);
    await Promise.all(drawings);
  }

  async function killDevice(device) {
    const runAction = pickElement([syncDevice, syncDevice, syncDevice, user.makeEdit]);
    await device.killDuring(() => runAction(device), pickIndex(MAX_KILL_STEP_COUNT * random()));
    const deviceId = random() < 0.1 ? createDeviceId() : device.deviceId;
    devices[devices.indexOf(device)] = await launchSimulatedDevice({ ...device, drive, deviceId });
  }

  const actions = [
    ...Array(16).fill(user.makeEdit),
    ...Array(16).fill(syncDevice),
    ...Array(5).fill(killDevice),
    ...Array(3).fill(user.resolveConflict),
    ...Array(4).fill(user.makeNonConflictingEdit),
    drive.deleteFiles,
  ];

  while (devices.length < DEVICE_COUNT) devices.push(await launchNewDevice());
  await user.makeEdit(devices[0]);
  for (const device of devices) await syncDevice(device);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    time += pickElement([0, 1000]);
    await pickElement(actions)(pickElement(devices));
  }

  drive.stopFaults();
  for (let roundIndex = 0; roundIndex < SETTLING_ROUND_COUNT; roundIndex += 1) {
    for (const device of devices) await device.runSync();
  }
  const writeCount = drive.getWriteCount();
  devices.push(await launchNewDevice());
  for (const device of devices) await device.runSync();
  assert.equal(drive.getWriteCount(), writeCount, 'one more sync must write nothing');

  const [state, ...otherStates] = await Promise.all(devices.map(readVisibleState));
  otherStates.forEach((otherState) => assert.deepEqual(otherState, state));

  const visibleSerials = new Set(state.records.map(getSerial));
  const lostSerials = user.listRequiredSerials().filter((serial) => !visibleSerials.has(serial));
  assert.equal(lostSerials.length, 0, `edits ${lostSerials} were lost`);
  return { conflictCount: state.conflictIds.length };
}

/**
 * Runs three devices through random edits, drive faults and kills. Rejects unless they, and a new device,
 * converge with no edit lost and nothing left to write. Ids are seeded and time slicing is off, so a
 * failure repeats.
 */
export async function simulateSync(seed) {
  const random = seedrandom.alea(seed);
  const { randomUUID } = globalThis.crypto;
  const createDigit = () => Math.floor(random() * 16).toString(16);
  globalThis.crypto.randomUUID = () => 'xxxxxxxx-xxxx-4xxx-8xxx-000000000000'.replace(/x/g, createDigit);
  const { now } = performance;
  performance.now = () => 0;
  try {
    return await runScenario(random);
  } finally {
    globalThis.crypto.randomUUID = randomUUID;
    performance.now = now;
  }
}
