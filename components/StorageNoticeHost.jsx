import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TopBarHost } from './TopBarHost';
import { Touchable } from './Touchable';
import { useOverlays } from '../context/OverlaysContext';
import { useServices } from '../context/ServicesContext';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { formatCount } from '../utils/formatting';

function NoticeBar({ title, message, actionLabel, onPress }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View role="alert" style={styles.bar}>
      <Icon name="alert-circle-outline" color="capsuleDanger" />
      <View style={styles.text}>
        <AppText variant="label" color="capsuleText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="capsuleIcon" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      <Touchable onPress={onPress} style={styles.action}>
        <AppText variant="label" color="capsuleAccent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

/** Reports, above `children`, a write that keeps failing or files that could not be read. */
export function StorageNoticeHost({ children }) {
  const { store } = useServices();
  const { showToast } = useOverlays();
  const { writeError, damagedPaths } = useStore(store.status);
  const [dismissedPathCount, setDismissedPathCount] = useState(0);

  function renderBar() {
    if (writeError) {
      return (
        <NoticeBar
          title="Can’t save right now"
          message="Free some storage and keep Nibfolio open. Your edits then save by themselves."
          actionLabel="Retry"
          onPress={() => store.flush().catch(() => showToast('Still can’t save'))}
        />
      );
    }
    if (damagedPaths.length === dismissedPathCount) return null;
    return (
      <NoticeBar
        title="Some work couldn’t be read"
        message={`Nibfolio kept ${formatCount(damagedPaths.length, 'damaged file')} untouched and opened everything else.`}
        actionLabel="Dismiss"
        onPress={() => setDismissedPathCount(damagedPaths.length)}
      />
    );
  }

  return <TopBarHost bar={renderBar()}>{children}</TopBarHost>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1, marginLeft: SPACING.sm },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
