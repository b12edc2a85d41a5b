import { Image } from 'expo-image';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { SPACING } from '../../../theme/metrics';

export function PageThumbnail({ page, pageNumber, label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.thumbnail, isSelected && styles.selected]}
    >
      <Image source={{ uri: page.output.uri }} cachePolicy="memory" style={styles.image} />
      <View style={styles.pageNumber}>
        <Badge label={String(pageNumber)} background={isSelected === false ? 'control' : 'accentFill'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: 56,
    height: 72,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 10,
  },
  selected: { borderColor: colors.accent },
  image: { flex: 1, borderRadius: 6, backgroundColor: colors.control },
  pageNumber: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
}));
