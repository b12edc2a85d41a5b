import { createSampleNotebook } from './createSampleNotebook';
import { createSketch } from './createSketch';
import { createShapeGeometry } from '../../model/shapes/shapeGeometry';
import { splitDraft } from '../../model/text/textLayout';

export const title = 'Rooftop garden ideas';

const NOTE_SIZE = { w: 168, h: 124 };
const NOTES = [
  { x: 0, y: 100, color: 'yellow', text: 'Six hours of sun on the south side, even in March' },
  { x: 252, y: 84, color: 'blue', text: 'Collect rain from the stairwell roof. Two barrels?' },
  { x: 0, y: 456, color: 'green', text: 'Start with herbs:\nbasil, thyme, mint and chives' },
  { x: 252, y: 440, color: 'pink', text: 'Wet soil is heavy. How much can the roof carry?' },
];

function buildRecords(page, measureText) {
  const sketch = createSketch(page);

  function addShape(shapeType, { x, y, w, h }, color) {
    return sketch.addItem({
      type: 'shape',
      color,
      width: 3,
      ...createShapeGeometry(shapeType, { x, y }, { x: x + w, y: y + h }),
    });
  }

  function addText(text, { x, y, fontSize, color = 'black' }) {
    const draft = { type: 'textBox', text, color, fontSize, bounds: { x, y, w: 300, h: 0 } };
    return sketch.addItem(splitDraft(draft, { surface: page, measureText })[0]);
  }

  function addConnector(from, to, color = 'black') {
    sketch.addItem({ type: 'connector', fromId: from.id, toId: to.id, color });
  }

  sketch.drawHorizontalLine({ x: 8, y: 34, w: 254 }, { tool: 'highlighter', color: 'green', width: 20 });
  sketch.writeText('Spring project', { x: 0, y: 36, size: 28 });

  const topic = addShape('ellipse', { x: 95, y: 288, w: 230, h: 88 }, 'orange');
  addText('Rooftop garden', { x: 127, y: 315, fontSize: 24 });
  const notes = NOTES.map(({ x, y, ...fields }) =>
    sketch.addItem({ type: 'sticky', ...fields, bounds: { x, y, ...NOTE_SIZE } }),
  );
  notes.forEach((note) => addConnector(topic, note));

  const task = addShape('rect', { x: 244, y: 630, w: 184, h: 52 }, 'red');
  addText('Ask the landlord', { x: 269, y: 644, fontSize: 18, color: 'red' });
  addConnector(notes[3], task, 'red');
  sketch.writeText('mint needs', { x: 8, y: 628, size: 17 }, { color: 'blue' });
  sketch.writeText('its own pot!', { x: 8, y: 660, size: 17 }, { color: 'blue' });
  return sketch.items;
}

export function createSample({ services }) {
  return createSampleNotebook(services, { kind: 'canvas', title }, (page) =>
    buildRecords(page, services.renderer.measureText),
  );
}
