// `npm run test:android` runs this file again, under the Android preset.
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { attachEditor } from '../../test/drivers/editorDriver';
import { pressButton } from '../../test/drivers/renderApp';
import { createTestAdapters } from '../../test/fakes/createTestAdapters';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-file-system', () => require('../../test/fakes/expoFileSystemOnNode'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
// These two need their native modules as soon as they load.
jest.mock('expo-audio', () => ({ AudioQuality: {}, IOSOutputFormat: {} }));
jest.mock('expo-speech-recognition', () => ({}));
// Jest turns every asset module into a placeholder that has no file.
jest.mock('../assets', () => ({
  assets: require('../../test/fakes/createTestAdapters').createTestAdapters().assets,
}));

const sandboxPath = mkdtempSync(path.join(tmpdir(), 'nibfolio-'));
let app;

beforeAll(() => {
  Paths.cache = new Directory(pathToFileURL(sandboxPath).href, 'cache');
  Paths.document = new Directory(pathToFileURL(sandboxPath).href, 'document');
  require('../../index');
  const [[renderRoot]] = registerRootComponent.mock.calls;
  app = renderRoot();
});

afterAll(() => rmSync(sandboxPath, { recursive: true }));

test('the production entry hands the app a real adapter for every stand-in', () => {
  expect(Object.keys(app.props.adapters).sort()).toEqual(Object.keys(createTestAdapters()).sort());
});

test('the production app starts, and saves a stroke in the document directory', async () => {
  render(app);
  await screen.findByText('Create your first notebook');
  await pressButton('New design notebook');
  const { editor, session, dragPointer } = await attachEditor();

  await dragPointer([
    [50, 50],
    [150, 150],
  ]);

  const inkPath = `nibfolio/notebooks/${session.notebookId}/ink/${editor.getSurface().id}`;
  expect(new Directory(Paths.document, inkPath).size).toBeGreaterThan(0);
});
