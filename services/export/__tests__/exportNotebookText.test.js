import { getFunctionStudy } from '../../../model/math/storedStudy';
import { createPage } from '../../../model/records/surfaceTypes';
import { buildHighlight, buildItem, buildPdfDoc } from '../../../test/builders/itemBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { openTestReplicas } from '../../../test/drivers/openTestReplicas';
import { exportNotebookMarkdown, exportNotebookPlainText } from '../exportNotebookText';

const getRowBounds = (rowIndex) => ({ x: 0, y: rowIndex * 200, w: 168, h: 148 });

async function openMixedCanvas() {
  const opened = await openTestNotebook({ kind: 'canvas' });
  const { session, surface } = opened;
  session.commitChange({
    upserts: [
      buildItem('scan', surface, { bounds: getRowBounds(2) }),
      buildItem('formulaBlock', surface, { latex: '\\frac{1}{x}', bounds: getRowBounds(1) }),
      buildItem('sticky', surface, { text: 'Revise *limits*', bounds: getRowBounds(0) }),
      buildItem('textBox', surface, { bounds: getRowBounds(-1) }),
      buildItem('stroke', surface),
    ],
  });
  return { ...opened, notebook: { ...opened.notebook, title: 'Maths' } };
}

test('writes typed text, stickies, LaTeX and recognized text as Markdown in reading order', async () => {
  const { store, notebook } = await openMixedCanvas();

  expect(await exportNotebookMarkdown(store, notebook)).toBe(
    '# Maths\n\nTyped words\n\nRevise \\*limits\\*\n\n$$\\frac{1}{x}$$\n\nScanned words\n',
  );
});

test('writes plain text without markup or escapes', async () => {
  const { store, notebook } = await openMixedCanvas();

  expect(await exportNotebookPlainText(store, notebook)).toBe(
    'Maths\n=====\n\nTyped words\n\nRevise *limits*\n\n\\frac{1}{x}\n\nScanned words\n',
  );
});

test('says where the ink is if a notebook has no text', async () => {
  const { store, notebook } = await openTestNotebook();

  expect(await exportNotebookMarkdown(store, notebook)).toContain('No typed text');
});

test('notes a scan whose text has not been recognized', async () => {
  const { store, notebook, session, surface } = await openTestNotebook({ kind: 'canvas' });
  session.commitChange({ upserts: [buildItem('scan', surface, { recognizedText: '', status: 'pending' })] });

  expect(await exportNotebookMarkdown(store, notebook)).toContain('*Scan without recognised text*');
});

test('lists the results of a studied function under its source', async () => {
  const { store, notebook, session, surface } = await openTestNotebook({ kind: 'canvas' });
  const studyResult = getFunctionStudy({ latex: 'x^2-1' });
  session.commitChange({ upserts: [buildItem('formulaBlock', surface, { latex: 'x^2-1', studyResult })] });

  expect(await exportNotebookPlainText(store, notebook)).toMatch(
    /x\^2-1\n\n• Domain: ℝ\n• Roots: .*−1, .*1\n/,
  );
});

test('keeps the page numbers of a page range', async () => {
  const { store, notebook, session, surface } = await openTestNotebook({ kind: 'study' });
  const secondPage = createPage({ notebookId: notebook.id, pages: [surface] });
  session.commitChange({
    upserts: [secondPage, buildItem('sticky', surface), buildItem('textBox', secondPage)],
  });

  const markdown = await exportNotebookMarkdown(store, notebook, { pageNumbers: [2] });

  expect(markdown).toBe(`# ${notebook.title}\n\n## Page 2\n\nTyped words\n`);
});

test('quotes a linked passage with its page label', async () => {
  const { store, notebook, session, surface } = await openTestNotebook({ kind: 'study' });
  const pdfDoc = buildPdfDoc(notebook);
  session.commitChange({
    upserts: [pdfDoc, buildItem('passageLink', surface, { pdfId: pdfDoc.id, pageLabel: 'xii' })],
  });

  expect(await exportNotebookMarkdown(store, notebook)).toContain(
    '> A limit is unique.\n>\n> — Calculus, p. xii',
  );
});

test('lists highlights in the order of their PDF', async () => {
  const { store, notebook, session } = await openTestNotebook({ kind: 'study' });
  const pdfDoc = buildPdfDoc(notebook);
  session.commitChange({
    upserts: [
      pdfDoc,
      buildHighlight(pdfDoc, { pdfPage: 2, text: 'Later' }),
      buildHighlight(pdfDoc, { text: 'Earlier' }),
    ],
  });

  expect(await exportNotebookMarkdown(store, notebook)).toMatch(
    /## Highlights in Calculus\n\n> Earlier[^]*> Later/,
  );
});

test('exports both versions of a conflict, and labels the copy', async () => {
  const { store, notebook, session, otherSession, surface, clock, exchangeRevisions } =
    await openTestReplicas();
  const textBox = buildItem('textBox', surface);
  session.commitChange({ upserts: [textBox] });
  await exchangeRevisions();
  session.updateRecord(textBox.id, { text: 'Earlier edit' });
  clock.advanceBy(1000);
  otherSession.updateRecord(textBox.id, { text: 'Later edit' });
  await exchangeRevisions();

  expect(await exportNotebookMarkdown(store, notebook)).toContain(
    'Later edit\n\n**(conflict)**\n\nEarlier edit',
  );
});
