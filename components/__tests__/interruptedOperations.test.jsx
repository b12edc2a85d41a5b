import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createNotebookUrl } from '../../model/search/notebookUrls';
import { runImmediatesAsOnPhone } from '../../test/backup/runImmediatesAsOnPhone';
import { deferMockCall } from '../../test/deferMockCall';
import { askCloud, renderAskSheet } from '../../test/drivers/askDriver';
import { changeAppState } from '../../test/drivers/changeAppState';
import { deferNextCall } from '../../test/drivers/cloudDriver';
import { renderNewNotebook } from '../../test/drivers/editorDriver';
import { LONG_OPERATIONS } from '../../test/drivers/longOperations';
import {
  advanceTime,
  pressButton,
  pressTwice,
  renderApp,
  resizeWindow,
  SETTLE_DURATION_MS,
  TABLET_WINDOW,
} from '../../test/drivers/renderApp';
import { importFile, renderStudy } from '../../test/drivers/studyDriver';
import { DURATIONS_MS } from '../../theme/metrics';
import { REPEATED_PRESS_TIMEOUT_MS } from '../hooks/usePressGuard';

jest.mock('expo-keep-awake');

const LANDSCAPE_PHONE_WINDOW = { width: 844, height: 390 };
const PENDING_PROMISE = new Promise(() => {});

beforeEach(() => {
  runImmediatesAsOnPhone();
  AppState.addEventListener.mockClear();
  useKeepAwake.mockClear();
});

/** Rotates, resizes and backgrounds the app, and then follows a link that closes every screen but the Library. */
async function interruptApp({ adapters }) {
  [LANDSCAPE_PHONE_WINDOW, TABLET_WINDOW].forEach(resizeWindow);
  for (const appState of ['background', 'active']) await act(async () => changeAppState(appState));
  act(() => adapters.linking.receiveUrl(createNotebookUrl('missing')));
  await advanceTime(SETTLE_DURATION_MS);
}

test.each(LONG_OPERATIONS)(
  '%s finishes once despite double taps and interruptions',
  async (_, prepareOperation) => {
    const { app, buttonNames, stepMock, listResults } = await prepareOperation();
    const finishStep = deferMockCall(stepMock);
    for (const name of buttonNames) await pressTwice(name);

    await interruptApp(app);
    await finishStep();
    await advanceTime(SETTLE_DURATION_MS);

    expect(stepMock).toHaveBeenCalledTimes(1);
    expect(await listResults()).toHaveLength(1);
    expect(screen.queryAllByRole('progressbar')).toHaveLength(0);
  },
);

describe('a double tap', () => {
  test('creates one notebook', async () => {
    const { services } = await renderApp();

    await pressTwice('New canvas notebook');

    expect(services.library.getRecords('notebook')).toHaveLength(1);
  });

  test('opens one sheet', async () => {
    const { editor } = await renderNewNotebook('canvas');

    await pressTwice('More');

    expect(editor.overlays.state.getState().entries).toHaveLength(1);
  });

  test('goes back one screen', async () => {
    await renderNewNotebook('design');
    await pressButton('Flow map');

    await pressTwice('Back');

    expect(screen.getByTestId('editor')).toBeOnTheScreen();
  });

  test('on Undo undoes two steps', async () => {
    const { dragPointer, getItems } = await renderNewNotebook('canvas');
    await dragPointer([[40, 40]]);
    await dragPointer([[80, 80]]);

    await pressTwice('Undo');

    expect(getItems('stroke')).toEqual([]);
  });
});

test('a button whose task never ends works again after the timeout', async () => {
  const { pickFiles } = (await renderStudy({ hasPdf: false })).adapters.documentPicker;
  pickFiles.mockReturnValue(PENDING_PROMISE);
  await pressButton('Import PDF');

  await advanceTime(REPEATED_PRESS_TIMEOUT_MS);
  await pressButton('Import PDF');

  expect(pickFiles).toHaveBeenCalledTimes(2);
});

test('a sheet blocks touches only until it has appeared', async () => {
  await renderApp();
  await pressButton('New');
  const touchBlocker = screen.getByTestId('touch-blocker');

  await advanceTime(DURATIONS_MS.medium);

  expect(touchBlocker).not.toBeOnTheScreen();
});

test('a tap beside a progress dialog does not cancel its task', async () => {
  const { adapters } = await renderStudy({ hasPdf: false });
  jest.spyOn(adapters.fileStore, 'importFile').mockReturnValue(PENDING_PROMISE);
  await importFile(adapters);

  fireEvent.press(screen.getByTestId('dialog-backdrop'));

  expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
});

test('the screen stays awake during a paid request', async () => {
  deferNextCall(await renderAskSheet(), 'ask');

  await askCloud();

  expect(useKeepAwake).toHaveBeenCalled();
});
