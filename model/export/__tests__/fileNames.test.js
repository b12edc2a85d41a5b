import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { createFolderTree } from '../../library/createFolderTree';
import { createFileName, createPathAllocator, planLibraryPaths } from '../fileNames';

test.each([
  ['線形代数 ノート', '線形代数 ノート.pdf'],
  ['ملاحظات 📐', 'ملاحظات 📐.pdf'],
  ['Q&A #1 (50% done)', 'Q&A #1 (50% done).pdf'],
  ['A/B test: "final"?', 'AB test final.pdf'],
  ['../../secret', '....secret.pdf'],
  ['Two\nlines', 'Two lines.pdf'],
  ['???', 'Untitled.pdf'],
  ['..', 'Untitled.pdf'],
  ['Aux', 'Untitled Aux.pdf'],
])('names the file of the title %j', (title, expectedName) => {
  expect(createFileName(title, '.pdf')).toBe(expectedName);
});

test('cuts a long title between characters, and keeps the extension', () => {
  expect(createFileName('😀'.repeat(120), '.pdf')).toBe(`${'😀'.repeat(62)}.pdf`);
});

test('numbers titles that differ only in case, normalization form or forbidden characters', () => {
  const allocatePath = createPathAllocator();

  const paths = ['Caf\u00e9', 'CAFE\u0301', 'Caf\u00e9?'].map((title) => allocatePath('', title, '.md'));

  expect(paths).toEqual(['Caf\u00e9.md', 'CAF\u00c9 (2).md', 'Caf\u00e9 (3).md']);
});

test('allocates distinct, valid names for any titles', () => {
  const titleArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120, size: 'max' });
  assertProperty(
    fc.property(fc.array(fc.oneof(titleArbitrary, fc.string())), (titles) => {
      const allocatePath = createPathAllocator();

      const names = [...titles, ...titles].map((title) => allocatePath('', title, '.md'));

      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(names.length);
      for (const name of names) {
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        expect(name).toMatch(/^[^/\\:*?"<>|]+\.md$/);
      }
    }),
    40,
  );
});

test('mirrors nested folders, and keeps folders with the same name apart', () => {
  const folderTree = createFolderTree([
    { id: 'a', name: 'Maths', parentId: null },
    { id: 'b', name: 'Maths', parentId: null },
    { id: 'c', name: 'Term 1/2', parentId: 'b' },
  ]);
  const notebooks = [
    { id: '1', title: 'Limits', folderId: 'a' },
    { id: '2', title: 'Limits', folderId: 'c' },
    { id: '3', title: 'Limits', folderId: 'deleted' },
  ];

  const { notebookPaths } = planLibraryPaths({ notebooks, folderTree, suffix: '.md' });

  expect([...notebookPaths.values()]).toEqual([
    'Maths/Limits.md',
    'Maths (2)/Term 12/Limits.md',
    'Limits.md',
  ]);
});
