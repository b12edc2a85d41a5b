import { requireOptionalNativeModule } from 'expo';
import * as QuickActions from 'expo-quick-actions';

/** Launchers show at most this many shortcuts, and every Android version accepts as many. */
const MAX_SHORTCUT_COUNT = 4;

/**
 * @typedef {{url: string, title: string, description: string, keywords: string[]}} SystemSearchEntry
 *
 * @typedef {object} SystemSearch
 * @property {'spotlight' | 'shortcuts'} kind
 * @property {(entries: SystemSearchEntry[]) => Promise<void>} replaceEntries The most relevant comes first.
 * @property {() => Promise<string | null>} getInitialUrl The `url` of the entry that launched the app.
 * @property {(listener: (url: string) => void) => () => void} subscribe For entries chosen while it runs.
 */

/** `spotlight` is the module in `modules/spotlight`. */
function createSpotlightSearch(spotlight) {
  return {
    kind: 'spotlight',
    replaceEntries: (entries) => spotlight.replaceEntries(entries),
    getInitialUrl: () => spotlight.takePendingUrl(),
    subscribe(listener) {
      const subscription = spotlight.addListener('onPendingUrl', async () => {
        const url = await spotlight.takePendingUrl();
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}

function createShortcutSearch() {
  return {
    kind: 'shortcuts',
    replaceEntries: (entries) =>
      QuickActions.setItems(
        entries.slice(0, MAX_SHORTCUT_COUNT).map(({ url, title }) => ({ id: url, title })),
      ),
    getInitialUrl: async () => QuickActions.initial?.id ?? null,
    subscribe(listener) {
      const subscription = QuickActions.addListener(({ id }) => listener(id));
      return () => subscription.remove();
    },
  };
}

/** @returns {SystemSearch} Spotlight on iOS, and launcher shortcuts on Android, which lacks that module. */
export function createSystemSearch() {
  const spotlight = requireOptionalNativeModule('NibfolioSpotlight');
  return spotlight ? createSpotlightSearch(spotlight) : createShortcutSearch();
}
