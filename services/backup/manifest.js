import { z } from 'zod';

import { RESTORED_ENTRY_PATTERN, sumSizes, VOLUME_BYTE_COUNT } from './archiveLayout';
import { AppError } from '../../utils/AppError';
import { computeTextChecksum } from '../../utils/checksum';

const BACKUP_FORMAT_VERSION = 1;
const MAX_VOLUME_COUNT = 10_000;
const MAX_CREATED_AT = Date.UTC(9999, 0);

/** Captures the directory that a manifest is in, which is not the root in an archive that was zipped again. */
export const MANIFEST_PATH_PATTERN = /^(.*\/|)nibfolio-manifest(?:-\d+)?\.json$/;

const manifestSchema = z
  .object({
    formatVersion: z.literal(BACKUP_FORMAT_VERSION),
    backupId: z.string(),
    createdAt: z.number().nonnegative().max(MAX_CREATED_AT),
    volumeNumber: z.int().positive(),
    volumeCount: z.int().max(MAX_VOLUME_COUNT),
    entries: z.array(
      z.object({
        path: z.string().regex(RESTORED_ENTRY_PATTERN),
        size: z.int().nonnegative(),
        checksum: z.string(),
      }),
    ),
  })
  .refine(({ volumeNumber, volumeCount }) => volumeNumber <= volumeCount, 'volumeNumber exceeds volumeCount');

/** The names differ, so that all volumes can be unzipped into one directory. */
export function getManifestPath(volumeNumber) {
  return volumeNumber === 1 ? 'nibfolio-manifest.json' : `nibfolio-manifest-${volumeNumber}.json`;
}

/** Returns the manifest's JSON text. Its `checksum` covers its other fields. */
export function formatManifest(fields) {
  const manifest = { formatVersion: BACKUP_FORMAT_VERSION, ...fields };
  return JSON.stringify({ ...manifest, checksum: computeTextChecksum(JSON.stringify(manifest)) }, null, 2);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('backup-damaged', `the manifest is not JSON: ${error.message}`);
  }
}

/** Returns the manifest in `text`, or throws `format-too-new`, `backup-oversized` or `backup-damaged`. */
export function parseManifest(text) {
  const { checksum, ...manifest } = parseJson(text) ?? {};
  if (manifest.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new AppError(
      'format-too-new',
      `formatVersion ${manifest.formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`,
    );
  }
  const { error } = manifestSchema.safeParse(manifest);
  if (error) throw new AppError('backup-damaged', `invalid manifest: ${z.prettifyError(error)}`);
  if (sumSizes(manifest.entries) > VOLUME_BYTE_COUNT) {
    throw new AppError('backup-oversized', `the manifest lists more than ${VOLUME_BYTE_COUNT} bytes`);
  }
  if (checksum !== computeTextChecksum(JSON.stringify(manifest))) {
    throw new AppError('backup-damaged', `the manifest does not match its checksum ${checksum}`);
  }
  return manifest;
}
