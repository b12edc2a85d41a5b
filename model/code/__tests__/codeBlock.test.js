import fc from 'fast-check';

import { exportNotebookMarkdown } from '../../../services/export/exportNotebookText';
import { assertProperty } from '../../../test/assertProperty';
import { buildItem } from '../../../test/builders/itemBuilders';
import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';
import { createCodeRun, STALE_NOTICE } from '../codeRuns';
import { highlightCode, MAX_HIGHLIGHTED_LENGTH } from '../highlightCode';

const PROGRAM = { language: 'python', source: 'print(6 * 7)', stdin: '' };
const RUN = createCodeRun(
  { stdout: '42\n', stderr: '', exitCode: 0, isTimedOut: false, isTruncated: false },
  PROGRAM,
);

const joinSpans = (spans) => spans.map(({ text }) => text).join('');

async function openCanvasWithBlock(fields) {
  const opened = await openTestExporter('canvas');
  opened.session.commitChange({
    upserts: [buildItem('codeBlock', opened.surface, { ...PROGRAM, ...fields })],
  });
  return opened;
}

test.each([
  ['python', 'if "if": # if'],
  ['javascript', 'if ("if") // if'],
])('%s keywords, strings and comments have their own colors', (language, source) => {
  const spans = highlightCode(source, language).filter(({ text }) => text.includes('if'));

  expect(spans.map(({ color }) => color)).toEqual(['accentText', 'success', 'secondaryText']);
});

test('highlighting keeps every character', () => {
  assertProperty(
    fc.property(
      fc.string(),
      fc.constantFrom('python', 'javascript'),
      (source, language) => joinSpans(highlightCode(source, language)) === source,
    ),
  );
});

test('source past MAX_HIGHLIGHTED_LENGTH is kept', () => {
  const source = 'x = 1\n'.repeat(MAX_HIGHLIGHTED_LENGTH);

  expect(joinSpans(highlightCode(source, 'python'))).toBe(source);
});

test('Markdown has the source and its output', async () => {
  const { store, notebook } = await openCanvasWithBlock({ lastRun: RUN });

  expect(await exportNotebookMarkdown(store, notebook)).toContain(
    '```python\nprint(6 * 7)\n```\n\n**Output**\n\n```\n42\n```\n\n*Finished · exit code 0.*',
  );
});

test('an export says that the output is stale', async () => {
  const { store, notebook } = await openCanvasWithBlock({ lastRun: RUN, stdin: 'new input' });

  expect(await exportNotebookMarkdown(store, notebook)).toContain(STALE_NOTICE);
});

test.each([
  ['many lines', `${'pass\n'.repeat(40)}last_word`],
  ['a long line', `${'x + '.repeat(17)}last_word`],
])('the PDF has all of a source with %s, which the card cuts', async (description, source) => {
  const { exportPdf } = await openCanvasWithBlock({ source });

  expect((await exportPdf()).html.match(/last_word/g)).toHaveLength(1);
});

test('a block syncs with its output', async () => {
  const { phone, tablet, surface } = await openSyncedDevices({ kind: 'canvas' });
  const block = buildItem('codeBlock', surface, { lastRun: RUN });
  await phone.saveRecords(block);

  await syncDevices(phone, tablet);

  expect(await tablet.readRecords('codeBlock')).toMatchObject([block]);
});
