import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TimeText } from './TimeText';
import { usePlaybackCommands, usePlaybackValue } from './usePlayback';
import { getAdjustableProps } from '../../components/getAdjustableProps';
import { createStylesHook } from '../../context/ThemeContext';
import { formatTime } from '../../model/recording/formatTime';
import { countPlayedBars, getBarFractions } from '../../model/recording/waveform';
import { SKIP_SEC } from '../../services/recording/createPlayer';
import { RADII, SPACING } from '../../theme/metrics';
import { clampNumber } from '../../utils/clampNumber';

const HEIGHT = 56;
const MAX_BAR_HEIGHT = 44;
const BAR_WIDTH = 4;

/** The waveform as a slider, with the position and the length under it. A drag seeks when it ends. */
export function WaveformScrubber({ recording }) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState(null);
  const positionSec = usePlaybackValue(recording, (state) => draggedSec ?? state.positionSec);
  const { seekTo, skipBy } = usePlaybackCommands(recording);
  const { durationSec, waveform } = recording;
  const playedBarCount = countPlayedBars(recording, positionSec);
  const getTimeSec = ({ x }) => clampNumber(x / width, 0, 1) * durationSec;

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => setDraggedSec(getTimeSec(event)))
    .onUpdate((event) => setDraggedSec(getTimeSec(event)))
    .onFinalize((event) => {
      seekTo(getTimeSec(event));
      setDraggedSec(null);
    });
  const adjustableProps = getAdjustableProps({
    label: 'Playback position',
    minimum: 0,
    maximum: durationSec,
    value: Math.floor(positionSec),
    onStep: (direction) => skipBy(direction * SKIP_SEC),
  });

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          {...adjustableProps}
          aria-valuetext={`${formatTime(positionSec)} of ${formatTime(durationSec)}`}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.bars}
        >
          {getBarFractions(waveform).map((fraction, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                index < playedBarCount && styles.playedBar,
                { height: fraction * MAX_BAR_HEIGHT },
              ]}
            />
          ))}
          <View style={[styles.cursor, { left: width * Math.min(1, positionSec / durationSec) }]} />
        </View>
      </GestureDetector>
      <View style={styles.times}>
        <TimeText timeSec={positionSec} color="text" />
        <TimeText timeSec={durationSec} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.secondaryText,
    opacity: 0.6,
  },
  playedBar: { backgroundColor: colors.accent, opacity: 1 },
  cursor: {
    position: 'absolute',
    width: 2,
    height: HEIGHT,
    marginLeft: -1,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.xs },
}));
