// A markdown-it plugin that reads LaTeX as `math_inline` and `math_display` tokens.
import { typesetLatex } from '../../model/math/latex/typesetLatex';

/** Inline math cannot wrap, so a wider formula gets its own scrolling line. */
export const MAX_INLINE_WIDTH_EM = 15;

const MATH_SYNTAXES = [
  { isDisplay: true, pattern: /\$\$([\s\S]+?)\$\$[.,]?/y },
  { isDisplay: true, pattern: /\\\[([\s\S]+?)\\\][.,]?/y },
  { isDisplay: false, pattern: /\\\(([\s\S]+?)\\\)/y },
  // Pandoc's rule, which leaves prices as text: no space inside either delimiter, and no digit after the last.
  { isDisplay: false, pattern: /\$(?!\s)((?:\\.|[^$\\])*(?:\\.|[^$\\\s]))\$(?!\d)/y },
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

export function mathPlugin(parser) {
  parser.inline.ruler.before('escape', 'math', readMath);
  parser.block.ruler.after('fence', 'math_lines', readMathLines, { alt: ['paragraph'] });
}
