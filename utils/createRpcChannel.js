import { AppError } from './AppError';

/**
 * One end of a channel of JSON messages. The other end can `call` the functions in `methods` and
 * `emit` the events in `listeners`. An error crosses the channel with its `code` and `message`.
 */
export function createRpcChannel({ postMessage, methods, listeners = {} }) {
  const pendingCalls = new Map();
  let lastCallId = 0;
  let closeError = null;

  function sendMessage(message) {
    if (!closeError) postMessage(JSON.stringify(message));
  }

  async function answerCall({ id, method, params }) {
    try {
      sendMessage({ id, result: await methods[method](params) });
    } catch (error) {
      sendMessage({ id, error: { code: error.code, message: error.message } });
    }
  }

  function settleCall({ id, result, error }) {
    const { resolve, reject } = pendingCalls.get(id);
    pendingCalls.delete(id);
    if (error) reject(new AppError(error.code ?? 'rpc-failed', error.message));
    else resolve(result);
  }

  return {
    emit: (event, params) => sendMessage({ event, params }),

    async call(method, params) {
      if (closeError) throw closeError;
      lastCallId += 1;
      const id = lastCallId;
      return new Promise((resolve, reject) => {
        pendingCalls.set(id, { resolve, reject });
        sendMessage({ id, method, params });
      });
    },

    receiveMessage(text) {
      if (closeError) return;
      const message = JSON.parse(text);
      if (message.event) listeners[message.event]?.(message.params);
      else if (message.method) answerCall(message);
      else settleCall(message);
    },

    /** Rejects pending and later calls with `error`, and ignores later messages. */
    close(error) {
      closeError ??= error;
      pendingCalls.forEach(({ reject }) => reject(closeError));
      pendingCalls.clear();
    },
  };
}
