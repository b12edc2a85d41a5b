import { withNotebookSession } from '../../services/notebook/openNotebookSession';

/** Creates a notebook and saves the records that `buildRecords(firstSurface)` resolves to. */
export async function createSampleNotebook({ library, store }, { kind, title }, buildRecords) {
  const notebook = await library.createNotebook({ kind, title });
  const [firstSurface] = await withNotebookSession(store, notebook.id, (session) =>
    session.getRecords(kind === 'design' ? 'frame' : 'page'),
  );
  await store.loadAndApplyChange({ upserts: await buildRecords(firstSurface) });
  return notebook;
}
