import JSZip from 'jszip';

import { openTestExporter } from '../../../test/drivers/openTestExporter';
import { createConditionalSignal } from '../../../test/fakes/createConditionalSignal';

async function openLibrary() {
  const opened = await openTestExporter('design');
  const { library, notebook } = opened;
  library.moveToTrash(notebook.id);
  const semester = library.createFolder({ name: 'Semester 3' });
  const physics = library.createFolder({ name: '物理', parentId: semester.id });
  library.createFolder({ name: 'Empty' });
  await library.createNotebook({ kind: 'canvas', title: 'Ideas?' });
  opened.clock.advanceBy(1);
  await library.createNotebook({ kind: 'design', title: 'ideas' });
  opened.clock.advanceBy(1);
  await library.createNotebook({ kind: 'study', title: '熱力学', folderId: physics.id });
  const readZip = async (file) => JSZip.loadAsync(await opened.readFile(file), { checkCRC32: true });
  return { ...opened, readZip };
}

test('mirrors the folders, numbers equal names and leaves out the trash', async () => {
  const { exporter, readZip } = await openLibrary();

  const { file } = await exporter.exportLibrary({ format: 'markdown' });

  const zip = await readZip(file);
  expect(Object.keys(zip.files)).toEqual([
    'Empty/',
    'Semester 3/',
    'Semester 3/物理/',
    'Ideas.md',
    'ideas (2).md',
    'Semester 3/物理/熱力学.md',
  ]);
  expect(await zip.file('Semester 3/物理/熱力学.md').async('string')).toMatch(/^# 熱力学\n/);
});

test('reports a notebook that fails, and exports the others', async () => {
  const { exporter, readZip, adapters } = await openLibrary();
  adapters.printer.printToPdf.mockRejectedValueOnce(new Error('out of memory'));

  const { file, notices } = await exporter.exportLibrary({ format: 'pdf' });

  expect(notices).toMatchObject([{ code: 'notebook-failed', notebookTitle: 'Ideas?' }]);
  expect((await readZip(file)).file(/\.pdf$/)).toHaveLength(2);
});

test('fails, and leaves no file, if every notebook fails', async () => {
  const { exporter, adapters } = await openLibrary();
  adapters.printer.printToPdf.mockRejectedValue(new Error('out of memory'));

  await expect(exporter.exportLibrary({ format: 'pdf' })).rejects.toMatchObject({ code: 'print-failed' });

  expect(adapters.cacheStore.files.size).toBe(0);
});

test('prints no further notebook once canceled', async () => {
  const { exporter, adapters } = await openLibrary();
  const { printToPdf } = adapters.printer;

  const result = exporter.exportLibrary(
    { format: 'pdf' },
    { signal: createConditionalSignal(() => printToPdf.mock.calls.length > 0) },
  );

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(printToPdf).toHaveBeenCalledTimes(1);
});
