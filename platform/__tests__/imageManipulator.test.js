import { ImageManipulator } from 'expo-image-manipulator';

import { imageManipulator } from '../imageManipulator';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ exists: true, bytes: async () => Uint8Array.of(1), delete: jest.fn() })),
}));

const OPTIONS = { maxSide: 2048, extension: 'jpg' };

function mockContext({ w, h }) {
  const image = {
    width: w,
    height: h,
    saveAsync: jest.fn(async () => ({ uri: 'file:///out.jpg' })),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  [
    { w: 3000, h: 4000 },
    { width: 1536, height: 2048 },
  ],
  [
    { w: 640, h: 480 },
    { width: 640, height: 480 },
  ],
  [
    { w: 20000, h: 2 },
    { width: 2048, height: 1 },
  ],
])('resizes an upright image of %j to %j', async (size, expectedSize) => {
  const { context } = mockContext(size);

  await imageManipulator.normalizeImage('file:///photo.heic', OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('releases the native bitmaps when saving fails', async () => {
  const { context, image } = mockContext({ w: 3000, h: 4000 });
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageManipulator.normalizeImage('file:///photo.heic', OPTIONS)).rejects.toThrow('ENOSPC');

  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalledTimes(2);
});
