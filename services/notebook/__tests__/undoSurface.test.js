import { createPage } from '../../../model/records/surfaceTypes';
import { buildItem } from '../../../test/builders/itemBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';

async function addPage() {
  const { store, session, notebook } = await openTestNotebook({ kind: 'study' });
  const page = createPage({ notebookId: notebook.id });
  const revertAddition = session.commitChange({ upserts: [page] });
  await session.loadInk(page.id);
  return { store, session, page, revertAddition };
}

test('reverting the addition of a page keeps it if it has been written on since', async () => {
  const { session, page, revertAddition } = await addPage();
  session.commitChange({ upserts: [buildItem('stroke', page)] });

  revertAddition();

  expect(session.getRecord(page.id)).toBeDefined();
});

test('undoing the addition of a page keeps it if it holds an item that is not an undo step', async () => {
  const { store, session, page } = await addPage();
  store.applyChange({ upserts: [buildItem('mentorNote', page)] });

  session.undo();

  expect(session.getRecords('mentorNote')).toHaveLength(1);
});
