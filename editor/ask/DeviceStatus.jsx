import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';

const DEFAULT_NOTICE = {
  title: 'This device couldn’t answer',
  message: 'Try again or reword your question. It knows fewer languages and topics than the cloud.',
};
const NOTICES_BY_CODE = {
  'assistant-no-text': {
    icon: 'text-recognition',
    title: 'No text to work from',
    message: 'Only the cloud can read handwriting and drawings.',
  },
  'assistant-input-too-long': {
    title: 'Too much text for this device',
    message: 'It reads about 1,500 words at a time. Choose less, or use the cloud.',
  },
};

/** Shows the progress of a `useDeviceAction` result with Cancel, or its error with the offer of the cloud. */
export function DeviceStatus({ action, onUseCloud }) {
  if (action.status === 'idle') return null;
  if (action.status === 'failed') {
    const notice = NOTICES_BY_CODE[action.error.code] ?? DEFAULT_NOTICE;
    return <Banner {...notice} action={{ label: 'Use cloud', onPress: onUseCloud }} />;
  }
  return (
    <ListGroup>
      <ListRow
        aria-live="polite"
        leading={<Spinner color="accent" />}
        title="Thinking…"
        detail="Nothing leaves this device"
      >
        <Button isCompact variant="secondary" label="Cancel" onPress={action.cancel} />
      </ListRow>
    </ListGroup>
  );
}
