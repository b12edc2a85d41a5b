// Lays colored spans out as lines of monospace text, from the origin.
import { formatCount } from '../../utils/formatting';

const TEXT_STYLE = { kind: 'text', font: 'monospace', fontSize: 13, lineHeight: 19, align: 'left' };
const CHARACTER_WIDTH = 0.6 * TEXT_STYLE.fontSize;
const MAX_COLUMN_COUNT = 64;
const TAB_SPACES = '    ';
const ASCII_PATTERN = /^[ -~]*$/;
/** The font would join these characters into ligatures, and show `!=` as a crossed equals sign. */
const LIGATURE_PATTERN = /([<>=])/;

/** Returns whether a listing of at most `maxLineCount` lines leaves out part of `text`. */
export function isListingPartial(text, maxLineCount) {
  const lines = text.trimEnd().replaceAll('\t', TAB_SPACES).split('\n');
  return lines.length > maxLineCount || lines.some((line) => [...line].length > MAX_COLUMN_COUNT);
}

function splitIntoLines(spans) {
  const lines = [[]];
  for (const { text, color } of spans) {
    text.split('\n').forEach((part, index) => {
      if (index > 0) lines.push([]);
      lines.at(-1).push({ text: part.replaceAll('\t', TAB_SPACES).replace(/\p{Cc}/gu, ''), color });
    });
  }
  return lines.slice(0, lines.findLastIndex((line) => line.some(({ text }) => text.trim())) + 1);
}

function truncateLine(spans) {
  const keptSpans = [];
  let freeColumnCount = MAX_COLUMN_COUNT;
  for (const { text, color } of spans) {
    const characters = [...text];
    keptSpans.push({ text: characters.slice(0, freeColumnCount).join(''), color });
    freeColumnCount -= characters.length;
    if (freeColumnCount < 0) return [...keptSpans, { text: '…', color: 'secondaryText' }];
  }
  return keptSpans;
}

/** Other scripts come from fallback fonts, which are not monospace. `measureText` ignores trailing spaces. */
function measureWidth(text, measureText) {
  if (ASCII_PATTERN.test(text)) return text.length * CHARACTER_WIDTH;
  const { width } = measureText({ ...TEXT_STYLE, text, width: 4 * text.length * CHARACTER_WIDTH });
  return width + (text.length - text.trimEnd().length) * CHARACTER_WIDTH;
}

function layOutLine(spans, y, measureText) {
  const segments = [];
  let x = 0;
  for (const span of truncateLine(spans)) {
    for (const text of span.text.split(LIGATURE_PATTERN)) {
      const width = measureWidth(text, measureText);
      if (text.trim()) segments.push({ text, color: span.color, x, y, width });
      x += width;
    }
  }
  return segments;
}

/** Returns `{w, h, getCommands(colors)}` for the first `maxLineCount` lines of `spans` (see `highlightCode`). */
export function layOutListing(spans, maxLineCount, measureText) {
  const allLines = splitIntoLines(spans);
  const lines = allLines.slice(0, maxLineCount);
  const hiddenCount = allLines.length - lines.length;
  if (hiddenCount > 0)
    lines.push([{ text: `… ${formatCount(hiddenCount, 'more line')}`, color: 'secondaryText' }]);
  const segments = lines.flatMap((line, index) =>
    layOutLine(line, index * TEXT_STYLE.lineHeight, measureText),
  );
  return {
    w: Math.max(0, ...segments.map(({ x, width }) => x + width)),
    h: lines.length * TEXT_STYLE.lineHeight,
    getCommands: (colors) =>
      segments.map((segment) => ({
        ...TEXT_STYLE,
        ...segment,
        // The extra column keeps rounding from wrapping the last character.
        width: segment.width + CHARACTER_WIDTH,
        color: colors[segment.color],
      })),
  };
}
