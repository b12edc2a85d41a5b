/** Markdown's delimiter of a centered column has three characters. */
const MIN_COLUMN_WIDTH = 3;

export function splitLines(text) {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

export function prefixLines(text, prefix) {
  return splitLines(text)
    .map((line) => (line ? prefix + line : prefix.trimEnd()))
    .join('\n');
}

/** Returns the rows of a table whose `columns` hold strings, with each cell padded to its column's width. */
export function listPaddedRows(columns) {
  const widths = columns.map((cells) => Math.max(MIN_COLUMN_WIDTH, ...cells.map((cell) => cell.length)));
  return columns[0].map((_, rowIndex) =>
    columns.map((cells, index) => cells[rowIndex].padEnd(widths[index])),
  );
}

/** Returns whether `url` may become a link: http(s), with nothing that could end the link early. */
export function isWebUrl(url = '') {
  return /^https?:\/\/[^\s<>\\]+$/i.test(url);
}
