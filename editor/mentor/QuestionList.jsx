import { ScrollView, StyleSheet } from 'react-native';

import { reopenNotes, toggleChecked } from './noteActions';
import { QuestionRow } from './QuestionRow';
import { Button } from '../../components/Button';
import { useSheetListSize } from '../../components/hooks/useSheetListSize';
import { ListGroup } from '../../components/ListGroup';
import { getSurfaceName } from '../../services/mentor/loadCritiqueParts';
import { RADII, SPACING } from '../../theme/metrics';
import { groupBy } from '../../utils/collections';
import { formatCount } from '../../utils/formatting';

/** A longer list scrolls by itself, so that the controls below it stay in view. */
const HEIGHT_FRACTION = 0.52;

export function QuestionList({ editor, surfaces, notes, onOpen }) {
  const { maxHeight } = useSheetListSize(HEIGHT_FRACTION);
  const { open, checked, dismissed } = Object.fromEntries(groupBy(notes, (note) => note.status));

  function renderRow(note) {
    return (
      <QuestionRow
        key={note.id}
        note={note}
        surfaceName={surfaces.length > 1 && getSurfaceName(editor.session.getRecord(note.parentId), surfaces)}
        onOpen={() => onOpen(note)}
        onToggle={() => toggleChecked(editor, note)}
      />
    );
  }

  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      alwaysBounceVertical={false}
      style={[styles.list, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      {open && <ListGroup>{open.map(renderRow)}</ListGroup>}
      {checked && <ListGroup title={`Checked · ${checked.length}`}>{checked.map(renderRow)}</ListGroup>}
      {dismissed && (
        <Button
          isCompact
          variant="text"
          label={`Bring back ${formatCount(dismissed.length, 'dismissed question')}`}
          onPress={() => reopenNotes(editor, dismissed)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: RADII.card },
  content: { gap: SPACING.sm },
});
