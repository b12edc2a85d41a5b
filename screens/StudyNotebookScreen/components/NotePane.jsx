import { StyleSheet, View } from 'react-native';

import { PageStepper } from './PageStepper';
import { useLayout } from '../../../components/hooks/useLayout';
import { EditorView } from '../../../editor/components/EditorView';
import { EmptySurfaceHint } from '../../../editor/components/EmptySurfaceHint';
import { MentorButton } from '../../../editor/mentor/MentorButton';
import { SPACING } from '../../../theme/metrics';

const EMPTY_HINT = {
  icon: 'draw',
  title: 'Take notes here',
  message: 'To link a passage, select it in the PDF\nand choose Link to note.',
};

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
      <View style={styles.editor}>
        <EditorView editor={editor} />
        {notePages.pages.length === 1 && <EmptySurfaceHint editor={editor} {...EMPTY_HINT} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  stepper: { alignSelf: 'center', backgroundColor: 'transparent' },
  mentorButton: { position: 'absolute', right: SPACING.sm },
});
