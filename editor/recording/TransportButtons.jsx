import { usePlaybackCommands, usePlaybackValue } from './usePlayback';
import { IconButton } from '../../components/IconButton';
import { SKIP_SEC } from '../../services/recording/createPlayer';

/** Back, play or pause, and forward. `skipProps` and `playProps` go to their `IconButton`s. */
export function TransportButtons({ recording, skipProps, playProps }) {
  const isPlaying = usePlaybackValue(recording, (state) => state.isPlaying);
  const { skipBy, togglePlayback } = usePlaybackCommands(recording);
  return (
    <>
      <IconButton
        {...skipProps}
        icon="rewind-15"
        label={`Back ${SKIP_SEC} seconds`}
        onPress={() => skipBy(-SKIP_SEC)}
      />
      <IconButton
        {...playProps}
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={togglePlayback}
      />
      <IconButton
        {...skipProps}
        icon="fast-forward-15"
        label={`Forward ${SKIP_SEC} seconds`}
        onPress={() => skipBy(SKIP_SEC)}
      />
    </>
  );
}
