import { formatRelativeDate } from '../formatting';

const NOW = new Date(2027, 0, 15, 12).getTime();

test.each([
  [new Date(2027, 0, 15, 13), 'Just now'],
  [new Date(2027, 0, 15, 11, 58), '2 min ago'],
  [new Date(2027, 0, 15, 9), '3 h ago'],
  [new Date(2027, 0, 14, 23), 'Yesterday'],
  [new Date(2027, 0, 11), 'Monday'],
  [new Date(2027, 0, 3), '3 Jan'],
  [new Date(2026, 11, 3), '3 Dec 2026'],
])('formats %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date.getTime(), NOW)).toBe(expectedText);
});
