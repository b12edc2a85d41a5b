/** Makes the memory `fileStore` reject every write that would take it over its present size. */
export async function fillDisk(fileStore) {
  const capacity = await fileStore.getSize('');
  for (const methodName of ['write', 'append']) {
    const writeContent = fileStore[methodName];
    fileStore[methodName] = async (path, content) => {
      if ((await fileStore.getSize('')) + content.length > capacity) throw new Error('ENOSPC');
      return writeContent(path, content);
    };
  }
}
