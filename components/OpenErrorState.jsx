import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Explains why stored data, named by `subject`, did not open. */
export function OpenErrorState({ error, subject, onRetry }) {
  if (error.code === 'format-too-new') {
    return (
      <EmptyState
        icon="update"
        title="Update the app to open this"
        message={`A newer version of Nibfolio saved ${subject}. Nothing has been changed.`}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={`Couldn’t open ${subject}`}
      message="This device’s storage couldn’t be read. Nothing has been changed."
    >
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
