import { PDFDocument, PDFPageLeaf } from '@cantoo/pdf-lib';

import { buildHighlight, buildItem, buildPdfDoc } from '../../../test/builders/itemBuilders';
import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { createPasswordStore } from '../../pdf/createPasswordStore';
import { addLink, createPageDestination } from '../pdf/pdfNavigation';

const NOTE_PAGE_WIDTH = 595;

/** Source page N is 600 + N points wide, and page 3 links to page 2. */
async function createSource(encryption) {
  const source = await PDFDocument.create();
  const pages = [601, 602, 603].map((width) => source.addPage([width, 800]));
  addLink(pages[2], { x: 0, y: 0, w: 9, h: 9 }, { destination: createPageDestination(pages[1]) });
  if (encryption) source.encrypt(encryption);
  return source.save();
}

/** The notebook has a highlight on source page 1 and a link to source page 3. */
async function openStudy(sourceBytes) {
  const opened = await openTestExporter('study');
  const pdfDoc = buildPdfDoc(opened.notebook);
  const link = buildItem('passageLink', opened.surface, { pdfId: pdfDoc.id, pdfPage: 3 });
  opened.session.commitChange({ upserts: [pdfDoc, buildHighlight(pdfDoc), link] });
  if (sourceBytes) opened.fileStore.files.set(pdfDoc.fileUri, sourceBytes);
  return { ...opened, pdfDoc };
}

const listWidths = (pages) => pages.map(({ size }) => size.width);

test.each([
  ['none', [NOTE_PAGE_WIDTH]],
  ['marked', [NOTE_PAGE_WIDTH, 601, 603]],
  ['all', [NOTE_PAGE_WIDTH, 601, 602, 603]],
])('appends the source pages for the option "%s"', async (sourcePages, expectedWidths) => {
  const { exportPdf } = await openStudy(await createSource());

  const { pages, notices } = await exportPdf({ sourcePages });

  expect(listWidths(pages)).toEqual(expectedWidths);
  expect(notices).toEqual([]);
});

test('links a chip to its source page, and the passage back to the note', async () => {
  const { exportPdf } = await openStudy(await createSource());

  const { pages } = await exportPdf({ sourcePages: 'marked' });

  expect(pages.map(({ links }) => links)).toMatchObject([[{ pageNumber: 3 }], [], [{ pageNumber: 1 }]]);
});

test('copies no hidden page through a link in the source', async () => {
  const { exportPdf } = await openStudy(await createSource());

  const { pdf } = await exportPdf({ sourcePages: 'marked' });

  const pageObjects = pdf.context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFPageLeaf);
  expect(pageObjects).toHaveLength(3);
});

test.each([
  ['source-missing', async () => null],
  ['source-too-large', async () => new Uint8Array(50 * 1024 * 1024 + 1)],
  ['source-unreadable', async () => new Uint8Array(100)],
  ['source-locked', () => createSource({ userPassword: 'secret', ownerPassword: 'owner' })],
])('exports the notes alone, with the notice %s', async (code, createBytes) => {
  const { exportPdf } = await openStudy(await createBytes());

  const { pages, notices } = await exportPdf({ sourcePages: 'all' });

  expect(listWidths(pages)).toEqual([NOTE_PAGE_WIDTH]);
  expect(notices).toEqual([{ code, name: 'Calculus' }]);
});

test('decrypts a source whose password this device holds, with a notice', async () => {
  const { exportPdf, adapters, pdfDoc } = await openStudy(
    await createSource({ userPassword: 'secret', ownerPassword: 'owner' }),
  );
  await createPasswordStore(adapters.secureStore).setPassword(pdfDoc.fileUri, 'secret');

  const { pages, notices } = await exportPdf({ sourcePages: 'all' });

  expect(pages).toHaveLength(4);
  expect(notices).toEqual([{ code: 'source-decrypted', name: 'Calculus' }]);
});

test('includes a source that has only an owner password', async () => {
  const { exportPdf } = await openStudy(await createSource({ ownerPassword: 'owner' }));

  expect((await exportPdf({ sourcePages: 'all' })).pages).toHaveLength(4);
});
