import { AppError } from './AppError';

/** Settles like the promise `operation`, or rejects with an `AppError` of `code` after `timeoutMs`. */
export function runWithTimeout(operation, { timeoutMs, code, description }) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError(code, `${description} exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
