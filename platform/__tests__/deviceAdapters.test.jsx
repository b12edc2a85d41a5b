import { render } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Camera, CameraView } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { addEventListener } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';

import { assets } from '../assets';
import { camera } from '../camera';
import { clipboard } from '../clipboard';
import { haptics } from '../haptics';
import { linking } from '../linking';
import { network } from '../network';
import { printer } from '../printer';
import { secureStore } from '../secureStore';
import { sharing } from '../sharing';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'file:///Print/1.pdf' }) }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device',
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('an asset is read from its downloaded copy, because a bundled Android resource has no file', async () => {
  Asset.fromModule.mockReturnValue({
    uri: 'viewer',
    downloadAsync: async () => ({ localUri: 'file:///cache/viewer.html' }),
  });
  File.mockImplementationOnce((uri) => ({ text: async () => `text of ${uri}` }));

  expect(await assets.readText(1)).toBe('text of file:///cache/viewer.html');
});

test('a file is shared with its MIME type, which Android needs to offer the right apps', async () => {
  await sharing.shareFile({ uri: 'file:///Notes.pdf', fileName: 'Notes.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///Notes.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Notes.pdf',
  });
});

test('markup is copied without an inputFormat, which means plain text', async () => {
  await clipboard.copyText('<b>x</b>');

  expect(setStringAsync.mock.calls).toEqual([['<b>x</b>']]);
});

test("an impact is light, where the library's default is medium", async () => {
  await haptics.playImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

describe('camera', () => {
  test('reports a refused permission as false', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await camera.requestPermission()).toBe(false);
  });

  test("takePicture works detached from the viewfinder's ref", async () => {
    const picture = { uri: 'file:///Camera/1.jpg', width: 3024, height: 4032 };
    const viewfinderRef = createRef();
    render(<camera.Viewfinder ref={viewfinderRef} />);
    CameraView.mock.lastCall[0].ref.current = { takePictureAsync: async () => picture };

    const { takePicture } = viewfinderRef.current;

    expect(await takePicture()).toEqual(picture);
  });
});

describe('network', () => {
  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false }, false],
    [{}, true],
  ])('isOnline for %j is %s', async (state, expected) => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await network.isOnline()).toBe(expected);
  });
});

describe('printer', () => {
  test('removes the printed file even if it cannot be read', async () => {
    const file = { bytes: () => Promise.reject(new Error('EIO')), delete: jest.fn() };
    File.mockImplementation(() => file);

    await expect(printer.printToPdf({ html: '', width: 595, height: 842 })).rejects.toThrow('EIO');

    expect(file.delete).toHaveBeenCalled();
  });
});

describe('linking', () => {
  test('passes a listener the URL of each event', () => {
    const listener = jest.fn();
    linking.subscribe(listener);

    addEventListener.mock.lastCall[1]({ url: 'nibfolio://notebook/1' });

    expect(listener).toHaveBeenCalledWith('nibfolio://notebook/1');
  });
});

describe('secureStore', () => {
  test('keeps a secret out of backups to other devices', async () => {
    await secureStore.setItem('password', 'secret');

    expect(setItemAsync).toHaveBeenCalledWith('password', 'secret', { keychainAccessible: 'this-device' });
  });
});
