import { parseEntryPath, sumSizes, VOLUME_BYTE_COUNT } from './archiveLayout';
import { BLOCK_BYTE_COUNT } from './consumeZipStream';
import { scaleProgress } from './createProgressReporter';
import { openArchive } from './openArchive';
import { AppError } from '../../utils/AppError';
import { createChecksum } from '../../utils/checksum';
import { groupBy } from '../../utils/collections';

/** JSZip needs a whole archive in memory. */
export const MAX_ARCHIVE_BYTE_COUNT = 2 * VOLUME_BYTE_COUNT;

export function assertArchiveSize(size) {
  if (size > MAX_ARCHIVE_BYTE_COUNT)
    throw new AppError('backup-file-too-large', `size ${size} exceeds ${MAX_ARCHIVE_BYTE_COUNT}`);
}

/** Verifies each entry of `volume`, and writes those that this device lacks to the extraction directory. */
async function extractVolume({ fileStore, directory, localFileNames }, volume, reportProgress) {
  const totalByteCount = sumSizes(volume.manifest.entries);
  let unpackedByteCount = 0;
  for (const entry of volume.manifest.entries) {
    const outputPath = `${directory}/${entry.path}`;
    const isNeeded = !localFileNames.has(parseEntryPath(entry.path).filePath);
    const expectedByteCount = unpackedByteCount + entry.size;
    const checksum = createChecksum();
    if (isNeeded) await fileStore.write(outputPath, '');
    await volume.readEntry(entry.path, async (block) => {
      checksum.addBytes(block);
      unpackedByteCount += block.length;
      if (isNeeded && unpackedByteCount <= expectedByteCount) await fileStore.append(outputPath, block);
      await reportProgress(unpackedByteCount / totalByteCount);
    });
    if (unpackedByteCount !== expectedByteCount || checksum.getValue() !== entry.checksum)
      throw new AppError(
        'backup-damaged',
        `entry "${entry.path}" does not match its checksum ${entry.checksum}`,
      );
  }
}

async function extractSource(extraction, source, reportProgress) {
  const { manifests } = extraction;
  assertArchiveSize(source.size);
  for (const volume of await openArchive(await source.readBytes())) {
    const { backupId, volumeNumber } = volume.manifest;
    if (manifests.some((manifest) => manifest.backupId !== backupId))
      throw new AppError('backup-mixed', `backupId ${backupId} differs from ${manifests[0].backupId}`);
    if (manifests.some((manifest) => manifest.volumeNumber === volumeNumber)) continue;
    manifests.push(volume.manifest);
    await extractVolume(extraction, volume, reportProgress);
  }
}

function assertAllVolumes(manifests) {
  const [{ volumeCount }] = manifests;
  const missingNumbers = Array.from({ length: volumeCount }, (_, index) => index + 1).filter((number) =>
    manifests.every(({ volumeNumber }) => volumeNumber !== number),
  );
  if (missingNumbers.length === 0) return;
  throw new AppError('backup-volume-missing', `volumes ${missingNumbers} of ${volumeCount} are missing`, {
    missingNumbers,
    volumeCount,
  });
}

async function joinParts({ fileStore, directory }, parts, reportProgress) {
  for (const { path, filePath, size } of parts.sort(
    (first, second) => first.partNumber - second.partNumber,
  )) {
    for (let offset = 0; offset < size; offset += BLOCK_BYTE_COUNT) {
      const block = await fileStore.readRange(`${directory}/${path}`, offset, BLOCK_BYTE_COUNT);
      await fileStore.append(`${directory}/${filePath}`, block);
      await reportProgress(1);
    }
    await fileStore.remove(`${directory}/${path}`);
  }
}

/**
 * Verifies the archives `sources` (`{name, size?, readBytes()}`, in any order), one at a time, and unpacks them
 * to `directory`. Resolves to `{backupId, createdAt, directory, filePaths}`. An error about one of the
 * archives has its name in `details.fileName`.
 */
export async function extractBackup({ fileStore, media }, { sources, directory }, reportProgress) {
  const localFileNames = new Set(await media.listFileNames());
  const manifests = [];
  const extraction = { fileStore, directory, localFileNames, manifests };
  for (const [index, source] of sources.entries()) {
    const reportSourceProgress = scaleProgress(
      reportProgress,
      index / sources.length,
      (index + 1) / sources.length,
    );
    await extractSource(extraction, source, reportSourceProgress).catch((error) => {
      throw Object.assign(error, { details: { fileName: source.name } });
    });
  }
  assertAllVolumes(manifests);

  const parts = manifests
    .flatMap(({ entries }) => entries)
    .map((entry) => ({ ...entry, ...parseEntryPath(entry.path) }));
  const partsByFilePath = groupBy(parts, ({ filePath }) => filePath);
  for (const [filePath, fileParts] of partsByFilePath) {
    if (fileParts.length > 1 && !localFileNames.has(filePath))
      await joinParts(extraction, fileParts, reportProgress);
  }
  const [{ backupId, createdAt }] = manifests;
  return { backupId, createdAt, directory, filePaths: new Set(partsByFilePath.keys()) };
}
