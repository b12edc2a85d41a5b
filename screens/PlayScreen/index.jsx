import { Player } from './components/Player';
import { usePlayback } from './hooks/usePlayback';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { NotebookLoader } from '../../editor/components/NotebookLoader';

function Prototype({ session, onClose }) {
  const playback = usePlayback({ session, onExit: onClose });
  if (playback.frame) return <Player session={session} playback={playback} onClose={onClose} />;
  return (
    <Screen>
      <StackHeader title="Play" />
      <EmptyState
        icon="flag-outline"
        title="Nothing to play"
        message="Play needs a start frame. Go back and add a frame."
      />
    </Screen>
  );
}

export function PlayScreen({ route, navigation }) {
  return (
    <NotebookLoader notebookId={route.params.notebookId}>
      {({ session }) => <Prototype session={session} onClose={navigation.goBack} />}
    </NotebookLoader>
  );
}
