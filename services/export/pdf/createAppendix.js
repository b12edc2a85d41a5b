import { createRowLayout } from './createRowLayout';
import { PAPER_SIZES } from '../../../model/export/pageLayouts';
import { createTimeSlicer } from '../../../utils/createTimeSlicer';

const MARGIN = 52;
const BLOCK_GAP = 8;
const SECTION_GAP = 18;
/** The space that must remain under a row with `keepsWithNext`. */
const MIN_FOLLOWING_HEIGHT = 56;
/** With less space than this left on a page, a section starts on the next. */
const MIN_SECTION_HEIGHT = 160;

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
    pages.push({ size, commands: [], links: [], title: pages.length === 0 ? title : undefined });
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

  async function addBlock(block) {
    for (const row of generateRows(block)) {
      addRow(row);
      await yieldIfDue();
    }
    y += BLOCK_GAP;
  }

  return {
    /** Empty until a section is added. */
    pages,
    columnWidth,
    addRow,

    async addSection(blocks) {
      if (pages.length === 0) await addBlock({ kind: 'heading', level: 1, text: title });
      y += SECTION_GAP;
      ensureSpace(MIN_SECTION_HEIGHT);
      for (const block of blocks) await addBlock(block);
    },
  };
}
