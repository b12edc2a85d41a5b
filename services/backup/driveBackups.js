// A `MediaStore` lists only names, so a volume's name carries its date, number and size. Sync ignores them.
import { sumSizes } from './archiveLayout';
import { scaleProgress } from './createProgressReporter';
import { writeVolume } from './writeVolume';
import { groupBy } from '../../utils/collections';
import { putVerified } from '../sync/putVerified';

const VOLUME_NAME_PATTERN =
  /^Nibfolio backup (\d{4}-\d\d-\d\dT\d\d\.\d\d\.\d\dZ) ([0-9a-f]{8}) part (\d+) of (\d+), (\d+) bytes\.zip$/;

function formatVolumeName({ backupId, createdAt, volumes }, volumeIndex, size) {
  const time = `${new Date(createdAt).toISOString().slice(0, 19).replaceAll(':', '.')}Z`;
  return `Nibfolio backup ${time} ${backupId} part ${volumeIndex + 1} of ${volumes.length}, ${size} bytes.zip`;
}

function parseVolumeName(name) {
  const [, time = '', backupId, ...numbers] = VOLUME_NAME_PATTERN.exec(name) ?? [];
  const [volumeNumber, volumeCount, size] = numbers.map(Number);
  const createdAt = Date.parse(time.replaceAll('.', ':'));
  return Number.isNaN(createdAt) ? null : { name, createdAt, backupId, volumeNumber, volumeCount, size };
}

/**
 * Returns the backups among the drive's `names`, newest first. The last volume of a backup in `unfinishedIds`
 * may be half-written.
 *
 * @returns {{backupId: string, createdAt: number, size: number, volumeCount: number, names: string[],
 *   isComplete: boolean}[]}
 */
export function parseDriveBackups(names, unfinishedIds) {
  const volumesById = groupBy(names.map(parseVolumeName).filter(Boolean), ({ backupId }) => backupId);
  return [...volumesById]
    .map(([backupId, volumes]) => {
      const [{ createdAt, volumeCount }] = volumes;
      const presentCount = new Set(volumes.map(({ volumeNumber }) => volumeNumber)).size;
      return {
        backupId,
        createdAt,
        size: sumSizes(volumes),
        volumeCount,
        names: volumes.map(({ name }) => name),
        isComplete: presentCount === volumeCount && !unfinishedIds.includes(backupId),
      };
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}

export async function removeVolumes(mediaStore, names) {
  for (const name of names) await mediaStore.remove(name);
}

/** Puts every volume of `draft` and resolves to their total size. After a failure, none of them remains. */
export async function uploadVolumes({ fileStore, mediaStore, draft, reportProgress }) {
  const volumePath = `${draft.directory}/volume.zip`;
  const volumeCount = draft.volumes.length;
  const uploads = [];
  try {
    for (let volumeIndex = 0; volumeIndex < volumeCount; volumeIndex += 1) {
      // Passing through a file keeps the volume's input and output from being in memory together.
      await fileStore.remove(volumePath);
      await writeVolume({
        fileStore,
        draft,
        volumeIndex,
        writeBlock: (block) => fileStore.append(volumePath, block),
        reportProgress: scaleProgress(
          reportProgress,
          volumeIndex / volumeCount,
          (volumeIndex + 1) / volumeCount,
        ),
      });
      const size = await fileStore.getSize(volumePath);
      const name = formatVolumeName(draft, volumeIndex, size);
      uploads.push({ name, size });
      await fileStore.readBytes(volumePath).then((bytes) => putVerified(mediaStore, name, bytes));
    }
  } catch (error) {
    const names = uploads.map(({ name }) => name);
    await removeVolumes(mediaStore, names).catch((removalError) =>
      console.warn(`cannot remove the volumes of backup ${draft.backupId}`, removalError),
    );
    throw error;
  }
  return sumSizes(uploads);
}
