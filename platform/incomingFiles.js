import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';

/** iOS puts its own copy of an incoming file here. Any other file belongs to the app that sent it. */
const IOS_INBOX_PATH = '/Documents/Inbox/';

/** An Android content URI usually ends in an opaque id, so `modules/content-uri` asks its provider. */
async function findContent(uri) {
  const { name, size } = await requireNativeModule('ContentUri').getDetails(uri);
  return { uri, name: name ?? '', size: size ?? undefined, release() {} };
}

function findLocalFile(uri) {
  const file = new File(uri);
  return {
    uri,
    name: decodeURIComponent(uri.split('/').at(-1)),
    size: file.size,
    release: () => uri.includes(IOS_INBOX_PATH) && file.exists && file.delete(),
  };
}

/** Files that another app sends with "Open in Nibfolio". Their URLs arrive through `linking`. */
export const incomingFiles = {
  /** Resolves to the `PickedFile` at `url`, or null if `url` is not a file URL. */
  async findFile(url) {
    if (url.startsWith('content:')) return findContent(url);
    return url.startsWith('file:') ? findLocalFile(url) : null;
  },
};
