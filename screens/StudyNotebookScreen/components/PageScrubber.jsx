import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useThrottledCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { PillButton } from './PillButton';
import { AppText } from '../../../components/AppText';
import { Capsule } from '../../../components/Capsule';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { IconButton } from '../../../components/IconButton';
import { PromptDialog } from '../../../components/PromptDialog';
import { useOverlays } from '../../../context/OverlaysContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { areLabelsNumeric, findPdfPage, formatPagePosition } from '../../../model/pdf/pageLabels';
import { MAX_SHEET_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { clampNumber } from '../../../utils/clampNumber';

const THUMB_SIZE = 22;
const TRACK_INSET = SPACING.xxl;
const SCROLL_INTERVAL_MS = 120;

function ScrubberTrack({ reader, pdfPage, pageCount, onDrag }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const scrollToPage = useThrottledCallback(reader.scrollToPage, SCROLL_INTERVAL_MS);
  const progress = `${(100 * (pdfPage - 1)) / Math.max(1, pageCount - 1)}%`;

  function dragTo({ x }) {
    const fraction = clampNumber((x - TRACK_INSET) / (width - 2 * TRACK_INSET), 0, 1);
    const draggedPage = 1 + Math.round(fraction * (pageCount - 1));
    onDrag(draggedPage);
    scrollToPage(draggedPage);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      reader.recordJumpOrigin();
      dragTo(event);
    })
    .onUpdate(dragTo)
    .onFinalize(() => {
      scrollToPage.flush();
      onDrag(null);
    });
  const adjustableProps = getAdjustableProps({
    label: 'PDF page',
    minimum: 1,
    maximum: pageCount,
    value: pdfPage,
    onStep: (direction) => reader.scrollToPage(pdfPage + direction),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...adjustableProps}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: progress }]} />
          <View style={[styles.thumb, { left: progress }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** A slider over all pages of the open PDF, and the way to "Go to page". */
export function PageScrubber({ reader, onClose }) {
  const styles = useStyles();
  const { showOverlay } = useOverlays();
  const [draggedPage, setDraggedPage] = useState(null);
  const pageLabels = useStore(reader.state, (state) => state.pageLabels);
  const pdfPage = useStore(reader.state, (state) => draggedPage ?? state.position?.pdfPage);

  async function promptForPage() {
    const input = await showOverlay(PromptDialog, {
      title: 'Go to page',
      label: `Page number (${pageLabels[0]} to ${pageLabels.at(-1)})`,
      confirmLabel: 'Go',
      inputProps: {
        keyboardType: areLabelsNumeric(pageLabels) ? 'number-pad' : 'default',
        autoCapitalize: 'none',
        autoCorrect: false,
      },
      getError: (text) => (findPdfPage(pageLabels, text) ? null : 'This PDF has no such page.'),
    });
    if (!input) return;
    reader.goToPage(findPdfPage(pageLabels, input));
    onClose();
  }

  return (
    <Capsule style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="label"
          color="capsuleText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.position}
        >
          {formatPagePosition(pageLabels, pdfPage)}
        </AppText>
        <PillButton
          text="Go to page"
          color="capsuleAccent"
          onPress={promptForPage}
          style={styles.goToButton}
        />
        <IconButton icon="chevron-down" color="capsuleIcon" label="Hide page slider" onPress={onClose} />
      </View>
      <ScrubberTrack
        reader={reader}
        pdfPage={pdfPage}
        pageCount={pageLabels.length}
        onDrag={setDraggedPage}
      />
    </Capsule>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  position: { flex: 1, fontVariant: ['tabular-nums'] },
  goToButton: { paddingHorizontal: SPACING.xs },
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: TRACK_INSET },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.capsuleBorder,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.capsuleText,
  },
}));
