import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FindBar } from './FindBar';
import { PassageBar } from './PassageBar';
import { PdfControls } from './PdfControls';
import { PdfStatusView } from './PdfStatusView';
import { PdfWebView } from '../../../components/pdf/PdfWebView';

export function PdfPane({ study, editor }) {
  const { reader } = study;
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const connection = useStore(reader.state, (state) => state.connection);
  const isReady = useStore(reader.state, (state) => state.status === 'ready');
  const isFinding = useStore(reader.state, (state) => state.find !== null);

  return (
    <>
      {isReady && isFinding && <FindBar reader={reader} />}
      <View onLayout={(event) => setViewSize(event.nativeEvent.layout)} style={styles.viewer}>
        {connection && <PdfWebView key={connection.id} connection={connection} />}
        {isReady ? (
          <>
            <PdfControls reader={reader} />
            <PassageBar study={study} editor={editor} viewSize={viewSize} />
          </>
        ) : (
          <PdfStatusView study={study} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
