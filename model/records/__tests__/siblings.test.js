import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { createRevision } from '../revisions';
import { mergeSibling } from '../siblings';
import { listVersions } from '../versions';

function buildRevision(name, updatedAt, versionVector) {
  return { id: 'tag-1', type: 'tag', name, updatedAt, versionVector };
}

function mergeAll(revisions) {
  return revisions.reduce((siblings, revision) => mergeSibling(siblings, revision), []);
}

function findWinner(siblings) {
  return listVersions(siblings)[0].revision;
}

const EDIT_ON_A = buildRevision('from a', 20, { a: 2 });
const EDIT_ON_B = buildRevision('from b', 30, { a: 1, b: 1 });

test('a revision replaces one that it has seen, whatever the clocks say', () => {
  expect(mergeAll([buildRevision('old', 99, { a: 1 }), EDIT_ON_A])).toEqual([EDIT_ON_A]);
});

test('concurrent revisions are both kept', () => {
  expect(mergeAll([EDIT_ON_A, EDIT_ON_B])).toHaveLength(2);
});

test('the latest of concurrent revisions wins', () => {
  expect(findWinner(mergeAll([EDIT_ON_A, EDIT_ON_B]))).toBe(EDIT_ON_B);
});

test('an edit survives a later concurrent deletion', () => {
  expect(findWinner(mergeAll([EDIT_ON_A, { ...EDIT_ON_B, isTombstone: true }]))).toBe(EDIT_ON_A);
});

test('merging gives the same siblings in any order', () => {
  const revision = fc
    .tuple(fc.nat(3), fc.nat(3), fc.nat(3), fc.nat(2))
    .map(([a, b, c, updatedAt]) => buildRevision('tag', updatedAt, { a, b, c }));

  assertProperty(
    fc.property(fc.array(revision), (revisions) => {
      expect(mergeAll([...revisions].reverse())).toEqual(mergeAll(revisions));
    }),
  );
});

test('editing the winner on the losing device keeps the losing revision', () => {
  const siblings = mergeAll([EDIT_ON_A, EDIT_ON_B]);

  const edit = createRevision({ ...EDIT_ON_B, name: 'edited' }, siblings, { deviceId: 'a', now: 40 });

  expect(mergeSibling(siblings, edit)).toEqual([edit, EDIT_ON_A]);
});

test('an edit on a device with a slow clock is later than the revision it edits', () => {
  const edit = createRevision(EDIT_ON_B, [EDIT_ON_B], { deviceId: 'a', now: 5 });

  expect(edit.updatedAt).toBeGreaterThan(EDIT_ON_B.updatedAt);
});
