import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

const MAX_INDENT_DEPTH = 5;

function OutlineEntry({ entry, path, isCurrent, reader, onChoose }) {
  const [isExpanded, setIsExpanded] = useState(isCurrent);
  const depth = path.length - 1;
  const title = entry.title || 'Untitled section';
  const color = isCurrent ? 'accentText' : 'text';

  return (
    <>
      <View style={[styles.row, { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg }]}>
        <Touchable
          aria-selected={isCurrent}
          disabled={!entry.pdfPage}
          onPress={() => onChoose(entry)}
          style={styles.entry}
        >
          <AppText variant={depth === 0 ? 'label' : 'body'} color={color} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {reader.state.getState().pageLabels[entry.pdfPage - 1]}
          </AppText>
        </Touchable>
        <View style={styles.disclosure}>
          {entry.hasChildren && (
            <IconButton
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="secondaryText"
              label={`Sections of ${title}`}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      </View>
      {entry.hasChildren && isExpanded && (
        <OutlineLevel path={path} containsPosition={isCurrent} reader={reader} onChoose={onChoose} />
      )}
    </>
  );
}

/** Loads its entries when it mounts, because a textbook's whole outline can have thousands. */
function OutlineLevel({ path, containsPosition, reader, onChoose }) {
  const [{ entries, error }, setResult] = useState({});
  const readEntries = useEffectEvent(() => reader.readOutline(path));

  useEffect(() => {
    readEntries().then(
      (level) => setResult({ entries: level }),
      (readError) => setResult({ entries: [], error: readError }),
    );
  }, []);

  if (!entries) return <Spinner label="Loading" style={styles.spinner} />;
  if (entries.length === 0) {
    return (
      <AppText color="secondaryText">
        {error ? 'The table of contents can’t be read.' : 'This PDF has no table of contents.'} Tap the page
        number under the PDF to move around it.
      </AppText>
    );
  }
  const pdfPage = reader.state.getState().position?.pdfPage;
  const currentEntry =
    containsPosition && entries.findLast((entry) => entry.pdfPage && entry.pdfPage <= pdfPage);
  return entries.map((entry, index) => (
    <OutlineEntry
      key={index}
      entry={entry}
      path={[...path, index]}
      isCurrent={entry === currentEntry}
      reader={reader}
      onChoose={onChoose}
    />
  ));
}

export function OutlineSheet({ study: { reader }, onClose }) {
  function goToEntry({ destination }) {
    onClose();
    reader.goToDestination(destination);
  }

  return (
    <Sheet title="Contents">
      <View>
        <OutlineLevel path={[]} containsPosition reader={reader} onChoose={goToEntry} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  entry: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  disclosure: { width: MIN_TOUCH_SIZE },
  spinner: { height: MIN_TOUCH_SIZE },
});
