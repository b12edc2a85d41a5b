import { deferNextCall, failNextCall, getModelMock, signInAs } from '../../../test/drivers/cloudDriver';
import { flushTasks, openRecordingDevice } from '../../../test/drivers/recordingDriver';
import { createId } from '../../../utils/createId';
import { withNotebookSession } from '../../notebook/openNotebookSession';
import { getItemsKey, LIBRARY_KEY } from '../../storage/partitionKeys';
import { RETRY_DELAY_MS } from '../createJobRunner';

const countSentChunks = ({ adapters }) =>
  adapters.firebase.callFunction.mock.calls.filter(([name]) => name === 'transcribe').length;

async function readUsedCredits({ services: { account } }) {
  await account.refreshEntitlement();
  return account.getEntitlement().cloudUsed;
}

/** A Plus user's device with three started minutes of Welsh, which it cannot transcribe. */
async function openPlusDevice(options) {
  const device = await openRecordingDevice();
  await signInAs(device, 'plus', options);
  await device.recordAudio(150, 'cy-GB');
  return device;
}

async function startCloudJob(device) {
  await device.services.transcriptionQueue.startCloudJob(device.getRecording());
  await flushTasks();
}

/** Starts a job whose second chunk waits for its answer. Resolves to the function that gives it. */
async function startStalledJob(device) {
  getModelMock(device, 'transcribe').mockResolvedValueOnce({ text: 'First minute.', durationSec: 60 });
  const resumeCall = deferNextCall(device, 'transcribe');
  await startCloudJob(device);
  return async () => {
    await resumeCall();
    await flushTasks();
  };
}

async function copyRevisions(source, target) {
  const keys = [LIBRARY_KEY, getItemsKey(source.session.notebookId)];
  const revisions = await source.services.store.withPartitions(keys, (partitions) =>
    partitions.flatMap((partition) => partition.listRevisions()),
  );
  await target.services.store.mergeRevisions(revisions);
  await flushTasks();
}

async function openSecondDevice(firstDevice) {
  const device = await openRecordingDevice({
    deviceId: 'device-b',
    notebookId: firstDevice.session.notebookId,
  });
  await signInAs(device, 'plus');
  const { audioUri } = firstDevice.getRecording();
  await device.adapters.fileStore.write(audioUri, await firstDevice.adapters.fileStore.readBytes(audioUri));
  await copyRevisions(firstDevice, device);
  return device;
}

test('a cloud job sends one chunk and charges one credit per started minute', async () => {
  const device = await openPlusDevice();

  await startCloudJob(device);

  expect(device.getRecording().transcriptStatus).toBe('done');
  expect(device.getRecording().segments.map(({ startSec }) => Math.round(startSec))).toEqual([0, 60, 120]);
  expect(await readUsedCredits(device)).toBe(3);
});

test('a restart mid-queue repeats no charge, even for an answer that was charged and lost', async () => {
  const device = await openPlusDevice();
  const { callFunction } = device.adapters.firebase;
  const callServer = callFunction.getMockImplementation();
  const callWithoutAnswer = (name, data) => callServer(name, data).then(() => new Promise(() => {}));
  callFunction.mockImplementationOnce(callServer).mockImplementationOnce(callWithoutAnswer);
  await startCloudJob(device);
  expect(await readUsedCredits(device)).toBe(2);

  const restarted = await device.restartDevice();

  expect(restarted.getRecording().segments).toHaveLength(3);
  expect(await readUsedCredits(restarted)).toBe(3);
});

test('offline, a job waits as cloudPending and resumes on reconnect', async () => {
  const device = await openPlusDevice();
  device.adapters.network.setIsOnline(false);
  await startCloudJob(device);
  await jest.advanceTimersByTimeAsync(5 * RETRY_DELAY_MS);
  expect(device.getRecording().transcriptStatus).toBe('cloudPending');

  device.adapters.network.setIsOnline(true);
  await flushTasks();

  expect(device.getRecording().transcriptStatus).toBe('done');
  expect(countSentChunks(device)).toBe(3);
});

test('starting twice makes one job', async () => {
  const device = await openPlusDevice();

  await Promise.all([startCloudJob(device), startCloudJob(device)]);

  expect(countSentChunks(device)).toBe(3);
});

