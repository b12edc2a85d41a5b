/** A shorter line is taken for a heading, a list entry or a table cell. */
const MIN_WRAPPED_LINE_LENGTH = 30;
/** Matches a line that starts with a lower-case word, but not with a list marker ("a)") or an equation ("x ="). */
const CONTINUATION_PATTERN = /^\p{Ll}(?![\p{Ll}\d]{0,2}\)|\.|\S*\s*=)/u;

/** Rejoins the lines of recognized `text` that the page's width broke in mid-sentence or mid-word. */
export function joinWrappedLines(text) {
  const lines = text.split('\n');
  return lines.reduce((joinedText, line, index) => {
    const previousLine = lines[index - 1];
    const isWrapped = previousLine.length >= MIN_WRAPPED_LINE_LENGTH && CONTINUATION_PATTERN.test(line);
    if (!isWrapped) return `${joinedText}\n${line}`;
    return /\p{Ll}-$/u.test(previousLine) ? joinedText.slice(0, -1) + line : `${joinedText} ${line}`;
  });
}
