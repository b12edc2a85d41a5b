function getPasswordKey(fileName) {
  return `pdf-password.${fileName.split('/').at(-1)}`;
}

/** Keeps the password of each protected PDF, by its `fileUri`, outside everything that is synced or backed up. */
export function createPasswordStore(secureStore) {
  return {
    /** Resolves to null if this device has no password for the file. */
    getPassword: (fileName) => secureStore.getItem(getPasswordKey(fileName)),
    setPassword: (fileName, password) => secureStore.setItem(getPasswordKey(fileName), password),
  };
}
