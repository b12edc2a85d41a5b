import fc from 'fast-check';
import { MarkdownIt } from 'react-native-markdown-display';

import { formatMarkdown } from '../../../model/export/formatMarkdown';
import { collapseWhitespace } from '../../../model/export/textLines';
import { assertProperty } from '../../../test/assertProperty';

const parser = new MarkdownIt({ html: true });
const MARKUP_FRAGMENTS = [
  ...'\\`*_[]()<>#|~$&!-+=:.a1 \t\n',
  ...['\r\n', '    ', '1. ', '---', '```', '&amp;', '<b>', '[a](b)', '[a]: b', '<http://a.test>'],
];
const markupArbitrary = fc
  .string({ unit: fc.constantFrom(...MARKUP_FRAGMENTS), maxLength: 20 })
  .filter((text) => text.trim());

/** Returns the element types and the text that a Markdown reader finds in `blocks`. */
function parseBlocks(blocks) {
  const tokens = parser.parse(formatMarkdown(blocks), {}).flatMap((token) => token.children ?? token);
  const types = tokens.map(({ type }) => type.replace(/_(open|close)$/, ''));
  return {
    types: [...new Set(types)].filter(
      (type) => !['paragraph', 'text', 'hardbreak', 'softbreak'].includes(type),
    ),
    text: collapseWhitespace(tokens.map(({ content }) => content || ' ').join('')),
  };
}

test.each([
  [{ kind: 'paragraph' }, []],
  [{ kind: 'heading', level: 2 }, ['heading']],
  [{ kind: 'label' }, ['strong']],
  [{ kind: 'code' }, ['fence']],
])('keeps any text of a %j block as text', (block, expectedTypes) => {
  assertProperty(
    fc.property(markupArbitrary, (text) => {
      expect(parseBlocks([{ ...block, text }])).toEqual({
        types: expectedTypes,
        text: collapseWhitespace(text),
      });
    }),
    300,
  );
});

test('keeps any quoted text inside its quotation', () => {
  assertProperty(
    fc.property(markupArbitrary, (text) => {
      expect(parseBlocks([{ kind: 'quote', text, source: 'p. 4' }])).toEqual({
        types: ['blockquote'],
        text: `${collapseWhitespace(text)} — p. 4`,
      });
    }),
  );
});

test('leaves ordinary punctuation unescaped', () => {
  const text = 'Q&A at 3.30 (room B-2): is 1 + 1 = 2? Yes!';

  expect(formatMarkdown([{ kind: 'paragraph', text }])).toBe(`${text}\n`);
});

test('writes a LaTeX source unchanged between dollar signs', () => {
  expect(formatMarkdown([{ kind: 'math', text: '\\frac{a_1}{b}' }])).toBe('$$\\frac{a_1}{b}$$\n');
});

test.each([
  ['x^10', 'x^{10}'],
  ['sqrt(x+1)', '\\sqrt{x+1}'],
  ['$x^2$', 'x^{2}'],
  ['50%', '50\\%'],
])('the plainly typed formula %s is written as the LaTeX %s', (text, expectedLatex) => {
  expect(formatMarkdown([{ kind: 'math', text }])).toBe(`$$${expectedLatex}$$\n`);
});

test('LaTeX that lacks only optional braces is written as typed', () => {
  expect(formatMarkdown([{ kind: 'math', text: '\\sin x^2' }])).toBe('$$\\sin x^2$$\n');
});

test.each(['x$$ <img src=a>', 'a\n\n# b', '[a](b)'])(
  'fences the LaTeX source %j, which holds markup',
  (text) => {
    expect(parseBlocks([{ kind: 'math', text }])).toEqual({
      types: ['fence'],
      text: collapseWhitespace(text),
    });
  },
);

test('links only the list entries with a web address', () => {
  const entries = [
    { text: 'Limits [intro]', url: 'https://example.test/a_(b)' },
    { text: 'Script', url: 'javascript:alert(1)' },
  ];

  expect(formatMarkdown([{ kind: 'list', entries }])).toBe(
    '- [Limits \\[intro\\]](<https://example.test/a_(b)>)\n- Script\n',
  );
});
