import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { SHADOWS } from '../theme/metrics';
import { useThumbnailUri } from './hooks/useThumbnailUri';

/** A cached picture of a frame or bounded page, as large as fits in `maxWidth` × `maxHeight`. */
export function SurfaceThumbnail({ surface, maxWidth, maxHeight, borderRadius = 6, isOffscreen }) {
  const { colors } = useTheme();
  const uri = useThumbnailUri({ notebookId: surface.notebookId, surfaceId: surface.id, isOffscreen });
  const scale = Math.min(maxWidth / surface.width, maxHeight / surface.height);
  const size = { width: Math.round(surface.width * scale), height: Math.round(surface.height * scale) };
  // In the dark appearance, only the outline separates a page from a sheet.
  const boxShadow = `0 0 0 1px ${colors.border}, ${SHADOWS.card}`;

  return (
    <View style={[size, { borderRadius, backgroundColor: colors.pageBackground, boxShadow }]}>
      {uri && (
        <Image
          source={{ uri }}
          contentFit="fill"
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
    </View>
  );
}
