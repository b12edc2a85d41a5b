import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import {
  buildPassage,
  getViewerMethods,
  importFile,
  renderStudy,
  selectPassage,
  tapMarks,
} from '../../../test/drivers/studyDriver';

async function pressToastUndo() {
  fireEvent.press(screen.getByText('Undo'));
  await advanceTime();
}

describe('links', () => {
  test('Link to note ends typing, so that its prompt shows', async () => {
    const { editor, dragPointer } = await renderStudy({ isTablet: true });
    act(() => editor.chooseTool('text'));
    await dragPointer([[100, 300]]);
    await selectPassage();

    await pressButton('Link to note');

    expect(await screen.findByText('Tap where the link should go')).toBeOnTheScreen();
  });

  test('tapping a chip shows the PDF at its passage', async () => {
    const { linkPassage, dragPointer, getItems } = await renderStudy();
    await linkPassage();

    await dragPointer([[120, 100]]);

    expect(screen.getByRole('tab', { name: 'PDF' })).toBeSelected();
    expect(getViewerMethods().revealPassage).toHaveBeenCalledWith(buildPassage());
    expect(getItems('stroke')).toEqual([]);
  });

  test('tapping a chip switches to the PDF that it links to', async () => {
    const { adapters, linkPassage, dragPointer } = await renderStudy({ isTablet: true });
    await linkPassage();
    await pressButton('PDFs in this notebook');
    await importFile(adapters, { name: 'Other.pdf' });
    await screen.findByText('Other.pdf');

    await dragPointer([[120, 100]]);

    expect(await screen.findByText('7 of 12')).toBeOnTheScreen();
    expect(screen.getByText('Heat.pdf')).toBeOnTheScreen();
  });

  test('cancelling the placement returns to the PDF without a link', async () => {
    const { session } = await renderStudy();
    await selectPassage();
    await pressButton('Link to note');

    await pressButton('Cancel');

    expect(screen.getByRole('tab', { name: 'PDF' })).toBeSelected();
    expect(session.getRecords('passageLink')).toEqual([]);
  });

  test('tapping a linked passage selects its chip on its page', async () => {
    const { editor, linkPassage } = await renderStudy();
    const link = await linkPassage();
    await pressButton('Add page');
    await pressButton('PDF', 'tab');

    await tapMarks([link]);
    await advanceTime(20);

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
    expect(editor.getSelectedItems()).toEqual([link]);
  });

  test('deleting a chip removes its mark from the PDF', async () => {
    const { linkPassage } = await renderStudy();
    const link = await linkPassage();
    expect(getViewerMethods().setMarks).toHaveBeenLastCalledWith([expect.objectContaining({ id: link.id })]);
    await tapMarks([link]);

    await pressButton('Delete');

    expect(getViewerMethods().setMarks).toHaveBeenLastCalledWith([]);
  });

  async function requestRemovalWithTwoLinks() {
    const { session, linkPassage } = await renderStudy({ isTablet: true });
    await linkPassage();
    await linkPassage();
    await pressButton('PDFs in this notebook');
    await pressButton('Remove Heat.pdf');
    return session;
  }

  test('removing a PDF warns with its link count', async () => {
    await requestRemovalWithTwoLinks();

    expect(screen.getByText(/^2 links in your notes will be removed/)).toBeOnTheScreen();
  });

  test('undo restores the links of a removed PDF', async () => {
    const session = await requestRemovalWithTwoLinks();
    await pressButton('Remove');
    expect(screen.getByText('Add a PDF to study')).toBeOnTheScreen();

    await pressToastUndo();

    expect(session.getRecords('passageLink')).toHaveLength(2);
  });
});

test('Copy puts the selected text on the clipboard', async () => {
  const { adapters } = await renderStudy();
  await selectPassage();

  await pressButton('Copy');

  expect(adapters.clipboard.copyText).toHaveBeenCalledWith('Entropy never falls');
});

test('a new highlight takes the color that was chosen last', async () => {
  const { session } = await renderStudy();
  await selectPassage();
  await pressButton('Highlight');
  await pressButton('Green', 'radio');

  await selectPassage(buildPassage({ pdfPage: 8 }));
  await pressButton('Highlight');

  expect(session.getRecords('pdfHighlight').map(({ color }) => color)).toEqual(['green', 'green']);
});

test('the list shows links and highlights in reading order', async () => {
  const { linkPassage } = await renderStudy({ isTablet: true });
  await linkPassage(buildPassage({ pdfPage: 10, text: 'mark 3' }));
  await linkPassage(buildPassage({ pdfPage: 2, text: 'mark 1', textOffset: 5 }));
  await selectPassage(buildPassage({ pdfPage: 2, text: 'mark 2', textOffset: 900 }));
  await pressButton('Highlight');

  await pressButton('Links and highlights');

  expect(screen.getAllByText(/^mark/).map((text) => text.props.children)).toEqual([
    'mark 1',
    'mark 2',
    'mark 3',
  ]);
});

describe('note pages', () => {
  test('a new page has the paper of the open one', async () => {
    const { session } = await renderStudy({ isTablet: true, hasPdf: false });
    await pressButton('More');
    await pressButton(/^Paper/);
    await pressButton('Grid');

    await pressButton('Add page');

    expect(session.getRecords('page').map(({ paper }) => paper)).toEqual(['grid', 'grid']);
  });

  test('undo restores a deleted page with its chips', async () => {
    const { linkPassage } = await renderStudy();
    await linkPassage();
    await pressButton('More');
    await pressButton('Delete note page 1');
    expect(screen.queryByLabelText(/^Link to p/)).toBeNull();

    await pressToastUndo();

    expect(await screen.findByLabelText('Link to p. 7 · Entropy never falls')).toBeOnTheScreen();
  });

  test('deleting the only page leaves a new one', async () => {
    const { session } = await renderStudy({ isTablet: true, hasPdf: false });
    const [{ id }] = session.getRecords('page');
    await pressButton('More');

    await pressButton('Delete note page 1');

    expect(session.getRecords('page')).toEqual([expect.not.objectContaining({ id })]);
  });

  test('the overview opens the tapped page', async () => {
    await renderStudy({ isTablet: true, hasPdf: false });
    await pressButton('Add page');
    await pressButton('Page 2 of 2');

    await pressButton('Page 1');

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });
});
