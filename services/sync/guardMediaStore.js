import { AppError } from '../../utils/AppError';
import { runWithTimeout } from '../../utils/runWithTimeout';

/** A provider can block a read for as long as it cannot download the file. */
const OPERATION_TIMEOUT_MS = 180_000;

/** Returns `mediaStore` with calls that time out, and that reject with `sync-canceled` once `isCanceled()`. */
export function guardMediaStore(mediaStore, isCanceled) {
  const methods = Object.entries(mediaStore).map(([methodName, method]) => [
    methodName,
    async (...methodArguments) => {
      if (isCanceled()) throw new AppError('sync-canceled', `${methodName} was called in a canceled run`);
      return runWithTimeout(method(...methodArguments), {
        timeoutMs: OPERATION_TIMEOUT_MS,
        code: 'drive-unreachable',
        description: methodName,
      });
    },
  ]);
  return Object.fromEntries(methods);
}
