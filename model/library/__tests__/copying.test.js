import { copyRecords } from '../copyRecords';
import { createCopyTitle } from '../createCopyTitle';

test('ids in nested fields and object keys follow the copies', () => {
  const run = {
    id: 'run',
    taps: [{ anchor: { parentId: 'frame' } }],
    missCounts: { frame: 2 },
    goalId: null,
  };

  const [frameCopy, runCopy] = copyRecords([{ id: 'frame' }, run]);

  expect(frameCopy.id).not.toBe('frame');
  expect(runCopy).toMatchObject({
    taps: [{ anchor: { parentId: frameCopy.id } }],
    missCounts: { [frameCopy.id]: 2 },
    goalId: null,
  });
});

test('ids of records that are not copied stay the same', () => {
  const [copy] = copyRecords([{ id: 'notebook', folderId: 'folder', tagIds: ['tag'] }]);

  expect(copy).toMatchObject({ folderId: 'folder', tagIds: ['tag'] });
});

test('a second copy gets a numbered title', () => {
  expect(createCopyTitle('Notes', ['Notes', 'Notes copy'])).toBe('Notes copy 2');
});

test('a title at the length limit is shortened between surrogate pairs', () => {
  expect(createCopyTitle('🌱'.repeat(60), [])).toBe(`${'🌱'.repeat(57)} copy`);
});
