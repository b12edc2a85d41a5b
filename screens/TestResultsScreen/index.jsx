import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { TaskResults } from './components/TaskResults';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useOverlays } from '../../context/OverlaysContext';
import { useRecords, useServices } from '../../context/ServicesContext';
import { NotebookLoader } from '../../editor/components/NotebookLoader';
import { promptUsabilityTest } from '../../editor/prototype/promptUsabilityTest';
import { getTaskResults } from '../../model/usability/results';
import { SPACING } from '../../theme/metrics';

function TestResults({ notebook, session, taskKey }) {
  const navigation = useNavigation();
  const overlays = useOverlays();
  const services = useServices();
  const frames = useRecords(session, 'frame');
  const results = getTaskResults(useRecords(session, 'usabilityTestRun'), frames);
  const result = results.find(({ key }) => key === taskKey) ?? results[0];

  function startNewTest() {
    promptUsabilityTest({ session, services, overlays, navigation });
  }

  function repeatTest() {
    navigation.navigate('Play', { notebookId: notebook.id, task: result.attempts.at(-1).run.task });
  }

  if (!result) {
    return (
      <Screen>
        <StackHeader title="Test results" subtitle={notebook.title} />
        <EmptyState
          icon="account-eye-outline"
          title="No runs yet"
          message="Hand someone your prototype with a task. Their taps show here, drawn on your frames."
        >
          <Button icon="play" label="Run a test" disabled={frames.length === 0} onPress={startNewTest} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Test results" subtitle={notebook.title}>
        <IconButton icon="plus" label="New test" disabled={frames.length === 0} onPress={startNewTest} />
        <Button
          isCompact
          icon="play"
          label="Run again"
          disabled={result.startFrame.isDeleted || result.goalFrame?.isDeleted}
          onPress={repeatTest}
          style={styles.lastButton}
        />
      </StackHeader>
      <TaskResults
        session={session}
        results={results}
        result={result}
        onChooseTask={(key) => navigation.setParams({ taskKey: key })}
      />
    </Screen>
  );
}

/** Params: `notebookId`, and optionally the `taskKey` to show in place of the most recently run task. */
export function TestResultsScreen({ route }) {
  const { notebookId, taskKey } = route.params;
  return (
    <NotebookLoader notebookId={notebookId}>
      {(loaded) => <TestResults {...loaded} taskKey={taskKey} />}
    </NotebookLoader>
  );
}

const styles = StyleSheet.create({ lastButton: { marginRight: SPACING.md } });
