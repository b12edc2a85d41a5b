import { View } from 'react-native';
import { useStore } from 'zustand';

import { showLanguageMenu } from './showLanguageMenu';
import { TimeText } from './TimeText';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { getLanguageName } from '../../model/recording/languages';
import { MAX_LEVEL } from '../../model/recording/waveform';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

const METER_HEIGHT = 22;
const METER_BAR_WIDTH = 3;
const LABELS_BY_PHASE = { paused: 'Paused', interrupted: 'Interrupted' };

function BarText({ style, ...textProps }) {
  return (
    <AppText
      variant="label"
      color="capsuleText"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...textProps}
      style={[useStyles().text, style]}
    />
  );
}

function LevelMeter({ recorder }) {
  const styles = useStyles();
  const levels = useStore(recorder.state, (state) => state.meterLevels);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sound level"
      aria-valuemin={0}
      aria-valuemax={MAX_LEVEL}
      aria-valuenow={Math.max(...levels)}
      style={styles.meter}
    >
      {levels.map((level, index) => (
        <View key={index} style={[styles.meterBar, { height: (level / MAX_LEVEL) * METER_HEIGHT }]} />
      ))}
    </View>
  );
}

function CaptureControls({ recorder, phase }) {
  const styles = useStyles();
  const overlays = useOverlays();
  const elapsedSec = useStore(recorder.state, (state) => Math.floor(state.elapsedSec));
  const language = useStore(recorder.preferences, (state) => state.language);
  const isRecording = phase === 'recording';

  return (
    <>
      <Icon
        name={isRecording ? 'microphone' : 'microphone-off'}
        size={20}
        color={isRecording ? 'capsuleAccent' : 'capsuleIcon'}
      />
      <TimeText role="timer" timeSec={elapsedSec} variant="headline" color="capsuleText" />
      <View style={styles.flexible}>
        {isRecording ? (
          <LevelMeter recorder={recorder} />
        ) : (
          <BarText variant="caption" color="capsuleIcon">
            {LABELS_BY_PHASE[phase]}
          </BarText>
        )}
      </View>
      <Touchable
        aria-label={`Language: ${getLanguageName(language)}`}
        onPress={() => showLanguageMenu(overlays, language, recorder.setLanguage)}
        style={styles.textButton}
      >
        <BarText variant="caption" color="capsuleIcon">
          {getLanguageName(language)}
        </BarText>
        <Icon name="chevron-down" size={16} color="capsuleIcon" />
      </Touchable>
      <View style={styles.buttons}>
        {isRecording ? (
          <IconButton
            icon="pause"
            label="Pause recording"
            color="capsuleText"
            onPress={recorder.pauseRecording}
          />
        ) : (
          <IconButton
            icon="record-circle-outline"
            label="Resume recording"
            color="capsuleText"
            onPress={recorder.resumeRecording}
          />
        )}
        <IconButton
          icon="stop-circle"
          size={36}
          label="Stop recording"
          color="capsuleAccent"
          onPress={recorder.stopRecording}
        />
      </View>
    </>
  );
}

/** One row for the recorder's `phase`. In the 'idle' phase, it offers to retry audio that could not be saved. */
export function RecorderBar({ phase }) {
  const { recorder } = useServices();
  const styles = useStyles();

  function renderContent() {
    if (phase === 'saving') {
      return (
        <>
          <Spinner color="capsuleAccent" />
          <BarText>Saving the recording…</BarText>
        </>
      );
    }
    if (phase !== 'idle') return <CaptureControls recorder={recorder} phase={phase} />;
    return (
      <>
        <Icon name="alert-circle-outline" size={20} color="capsuleDanger" />
        <BarText style={styles.flexible}>Free storage to save audio</BarText>
        <Touchable
          aria-label="Retry saving"
          onPress={recorder.retrySaving}
          style={[styles.textButton, styles.retryButton]}
        >
          <BarText color="capsuleAccent">Retry</BarText>
        </Touchable>
      </>
    );
  }

  return (
    <View role="toolbar" aria-label="Recorder" style={styles.bar}>
      {renderContent()}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    height: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  flexible: { flex: 1, overflow: 'hidden' },
  text: { flexShrink: 1 },
  meter: { height: METER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 2 },
  meterBar: {
    width: METER_BAR_WIDTH,
    minHeight: METER_BAR_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.capsuleAccent,
  },
  textButton: { maxWidth: '32%', minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  retryButton: { paddingHorizontal: SPACING.sm },
  buttons: { flexDirection: 'row' },
}));
