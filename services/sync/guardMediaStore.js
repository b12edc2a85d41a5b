import { AppError } from '../../utils/AppError';

/** A provider can block a read for as long as it cannot download the file. */
const OPERATION_TIMEOUT_MS = 180_000;

function runWithTimeout(operation, description) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('drive-unreachable', `${description} exceeded ${OPERATION_TIMEOUT_MS} ms`)),
      OPERATION_TIMEOUT_MS,
    );
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}

/** Returns `mediaStore` with calls that time out, and that reject with `sync-canceled` once `isCanceled()`. */
export function guardMediaStore(mediaStore, isCanceled) {
  const methods = Object.entries(mediaStore).map(([methodName, method]) => [
    methodName,
    async (...methodArguments) => {
      if (isCanceled()) throw new AppError('sync-canceled', `${methodName} was called in a canceled run`);
      return runWithTimeout(method(...methodArguments), methodName);
    },
  ]);
  return Object.fromEntries(methods);
}
