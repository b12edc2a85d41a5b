import { limitSize } from '../../model/geometry/sizes';

const MIME_TYPES_BY_EXTENSION = { jpg: 'image/jpeg', png: 'image/png' };

export const imageManipulator = {
  removeTemporaryImage: (uri) => URL.revokeObjectURL(uri),

  async normalizeImage(uri, { maxSide, extension }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), {
      imageOrientation: 'from-image',
    });
    const size = limitSize({ w: bitmap.width, h: bitmap.height }, maxSide);
    const canvas = new OffscreenCanvas(size.w, size.h);
    const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
    context.drawImage(bitmap, 0, 0, size.w, size.h);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: MIME_TYPES_BY_EXTENSION[extension], quality: 0.88 });
    return { bytes: new Uint8Array(await blob.arrayBuffer()), size };
  },
};
