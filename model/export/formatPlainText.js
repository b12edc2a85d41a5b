import { collapseWhitespace, listPaddedRows, prefixLines } from './textLines';

const UNDERLINES_BY_LEVEL = { 1: '=', 2: '-' };

function formatHeading({ text, level }) {
  const title = collapseWhitespace(text);
  return `${title}\n${UNDERLINES_BY_LEVEL[level].repeat([...title].length)}`;
}

function formatEntry({ label, text, url }) {
  return ['•', label && `${label}:`, text, url && `(${url})`].filter(Boolean).join(' ');
}

function formatTable({ columns }) {
  const rows = listPaddedRows(columns.map((cells) => cells.map(({ text }) => text)));
  return rows.map((cells) => cells.join('  ').trimEnd()).join('\n');
}

const FORMATTERS_BY_KIND = {
  heading: formatHeading,
  paragraph: ({ text }) => text.trim(),
  label: ({ text }) => text,
  note: ({ text }) => `[${text}]`,
  quote: ({ text, source }) => `“${text.trim()}”\n— ${source}`,
  code: ({ text }) => prefixLines(text.trimEnd(), '    '),
  math: ({ text }) => text.trim(),
  table: formatTable,
  list: ({ entries }) => entries.map(formatEntry).join('\n'),
};

/** Returns `blocks` (see `TextBlock`) as a plain text document. */
export function formatPlainText(blocks) {
  return `${blocks.map((block) => FORMATTERS_BY_KIND[block.kind](block)).join('\n\n')}\n`;
}
