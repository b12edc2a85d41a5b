const workerScript = JSON.parse(document.getElementById('worker').textContent);

/** The thread that runs `worker.js`. */
export const workerPort = new Worker(
  URL.createObjectURL(new Blob([workerScript], { type: 'text/javascript' })),
);
