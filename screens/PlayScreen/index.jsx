import { useKeepAwake } from 'expo-keep-awake';

import { Prototype } from './components/Prototype';
import { UsabilityTest } from './components/UsabilityTest';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useRecords } from '../../context/ServicesContext';
import { NotebookLoader } from '../../editor/components/NotebookLoader';

function PlayContent({ session, startFrameId, task, onClose }) {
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
  if (task) return <UsabilityTest session={session} task={task} />;
  return <Prototype session={session} startFrameId={startFrameId} onClose={onClose} />;
}

/** Params: `notebookId`, and optionally `startFrameId` or the `task` of a usability test to record. */
export function PlayScreen({ route, navigation }) {
  const { notebookId, startFrameId, task } = route.params;
  useKeepAwake('play', { suppressDeactivateWarnings: true });
  return (
    <NotebookLoader notebookId={notebookId}>
      {({ session }) => (
        <PlayContent session={session} startFrameId={startFrameId} task={task} onClose={navigation.goBack} />
      )}
    </NotebookLoader>
  );
}
