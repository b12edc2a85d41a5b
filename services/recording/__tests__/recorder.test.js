import { intersectsBounds } from '../../../model/geometry/bounds';
import { MAX_RECORDING_SEC } from '../../../model/items/recording';
import { getAudioTimeSec } from '../../../model/recording/timeAnchors';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { flushTasks, openRecordingDevice } from '../../../test/drivers/recordingDriver';
import { withNotebookSession } from '../../notebook/openNotebookSession';
import { openAudioChunks } from '../openAudioChunks';

const getState = (device) => device.services.recorder.state.getState();

async function openDeviceWhileRecording(durationSec = 10) {
  const device = await openRecordingDevice();
  await device.startRecording();
  await device.captureAudio(durationSec);
  return device;
}

/** Makes writes to the document directory fail. Returns the mock, whose `mockRestore` ends that. */
function simulateFullDisk(device) {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  return jest.spyOn(device.adapters.fileStore, 'append').mockRejectedValue(new Error('ENOSPC'));
}

test('stopping saves a recording with its on-device transcript', async () => {
  const device = await openRecordingDevice();

  const recording = await device.recordAudio(90, 'en-GB');

  expect(recording).toMatchObject({ durationSec: 90, language: 'en-GB', transcriptStatus: 'done' });
  expect(recording.segments.map(({ startSec }) => Math.round(startSec))).toEqual([1, 20, 61, 80]);
  expect(device.adapters.firebase.callFunction).not.toHaveBeenCalled();
});

test('a language that the device lacks is saved without any transcription', async () => {
  const device = await openRecordingDevice();

  const recording = await device.recordAudio(5, 'cy-GB');

  expect(recording.transcriptStatus).toBe('none');
  expect(device.adapters.transcriber.transcribeAudio).not.toHaveBeenCalled();
  expect(device.adapters.firebase.callFunction).not.toHaveBeenCalled();
});

test('a file cut mid-frame by a kill is recovered on its page', async () => {
  const device = await openDeviceWhileRecording(64);
  const { captureStore, capture } = device.adapters.audioRecorder;
  await captureStore.write(capture.fileName, (await captureStore.readBytes(capture.fileName)).slice(0, -3));

  const restarted = await device.restartDevice();

  const { audioUri, durationSec } = restarted.getRecording();
  const lastChunk = await (await openAudioChunks(restarted.adapters.fileStore, audioUri)).readChunk(1);
  expect(durationSec).toBe(64);
  expect(lastChunk.startSec + lastChunk.durationSec).toBeCloseTo(64 - 0.064, 3);
  expect(await restarted.adapters.audioRecorder.captureStore.list('')).toEqual([]);
});

test('a kill between saving the record and removing the capture adds no second recording', async () => {
  const device = await openDeviceWhileRecording();
  jest.spyOn(device.adapters.audioRecorder.captureStore, 'remove').mockReturnValue(new Promise(() => {}));
  device.services.recorder.stopRecording();
  await flushTasks();

  const restarted = await device.restartDevice();

  expect(restarted.session.getRecords('recording')).toHaveLength(1);
});

test('on a full disk the audio is kept, and saved once there is space', async () => {
  const device = await openDeviceWhileRecording();
  const fullDisk = simulateFullDisk(device);
  await device.adapters.audioRecorder.capture.onEnd();
  expect(getState(device)).toMatchObject({ phase: 'idle', hasUnsavedAudio: true });

  fullDisk.mockRestore();
  await device.services.recorder.retrySaving();

  expect(device.getRecording().durationSec).toBe(10);
  expect(getState(device).hasUnsavedAudio).toBe(false);
});

test('a capture that is not ADTS is kept and reported', async () => {
  const device = await openDeviceWhileRecording();
  const { captureStore, capture } = device.adapters.audioRecorder;
  await captureStore.write(capture.fileName, new Uint8Array(50_000).fill(7));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await device.stopRecording();

  expect(getState(device).notice.outcome).toBe('unreadable');
  expect(await captureStore.getSize('')).toBe(50_000);
});

test('the empty file of a failed start is removed without a notice', async () => {
  const device = await openRecordingDevice();
  await device.adapters.audioRecorder.captureStore.write('recording-1.aac', '');

  const restarted = await device.restartDevice();

  expect(await restarted.adapters.audioRecorder.captureStore.list('')).toEqual([]);
  expect(getState(restarted).notice).toBeNull();
});

test('audio whose notebook went to the Trash gets a new notebook', async () => {
  const device = await openDeviceWhileRecording();
  const { library, store } = device.services;
  library.updateRecord(device.session.notebookId, { deletedAt: device.adapters.clock.now() });

  await device.stopRecording();

  const { id } = library.getRecords('notebook').find(({ title }) => title === 'Recovered recording');
  expect(await withNotebookSession(store, id, (session) => session.getRecords('recording'))).toHaveLength(1);
});

test('the card avoids ink that was written while recording', async () => {
  const device = await openDeviceWhileRecording();
  const stroke = buildStroke(device.session.getRecords('page')[0]);
  await device.services.store.loadAndApplyChange({ upserts: [stroke] });

  const { bounds } = await device.stopRecording();

  expect(intersectsBounds(bounds, stroke.bounds)).toBe(false);
});

test('a phone call interrupts the recording, and later ink keeps its audio time', async () => {
  const device = await openDeviceWhileRecording();
  const { clock, audioRecorder } = device.adapters;
  audioRecorder.capture.pause();
  clock.advanceBy(120_000);
  await flushTasks();
  expect(getState(device).phase).toBe('interrupted');

  audioRecorder.capture.resume();
  await flushTasks();
  await device.captureAudio(5);
  const strokeTimestamp = clock.now();
  await device.captureAudio(5);

  expect(getAudioTimeSec(await device.stopRecording(), strokeTimestamp)).toBe(15);
});

test('ink written after a pause of 300 ms keeps its audio time', async () => {
  const device = await openDeviceWhileRecording();
  const { clock } = device.adapters;
  device.services.recorder.pauseRecording();
  clock.advanceBy(300);

  device.services.recorder.resumeRecording();
  await device.captureAudio(5);
  const strokeTimestamp = clock.now();
  await device.captureAudio(5);

  expect(getAudioTimeSec(await device.stopRecording(), strokeTimestamp)).toBe(15);
});

test('a recording that the user paused stays paused when the system resumes it', async () => {
  const device = await openDeviceWhileRecording();
  const { capture } = device.adapters.audioRecorder;
  device.services.recorder.pauseRecording();

  capture.resume();
  await flushTasks();

  expect(capture.getStatus().isRecording).toBe(false);
});

test('recording stops and is saved at the time limit', async () => {
  const device = await openDeviceWhileRecording();

  device.adapters.audioRecorder.capture.status.elapsedSec = MAX_RECORDING_SEC;
  await flushTasks();

  expect(getState(device)).toMatchObject({ phase: 'idle', notice: { outcome: 'saved', cause: 'limit' } });
});

test('retries for audio whose notebook is in the Trash create one notebook', async () => {
  const { adapters, services, session, ...device } = await openRecordingDevice();
  await device.startRecording();
  await device.captureAudio(5);
  services.library.moveToTrash(session.notebookId);
  jest.spyOn(adapters.fileStore, 'rename').mockRejectedValueOnce(new Error('ENOSPC'));
  await device.stopRecording();

  await services.recorder.retrySaving();

  expect(services.library.getView().notebooks).toMatchObject([{ title: 'Recovered recording' }]);
});
