import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SheetList } from '../../../components/SheetList';
import { SurfaceThumbnail } from '../../../components/SurfaceThumbnail';
import { useFlow } from '../../../editor/prototype/useFlow';
import { SPACING } from '../../../theme/metrics';

const THUMBNAIL_SIZE = { width: 40, height: 64 };
const ROW_HEIGHT = THUMBNAIL_SIZE.height + 2 * SPACING.sm;

/** Lists the problems of the kind that `summary` describes. Closes with the one that the user taps. */
export function ProblemListSheet({ session, summary, onClose }) {
  const problems = useFlow(session).problems.filter((problem) => problem.kind === summary.kind);
  const rows = problems.map((problem) => ({ problem, frame: session.getRecord(problem.frameId) }));
  const canMarkEnding = summary.kind === 'deadEnd';

  useEffect(() => {
    if (problems.length === 0) onClose();
  }, [problems.length, onClose]);

  function renderRow({ item: { problem, frame } }) {
    return (
      <View style={styles.row}>
        <View style={styles.frame}>
          <ListRow
            aria-label={problem.description}
            leading={
              <View style={styles.thumbnail}>
                <SurfaceThumbnail
                  surface={frame}
                  maxWidth={THUMBNAIL_SIZE.width}
                  maxHeight={THUMBNAIL_SIZE.height}
                />
              </View>
            }
            title={frame.name}
            detail={problem.hotspotId && problem.description}
            hasChevron={!canMarkEnding}
            onPress={() => onClose(problem)}
          />
        </View>
        {canMarkEnding && (
          <Button
            isCompact
            variant="secondary"
            icon="flag-checkered"
            label="Mark ending"
            aria-label={`Mark ${frame.name} as an ending`}
            onPress={() => session.updateRecord(frame.id, { isEnding: true })}
          />
        )}
      </View>
    );
  }

  return (
    <Sheet title={summary.heading} subtitle={summary.detail} isContentDraggable={false}>
      <SheetList
        data={rows}
        contentHeight={summary.problems.length * ROW_HEIGHT}
        keyExtractor={({ problem }) => problem.hotspotId ?? problem.frameId}
        renderItem={renderRow}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  frame: { flex: 1 },
  thumbnail: { ...THUMBNAIL_SIZE, alignItems: 'center', justifyContent: 'center' },
});
