import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ParticipantPage } from './ParticipantPage';
import { RecordedRun } from './RecordedRun';
import { Button } from '../../../components/Button';
import { useAdapters } from '../../../context/AdaptersContext';
import { useRecord } from '../../../context/ServicesContext';
import { createRun, hasReachedGoal } from '../../../model/usability/runs';

/** Takes one participant after another through `task`: its text, a recorded run and a thank-you. */
export function UsabilityTest({ session, task }) {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const startFrame = useRecord(session, task.startFrameId);
  const goalFrame = useRecord(session, task.goalFrameId);
  const [{ phase, run }, setState] = useState({ phase: 'task' });

  function startRun() {
    setState({ phase: 'running', run: createRun({ text: task.text, startFrame, goalFrame }, clock.now()) });
  }

  function showResults() {
    navigation.popTo('TestResults', { notebookId: session.notebookId });
  }

  if (phase === 'running') {
    return (
      <RecordedRun
        session={session}
        initialRun={run}
        onEnd={(endedRun) => setState({ phase: 'ended', run: endedRun })}
      />
    );
  }
  if (phase === 'ended') {
    return (
      <ParticipantPage
        icon={hasReachedGoal(run) ? 'flag-checkered' : 'hand-wave-outline'}
        caption={hasReachedGoal(run) ? 'Task complete' : 'Run ended'}
        title="Thank you!"
        message="That helps a lot. Please hand the device back."
      >
        <Button
          icon="account-arrow-right-outline"
          label="Next participant"
          onPress={() => setState({ phase: 'task' })}
        />
        <Button variant="secondary" label="See results" onPress={showResults} />
      </ParticipantPage>
    );
  }
  return (
    <ParticipantPage
      icon="clipboard-text-outline"
      caption="Your task"
      title={task.text}
      message={
        startFrame
          ? 'This is a sketch of an app. Tap it as you would a real one; there are no wrong answers. Your taps and their times are recorded.'
          : 'The starting frame of this test was deleted. Go back and set up a new test.'
      }
    >
      <Button icon="play" label="Start" disabled={!startFrame} onPress={startRun} />
    </ParticipantPage>
  );
}
