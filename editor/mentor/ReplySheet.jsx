import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/confirmDiscard';
import { useDraftText } from '../../components/hooks/useDraftText';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useOverlays } from '../../context/OverlaysContext';
import { MAX_REPLY_LENGTH } from '../../model/items/mentorNote';

/** Closes with the new reply to the note of `draft`, which is empty if the user removed it. */
export function ReplySheet({ draft, onClose }) {
  const note = draft.baseRecord;
  const overlays = useOverlays();
  const [text, setText] = useDraftText(draft);
  const reply = text.trim();
  const isUnchanged = reply === note.reply;

  async function requestClose() {
    if (isUnchanged || (await confirmDiscard(overlays, { message: 'This reply hasn’t been saved.' })))
      onClose();
  }

  return (
    <Sheet
      title={`Question ${note.number}`}
      subtitle={note.text}
      onRequestClose={requestClose}
      action={
        <Button
          label="Save reply"
          disabled={isUnchanged || reply.length > MAX_REPLY_LENGTH}
          onPress={() => onClose(reply)}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        label="Your reply"
        placeholder="What did you find, or decide?"
        lengthLimit={MAX_REPLY_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
