import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTranscriptFields } from '../../model/recording/transcript';
import { buildItem } from '../../test/builders/itemBuilders';
import { buildFrame } from '../../test/builders/recordBuilders';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { mergeRemoteDeletion, mergeRemoteEdit } from '../../test/drivers/remoteEdits';
import { advanceTime, pressButton, pressTwice } from '../../test/drivers/renderApp';
import { renderStudy } from '../../test/drivers/studyDriver';

async function renderSelectedItem(type) {
  const app = await renderNewNotebook('canvas');
  const item = buildItem(type, app.editor.getSurface());
  act(() => {
    app.session.commitChange({ upserts: [item] });
    app.editor.selectItems([item.id]);
  });
  const editRemotely = (fields) =>
    act(() => mergeRemoteEdit(app.services.store, app.session.getRecord(item.id), fields));
  return { ...app, editRemotely };
}

test.each([
  { type: 'formulaBlock', field: 'latex', openers: ['Edit'], saveLabel: 'Save' },
  { type: 'scan', field: 'recognizedText', openers: ['Show text', 'Correct'], saveLabel: 'Save' },
  { type: 'codeBlock', field: 'source', openers: ['Edit'], saveLabel: 'Done' },
])(
  'saving the sheet of a $type keeps a remote edit as a copy',
  async ({ type, field, openers, saveLabel }) => {
    const { getItems, editRemotely } = await renderSelectedItem(type);
    for (const name of openers) await pressButton(name);
    const input = screen.getByDisplayValue(getItems(type)[0][field]);
    await editRemotely({ [field]: 'b' });

    fireEvent.changeText(input, 'a');
    await pressButton(saveLabel);

    expect(getItems(type).map((item) => item[field])).toEqual(['a', 'b']);
  },
);

test('saving a reply to the mentor keeps a remote reply as a copy', async () => {
  const { editor, getItems, editRemotely } = await renderSelectedItem('mentorNote');
  act(() => editor.showCallout(getItems('mentorNote')[0].id));
  await pressButton('Reply');
  await editRemotely({ reply: 'Remote' });

  fireEvent.changeText(screen.getByLabelText('Your reply'), 'Local');
  await pressButton('Save reply');

  expect(getItems('mentorNote')).toMatchObject([{ reply: 'Local' }, { reply: 'Remote' }]);
});

test('correcting a transcript keeps a remote correction of that line as a copy', async () => {
  const { getItems, editRemotely } = await renderSelectedItem('recording');
  await pressButton('Open');
  await pressButton('Correct this line');
  await editRemotely(getTranscriptFields([{ startSec: 0, endSec: 1, text: 'Remote' }]));

  fireEvent.changeText(screen.getByLabelText(/^Words at/), 'Local');
  await pressButton('Save');

  expect(getItems('recording').map(({ segments }) => segments[0].text)).toEqual(['Local', 'Remote']);
});

test('saving a title keeps a remote rename as a conflict', async () => {
  const { services, session } = await renderNewNotebook('canvas');
  const { store, library, sync } = services;
  await pressButton('More');
  await pressButton('Rename notebook');
  await act(() => mergeRemoteEdit(store, library.getRecord(session.notebookId), { title: 'Remote' }));

  fireEvent.changeText(screen.getByLabelText('Title'), 'Local');
  await pressButton('Save');

  const titles = sync.conflicts.state.getState().conflicts.flatMap(({ versions }) => versions.flat());
  expect(titles).toMatchObject([{ title: 'Local' }, { title: 'Remote (conflict)' }]);
});

test('a remote move of a sticky ends typing, so that the next key does not move it back', async () => {
  const { editRemotely } = await renderSelectedItem('sticky');
  await pressButton('Edit');

  await editRemotely({ bounds: { x: 200, y: 300, w: 168, h: 148 } });

  expect(screen.queryByLabelText('Sticky note text')).toBeNull();
});

test('the eraser leaves no fragment of a stroke that was undone during the gesture', async () => {
  const { editor, session, sendTouch, getItems } = await renderSelectedItem('stroke');
  act(() => {
    editor.chooseTool('eraser');
    editor.setToolOptions({ mode: 'split' });
  });
  sendTouch('down', [70, 20]);
  await advanceTime(20);

  act(() => session.undo());
  sendTouch('up', [70, 20]);
  await advanceTime(20);

  expect(getItems('stroke')).toEqual([]);
});

