import { screen } from '@testing-library/react-native';

import { createTestAdapters } from '../../test/createTestAdapters';
import { pressButton, renderApp } from '../../test/renderApp';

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

test('"Try again" opens the library after storage could not be read', async () => {
  const adapters = createTestAdapters();
  jest.spyOn(adapters.fileStore, 'list').mockRejectedValueOnce(new Error('EIO'));
  await renderApp({ adapters });

  await pressButton('Try again');

  expect(await screen.findByText('Create your first notebook')).toBeOnTheScreen();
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
