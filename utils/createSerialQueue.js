/** Returns `enqueueTask(task)`, which runs `task` once the earlier tasks have settled, and settles like it. */
export function createSerialQueue() {
  let lastResult = Promise.resolve();
  return function enqueueTask(task) {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
