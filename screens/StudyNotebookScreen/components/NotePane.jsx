import { StyleSheet } from 'react-native';

import { PageStepper } from './PageStepper';
import { useLayout } from '../../../components/hooks/useLayout';
import { EditorView } from '../../../editor/components/EditorView';

export function NotePane({ editor, notePages }) {
  const { isTablet } = useLayout();
  return (
    <>
      {!isTablet && <PageStepper notePages={notePages} style={styles.stepper} />}
      <EditorView editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({ stepper: { alignSelf: 'center', backgroundColor: 'transparent' } });
