import { useNavigation } from '@react-navigation/native';
import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

/**
 * The header of a pushed screen. `subtitle` is a string or an element, `center` replaces the titles, and
 * `children` are its trailing buttons.
 */
export function StackHeader({ title, subtitle, onTitlePress, center, children }) {
  const navigation = useNavigation();
  const TitleContainer = onTitlePress ? Touchable : View;
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" size={28} label="Back" onPress={navigation.goBack} />
      {center ?? (
        <TitleContainer onPress={onTitlePress} style={styles.titles}>
          <AppText
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {isValidElement(subtitle) && subtitle}
          {typeof subtitle === 'string' && subtitle !== '' && (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </TitleContainer>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
