import { remuxAudio } from '../../functions/openai/remuxAudio';
import { CARD_SIZE } from '../../model/recording/card';
import { createCloud } from '../../services/cloud/createCloud';
import { openAccount } from '../../services/cloud/openAccount';
import { createLibrary } from '../../services/library/createLibrary';
import { openNotebookSession } from '../../services/notebook/openNotebookSession';
import { openRecordingServices } from '../../services/recording/openRecordingServices';
import { openMediaFiles } from '../../services/storage/openMediaFiles';
import { openRecordStore } from '../../services/storage/openRecordStore';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore';
import { createMemoryKeyValueStore, createTestAdapters } from '../fakes/createTestAdapters';
import { installFakeTimers } from '../installFakeTimers';

const PERSISTENT_KEYS = ['session', 'entitlement', 'recorder', 'transcriptionQueue', 'pendingRecordings'];

beforeEach(installFakeTimers);
afterEach(() => jest.clearAllTimers());

/** Lets background work that waits for no timer or reply finish. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(100);

/** Opens the recording services without screens, with a session on the canvas notebook, created if there is none. */
export async function openRecordingDevice({
  adapters = createTestAdapters(),
  deviceId = 'device-a',
  notebookId,
} = {}) {
  const { fileStore, clock, firebase, audioRecorder } = adapters;
  // The server's own measurement decides each charge.
  firebase.server.assistant.measureAudio.mockImplementation(
    async ({ audioBase64 }) => (await remuxAudio(audioBase64)).durationSec,
  );
  const store = await openRecordStore({ fileStore, deviceId, clock });
  const library = createLibrary({ store, clock });
  const account = await openAccount(adapters);
  const baseServices = {
    store,
    library,
    account,
    media: await openMediaFiles(fileStore),
    cloud: createCloud({ ...adapters, account }),
  };
  const services = { ...baseServices, ...(await openRecordingServices(adapters, baseServices)) };
  const session = await openNotebookSession(
    store,
    notebookId ?? (await library.createNotebook({ kind: 'canvas' })).id,
  );
  await flushTasks();

  async function captureAudio(durationSec) {
    await audioRecorder.captureAudio(durationSec);
    await flushTasks();
  }

  function startRecording(language = 'en-GB') {
    services.recorder.setLanguage(language);
    const [{ id: pageId }] = session.getRecords('page');
    return services.recorder.startRecording({
      notebookId: session.notebookId,
      pageId,
      bounds: { x: 0, y: 0, ...CARD_SIZE },
    });
  }

  async function stopRecording() {
    await services.recorder.stopRecording();
    await flushTasks();
    return session.getRecords('recording').at(-1);
  }

  return {
    adapters,
    services,
    session,
    captureAudio,
    startRecording,
    stopRecording,
    getRecording: () => session.getRecords('recording')[0],

    async recordAudio(durationSec, language) {
      await startRecording(language);
      await captureAudio(durationSec);
      return stopRecording();
    },

    /** Launches on a copy of what is stored now, as after a kill. The same server answers. */
    async restartDevice(options) {
      jest.clearAllTimers();
      const keyValueStore = createMemoryKeyValueStore();
      for (const key of PERSISTENT_KEYS)
        await keyValueStore.setItem(key, await adapters.keyValueStore.getItem(key));
      const nextAdapters = createTestAdapters({
        clock,
        firebase,
        keyValueStore,
        fileStore: createMemoryFileStore(new Map(fileStore.files)),
      });
      audioRecorder.captureStore.files.forEach((bytes, path) =>
        nextAdapters.audioRecorder.captureStore.files.set(path, bytes),
      );
      return openRecordingDevice({
        adapters: nextAdapters,
        deviceId,
        notebookId: session.notebookId,
        ...options,
      });
    },
  };
}
