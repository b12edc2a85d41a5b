const WRITE_METHOD_NAMES = ['write', 'append', 'rename', 'remove', 'importFile'];

/**
 * Simulates a process killed during write number `stepIndex` of `fileStore`: half of that write's
 * content lands, and neither it nor any later write returns. `interruption` resolves at that moment.
 */
export function withInterruption(fileStore, stepIndex) {
  let remainingStepCount = stepIndex;
  let reportInterruption;
  const interruption = new Promise((resolve) => {
    reportInterruption = resolve;
  });

  const methods = WRITE_METHOD_NAMES.map((name) => [
    name,
    async (path, content) => {
      remainingStepCount -= 1;
      if (remainingStepCount >= 0) return fileStore[name](path, content);
      const isPartialWrite = remainingStepCount === -1 && ['write', 'append'].includes(name);
      if (isPartialWrite) await fileStore[name](path, content.slice(0, content.length / 2));
      reportInterruption();
      return new Promise(() => {});
    },
  ]);
  return { fileStore: { ...fileStore, ...Object.fromEntries(methods) }, interruption };
}
