/** Returns a function that runs `callback` once `delayMs` have passed since its last call. */
export function createDebouncer(callback, delayMs) {
  let timer;
  return function scheduleCallback() {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };
}
