import { expandBounds } from '../../model/geometry/bounds';

const LEFT = 34;
const WIDTH = 322;
const CHARACTER_WIDTH = 0.66;

function writeCenteredText(sketch, text, { x = 195, y, size }, style) {
  sketch.writeText(text, { x: x - (text.length * size * CHARACTER_WIDTH) / 2 - 4, y, size }, style);
}

/** Each layout draws `labels` and returns the bounds of each one's element. */
const LAYOUTS = {
  list: (sketch, labels) =>
    labels.map((label, index) => {
      const y = 176 + index * 112;
      sketch.drawImagePlaceholder({ x: LEFT, y, w: 84, h: 84 });
      sketch.writeText(label, { x: 136, y: y + 32, size: 20 });
      sketch.drawHorizontalLine({ x: 140, y: y + 62, w: 200 - index * 30 });
      return { x: LEFT, y, w: WIDTH, h: 84 };
    }),
  grid: (sketch, labels) =>
    labels.map((label, index) => {
      const bounds = { x: LEFT + (index % 2) * 174, y: 176 + Math.floor(index / 2) * 220, w: 148, h: 186 };
      sketch.drawImagePlaceholder({ ...bounds, h: 148 });
      sketch.writeText(label, { x: bounds.x, y: bounds.y + 180, size: 18 });
      return bounds;
    }),
  form: (sketch, labels) =>
    labels.map((label, index) => {
      const bounds = { x: LEFT, y: 222 + index * 124, w: WIDTH, h: 56 };
      sketch.writeText(label, { x: LEFT, y: bounds.y - 16, size: 17 });
      sketch.drawBox(bounds);
      return bounds;
    }),
  detail(sketch, labels) {
    sketch.drawImagePlaceholder({ x: LEFT, y: 176, w: WIDTH, h: 240 });
    [316, 280, 190].forEach((w, index) => sketch.drawHorizontalLine({ x: LEFT, y: 452 + index * 24, w }));
    return labels.map((label, index) => {
      const bounds = { x: LEFT + index * 174, y: 540, w: 148, h: 50 };
      sketch.drawBox(bounds, { color: 'blue' });
      writeCenteredText(sketch, label, { x: bounds.x + 74, y: 573, size: 16 }, { color: 'blue' });
      return bounds;
    });
  },
  confirmation(sketch) {
    sketch.drawCircle({ x: 195, y: 370, radius: 108 });
    sketch.drawLine(
      [
        [140, 372],
        [182, 418],
        [254, 320],
      ],
      { color: 'green', width: 6 },
    );
    return [];
  },
};

function drawButton(sketch, label) {
  const bounds = { x: LEFT, y: 650, w: WIDTH, h: 64 };
  sketch.drawHorizontalLine({ x: 62, y: 682, w: 266 }, { tool: 'highlighter', color: 'green', width: 48 });
  sketch.drawBox(bounds);
  writeCenteredText(sketch, label, { y: 693, size: 22 });
  return bounds;
}

function drawTabBar(sketch, tabNames, activeName) {
  sketch.drawHorizontalLine({ x: 10, y: 750, w: 370 });
  return tabNames.map((name, index) => {
    const x = 60 + index * 90;
    const style = { color: name === activeName ? 'green' : 'black' };
    sketch.drawCircle({ x, y: 780, radius: 14 }, style);
    writeCenteredText(sketch, name, { x, y: 820, size: 12 }, style);
    return { x: x - 32, y: 766, w: 64, h: 58 };
  });
}

/**
 * Sketches one phone screen. `labels` fill its `layout`, and `button` is `[label, targetName]`. It has a
 * tab bar if it is one of `tabNames`. Returns its tappable areas as `{bounds, targetName, role}`.
 */
export function drawWireframe(sketch, { name, layout, labels = [], button, hasBackButton }, tabNames) {
  sketch.writeText(name, { x: 30, y: 140, size: 32 });
  const areas = LAYOUTS[layout](sketch, labels).map((bounds, index) => ({
    bounds,
    targetName: labels[index],
    role: 'content',
  }));
  if (button) areas.push({ bounds: drawButton(sketch, button[0]), targetName: button[1], role: 'button' });
  if (hasBackButton) {
    sketch.writeText('< back', { x: LEFT, y: 74, size: 18 });
    areas.push({ bounds: { x: LEFT, y: 52, w: 90, h: 30 }, role: 'back' });
  }
  if (tabNames.includes(name)) {
    const tabBounds = drawTabBar(sketch, tabNames, name);
    areas.push(...tabBounds.map((bounds, index) => ({ bounds, targetName: tabNames[index], role: 'tab' })));
  }
  return areas.map((area) => ({ ...area, bounds: expandBounds(area.bounds, 8) }));
}
