import { applyTyping, indentLines, outdentLines, undoSmartPunctuation } from '../codeEdits';

/** In `markedText`, one "|" is the cursor and two enclose the selection. */
function parseState(markedText, language = 'python') {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  return { text: markedText.replaceAll('|', ''), selection: { start, end }, language };
}

function formatEdit({ text, cursorIndex }) {
  return cursorIndex === undefined ? text : `${text.slice(0, cursorIndex)}|${text.slice(cursorIndex)}`;
}

function typeText(markedText, insertedText, language) {
  return formatEdit(applyTyping(parseState(markedText, language), markedText.replace('|', insertedText)));
}

test.each([
  ['keeps the indentation', 'python', '    x = 1|\ny', '    x = 1\n    |\ny'],
  ['indents after a colon', 'python', 'if x:|', 'if x:\n    |'],
  ['adds nothing on an empty line', 'python', '    x = 1\n|\n', '    x = 1\n\n|\n'],
  ['opens a pair of brackets', 'javascript', '  if (x) {|}', '  if (x) {\n    |\n  }'],
])('a line break %s', (description, language, markedText, expected) => {
  expect(typeText(markedText, '\n', language)).toBe(expected);
});

test.each([
  ['a smart quote', 'print(|)', '“', 'print("|)'],
  ['code pasted from a document', '|', 'a\u00a0= ‘b’\r\n', "a = 'b'\n|"],
])('%s becomes plain', (description, markedText, insertedText, expected) => {
  expect(typeText(markedText, insertedText)).toBe(expected);
});

test('a curly quote inside pasted code with straight quotes is kept', () => {
  expect(typeText('|', "print('it’s')")).toBe("print('it’s')");
});

test('typing leaves an existing curly quote alone', () => {
  expect(typeText("'it’s'|", ')')).toBe("'it’s')");
});

test('a smart dash becomes the two hyphens that were typed', () => {
  expect(formatEdit(undoSmartPunctuation('i-;', 'i—;'))).toBe('i--|;');
});

test.each([
  ['|', '    |'],
  ['a\nb|c', 'a\n    b|c'],
  ['|a\nb\n|c', '    a\n    b\n|c'],
])('indentLines turns %j into %j', (markedText, expected) => {
  expect(formatEdit(indentLines(parseState(markedText)))).toBe(expected);
});

test.each([
  ['      a|', '  a|'],
  ['a\n |   b', 'a\n|b'],
  ['|\ta\n  b|', 'a\nb|'],
  ['a|', 'a|'],
])('outdentLines turns %j into %j', (markedText, expected) => {
  expect(formatEdit(outdentLines(parseState(markedText)))).toBe(expected);
});
