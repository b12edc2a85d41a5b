import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { withNotebookSession } from '../../services/notebook/openNotebookSession';
import { buildFlow } from '../../test/builders/buildFlow';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { renderSeededLibrary } from '../../test/drivers/libraryDriver';
import { pressButton, renderApp } from '../../test/drivers/renderApp';

const WAIT_OPTIONS = { timeout: 20_000 };

async function openDesignExportSheet() {
  const app = await renderSeededLibrary();
  await act(() =>
    withNotebookSession(app.services.store, app.notebooks.plantCare.id, (session) => {
      const { frames, hotspots } = buildFlow(
        { Home: ['Detail'], Detail: [], Help: [] },
        session.getRecords('frame')[0],
      );
      session.commitChange({ upserts: [...frames, ...hotspots] });
    }),
  );
  await pressButton('Options for Plant care');
  await pressButton('Export');
  return app;
}

function expectSharedFile({ sharing }, expectedFile) {
  return waitFor(
    () => expect(sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining(expectedFile)),
    WAIT_OPTIONS,
  );
}

test('shares a PDF from a Library card', async () => {
  const { adapters } = await openDesignExportSheet();

  await pressButton('Export as PDF');

  await expectSharedFile(adapters, { fileName: 'Plant care.pdf', mimeType: 'application/pdf' });
});

test('shares plain text from the menu of an open notebook', async () => {
  const { adapters } = await renderNewNotebook('canvas');

  await pressButton('More');
  await pressButton('Export');
  await pressButton('Text', 'radio');
  await pressButton('Export as Text');

  await expectSharedFile(adapters, { mimeType: 'text/plain' });
});

test('writes a tapped selection of frames as a range', async () => {
  await openDesignExportSheet();

  await pressButton('Detail', 'checkbox');

  expect(screen.getByLabelText('Frames to export')).toHaveDisplayValue('1, 3');
});

test('explains a range past the last frame, and does not export it', async () => {
  await openDesignExportSheet();

  fireEvent.changeText(screen.getByLabelText('Frames to export'), '2-9');

  expect(screen.getByText('Use numbers from 1 to 3.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export as PDF' })).toBeDisabled();
});

test('shares an export with notices only after the user has seen them', async () => {
  const { adapters } = await openDesignExportSheet();
  fireEvent.changeText(screen.getByLabelText('Frames to export'), '1');

  await pressButton('Export as PDF');
  await screen.findByText('1 link won’t work', {}, WAIT_OPTIONS);
  expect(adapters.sharing.shareFile).not.toHaveBeenCalled();
  await pressButton('Share anyway');

  await expectSharedFile(adapters, { fileName: 'Plant care.pdf' });
});

test('shows a failure in the sheet, and exports on a second attempt', async () => {
  const { adapters } = await openDesignExportSheet();
  adapters.printer.printToPdf.mockRejectedValueOnce(new Error('web view terminated'));

  await pressButton('Export as PDF');
  await screen.findByText(/The PDF couldn’t be made/, {}, WAIT_OPTIONS);
  await pressButton('Export as PDF');

  await expectSharedFile(adapters, { fileName: 'Plant care.pdf' });
});

test('shares the whole library from Settings', async () => {
  const { adapters } = await renderSeededLibrary();

  await pressButton('Settings', 'tab');
  await pressButton(/Export/);
  await pressButton('Export 4 notebooks');

  await expectSharedFile(adapters, {
    fileName: expect.stringMatching(/^Nibfolio library 2027-01-1\d\.zip$/),
  });
});

test('says that an empty library has nothing to export', async () => {
  await renderApp();

  await pressButton('Settings', 'tab');
  await pressButton(/Export/);

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
