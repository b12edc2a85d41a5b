import { StyleSheet } from 'react-native';

import { PageStepper } from './PageStepper';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useLayout } from '../../../components/hooks/useLayout';
import { EditorView } from '../../../editor/components/EditorView';

export function NotePane({ editor, notePages }) {
  const { isTablet } = useLayout();
  if (!notePages.page) {
    return (
      <EmptyState
        icon="note-plus-outline"
        title="No note pages"
        message="Add a page to write beside your PDF."
      >
        <Button icon="plus" label="Add page" onPress={notePages.addPage} />
      </EmptyState>
    );
  }
  return (
    <>
      {!isTablet && <PageStepper notePages={notePages} style={styles.stepper} />}
      <EditorView editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({ stepper: { alignSelf: 'center', backgroundColor: 'transparent' } });
