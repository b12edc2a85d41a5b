// A markdown-it plugin that reads LaTeX as `math_inline` and `math_display` tokens.
import { typesetLatex } from '../../model/math/latex/typesetLatex';

/** Inline math cannot wrap, so a wider formula gets its own scrolling line. */
export const MAX_INLINE_WIDTH_EM = 15;

/** Pandoc's rule, which leaves prices as text: no space inside either delimiter, and no digit after the last. */
const DOLLAR_MATH_PATTERN = /\$(?!\s)((?:\\.|[^$\\])*(?:\\.|[^$\\\s]))\$(?!\d)/y;
const PARENTHESIS_MATH_PATTERN = /\\\(([\s\S]+?)\\\)/y;
const INLINE_MATH_PATTERN = new RegExp(
  `${DOLLAR_MATH_PATTERN.source}|${PARENTHESIS_MATH_PATTERN.source}`,
  'g',
);
/** Matches a fenced code block, or else captures the rows of a table. */
const TABLE_PATTERN = /^```[\s\S]*?^```|^( *\|.*(?:\n *\|.*)+)/gm;

const MATH_SYNTAXES = [
  { isDisplay: true, pattern: /\$\$([\s\S]+?)\$\$[.,]?/y },
  { isDisplay: true, pattern: /\\\[([\s\S]+?)\\\][.,]?/y },
  { isDisplay: false, pattern: PARENTHESIS_MATH_PATTERN },
  { isDisplay: false, pattern: DOLLAR_MATH_PATTERN },
];
const DISPLAY_DELIMITERS = [
  { opening: '$$', closing: '$$' },
  { opening: '\\[', closing: '\\]' },
];

function readMath(state, isSilent) {
  for (const { isDisplay, pattern } of MATH_SYNTAXES) {
    pattern.lastIndex = state.pos;
    const match = pattern.exec(state.src);
    if (!match || pattern.lastIndex > state.posMax) continue;
    if (!isSilent) {
      const content = match[1].trim();
      // A block cannot be nested in emphasis or a link.
      const isBlock =
        state.level === 0 && (isDisplay || typesetLatex(content, false).width > MAX_INLINE_WIDTH_EM);
      Object.assign(state.push(isBlock ? 'math_display' : 'math_inline', 'math', 0), {
        content,
        block: isBlock,
      });
    }
    state.pos += match[0].length;
    return true;
  }
  return false;
}

/** Reads multi-line display math as one paragraph, so that a line such as "- 3x" starts no list. */
function readMathLines(state, startLine, endLine, isSilent) {
  const getLine = (line) => state.getLines(line, line + 1, state.blkIndent, false).trim();
  const delimiters = DISPLAY_DELIMITERS.find(({ opening }) => getLine(startLine).startsWith(opening));
  if (!delimiters || getLine(startLine).includes(delimiters.closing, delimiters.opening.length)) return false;

  let lastLine = startLine + 1;
  while (lastLine < endLine && !getLine(lastLine).includes(delimiters.closing)) lastLine += 1;
  if (lastLine === endLine) return false;
  if (isSilent) return true;

  const content = state.getLines(startLine, lastLine + 1, state.blkIndent, false).trim();
  state.push('paragraph_open', 'p', 1);
  Object.assign(state.push('inline', '', 0), { content, children: [] });
  state.push('paragraph_close', 'p', -1);
  state.line = lastLine + 1;
  return true;
}

const countCells = (row) => row.trim().replace(/\|$/, '').split('|').length;
const replaceBars = (math) => math.replace(/\\?\|/g, (bar) => (bar === '|' ? '\\vert{}' : bar));

/** Only a row with more cells than the delimiter row changes, because two dollar signs may be in two cells. */
function replaceBarsInRows(table) {
  const rows = table.split('\n');
  return rows
    .map((row) =>
      countCells(row) > countCells(rows[1]) ? row.replace(INLINE_MATH_PATTERN, replaceBars) : row,
    )
    .join('\n');
}

/** A table splits its rows at each bar before math is read, which would cut `$|x|$` into cells. */
function replaceBarsInTableMath(state) {
  state.src = state.src.replace(TABLE_PATTERN, (match, table) => (table ? replaceBarsInRows(table) : match));
}

export function mathPlugin(parser) {
  parser.core.ruler.before('block', 'table_math', replaceBarsInTableMath);
  parser.inline.ruler.before('escape', 'math', readMath);
  parser.block.ruler.after('fence', 'math_lines', readMathLines, { alt: ['paragraph'] });
}
