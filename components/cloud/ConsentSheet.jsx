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
  const { height, isLandscapePhone } = useLayout();
  // A landscape phone has no room for a nested list, which would hide rows, so the whole sheet scrolls.
  const maxHeight = isLandscapePhone ? undefined : height * MAX_CONTENT_FRACTION;
  return (
    <Sheet
      title="Send this to the cloud?"
      subtitle="Only what you see here leaves your device."
      isContentDraggable={false}
    >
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
      <AppText variant="caption" color="secondaryText">
        {RETENTION_STATEMENT}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label="Don’t send" onPress={() => onClose(false)} />
        <Button label={`Send · ${formatCount(cost, 'credit')}`} onPress={() => onClose(true)} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderRadius: RADII.card },
  groups: { gap: SPACING.sm },
});
