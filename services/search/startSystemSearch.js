import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { sortNotebooks } from '../../model/library/sortNotebooks';
import { createNotebookUrl } from '../../model/search/notebookUrls';
import { KIND_PRESENTATIONS } from '../../theme/notebookKinds';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { getEditTime } from '../library/openEditTimes';

function createEntry({ id, title, kind, tags }) {
  const keywords = tags.map(({ name }) => name);
  const labels = [`${KIND_PRESENTATIONS[kind].label} notebook`, ...keywords.map((name) => `#${name}`)];
  return { url: createNotebookUrl(id), title, description: labels.join(' · '), keywords };
}

/**
 * Keeps the system's search equal to the indexed notebooks, or empty while the `spotlight` setting is off.
 * Returns a zustand store of `{hasFailed}`. A failed update is repeated at the next change or launch.
 */
export function startSystemSearch({ systemSearch }, { library, settings, sessions, editTimes }) {
  const status = createStore(() => ({ hasFailed: false }));
  let publishedEntries = null;
  const enqueueTask = createSerialQueue();

  function listEntries() {
    if (!settings.getState().spotlight) return [];
    const notebooks = library.getView().notebooks.filter(({ indexed }) => indexed);
    const times = editTimes.getState();
    return sortNotebooks(notebooks, 'edited', (notebook) => getEditTime(times, notebook)).map(createEntry);
  }

  async function publishEntries() {
    const entries = listEntries();
    if (isEqual(entries, publishedEntries)) return;
    try {
      await systemSearch.replaceEntries(entries);
      publishedEntries = entries;
    } catch (error) {
      console.warn(`cannot publish ${entries.length} system search entries`, error);
      publishedEntries = null;
    }
    status.setState({ hasFailed: publishedEntries === null });
  }

  function enqueueUpdate() {
    enqueueTask(publishEntries);
  }

  library.subscribe(enqueueUpdate);
  settings.subscribe((state, previous) => state.spotlight !== previous.spotlight && enqueueUpdate());
  // Edit times change with every stroke, so the order is updated only when the notebook closes.
  sessions.subscribe((openIds) => openIds.length === 0 && enqueueUpdate());
  enqueueUpdate();
  return status;
}
