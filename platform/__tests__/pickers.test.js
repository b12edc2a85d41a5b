import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { documentPicker } from '../documentPicker';
import { imagePicker } from '../imagePicker';
import { incomingFiles } from '../incomingFiles';

const mockGetDetails = jest.fn();

jest.mock('expo', () => ({ requireNativeModule: () => ({ getDetails: mockGetDetails }) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));

const CANCELLATION = { canceled: true, assets: null };
const CONTENT_URI = 'content://media/external/file/1000012345';
const deleteFile = jest.fn();

async function pickDocument(asset) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Notes.pdf', ...asset }] });
  const [file] = await documentPicker.pickFiles({ mimeTypes: ['application/pdf'] });
  return file;
}

beforeEach(() => {
  jest.restoreAllMocks();
  deleteFile.mockClear();
  File.mockImplementation(() => ({ exists: true, size: 120, delete: deleteFile }));
});

describe('documentPicker', () => {
  test('resolves to no files when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLATION);

    expect(await documentPicker.pickFiles({ mimeTypes: ['*/*'] })).toEqual([]);
  });

  test('on iOS, releasing a file removes its copy', async () => {
    (await pickDocument({ uri: 'file:///Caches/DocumentPicker/1.pdf' })).release();

    expect(deleteFile).toHaveBeenCalled();
  });

  describe('on Android', () => {
    beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

    test('asks for no copy', async () => {
      await pickDocument({ uri: CONTENT_URI });

      expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
    });

    test("releasing a file keeps the user's original", async () => {
      (await pickDocument({ uri: CONTENT_URI })).release();

      expect(deleteFile).not.toHaveBeenCalled();
    });

    test('an unknown size is not reported as 0', async () => {
      expect((await pickDocument({ uri: CONTENT_URI, size: null })).size).toBeUndefined();
    });
  });
});

describe('imagePicker', () => {
  test('resolves to no images when the user cancels the photo picker', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLATION);

    expect(await imagePicker.pickImages({ multiple: true })).toEqual([]);
  });

  test('resolves to no images when the user cancels the camera', async () => {
    launchCameraAsync.mockResolvedValue(CANCELLATION);

    expect(await imagePicker.takePhoto()).toEqual([]);
  });
});

describe('incomingFiles', () => {
  test('ignores a deep link', async () => {
    expect(await incomingFiles.findFile('nibfolio://notebook/1')).toBeNull();
  });

  test("names a content URI by its provider's display name", async () => {
    mockGetDetails.mockResolvedValue({ name: 'Week 3.pdf', size: 120 });

    expect(await incomingFiles.findFile(CONTENT_URI)).toMatchObject({ name: 'Week 3.pdf', size: 120 });
  });

  test('names a file URL by its decoded last segment', async () => {
    expect((await incomingFiles.findFile('file:///Documents/Inbox/Week%203.pdf')).name).toBe('Week 3.pdf');
  });

  test.each([
    ['file:///app/Documents/Inbox/Notes.pdf', 1],
    ['file:///other-app/Notes.pdf', 0],
  ])('releasing %s deletes %i files', async (url, expectedCount) => {
    (await incomingFiles.findFile(url)).release();

    expect(deleteFile).toHaveBeenCalledTimes(expectedCount);
  });
});
