import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

/** Turns the note pages and opens their overview. On the last page, its forward button adds a page. */
export function PageStepper({ notePages, style }) {
  const { pages, activeIndex, openPage, addPage, showOverview } = notePages;
  const styles = useStyles();
  const previousPage = pages[activeIndex - 1];
  const nextPage = pages[activeIndex + 1];
  if (pages.length === 0) return null;

  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={!previousPage}
        onPress={() => openPage(previousPage.id)}
      />
      <Touchable accessibilityHint="Shows all pages" onPress={showOverview} style={styles.position}>
        <Icon name="view-grid-outline" size={17} color="secondaryText" />
        <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {`Page ${activeIndex + 1} of ${pages.length}`}
        </AppText>
      </Touchable>
      {nextPage ? (
        <IconButton icon="chevron-right" label="Next page" onPress={() => openPage(nextPage.id)} />
      ) : (
        <IconButton icon="plus" label="Add page" onPress={addPage} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised },
  position: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
