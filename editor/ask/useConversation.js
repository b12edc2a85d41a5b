import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDeviceAction } from './useDeviceAction';
import { useCloudAction } from '../../components/cloud/hooks/useCloudAction';
import { useDraftText } from '../../components/hooks/useDraftText';
import { useAdapters } from '../../context/AdaptersContext';
import { LIMITS } from '../../functions/contract/payloads';

/**
 * The state of the Ask sheet. A turn is `{question, answer, sources?, origin}`. `origin` is what answers:
 * the callable 'ask' or 'search', or 'device'.
 */
export function useConversation({ subject, textDraft, initialTurns, onChangeTurns }) {
  const { onDeviceAssistant } = useAdapters();
  const [turns, setTurns] = useState(initialTurns);
  const [text, setText] = useDraftText(textDraft);
  const [origin, setOrigin] = useState(initialTurns.at(-1)?.origin ?? 'ask');
  const question = text.trim();
  const cloudAction = useCloudAction(origin === 'search' ? 'search' : 'ask', addTurn);
  const deviceAction = useDeviceAction(addTurn);

  function addTurn(reply, request) {
    const nextTurns = [...turns, { ...reply, question: request.question, origin }];
    setTurns(nextTurns);
    setText('');
    onChangeTurns(nextTurns);
    AccessibilityInfo.announceForAccessibility('Answer ready');
  }

  /** Changes the draft's `text` or `origin`, and clears the last error, whose Retry would send the old request. */
  function updateDraft(fields) {
    cloudAction.cancel();
    deviceAction.cancel();
    if ('text' in fields) setText(fields.text);
    if ('origin' in fields) setOrigin(fields.origin);
  }

  function submitQuestion() {
    const history = turns
      .slice(-LIMITS.historyCount)
      .map((turn) => ({ question: turn.question, answer: turn.answer }));
    if (origin === 'device') deviceAction.run({ subject, question, history });
    // Repeating the `requestId` keeps an answer that was lost on the way from being charged twice.
    else if (cloudAction.status === 'failed') cloudAction.retry();
    else cloudAction.run({ ...subject.material, question, history });
  }

  return {
    turns,
    draft: { text, origin },
    question,
    cloudAction,
    deviceAction,
    isDeviceAvailable: origin === 'device' && onDeviceAssistant.isAvailable(),
    isAnswering: cloudAction.status === 'sending' || deviceAction.status === 'generating',
    updateDraft,
    submitQuestion,
  };
}
