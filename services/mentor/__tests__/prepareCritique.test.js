import { Skia } from '@shopify/react-native-skia';

import { LIMITS, parsePayload } from '../../../functions/contract/payloads';
import { createRun, recordTap } from '../../../model/usability/runs';
import { buildItem, buildPdfDoc } from '../../../test/builders/itemBuilders';
import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';
import { listSurfaces } from '../../notebook/listSurfaces';
import { prepareCritique } from '../prepareCritique';

async function openNotebook(kind) {
  const opened = await openTestNotebook({ kind });
  const { store, session, notebook } = opened;
  const renderer = await createTestRenderer();
  return {
    ...opened,
    saveRecords: (...upserts) => session.commitChange({ upserts }),
    preparePayload: (options) =>
      prepareCritique({ store, renderer }, notebook.id, { surfaces: listSurfaces(session), ...options }),
  };
}

/** Returns the `[r, g, b]` of the sent image at a surface point, with each channel rounded to 0 or 1. */
function readColor({ image: { base64 }, bounds }, x, y) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  const scale = image.width() / bounds.w;
  const { getPixel } = rasterizeDrawing((canvas) => canvas.drawImage(image, -x * scale, -y * scale), 1);
  return getPixel(0, 0)
    .slice(0, 3)
    .map((channel) => Math.round(channel / 255));
}

const buildSticky = (page, text, x) =>
  buildItem('sticky', page, { text, bounds: { x, y: 0, w: 160, h: 140 } });

describe('frames', () => {
  test('go with their names, links and flow checks', async () => {
    const { surface, notebook, saveRecords, preparePayload } = await openNotebook('design');
    const detail = buildFrame({ notebookId: notebook.id, name: 'Detail', order: 1, isStart: false });
    const hotspot = buildItem('hotspot', surface, { targetFrameId: detail.id });
    saveRecords(detail, hotspot, buildStroke(surface));

    expect(parsePayload('critique', await preparePayload()).payload).toMatchObject({
      scope: 'frames',
      surfaces: [
        {
          name: 'Frame 1',
          links: [{ bounds: hotspot.bounds, targetName: 'Detail' }],
          flowChecks: ['The prototype starts at Frame 1'],
        },
        { name: 'Detail', links: [], flowChecks: ['Detail has no way out'] },
      ],
    });
  });

  test('show dark ink on white, without earlier pins', async () => {
    const { surface, saveRecords, preparePayload } = await openNotebook('design');
    saveRecords(
      buildStroke(surface, { width: 8 }),
      buildItem('mentorNote', surface, { anchor: { x: 100, y: 100 } }),
    );

    const [frame] = (await preparePayload()).surfaces;

    expect([readColor(frame, 70, 20), readColor(frame, 104, 96)]).toEqual([
      [0, 0, 0],
      [1, 1, 1],
    ]);
  });

  test('show each link as a blue outline', async () => {
    const { surface, saveRecords, preparePayload } = await openNotebook('design');
    const bounds = { x: 100, y: 300, w: 200, h: 100 };
    saveRecords(buildStroke(surface), buildItem('hotspot', surface, { bounds, targetFrameId: surface.id }));

    const [frame] = (await preparePayload()).surfaces;

    expect(readColor(frame, 105, 300)).toEqual([0, 0, 1]);
  });

  test('go with the taps that missed, which are drawn in red', async () => {
    const { surface, saveRecords, preparePayload } = await openNotebook('design');
    const run = createRun({ text: 'Add a plant', startFrame: surface }, 0);
    saveRecords(
      buildStroke(surface),
      recordTap(recordTap(run, { x: 200, y: 400 }, false), { x: 9, y: 9 }, true),
    );

    const [frame] = (await preparePayload()).surfaces;

    expect(frame.misses).toEqual([{ task: 'Add a plant', points: [{ x: 200, y: 400 }] }]);
    expect(readColor(frame, 200, 400)).toEqual([1, 0, 0]);
  });

  test('with only mentor notes are an empty scope', async () => {
    const { surface, saveRecords, preparePayload } = await openNotebook('design');
    saveRecords(buildItem('mentorNote', surface));

    await expect(preparePayload()).rejects.toMatchObject({ code: 'scope-empty' });
  });

  test('stop being prepared once the signal is aborted', async () => {
    const { surface, notebook, saveRecords, preparePayload } = await openNotebook('design');
    saveRecords(buildStroke(surface), buildFrame({ notebookId: notebook.id }));
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(preparePayload({ signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'request-cancelled',
    });
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });
});

test('a page goes with its text, formulas, passages and earlier questions', async () => {
  const { surface, notebook, saveRecords, preparePayload } = await openNotebook('study');
  const pdfDoc = buildPdfDoc(notebook);
  saveRecords(
    pdfDoc,
    buildItem('scan', surface, { bounds: { x: 40, y: 400, w: 100, h: 100 } }),
    buildItem('textBox', surface),
    buildItem('formulaBlock', surface),
    buildItem('passageLink', surface, { pdfId: pdfDoc.id }),
    buildItem('mentorNote', surface, { text: 'Why?', reply: 'By continuity.', status: 'checked' }),
  );

  expect(parsePayload('critique', await preparePayload()).payload).toMatchObject({
    scope: 'notes',
    surfaces: [
      {
        name: 'Page 1',
        text: 'Typed words\n\nScanned words',
        formulas: ['x^2-1'],
        passages: [{ label: 'p. 1', text: 'A limit is unique.' }],
        earlierQuestions: [{ question: 'Why?', reply: 'By continuity.', status: 'checked' }],
      },
    ],
  });
});

describe('a large canvas', () => {
  async function openCanvas(stickyCount) {
    const opened = await openNotebook('canvas');
    const stickies = Array.from({ length: stickyCount }, (_, index) =>
      buildSticky(opened.surface, `Idea ${index + 1}`, index * 5000),
    );
    opened.saveRecords(...stickies);
    return opened;
  }

  test('is sent as separate areas', async () => {
    const { preparePayload } = await openCanvas(2);

    expect((await preparePayload()).surfaces).toMatchObject([
      { name: 'Area 1', text: 'Idea 1' },
      { name: 'Area 2', text: 'Idea 2' },
    ]);
  });

  test('is refused if it has more areas than fit in a request', async () => {
    const { preparePayload } = await openCanvas(LIMITS.surfaceCount + 1);

    await expect(preparePayload()).rejects.toMatchObject({ code: 'too-large' });
  });

  test('is limited to visibleBounds', async () => {
    const { preparePayload } = await openCanvas(3);

    const { surfaces } = await preparePayload({ visibleBounds: { x: 4900, y: 0, w: 390, h: 700 } });

    expect(surfaces).toMatchObject([{ name: 'Canvas', text: 'Idea 2' }]);
  });
});
