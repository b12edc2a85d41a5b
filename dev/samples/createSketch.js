import hersheyFonts from 'hersheytext/hersheytext.min.json';

import { measureFormulaBlock } from '../../model/items/formulaBlock';
import { createItem } from '../../model/items/items';
import { createStrokeGeometry } from '../../model/items/stroke';

// Single-line letter shapes from the Hershey fonts (A. V. Hershey, U.S. National Bureau of Standards).
const GLYPHS = hersheyFonts.futural.chars;
const FIRST_GLYPH_CODE = 33;
const GLYPH_HEIGHT = 22;
const SPACE_WIDTH = 11;
const SLANT = 0.2;
const SAMPLE_SPACING = 9;

function parseGlyph({ d }) {
  return d
    .split('M')
    .filter(Boolean)
    .map((line) => line.match(/-?\d+,-?\d+/g).map((pair) => pair.split(',').map(Number)));
}

/** Returns `positions` with points added along long edges, each displaced a little as by a hand. */
function addHandMovement(positions) {
  const samples = positions.flatMap(([x, y], index) => {
    const [nextX, nextY] = positions[index + 1] ?? [x, y];
    const sampleCount = Math.max(1, Math.round(Math.hypot(nextX - x, nextY - y) / SAMPLE_SPACING));
    return Array.from({ length: sampleCount }, (_, step) => [
      x + ((nextX - x) * step) / sampleCount,
      y + ((nextY - y) * step) / sampleCount,
    ]);
  });
  return samples.map(([x, y], index) => [
    x + 0.9 * Math.sin(y / 31 + x / 90),
    y + 1.1 * Math.sin(x / 43 + y / 17),
    0.52 + 0.14 * Math.sin(index / 3),
    index * 8,
  ]);
}

/** Draws sample ink on `surface`. Each drawing method takes a last argument of `{tool, color, width}`. */
export function createSketch(surface) {
  const items = [];

  function addItem(fields) {
    items.push(createItem(fields, surface, items.length));
    return items.at(-1);
  }

  function drawLine(positions, { tool = 'pen', color = 'black', width = 2.6 } = {}) {
    addItem({
      type: 'stroke',
      tool,
      color,
      createdAt: 0,
      ...createStrokeGeometry(addHandMovement(positions), width),
    });
  }

  function drawBox({ x, y, w, h }, style) {
    drawLine(
      [
        [x, y],
        [x + w, y],
        [x + w, y + h],
        [x, y + h],
        [x, y - 1],
      ],
      style,
    );
  }

  return {
    items,
    addItem,
    drawLine,
    drawBox,

    addFormula: (position, fields) =>
      addItem({ type: 'formulaBlock', ...fields, bounds: { ...position, ...measureFormulaBlock(fields) } }),

    drawHorizontalLine({ x, y, w }, style) {
      drawLine(
        [
          [x, y],
          [x + w, y],
        ],
        style,
      );
    },

    drawImagePlaceholder({ x, y, w, h }) {
      drawBox({ x, y, w, h });
      drawLine([
        [x, y],
        [x + w, y + h],
      ]);
      drawLine([
        [x + w, y],
        [x, y + h],
      ]);
    },

    drawCircle({ x, y, radius }, style) {
      drawLine(
        Array.from({ length: 26 }, (_, step) => [
          x + radius * Math.cos(step / 3.9),
          y + radius * Math.sin(step / 3.9),
        ]),
        style,
      );
    },

    /** Writes ASCII `text` with its baseline starting at (`x`, `y`) and capitals `size` tall. */
    writeText(text, { x, y, size = 20 }, style) {
      const scale = size / GLYPH_HEIGHT;
      let offset = 0;
      for (const character of text) {
        const glyph = GLYPHS[character.charCodeAt(0) - FIRST_GLYPH_CODE];
        for (const line of glyph ? parseGlyph(glyph) : []) {
          const positions = line.map(([glyphX, glyphY]) => [
            x + (offset + glyphX * 0.85 + (GLYPH_HEIGHT - glyphY) * SLANT) * scale,
            y - (GLYPH_HEIGHT - glyphY) * scale,
          ]);
          drawLine(positions, { width: 1.2 + size / 15, ...style });
        }
        offset += glyph ? glyph.o * 1.66 : SPACE_WIDTH;
      }
    },
  };
}
