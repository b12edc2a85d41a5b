import { memo, useEffect, useState } from 'react';

import viewerPage from '../../assets/generated/pdfViewer.html';
import { useAdapters } from '../../context/AdaptersContext';

/** Runs the viewer page at the other end of `connection` (see `createViewerConnection`). */
export const PdfWebView = memo(function PdfWebView({ connection }) {
  const { assets, WebView } = useAdapters();
  const { attachWebView, receiveMessage, handleTermination } = connection;
  const [html, setHtml] = useState(null);

  useEffect(() => {
    assets.readText(viewerPage).then(setHtml, handleTermination);
  }, [assets, handleTermination]);

  if (html === null) return null;
  return (
    <WebView ref={attachWebView} html={html} onMessage={receiveMessage} onTerminate={handleTermination} />
  );
});
