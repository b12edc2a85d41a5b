import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { openTestNotebook } from '../../test/drivers/openTestNotebook';
import { pressButton, renderApp } from '../../test/drivers/renderApp';
import { createTestAdapters } from '../../test/fakes/createTestAdapters';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a library saved by a newer version asks for an update', async () => {
  const adapters = createTestAdapters();
  await adapters.fileStore.write('library/1.journal', '{"formatVersion":99}\n');

  await renderApp({ adapters });

  expect(screen.getByText('Update the app to open this')).toBeOnTheScreen();
});

test('"Try again" reloads the app after storage could not be read', async () => {
  const adapters = createTestAdapters();
  jest.spyOn(adapters.fileStore, 'list').mockRejectedValueOnce(new Error('EIO'));
  await renderApp({ adapters });

  await pressButton('Try again');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a screen that crashes offers the way back to the Library', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.sessions, 'acquireSession').mockImplementation(() => {
    throw new Error('injected failure');
  });
  await pressButton('New canvas notebook');

  await pressButton('Back to Library');

  expect(screen.getAllByTestId('notebook-card')).toHaveLength(1);
});

test('the library opens on a full disk', async () => {
  const { fileStore } = await openTestNotebook();
  const adapters = createTestAdapters({ fileStore });
  const rejectWrite = () => Promise.reject(new Error('ENOSPC'));
  for (const store of [fileStore, adapters.cacheStore])
    Object.assign(store, { write: rejectWrite, append: rejectWrite });
  adapters.keyValueStore.setItem = rejectWrite;

  await renderApp({ adapters });

  expect(screen.getAllByTestId('notebook-card')).toHaveLength(1);
});
