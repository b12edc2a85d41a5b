import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { TimeText } from './TimeText';
import { usePlaybackCommands, usePlaybackValue } from './usePlayback';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SheetList } from '../../components/SheetList';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../context/ThemeContext';
import { formatTime } from '../../model/recording/formatTime';
import { findSegmentIndex } from '../../model/recording/transcript';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';

const ESTIMATED_ROW_HEIGHT = 88;
/** After the user scrolls, the list stays where it is for this long. */
const FOLLOW_DELAY_MS = 6000;

function SegmentRow({ segment: { startSec, text }, isCurrent, onPress, onCorrect }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={`${formatTime(startSec)}, ${text}`}
        aria-selected={isCurrent}
        onPress={onPress}
        style={styles.segment}
      >
        <TimeText timeSec={startSec} color={isCurrent ? 'accentText' : 'secondaryText'} style={styles.time} />
        <AppText color={isCurrent ? 'text' : 'secondaryText'} style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      {isCurrent && onCorrect && (
        <IconButton
          icon="pencil-outline"
          size={20}
          label="Correct this line"
          onPress={onCorrect}
          style={styles.correctButton}
        />
      )}
    </View>
  );
}

/** Timed `segments` that follow playback. A tap plays from one, and `onCorrect(index)`, if given, edits it. */
export function TranscriptList({ recording, segments, onCorrect }) {
  const listRef = useRef(null);
  const followTimeRef = useRef(0);
  const { playFrom } = usePlaybackCommands(recording);
  const currentIndex = usePlaybackValue(recording, ({ positionSec }) =>
    Math.max(0, findSegmentIndex(segments, positionSec)),
  );
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && Date.now() >= followTimeRef.current)
      listRef.current.scrollToIndex({ index: currentIndex, viewPosition: 0.3, animated: true });
  }, [currentIndex, isLoaded]);

  return (
    <SheetList
      ref={listRef}
      data={segments}
      extraData={currentIndex}
      contentHeight={segments.length * ESTIMATED_ROW_HEIGHT}
      heightFraction={0.36}
      onLoad={() => setIsLoaded(true)}
      onScrollBeginDrag={() => (followTimeRef.current = Date.now() + FOLLOW_DELAY_MS)}
      renderItem={({ item, index }) => (
        <SegmentRow
          segment={item}
          isCurrent={index === currentIndex}
          onPress={() => playFrom(item.startSec)}
          onCorrect={onCorrect && (() => onCorrect(index))}
        />
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { borderRadius: RADII.field },
  currentRow: { backgroundColor: colors.surfaceInset },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: 11,
    paddingLeft: SPACING.md,
    paddingRight: MIN_TOUCH_SIZE,
  },
  time: { minWidth: 38, paddingTop: 3 },
  text: { flex: 1 },
  correctButton: { position: 'absolute', top: 0, right: 0 },
}));
