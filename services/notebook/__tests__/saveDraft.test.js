import { buildItem } from '../../../test/builders/itemBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { describeStrokes, openTestReplicas } from '../../../test/drivers/openTestReplicas';
import { mergeRemoteDeletion, mergeRemoteEdit } from '../../../test/drivers/remoteEdits';

async function openStickyNotebook() {
  const { store, session, surface } = await openTestNotebook({ kind: 'canvas' });
  session.commitChange({ upserts: [buildItem('sticky', surface)] });
  const listTexts = () =>
    session
      .getRecords('sticky')
      .map(({ text, conflict }) => (conflict ? `${text} (conflict)` : text))
      .sort();
  return { store, session, sticky: session.getRecords('sticky')[0], listTexts };
}

test('a remote edit of the same field becomes a conflict copy', async () => {
  const { store, session, sticky, listTexts } = await openStickyNotebook();
  await mergeRemoteEdit(store, sticky, { text: 'remote' });

  session.saveDraft(sticky, { text: 'local' });

  expect(listTexts()).toEqual(['local', 'remote (conflict)']);
});

test('the other device gets the same conflict copy', async () => {
  const { session, otherSession, surface, stroke, exchangeRevisions } = await openTestReplicas();
  const baseStroke = session.getRecord(stroke.id);
  otherSession.updateRecord(stroke.id, { color: 'blue' });
  await exchangeRevisions();

  session.saveDraft(baseStroke, { color: 'red' });
  await exchangeRevisions();

  expect(describeStrokes(otherSession.getItems(surface.id))).toEqual(['blue (conflict)', 'red']);
});

test('a remote edit of a field that the draft left alone is merged', async () => {
  const { store, session, sticky } = await openStickyNotebook();
  await mergeRemoteEdit(store, sticky, { color: 'pink' });

  session.saveDraft(sticky, { text: 'local', color: sticky.color });

  expect(session.getRecords('sticky')).toMatchObject([{ text: 'local', color: 'pink' }]);
});

test('an identical remote edit makes no copy', async () => {
  const { store, session, sticky, listTexts } = await openStickyNotebook();
  await mergeRemoteEdit(store, sticky, { text: 'same' });

  session.saveDraft(sticky, { text: 'same' });

  expect(listTexts()).toEqual(['same']);
});

test('a record that was deleted remotely is restored', async () => {
  const { store, session, sticky, listTexts } = await openStickyNotebook();
  await mergeRemoteDeletion(store, sticky);

  session.saveDraft(sticky, { text: 'local' });

  expect(listTexts()).toEqual(['local']);
});

test('undo leaves only the remote edit', async () => {
  const { store, session, sticky, listTexts } = await openStickyNotebook();
  await mergeRemoteEdit(store, sticky, { text: 'remote' });
  session.saveDraft(sticky, { text: 'local' });

  session.undo();

  expect(listTexts()).toEqual(['remote']);
});
