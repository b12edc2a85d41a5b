import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Latex } from './Latex';
import { Touchable } from './Touchable';
import { useAdapters } from '../context/AdaptersContext';
import { createStylesHook } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

const KEY_GAP = 6;

/** Returns a key width at which the last visible key is cut in half, which shows that the row scrolls. */
function getKeyWidth(rowWidth) {
  const wholeKeyCount = Math.max(1, Math.floor(rowWidth / (MIN_TOUCH_SIZE + KEY_GAP) - 0.5));
  return Math.max(MIN_TOUCH_SIZE, rowWidth / (wholeKeyCount + 0.5) - KEY_GAP);
}

function KeyFace({ label, text = label, icon, latex }) {
  if (icon) return <Icon name={icon} size={22} />;
  if (latex) return <Latex latex={latex} fontSize={19} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />;
  return (
    <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {text}
    </AppText>
  );
}

function Key({ definition, style, onPress }) {
  const { haptics } = useAdapters();
  const styles = useStyles();

  function handlePress() {
    haptics.playSelection();
    onPress(definition);
  }

  return (
    <Touchable aria-label={definition.label} onPress={handlePress} style={[styles.key, style]}>
      <KeyFace {...definition} />
    </Touchable>
  );
}

/**
 * A scrolling row of extra keys for a text field (see `useSnippetInput`). A key is `{label, text?, icon?, latex?}`:
 * its name for screen readers, and what it shows. `pinnedKey` stays at the end and has its own `onPress`.
 */
export function KeyRow({ label, keys, onPressKey, pinnedKey }) {
  const styles = useStyles();
  const [keyWidth, setKeyWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <View role="toolbar" aria-label={label} style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setKeyWidth(getKeyWidth(event.nativeEvent.layout.width))}
        style={styles.scroll}
        contentContainerStyle={styles.row}
      >
        {keys.map((key) => (
          <Key key={key.label} definition={key} style={{ minWidth: keyWidth }} onPress={onPressKey} />
        ))}
      </ScrollView>
      {pinnedKey && <Key definition={pinnedKey} style={styles.pinnedKey} onPress={pinnedKey.onPress} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: KEY_GAP },
  scroll: { flex: 1, borderRadius: RADII.field },
  key: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceInset,
  },
  pinnedKey: { backgroundColor: colors.control },
}));
