import { AppError } from '../../utils/AppError';
import { decodeLatin1 } from '../../utils/bytes';
import { createId } from '../../utils/createId';
import { createRpcChannel } from '../../utils/createRpcChannel';

/** Uses the engine's own `btoa`, because a loop over the bytes is slow without a JIT. */
function encodeBase64(bytes) {
  return btoa(decodeLatin1(bytes));
}

/**
 * The app's end of the channel to one viewer page (see `pdf-viewer/index.js`), which `PdfWebView`
 * renders. It serves the page byte ranges of `fileName`. `listeners` receive the page's events, and
 * `onFailure(error)` a `pdf-viewer-terminated` or `pdf-unreadable` error that ended the connection.
 */
export function createViewerConnection({ fileStore, recognitions, fileName, listeners, onFailure }) {
  let webView = null;
  let signalStart;
  const pageStart = new Promise((resolve) => {
    signalStart = resolve;
  });

  const channel = createRpcChannel({
    postMessage: (text) => webView?.postMessage(text),
    listeners: { ...listeners, start: signalStart },
    methods: {
      readRanges,
      readRecognition: (pdfPage) => recognitions.readRecognition(fileName, pdfPage),
      recognizePage: (pageImage) => recognitions.recognizePage(fileName, pageImage),
    },
  });

  function closeConnection(
    error = new AppError('pdf-viewer-closed', `the viewer of ${fileName} was closed`),
  ) {
    channel.close(error);
    signalStart();
  }

  function failConnection(error) {
    closeConnection(error);
    onFailure?.(error);
  }

  async function readRanges(ranges) {
    try {
      return (await fileStore.readRanges(fileName, ranges)).map(encodeBase64);
    } catch (error) {
      // pdf.js has no error path for a range, and would wait for it forever.
      failConnection(
        new AppError('pdf-unreadable', `cannot read ${fileName} at ${ranges[0].offset}: ${error.message}`),
      );
      throw error;
    }
  }

  return {
    id: createId(),
    call: channel.call,
    close: closeConnection,
    receiveMessage: channel.receiveMessage,

    attachWebView(handle) {
      webView = handle;
    },

    handleTermination() {
      failConnection(new AppError('pdf-viewer-terminated', `the WebView process of ${fileName} ended`));
    },

    /** Resolves to `{pageLabels}`. After `pdf-password-required`, it may be called again. */
    async openDocument(password) {
      const [byteCount] = await Promise.all([fileStore.getSize(fileName), pageStart]);
      return channel.call('openDocument', { byteCount, password });
    },
  };
}
