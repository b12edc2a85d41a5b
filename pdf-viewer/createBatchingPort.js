import { createEmitter } from '../utils/createEmitter';

const BATCH_INTERVAL_MS = 4;

/**
 * Wraps one end of the channel between pdf.js and its worker, so that a burst of messages crosses it as one.
 * pdf.js exchanges nine messages per byte range, and opening a document can take a range per page.
 */
export function createBatchingPort(port) {
  const emitter = createEmitter();
  // Unlike a timer, a message channel is not throttled in a hidden WebView.
  const taskChannel = new MessageChannel();
  let queue = [];
  let flushTime = -Infinity;

  function flushQueue() {
    if (queue.length === 0) return;
    port.postMessage(
      { batch: queue.map(({ message }) => message) },
      queue.flatMap(({ transfer }) => transfer),
    );
    queue = [];
    flushTime = performance.now();
  }

  /** As on a real port, an error in the handling of one message does not affect the next. */
  function deliverMessage(data) {
    try {
      emitter.emit({ data });
    } catch (error) {
      console.warn(`cannot handle a message for ${data.targetName}`, error);
    }
  }

  taskChannel.port1.onmessage = flushQueue;
  port.addEventListener('message', (event) => event.data.batch?.forEach(deliverMessage));

  return {
    addEventListener(_type, listener, { signal }) {
      const unsubscribe = emitter.subscribe(listener);
      signal.addEventListener('abort', unsubscribe);
    },

    postMessage(message, transferables) {
      const transfer = transferables ?? [];
      // pdf.js reuses the arrays of a message as soon as it has posted it.
      queue.push(structuredClone({ message, transfer }, { transfer }));
      if (performance.now() - flushTime > BATCH_INTERVAL_MS) flushQueue();
      else if (queue.length === 1) taskChannel.port2.postMessage(null);
    },
  };
}
