import { createRowLayout } from './createRowLayout';
import { PAPER_SIZES } from '../../../model/export/pageLayouts';
import { PRINT_COLORS } from '../../../theme/printColors';
import { createTimeSlicer } from '../../../utils/createTimeSlicer';

const MARGIN = 52;
const BLOCK_GAP = 8;
const SECTION_GAP = 18;
/** The space that must remain under a row with `keepsWithNext`. */
const MIN_FOLLOWING_HEIGHT = 56;
/** A section that is longer than a page starts on the next one only with less space than this left. */
const MIN_SECTION_HEIGHT = 160;
const FOOTER_STYLE = { kind: 'text', x: 0, align: 'center', fontSize: 8, color: PRINT_COLORS.secondaryText };

/** Flows text blocks and rows (see `Row`) over as many `PrintPage`s as they need, under the heading `title`. */
export function createAppendix({ renderer, options }, title) {
  const size = PAPER_SIZES[options.canvasLayout] ?? PAPER_SIZES.a4;
  const columnWidth = size.w - 2 * MARGIN;
  const generateRows = createRowLayout({ fontProvider: renderer.fontProvider, columnWidth });
  const yieldIfDue = createTimeSlicer();
  const pages = [];
  let y = size.h;
  let isKeptWithPrevious = false;

  function ensureSpace(height) {
    if (y + height <= size.h - MARGIN) return;
    const footer = {
      ...FOOTER_STYLE,
      text: `${title} · ${pages.length + 1}`,
      y: size.h - MARGIN * 0.7,
      width: size.w,
    };
    pages.push({ size, commands: [footer], links: [], title: pages.length === 0 ? title : undefined });
    y = MARGIN;
  }

  function addRow({ height, commands, url, keepsWithNext = false }) {
    const reservedHeight = keepsWithNext && !isKeptWithPrevious ? MIN_FOLLOWING_HEIGHT : 0;
    ensureSpace(height + reservedHeight);
    const page = pages.at(-1);
    page.commands.push({ kind: 'group', matrix: [1, 0, 0, 1, MARGIN, y], commands });
    if (url)
      page.links.push({ bounds: { x: MARGIN, y, w: columnWidth, h: height }, target: { kind: 'url', url } });
    y += height;
    isKeptWithPrevious = keepsWithNext;
  }

  async function layOutBlocks(blocks) {
    const rowGroups = [];
    for (const block of blocks) {
      const rows = [];
      for (const row of generateRows(block)) {
        rows.push(row);
        await yieldIfDue();
      }
      rowGroups.push(rows);
    }
    return rowGroups;
  }

  function addRowGroup(rows) {
    rows.forEach(addRow);
    y += BLOCK_GAP;
  }

  /** Starts a new page for a section that would then not be split. */
  function ensureSectionSpace(rowGroups) {
    const height = rowGroups.flat().reduce((sum, row) => sum + row.height, rowGroups.length * BLOCK_GAP);
    ensureSpace(height <= size.h - 2 * MARGIN ? height : MIN_SECTION_HEIGHT);
  }

  return {
    /** Empty until a section is added. */
    pages,
    columnWidth,
    addRow,

    async addSection(blocks) {
      const rowGroups = await layOutBlocks(blocks);
      const isFirstSection = pages.length === 0;
      if (isFirstSection) addRowGroup(generateRows({ kind: 'heading', level: 1, text: title }));
      y += SECTION_GAP;
      if (!isFirstSection) ensureSectionSpace(rowGroups);
      rowGroups.forEach(addRowGroup);
    },
  };
}