test('rotation ends the stroke in progress where it is', async () => {
  const { sendTouch, getItems } = await renderNewNotebook('design');
  sendTouch('down', [40, 60]);
  sendTouch('move', [140, 60]);
  await advanceTime(20);

  fireEvent(screen.getByTestId('editor'), 'layout', { nativeEvent: { layout: { width: 700, height: 300 } } });
  sendTouch('up', [140, 600]);
  await advanceTime(20);

  expect(getItems('stroke')[0].bounds.h).toBeLessThan(10);
});

test('the Undo of a toast works after the notebook is closed', async () => {
  const { services, session } = await renderNewNotebook('design');
  for (const name of ['More', /Frame options/, 'Delete frame', 'Back']) await pressButton(name);
  await advanceTime(1000);

  await pressButton('Undo');

  const reopenedSession = await services.sessions.acquireSession(session.notebookId).opening;
  expect(reopenedSession.getRecords('frame')).toHaveLength(1);
});

test('a formula is saved although its notebook was closed under the sheet', async () => {
  const { services, session, editor } = await renderNewNotebook('canvas');
  await pressButton('Insert');
  await pressButton('Formula');
  fireEvent.changeText(screen.getByLabelText('LaTeX'), 'x^2');
  act(() => editor.navigation.goBack());
  await advanceTime(1000);

  await pressButton('Add to page');

  const reopenedSession = await services.sessions.acquireSession(session.notebookId).opening;
  expect(reopenedSession.getRecords('formulaBlock')).toHaveLength(1);
});

test('a session closes when the interface unmounts under an open sheet', async () => {
  const { services } = await renderNewNotebook('canvas');
  const onOpenIdsChange = jest.fn();
  services.sessions.subscribe(onOpenIdsChange);
  await pressButton('Insert');

  screen.unmount();
  await advanceTime();

  expect(onOpenIdsChange).toHaveBeenCalledWith([]);
});

test('a drag moves its own frame although sync deleted an earlier one meanwhile', async () => {
  const { services, session } = await renderNewNotebook('design');
  const { notebookId } = session;
  const upserts = ['B', 'C'].map((name, index) => buildFrame({ notebookId, name, order: index + 1 }));
  await act(async () => session.commitChange({ upserts }));
  for (const name of ['More', /Frame options/, 'Reorder frames']) await pressButton(name);
  await advanceTime(1000);
  await act(() => mergeRemoteDeletion(services.store, session.getRecords('frame')[0]));

  fireEvent(screen.getAllByRole('button', { name: /^C/ }).at(-1), 'dragEnd', {
    key: upserts[1].id,
    fromIndex: 2,
    toIndex: 0,
    keyToIndex: { [upserts[1].id]: 0, [upserts[0].id]: 2 },
  });

  await advanceTime(20);

  expect(session.getRecords('frame')).toMatchObject([{ name: 'C' }, { name: 'B' }]);
});

test('two queued taps on a menu entry run it once', async () => {
  const { getItems } = await renderNewNotebook('canvas');
  await pressButton('Insert');

  await pressTwice('Sticky note');

  expect(getItems('sticky')).toHaveLength(1);
});

test('Try again opens a notebook whose first read failed', async () => {
  const { adapters } = await renderNewNotebook('canvas');
  await pressButton('Back');
  await advanceTime(5000);
  const list = jest.spyOn(adapters.fileStore, 'list').mockRejectedValue(new Error('EIO'));
  await pressButton(/^Untitled canvas/);
  list.mockRestore();

  await pressButton('Try again');

  expect(screen.getByTestId('editor')).toBeOnTheScreen();
});

describe('a study notebook that sync leaves without pages', () => {
  async function renderStudyWithoutPages() {
    const app = await renderStudy({ isTablet: true });
    await act(() => mergeRemoteDeletion(app.services.store, app.session.getRecords('page')[0]));
    return app;
  }

  test('still shows its PDF', async () => {
    await renderStudyWithoutPages();

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  test('offers to add a page', async () => {
    await renderStudyWithoutPages();

    await pressButton('Add page');

    expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  });
});
