import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CONFLICT_LABEL } from '../../model/records/conflictLabel';
import { SPACING } from '../../theme/metrics';

/** The question of `note` above the user's reply, of which at most `replyLineCount` lines show. */
export function QuestionText({ note, replyLineCount }) {
  return (
    <View style={styles.container}>
      <AppText>{note.conflict ? `${note.text} ${CONFLICT_LABEL}` : note.text}</AppText>
      {note.reply !== '' && (
        <AppText variant="caption" color="secondaryText" numberOfLines={replyLineCount}>
          <AppText variant="caption">You: </AppText>
          {note.reply}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
