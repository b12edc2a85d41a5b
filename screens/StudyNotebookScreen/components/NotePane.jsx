import { StyleSheet, View } from 'react-native';

import { PageStepper } from './PageStepper';
import { useLayout } from '../../../components/hooks/useLayout';
import { EditorView } from '../../../editor/components/EditorView';
import { MentorButton } from '../../../editor/mentor/MentorButton';
import { SPACING } from '../../../theme/metrics';

export function NotePane({ editor, notePages }) {
  const { isTablet, isLandscape } = useLayout();
  return (
    <>
      {!isTablet && !isLandscape && (
        <View>
          <PageStepper notePages={notePages} style={styles.stepper} />
          <MentorButton editor={editor} style={styles.mentorButton} />
        </View>
      )}
      <EditorView editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'center', backgroundColor: 'transparent' },
  mentorButton: { position: 'absolute', right: SPACING.sm },
});
