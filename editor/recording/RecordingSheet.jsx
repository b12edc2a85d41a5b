import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TranscriptList } from './TranscriptList';
import { TranscriptStatus } from './TranscriptStatus';
import { TransportButtons } from './TransportButtons';
import { useRecordingEdits } from './useRecordingEdits';
import { WaveformScrubber } from './WaveformScrubber';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useRecord, useServices } from '../../context/ServicesContext';
import { isTranscriptPending } from '../../model/recording/transcript';

const SIDE_WIDTH = 64;
const PLAY_BUTTON_SIZE = 60;

function PlayerControls({ recording, onShowOptions }) {
  const { player } = useServices();
  const rate = useStore(player.state, (state) => state.rate);
  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="secondary"
        label={`${rate}×`}
        aria-label={`Speed, ${rate}×`}
        onPress={player.cycleRate}
        style={styles.speedButton}
      />
      <TransportButtons
        recording={recording}
        skipProps={{ size: 30 }}
        playProps={{ size: 32, color: 'background', background: 'text', style: styles.playButton }}
      />
      <View style={styles.optionsSlot}>
        <IconButton icon="dots-horizontal" label="Recording options" onPress={onShowOptions} />
      </View>
    </View>
  );
}

/** The player and transcript of one recording. It closes when the recording is deleted. */
export function RecordingSheet({ session, initialRecording, onClose }) {
  const { transcriptionQueue } = useServices();
  const liveRecording = useRecord(session, initialRecording.id);
  const recording = liveRecording ?? initialRecording;
  const isPending = isTranscriptPending(recording);
  const job = useStore(transcriptionQueue.state, ({ jobs }) =>
    jobs.find(({ id }) => isPending && id === recording.transcriptJobId),
  );
  const { showOptions, copyTranscript, correctSegment } = useRecordingEdits(session, recording);
  const { segments } = job ?? recording;

  useEffect(() => {
    if (!liveRecording) onClose();
  }, [liveRecording, onClose]);

  return (
    <Sheet title={recording.title} isContentDraggable={false}>
      <WaveformScrubber recording={recording} />
      <PlayerControls recording={recording} onShowOptions={showOptions} />
      <TranscriptStatus recording={recording} job={job} />
      {segments.length > 0 && (
        <>
          <View style={styles.row}>
            <AppText role="heading" variant="headline">
              Transcript
            </AppText>
            <Button
              isCompact
              variant="secondary"
              icon="content-copy"
              label="Copy"
              aria-label="Copy transcript"
              onPress={() => copyTranscript(segments)}
            />
          </View>
          <TranscriptList
            recording={recording}
            segments={segments}
            onCorrect={isPending ? undefined : correctSegment}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  speedButton: { width: SIDE_WIDTH, paddingHorizontal: 0 },
  playButton: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE },
  optionsSlot: { width: SIDE_WIDTH, alignItems: 'flex-end' },
});
