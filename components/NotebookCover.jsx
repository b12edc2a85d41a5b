import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { COVER_BOUNDS } from '../services/rendering/renderCoverPng';
import { RADII } from '../theme/metrics';
import { KIND_PRESENTATIONS } from '../theme/notebookKinds';
import { useThumbnailUri } from './hooks/useThumbnailUri';

/** A picture of the notebook's own content on its kind's tint, as wide as its parent allows. */
export function NotebookCover({ notebook, style }) {
  const { colors } = useTheme();
  const uri = useThumbnailUri({ notebookId: notebook.id });
  return (
    <View style={[styles.cover, { backgroundColor: colors[KIND_PRESENTATIONS[notebook.kind].tint] }, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={notebook.id}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_BOUNDS.w / COVER_BOUNDS.h, borderRadius: RADII.card },
});
