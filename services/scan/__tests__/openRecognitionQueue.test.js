import { createItem } from '../../../model/items/items';
import { openTestNotebook, openTestStore } from '../../../test/drivers/openTestNotebook';
import { createMemoryKeyValueStore } from '../../../test/fakes/createTestAdapters';
import { createId } from '../../../utils/createId';
import { openNotebookSession } from '../../notebook/openNotebookSession';
import { openRecognitionQueue } from '../openRecognitionQueue';

const BOUNDS = { x: 0, y: 0, w: 100, h: 140 };
const MOVED_BOUNDS = { ...BOUNDS, x: 50 };
const RESULT = { status: 'done', recognizedText: 'Entropy' };

function flushPromises() {
  return new Promise(setImmediate);
}

/** A recognizer whose jobs end only when a test says so. */
function createManualRecognizer() {
  const jobs = [];

  async function settleJob(settle) {
    await flushPromises();
    settle(jobs.shift());
    await flushPromises();
  }

  return {
    recognizeText: jest.fn(() => new Promise((resolve, reject) => jobs.push({ resolve, reject }))),
    finishJob: () => settleJob((job) => job.resolve({ text: 'Entropy', words: [] })),
    failJob: () => settleJob((job) => job.reject(new Error('RECOGNITION_FAILED'))),
  };
}

function buildScan(page) {
  const fields = {
    imageUri: `media/${createId()}.jpg`,
    bounds: BOUNDS,
    recognizedText: '',
    status: 'pending',
  };
  return createItem({ type: 'scan', ...fields }, page, 0);
}

function buildRemoteRevision(scan, counter = 1) {
  return { ...scan, updatedAt: counter, versionVector: { 'device-b': counter } };
}

async function openQueue({ store, fileStore, keyValueStore }) {
  const textRecognizer = createManualRecognizer();
  const queue = await openRecognitionQueue({ store, adapters: { fileStore, keyValueStore, textRecognizer } });
  return { queue, ...textRecognizer };
}

async function openDevice() {
  const device = {
    ...(await openTestNotebook({ kind: 'canvas' })),
    keyValueStore: createMemoryKeyValueStore(),
  };
  return { ...device, ...(await openQueue(device)) };
}

async function restartDevice({ fileStore, keyValueStore, notebook }) {
  const store = await openTestStore({ fileStore });
  const queue = await openQueue({ store, fileStore, keyValueStore });
  await flushPromises();
  return { ...queue, session: await openNotebookSession(store, notebook.id) };
}

async function addScan({ queue, session, surface }) {
  const scan = buildScan(surface);
  queue.claimScans([scan]);
  session.commitChange({ upserts: [scan] });
  await flushPromises();
  return scan;
}

async function openDeviceWithScan() {
  const device = await openDevice();
  return { ...device, scan: await addScan(device) };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('stores the recognized text with status done', async () => {
  const { session, scan, finishJob } = await openDeviceWithScan();

  await finishJob();

  expect(session.getRecord(scan.id)).toMatchObject(RESULT);
});

test('a result is not an undo step', async () => {
  const { session, scan, finishJob } = await openDeviceWithScan();
  await finishJob();

  session.undo();

  expect(session.getRecord(scan.id)).toBeUndefined();
});

test('a result keeps a move that was made during the job', async () => {
  const { session, scan, finishJob } = await openDeviceWithScan();
  session.updateRecord(scan.id, { bounds: MOVED_BOUNDS });

  await finishJob();

  expect(session.getRecord(scan.id)).toMatchObject({ ...RESULT, bounds: MOVED_BOUNDS });
});

test('undoing a move that was made during the job keeps the result', async () => {
  const { session, scan, finishJob } = await openDeviceWithScan();
  session.updateRecord(scan.id, { bounds: MOVED_BOUNDS });
  await finishJob();

  session.undo();

  expect(session.getRecord(scan.id)).toMatchObject({ ...RESULT, bounds: BOUNDS });
});

test('a scan that was undone during its job gets the result on redo', async () => {
  const { session, scan, finishJob } = await openDeviceWithScan();
  session.undo();
  await finishJob();
  expect(session.getRecord(scan.id)).toBeUndefined();

  session.redo();
  await flushPromises();

  expect(session.getRecord(scan.id)).toMatchObject(RESULT);
});

test('one job finishes a pending scan and its copy in another notebook', async () => {
  const { store, library, scan, finishJob, recognizeText } = await openDeviceWithScan();
  const otherSession = await openNotebookSession(store, (await library.createNotebook({ kind: 'study' })).id);
  const copy = createItem(scan, otherSession.getRecords('page')[0], 0);
  otherSession.commitChange({ upserts: [copy] });

  await finishJob();

  expect(otherSession.getRecord(copy.id)).toMatchObject(RESULT);
  expect(recognizeText).toHaveBeenCalledTimes(1);
});

test('a result does not overwrite a correction', async () => {
  const { session, scan, finishJob } = await openDeviceWithScan();
  session.updateRecord(scan.id, { status: 'done', recognizedText: 'Enthalpy' });

  await finishJob();

  expect(session.getRecord(scan.id).recognizedText).toBe('Enthalpy');
});

test('a failed job does not stop the next one', async () => {
  const device = await openDeviceWithScan();
  const nextScan = await addScan(device);

  await device.failJob();
  await device.finishJob();

  expect(device.session.getRecord(device.scan.id).status).toBe('failed');
  expect(device.session.getRecord(nextScan.id)).toMatchObject(RESULT);
});

test('a scan left pending by a restart resumes', async () => {
  const device = await openDeviceWithScan();

  const { session, finishJob } = await restartDevice(device);
  await finishJob();

  expect(session.getRecord(device.scan.id)).toMatchObject(RESULT);
});

test('a pending scan from another device does not run here, even after a move and a restart', async () => {
  const device = await openDevice();
  const scan = buildScan(device.surface);

  await device.store.mergeRevisions([buildRemoteRevision(scan)]);
  device.session.updateRecord(scan.id, { bounds: MOVED_BOUNDS });
  await flushPromises();
  const restartedDevice = await restartDevice(device);

  expect(restartedDevice.session.getRecord(scan.id).status).toBe('pending');
  expect(device.recognizeText).not.toHaveBeenCalled();
  expect(restartedDevice.recognizeText).not.toHaveBeenCalled();
});

test('the result from another device also finishes a duplicate that was made here', async () => {
  const { store, session, surface } = await openDevice();
  const scan = buildScan(surface);
  await store.mergeRevisions([buildRemoteRevision(scan)]);
  const duplicate = createItem(scan, surface, 1);
  session.commitChange({ upserts: [duplicate] });

  await store.mergeRevisions([buildRemoteRevision({ ...scan, ...RESULT }, 2)]);
  await flushPromises();

  expect(session.getRecord(duplicate.id)).toMatchObject(RESULT);
});

test('a move that another device made during the job leaves no scan pending', async () => {
  const { store, session, scan, finishJob } = await openDeviceWithScan();
  const { versionVector, updatedAt } = session.getRecord(scan.id);
  await finishJob();

  await store.mergeRevisions([
    {
      ...scan,
      bounds: MOVED_BOUNDS,
      updatedAt: updatedAt + 1000,
      versionVector: { ...versionVector, 'device-b': 1 },
    },
  ]);
  await flushPromises();

  expect(session.getRecord(scan.id)).toMatchObject({ ...RESULT, bounds: MOVED_BOUNDS });
  expect(session.getRecords('scan').filter(({ status }) => status !== 'done')).toEqual([]);
});
