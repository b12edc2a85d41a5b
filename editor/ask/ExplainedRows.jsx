import { useState } from 'react';
import { View } from 'react-native';

import { StudySteps } from './StudySteps';
import { CloudButton } from '../../components/cloud/CloudButton';
import { CloudStatus } from '../../components/cloud/CloudStatus';
import { useCloudAction } from '../../components/cloud/hooks/useCloudAction';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { getExplanation, getRowSteps } from '../../model/ask/explanation';
import { getStudyRows } from '../../model/math/storedStudy';
import { StudyRow } from '../formulas/StudyRow';

function buildPayload({ latex }, study) {
  return { latex, rows: getStudyRows(study).map(({ id, label, text }) => ({ id, label, value: text })) };
}

/**
 * The rows of the `study` of a formula `block`, with the cloud's steps under each, or the button that requests
 * them. `onExplain(explanation)` saves a new explanation.
 */
export function ExplainedRows({ block, study, onExplain }) {
  const [explanation, setExplanation] = useState(getExplanation(block));
  const [showsSteps, setShowsSteps] = useState(true);
  const action = useCloudAction('explainStudy', ({ rows }) => {
    const newExplanation = { latex: block.latex, rows };
    setExplanation(newExplanation);
    onExplain(newExplanation);
  });

  return (
    <>
      {explanation && (
        <ListGroup>
          <SwitchRow
            icon="creation-outline"
            title="Show the steps"
            aria-label="Show the steps"
            detail="Written by AI, so they may be wrong. The results are this device’s."
            value={showsSteps}
            onChange={setShowsSteps}
          />
        </ListGroup>
      )}
      <ListGroup>
        {study.rows.map((row) => {
          const steps = getRowSteps(explanation, row.id);
          return (
            <View key={row.id} testID={`study-row-${row.id}`}>
              <StudyRow row={row} />
              {showsSteps && steps.length > 0 && <StudySteps steps={steps} />}
            </View>
          );
        })}
      </ListGroup>
      <CloudStatus action={action} />
      {!explanation && (
        <CloudButton
          feature="explainStudy"
          label="Explain the steps"
          isBusy={action.isBusy}
          onPress={action.status === 'failed' ? action.retry : () => action.run(buildPayload(block, study))}
        />
      )}
    </>
  );
}
