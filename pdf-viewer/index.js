// The page inside the PDF WebView. It opens one document; `services/pdf/createViewerConnection.js` is the other end.
import './polyfills';
// pdf.js's viewer components read the global that this module defines.
import 'pdfjs-dist/legacy/build/pdf.mjs';

import { createPageText } from './createPageText';
import { loadDocument, readPageLabels } from './loadDocument';
import { readOutline } from './readOutline';
import { renderPageImage } from './renderPageImage';
import { showDocument } from './showDocument';
import { createRpcChannel } from '../utils/createRpcChannel';

/** `openDocument` adds the methods that read the document, and `showDocument` those of the visible viewer. */
const methods = { openDocument };
const host = createRpcChannel({
  postMessage: (text) => window.ReactNativeWebView.postMessage(text),
  methods,
});

async function openDocument({ byteCount, password }) {
  const pdfDocument = await loadDocument({ host, byteCount, password });
  const pageLabels = await readPageLabels(pdfDocument);
  const pageText = createPageText({ host, pdfDocument });
  Object.assign(methods, {
    ...pageText,
    readOutline: (path) => readOutline(pdfDocument, path),
    renderPageImage: (options) => renderPageImage(pdfDocument, options),
    async showDocument({ position }) {
      Object.assign(methods, await showDocument({ host, pdfDocument, pageLabels, pageText, position }));
    },
  });
  return { pageLabels };
}

// iOS dispatches the app's messages on `window` and Android on `document`; the capture phase receives both.
window.addEventListener('message', (event) => host.receiveMessage(event.data), { capture: true });
host.emit('start');
