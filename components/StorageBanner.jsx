import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from './Banner';
import { FadeView } from './FadeView';
import { useOverlays } from '../context/OverlaysContext';
import { useServices } from '../context/ServicesContext';
import { MAX_SHEET_WIDTH, SHADOWS, SPACING } from '../theme/metrics';
import { formatCount } from '../utils/formatting';

const HEADER_CLEARANCE = 60;

/** Reports, above every screen, a write that keeps failing or files that could not be read. */
export function StorageBanner() {
  const { store } = useServices();
  const { showToast } = useOverlays();
  const { writeError, damagedPaths } = useStore(store.status);
  const [dismissedPathCount, setDismissedPathCount] = useState(0);
  const insets = useSafeAreaInsets();
  if (!writeError && damagedPaths.length === dismissedPathCount) return null;

  const notice = writeError
    ? {
        title: 'Can’t save right now',
        message:
          'Storage may be full. Free some space and keep Nibfolio open: your latest edits will save by themselves.',
        action: { label: 'Retry', onPress: () => store.flush().catch(() => showToast('Still can’t save')) },
      }
    : {
        title: 'Some work couldn’t be read',
        message: `Nibfolio kept ${formatCount(damagedPaths.length, 'damaged file')} untouched and opened everything else.`,
        action: { label: 'Dismiss', onPress: () => setDismissedPathCount(damagedPaths.length) },
      };

  return (
    <FadeView style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <Banner {...notice} style={styles.banner} />
    </FadeView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: { width: '100%', maxWidth: MAX_SHEET_WIDTH, boxShadow: SHADOWS.floating },
});
