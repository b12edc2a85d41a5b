// APIs that Safari 16.4 lacks and that the legacy build of pdf.js uses without a polyfill of its own.

Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

AbortSignal.any ??= function combineSignals(signals) {
  const controller = new AbortController();
  for (const signal of signals) {
    if (signal.aborted) controller.abort(signal.reason);
    signal.addEventListener('abort', () => controller.abort(signal.reason), { signal: controller.signal });
  }
  return controller.signal;
};

ReadableStream.prototype[Symbol.asyncIterator] ??= async function* iterateChunks() {
  const reader = this.getReader();
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) yield result.value;
  } finally {
    reader.releaseLock();
  }
};
