function toPickedFile(file) {
  const uri = URL.createObjectURL(file);
  return { uri, name: file.name, size: file.size, release: () => URL.revokeObjectURL(uri) };
}

export const documentPicker = {
  pickFiles({ mimeTypes, multiple = false }) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mimeTypes.join(),
      multiple,
    });
    return new Promise((resolve) => {
      input.addEventListener('change', () => resolve([...input.files].map(toPickedFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    });
  },
};
