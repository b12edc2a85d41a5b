import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (text) => frameElement.receiveMessage(text) };</script>';

/** An iframe stands for the WebView. Calling the element's `terminate` stands for the end of its process. */
export function WebView({ ref, html, onMessage, onTerminate }) {
  const frameRef = useRef(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => frameRef.current.contentWindow.postMessage(text, '*') }),
    [],
  );
  useLayoutEffect(() => {
    Object.assign(frameRef.current, { receiveMessage: onMessage, terminate: onTerminate });
  }, [onMessage, onTerminate]);

  return (
    <iframe
      ref={frameRef}
      title="PDF"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
