import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { createStylesHook } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SurfaceThumbnail } from '../SurfaceThumbnail';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIZE = { maxWidth: 72, maxHeight: 100 };

/** A row of thumbnails of `surfaces`, in which a tap selects or deselects the one with that 1-based number. */
export function PageStrip({ surfaces, pageNumbers, onToggle }) {
  const styles = useStyles();

  function renderPage({ item: surface, index }) {
    const pageNumber = index + 1;
    const isSelected = pageNumbers.includes(pageNumber);
    return (
      <Touchable
        role="checkbox"
        aria-label={surface.name ?? `Page ${pageNumber}`}
        aria-checked={isSelected}
        onPress={() => onToggle(pageNumber)}
        style={styles.page}
      >
        <View style={[styles.thumbnail, !isSelected && styles.deselected]}>
          <SurfaceThumbnail surface={surface} {...THUMBNAIL_SIZE} />
        </View>
        <View style={styles.caption}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={16}
            color={isSelected ? 'accentText' : 'secondaryText'}
          />
          <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {pageNumber}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      data={surfaces}
      extraData={pageNumbers}
      renderItem={renderPage}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pages}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  // The strip runs to the sheet's edges, where a cut thumbnail shows that it scrolls.
  strip: { marginHorizontal: -SPACING.xl },
  pages: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  page: { alignItems: 'center', gap: SPACING.xs },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: RADII.field / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  deselected: { opacity: 0.4 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
