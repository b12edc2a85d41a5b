import prettyBytes from 'pretty-bytes';

import { MAX_ARCHIVE_BYTE_COUNT } from '../../services/backup/extractBackup';

const MAX_LISTED_PART_COUNT = 8;

const DESCRIPTIONS = {
  'drive-unreachable': {
    title: 'Can’t reach your drive',
    message: 'Check your connection, that you’re signed in to your drive and that the folder still exists.',
  },
  'drive-denied': {
    title: 'No access to the folder',
    message: 'Nibfolio isn’t allowed to open your backup folder. Choose it again, or choose another.',
  },
  'drive-full': {
    title: 'Your drive is full',
    message: 'Delete an older backup, free some space or choose a folder in another drive.',
  },
  'format-too-new': {
    title: 'Update the app first',
    message: 'A newer version of Nibfolio saved these notebooks. Update the app and try again.',
  },
  'record-invalid': {
    title: 'This backup can’t be read',
    message: 'It holds something that this version of Nibfolio doesn’t know. Update the app and try again.',
  },
  'backup-truncated': {
    title: 'This backup is cut short',
    message:
      'The end of the file is missing. It may not have finished downloading or copying, so get it again.',
  },
  'backup-damaged': {
    title: 'This backup is damaged',
    message: 'Its contents don’t match their checksums: they changed after it was made. Try another copy.',
  },
  'backup-entry-missing': {
    title: 'Files are missing from this backup',
    message: 'Use the original zip, or zip it again with everything that was in it.',
  },
  'backup-foreign': {
    title: 'This isn’t a Nibfolio backup',
    message: 'Choose a zip made with “Back up now”. Exports and other apps’ files can’t be restored.',
  },
  'backup-nested': {
    title: 'This zip holds other zips',
    message: 'Unzip it first, then choose the backup files that were inside.',
  },
  'backup-encrypted': {
    title: 'This zip has a password',
    message: 'Unzip it with its password, and zip it again without one.',
  },
  'backup-compression-unknown': {
    title: 'This zip’s compression isn’t supported',
    message: 'Unzip it, and zip it again with the standard settings.',
  },
  'backup-unsafe-path': {
    title: 'This zip isn’t safe to open',
    message: 'A file in it has a path that leads outside the zip. Nibfolio’s own backups never do.',
  },
  'backup-oversized': {
    title: 'This zip unpacks to too much',
    message: 'Its contents are larger than any part of a Nibfolio backup can be. Try another copy.',
  },
  'backup-file-too-large': {
    title: 'This file is too large',
    message: `Nibfolio opens zips of up to ${prettyBytes(MAX_ARCHIVE_BYTE_COUNT)}. A larger backup comes in parts: select them all, as separate zips.`,
  },
  'backup-mixed': {
    title: 'These are different backups',
    message: 'Select the parts of one backup only. They have the same date and time in their names.',
  },
  'backup-incomplete': {
    title: 'This backup is incomplete',
    message: 'Some of its parts aren’t in the folder. If your drive is still copying them, try again later.',
  },
  'backup-removed': {
    title: 'This backup is no longer there',
    message: 'It was moved or deleted from your drive.',
  },
  'restore-stale': {
    title: 'Your library has just changed',
    message: 'Open the backup again to restore the rest.',
  },
};

const STORAGE_DESCRIPTION = {
  title: 'That didn’t finish',
  message: 'Check that this device has free storage, and try again.',
};

function describeMissingVolumes({ missingNumbers, volumeCount }) {
  const message = `This backup comes in ${volumeCount} parts. Select them all together.`;
  if (missingNumbers.length === 1) return { title: `Part ${missingNumbers[0]} is missing`, message };
  if (missingNumbers.length > MAX_LISTED_PART_COUNT)
    return { title: `${missingNumbers.length} parts are missing`, message };
  return {
    title: `Parts ${missingNumbers.slice(0, -1).join(', ')} and ${missingNumbers.at(-1)} are missing`,
    message,
  };
}

/** Returns the `{title, message}` for an error of the backup service. */
export function describeBackupError({ code, details }) {
  if (code === 'backup-volume-missing') return describeMissingVolumes(details);
  return DESCRIPTIONS[code] ?? STORAGE_DESCRIPTION;
}
