import { VOLUME_BYTE_COUNT } from './archiveLayout';
import { consumeZipStream } from './consumeZipStream';
import { MANIFEST_PATH_PATTERN, parseManifest } from './manifest';
import { AppError } from '../../utils/AppError';
import { decodeLatin1 } from '../../utils/bytes';

const MAX_MANIFEST_BYTE_COUNT = 16_000_000;
const ZIP_SIGNATURE = 'PK';
/** An absolute path, a drive letter or a `..` segment. */
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;

function getLoadErrorCode(bytes, error) {
  if (/encrypted/i.test(error.message)) return 'backup-encrypted';
  if (/compression .* unknown/.test(error.message)) return 'backup-compression-unknown';
  const startsAsZip = ZIP_SIGNATURE.startsWith(decodeLatin1(bytes.subarray(0, ZIP_SIGNATURE.length)));
  return startsAsZip ? 'backup-truncated' : 'backup-foreign';
}

/** Some Windows tools write backslashes. */
function normalizeSeparators(path) {
  return path.replaceAll('\\', '/');
}

/** Resolves to a Map from path to JSZip entry. */
async function loadEntries(bytes) {
  const JSZip = require('jszip');
  const zip = await JSZip.loadAsync(bytes).catch((error) => {
    throw new AppError(getLoadErrorCode(bytes, error), `cannot open the archive: ${error.message}`);
  });
  const entries = Object.values(zip.files).filter((entry) => !entry.dir);
  for (const { unsafeOriginalName } of entries) {
    if (ESCAPING_PATH_PATTERN.test(normalizeSeparators(unsafeOriginalName)))
      throw new AppError('backup-unsafe-path', `entry path "${unsafeOriginalName}" leaves the archive`);
  }
  return new Map(entries.map((entry) => [normalizeSeparators(entry.name), entry]));
}

/** The size in an entry's header can be false, so the limit applies to the bytes as they are unpacked. */
function unpackEntry(entry, maxByteCount, onBlock) {
  let byteCount = 0;
  return consumeZipStream(entry.internalStream('uint8array'), (block) => {
    byteCount += block.length;
    if (byteCount > maxByteCount)
      throw new AppError('backup-oversized', `entry "${entry.name}" unpacks to over ${maxByteCount} bytes`);
    return onBlock(block);
  });
}

async function readManifest(entry) {
  const blocks = [];
  await unpackEntry(entry, MAX_MANIFEST_BYTE_COUNT, (block) => blocks.push(block));
  // A manifest is ASCII, so no character spans two blocks.
  return parseManifest(blocks.map((block) => new TextDecoder().decode(block)).join(''));
}

/**
 * Resolves to the volumes in the zip `bytes`, at any depth, as `{manifest, readEntry(path, onBlock)}`. There
 * are several if the user zipped them together. An entry that no manifest lists is never unpacked.
 */
export async function openArchive(bytes) {
  const entriesByPath = await loadEntries(bytes);
  const paths = [...entriesByPath.keys()];

  function readEntry(path, onBlock) {
    if (!entriesByPath.has(path)) throw new AppError('backup-entry-missing', `entry "${path}" is missing`);
    return unpackEntry(entriesByPath.get(path), VOLUME_BYTE_COUNT, onBlock);
  }

  const volumes = [];
  for (const [manifestPath, root] of paths.map((path) => MANIFEST_PATH_PATTERN.exec(path)).filter(Boolean)) {
    volumes.push({
      manifest: await readManifest(entriesByPath.get(manifestPath)),
      readEntry: (path, onBlock) => readEntry(root + path, onBlock),
    });
  }
  if (volumes.length > 0) return volumes;
  const hasNestedArchive = paths.some((path) => /\.zip$/i.test(path));
  throw new AppError(hasNestedArchive ? 'backup-nested' : 'backup-foreign', 'the archive has no manifest');
}
