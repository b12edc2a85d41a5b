import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../context/ThemeContext';
import { PIN_SIZE } from '../../model/items/mentorNote';
import { isOpenNote } from '../../model/mentor/mentorNotes';
import { SHADOWS, SPACING } from '../../theme/metrics';
import { FONT_FAMILIES } from '../../theme/typography';

/** The mentor's icon and the number of `note`, in a bubble whose lower left corner is the tip. */
export function PinBadge({ note }) {
  const styles = useStyles();
  const color = isOpenNote(note) ? 'onAccent' : 'mentorText';
  return (
    <View aria-hidden style={[styles.pin, !isOpenNote(note) && styles.checkedPin]}>
      <Icon name="school" size={16} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1} style={styles.number}>
        {note.number}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pin: {
    minWidth: PIN_SIZE.w,
    height: PIN_SIZE.h,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderColor: colors.surfaceRaised,
    borderRadius: PIN_SIZE.h / 2,
    borderBottomLeftRadius: 3,
    backgroundColor: colors.mentor,
    boxShadow: SHADOWS.card,
  },
  checkedPin: { backgroundColor: colors.control },
  number: { fontFamily: FONT_FAMILIES.bold },
}));
