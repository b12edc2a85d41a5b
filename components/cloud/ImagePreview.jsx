import { Image } from 'expo-image';
import { View } from 'react-native';

import { createStylesHook } from '../../context/ThemeContext';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

/** Shows the `{mimeType, base64}` of `image`, which is on white in both appearances. */
export function ImagePreview({ image: { mimeType, base64 }, label, height }) {
  return (
    <View style={useStyles().frame}>
      <Image
        accessibilityLabel={label}
        source={{ uri: `data:${mimeType};base64,${base64}` }}
        contentFit="contain"
        cachePolicy="none"
        style={{ height }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: LIGHT_COLORS.background,
  },
}));
