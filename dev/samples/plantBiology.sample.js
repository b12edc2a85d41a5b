import { createSampleNotebook } from './createSampleNotebook';
import { createSketch } from './createSketch';
import { layOutCodeBlock } from '../../model/code/layOutCodeBlock';
import { createPage } from '../../model/records/surfaceTypes';
import { renderPng } from '../../services/rendering/skiaCanvas';

export const title = 'Plant biology';

const HANDOUT_TEXT = 'Stomata close in the heat of the day, so that the leaf loses less water.';
const HANDOUT_SIZE = { w: 300, h: 130 };

function renderHandout(renderer) {
  const { w, h } = HANDOUT_SIZE;
  return renderPng({ x: 0, y: 0, w, h }, 3, (canvas) =>
    renderer.drawCommands(canvas, [
      { kind: 'path', path: `M0 0H${w}V${h}H0Z`, fill: '#F1EEE6' },
      { kind: 'text', text: HANDOUT_TEXT, x: 24, y: 28, width: w - 48, fontSize: 17, color: '#222222' },
    ]),
  );
}

function drawLecturePage(page) {
  const sketch = createSketch(page);
  sketch.writeText('ROOTS NEED AIR', { x: 42, y: 100, size: 36 });
  sketch.addItem({
    type: 'textBox',
    text: 'Photosynthesis stores light as sugar, and gives off the rest as heat.',
    color: 'black',
    fontSize: 20,
    bounds: { x: 42, y: 140, w: 420, h: 60 },
  });
  sketch.addItem({
    type: 'sticky',
    text: 'Ask Zoë why chlorophyll is green',
    color: 'green',
    bounds: { x: 360, y: 230, w: 168, h: 148 },
  });
  sketch.addFormula({ x: 42, y: 240 }, { latex: 'E = \\frac{hc}{\\lambda}', showsGraph: false });
  return sketch.items;
}

async function drawLabPage(page, { media, renderer }) {
  const sketch = createSketch(page);
  sketch.addItem({
    type: 'scan',
    imageUri: await media.saveBytes(await renderHandout(renderer), 'png'),
    recognizedText: HANDOUT_TEXT,
    status: 'done',
    bounds: { x: 42, y: 120, ...HANDOUT_SIZE },
  });
  const source = 'def leaf_growth(light, heat):\n    return min(light, heat) * 0.4';
  const code = { language: 'python', source, stdin: '', lastRun: null };
  const { w, h } = layOutCodeBlock(code, renderer.measureText);
  sketch.addItem({ type: 'codeBlock', ...code, bounds: { x: 42, y: 300, w, h } });
  return sketch.items;
}

/** A notebook with a searchable word in each kind of item. */
export function createSample({ services }) {
  return createSampleNotebook(services, { kind: 'study', title }, async (lecturePage) => {
    const labPage = createPage({ notebookId: lecturePage.notebookId, pages: [lecturePage], paper: 'grid' });
    return [...drawLecturePage(lecturePage), labPage, ...(await drawLabPage(labPage, services))];
  });
}
