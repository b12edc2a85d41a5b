import { StyleSheet, View } from 'react-native';

import { describeCloudError } from './describeCloudError';
import { useAccount } from './hooks/useAccount';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { KeepAwake } from '../KeepAwake';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { Spinner } from '../Spinner';

const SENDING_TITLES = {
  ask: 'Thinking…',
  search: 'Searching the web…',
  latexFromInk: 'Reading your handwriting…',
  critique: 'The mentor is reading…',
  explainStudy: 'Working through the steps…',
  runCode: 'Running your code…',
};

/** Shows the progress of a `useCloudAction` result with Cancel, or its error with Retry. Otherwise nothing. */
export function CloudStatus({ action }) {
  const { entitlement } = useAccount();
  const { status, feature, fraction, error } = action;

  if (status === 'failed') {
    const { retryLabel, ...description } = describeCloudError(error, entitlement);
    return <Banner {...description} action={retryLabel && { label: retryLabel, onPress: action.retry }} />;
  }
  if (status !== 'preparing' && status !== 'sending') return null;

  const isSending = status === 'sending';
  return (
    <ListGroup>
      <View aria-live="polite" style={styles.progress}>
        <KeepAwake />
        <ListRow
          leading={<Spinner color="accent" />}
          title={isSending ? SENDING_TITLES[feature] : 'Getting it ready…'}
          detail={isSending ? 'Cancelling uses no credits' : 'Nothing has been sent yet'}
        >
          <Button isCompact variant="secondary" label="Cancel" onPress={action.cancel} />
        </ListRow>
        {fraction !== undefined && (
          <View style={styles.bar}>
            <ProgressBar label="Getting it ready" fraction={fraction} />
          </View>
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.xs },
  bar: { paddingHorizontal: 14, paddingBottom: SPACING.sm },
});
