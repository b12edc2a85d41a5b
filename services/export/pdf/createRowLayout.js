import { layOutTable } from './layOutTable';
import { isWebUrl } from '../../../model/export/textLines';
import { buildRectanglePath } from '../../../model/geometry/pathData';
import { typesetFormula } from '../../../model/math/latex/typesetLatex';
import { PRINT_COLORS } from '../../../theme/printColors';
import { layoutTextLines } from '../../rendering/layoutParagraph';

/**
 * A strip of an appendix page that a page break cannot split. Its commands start at the origin.
 *
 * @typedef {{height: number, commands: DrawCommand[], url?: string, keepsWithNext?: boolean}} Row
 */

const BODY_STYLE = { font: 'regular', fontSize: 11, lineHeight: 16, color: PRINT_COLORS.text };
const STYLES = {
  title: { ...BODY_STYLE, font: 'bold', fontSize: 22, lineHeight: 30 },
  heading: { ...BODY_STYLE, font: 'bold', fontSize: 14, lineHeight: 20 },
  label: { ...BODY_STYLE, font: 'semibold' },
  note: { ...BODY_STYLE, color: PRINT_COLORS.secondaryText },
  link: { ...BODY_STYLE, color: PRINT_COLORS.linkText },
  code: { ...BODY_STYLE, font: 'monospace', fontSize: 9, lineHeight: 14 },
};
const INDENT = 12;
const MAX_LABEL_WIDTH = 112;
const LABEL_GAP = 18;
const ENTRY_GAP = 9;
const FORMULA = { fontSize: 15, maxHeight: 400 };

function keepWithNext(rows) {
  return rows.map((row) => ({ ...row, keepsWithNext: true }));
}

function getRuleCommand(bounds) {
  return { kind: 'path', path: buildRectanglePath(bounds), fill: PRINT_COLORS.border };
}

/** Returns `generateRows(block)`, which yields the `Row`s of a `TextBlock` in a column of `columnWidth`. */
export function createRowLayout({ fontProvider, columnWidth }) {
  function layOutText(text, style, { x = 0, width = columnWidth - x } = {}) {
    const command = { kind: 'text', ...style, text, x, y: 0, width };
    // One more point keeps a line that filled `width` exactly from wrapping again.
    return layoutTextLines(command, fontProvider).lines.map((line) => ({
      height: style.lineHeight,
      commands: [{ ...command, text: line.text, width: width + 1 }],
    }));
  }

  function layOutIndentedText(text, style) {
    return layOutText(text, style, { x: INDENT }).map(({ height, commands }) => ({
      height,
      commands: [getRuleCommand({ x: 0, y: 0, w: 2, h: height }), ...commands],
    }));
  }

  function layOutFormula({ text }) {
    const formula = typesetFormula(text);
    if (formula.error) return layOutText(text, STYLES.code);
    const fontSize = Math.min(
      FORMULA.fontSize,
      columnWidth / formula.width,
      FORMULA.maxHeight / formula.height,
    );
    const command = formula.getCommand({ x: 0, y: 0, fontSize, color: PRINT_COLORS.text });
    return keepWithNext([{ height: formula.height * fontSize, commands: [command] }]);
  }

  /** Returns the width of the longest label, with room for a shorter one that has wider letters. */
  function measureLabels(entries) {
    const text = entries.reduce(
      (longest, { label = '' }) => (label.length > longest.length ? label : longest),
      '',
    );
    const { lines } = layoutTextLines({ ...STYLES.note, text, width: columnWidth }, fontProvider);
    return Math.min(MAX_LABEL_WIDTH, (lines[0]?.width ?? 0) + INDENT);
  }

  function* generateListRows({ entries }) {
    const labelWidth = measureLabels(entries);
    for (const { label = '', text, url } of entries) {
      const isLink = isWebUrl(url);
      const columns = [
        layOutText(label, STYLES.note, { width: labelWidth }),
        layOutText(text, isLink ? STYLES.link : BODY_STYLE, { x: label ? labelWidth + LABEL_GAP : 0 }),
      ];
      const divider = getRuleCommand({ x: 0, y: ENTRY_GAP / 2, w: columnWidth, h: 0.5 });
      yield { height: ENTRY_GAP, commands: [divider], keepsWithNext: true };
      for (let index = 0; columns.some((rows) => index < rows.length); index += 1) {
        const commands = columns.flatMap((rows) => rows[index]?.commands ?? []);
        yield { height: BODY_STYLE.lineHeight, commands, url: isLink ? url : undefined };
      }
    }
  }

  const layoutsByKind = {
    heading: ({ text, level }) => keepWithNext(layOutText(text, level === 1 ? STYLES.title : STYLES.heading)),
    label: ({ text }) => keepWithNext(layOutText(text, STYLES.label)),
    paragraph: ({ text }) => layOutText(text.trim(), BODY_STYLE),
    note: ({ text }) => layOutText(text, STYLES.note),
    quote: ({ text, source }) => [
      ...layOutIndentedText(text, BODY_STYLE),
      ...layOutIndentedText(source, STYLES.note),
    ],
    code: ({ text }) => layOutIndentedText(text.trimEnd().replaceAll('\t', '    '), STYLES.code),
    math: layOutFormula,
    table: (block) => [layOutTable(block, columnWidth)],
    list: generateListRows,
  };

  return (block) => layoutsByKind[block.kind](block);
}
