import { createFrame } from '../../../model/prototype/frames';
import { createHotspot } from '../../../model/prototype/hotspots';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook, openTestStore } from '../../../test/drivers/openTestNotebook';
import { openNotebookSession } from '../../notebook/openNotebookSession';
import { createLibrary } from '../createLibrary';

test('opening the library reads only the library partition', async () => {
  const { fileStore, clock, store, session, surface } = await openTestNotebook();
  session.commitChange({ upserts: [buildStroke(surface)] });
  await store.flush();
  const readText = jest.spyOn(fileStore, 'readText');

  const library = createLibrary({ store: await openTestStore({ fileStore }), clock });

  expect(library.getView().notebooks).toHaveLength(1);
  expect(readText.mock.calls).toEqual([['library/1.journal']]);
});

describe('duplicateNotebook', () => {
  async function duplicateLinkedFrames() {
    const original = await openTestNotebook();
    const { store, fileStore, library, notebook, session, surface } = original;
    const target = createFrame({ notebookId: notebook.id, frames: [surface] });
    const bounds = { x: 0, y: 0, w: 50, h: 50 };
    const hotspot = createHotspot({ frame: surface, bounds, targetFrameId: target.id, order: 1 });
    const stroke = buildStroke(surface);
    session.commitChange({ upserts: [target, hotspot, stroke] });

    const copy = await library.duplicateNotebook(notebook.id);
    await store.flush();
    return {
      original,
      stroke,
      copySession: await openNotebookSession(await openTestStore({ fileStore }), copy.id),
    };
  }

  test('links lead to the copied frames', async () => {
    const { original, copySession } = await duplicateLinkedFrames();

    const [source, target] = copySession.getRecords('frame');
    expect(copySession.getRecords('hotspot')).toMatchObject([
      { frameId: source.id, targetFrameId: target.id },
    ]);
    expect(original.session.getRecord(target.id)).toBeUndefined();
  });

  test('ink is saved in the copy', async () => {
    const { stroke, copySession } = await duplicateLinkedFrames();

    const [strokeCopy] = await copySession.loadItems(copySession.getRecords('frame')[0].id);
    expect(strokeCopy.points).toBe(stroke.points);
  });
});

describe('folders', () => {
  async function openNestedFolders() {
    const { library, notebook } = await openTestNotebook();
    const parent = library.createFolder({ name: 'Parent' });
    const child = library.createFolder({ name: 'Child', parentId: parent.id });
    library.moveNotebooks([notebook.id], child.id);
    return { library, notebook, parent, child };
  }

  test.each(['parent', 'child'])('rejects moving the parent into the %s', async (destinationKey) => {
    const { library, ...folders } = await openNestedFolders();

    expect(() => library.moveFolder(folders.parent.id, folders[destinationKey].id)).toThrow(
      'is in the subtree of',
    );
  });

  test('deleting a folder deletes its descendants and trashes their notebooks', async () => {
    const { library, notebook, parent } = await openNestedFolders();

    library.deleteFolder(parent.id);

    expect(library.getRecords('folder')).toEqual([]);
    expect(library.getView().trashedNotebooks).toMatchObject([{ id: notebook.id }]);
  });

  test('reverting a deletion returns each notebook to its folder', async () => {
    const { library, child, parent } = await openNestedFolders();
    const revertDeletion = library.deleteFolder(parent.id);

    revertDeletion();

    expect(library.getView().getSubtreeNotebooks(parent.id)).toMatchObject([{ folderId: child.id }]);
  });

  test('reverting a deletion leaves a previously trashed notebook in the trash', async () => {
    const { library, notebook, parent } = await openNestedFolders();
    library.moveToTrash(notebook.id);
    const revertDeletion = library.deleteFolder(parent.id);

    revertDeletion();

    expect(library.getView().trashedNotebooks).toHaveLength(1);
  });
});

describe('tags', () => {
  /** Returns a library with two records named "exam", as after a sync, both assigned to the notebook. */
  async function openMergedTag() {
    const { library, notebook } = await openTestNotebook();
    const tagIds = ['exam', 'other'].map((name) => library.createTag(name).id);
    library.updateRecord(tagIds[1], { name: 'exam' });
    library.updateRecord(notebook.id, { tagIds });
    const getAssignedNames = () => library.getView().notebooks[0].tags.map(({ name }) => name);
    return { library, notebook, tag: library.getView().tags[0], getAssignedNames };
  }

  test.each(['EXAM', '  exam ', '#Exam', 'ｅｘａｍ'])('rejects %j as a second "exam"', async (name) => {
    const { library } = await openMergedTag();

    expect(() => library.createTag(name)).toThrow(`a tag has the name "${name}"`);
  });

  test('a rename keeps, as a conflict, a rename that arrived while its dialog was open', async () => {
    const { store, library } = await openTestNotebook();
    const baseRecord = library.getRecord(library.createTag('exam').id);
    await store.mergeRevisions([
      { ...baseRecord, name: 'remote', versionVector: { ...baseRecord.versionVector, b: 1 } },
    ]);

    library.renameTag(baseRecord.id, 'local', baseRecord);

    expect(store.libraryPartition.getSiblings(baseRecord.id).map(({ name }) => name)).toEqual([
      'local',
      'remote',
    ]);
  });

  test.each(['finals', 'Exam'])('renaming to %j renames every merged record', async (name) => {
    const { library, tag, getAssignedNames } = await openMergedTag();

    library.renameTag(tag.id, name);

    expect(getAssignedNames()).toEqual([name]);
  });

  test('unassigning removes every merged record from the notebook', async () => {
    const { library, notebook, tag, getAssignedNames } = await openMergedTag();

    library.setTagAssigned([notebook.id], tag.id, false);

    expect(getAssignedNames()).toEqual([]);
  });

  test('deleting deletes every merged record', async () => {
    const { library, tag } = await openMergedTag();

    library.deleteTag(tag.id);

    expect(library.getRecords('tag')).toEqual([]);
  });

  test('reverting a deletion restores the assignments', async () => {
    const { library, tag, getAssignedNames } = await openMergedTag();
    const revertDeletion = library.deleteTag(tag.id);

    revertDeletion();

    expect(getAssignedNames()).toEqual(['exam']);
  });
});
