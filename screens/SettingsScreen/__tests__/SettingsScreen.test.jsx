import { screen } from '@testing-library/react-native';

import appConfig from '../../../app.json';
import { pressButton, renderApp } from '../../../test/drivers/renderApp';

// On the phone, the build embeds app.json for expo-constants.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const { expo: expoConfig } = require('../../../app.json');
  return { __esModule: true, ...constants, default: { ...constants.default, expoConfig } };
});

async function renderSettings() {
  const app = await renderApp();
  await pressButton('Settings', 'tab');
  return app;
}

test('shows the version in app.json', async () => {
  await renderSettings();

  expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
});

test('measures storage again each time it comes to the front', async () => {
  const { services } = await renderSettings();
  await pressButton('Library', 'tab');
  await services.media.saveBytes(new Uint8Array(2_000_000), 'pdf');

  await pressButton('Settings', 'tab');

  expect(screen.getByText('2 MB')).toBeOnTheScreen();
  expect(screen.getByText(/Attachments 2 MB/)).toBeOnTheScreen();
});

test('says so when storage cannot be measured', async () => {
  const { adapters } = await renderApp();
  jest.spyOn(adapters.fileStore, 'getSize').mockRejectedValue(new Error('I/O error'));

  await pressButton('Settings', 'tab');

  expect(screen.getByText('Couldn’t be measured just now')).toBeOnTheScreen();
});

test('"Draw with finger" switches the setting', async () => {
  const { services } = await renderSettings();

  await pressButton('Draw with finger', 'switch');

  expect(services.settings.getState().drawWithFinger).toBe(false);
});

test('the privacy page says what the account, the server and the AI provider keep', async () => {
  await renderSettings();

  await pressButton('Privacy');

  expect(screen.getByText('Your account holds no notebook content')).toBeOnTheScreen();
  expect(screen.getByText('Our server keeps no requests')).toBeOnTheScreen();
  expect(screen.getByText(/^OpenAI may keep a request for up to 30 days/)).toBeOnTheScreen();
});
