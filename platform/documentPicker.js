import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/**
 * @typedef {object} PickedFile
 * @property {string} uri For `FileStore.importFile`. Valid until `release`.
 * @property {string} name
 * @property {number} [size] In bytes. A cloud drive on Android may not know it.
 * @property {() => void} release Removes the temporary copy, if there is one.
 */

function toOriginalFile({ uri, name, size }) {
  return { uri, name, size: size ?? undefined, release() {} };
}

function toCopiedFile({ uri, name }) {
  const file = new File(uri);
  return { uri, name, size: file.size, release: () => file.exists && file.delete() };
}

export const documentPicker = {
  /** @returns {Promise<PickedFile[]>} Empty if the user cancels. */
  async pickFiles({ mimeTypes, multiple = false }) {
    // Android would download and copy each file on the UI thread, before any size limit is checked.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, copyToCacheDirectory });
    return assets?.map(copyToCacheDirectory ? toCopiedFile : toOriginalFile) ?? [];
  },
};
