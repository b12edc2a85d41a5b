import { ITEM_TYPES } from '../../../model/items/itemTypes';
import { getRecordType } from '../../../model/records/recordTypes';
import { buildItem, buildPdfDoc, IMAGE_FILE_NAME } from '../../../test/builders/itemBuilders';
import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { exportNotebookMarkdown, exportNotebookPlainText } from '../exportNotebookText';
import { readNotebookContents } from '../readNotebookContents';

const stickyType = getRecordType('sticky');

afterEach(() => jest.restoreAllMocks());

/** Saves the records that items may refer to, and returns the reference fields. */
function addReferencedRecords({ session, notebook, surface }) {
  const pdfDoc = buildPdfDoc(notebook);
  const [from, to] = [0, 300].map((y) => buildItem('shape', surface, { bounds: { x: 0, y, w: 50, h: 50 } }));
  session.commitChange({ upserts: [pdfDoc, from, to] });
  return { pdfId: pdfDoc.id, fromId: from.id, toId: to.id };
}

async function openCanvasWithSticky() {
  const opened = await openTestExporter('canvas');
  opened.session.commitChange({ upserts: [buildItem('sticky', opened.surface)] });
  return opened;
}

// A new type fails here until `test/builders/itemBuilders.js` has its default fields.
describe.each(ITEM_TYPES)('a $type item', ({ type, parentField, getPlainText }) => {
  const options = { optionalTypes: [type] };
  const openNotebook = () => openTestExporter(parentField === 'frameId' ? 'design' : 'study');

  test('adds to the PDF', async () => {
    const opened = await openNotebook();
    const item = buildItem(type, opened.surface, addReferencedRecords(opened));
    const { html: htmlWithoutItem } = await opened.exportPdf(options);
    opened.session.commitChange({ upserts: [item] });

    const { html } = await opened.exportPdf(options);

    expect(html.length).toBeGreaterThan(htmlWithoutItem.length);
    expect(html).not.toMatch(/undefined|NaN/);
  });

  test('has all of its words in a text export', async () => {
    const opened = await openNotebook();
    const item = buildItem(type, opened.surface, addReferencedRecords(opened));
    opened.session.commitChange({ upserts: [item] });

    const text = await exportNotebookPlainText(opened.store, opened.notebook, options);

    expect(
      getPlainText(item)
        .split(/\s+/)
        .filter((word) => !text.includes(word)),
    ).toEqual([]);
  });
});

test('exports a type with an exportOptionLabel only on request', async () => {
  jest.replaceProperty(stickyType, 'exportOptionLabel', 'Sticky notes');
  const { exportPdf, store, notebook } = await openCanvasWithSticky();
  const exportBoth = async (options) => [
    (await exportPdf(options)).html,
    await exportNotebookMarkdown(store, notebook, options),
  ];

  expect(await exportBoth({})).toEqual(Array(2).fill(expect.not.stringContaining('Sticky words')));
  expect(await exportBoth({ optionalTypes: ['sticky'] })).toEqual(
    Array(2).fill(expect.stringContaining('Sticky words')),
  );
});

test('offers the option of an optional type that the notebook holds', async () => {
  jest.replaceProperty(stickyType, 'exportOptionLabel', 'Sticky notes');
  const { store, notebook } = await openCanvasWithSticky();

  expect((await readNotebookContents(store, notebook.id)).optionalItemTypes).toEqual([stickyType]);
});

test('flows long detail blocks over as many pages as they need', async () => {
  const lines = Array.from({ length: 120 }, (_, index) => `line ${index + 1}`);
  jest.spyOn(stickyType, 'getDetailBlocks').mockReturnValue([
    { kind: 'quote', text: 'Quoted', source: 'Source' },
    { kind: 'code', text: lines.join('\n') },
  ]);
  const { exportPdf } = await openCanvasWithSticky();

  const { pages, html } = await exportPdf();

  expect(pages).toHaveLength(4);
  expect(html.match(/Quoted|line \d+/g)).toEqual(['Quoted', ...lines]);
});

test('links the web addresses of a detail list', async () => {
  const entries = [
    { text: 'Page', url: 'https://example.test/é)' },
    { text: 'Script', url: 'javascript:alert(1)' },
  ];
  jest.spyOn(stickyType, 'getDetailBlocks').mockReturnValue([{ kind: 'list', entries }]);
  const { exportPdf } = await openCanvasWithSticky();

  expect((await exportPdf()).pages[1].links).toMatchObject([{ url: 'https://example.test/%C3%A9)' }]);
});

test('embeds the images on this device, and counts those that have not arrived', async () => {
  const { exportPdf, session, surface, fileStore } = await openTestExporter('canvas');
  await fileStore.write(IMAGE_FILE_NAME, 'image');
  const missingScan = buildItem('scan', surface, { imageUri: IMAGE_FILE_NAME.replace('.png', '.jpg') });
  session.commitChange({ upserts: [buildItem('imageItem', surface), missingScan] });

  const { html, notices } = await exportPdf();

  expect(html).toContain(`href="data:image/png;base64,${btoa('image')}"`);
  expect(notices).toEqual([{ code: 'images-missing', count: 1 }]);
});

test('says that a notebook with a damaged file may be incomplete', async () => {
  const { exporter, library, store, fileStore } = await openTestExporter('canvas');
  const notebook = await library.createNotebook({ kind: 'canvas' });
  await store.flush();
  await fileStore.write(`notebooks/${notebook.id}/items/99.journal`, 'damaged\n');

  const { notices } = await exporter.exportNotebook(notebook, { format: 'text' });

  expect(notices).toEqual([{ code: 'records-damaged' }]);
});
