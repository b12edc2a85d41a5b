import { requireNativeModule } from 'expo';

import { AppError } from '../utils/AppError';

/**
 * The files of one directory in the user's cloud drive. Names have no slash. There are no locks, and a
 * file may be listed late or read half-written. Every method can reject with `drive-denied`, `drive-full`
 * or `drive-unreachable`.
 *
 * @typedef {object} MediaStore
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} put Replaces a file of that name.
 * @property {(name: string) => Promise<Uint8Array | null>} get Null if the file is missing.
 * @property {() => Promise<string[]>} list Every name in the directory, in no particular order.
 * @property {(name: string) => Promise<void>} remove Does nothing if the file is missing.
 *
 * @typedef {{id: string, name: string}} DriveLocation JSON that gives access again after a restart.
 */

const ERROR_CODES = { ERR_DRIVE_DENIED: 'drive-denied', ERR_DRIVE_FULL: 'drive-full' };

/** The local module in `modules/drive-directory`. */
function getModule() {
  return requireNativeModule('DriveDirectory');
}

function throwDriveError(error) {
  throw new AppError(ERROR_CODES[error.code] ?? 'drive-unreachable', error.message);
}

function allowMissingFile(error) {
  return error.code === 'ERR_FILE_MISSING' ? null : throwDriveError(error);
}

export const drive = {
  /** @returns {Promise<DriveLocation | null>} The directory that the user picks, or null if they cancel. */
  pickLocation: async () => (await getModule().pickDirectory().catch(throwDriveError)) ?? null,

  /** @returns {MediaStore} */
  openMediaStore: ({ id }) => ({
    put: (name, bytes) => getModule().writeFile(id, name, bytes).catch(throwDriveError),
    get: (name) => getModule().readFile(id, name).catch(allowMissingFile),
    list: () => getModule().listFiles(id).catch(throwDriveError),
    remove: (name) => getModule().removeFile(id, name).catch(allowMissingFile),
  }),
};
