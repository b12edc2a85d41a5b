import { requireOptionalNativeModule } from 'expo';
import * as QuickActions from 'expo-quick-actions';

import { createSystemSearch } from '../systemSearch';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-quick-actions', () => ({ setItems: jest.fn(), initial: { id: 'nibfolio://notebook/1' } }));

test('Android gets the first four entries as shortcuts', async () => {
  const entries = ['a', 'b', 'c', 'd', 'e'].map((title) => ({ url: `url-${title}`, title }));

  await createSystemSearch().replaceEntries(entries);

  expect(QuickActions.setItems).toHaveBeenCalledWith(
    ['a', 'b', 'c', 'd'].map((title) => ({ id: `url-${title}`, title })),
  );
});

test('the shortcut that launched the app is the initial URL', async () => {
  expect(await createSystemSearch().getInitialUrl()).toBe('nibfolio://notebook/1');
});

test('a Spotlight result that was taken as the initial URL is not delivered again', async () => {
  const takePendingUrl = jest.fn().mockResolvedValueOnce('nibfolio://notebook/2').mockResolvedValue(null);
  const addListener = jest.fn();
  requireOptionalNativeModule.mockReturnValueOnce({ takePendingUrl, addListener });
  const systemSearch = createSystemSearch();
  const listener = jest.fn();
  systemSearch.subscribe(listener);
  const [[, emitPendingUrl]] = addListener.mock.calls;

  expect(await systemSearch.getInitialUrl()).toBe('nibfolio://notebook/2');
  await emitPendingUrl();

  expect(listener).not.toHaveBeenCalled();
});
