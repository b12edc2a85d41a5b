import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

/** Gives the page an origin for its Blob worker. The `.invalid` domain never resolves. */
const BASE_URL = 'https://nibfolio.invalid/';
/** react-native-webview opens any URL outside this list in the browser; `isOwnPage` refuses them instead. */
const ALL_ORIGINS = ['*'];

// The app shows its own actions on a selection. An empty `menuItems` hides the system's on Android, but
// iOS treats it as unset, so each item is suppressed there by name or selector.
const MENU_ITEMS = [];
const SUPPRESSED_MENU_ITEMS = [
  'copy',
  'select',
  'selectAll',
  'lookup',
  'translate',
  'share',
  '_findSelected:',
];

function isOwnPage({ url }) {
  return url === BASE_URL || url === 'about:blank';
}

/**
 * Fills its parent with the page `html`, which cannot navigate away. The page calls
 * `window.ReactNativeWebView.postMessage(text)` to reach `onMessage(text)`, and `ref.postMessage(text)`
 * gives it a `message` event. `onTerminate` reports that the page failed to load or its process ended.
 */
export function WebView({ ref, html, onMessage, onTerminate }) {
  return (
    <NativeWebView
      ref={ref}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      menuItems={MENU_ITEMS}
      suppressMenuItems={SUPPRESSED_MENU_ITEMS}
      allowsLinkPreview={false}
      bounces={false}
      setBuiltInZoomControls={false}
      // The system's font scale would move the selectable text off the printed text.
      textZoom={100}
      minimumFontSize={1}
      style={styles.transparent}
    />
  );
}

const styles = StyleSheet.create({ transparent: { backgroundColor: 'transparent' } });
