import { pathToFileURL } from 'node:url';

export const VIEWER_URL = pathToFileURL('assets/generated/pdfViewer.html').href;

/** Loads the built viewer in the Playwright `page`, which then acts as the WebView of `connection`. */
export async function loadViewerPage(page, connection) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Runtime.enable');
  await devTools.send('Runtime.addBinding', { name: 'sendToApp' });
  devTools.on('Runtime.bindingCalled', ({ payload }) => connection.receiveMessage(payload));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => sendToApp(text) };');

  connection.attachWebView({
    // react-native-webview delivers a message with the same script.
    postMessage(data) {
      const expression = `void window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
      devTools.send('Runtime.evaluate', { expression }).catch(connection.close);
    },
  });
  await page.goto(VIEWER_URL);
}
