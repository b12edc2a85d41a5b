import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { openScanner } from './scanActions';
import { Button } from '../../components/Button';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';

/** Leads back to the scanned pages that were neither saved nor discarded, as after a restart. */
export function ScanDraftOverlay({ editor, area }) {
  const { services, session } = editor;
  const pageCount = useStore(services.scanDrafts.state, (drafts) => drafts[session.notebookId]?.pages.length);
  if (!pageCount) return null;

  return (
    <View style={[styles.row, { top: area.y + area.h - MIN_TOUCH_SIZE }]}>
      <Button
        isCompact
        icon="line-scan"
        label={`Review ${formatCount(pageCount, 'unsaved scan')}`}
        onPress={() => openScanner(editor)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});
