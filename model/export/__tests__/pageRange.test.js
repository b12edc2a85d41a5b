import fc from 'fast-check';

import { assertProperty } from '../../../test/assertProperty';
import { formatPageRange, parsePageRange } from '../pageRange';

test.each([
  ['', [1, 2, 3, 4, 5]],
  ['2', [2]],
  ['1-2, 5', [1, 2, 5]],
  [' 1 – 2 ;5, ', [1, 2, 5]],
  ['1 to 2 5', [1, 2, 5]],
  ['１－２，５', [1, 2, 5]],
  ['5, 2-1, 2', [1, 2, 5]],
  ['4-', [4, 5]],
  ['-2', [1, 2]],
])('reads the range %j', (input, expectedNumbers) => {
  expect(parsePageRange(input, 5)).toEqual(expectedNumbers);
});

test.each([
  ['first', 'page-range-invalid'],
  ['1-2-3', 'page-range-invalid'],
  ['1.5', 'page-range-invalid'],
  ['0', 'page-range-out-of-bounds'],
  ['2-99999999999', 'page-range-out-of-bounds'],
])('rejects the range %j', (input, code) => {
  expect(() => parsePageRange(input, 5)).toThrow(expect.objectContaining({ code }));
});

test('reads back any formatted range', () => {
  assertProperty(
    fc.property(fc.subarray([1, 2, 3, 4, 5, 6, 7, 8], { minLength: 1 }), (pageNumbers) => {
      expect(parsePageRange(formatPageRange(pageNumbers), 8)).toEqual(pageNumbers);
    }),
  );
});
