import { buildEllipsePath } from '../../model/geometry/pathData';
import { getFunctionStudy } from '../../model/math/storedStudy';
import { createFrame } from '../../model/prototype/frames';
import { createHotspot } from '../../model/prototype/hotspots';
import { renderPng } from '../../services/rendering/skiaCanvas';
import { LIGHT_COLORS } from '../../theme/colors';
import { createId } from '../../utils/createId';
import { createSampleNotebook } from '../samples/createSampleNotebook';
import { createSketch } from '../samples/createSketch';

const FRAME_COUNT = 25;
const PHRASES = [
  'Office <b>affinity</b> & fjord',
  'Пределы функций',
  '線形代数の復習',
  'שלום עולם',
  'مرحبا بالعالم',
];
const STUDIED_LATEX = 'g(x) = \\frac{x^3 - 1}{x^2 - 1}';

function addTextBox(sketch, text, position) {
  sketch.addItem({
    type: 'textBox',
    text,
    color: 'black',
    fontSize: 20,
    bounds: { ...position, w: 300, h: 27 },
  });
}

function buildLongFlow(firstFrame) {
  const frames = [firstFrame];
  while (frames.length < FRAME_COUNT) frames.push(createFrame({ notebookId: firstFrame.notebookId, frames }));
  return frames.flatMap((frame, index) => {
    const sketch = createSketch(frame);
    sketch.drawHorizontalLine({ x: -200, y: 400, w: 800 });
    sketch.drawLine([
      [300, -300],
      [300, 2000],
    ]);
    addTextBox(sketch, `Screen ${index + 1}.`, { x: 30, y: 60 });
    const targetFrameId = frames[(index + 1) % FRAME_COUNT].id;
    return [
      frame,
      ...sketch.items,
      createHotspot({ frame, targetFrameId, bounds: { x: 30, y: 700, w: 200, h: 60 } }),
    ];
  });
}

async function saveCircleImage({ renderer, media }) {
  const bounds = { x: 0, y: 0, w: 160, h: 160 };
  const circle = { kind: 'path', path: buildEllipsePath(bounds), fill: LIGHT_COLORS.accent };
  return media.saveBytes(
    await renderPng(bounds, 2, (canvas) => renderer.drawCommands(canvas, [circle])),
    'png',
  );
}

async function buildWideCanvas(services, page) {
  const sketch = createSketch(page);
  const sticky = sketch.addItem({
    type: 'sticky',
    text: 'Far above and to the left of the origin',
    color: 'green',
    bounds: { x: -700, y: -500, w: 168, h: 148 },
  });
  PHRASES.forEach((phrase, index) => addTextBox(sketch, phrase, { x: -700, y: -300 + index * 40 }));
  const fields = { latex: STUDIED_LATEX, showsGraph: true };
  const formula = sketch.addFormula({ x: 20, y: 320 }, { ...fields, studyResult: getFunctionStudy(fields) });
  sketch.addItem({ type: 'connector', fromId: sticky.id, toId: formula.id, color: 'blue' });
  const imageUris = [await saveCircleImage(services), `media/${createId()}.jpg`];
  imageUris.forEach((imageUri, index) =>
    sketch.addItem({
      type: 'imageItem',
      imageUri,
      bounds: { x: -100 + index * 190, y: -480, w: 160, h: 160 },
    }),
  );
  return sketch.items;
}

export const title = 'Export';
export const commands = [
  {
    label: 'Add 25 frames with ink past their edges',
    run: ({ services }) =>
      createSampleNotebook(services, { kind: 'design', title: 'Long flow' }, buildLongFlow),
  },
  {
    label: 'Add a wide canvas with a missing image',
    run: ({ services }) =>
      createSampleNotebook(services, { kind: 'canvas', title: 'Wide canvas' }, (page) =>
        buildWideCanvas(services, page),
      ),
  },
];
