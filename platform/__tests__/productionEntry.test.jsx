import { registerRootComponent } from 'expo';

import { createTestAdapters } from '../../test/createTestAdapters';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// These two need their native modules as soon as they load.
jest.mock('expo-audio', () => ({ AudioQuality: {}, IOSOutputFormat: {} }));
jest.mock('expo-speech-recognition', () => ({}));

test('the production entry hands the app a real adapter for every stand-in', () => {
  require('../../index');

  const [[renderRoot]] = registerRootComponent.mock.calls;

  expect(Object.keys(renderRoot().props.adapters).sort()).toEqual(Object.keys(createTestAdapters()).sort());
});
