/** The secure store cannot list its keys, so the file names are kept under this key. */
const INDEX_KEY = 'pdf-password-index';

function getPasswordKey(fileName) {
  return `pdf-password.${fileName.split('/').at(-1)}`;
}

/** Keeps the password of each protected PDF, by its `fileUri`, outside everything that is synced or backed up. */
export function createPasswordStore(secureStore) {
  async function listFileNames() {
    return JSON.parse(await secureStore.getItem(INDEX_KEY)) ?? [];
  }

  return {
    listFileNames,
    /** Resolves to null if this device has no password for the file. */
    getPassword: (fileName) => secureStore.getItem(getPasswordKey(fileName)),

    async setPassword(fileName, password) {
      const fileNames = new Set(await listFileNames()).add(fileName);
      await secureStore.setItem(INDEX_KEY, JSON.stringify([...fileNames]));
      await secureStore.setItem(getPasswordKey(fileName), password);
    },

    async removePassword(fileName) {
      const otherNames = (await listFileNames()).filter((name) => name !== fileName);
      await secureStore.removeItem(getPasswordKey(fileName));
      await secureStore.setItem(INDEX_KEY, JSON.stringify(otherNames));
    },
  };
}
