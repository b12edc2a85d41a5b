// A code block is laid out in these units, and then scaled to its bounds.
import { describeOutcome, isRunStale } from './codeRuns';
import { highlightCode } from './highlightCode';
import { LANGUAGES } from './languages';
import { layOutListing } from './layOutListing';
import { buildRectanglePath } from '../geometry/pathData';

export const MAX_SOURCE_LINE_COUNT = 30;
const MAX_OUTPUT_LINE_COUNT = 6;
const MIN_WIDTH = 240;
const PADDING = 14;
const HEADING_HEIGHT = 34;
const CORNER_RADIUS = 14;

function layOutSource({ source, language }, measureText) {
  return {
    heading: LANGUAGES[language].name,
    headingColor: 'secondaryText',
    listing: layOutListing(highlightCode(source, language), MAX_SOURCE_LINE_COUNT, measureText),
  };
}

function layOutOutput(block, measureText) {
  const { stdout, stderr } = block.lastRun;
  const isStale = isRunStale(block.lastRun, block);
  const outcome = describeOutcome(block.lastRun);
  const getColor = (color) => (isStale ? 'secondaryText' : color);
  const spans = [
    { text: stdout && `${stdout.trimEnd()}\n`, color: getColor('text') },
    { text: stderr, color: getColor('danger') },
  ];
  return {
    heading: isStale ? 'Output is out of date' : outcome.label,
    headingColor: getColor(outcome.color),
    listing: layOutListing(spans, MAX_OUTPUT_LINE_COUNT, measureText),
  };
}

function getSectionHeight({ listing }) {
  return HEADING_HEIGHT + (listing.h > 0 ? listing.h + PADDING : 0);
}

function getSectionCommands({ heading, headingColor, listing }, top, colors) {
  return [
    {
      kind: 'text',
      text: heading,
      x: PADDING,
      y: top,
      width: MIN_WIDTH - 2 * PADDING,
      font: 'semibold',
      fontSize: 12,
      lineHeight: HEADING_HEIGHT,
      color: colors[headingColor],
    },
    {
      kind: 'group',
      matrix: [1, 0, 0, 1, PADDING, top + HEADING_HEIGHT],
      commands: listing.getCommands(colors),
    },
  ];
}

/** Returns `{w, h, getCommands(colors)}` for a card with the start of the source above the start of its output. */
export function layOutCodeBlock(block, measureText) {
  const source = layOutSource(block, measureText);
  const output = block.lastRun ? layOutOutput(block, measureText) : null;
  const outputTop = getSectionHeight(source);
  const w = Math.max(MIN_WIDTH, Math.max(source.listing.w, output?.listing.w ?? 0) + 2 * PADDING);
  const h = outputTop + (output ? getSectionHeight(output) : 0);

  function getCommands(colors) {
    const path = buildRectanglePath({ x: 0, y: 0, w, h }, CORNER_RADIUS);
    const divider = { kind: 'path', path: `M0 ${outputTop}H${w}`, stroke: colors.border };
    return [
      { kind: 'path', path, fill: colors.surfaceRaised, stroke: colors.border },
      ...getSectionCommands(source, 0, colors),
      ...(output ? [divider, ...getSectionCommands(output, outputTop, colors)] : []),
    ];
  }

  return { w, h, getCommands };
}
