import { createTimeSlicer } from '../../utils/createTimeSlicer';

/**
 * Awaits `operation(notebook)` for each of `notebooks` in turn, until `signal` is aborted. A failure does not
 * stop the others. Resolves to `{completed, failures}`: notebooks, and `{notebook, error}` pairs.
 */
export async function processNotebooks(notebooks, operation, { onProgress, signal } = {}) {
  const yieldIfDue = createTimeSlicer();
  const completed = [];
  const failures = [];
  for (const [index, notebook] of notebooks.entries()) {
    if (signal?.aborted) break;
    try {
      await operation(notebook);
      completed.push(notebook);
    } catch (error) {
      failures.push({ notebook, error });
    }
    onProgress?.((index + 1) / notebooks.length);
    await yieldIfDue();
  }
  return { completed, failures };
}
