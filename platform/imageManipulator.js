import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { limitSize } from '../model/geometry/sizes';

const SAVE_OPTIONS_BY_EXTENSION = {
  jpg: { format: SaveFormat.JPEG, compress: 0.88 },
  png: { format: SaveFormat.PNG },
};

function removeTemporaryImage(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const imageManipulator = {
  /** Removes the file of a `SourceImage`. */
  removeTemporaryImage,

  /**
   * Re-encodes any image that the system can decode as `extension` ('jpg' or 'png'): with its EXIF
   * orientation applied, without metadata, and at most `maxSide` pixels long.
   *
   * @returns {Promise<{bytes: Uint8Array, size: {w: number, h: number}}>}
   */
  async normalizeImage(uri, { maxSide, extension }) {
    const context = ImageManipulator.manipulate(uri);
    let original;
    let resized;
    try {
      // Only a rendered image has the size that results from its EXIF orientation.
      original = await context.renderAsync();
      const size = limitSize({ w: original.width, h: original.height }, maxSide);
      resized = await context.resize({ width: size.w, height: size.h }).renderAsync();
      const output = await resized.saveAsync(SAVE_OPTIONS_BY_EXTENSION[extension]);
      const bytes = await new File(output.uri).bytes();
      removeTemporaryImage(output.uri);
      return { bytes, size };
    } finally {
      [original, resized, context].forEach((sharedObject) => sharedObject?.release());
    }
  },
};
