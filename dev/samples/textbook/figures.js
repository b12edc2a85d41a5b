import { rgb } from '@cantoo/pdf-lib';

const CENTER_X = 210;

function drawEquation(page, fonts, top) {
  const y = top - 22;
  const drawItalic = (text, x, dy, size = 16) =>
    page.drawText(text, { x, y: y + dy, size, font: fonts.italic });
  drawItalic('dS', CENTER_X - 42, -4);
  page.drawText('=', { x: CENTER_X - 20, y: y - 4, size: 16, font: fonts.regular });
  drawItalic('dQ', CENTER_X - 2, 7);
  drawItalic('rev', CENTER_X + 19, 4, 10);
  drawItalic('T', CENTER_X + 9, -15);
  page.drawLine({ start: { x: CENTER_X - 4, y }, end: { x: CENTER_X + 34, y }, thickness: 0.7 });
}

function drawCycle(page, fonts, top) {
  const origin = { x: CENTER_X - 100, y: top - 150 };
  const drawLabel = (text, dx, dy) =>
    page.drawText(text, { x: origin.x + dx, y: origin.y + dy, size: 13, font: fonts.italic });
  page.drawSvgPath('M0 -140V0H210M-4 -133L0 -140L4 -133M203 -4L210 0L203 4', {
    ...origin,
    borderColor: rgb(0, 0, 0),
    borderWidth: 1,
  });
  const cycleStyle = { ...origin, borderColor: rgb(0.76, 0.25, 0.05), borderWidth: 1.6 };
  page.drawSvgPath('M40 -112H170V-36H40Z', { ...cycleStyle, color: rgb(1, 0.93, 0.86) });
  page.drawSvgPath('M101 -117L109 -112L101 -107M109 -41L101 -36L109 -31', cycleStyle);
  drawLabel('T', -16, 130);
  drawLabel('S', 202, -17);
  drawLabel('work', 92, 70);
  drawLabel('hot', 177, 108);
  drawLabel('cold', 177, 32);
}

export const FIGURES = {
  equation: { height: 52, draw: drawEquation },
  cycle: { height: 180, draw: drawCycle },
};
