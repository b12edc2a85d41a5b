import { useKeepAwake } from 'expo-keep-awake';

import { Prototype } from './components/Prototype';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRecords } from '../../context/ServicesContext';
import { NotebookLoader } from '../../editor/components/NotebookLoader';

function PlayContent({ session, startFrameId, onClose }) {
  const hasFrames = useRecords(session, 'frame').length > 0;
  if (!hasFrames) {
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
  return <Prototype session={session} startFrameId={startFrameId} onClose={onClose} />;
}

/** Params: `notebookId`, and optionally `startFrameId`. */
export function PlayScreen({ route, navigation }) {
  const { notebookId, startFrameId } = route.params;
  useKeepAwake('play', { suppressDeactivateWarnings: true });
  return (
    <NotebookLoader notebookId={notebookId}>
      {({ session }) => (
        <PlayContent session={session} startFrameId={startFrameId} onClose={navigation.goBack} />
      )}
    </NotebookLoader>
  );
}
