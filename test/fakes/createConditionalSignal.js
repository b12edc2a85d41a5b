/** Stands in for an `AbortSignal` that the user aborts at the moment when `isAborted()` becomes true. */
export function createConditionalSignal(isAborted) {
  return {
    get aborted() {
      return isAborted();
    },
  };
}
