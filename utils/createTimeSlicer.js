export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns an async function to await inside a long loop. It yields to the event loop once the loop
 * has run for `sliceMs`, so that input and rendering continue.
 */
export function createTimeSlicer(sliceMs = 6) {
  let deadline = performance.now() + sliceMs;
  return async function yieldIfDue() {
    if (performance.now() < deadline) return;
    await yieldToEventLoop();
    deadline = performance.now() + sliceMs;
  };
}
