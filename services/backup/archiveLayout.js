// Where each file of a backup goes: its path in the archive, and its volume.

export const VOLUME_BYTE_COUNT = 64_000_000;
export const LIBRARY_RECORDS_PATH = 'records/library.jsonl';
/** Matches the entries that a restore reads, and captures the file's path and the part number. */
export const RESTORED_ENTRY_PATTERN =
  /^(records\/(?:library|[0-9a-fA-F-]{36})\.jsonl|media\/[0-9a-f-]{36}\.[a-z0-9]{2,4})(?:\.(\d{3,}))?$/;

/** JSZip opens a volume in one task that visits every byte, so the volumes of a set are smaller. */
const MULTI_VOLUME_BYTE_COUNT = 16_000_000;
/** Allows for an entry's headers and manifest row. It also keeps a volume under zip's 65,535 entries. */
const ENTRY_OVERHEAD_BYTE_COUNT = 1024;

export function getRecordsPath(notebookId) {
  return `records/${notebookId}.jsonl`;
}

export function sumSizes(files) {
  return files.reduce((total, { size }) => total + size, 0);
}

export function parseEntryPath(entryPath) {
  const [, filePath, partNumber = 1] = RESTORED_ENTRY_PATTERN.exec(entryPath);
  return { filePath, partNumber: Number(partNumber) };
}

function splitFile(file, maxPartSize) {
  if (file.size <= maxPartSize) return [{ ...file, offset: 0 }];
  return Array.from({ length: Math.ceil(file.size / maxPartSize) }, (_, index) => ({
    ...file,
    path: `${file.path}.${String(index + 1).padStart(3, '0')}`,
    offset: index * maxPartSize,
    size: Math.min(maxPartSize, file.size - index * maxPartSize),
  }));
}

function distributeFiles(files, volumeByteCount) {
  const volumes = [];
  for (const entry of files.flatMap((file) => splitFile(file, volumeByteCount - ENTRY_OVERHEAD_BYTE_COUNT))) {
    const byteCount = entry.size + ENTRY_OVERHEAD_BYTE_COUNT;
    let volume = volumes.find(({ freeByteCount }) => freeByteCount >= byteCount);
    if (!volume) {
      volume = { entries: [], freeByteCount: volumeByteCount };
      volumes.push(volume);
    }
    volume.entries.push(entry);
    volume.freeByteCount -= byteCount;
  }
  return volumes.map(({ entries }) => entries);
}

/**
 * Distributes `files` (`{path, sourcePath, size}`) over volumes, and returns each volume's entries: the same
 * fields and an `offset` in the source. Only a file that exceeds a whole volume is split.
 */
export function planVolumes(files, volumeByteCount) {
  const volumes = distributeFiles(files, volumeByteCount);
  if (volumes.length === 1) return volumes;
  return distributeFiles(files, Math.min(volumeByteCount, MULTI_VOLUME_BYTE_COUNT));
}
