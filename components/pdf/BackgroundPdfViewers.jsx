import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PdfWebView } from './PdfWebView';
import { useServices } from '../../context/ServicesContext';

/** Hosts the invisible viewer pages that validate imports and extract text, since pdf.js needs a WebView. */
export function BackgroundPdfViewers() {
  const { connections } = useStore(useServices().pdf.backgroundViewers);
  return connections.map((connection) => (
    <View key={connection.id} aria-hidden style={styles.hidden}>
      <PdfWebView connection={connection} />
    </View>
  ));
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
