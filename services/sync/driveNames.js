// A drive file is immutable, and its name says all that a listing needs to know about it.
import { groupBy } from '../../utils/collections';
import { MEDIA_DIRECTORY } from '../storage/openMediaFiles';
import { STORAGE_FORMAT_VERSION } from '../storage/revisionLog';

const PREFIX = `nibfolio-v${STORAGE_FORMAT_VERSION}`;
const VERSION_PATTERN = /^nibfolio-v(\d+)_/;
const BATCH_PATTERN = new RegExp(
  `^${PREFIX}_(library|[0-9a-fA-F-]{36})_([0-9a-z-]+)_(\\d+)_(full|delta)_([0-9a-f]{8})\\.batch$`,
);
const CHUNK_PATTERN = new RegExp(
  `^${PREFIX}_([0-9a-f-]{36}\\.[a-z0-9]{2,4})_(\\d+)_([1-9]\\d*)_([0-9a-f]{8})\\.chunk$`,
);

export function formatBatchName({ scope, deviceId, sequence, isFull, checksum }) {
  return `${[PREFIX, scope, deviceId, sequence, isFull ? 'full' : 'delta', checksum].join('_')}.batch`;
}

export function parseBatchName(name) {
  const [, scope, deviceId, sequence, kind, checksum] = BATCH_PATTERN.exec(name) ?? [];
  return scope && { name, scope, deviceId, sequence: Number(sequence), isFull: kind === 'full', checksum };
}

export function formatChunkName({ fileName, index, chunkCount, checksum }) {
  const baseName = fileName.slice(MEDIA_DIRECTORY.length + 1);
  return `${[PREFIX, baseName, index, chunkCount, checksum].join('_')}.chunk`;
}

function parseChunkName(name) {
  const [, baseName, index, chunkCount, checksum] = CHUNK_PATTERN.exec(name) ?? [];
  const fileName = `${MEDIA_DIRECTORY}/${baseName}`;
  return baseName && { name, fileName, index: Number(index), chunkCount: Number(chunkCount), checksum };
}

/** Groups the drive's `names`. Foreign files, and a provider's renamed copies, are left out. */
export function parseListing(names) {
  return {
    batchesByScope: groupBy(names.map(parseBatchName).filter(Boolean), (batch) => batch.scope),
    chunksByFileName: groupBy(names.map(parseChunkName).filter(Boolean), (chunk) => chunk.fileName),
    hasNewerFormat: names.some((name) => Number(VERSION_PATTERN.exec(name)?.[1]) > STORAGE_FORMAT_VERSION),
  };
}
