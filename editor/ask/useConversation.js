import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useDeviceAction } from './useDeviceAction';
import { useCloudAction } from '../../components/cloud/hooks/useCloudAction';
import { LIMITS } from '../../functions/contract/payloads';

/**
 * The state of the Ask sheet. A turn is `{question, answer, sources?, origin}`. `origin` is what answers:
 * the callable 'ask' or 'search', or 'device'.
 */
export function useConversation({ subject, initialTurns, onChangeTurns }) {
  const [turns, setTurns] = useState(initialTurns);
  const [draft, setDraft] = useState({ text: '', origin: initialTurns.at(-1)?.origin ?? 'ask' });
  const { origin } = draft;
  const question = draft.text.trim();
  const cloudAction = useCloudAction(origin === 'search' ? 'search' : 'ask', addTurn);
  const deviceAction = useDeviceAction(addTurn);

  function addTurn(reply, request) {
    const nextTurns = [...turns, { ...reply, question: request.question, origin }];
    setTurns(nextTurns);
    setDraft({ text: '', origin });
    onChangeTurns(nextTurns);
    AccessibilityInfo.announceForAccessibility('Answer ready');
  }

  /** Changes the draft's `text` or `origin`, and clears the last error, whose Retry would send the old request. */
  function updateDraft(fields) {
    cloudAction.cancel();
    deviceAction.cancel();
    setDraft((previousDraft) => ({ ...previousDraft, ...fields }));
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
    draft,
    question,
    cloudAction,
    deviceAction,
    isAnswering: cloudAction.status === 'sending' || deviceAction.status === 'generating',
    updateDraft,
    submitQuestion,
  };
}
