import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoundsStyle } from '../../components/getBoundsStyle';

/** Tells a screen reader that the surface holds ink. It covers `area`, so that only the first stroke causes a render. */
export function InkAccessibilityHint({ session, surfaceId, area }) {
  const hasInk = useSyncExternalStore(session.subscribe, () => session.hasInk(surfaceId));
  if (!hasInk) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Ink: drawing or handwriting"
      style={[styles.hint, getBoundsStyle(area)]}
    />
  );
}

const styles = StyleSheet.create({ hint: { pointerEvents: 'none' } });
