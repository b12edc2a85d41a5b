import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { dismissNote, editReply, revealNote, toggleChecked } from './noteActions';
import { QuestionText } from './QuestionText';
import { useMentorNotes } from './useMentorNotes';
import { usePinTip } from './usePinTip';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useHardwareBack } from '../../components/hooks/useHardwareBack';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { createStylesHook } from '../../context/ThemeContext';
import { PIN_SIZE } from '../../model/items/mentorNote';
import { isOpenNote } from '../../model/mentor/mentorNotes';
import { RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { clampNumber } from '../../utils/clampNumber';

const MAX_WIDTH = 320;
const TITLES_BY_STATUS = { open: 'Mentor', checked: 'Mentor · Checked', dismissed: 'Mentor · Dismissed' };

/** Steps through the open questions of the whole notebook. */
function CalloutHeader({ editor, note }) {
  const styles = useStyles();
  const sequence = useMentorNotes(editor.session).notes.filter(
    (other) => other.id === note.id || isOpenNote(other),
  );
  const index = sequence.findIndex(({ id }) => id === note.id);
  const revealNeighbor = (offset) => revealNote(editor, sequence.at((index + offset) % sequence.length));

  return (
    <View style={styles.header}>
      <Icon name="school" size={18} color="mentorText" />
      <AppText variant="label" color="mentorText" numberOfLines={1} style={styles.title}>
        {TITLES_BY_STATUS[note.status]}
      </AppText>
      {sequence.length > 1 && (
        <>
          <IconButton icon="chevron-left" label="Previous question" onPress={() => revealNeighbor(-1)} />
          <IconButton icon="chevron-right" label="Next question" onPress={() => revealNeighbor(1)} />
        </>
      )}
      <IconButton icon="close" size={20} label="Close question" onPress={editor.hideCallout} />
    </View>
  );
}

/** The question of the pin at `index` with its actions: below the pin, or above it, and inside `area`. */
export function NoteCallout({ editor, note, index, offsets, area }) {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const width = Math.min(MAX_WIDTH, area.w);
  const tip = usePinTip({ editor, note, index, offsets });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = tip.get();
    const maxTop = area.y + area.h - height;
    const top = y + SPACING.sm <= maxTop ? y + SPACING.sm : y - PIN_SIZE.h - SPACING.sm - height;
    return {
      opacity: height > 0 ? 1 : 0,
      transform: [
        { translateX: clampNumber(x + (PIN_SIZE.w - width) / 2, area.x, area.x + area.w - width) },
        { translateY: clampNumber(top, area.y, maxTop) },
      ],
    };
  });
  useHardwareBack(editor.hideCallout);

  return (
    <Animated.View
      testID="mentor-callout"
      aria-live="polite"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.callout, { width, maxHeight: area.h }, positionStyle]}
    >
      <CalloutHeader editor={editor} note={note} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        <QuestionText note={note} replyLineCount={4} />
      </ScrollView>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label="Dismiss"
          onPress={() => dismissNote(editor, note)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label="Reply"
          onPress={() => editReply(editor, note)}
          style={styles.action}
        />
        <Button
          isCompact
          {...(isOpenNote(note)
            ? { icon: 'check', label: 'Checked' }
            : { variant: 'secondary', label: 'Reopen' })}
          onPress={() => toggleChecked(editor, note)}
          style={styles.action}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  callout: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  title: { flex: 1, marginLeft: 6 },
  body: { paddingHorizontal: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  action: { flexGrow: 1 },
}));
