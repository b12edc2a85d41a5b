import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { animateCard, dimUnwrittenInk } from './followPlayback';
import { showRecording } from './recordingActions';
import { TimeText } from './TimeText';
import { TransportButtons } from './TransportButtons';
import { usePlaybackValue } from './usePlayback';
import { Capsule } from '../../components/Capsule';
import { FadeView } from '../../components/FadeView';
import { IconButton } from '../../components/IconButton';
import { useRecord } from '../../context/ServicesContext';
import { SPACING } from '../../theme/metrics';

function PlayerBar({ editor, recording }) {
  const positionSec = usePlaybackValue(recording, (state) => Math.floor(state.positionSec));
  const surfaceId = useStore(editor.state, (state) => state.scene?.surfaceId);

  useEffect(() => animateCard(editor, recording), [editor, recording]);
  useEffect(() => surfaceId && dimUnwrittenInk(editor, surfaceId, recording), [editor, surfaceId, recording]);

  return (
    <FadeView style={styles.container}>
      <Capsule role="toolbar" aria-label="Player" style={styles.bar}>
        <TimeText timeSec={positionSec} variant="label" color="capsuleText" style={styles.time} />
        <TransportButtons
          recording={recording}
          skipProps={{ color: 'capsuleIcon' }}
          playProps={{ color: 'onAccent', background: 'accent' }}
        />
        <IconButton
          icon="text-box-outline"
          label="Transcript"
          color="capsuleIcon"
          size={22}
          onPress={() => showRecording(editor, recording)}
        />
        <IconButton
          icon="close"
          label="Close player"
          color="capsuleIcon"
          size={22}
          onPress={editor.services.player.closePlayer}
        />
      </Capsule>
    </FadeView>
  );
}

/** The controls of this notebook's recording while it is in the player, on every page. Leaving the notebook ends it. */
export function PlayerOverlay({ editor }) {
  const { session } = editor;
  const { player } = editor.services;
  const recording = useRecord(
    session,
    useStore(player.state, (state) => state.recordingId),
  );

  useEffect(
    () => () => {
      if (session.getRecord(player.state.getState().recordingId)) player.closePlayer();
    },
    [player, session],
  );

  return recording ? <PlayerBar editor={editor} recording={recording} /> : null;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: SPACING.xs, alignSelf: 'center' },
  bar: { padding: SPACING.xs },
  time: { minWidth: 56, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
