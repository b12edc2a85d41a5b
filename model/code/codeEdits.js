// Edits of source text. A selection is `{start, end}`, and an edit is `{text, cursorIndex?}`.
import { LANGUAGES } from './languages';

const CLOSING_BRACKETS = { '(': ')', '[': ']', '{': '}' };

function getLineStart(text, index) {
  return text.slice(0, index).lastIndexOf('\n') + 1;
}

/** Returns the unchanged `head` and `tail` of two texts, and what was `removed` and `inserted` between them. */
function diffTexts(previous, next) {
  const maxLength = Math.min(previous.length, next.length);
  let headLength = 0;
  while (headLength < maxLength && previous[headLength] === next[headLength]) headLength += 1;
  let tailLength = 0;
  while (headLength + tailLength < maxLength && previous.at(-1 - tailLength) === next.at(-1 - tailLength))
    tailLength += 1;
  return {
    head: next.slice(0, headLength),
    removed: previous.slice(headLength, previous.length - tailLength),
    inserted: next.slice(headLength, next.length - tailLength),
    tail: next.slice(next.length - tailLength),
  };
}

/**
 * Undoes the typography of a keyboard or a typeset document. React Native cannot turn off iOS's smart punctuation.
 * Pasted text that has straight quotes was not typeset, so its curly ones are meant.
 */
function restorePunctuation({ removed, inserted }) {
  if (removed === '-' && inserted === '—') return '--';
  if (removed === '..' && inserted === '…') return '...';
  const text = inserted.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
  return /['"]/.test(text) ? text : text.replace(/[‘’‚]/g, "'").replace(/[“”„«»]/g, '"');
}

/** Returns the edit that turns `text` into `typedText`, with plain punctuation in the part that changed. */
export function undoSmartPunctuation(text, typedText) {
  const difference = diffTexts(text, typedText);
  const newHead = difference.head + restorePunctuation(difference);
  const newText = newHead + difference.tail;
  return { text: newText, cursorIndex: newText === typedText ? undefined : newHead.length };
}

/** Keeps the line's indentation, one level deeper after a block opener. A closing bracket gets its own line. */
function breakLine(head, tail, language) {
  const { indentation, blockOpeners } = LANGUAGES[language];
  const line = head.slice(getLineStart(head, head.length));
  const [lineIndentation] = line.match(/^[ \t]*/);
  const lastCharacter = line.trimEnd().at(-1);
  const opensBlock = [...blockOpeners].includes(lastCharacter);
  const closesBlock = lastCharacter in CLOSING_BRACKETS && tail.startsWith(CLOSING_BRACKETS[lastCharacter]);
  const newHead = `${head}\n${lineIndentation}${opensBlock ? indentation : ''}`;
  return { text: newHead + (closesBlock ? `\n${lineIndentation}` : '') + tail, cursorIndex: newHead.length };
}

/** Returns the edit to make when typing or pasting at `selection` has turned `text` into `typedText`. */
export function applyTyping({ text, selection, language }, typedText) {
  const [textBefore, textAfter] = [text.slice(0, selection.start), text.slice(selection.end)];
  if (typedText === `${textBefore}\n${textAfter}`) return breakLine(textBefore, textAfter, language);
  return undoSmartPunctuation(text, typedText);
}

function replaceInSelectedLines({ text, selection: { start, end } }, pattern, replacement) {
  const lineStart = getLineStart(text, start);
  // A selection that ends just after a line break does not include the next line.
  const lineEnd = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
  const newText =
    text.slice(0, lineStart) +
    text.slice(lineStart, lineEnd).replace(pattern, replacement) +
    text.slice(lineEnd);
  return { text: newText, cursorIndex: Math.max(lineStart, end + newText.length - text.length) };
}

export function indentLines(state) {
  return replaceInSelectedLines(state, /^/gm, LANGUAGES[state.language].indentation);
}

export function outdentLines(state) {
  const { length } = LANGUAGES[state.language].indentation;
  return replaceInSelectedLines(state, new RegExp(`^(\\t| {1,${length}})`, 'gm'), '');
}
