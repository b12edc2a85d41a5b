import { openPersistentState } from './storage/openPersistentState';

const DEFAULT_SETTINGS = {
  /** The language of the next new code block. */
  codeLanguage: 'python',
  drawWithFinger: true,
  hasUsedStylus: false,
  hideMentorNotes: false,
  isFrameStripCollapsed: false,
  librarySortOrder: 'edited',
  spotlight: false,
  syncEnabled: false,
  /** The `DriveLocation` that sync uses. */
  syncLocation: null,
  isDriveDenied: false,
  lastSyncAt: null,
  pdfHighlightColor: 'yellow',
  /** Options that the user changed, by tool id. */
  toolOptions: {},
};

/** Returns the zustand store of this device's settings. */
export function openSettings(keyValueStore) {
  return openPersistentState(keyValueStore, 'settings', { defaults: DEFAULT_SETTINGS });
}
