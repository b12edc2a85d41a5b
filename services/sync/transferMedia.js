// Media files travel in chunks, so memory use is bounded and an interrupted transfer resumes.
import { formatChunkName } from './driveNames';
import { computeChecksum } from '../../utils/checksum';
import { MEDIA_DIRECTORY } from '../storage/openMediaFiles';

export const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;
const DOWNLOADS_DIRECTORY = 'sync/downloads';

async function uploadFile({ fileStore, driveClient, mediaBacklog }, { fileName, chunks }, onFraction) {
  const chunkCount = Math.max(1, Math.ceil((await fileStore.getSize(fileName)) / CHUNK_BYTE_COUNT));
  for (let index = 0; index < chunkCount; index += 1) {
    if (chunks.some((chunk) => chunk.index === index)) continue;
    onFraction(index / chunkCount);
    const bytes = await fileStore.readRange(fileName, index * CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT);
    const checksum = await computeChecksum(bytes);
    await driveClient.uploadFile(formatChunkName({ fileName, index, chunkCount, checksum }), bytes);
  }
  mediaBacklog.unsentFileCount -= 1;
}

async function downloadFile(
  { fileStore, driveClient, media, mediaBacklog },
  { fileName, chunks },
  onFraction,
) {
  const partialPath = fileName.replace(MEDIA_DIRECTORY, DOWNLOADS_DIRECTORY);
  const savedByteCount = (await fileStore.getSize(partialPath)) ?? 0;
  const [{ chunkCount }] = chunks;

  for (let index = Math.floor(savedByteCount / CHUNK_BYTE_COUNT); index < chunkCount; index += 1) {
    onFraction(index / chunkCount);
    const chunk = chunks.find((candidate) => candidate.index === index);
    const bytes = chunk && (await driveClient.downloadFile(chunk));
    if (!bytes) return;
    // An interrupted append saved the start of this chunk.
    await fileStore.append(
      partialPath,
      bytes.subarray(Math.max(0, savedByteCount - index * CHUNK_BYTE_COUNT)),
    );
  }
  await media.commitFile(partialPath, fileName);
  mediaBacklog.missingFileCount -= 1;
}

async function transferFiles(run, { phase, files, transferFile }) {
  for (const [index, file] of files.entries()) {
    await transferFile(run, file, (fraction) =>
      run.onProgress({ phase, completedCount: index + fraction, totalCount: files.length }),
    );
  }
}

export function uploadMedia(run, { uploads }) {
  return transferFiles(run, { phase: 'upload', files: uploads, transferFile: uploadFile });
}

export async function downloadMedia(run, { downloads, missingFiles }) {
  if (missingFiles.length === 0) await run.fileStore.remove(DOWNLOADS_DIRECTORY);
  await transferFiles(run, { phase: 'download', files: downloads, transferFile: downloadFile });
}

export async function removeDeletedMedia({ driveClient }, { removals }) {
  for (const { name } of removals.flatMap((file) => file.chunks)) await driveClient.removeFile(name);
}
