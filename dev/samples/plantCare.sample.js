import { createSampleNotebook } from './createSampleNotebook';
import { createSketch } from './createSketch';
import { expandBounds } from '../../model/geometry/bounds';
import { createFrame } from '../../model/prototype/frames';
import { createHotspot } from '../../model/prototype/hotspots';

export const title = 'Plant care app';

const BUTTON_BOUNDS = { x: 34, y: 712, w: 322, h: 66 };

function drawButton(sketch, label) {
  sketch.drawHorizontalLine({ x: 62, y: 745, w: 266 }, { tool: 'highlighter', color: 'orange', width: 50 });
  sketch.drawBox(BUTTON_BOUNDS);
  sketch.writeText(label, { x: 190 - label.length * 7.5, y: 756, size: 22 });
}

function drawTextLines(sketch, x, y, widths) {
  widths.forEach((w, index) => sketch.drawHorizontalLine({ x, y: y + index * 22, w }));
}

function drawHome(sketch) {
  sketch.writeText('My plants', { x: 30, y: 122, size: 34 });
  sketch.drawBox({ x: 34, y: 156, w: 322, h: 50 });
  sketch.writeText('search...', { x: 50, y: 189, size: 17 });
  ['Monstera', 'Basil', 'Fig tree'].forEach((name, index) => {
    const y = 244 + index * 140;
    sketch.drawImagePlaceholder({ x: 34, y, w: 108, h: 108 });
    sketch.writeText(name, { x: 162, y: y + 38, size: 21 });
    drawTextLines(sketch, 166, y + 66, [170, 110]);
  });
  drawButton(sketch, '+ Add plant');
}

function drawDetail(sketch) {
  sketch.writeText('< back', { x: 34, y: 104, size: 20 });
  sketch.drawImagePlaceholder({ x: 34, y: 136, w: 322, h: 284 });
  sketch.writeText('Monstera', { x: 30, y: 478, size: 30 });
  drawTextLines(sketch, 34, 516, [316, 226]);
  [82, 195, 308].forEach((x) => sketch.drawCircle({ x, y: 626, radius: 38 }));
  drawButton(sketch, 'Water now');
}

function drawAdd(sketch) {
  sketch.writeText('New plant', { x: 30, y: 122, size: 30 });
  sketch.drawCircle({ x: 195, y: 268, radius: 84 });
  sketch.writeText('photo', { x: 160, y: 276, size: 19 });
  ['name', 'water every'].forEach((label, index) => {
    sketch.writeText(label, { x: 32, y: 422 + index * 120, size: 17 });
    sketch.drawBox({ x: 34, y: 438 + index * 120, w: 322, h: 54 });
  });
  drawButton(sketch, 'Save');
}

function drawDone(sketch) {
  sketch.drawCircle({ x: 195, y: 330, radius: 108 });
  sketch.drawLine(
    [
      [140, 332],
      [182, 378],
      [254, 280],
    ],
    { color: 'green', width: 6 },
  );
  sketch.writeText('Watered!', { x: 108, y: 520, size: 30 });
  drawButton(sketch, 'Home');
}

const FRAME_DRAWERS = { Home: drawHome, Detail: drawDetail, Add: drawAdd, Done: drawDone };

function buildRecords(firstFrame) {
  const frames = Object.keys(FRAME_DRAWERS).map((name, order) => ({
    ...(order === 0 ? firstFrame : createFrame(firstFrame)),
    name,
    order,
  }));
  const strokes = frames.flatMap((frame) => {
    const sketch = createSketch(frame);
    FRAME_DRAWERS[frame.name](sketch);
    return sketch.items;
  });
  const [home, detail, add, done] = frames;
  const buttonArea = expandBounds(BUTTON_BOUNDS, 9);
  const hotspots = [
    { frame: home, bounds: { x: 25, y: 235, w: 340, h: 126 }, targetFrameId: detail.id },
    { frame: home, bounds: buttonArea, targetFrameId: add.id },
    { frame: detail, bounds: { x: 24, y: 72, w: 120, h: 46 }, targetFrameId: home.id },
    { frame: detail, bounds: buttonArea, targetFrameId: done.id },
    { frame: done, bounds: buttonArea, targetFrameId: home.id },
  ].map((hotspot, order) => createHotspot({ ...hotspot, order }));
  return [...frames, ...strokes, ...hotspots];
}

export function createSample({ services }) {
  return createSampleNotebook(services, { kind: 'design', title }, buildRecords);
}
