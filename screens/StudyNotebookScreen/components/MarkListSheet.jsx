import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from './SplitRow';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { Sheet } from '../../../components/Sheet';
import { useRecords } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { compareByReadingOrder } from '../../../model/pdf/passages';
import { RADII, SPACING } from '../../../theme/metrics';
import { groupBy } from '../../../utils/collections';
import { formatExcerpt } from '../../../utils/formatting';
import { formatNotePage } from '../formatNotePage';

const BATCH_SIZE = 50;
const MAX_EXCERPT_LENGTH = 90;
const EMPTY_MESSAGE =
  'Nothing is marked yet. Hold a word in the PDF to select it, then choose Link to note or Highlight.';

function MarkRow({ mark, study, onClose }) {
  const { colors } = useTheme();
  const isLink = mark.type === 'passageLink';

  function closeAndRun(action) {
    onClose();
    action(mark);
  }

  return (
    <SplitRow
      testID="mark-row"
      leading={
        <View style={[styles.stripe, { backgroundColor: isLink ? colors.link : colors.ink[mark.color] }]} />
      }
      title={mark.imageUri || !mark.text ? 'Selected area' : formatExcerpt(mark.text, MAX_EXCERPT_LENGTH)}
      detail={`p. ${mark.pageLabel} · ${isLink ? formatNotePage(study.session, mark) : 'Highlight'}`}
      onPress={() => closeAndRun(study.revealPassage)}
    >
      {isLink && (
        <IconButton
          icon="note-text-outline"
          size={21}
          color="linkText"
          label="Go to note"
          onPress={() => closeAndRun(study.showNote)}
        />
      )}
    </SplitRow>
  );
}

/** Lists the notebook's links and highlights in reading order, PDF by PDF. */
export function MarkListSheet({ study, onClose }) {
  const { session } = study;
  const [shownCount, setShownCount] = useState(BATCH_SIZE);
  const records = [...useRecords(session, 'passageLink'), ...useRecords(session, 'pdfHighlight')];
  const marks = useRecords(session, 'pdfDoc').flatMap(({ id }) =>
    records.filter(({ pdfId }) => pdfId === id).sort(compareByReadingOrder),
  );
  const marksByPdfId = groupBy(marks.slice(0, shownCount), (mark) => mark.pdfId);

  return (
    <Sheet title="Links and highlights" subtitle={marks.length === 0 && EMPTY_MESSAGE}>
      {[...marksByPdfId].map(([pdfId, pdfMarks]) => (
        <ListGroup key={pdfId} title={session.getRecord(pdfId).name}>
          {pdfMarks.map((mark) => (
            <MarkRow key={mark.id} mark={mark} study={study} onClose={onClose} />
          ))}
        </ListGroup>
      ))}
      {marks.length > shownCount && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setShownCount(shownCount + BATCH_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stripe: { width: SPACING.xs, alignSelf: 'stretch', marginVertical: 2, borderRadius: RADII.pill },
});
