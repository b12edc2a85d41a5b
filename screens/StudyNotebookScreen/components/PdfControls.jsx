import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PageScrubber } from './PageScrubber';
import { PillButton } from './PillButton';
import { AppText } from '../../../components/AppText';
import { Capsule } from '../../../components/Capsule';
import { FadeView } from '../../../components/FadeView';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { PointRequestBar } from '../../../editor/components/Toolbar';
import { formatPagePosition } from '../../../model/pdf/pageLabels';
import { findReturnPosition } from '../../../services/pdf/createReaderCommands';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

function RecognitionNotice({ reader }) {
  const status = useStore(reader.state, (state) => state.recognitionStatus);
  if (status === 'idle') return null;
  return (
    <FadeView>
      {status === 'running' ? (
        <Capsule role="status" style={styles.notice}>
          <Spinner color="capsuleText" />
          <AppText variant="caption" color="capsuleText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Recognising text…
          </AppText>
        </Capsule>
      ) : (
        <Capsule>
          <PillButton
            icon="refresh"
            color="capsuleDanger"
            text="Text not recognised. Retry"
            onPress={reader.retryRecognition}
          />
        </Capsule>
      )}
    </FadeView>
  );
}

function ReturnButton({ reader }) {
  const pageLabel = useStore(
    reader.state,
    (state) => state.pageLabels[findReturnPosition(state)?.pdfPage - 1],
  );
  if (!pageLabel) return null;
  return (
    <Capsule>
      <PillButton
        icon="arrow-u-left-top"
        color="capsuleLink"
        text={`Back to p. ${pageLabel}`}
        onPress={reader.goBack}
        style={styles.leadingButton}
      />
      <IconButton
        icon="close"
        size={18}
        color="capsuleIcon"
        label="Stay here"
        onPress={reader.clearJumpOrigins}
      />
    </Capsule>
  );
}

function PositionControls({ reader }) {
  const [isScrubberOpen, setIsScrubberOpen] = useState(false);
  const positionText = useStore(reader.state, (state) =>
    formatPagePosition(state.pageLabels, state.position?.pdfPage),
  );
  if (isScrubberOpen) return <PageScrubber reader={reader} onClose={() => setIsScrubberOpen(false)} />;
  return (
    <View style={styles.row}>
      <Capsule style={styles.position}>
        <PillButton
          text={positionText}
          aria-label={`PDF position: ${positionText}`}
          onPress={() => setIsScrubberOpen(true)}
        />
      </Capsule>
      <Capsule>
        <IconButton
          icon="selection-drag"
          size={21}
          color="capsuleText"
          label="Select an area"
          onPress={() => reader.setIsPickingArea(true)}
        />
      </Capsule>
    </View>
  );
}

/** The controls that float over the bottom of an open PDF. */
export function PdfControls({ reader }) {
  const insets = useSafeAreaInsets();
  const isPickingArea = useStore(reader.state, (state) => state.isPickingArea);
  return (
    <View style={[styles.container, { bottom: insets.bottom + SPACING.md }]}>
      {isPickingArea ? (
        <PointRequestBar
          message="Drag over a figure or equation"
          onCancel={() => reader.setIsPickingArea(false)}
        />
      ) : (
        <>
          <RecognitionNotice reader={reader} />
          <ReturnButton reader={reader} />
          <PositionControls reader={reader} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // The padding balances the area button, which centers the position.
  row: { alignSelf: 'stretch', flexDirection: 'row', paddingLeft: MIN_TOUCH_SIZE, pointerEvents: 'box-none' },
  position: { flexShrink: 1, marginHorizontal: 'auto' },
  leadingButton: { paddingRight: 0 },
  notice: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
});
