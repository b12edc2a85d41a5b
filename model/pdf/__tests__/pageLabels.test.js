import { findPdfPage, formatPagePosition } from '../pageLabels';

const PAGE_LABELS = ['i', 'ii', '1', '2', 'Plate A'];

test.each([
  ['2', 4],
  [' II ', 2],
  ['p. 1', 3],
  ['０２', 4],
  ['plate a', 5],
  ['5', 5],
  ['6', null],
  ['0', null],
  ['1.5', null],
])('the typed page %j is physical page %j', (input, expected) => {
  expect(findPdfPage(PAGE_LABELS, input)).toBe(expected);
});

test('the position names the printed number only where it differs', () => {
  expect(formatPagePosition(['1', '2'], 2)).toBe('2 of 2');
  expect(formatPagePosition(PAGE_LABELS, 2)).toBe('p. ii · 2 of 5');
});
