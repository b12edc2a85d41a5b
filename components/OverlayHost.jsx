import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Toast } from './Toast';
import { CurrentOverlayContext, useOverlays } from '../context/OverlaysContext';
import { DURATIONS_MS } from '../theme/metrics';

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
        <Component {...props} onClose={close} />
      </CurrentOverlayContext>
    </View>
  );
}

/** Renders the open sheets, dialogs and toast above `children`. */
export function OverlayHost({ children }) {
  const { entries, toast } = useStore(useOverlays().state);
  const topmostEntry = entries.findLast((entry) => !entry.isClosing);

  return (
    <>
      <View aria-hidden={Boolean(topmostEntry)} collapsable={false} style={styles.content}>
        {children}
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
