import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { createRun, recordTap, recordVisit } from '../../../model/usability/runs';
import { buildFlow } from '../../../test/builders/buildFlow';
import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { openConflictingReplicas } from '../../../test/drivers/openTestReplicas';
import { createConditionalSignal } from '../../../test/fakes/createConditionalSignal';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { createTestRenderer } from '../../../test/pixels';
import { openExporter } from '../openExporter';

const FLOW = { Home: ['List'], Detail: ['back', 'List'], List: ['Detail', 'back'] };

async function openFlow(targetsByName = FLOW) {
  const opened = await openTestExporter('design');
  const { frames, hotspots, framesByName } = buildFlow(targetsByName, opened.surface);
  opened.session.commitChange({ upserts: [...frames, ...hotspots] });
  return { ...opened, framesByName };
}

function listLinkTargets(pages) {
  return pages.map(({ links }) => links.map(({ pageNumber }) => pageNumber));
}

async function createBlankPdf(pageCount) {
  const pdf = await PDFDocument.create();
  while (pdf.getPageCount() < pageCount) pdf.addPage();
  return pdf.save();
}

test('links each hotspot to its target, and Back to the frame nearest the start', async () => {
  const { exportPdf } = await openFlow();

  const { pages, notices } = await exportPdf();

  expect(listLinkTargets(pages)).toEqual([[3], [3, 3], [2, 1]]);
  expect(notices).toEqual([]);
});

test('in a range, Back leads to an exported frame', async () => {
  const { exportPdf } = await openFlow({ Home: ['List', 'Detail'], List: ['Detail'], Detail: ['back'] });

  const { pages } = await exportPdf({ pageNumbers: [2, 3] });

  expect(listLinkTargets(pages)).toEqual([[2], [1]]);
});

describe('with exact Back links', () => {
  const options = { hasExactBackLinks: true };

  test('repeats a frame for each further frame that leads to it', async () => {
    const { exportPdf } = await openFlow({ Home: ['List', 'Detail'], List: ['Detail'], Detail: ['back'] });

    const { pages } = await exportPdf(options);

    expect(listLinkTargets(pages)).toEqual([[2, 3], [4], [1], [2]]);
  });

  test('goes back along the whole route', async () => {
    const flow = { Home: ['List', 'Search'], Search: ['List'], List: ['Detail', 'back'], Detail: ['back'] };
    const { exportPdf } = await openFlow(flow);

    const { pages } = await exportPdf(options);

    expect(listLinkTargets(pages)).toEqual([[3, 2], [5], [4, 1], [3], [6, 2], [5]]);
  });

  test('repeats no frame twice on one route', async () => {
    const { exportPdf } = await openFlow();

    const { pages } = await exportPdf(options);

    expect(listLinkTargets(pages)).toEqual([[3], [3, 4], [2, 1], [2, 2]]);
  });

  test('repeats no frame outside the range', async () => {
    const { exportPdf } = await openFlow();

    expect((await exportPdf({ ...options, pageNumbers: [1, 2] })).pages).toHaveLength(2);
  });
});

test('places a link over its hotspot, measured from the bottom of the page', async () => {
  const { exportPdf } = await openFlow();

  const { pages } = await exportPdf();

  expect(pages[0].links[0].rectangle).toEqual({ x: 20, y: 844 - 240, width: 100, height: 40 });
});

test('keeps the links when their areas are hidden', async () => {
  const { exportPdf } = await openFlow();

  const { pages, html } = await exportPdf({ showsLinkAreas: false });

  expect(html).not.toContain('→ List');
  expect(pages[0].links).toHaveLength(1);
});

test('renumbers links in a page range, and reports those that leave it', async () => {
  const { exportPdf } = await openFlow();

  const { pages, notices } = await exportPdf({ pageNumbers: [1, 3] });

  expect(listLinkTargets(pages)).toEqual([[2], [1]]);
  expect(notices).toEqual([{ code: 'links-unresolved', count: 1 }]);
});

test('gives each frame a page of its own size', async () => {
  const { exportPdf, session, framesByName } = await openFlow();
  session.updateRecord(framesByName.Detail.id, { device: 'tablet', width: 820, height: 1180 });

  const { pages } = await exportPdf();

  expect(pages.map(({ size }) => `${size.width}×${size.height}`)).toEqual(['390×844', '820×1180', '390×844']);
});

test('opens on the start frame', async () => {
  const { exportPdf, session, framesByName } = await openFlow();
  session.updateRecord(framesByName.List.id, { isStart: true });

  const { pdf } = await exportPdf();

  expect(pdf.catalog.lookup(PDFName.of('OpenAction')).get(0)).toBe(pdf.getPage(2).ref);
});

test('links frames that are printed in different batches', async () => {
  const names = Array.from({ length: 30 }, (_, index) => `Screen ${index + 1}`);
  const { exportPdf, adapters } = await openFlow({
    ...Object.fromEntries(names.map((name) => [name, []])),
    'Screen 1': ['Screen 30'],
  });

  const { pages } = await exportPdf();

  expect(adapters.printer.printToPdf).toHaveBeenCalledTimes(2);
  expect(pages[0].links).toMatchObject([{ pageNumber: 30 }]);
});

test('appends usability test results only on request', async () => {
  const { exportPdf, session, framesByName } = await openFlow();
  const run = createRun(
    { text: 'Find the list', startFrame: framesByName.Home, goalFrame: framesByName.List },
    0,
  );
  session.commitChange({ upserts: [recordVisit(recordTap(run, { x: 5, y: 5 }, false), framesByName.List)] });

  const { pages, html } = await exportPdf({ includesTestResults: true });

  expect(pages).toHaveLength(4);
  expect(html).toMatch(/Task: Find the list.*1 of 1 reached the goal.*Home → List.*1 missed tap/);
  expect((await exportPdf()).pages).toHaveLength(3);
});

test('drops the blank last page that a print engine adds', async () => {
  const { exportPdf, adapters } = await openFlow();
  adapters.printer.printToPdf.mockResolvedValue(await createBlankPdf(4));

  expect((await exportPdf()).pages).toHaveLength(3);
});

test('fails if the print engine loses a page', async () => {
  const { exportPdf, adapters } = await openFlow();
  adapters.printer.printToPdf.mockResolvedValue(await createBlankPdf(2));

  await expect(exportPdf()).rejects.toMatchObject({ code: 'print-failed' });
});

test('leaves no file when canceled', async () => {
  const { exporter, notebook, adapters } = await openFlow();
  const signal = createConditionalSignal(() => adapters.printer.printToPdf.mock.calls.length > 0);

  await expect(exporter.exportNotebook(notebook, {}, { signal })).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(adapters.cacheStore.files.size).toBe(0);
});

test('draws a conflict copy of a stroke with its label', async () => {
  const replicas = await openConflictingReplicas();
  const adapters = createTestAdapters();
  const exporter = await openExporter(adapters, { ...replicas, renderer: await createTestRenderer() });

  await exporter.exportNotebook(replicas.notebook);

  expect(adapters.printer.printToPdf.mock.calls[0][0].html).toContain('>(conflict)</text>');
});
