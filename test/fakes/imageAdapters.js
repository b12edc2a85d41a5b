import { useEffect, useImperativeHandle } from 'react';

/** Returns a `SourceImage` that the stand-in below decodes. Its URI holds the bytes and the size. */
export function buildSourceImage(bytes, { w, h }, mimeType = 'image/jpeg') {
  return { uri: `test:${w}:${h}:${Buffer.from(bytes).toString('base64')}`, width: w, height: h, mimeType };
}

async function normalizeImage(uri) {
  const [scheme, w, h, base64] = uri.split(':');
  if (scheme !== 'test') throw new Error(`cannot decode ${uri}`);
  return { bytes: new Uint8Array(Buffer.from(base64, 'base64')), size: { w: Number(w), h: Number(h) } };
}

/** `camera.takePicture` is the mock behind the viewfinder's shutter. */
export function createTestImageAdapters() {
  const takePicture = jest.fn();

  function Viewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  return {
    camera: {
      Viewfinder,
      takePicture,
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
    },
    imageManipulator: { normalizeImage: jest.fn(normalizeImage), removeTemporaryImage: jest.fn() },
    imagePicker: { pickImages: jest.fn(async () => []), takePhoto: jest.fn(async () => []) },
  };
}
