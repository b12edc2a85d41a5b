import { File } from 'expo-file-system';

/** iOS puts its own copy of an incoming file here. Any other file belongs to the app that sent it. */
const IOS_INBOX_PATH = '/Documents/Inbox/';

/** Files that another app sends with "Open in Nibfolio". Their URLs arrive through `linking`. */
export const incomingFiles = {
  /** Resolves to the `PickedFile` at `url`, or null if `url` is not a file URL. */
  async findFile(url) {
    if (!/^(file|content):/.test(url)) return null;
    const file = new File(url);
    return {
      uri: url,
      // An Android document id encodes its volume and directories in the last path segment.
      name: decodeURIComponent(url.split('?')[0]).split('/').at(-1),
      size: file.size,
      release: () => file.uri.includes(IOS_INBOX_PATH) && file.exists && file.delete(),
    };
  },
};
