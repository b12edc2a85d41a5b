import { collapseWhitespace, isWebUrl, listPaddedRows, prefixLines, splitLines } from './textLines';
import { toPortableLatex } from '../math/latex/normalizeLatex';

const INLINE_MARKUP_PATTERN = /[\\`*_[\]<>#|~$]|&(?=#?\w+;)/g;
/** What a reader without maths support would take for HTML, a link, code or a new block. */
const MARKUP_IN_LATEX_PATTERN = /[$`\n\r]|<[a-z/!?]|\]\(/i;
const HARD_LINE_BREAK = '  \n';
const NO_BREAK_SPACE = '\u00a0';

const escapeMarkup = (text) => text.replace(INLINE_MARKUP_PATTERN, '\\$&');

/** Escapes only what would be read as markup, so that the file stays legible as plain text. */
function escapeLine(line) {
  return line
    .trimEnd()
    .replace(INLINE_MARKUP_PATTERN, '\\$&')
    .replace(/^[-+=:]/, '\\$&')
    .replace(/^(\d+)([.)](?:\s|$))/, '$1\\$2')
    .replace(/^\s+/, (indentation) => NO_BREAK_SPACE.repeat(indentation.length));
}

function escapeInline(text) {
  return escapeLine(collapseWhitespace(text));
}

function escapeParagraphs(text) {
  const paragraphs = splitLines(text.trim())
    .map(escapeLine)
    .join('\n')
    .split(/\n{2,}/);
  return paragraphs.map((paragraph) => paragraph.replaceAll('\n', HARD_LINE_BREAK)).join('\n\n');
}

function formatCode({ text, language = '' }) {
  let fence = '```';
  while (text.includes(fence)) fence += '`';
  return `${fence}${language.replace(/[^\w+#-]/g, '')}\n${text.trimEnd()}\n${fence}`;
}

function formatMath({ text }) {
  const latex = toPortableLatex(text);
  return MARKUP_IN_LATEX_PATTERN.test(latex) ? formatCode({ text: latex, language: 'math' }) : `$$${latex}$$`;
}

function formatInlineMath(latex, fallbackText) {
  return latex && !MARKUP_IN_LATEX_PATTERN.test(latex) ? `$${latex.trim()}$` : escapeInline(fallbackText);
}

/** Escapes `text` except for its `$…$` spans, which are the odd-indexed parts. */
function formatTextWithMath(text) {
  const parts = collapseWhitespace(text).split(/\$([^$]+)\$/);
  return parts
    .map((part, index) => (index % 2 === 1 ? formatInlineMath(part, part) : escapeMarkup(part)))
    .join('');
}

function formatEntryValue({ text, latex, url, hasInlineMath }) {
  if (isWebUrl(url)) return `[${escapeInline(text)}](<${url}>)`;
  if (hasInlineMath) return formatTextWithMath(text);
  const isProse = latex?.startsWith('\\text{');
  return isProse ? escapeInline(text) : formatInlineMath(latex, text);
}

function formatEntry(entry) {
  const label = entry.label ? `**${escapeInline(entry.label)}:** ` : '';
  return `- ${label}${formatEntryValue(entry)}`;
}

function formatTable({ columns }) {
  const [header, ...rows] = listPaddedRows(
    columns.map((cells) => cells.map(({ text }) => escapeMarkup(collapseWhitespace(text)))),
  );
  const delimiters = header.map((cell) => `:${'-'.repeat(cell.length - 2)}:`);
  return [header, delimiters, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

const FORMATTERS_BY_KIND = {
  heading: ({ text, level }) => `${'#'.repeat(level)} ${escapeInline(text)}`,
  paragraph: ({ text }) => escapeParagraphs(text),
  label: ({ text }) => `**${escapeInline(text)}**`,
  note: ({ text }) => `*${escapeInline(text)}*`,
  quote: ({ text, source }) => prefixLines(`${escapeParagraphs(text)}\n\n— ${escapeInline(source)}`, '> '),
  code: formatCode,
  math: formatMath,
  table: formatTable,
  list: ({ entries }) => entries.map(formatEntry).join('\n'),
};

/** Returns `blocks` (see `TextBlock`) as a CommonMark document with GitHub's tables. */
export function formatMarkdown(blocks) {
  return `${blocks.map((block) => FORMATTERS_BY_KIND[block.kind](block)).join('\n\n')}\n`;
}
