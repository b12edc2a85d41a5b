import { joinWrappedLines } from '../joinWrappedLines';

const LONG_LINE = 'The entropy of an isolated system never';

test('joins a sentence that continues on the next line', () => {
  expect(joinWrappedLines(`${LONG_LINE}\ndecreases.`)).toBe(`${LONG_LINE} decreases.`);
});

test('joins a word that is hyphenated across lines', () => {
  expect(joinWrappedLines(`${LONG_LINE} de-\ncreases.`)).toBe(`${LONG_LINE} decreases.`);
});

test.each([
  ['empty text', ''],
  ['short list entries', 'heat\nwork\nentropy'],
  ['a paragraph break', `${LONG_LINE}\n\nand so on`],
  ['a lettered list', `${LONG_LINE}\na) rises`],
  ['an equation', `${LONG_LINE}\nf(x) = 2x`],
])('keeps %s', (_, text) => {
  expect(joinWrappedLines(text)).toBe(text);
});
