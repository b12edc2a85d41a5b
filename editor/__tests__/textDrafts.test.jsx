import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { askCloud, giveConsent, renderAskSheet, renderCanvas } from '../../test/drivers/askDriver';
import { renderNewNotebook, restartInNotebook } from '../../test/drivers/editorDriver';
import { mergeRemoteDeletion, mergeRemoteEdit } from '../../test/drivers/remoteEdits';
import { advanceTime, pressAndSettle, pressButton } from '../../test/drivers/renderApp';
import { createMemoryFileStore } from '../../test/fakes/createMemoryFileStore';

const restartApp = ({ adapters }) => restartInNotebook(adapters, /^Untitled/);
const queryResumeButton = () => screen.queryByRole('button', { name: /^Resume/ });

async function pressButtons(...names) {
  for (const name of names) await pressAndSettle(name);
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

function selectItem({ editor, getItems }, type) {
  act(() => editor.selectItems([getItems(type)[0].id]));
}

async function renderSelectedItem(type) {
  const app = await renderCanvas({ items: [[type]] });
  selectItem(app, type);
  return app;
}

async function typeNewFormula(latex) {
  const app = await renderNewNotebook('canvas');
  await pressButtons('Insert', 'Formula');
  await typeText('LaTeX', latex);
  return app;
}

async function typeFormulaEdit(latex) {
  const app = await renderSelectedItem('formulaBlock');
  await pressButton('Edit');
  await typeText('LaTeX', latex);
  return app;
}

describe('after a kill', () => {
  test('a new formula can be resumed', async () => {
    const { getItems } = await restartApp(await typeNewFormula('x^7'));

    await pressButtons('Resume unsaved formula', 'Add to page');

    expect(getItems('formulaBlock')).toMatchObject([{ latex: 'x^7' }]);
  });

  test('an edit of a formula can be resumed', async () => {
    const { getItems } = await restartApp(await typeFormulaEdit('x^7'));

    await pressButtons('Resume unsaved formula', 'Save');

    expect(getItems('formulaBlock')).toMatchObject([{ latex: 'x^7' }]);
  });

  test('a formula converted from ink can be resumed', async () => {
    const app = await renderSelectedItem('stroke');
    await pressButtons('LaTeX', 'Convert');
    await giveConsent();
    const { getItems } = await restartApp(app);

    await pressButtons('Resume unsaved formula', 'Add to page');

    expect(getItems('formulaBlock')).toMatchObject([{ latex: 'x^2' }]);
  });

  test('a correction of a scan can be resumed', async () => {
    const app = await renderSelectedItem('scan');
    await pressButtons('Show text', 'Correct');
    await typeText('Text of this scan', 'Entropy');
    const { getItems } = await restartApp(app);

    await pressButtons('Resume unsaved scan text', 'Save');

    expect(getItems('scan')).toMatchObject([{ recognizedText: 'Entropy' }]);
  });

  test('a correction of a transcript can be resumed', async () => {
    const app = await renderSelectedItem('recording');
    await pressButtons('Open', 'Correct this line');
    await typeText(/^Words at/, 'Entropy');
    const { getItems } = await restartApp(app);

    await pressButtons('Resume unsaved correction', 'Save');

    expect(getItems('recording')[0].segments[0].text).toBe('Entropy');
  });

  test('a reply to the mentor can be resumed', async () => {
    const app = await renderCanvas({ items: [['mentorNote', { reply: '' }]] });
    await pressButtons(/^Mentor question/, 'Reply');
    await typeText('Your reply', 'For reach.');
    const { getItems } = await restartApp(app);

    await pressButtons('Resume unsaved reply', 'Save reply');

    expect(getItems('mentorNote')).toMatchObject([{ reply: 'For reach.' }]);
  });

  test('the task of a test can be resumed', async () => {
    const app = await renderNewNotebook('design');
    await pressButtons('More', 'Run a test');
    await typeText('Task', 'Buy a ticket');
    await restartApp(app);

    await pressButton('Resume unsaved test task');

    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Buy a ticket');
  });

  test('an unanswered question is in the next Ask sheet', async () => {
    const app = await renderAskSheet();
    await typeText('Your question', 'Why here?');
    selectItem(await restartApp(app), 'sticky');

    await pressButton('Ask');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Why here?');
  });

  test('an answered question is not in the next Ask sheet', async () => {
    const app = await renderAskSheet();
    await askCloud();
    selectItem(await restartApp(app), 'sticky');

    await pressButton('Ask');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('');
  });

  test('code that was typed just before the app left the foreground is on the page', async () => {
    const app = await renderNewNotebook('canvas');
    AppState.addEventListener.mockClear();
    await pressButtons('Insert', 'Code');
    await typeText('Code', 'print(7)');
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    const { getItems } = await restartApp(app);

    expect(getItems('codeBlock')).toMatchObject([{ source: 'print(7)' }]);
  });

  test('opening the same sheet shows the draft', async () => {
    selectItem(await restartApp(await typeFormulaEdit('x^7')), 'formulaBlock');

    await pressButton('Edit');

    expect(screen.getByLabelText('LaTeX')).toHaveDisplayValue('x^7');
  });

  test('a resumed draft survives a second kill', async () => {
    const app = await restartApp(await typeNewFormula('x^7'));
    await pressButton('Resume unsaved formula');

    await restartApp(app);

    expect(queryResumeButton()).toBeOnTheScreen();
  });

  test('closing a resumed draft asks first', async () => {
    await restartApp(await typeFormulaEdit('x^7'));

    await pressButtons('Resume unsaved formula', 'Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('a resumed draft keeps an edit from another device as a conflict copy', async () => {
    const { services, getItems } = await restartApp(await typeFormulaEdit('x^7'));
    await act(() => mergeRemoteEdit(services.store, getItems('formulaBlock')[0], { latex: 'x^8' }));

    await pressButtons('Resume unsaved formula', 'Save');

    expect(getItems('formulaBlock').map(({ latex }) => latex)).toEqual(['x^7', 'x^8']);
  });

  test('a resumed draft restores an item that another device deleted', async () => {
    const { services, getItems } = await restartApp(await typeFormulaEdit('x^7'));
    await act(() => mergeRemoteDeletion(services.store, getItems('formulaBlock')[0]));

    await pressButtons('Resume unsaved formula', 'Save');

    expect(getItems('formulaBlock')).toMatchObject([{ latex: 'x^7' }]);
  });

  test.each([
    ['saved', ['Add to page']],
    ['discarded', ['Close', 'Discard']],
  ])('%s text is not offered', async (_, buttonNames) => {
    const app = await typeNewFormula('x^7');
    await pressButtons(...buttonNames);

    await restartApp(app);

    expect(queryResumeButton()).toBeNull();
  });

  test('text whose record had not reached the disk is offered', async () => {
    const { adapters } = await typeNewFormula('x^7');
    jest.spyOn(adapters.fileStore, 'append').mockRejectedValue(new Error('ENOSPC'));
    await pressButtons('Add to page');

    await restartApp({
      adapters: { ...adapters, fileStore: createMemoryFileStore(adapters.fileStore.files) },
    });

    expect(queryResumeButton()).toBeOnTheScreen();
  });

  test('the draft of a purged notebook is erased', async () => {
    const app = await restartApp(await typeNewFormula('x^7'));
    const { library, trash } = app.services;
    await pressButtons('Back');
    await act(async () => {
      library.moveToTrash(app.session.notebookId);
      await trash.purgeNotebooks(library.getView().trashedNotebooks);
    });
    await advanceTime();

    expect(await app.adapters.keyValueStore.getItem('textDrafts')).toBe('{}');
  });
});
