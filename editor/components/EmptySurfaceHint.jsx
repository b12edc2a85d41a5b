import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme/metrics';
import { MAX_FONT_SCALE } from '../../theme/typography';

function Hint({ scene, icon, title, message, maxFontScale = MAX_FONT_SCALE }) {
  const isEmpty = useSyncExternalStore(scene.subscribe, () => scene.getContentBounds() === null);
  if (!isEmpty) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.hint]}>
      <Icon name={icon} size={36} color="secondaryText" />
      <AppText variant="headline" color="secondaryText" maxFontSizeMultiplier={maxFontScale}>
        {title}
      </AppText>
      <AppText color="secondaryText" maxFontSizeMultiplier={maxFontScale} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** Says how to begin, until the open surface has its first item. It fills its parent, as the editor does. */
export function EmptySurfaceHint({ editor, ...content }) {
  const scene = useStore(editor.state, (state) =>
    state.textEditing || state.pointRequest ? null : state.scene,
  );
  return scene && <Hint scene={scene} {...content} />;
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, pointerEvents: 'none' },
  message: { marginHorizontal: SPACING.xl, textAlign: 'center' },
});
