import { AskButton } from './AskButton';
import { Composer } from './Composer';
import { DeviceStatus } from './DeviceStatus';
import { SubjectCard } from './SubjectCard';
import { QuestionBubble, Turn } from './Turn';
import { useConversation } from './useConversation';
import { CloudStatus } from '../../components/cloud/CloudStatus';
import { confirmDiscard } from '../../components/confirmDiscard';
import { Sheet } from '../../components/Sheet';
import { useOverlays } from '../../context/OverlaysContext';

/** A conversation about `subject`. Closes with `{pageNumber, label}` if the user taps a link to a PDF page. */
export function AskSheet({ subject, textDraft, initialTurns, onChangeTurns, onClose }) {
  const overlays = useOverlays();
  const conversation = useConversation({ subject, textDraft, initialTurns, onChangeTurns });
  const { turns, question, isAnswering, updateDraft } = conversation;
  // While the user only reads an answer, it gets the button's room.
  const isComposing = !isAnswering && (turns.length === 0 || question !== '');

  async function requestClose(linkedPage) {
    const isConfirmed =
      question === '' ||
      (await confirmDiscard(overlays, {
        title: 'Discard your question?',
        message: 'It hasn’t been answered yet.',
        cancelLabel: 'Keep it',
      }));
    if (isConfirmed) onClose(linkedPage);
  }

  return (
    <Sheet
      title="Ask"
      action={isComposing && <AskButton conversation={conversation} />}
      isContentDraggable={false}
      onRequestClose={question === '' ? undefined : () => requestClose()}
    >
      <SubjectCard subject={subject} isCompact={turns.length > 0} />
      {turns.map((turn, index) => (
        <Turn key={index} turn={turn} material={subject.material} onOpenPage={requestClose} />
      ))}
      {isAnswering && <QuestionBubble question={question} />}
      <CloudStatus action={conversation.cloudAction} />
      <DeviceStatus action={conversation.deviceAction} onUseCloud={() => updateDraft({ origin: 'ask' })} />
      {!isAnswering && <Composer conversation={conversation} />}
    </Sheet>
  );
}
