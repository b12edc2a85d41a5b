import { Directory, File } from 'expo-file-system';
import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createMemoryFileStore } from '../../test/fakes/createMemoryFileStore';
import { createFileStore } from '../createFileStore';

jest.mock('expo-file-system', () => require('../../test/fakes/expoFileSystemOnNode'));

let temporaryDirectory;

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'nibfolio-'));
});

afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

function openStore(rootName = 'root') {
  return createFileStore(new Directory(pathToFileURL(temporaryDirectory).href, rootName));
}

describe.each([
  ['expo-file-system', openStore],
  ['memory', createMemoryFileStore],
])('the FileStore on %s', (_, createStore) => {
  test('append creates a missing file and then extends it', async () => {
    const store = createStore();

    await store.append('a/b/log', 'é');
    await store.append('a/b/log', new Uint8Array([33]));

    expect(await store.readText('a/b/log')).toBe('é!');
  });

  test('readRange stops at the end of the file', async () => {
    const store = createStore();
    await store.write('a/file', new Uint8Array([1, 2, 3, 4]));

    expect([...(await store.readRange('a/file', 2, 10))]).toEqual([3, 4]);
  });

  test('readRanges returns each range in the given order', async () => {
    const store = createStore();
    await store.write('a/file', new Uint8Array([1, 2, 3, 4]));

    const ranges = await store.readRanges('a/file', [
      { offset: 2, length: 2 },
      { offset: 0, length: 1 },
    ]);

    expect(ranges.map((bytes) => [...bytes])).toEqual([[3, 4], [1]]);
  });

  test('rename refuses to replace a file', async () => {
    const store = createStore();
    await Promise.all([store.write('source', 'new'), store.write('target', 'old')]);

    await expect(store.rename('source', 'target')).rejects.toThrow();
  });

  test('list names files and subdirectories', async () => {
    const store = createStore();
    await Promise.all([store.write('a/file', ''), store.write('a/nested/file', '')]);

    expect((await store.list('a')).sort()).toEqual(['file', 'nested']);
  });

  test('getSize sums a directory tree', async () => {
    const store = createStore();
    await Promise.all([store.write('a/file', '12'), store.write('a/nested/file', '345')]);

    expect(await store.getSize('a')).toBe(5);
  });

  test('a removed directory has no size and no entries', async () => {
    const store = createStore();
    await store.write('a/nested/file', '1');

    await store.remove('a');

    expect([await store.getSize('a'), await store.list('a')]).toEqual([null, []]);
  });
});

test('an imported PDF is found by its relative name after the storage root moves', async () => {
  const pickedFile = new File(pathToFileURL(temporaryDirectory).href, 'Lecture 1.pdf');
  pickedFile.write('%PDF-1.7');
  await openStore('before').importFile(pickedFile.uri, 'media/book.pdf');

  renameSync(path.join(temporaryDirectory, 'before'), path.join(temporaryDirectory, 'after'));

  expect(await openStore('after').readText('media/book.pdf')).toBe('%PDF-1.7');
});

test('a file whose name has URI delimiters is stored under that name, and its URI escapes them', async () => {
  const store = openStore('names');
  const fileName = 'Q&A [draft] #1, 50% x^2.md';

  await store.write(`exports/${fileName}`, 'text');

  expect(await store.list('exports')).toEqual([fileName]);
  expect(await store.getUri(`exports/${fileName}`)).not.toMatch(/[[\]^# ]/);
});

test('an Android content URI is imported by the local module', async () => {
  const copyToFile = jest.fn();
  const store = createFileStore(new Directory(pathToFileURL(temporaryDirectory).href), { copyToFile });

  await store.importFile('content://mail/attachment/7', 'staging/1.pdf');

  expect(copyToFile).toHaveBeenCalledWith('content://mail/attachment/7', await store.getUri('staging/1.pdf'));
});
