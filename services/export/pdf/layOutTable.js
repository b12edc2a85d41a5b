import { buildRectanglePath } from '../../../model/geometry/pathData';
import { typesetLatex } from '../../../model/math/latex/typesetLatex';
import { PRINT_COLORS } from '../../../theme/printColors';

const FONT_SIZE = 12;
const ROW_HEIGHT = 28;
const CELL_PADDING = 6;
const CORNER_RADIUS = 6;
const RULE = { kind: 'path', stroke: PRINT_COLORS.border, strokeWidth: 0.75 };

function typesetColumn(cells) {
  const formulas = cells.map(({ latex }) => typesetLatex(latex, false));
  const contentWidth = Math.max(1, ...formulas.map(({ width = 0 }) => width)) * FONT_SIZE;
  return { formulas, width: contentWidth + 2 * CELL_PADDING };
}

function getColumnCommands(formulas, centerX) {
  return formulas.flatMap((formula, rowIndex) => {
    if (formula.error) return [];
    const x = centerX - (formula.width * FONT_SIZE) / 2;
    const y = (rowIndex + 0.5) * ROW_HEIGHT - (formula.height * FONT_SIZE) / 2;
    return formula.getCommand({ x, y, fontSize: FONT_SIZE, color: PRINT_COLORS.text });
  });
}

/** Returns a table block as one `Row`, spread or shrunk to `columnWidth`. Its first column holds the headings. */
export function layOutTable(block, columnWidth) {
  const columns = block.columns.map(typesetColumn);
  const naturalWidth = columns.reduce((sum, { width }) => sum + width, 0);
  const size = { w: Math.max(columnWidth, naturalWidth), h: block.columns[0].length * ROW_HEIGHT };
  const extraWidth = (size.w - naturalWidth) / columns.length;
  const commands = [
    { ...RULE, path: buildRectanglePath({ x: 0, y: 0, ...size }, CORNER_RADIUS) },
    { ...RULE, path: `M${columns[0].width + extraWidth} 0v${size.h}` },
  ];
  for (let y = ROW_HEIGHT; y < size.h; y += ROW_HEIGHT) commands.push({ ...RULE, path: `M0 ${y}h${size.w}` });

  let x = 0;
  for (const { formulas, width } of columns) {
    commands.push(...getColumnCommands(formulas, x + (width + extraWidth) / 2));
    x += width + extraWidth;
  }
  const scale = columnWidth / size.w;
  return {
    height: size.h * scale,
    commands: [{ kind: 'group', matrix: [scale, 0, 0, scale, 0, 0], commands }],
  };
}
