import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { LIMITS } from '../../functions/contract/payloads';
import { resolvePageRange } from '../../model/ask/resolvePageRange';
import { areLabelsNumeric } from '../../model/pdf/pageLabels';
import { SPACING } from '../../theme/metrics';

const UNKNOWN_PAGE_MESSAGE = 'This PDF has no such page.';

function PageField({ pageLabels, ...fieldProps }) {
  return (
    <View style={styles.field}>
      <TextField
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType={areLabelsNumeric(pageLabels) ? 'number-pad' : 'numbers-and-punctuation'}
        {...fieldProps}
      />
    </View>
  );
}

/** Asks for two printed page numbers, and closes with the physical `{firstPage, lastPage}`. */
export function PageRangeDialog({ pageLabels, currentPage, onClose }) {
  const [fromInput, setFromInput] = useState(pageLabels[currentPage - 1]);
  const [toInput, setToInput] = useState('');
  const { invalidField, ...range } = resolvePageRange({ pageLabels, currentPage }, fromInput, toInput);
  const pageCount = range.lastPage - range.firstPage + 1;
  const limitError =
    pageCount > LIMITS.pageCount && `That is ${pageCount} pages. Choose up to ${LIMITS.pageCount}.`;

  return (
    <Dialog
      title="Ask about pages"
      message={`Choose one page, or a range of up to ${LIMITS.pageCount} (${LIMITS.imageCount} if they are scans).`}
    >
      <View style={styles.fields}>
        <PageField
          label="From page"
          pageLabels={pageLabels}
          value={fromInput}
          error={invalidField === 'from' && fromInput !== '' && UNKNOWN_PAGE_MESSAGE}
          onChangeText={setFromInput}
        />
        <PageField
          label="To page"
          placeholder={fromInput}
          pageLabels={pageLabels}
          value={toInput}
          error={invalidField === 'to' ? UNKNOWN_PAGE_MESSAGE : limitError}
          onChangeText={setToInput}
        />
      </View>
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button
          label="Continue"
          disabled={Boolean(invalidField || limitError)}
          onPress={() => onClose(range)}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
