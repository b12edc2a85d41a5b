import { StyleSheet, View } from 'react-native';

import { PinBadge } from './PinBadge';
import { QuestionText } from './QuestionText';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { isOpenNote } from '../../model/mentor/mentorNotes';
import { SPACING } from '../../theme/metrics';

export function QuestionRow({ note, surfaceName, onOpen, onToggle }) {
  const isChecked = !isOpenNote(note);
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint="Shows its pin" onPress={onOpen} style={styles.question}>
        <PinBadge note={note} />
        <View style={styles.texts}>
          {surfaceName && (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {surfaceName}
            </AppText>
          )}
          <QuestionText note={note} replyLineCount={2} />
        </View>
      </Touchable>
      <IconButton
        role="checkbox"
        aria-checked={isChecked}
        label={`Question ${note.number} checked`}
        icon={isChecked ? 'check-circle' : 'check-circle-outline'}
        color={isChecked ? 'success' : 'secondaryText'}
        onPress={onToggle}
        style={styles.checkbox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  question: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  checkbox: { marginTop: SPACING.xs, marginRight: SPACING.xs },
});
