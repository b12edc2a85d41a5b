import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Toast } from './Toast';
import { CurrentOverlayContext, IsLayerInFrontContext, useOverlays } from '../context/OverlaysContext';
import { DURATIONS_MS, GESTURE_BLOCKING_STYLE } from '../theme/metrics';

function findTopmostEntry(entries) {
  return entries.findLast((entry) => !entry.isClosing);
}

/** `entryKey` is undefined for the layer of the screens. */
function LayerProvider({ entryKey, children }) {
  const { state } = useOverlays();
  const isLayerInFront = useCallback(
    () => findTopmostEntry(state.getState().entries)?.key === entryKey,
    [state, entryKey],
  );
  return <IsLayerInFrontContext value={isLayerInFront}>{children}</IsLayerInFrontContext>;
}

/** Takes the touches while an overlay appears, so that a double tap neither dismisses nor confirms it unread. */
function OpeningTouchBlocker() {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DURATIONS_MS.medium);
    return () => clearTimeout(timer);
  }, []);
  return (
    isOpening && <View testID="touch-blocker" style={[StyleSheet.absoluteFill, GESTURE_BLOCKING_STYLE]} />
  );
}

function OverlayLayer({ entry, isTopmost }) {
  const { removeOverlay } = useOverlays();
  const { key, Component, props, close, isClosing } = entry;

  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => removeOverlay(key), DURATIONS_MS.long);
    return () => clearTimeout(timer);
  }, [isClosing, key, removeOverlay]);

  return (
    <View role="dialog" aria-hidden={!isTopmost} style={[StyleSheet.absoluteFill, isClosing && styles.inert]}>
      <CurrentOverlayContext value={entry}>
        <LayerProvider entryKey={key}>
          <Component {...props} onClose={close} />
        </LayerProvider>
      </CurrentOverlayContext>
      <OpeningTouchBlocker />
    </View>
  );
}

/** Renders the open sheets, dialogs and toast above `children`. */
export function OverlayHost({ children }) {
  const { entries, toast } = useStore(useOverlays().state);
  const topmostEntry = findTopmostEntry(entries);

  return (
    <>
      <View aria-hidden={Boolean(topmostEntry)} collapsable={false} style={styles.content}>
        <LayerProvider>{children}</LayerProvider>
      </View>
      {entries.map((entry) => (
        <OverlayLayer key={entry.key} entry={entry} isTopmost={entry === topmostEntry} />
      ))}
      {toast && (
        <Toast
          key={toast.key}
          message={toast.message}
          action={toast.action}
          isAtTop={Boolean(topmostEntry)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
