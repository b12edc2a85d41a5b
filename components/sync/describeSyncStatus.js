import { formatCount } from '../../utils/formatting';

// `action` names the remedy: 'enable', 'choose' (a directory), 'retry' or 'sync'. `color` is a palette key.
const STATUSES = {
  off: {
    icon: 'cloud-off-outline',
    title: 'Sync is off',
    message: 'Your notebooks stay on this device, and anything already in your drive stays there.',
    action: 'enable',
  },
  denied: {
    icon: 'cloud-lock-outline',
    color: 'danger',
    title: 'Sync turned off: no access',
    message:
      'Nibfolio can no longer open your sync folder. Nothing was lost. Choose the folder again to carry on.',
    action: 'choose',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'No connection',
    message: 'Your edits are saved on this device and will sync when you’re back online.',
    action: 'retry',
  },
  'drive-unreachable': {
    icon: 'cloud-alert-outline',
    color: 'danger',
    title: 'Can’t reach your drive',
    message:
      'Your edits are saved here and Nibfolio will keep trying. Check that you’re signed in to your drive and that the folder still exists.',
    action: 'retry',
  },
  'drive-full': {
    icon: 'cloud-alert-outline',
    color: 'danger',
    title: 'Your drive is full',
    message:
      'Your edits are saved on this device. Free some space in your drive, or change to a folder in another one.',
    action: 'retry',
  },
  failed: {
    icon: 'cloud-alert-outline',
    color: 'danger',
    title: 'Sync didn’t finish',
    message: 'Nothing was lost, and Nibfolio will keep trying. Check that this device has free storage.',
    action: 'retry',
  },
  'format-too-new': {
    icon: 'cloud-alert-outline',
    color: 'accentText',
    title: 'Update the app to get everything',
    message:
      'Another device has a newer version of Nibfolio. Its changes stay in your drive until you update.',
    action: 'sync',
  },
  syncing: {
    icon: 'cloud-sync-outline',
    title: 'Syncing…',
    message: 'Looking for changes',
    action: 'sync',
  },
  unsent: {
    icon: 'cloud-upload-outline',
    title: 'Changes to send',
    message: 'Your latest edits will go to your drive in a moment.',
    action: 'sync',
  },
  incomplete: {
    icon: 'cloud-download-outline',
    title: 'Waiting for your drive',
    message: 'Some files haven’t fully arrived. Nibfolio will pick them up as soon as they do.',
    action: 'sync',
  },
  current: {
    icon: 'cloud-check-outline',
    title: 'Up to date',
    message: 'This device and your sync folder hold the same notebooks.',
    action: 'sync',
  },
};

const PHASE_LABELS = {
  pull: 'Getting changes',
  push: 'Sending changes',
  download: 'Downloading files',
  upload: 'Uploading files',
};

function getStatusName(sync) {
  if (!sync.syncEnabled) return sync.isDriveDenied ? 'denied' : 'off';
  if (sync.progress) return 'syncing';
  if (sync.errorCode) return sync.errorCode in STATUSES ? sync.errorCode : 'failed';
  if (!sync.hasResult) return 'syncing';
  if (sync.hasNewerFormat) return 'format-too-new';
  if (sync.unsentScopes.length > 0) return 'unsent';
  return sync.incompleteBatchCount + sync.missingFileCount > 0 ? 'incomplete' : 'current';
}

function describeProgress({ phase, completedCount, totalCount }) {
  return `${PHASE_LABELS[phase]}: ${Math.floor(completedCount) + 1} of ${totalCount}`;
}

export function describeConflictCount(conflictCount) {
  return `${formatCount(conflictCount, 'conflict')} to review`;
}

/** Returns `{name, icon, color?, title, message, action}` for the sync settings and sync state in `sync`. */
export function describeSyncStatus(sync) {
  const name = getStatusName(sync);
  const status = { name, ...STATUSES[name] };
  return name === 'syncing' && sync.progress
    ? { ...status, message: describeProgress(sync.progress) }
    : status;
}
