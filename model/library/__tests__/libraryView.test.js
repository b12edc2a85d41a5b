import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { createFolderTree } from '../createFolderTree';
import { createLibraryView } from '../createLibraryView';
import { filterLibrary } from '../filterLibrary';
import { sortNotebooks } from '../sortNotebooks';

function buildFolder(id, parentId = null) {
  return { id, name: id, parentId };
}

function buildNotebook(title, fields) {
  return { id: title, title, kind: 'design', folderId: null, tagIds: [], deletedAt: null, ...fields };
}

function buildView(records) {
  return createLibraryView({ notebookRecords: [], folderRecords: [], tagRecords: [], ...records });
}

function listIds(records) {
  return records.map(({ id }) => id);
}

describe('invariants', () => {
  /** Folders whose parents are arbitrary, so that they include cycles and missing parents. */
  const foldersArbitrary = fc
    .array(fc.nat(12), { maxLength: 10 })
    .map((parentIndexes) =>
      parentIndexes.map((parentIndex, index) => buildFolder(`f${index}`, `f${parentIndex}`)),
    );

  test('the lowest id of a folder cycle appears at the top level', () => {
    const tree = createFolderTree([
      buildFolder('a', 'd'),
      buildFolder('d', 'c'),
      buildFolder('c', 'b'),
      buildFolder('b', 'd'),
    ]);

    expect(listIds(tree.getPath('a'))).toEqual(['b', 'c', 'd', 'a']);
  });

  test('every folder is reachable from the top level exactly once', () => {
    assertProperty(
      fc.property(foldersArbitrary, (folders) => {
        expect(listIds(createFolderTree(folders).getDescendants(null)).sort()).toEqual(listIds(folders));
      }),
    );
  });

  test('the folder tree does not depend on the order of the records', () => {
    assertProperty(
      fc.property(foldersArbitrary, (folders) => {
        const reversedTree = createFolderTree([...folders].reverse());

        expect(reversedTree.getDescendants(null)).toEqual(createFolderTree(folders).getDescendants(null));
      }),
    );
  });

  test('a notebook in a missing folder is at the top level', () => {
    const view = buildView({ notebookRecords: [buildNotebook('Notes', { folderId: 'missing' })] });

    expect(view.notebooks[0].folderId).toBeNull();
  });

  test('a dangling tag id is hidden', () => {
    const view = buildView({ notebookRecords: [buildNotebook('Notes', { tagIds: ['missing'] })] });

    expect(view.notebooks[0].tags).toEqual([]);
  });

  test('tags with one name appear as one, under the lowest id', () => {
    const view = buildView({
      tagRecords: [
        { id: 'b', name: 'exam ' },
        { id: 'a', name: 'Exam' },
      ],
      notebookRecords: [buildNotebook('Notes', { tagIds: ['b', 'a'] })],
    });

    expect(view.tags).toEqual([{ id: 'a', name: 'Exam', recordIds: ['a', 'b'] }]);
    expect(view.notebooks[0].tags).toEqual(view.tags);
  });
});

describe('filterLibrary', () => {
  const view = buildView({
    folderRecords: [buildFolder('Semester'), buildFolder('Physics', 'Semester')],
    tagRecords: [{ id: 'tag', name: 'exam' }],
    notebookRecords: [
      buildNotebook('Café Straße'),
      buildNotebook('熱力学ノート'),
      buildNotebook('Конспект C++ (1)', { tagIds: ['tag'] }),
      buildNotebook('Newton’s laws', { kind: 'study', folderId: 'Physics', tagIds: ['tag'] }),
      buildNotebook('Trashed', { deletedAt: 1 }),
    ],
  });

  test.each([
    [{}, ['Café Straße', '熱力学ノート', 'Конспект C++ (1)']],
    [{ folderId: 'Semester' }, []],
    [{ query: '  strasse   CAFE ' }, ['Café Straße']],
    [{ query: '力学' }, ['熱力学ノート']],
    [{ query: 'конспект c++ (' }, ['Конспект C++ (1)']],
    [{ query: "newton's" }, ['Newton’s laws']],
    [{ query: '#exam' }, ['Конспект C++ (1)', 'Newton’s laws']],
    [{ query: 'semester exam' }, ['Newton’s laws']],
    [{ query: 'trashed' }, []],
    [{ tagId: 'tag', kind: 'design' }, ['Конспект C++ (1)']],
    [{ tagId: 'tag', folderId: 'Semester' }, ['Newton’s laws']],
  ])('%j selects %j', (filter, expectedTitles) => {
    expect(listIds(filterLibrary(view, filter).notebooks)).toEqual(expectedTitles);
  });

  test('a query finds a nested folder by name', () => {
    expect(listIds(filterLibrary(view, { query: 'phys' }).folders)).toEqual(['Physics']);
  });
});

test('titles sort with numbers by value, whatever the letter case', () => {
  const notebooks = ['Week 10', 'week 2', 'Algebra'].map((title) => buildNotebook(title));

  expect(listIds(sortNotebooks(notebooks, 'title'))).toEqual(['Algebra', 'week 2', 'Week 10']);
});
