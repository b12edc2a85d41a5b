import { ScrollView, StyleSheet } from 'react-native';

import { RETENTION_STATEMENT } from './cloudMessages';
import { ConsentRow } from './ConsentRow';
import { RADII, SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useLayout } from '../hooks/useLayout';
import { ListGroup } from '../ListGroup';
import { Sheet } from '../Sheet';

/** Longer content scrolls by itself, so that the retention statement and the buttons stay in view. */
const MAX_CONTENT_FRACTION = 0.5;

/**
 * Closes with true if the user agrees to send. `groups` is a list of lists of `ConsentRow` props, `cost` is
 * in credits, and `children` appear above the groups.
 */
export function ConsentSheet({ groups, cost, onClose, children }) {
  const { height, isLandscapePhone, isLargeText } = useLayout();
  // In landscape or with large text, a nested list would hide rows, so the whole sheet scrolls.
  const maxHeight = isLandscapePhone || isLargeText ? undefined : height * MAX_CONTENT_FRACTION;
  const statement = (
    <AppText variant="caption" color="secondaryText">
      {RETENTION_STATEMENT}
    </AppText>
  );
  const declineButton = <Button variant="secondary" label="Don’t send" onPress={() => onClose(false)} />;
  const sendButton = <Button label={`Send · ${formatCount(cost, 'credit')}`} onPress={() => onClose(true)} />;

  return (
    <Sheet
      title="Send this to the cloud?"
      subtitle="Only what you see here leaves your device."
      isContentDraggable={false}
      {...(isLandscapePhone && { secondaryAction: declineButton, action: sendButton })}
    >
      {isLandscapePhone && statement}
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        style={[styles.scrollView, { maxHeight }]}
        contentContainerStyle={styles.groups}
      >
        {children}
        {groups.map((rows, groupIndex) => (
          <ListGroup key={groupIndex}>
            {rows.map((row, rowIndex) => (
              <ConsentRow key={rowIndex} {...row} />
            ))}
          </ListGroup>
        ))}
      </ScrollView>
      {!isLandscapePhone && (
        <>
          {statement}
          <ButtonRow>
            {declineButton}
            {sendButton}
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderRadius: RADII.card },
  groups: { gap: SPACING.sm },
});
