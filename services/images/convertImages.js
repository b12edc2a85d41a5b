import { AppError } from '../../utils/AppError';

/** The largest output of the cameras that are sold as 50 megapixels. */
const MAX_PIXEL_COUNT = 8192 * 6144;
/** Formats that may have transparent pixels, which JPEG would turn black. */
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/gif', 'image/webp'];

function assertPixelCount({ width, height }) {
  const pixelCount = width * height;
  if (pixelCount <= MAX_PIXEL_COUNT) return;
  throw new AppError('image-too-large', `${width}×${height} exceeds ${MAX_PIXEL_COUNT} pixels`, {
    pixelCount,
  });
}

async function convertImage(imageManipulator, { uri, mimeType }, maxSide) {
  const extension = TRANSPARENT_MIME_TYPES.includes(mimeType) ? 'png' : 'jpg';
  try {
    return { ...(await imageManipulator.normalizeImage(uri, { maxSide, extension })), extension };
  } catch (error) {
    throw new AppError('image-unreadable', `cannot decode image of mimeType ${mimeType}: ${error.message}`);
  }
}

/**
 * Converts `sources` (`SourceImage[]`) one at a time to upright images at most `maxSide` pixels long, and
 * returns the results of `handleImage({bytes, extension, size})`. The pixel limit is checked for all of
 * them first. The sources' temporary files are removed in every case.
 */
export async function convertImages({ imageManipulator, sources, maxSide, signal, onProgress }, handleImage) {
  try {
    sources.forEach(assertPixelCount);
    const results = [];
    for (const source of sources) {
      if (signal?.aborted) break;
      results.push(await handleImage(await convertImage(imageManipulator, source, maxSide)));
      onProgress?.(results.length / sources.length);
    }
    return results;
  } finally {
    sources.forEach(({ uri }) => imageManipulator.removeTemporaryImage(uri));
  }
}
