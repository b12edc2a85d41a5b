import { Button } from '../../components/Button';
import { CloudButton } from '../../components/cloud/CloudButton';
import { LIMITS } from '../../functions/contract/payloads';

/** Sends the question of `conversation` (see `useConversation`) to the chosen assistant. */
export function AskButton({ conversation }) {
  const { draft, question, cloudAction, isDeviceAvailable, updateDraft, submitQuestion } = conversation;
  const submitProps = {
    disabled: question === '' || question.length > LIMITS.questionLength,
    onPress: submitQuestion,
  };

  if (draft.origin !== 'device')
    return (
      <CloudButton feature={cloudAction.feature} label="Ask" isBusy={cloudAction.isBusy} {...submitProps} />
    );
  if (isDeviceAvailable) return <Button label="Ask · 0 credits" aria-label="Ask" {...submitProps} />;
  return <Button label="Use cloud" onPress={() => updateDraft({ origin: 'ask' })} />;
}
