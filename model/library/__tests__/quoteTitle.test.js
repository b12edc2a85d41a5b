import { quoteTitle } from '../quoteTitle';

test('a short title is quoted whole', () => {
  expect(quoteTitle('Optics')).toBe('“Optics”');
});

test('a title of 120 characters is truncated to 40 and an ellipsis', () => {
  expect(quoteTitle('a'.repeat(120))).toBe(`“${'a'.repeat(40)}…”`);
});
