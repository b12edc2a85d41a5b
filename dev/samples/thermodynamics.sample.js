import { createSampleNotebook } from './createSampleNotebook';
import { createSketch } from './createSketch';
import { layOutChip } from '../../model/items/passageLink';
import { createPage } from '../../model/records/surfaceTypes';
import { createId } from '../../utils/createId';

export const title = 'Thermodynamics';

const READING_POSITION = { pdfPage: 3, zoom: 1, anchor: { pdfPage: 3, x: 0, y: 0 } };

function drawSecondLaw(sketch, addChip) {
  sketch.writeText('Second law', { x: 42, y: 80, size: 30 });
  sketch.drawHorizontalLine({ x: 244, y: 129, w: 176 }, { tool: 'highlighter', color: 'yellow', width: 28 });
  sketch.writeText('Isolated system:  S only goes up', { x: 44, y: 138, size: 18 });
  addChip('The total entropy', { x: 62, y: 182 });
  sketch.writeText('S is a state function, so', { x: 44, y: 250, size: 18 });
  sketch.writeText('pick the easiest path!', { x: 44, y: 282, size: 18 });
  addChip('Entropy is a function', { x: 62, y: 326 });
  sketch.writeText("Exam: why can't an engine", { x: 44, y: 390, size: 18 }, { color: 'red' });
  sketch.writeText('reach 100% ?', { x: 44, y: 422, size: 18 }, { color: 'red' });
  sketch.addItem({
    type: 'sticky',
    color: 'yellow',
    text: 'Redo problem 2 with unequal blocks',
    bounds: { x: 390, y: 450, w: 168, h: 130 },
  });
}

function drawCarnotCycle(sketch, addChip) {
  sketch.writeText('Carnot cycle', { x: 42, y: 80, size: 30 });
  sketch.drawLine([
    [84, 130],
    [84, 336],
    [400, 336],
  ]);
  sketch.drawBox({ x: 140, y: 168, w: 196, h: 112 }, { color: 'blue' });
  sketch.writeText('area = work', { x: 166, y: 232, size: 17 }, { color: 'blue' });
  addChip('On a chart', { x: 62, y: 392 });
}

export async function createSample({ services }) {
  const { createTextbookPdf } = require('./textbook/createTextbookPdf');
  const { bytes, pageCount, passages } = await createTextbookPdf();
  const pdfId = createId();
  const fileUri = await services.media.saveBytes(bytes, 'pdf');
  const findPassage = (start) => ({ pdfId, ...passages.find(({ text }) => text.startsWith(start)) });

  function drawPage(page, drawContent) {
    const sketch = createSketch(page);
    drawContent(sketch, (start, point) => {
      const link = { type: 'passageLink', ...findPassage(start) };
      sketch.addItem({
        ...link,
        ...layOutChip(link, { point, page, measureText: services.renderer.measureText }),
      });
    });
    return [page, ...sketch.items];
  }

  services.pdf.positions.setState({ [pdfId]: READING_POSITION });
  return createSampleNotebook(services, { kind: 'study', title }, (firstPage) => {
    const { notebookId } = firstPage;
    return [
      { id: pdfId, type: 'pdfDoc', notebookId, order: 0, name: 'Heat and work.pdf', fileUri, pageCount },
      { id: createId(), type: 'pdfHighlight', notebookId, color: 'yellow', ...findPassage('An engine must') },
      ...drawPage(firstPage, drawSecondLaw),
      ...drawPage(createPage({ notebookId, pages: [firstPage], paper: 'grid' }), drawCarnotCycle),
    ];
  });
}
