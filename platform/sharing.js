import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Opens the share sheet for the file at `uri` (see `FileStore.getUri`), which must be named `fileName`. */
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
