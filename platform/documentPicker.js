import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * @typedef {object} PickedFile
 * @property {string} uri A temporary copy, for `FileStore.importFile`.
 * @property {string} name
 * @property {number} size In bytes.
 * @property {() => void} release Removes the temporary copy.
 */

function toPickedFile({ uri, name }) {
  const file = new File(uri);
  return { uri, name, size: file.size, release: () => file.exists && file.delete() };
}

export const documentPicker = {
  /** @returns {Promise<PickedFile[]>} Empty if the user cancels. */
  async pickFiles({ mimeTypes, multiple = false }) {
    const result = await getDocumentAsync({ type: mimeTypes, multiple, copyToCacheDirectory: true });
    return result.canceled ? [] : result.assets.map(toPickedFile);
  },
};