describe.each([
  [
    'the job is cancelled',
    (device) => device.services.transcriptionQueue.cancelJob(device.getRecording().transcriptJobId),
  ],
  ['the user signs out', (device) => device.services.account.signOut()],
])('after %s', (_, stopJob) => {
  // Signed out, the app logs that it cannot cancel the chunk in flight.
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());

  test('nothing more is sent, even after a restart', async () => {
    const device = await openPlusDevice();
    const resumeCall = await startStalledJob(device);

    await stopJob(device);
    await resumeCall();
    await device.restartDevice();

    expect(countSentChunks(device)).toBe(2);
  });

  test('the transcript so far stays', async () => {
    const device = await openPlusDevice();
    await startStalledJob(device);

    await stopJob(device);
    await flushTasks();

    expect(device.getRecording()).toMatchObject({ transcriptStatus: 'none', transcript: 'First minute.' });
  });
});

test('deleting the recording stops its job, and undo brings back the transcript so far', async () => {
  const device = await openPlusDevice();
  const resumeCall = await startStalledJob(device);

  device.session.commitChange({ deletions: [device.getRecording()] });
  await resumeCall();
  device.session.undo();
  await flushTasks();

  expect(countSentChunks(device)).toBe(2);
  expect(device.getRecording()).toMatchObject({ transcriptStatus: 'none', transcribedChunkCount: 2 });
});

test('when credits run out, a later job sends only the rest', async () => {
  const device = await openPlusDevice({ creditsLeft: 2 });
  await startCloudJob(device);
  expect(device.getRecording()).toMatchObject({
    transcriptStatus: 'failed',
    transcriptErrorCode: 'allowance-exhausted',
    segments: { length: 2 },
  });

  device.adapters.firebase.server.setCreditsLeft(1);
  await startCloudJob(device);

  expect(device.getRecording()).toMatchObject({ transcriptStatus: 'done', segments: { length: 3 } });
});

test('a chunk that meets a busy provider is sent again', async () => {
  const device = await openPlusDevice();
  failNextCall(device, 'transcribe', 'provider-busy');

  await startCloudJob(device);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(device.getRecording().transcriptStatus).toBe('done');
  expect(await readUsedCredits(device)).toBe(3);
});

test('a pending recording in a duplicated notebook gets the transcript at no extra cost', async () => {
  const device = await openPlusDevice();
  await startStalledJob(device);
  const notebookCopy = await device.services.library.duplicateNotebook(device.session.notebookId);
  await flushTasks();

  const restarted = await device.restartDevice();

  const [copy] = await withNotebookSession(restarted.services.store, notebookCopy.id, (session) =>
    session.getRecords('recording'),
  );
  expect(copy).toMatchObject({ transcriptStatus: 'done', segments: { length: 3 } });
  expect(await readUsedCredits(restarted)).toBe(3);
});

test('a job that the system restored to another device sends nothing there', async () => {
  const device = await openPlusDevice();
  await startStalledJob(device);

  await device.restartDevice({ deviceId: 'device-b' });

  expect(countSentChunks(device)).toBe(2);
});

test('a pending recording that syncs to another device sends nothing there', async () => {
  const device = await openPlusDevice();
  await startStalledJob(device);

  const secondDevice = await (await openSecondDevice(device)).restartDevice();

  expect(secondDevice.getRecording().transcriptStatus).toBe('cloudPending');
  expect(countSentChunks(secondDevice)).toBe(0);
});

test('a copy made on another device is finished by the synced transcript', async () => {
  const device = await openPlusDevice();
  const resumeCall = await startStalledJob(device);
  const secondDevice = await openSecondDevice(device);
  const copy = { ...secondDevice.getRecording(), id: createId() };
  secondDevice.session.commitChange({ upserts: [copy] });

  await resumeCall();
  await copyRevisions(device, secondDevice);

  expect(secondDevice.session.getRecord(copy.id)).toMatchObject({
    transcriptStatus: 'done',
    segments: { length: 3 },
  });
});

test('a concurrent rename on another device does not stop the job', async () => {
  const device = await openPlusDevice();
  const secondDevice = await openSecondDevice(device);
  const resumeCall = await startStalledJob(device);
  secondDevice.session.updateRecord(secondDevice.getRecording().id, { title: 'Seminar' });

  await copyRevisions(secondDevice, device);
  await resumeCall();

  expect(device.session.getRecords('recording')).toMatchObject([
    { title: 'Seminar', transcriptStatus: 'done' },
  ]);
});
