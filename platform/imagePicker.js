import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

/**
 * @typedef {object} SourceImage
 * @property {string} uri A temporary copy, for `imageManipulator`.
 * @property {number} width In pixels. Not positive if the system cannot tell.
 * @property {number} height
 * @property {string} [mimeType]
 */

/** The system's photo picker and camera. Both resolve to `SourceImage[]`, which is empty if the user cancels. */
export const imagePicker = {
  /** Needs no permission: the picker runs outside the app. */
  async pickImages({ multiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    });
    return assets ?? [];
  },

  /** Needs `camera.requestPermission` first. */
  takePhoto: async () => (await launchCameraAsync({ mediaTypes: ['images'] })).assets ?? [],
};
