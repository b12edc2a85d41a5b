import { StyleSheet, View } from 'react-native';

import { TextOptions } from './TextOptions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Capsule } from '../../components/Capsule';
import { STICKY_COLOR_KEYS } from '../../model/items/sticky';
import { MAX_LENGTHS } from '../../model/text/textLayout';
import { countCharacters } from '../../model/text/textLength';
import { SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { ColorOptions, OptionDivider } from '../components/InkOptions';

function BarText({ color = 'capsuleText', ...textProps }) {
  return (
    <AppText
      variant="caption"
      color={color}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.text}
      {...textProps}
    />
  );
}

/** The style choices, character counter and Done button that replace the toolbar while `draft` is typed. */
export function TypingBar({ draft, onChange, onDone }) {
  const characterCount = countCharacters(draft.text);
  const maxLength = MAX_LENGTHS[draft.type];
  const isOverLimit = characterCount > maxLength;
  const isSticky = draft.type === 'sticky';
  return (
    <View style={styles.bar}>
      <Capsule role="toolbar" aria-label="Text style">
        {isSticky ? (
          <>
            <ColorOptions palette="sticky" colors={STICKY_COLOR_KEYS} options={draft} onChange={onChange} />
            <OptionDivider />
            <BarText
              aria-label={`${characterCount} of ${maxLength} characters`}
              color={isOverLimit ? 'capsuleAccent' : 'capsuleIcon'}
            >
              {`${characterCount}/${maxLength}`}
            </BarText>
          </>
        ) : (
          <TextOptions options={draft} onChange={onChange} />
        )}
      </Capsule>
      {isOverLimit && (
        <Capsule role="alert">
          <BarText>{isSticky ? 'The rest goes on a new note' : 'The rest goes in a new text box'}</BarText>
        </Capsule>
      )}
      <Button isCompact label="Done" onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  text: { minWidth: 72, padding: SPACING.sm, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
