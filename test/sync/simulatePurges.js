import { readReachableRecords } from './createSimulatedUser';
import { openSyncDevice } from './openSyncDevice';
import { createTrash } from '../../services/library/createTrash';
import { createSessionPool } from '../../services/notebook/createSessionPool';
import { buildStroke } from '../builders/recordBuilders';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore';
import { createTestClock } from '../fakes/createTestAdapters';
import { createMemoryMediaStore } from '../fakes/createTestDrive';

export const DEVICE_IDS = ['phone', 'tablet', 'spare'];
export const SYNC_ROUND = DEVICE_IDS.map((_, deviceIndex) => ({ deviceIndex, action: 'sync' }));

export async function readStrokeIds(device) {
  return (await readReachableRecords(device)).filter(({ type }) => type === 'stroke').map(({ id }) => id);
}

/** A device's view of the drive. It lists another device's new file once `isLate(name)` is false. */
function createDelayingMediaStore(files) {
  const memoryStore = createMemoryMediaStore(files);
  const arrivedNames = new Set();
  const mediaStore = {
    ...memoryStore,
    isLate: () => false,
    put(name, bytes) {
      arrivedNames.add(name);
      return memoryStore.put(name, bytes);
    },
    async list() {
      const names = [...files.keys()].filter((name) => arrivedNames.has(name) || !mediaStore.isLate(name));
      names.forEach((name) => arrivedNames.add(name));
      return names;
    },
  };
  return mediaStore;
}

function createDeviceTrash(device) {
  return createTrash({
    ...device,
    settings: { getState: () => ({ syncEnabled: true }) },
    itemClipboard: { getState: () => ({ items: [] }) },
    sessions: createSessionPool(device.store),
  });
}

/**
 * Runs `steps` (`{deviceIndex, action, lateNameParts}`) on devices that share one notebook, and then syncs them
 * fully. A step that the app would not offer is skipped. Resolves to `{devices, drawnStrokeIds, purges, edits}`. The
 * last two hold `{versionVector, strokeIds}` for each revision of the notebook: the ink that its device showed.
 */
export async function simulatePurges(steps) {
  const files = new Map();
  const clock = createTestClock();
  const devices = [];
  const drawnStrokeIds = [];
  const purges = [];
  const edits = [];

  for (const deviceId of DEVICE_IDS) {
    const mediaStore = createDelayingMediaStore(files);
    devices.push(await openSyncDevice({ deviceId, clock, mediaStore, fileStore: createMemoryFileStore() }));
  }
  const { id } = await devices[0].library.createNotebook({ kind: 'design' });
  const isInLibrary = ({ library }) => library.getRecord(id)?.deletedAt === null;
  const isInTrash = ({ library }) => Boolean(library.getRecord(id)?.deletedAt);

  const actions = {
    async draw(device) {
      const [frame] = await device.readRecords('frame');
      if (!isInLibrary(device) || !frame) return;
      const stroke = buildStroke(frame);
      drawnStrokeIds.push(stroke.id);
      await device.saveRecords(stroke);
    },
    rename: (device) => isInLibrary(device) && device.library.updateRecord(id, { title: `${clock.now()}` }),
    trash: (device) => isInLibrary(device) && device.library.moveToTrash(id),
    restore: (device) => isInTrash(device) && device.library.restoreFromTrash(id),
    async purge(device) {
      actions.trash(device);
      if (isInTrash(device)) await createDeviceTrash(device).purgeNotebooks([device.library.getRecord(id)]);
    },
    async restart(device) {
      devices[devices.indexOf(device)] = await device.restartDevice();
    },
    async sync({ mediaStore, runSync }, lateNameParts) {
      mediaStore.isLate = (name) => lateNameParts.some((part) => name.replace(id, 'contents').includes(part));
      await runSync();
      mediaStore.isLate = () => false;
    },
  };

  async function runStep({ deviceIndex, action, lateNameParts = [] }) {
    const device = devices[deviceIndex];
    const previousStrokeIds = await readStrokeIds(device);
    const localRevisions = [];
    const unsubscribe = device.store.subscribe(({ origin, revisions }) => {
      if (origin === 'local') localRevisions.push(...revisions);
    });
    clock.advanceBy(1000);
    await actions[action](device, lateNameParts);
    unsubscribe();
    for (const { isTombstone, versionVector } of localRevisions.filter((revision) => revision.id === id)) {
      if (isTombstone) purges.push({ versionVector, strokeIds: previousStrokeIds });
      else edits.push({ versionVector, strokeIds: await readStrokeIds(device) });
    }
  }

  const firstSteps = [{ deviceIndex: 0, action: 'draw' }, ...SYNC_ROUND];
  for (const step of [...firstSteps, ...steps, ...SYNC_ROUND, ...SYNC_ROUND, ...SYNC_ROUND])
    await runStep(step);
  return { devices, drawnStrokeIds, purges, edits };
}
