import { RESTORED_ENTRY_PATTERN, sumSizes } from './archiveLayout';
import { consumeZipStream } from './consumeZipStream';
import { formatManifest, getManifestPath } from './manifest';
import { computeChecksum } from '../../utils/checksum';
import { MEDIA_DIRECTORY } from '../storage/openMediaFiles';

/** PDFs, images and audio are compressed already. Level 1 is the fastest, and Hermes has no JIT. */
function getCompressionOptions(path) {
  return path.startsWith(`${MEDIA_DIRECTORY}/`)
    ? { compression: 'STORE' }
    : { compression: 'DEFLATE', compressionOptions: { level: 1 } };
}

/** Zips the volume of `draft` at `volumeIndex`, and awaits `writeBlock(bytes)` for each block of the archive. */
export async function writeVolume({ fileStore, draft, volumeIndex, writeBlock, reportProgress }) {
  const JSZip = require('jszip');
  const { backupId, createdAt, volumes } = draft;
  const volumeNumber = volumeIndex + 1;
  const zip = new JSZip();
  const entries = [];
  // Each byte is read once and written once.
  const totalByteCount = 2 * sumSizes(volumes[volumeIndex]);
  let processedByteCount = 0;

  function reportBytes(bytes) {
    processedByteCount += bytes.length;
    return reportProgress(processedByteCount / totalByteCount);
  }

  for (const { path, sourcePath, offset, size } of volumes[volumeIndex]) {
    const bytes = await fileStore.readRange(sourcePath, offset, size);
    zip.file(path, bytes, { createFolders: false, ...getCompressionOptions(path) });
    if (RESTORED_ENTRY_PATTERN.test(path))
      entries.push({ path, size, checksum: await computeChecksum(bytes) });
    await reportBytes(bytes);
  }
  zip.file(
    getManifestPath(volumeNumber),
    formatManifest({ backupId, createdAt, volumeNumber, volumeCount: volumes.length, entries }),
  );

  await consumeZipStream(zip.generateInternalStream({ type: 'uint8array' }), async (block) => {
    await writeBlock(block);
    await reportBytes(block);
  });
}
