import { appendFile, getAudioSize } from './audioFiles';
import { createFileName } from '../../model/export/fileNames';

/** Emptied before the next share and not after this one, because the receiving app may read the file later. */
const SHARED_DIRECTORY = 'shared-audio';

/** Opens the share sheet with a copy of the audio of a recording, named after its title. */
export async function shareAudio({ cacheStore, fileStore, sharing }, { audioUri, title }) {
  const size = await getAudioSize(fileStore, audioUri);
  const fileName = createFileName(title.replaceAll(':', '.'), '.m4a');
  const path = `${SHARED_DIRECTORY}/${fileName}`;
  await cacheStore.remove(SHARED_DIRECTORY);
  await appendFile({ fileStore, path: audioUri }, { fileStore: cacheStore, path }, size);
  await sharing.shareFile({ uri: await cacheStore.getUri(path), fileName, mimeType: 'audio/mp4' });
}
