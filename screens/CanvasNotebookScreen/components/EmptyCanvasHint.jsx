import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../theme/metrics';

function Hint({ scene }) {
  const isEmpty = useSyncExternalStore(scene.subscribe, () => scene.getContentBounds() === null);
  if (!isEmpty) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.hint]}>
      <Icon name="draw" size={36} color="secondaryText" />
      <AppText variant="headline" color="secondaryText">
        Write anywhere
      </AppText>
      <AppText color="secondaryText" style={styles.message}>
        Tap + for sticky notes and more.{'\n'}Use two fingers to move and zoom.
      </AppText>
    </View>
  );
}

/** Says how to begin, until the canvas has its first item. */
export function EmptyCanvasHint({ editor }) {
  const scene = useStore(editor.state, (state) => (state.textEditing ? null : state.scene));
  return scene && <Hint scene={scene} />;
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, pointerEvents: 'none' },
  message: { marginHorizontal: SPACING.xl, textAlign: 'center' },
});
