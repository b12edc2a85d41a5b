import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { AppError } from '../../utils/AppError';
import { createRpcChannel } from '../../utils/createRpcChannel';

/** Returns a file that `FakeViewerWebView` opens as `{pageCount, password?, outline?, scannedPages?, isDamaged?}`. */
export function buildFakePdf(description) {
  return Buffer.from(`%PDF-1.7\n${JSON.stringify({ pageCount: 12, ...description })}\nstartxref\n0\n%%EOF\n`);
}

function createFakePage(postMessage) {
  let description;

  function goToPage(pdfPage) {
    channel.emit('positionChange', { pdfPage, zoom: 1, anchor: { pdfPage, x: 0, y: 0 } });
  }

  async function openDocument({ byteCount, password }) {
    const [base64] = await channel.call('readRanges', [{ offset: 0, length: byteCount }]);
    description = JSON.parse(Buffer.from(base64, 'base64').toString().split('\n')[1]);
    if (description.isDamaged) throw new AppError('pdf-damaged', 'Invalid PDF structure.');
    if (description.password && password !== description.password) {
      throw new AppError('pdf-password-required', 'Incorrect Password');
    }
    return { pageLabels: Array.from({ length: description.pageCount }, (_, index) => String(index + 1)) };
  }

  const methods = {
    openDocument,
    goToPage,
    showDocument: ({ position }) => goToPage(position.pdfPage),
    goToPosition: ({ pdfPage }) => goToPage(pdfPage),
    readPageText: (pdfPage) => (description.scannedPages?.includes(pdfPage) ? '' : `Text of page ${pdfPage}`),
    listUnrecognizedPages: () => description.scannedPages ?? [],
    recognizePage: (pdfPage) => `Photocopy of page ${pdfPage}`,
    renderPageImage: jest.fn(() => ({ base64: 'AAAA', width: 200, height: 100 })),
    readOutline: () => description.outline ?? [],
    revealPassage: jest.fn(({ pdfPage }) => goToPage(pdfPage)),
    clearSelection: jest.fn(),
    findText: jest.fn(),
    goToDestination: jest.fn(),
    retryRecognition: jest.fn(),
    setMarks: jest.fn(),
  };
  const channel = createRpcChannel({ postMessage, methods });
  return { ...channel, methods };
}

/** Speaks the protocol of `pdf-viewer/` without pdf.js. Tests reach the page through the view's `page` prop. */
export function FakeViewerWebView({ ref, onMessage, onTerminate }) {
  const [page] = useState(() => createFakePage((text) => queueMicrotask(() => onMessage(text))));
  useImperativeHandle(ref, () => ({ postMessage: page.receiveMessage }), [page]);
  useEffect(() => page.emit('start'), [page]);
  return <View testID="pdf-web-view" page={page} onTerminate={onTerminate} />;
}
