/** A URL of the form `blob:…#name` stands for a file that another app sends. */
export const incomingFiles = {
  async findFile(url) {
    if (!url.startsWith('blob:')) return null;
    const [uri, encodedName] = url.split('#');
    const { size } = await (await fetch(uri)).blob();
    return { uri, name: decodeURIComponent(encodedName), size, release: () => URL.revokeObjectURL(uri) };
  },
};
