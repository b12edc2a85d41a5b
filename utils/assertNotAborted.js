import { AppError } from './AppError';

/** Throws an `AppError` of `code` if the optional `signal` is aborted. */
export function assertNotAborted(signal, code = 'cancelled') {
  if (signal?.aborted) throw new AppError(code, 'signal was aborted');
}
