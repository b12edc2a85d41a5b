import { listMediaReferences } from './mediaReferences';
import { SYNC_MEDIA_RETENTION_MS } from '../storage/removeUnreferencedMedia';

function isComplete(chunks) {
  return chunks.length > 0 && new Set(chunks.map((chunk) => chunk.index)).size === chunks[0].chunkCount;
}

/** Compares the referenced media with the device and the drive. Each list holds `{fileName, chunks}`. */
export async function planMediaTransfers({ ledger, listing, media, clock }) {
  const localNames = new Set(await media.listFileNames());
  const files = listMediaReferences(ledger).map(({ fileName, deletedAt }) => {
    const chunks = listing.chunksByFileName.get(fileName) ?? [];
    return { fileName, deletedAt, chunks, isLocal: localNames.has(fileName), isOnDrive: isComplete(chunks) };
  });
  const liveFiles = files.filter((file) => file.deletedAt === null);
  const deletedFiles = files.filter((file) => file.deletedAt !== null);
  const missingFiles = liveFiles.filter((file) => !file.isLocal);

  return {
    missingFiles,
    downloads: missingFiles
      .filter((file) => file.isOnDrive)
      .sort((first, second) => first.chunks.length - second.chunks.length),
    uploads: liveFiles.filter((file) => file.isLocal && !file.isOnDrive),
    removals: deletedFiles,
    hasExpiredFiles: deletedFiles.some(
      (file) => file.isLocal && file.deletedAt <= clock.now() - SYNC_MEDIA_RETENTION_MS,
    ),
  };
}
