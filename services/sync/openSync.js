import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createConflictResolver } from './conflicts/createConflictResolver';
import { createSyncScheduler } from './createSyncScheduler';
import { guardMediaStore } from './guardMediaStore';
import { openSyncEngine } from './openSyncEngine';
import { LIBRARY_SCOPE } from './scopes';
import { AppError } from '../../utils/AppError';
import { removeUnreferencedMedia } from '../storage/removeUnreferencedMedia';

const EXPECTED_ERROR_CODES = ['offline', 'drive-denied', 'drive-full', 'drive-unreachable', 'write-failed'];

const INITIAL_STATE = {
  /** Whether a run has succeeded since sync was turned on or the app launched. */
  hasResult: false,
  /** The last argument of the run's `onProgress`, or null while it only looks for changes. */
  progress: null,
  errorCode: null,
  unsentScopes: [],
  unsentFileCount: 0,
  incompleteBatchCount: 0,
  missingFileCount: 0,
  hasNewerFormat: false,
};

/** Runs the sync engine while sync is on. `services` also holds what `removeUnreferencedMedia` takes. */
export async function openSync({ fileStore, clock, drive, network }, services) {
  const { store, media, settings, library, trash, thumbnails } = services;
  const engine = await openSyncEngine({ store, fileStore, media, clock });
  const state = createStore(() => INITIAL_STATE);
  const isEnabled = () => settings.getState().syncEnabled;
  const scheduler = createSyncScheduler({ runSync, isEnabled });
  let hasRemovedExpiredFiles = false;

  async function removeExpiredData({ incompleteBatchCount, hasNewerFormat, hasExpiredFiles }) {
    // A batch that was not merged may restore a notebook or refer to a file.
    if (incompleteBatchCount > 0 || hasNewerFormat) return;
    await trash.purgeExpiredNotebooks(engine.canExpire);
    if (!hasExpiredFiles || hasRemovedExpiredFiles) return;
    hasRemovedExpiredFiles = true;
    await removeUnreferencedMedia({ ...services, clock });
  }

  function reportFailure(error) {
    if (!EXPECTED_ERROR_CODES.includes(error.code)) console.warn('sync failed', error);
    if (error.code === 'drive-denied') settings.setState({ syncEnabled: false, isDriveDenied: true });
    else state.setState({ errorCode: error.code ?? 'unknown' });
  }

  async function runSync() {
    const { syncLocation } = settings.getState();
    const isCanceled = () => !isEnabled() || settings.getState().syncLocation !== syncLocation;
    try {
      if (!(await network.isOnline())) throw new AppError('offline', 'the network is unreachable');
      const mediaStore = guardMediaStore(drive.openMediaStore(syncLocation), isCanceled);
      const result = await engine.runSync(mediaStore, (progress) => state.setState({ progress }));
      settings.setState({ lastSyncAt: clock.now() });
      state.setState({ ...result, hasResult: true, errorCode: null });
      await removeExpiredData(result);
      return true;
    } catch (error) {
      if (!isCanceled()) reportFailure(error);
      return false;
    } finally {
      state.setState({ ...engine.getBacklog(), progress: null });
    }
  }

  function enableSync() {
    state.setState({ hasResult: false, errorCode: null });
    settings.setState({ syncEnabled: true, isDriveDenied: false });
    scheduler.requestRun();
  }

  store.subscribe(({ origin, revisions }) => {
    if (origin !== 'local' || !isEnabled()) return;
    const { unsentScopes } = state.getState();
    if (revisions.some(({ notebookId }) => !unsentScopes.includes(notebookId ?? LIBRARY_SCOPE))) {
      state.setState(engine.getBacklog());
    }
    scheduler.reportEdit();
  });
  media.subscribe((fileName) =>
    engine
      .findReferringRecords(fileName)
      .then(thumbnails.invalidateRecords, (error) =>
        console.warn(`cannot refresh thumbnails of ${fileName}`, error),
      ),
  );
  network.subscribe(scheduler.requestRun);
  AppState.addEventListener('change', (appState) => appState !== 'inactive' && scheduler.requestRun());
  scheduler.requestRun();

  return {
    /** Zustand store of the fields of `INITIAL_STATE`. What outlasts a restart is in the settings. */
    state,
    conflicts: { state: engine.conflictMonitor.state, ...createConflictResolver({ store, library, clock }) },
    /** Resolves after a run. A failure is reported in `state`. */
    syncNow: scheduler.requestRun,
    /** Turns sync on at the saved location. */
    enableSync,
    disableSync: () => settings.setState({ syncEnabled: false, isDriveDenied: false }),

    /** Lets the user pick a directory and turns sync on there. Resolves to whether they picked one. */
    async chooseLocation() {
      const syncLocation = await drive.pickLocation();
      if (!syncLocation) return false;
      settings.setState({ syncLocation });
      enableSync();
      return true;
    },
  };
}
