import { createItem } from '../../../model/items/items';
import { getFunctionStudy } from '../../../model/math/storedStudy';
import { buildItem } from '../../../test/builders/itemBuilders';
import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { exportNotebookMarkdown, exportNotebookPlainText } from '../exportNotebookText';

async function openStudiedFormula(latex) {
  const opened = await openTestExporter('canvas');
  const block = buildItem('formulaBlock', opened.surface, {
    latex,
    studyResult: getFunctionStudy({ latex }),
  });
  opened.session.commitChange({ upserts: [block] });
  return opened;
}

test('Markdown holds the sign table of a study', async () => {
  const { store, notebook } = await openStudiedFormula('x^3-3x');

  expect(await exportNotebookMarkdown(store, notebook)).toContain(
    [
      '| x   | −∞  |     | −1  |     | 1   |     | +∞  |',
      '| :-: | :-: | :-: | :-: | :-: | :-: | :-: | :-: |',
      '| f′  |     | +   | 0   | −   | 0   | +   |     |',
      '| f   |     | ↗   | 2   | ↘   | −2  | ↗   |     |',
    ].join('\n'),
  );
});

test('plain text aligns the sign table and explains its marks', async () => {
  const { store, notebook } = await openStudiedFormula('1/t');

  expect(await exportNotebookPlainText(store, notebook)).toContain(
    [
      't    −∞        0         +∞',
      'f′        −    ‖    −',
      'f         ↘    ‖    ↘',
      '',
      '[A double bar means undefined.]',
    ].join('\n'),
  );
});

test('a PDF holds the sign table under Details', async () => {
  const { exportPdf } = await openStudiedFormula('\\sqrt{x^2-1}');

  const { html } = await exportPdf();

  expect(html).toMatch(/Details.*Sign table.*double bar/s);
  expect(html).not.toContain('NaN');
});

test('a PDF keeps each study on one page with its sign table', async () => {
  const { exportPdf, session, surface } = await openStudiedFormula('x^3-3x');
  session.commitChange({ upserts: [createItem(session.getRecords('formulaBlock')[0], surface, 1)] });

  const [, ...detailPages] = (await exportPdf()).html.match(/<svg.*?<\/svg>/gs);

  expect(detailPages.map((svg) => svg.match(/Domain|Sign table/g))).toEqual(
    Array(2).fill(['Domain', 'Sign table']),
  );
});

test('Markdown writes an answer in words as text, not as maths', async () => {
  const { store, notebook } = await openStudiedFormula('x^3-3x');

  expect(await exportNotebookMarkdown(store, notebook)).toContain('**Symmetry:** Odd');
});
