import { act, screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '../../../services/sync/createSyncScheduler';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { attachEditor } from '../../../test/drivers/editorDriver';
import { advanceTime, pressButton, renderApp } from '../../../test/drivers/renderApp';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { createTestDrive } from '../../../test/fakes/createTestDrive';
import { openSyncedDevices, readColors } from '../../../test/sync/openSyncedDevices';

const SWITCH_NAME = /Sync with your cloud drive/;

/** Renders a fresh install whose drive already holds the notebook of a `phone`. */
async function renderWithDrive(options) {
  const devices = await openSyncedDevices(options);
  return {
    ...devices,
    ...(await renderApp({ adapters: createTestAdapters({ drive: createTestDrive(devices.files) }) })),
  };
}

async function renderSyncScreen() {
  const app = await renderWithDrive();
  await act(app.services.sync.chooseLocation);
  await advanceTime();
  await pressButton('Sync status: Up to date');
  return app;
}

/** Opens the conflicts list after `editOnBothDevices(app)`. The phone's clock is the later one. */
async function renderConflicts(editOnBothDevices) {
  const app = await renderSyncScreen();
  await act(() => editOnBothDevices(app));
  await app.phone.runSync();
  await pressButton('Sync now');
  await pressButton('Review');
  return app;
}

async function completeSetup() {
  await pressButton('Settings', 'tab');
  await pressButton(SWITCH_NAME, 'switch');
  await pressButton('Choose folder');
}

test('first-time set-up turns sync on', async () => {
  await renderWithDrive();

  await completeSetup();

  expect(screen.getByText('Up to date · Just now')).toBeOnTheScreen();
});

test('cancelling the picker leaves sync off', async () => {
  const { adapters } = await renderWithDrive();
  adapters.drive.pickLocation = async () => null;

  await completeSetup();

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
});

test('denied access turns sync off and says why', async () => {
  const { adapters, services } = await renderSyncScreen();
  adapters.drive.fault = 'denied';

  await pressButton('Sync now');

  expect(screen.getByText('Sync turned off: no access')).toBeOnTheScreen();
  expect(services.settings.getState().syncEnabled).toBe(false);
});

test('offline, the details name the notebook that is waiting', async () => {
  const { adapters, services, surface } = await renderSyncScreen();

  await act(async () => adapters.network.setIsOnline(false));
  await act(() => services.store.loadAndApplyChange({ upserts: [buildStroke(surface)] }));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('1 notebook to send')).toBeOnTheScreen();
});

test('changing the folder copies the notebooks there', async () => {
  const { adapters, notebook } = await renderSyncScreen();
  const newDrive = createTestDrive();
  adapters.drive.openMediaStore = newDrive.openMediaStore;

  await pressButton('Change folder');
  await pressButton('Choose folder');

  expect([...newDrive.files.keys()]).toEqual([
    expect.stringContaining(notebook.id),
    expect.stringContaining('library'),
  ]);
});

test('a canvas that arrives before its page opens once the page follows', async () => {
  const { adapters, services, files } = await renderWithDrive({ kind: 'canvas' });
  const libraryBatchNames = [...files.keys()].filter((name) => name.includes('library'));
  jest.spyOn(adapters.drive.openMediaStore(), 'list').mockResolvedValueOnce(libraryBatchNames);
  await act(services.sync.chooseLocation);
  await pressButton(/^Notes/);
  expect(screen.getByText('Downloading notebook')).toBeOnTheScreen();

  await act(services.sync.syncNow);

  expect(screen.getByTestId('editor')).toBeOnTheScreen();
});

describe('a remote stroke that arrives in an open notebook', () => {
  async function receiveStroke() {
    const { services, phone, surface, stroke } = await renderWithDrive({ kind: 'canvas' });
    await act(services.sync.chooseLocation);
    await pressButton(/^Notes/);
    const driver = await attachEditor();
    await driver.dragPointer([
      [40, 60],
      [90, 90],
    ]);
    const viewportBefore = driver.editor.view.getViewport();
    const remoteStroke = buildStroke(surface, { positions: [[4000, 4000]] });
    await phone.saveRecords(remoteStroke);
    await phone.runSync();
    await advanceTime(POLL_INTERVAL_MS);
    return { ...driver, viewportBefore, stroke, remoteStroke };
  }

  test('appears without moving the viewport', async () => {
    const { editor, viewportBefore, remoteStroke } = await receiveStroke();

    expect(editor.getScene().getItem(remoteStroke.id)).toMatchObject(remoteStroke);
    expect(editor.view.getViewport()).toEqual(viewportBefore);
  });

  test('stays when the last local stroke is undone', async () => {
    const { getItems, stroke, remoteStroke } = await receiveStroke();

    await pressButton('Undo');

    expect(getItems('stroke')).toMatchObject([stroke, remoteStroke]);
  });
});

describe('a notebook renamed on two devices', () => {
  async function renameNotebook({ services, phone, notebook }) {
    services.library.updateRecord(notebook.id, { title: 'Physics' });
    phone.library.updateRecord(notebook.id, { title: 'Maths' });
  }

  test('takes the chosen title, without the label', async () => {
    const { services, notebook } = await renderConflicts(renameNotebook);

    await pressButton('Keep this earlier version');

    expect(services.library.getRecord(notebook.id).title).toBe('Physics');
    expect(screen.getByText('No conflicts')).toBeOnTheScreen();
  });

  test('shows both titles again after Undo', async () => {
    await renderConflicts(renameNotebook);
    await pressButton('Keep this earlier version');

    await pressButton('Undo');

    expect(screen.getByTestId('conflict-card')).toHaveTextContent(/Maths.*Physics \(conflict\)/);
  });
});

test('"Keep both" leaves two ordinary items on the other device', async () => {
  const { services, phone } = await renderConflicts(async (app) => {
    await app.services.store.loadAndApplyChange({ upserts: [{ ...app.stroke, color: 'red' }] });
    await app.phone.saveRecords({ ...app.stroke, color: 'blue' });
  });

  await pressButton('Keep both');
  await act(services.sync.syncNow);
  await phone.runSync();

  expect(await readColors(phone)).toEqual(['blue', 'red']);
});
