import { AppState } from 'react-native';

import { createItem } from '../../../model/items/items';
import { changeAppState } from '../../../test/drivers/changeAppState';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { createTestDrive } from '../../../test/fakes/createTestDrive';
import { installFakeTimers } from '../../../test/installFakeTimers';
import { openSyncedDevices } from '../../../test/sync/openSyncedDevices';
import { openServices } from '../../openServices';
import { getThumbnailKey } from '../../rendering/createThumbnailCache';
import { EDIT_DELAY_MS, POLL_INTERVAL_MS } from '../createSyncScheduler';

/** Opens the app's services with sync on, on a drive that a `phone` also uses. Each run calls `listSpy` once. */
async function openSyncingApp() {
  const devices = await openSyncedDevices();
  const adapters = createTestAdapters({ drive: createTestDrive(devices.files) });
  const services = await openServices(adapters);
  await services.sync.chooseLocation();
  await jest.advanceTimersByTimeAsync(0);
  return { ...devices, ...services, adapters, listSpy: jest.spyOn(adapters.drive.openMediaStore(), 'list') };
}

beforeEach(() => {
  installFakeTimers();
  AppState.addEventListener.mockClear();
});

afterEach(() => jest.clearAllTimers());

test.each([
  ['at launch', ({ adapters }) => openServices(adapters), 0],
  ['on foreground', () => changeAppState('active'), 0],
  ['on background', () => changeAppState('background'), 0],
  ['on reconnect', ({ adapters }) => adapters.network.setIsOnline(true), 0],
  ['shortly after an edit', ({ library }) => library.createTag('exam'), EDIT_DELAY_MS],
  ['periodically', () => {}, POLL_INTERVAL_MS],
])('runs %s', async (_, trigger, delayMs) => {
  const app = await openSyncingApp();

  await trigger(app);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(app.listSpy).toHaveBeenCalledTimes(1);
});

test('requests during a run wait and share one further run', async () => {
  const { sync, files, listSpy } = await openSyncingApp();
  listSpy.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1000, [...files.keys()])),
  );

  for (let index = 0; index < 3; index += 1) {
    sync.syncNow();
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(listSpy).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(listSpy).toHaveBeenCalledTimes(2);
});

test('retries after 5, 10, 20 and 40 seconds', async () => {
  const { sync, adapters, listSpy } = await openSyncingApp();
  adapters.drive.fault = 'unreachable';

  await sync.syncNow();
  await jest.advanceTimersByTimeAsync(75_000);

  expect(listSpy).toHaveBeenCalledTimes(5);
});

test('a drive call that never returns fails the run', async () => {
  const { sync, listSpy } = await openSyncingApp();
  listSpy.mockImplementation(() => new Promise(() => {}));

  sync.syncNow();
  await jest.advanceTimersByTimeAsync(180_000);

  expect(sync.state.getState().errorCode).toBe('drive-unreachable');
});

test('does not run once it is off', async () => {
  const { sync, library, listSpy } = await openSyncingApp();

  sync.disableSync();
  library.createTag('exam');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(listSpy).not.toHaveBeenCalled();
});

test('sends the edits made while it was off', async () => {
  const { sync, library, phone } = await openSyncingApp();
  sync.disableSync();
  library.createTag('exam');

  sync.enableSync();
  await jest.advanceTimersByTimeAsync(0);
  await phone.runSync();

  expect(await phone.readRecords('tag')).toMatchObject([{ name: 'exam' }]);
});

test('a scan that another device is recognizing is not recognized here', async () => {
  const { sync, adapters, phone, surface } = await openSyncingApp();
  const recognizeText = jest.spyOn(adapters.textRecognizer, 'recognizeText');
  const imageUri = await phone.media.saveBytes(Uint8Array.of(1), 'jpg');
  const fields = { type: 'scan', bounds: { x: 0, y: 0, w: 9, h: 9 }, recognizedText: '', status: 'pending' };
  await phone.saveRecords(createItem({ ...fields, imageUri }, surface, 1));
  await phone.runSync();

  await sync.syncNow();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(await adapters.fileStore.getSize(imageUri)).toBe(1);
  expect(recognizeText).not.toHaveBeenCalledWith(await adapters.fileStore.getUri(imageUri));
});

test('a cover is refreshed when its image arrives after the record', async () => {
  const { sync, thumbnails, phone, files, surface, notebook, listSpy } = await openSyncingApp();
  const imageUri = await phone.media.saveBytes(Uint8Array.of(1), 'png');
  await phone.saveRecords(
    createItem({ type: 'imageItem', bounds: { x: 0, y: 0, w: 9, h: 9 }, imageUri }, surface, 1),
  );
  await phone.runSync();
  listSpy.mockResolvedValueOnce([...files.keys()].filter((name) => name.endsWith('.batch')));
  await sync.syncNow();
  const onStale = jest.fn();
  thumbnails.subscribe(onStale);

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(onStale).toHaveBeenCalledWith(getThumbnailKey({ notebookId: notebook.id }));
});
