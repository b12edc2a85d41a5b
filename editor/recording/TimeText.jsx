import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatTime } from '../../model/recording/formatTime';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

/** `timeSec` in digits of equal width. Other props go to `AppText`. */
export function TimeText({ timeSec, style, ...textProps }) {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...textProps}
      style={[styles.time, style]}
    >
      {formatTime(timeSec)}
    </AppText>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
