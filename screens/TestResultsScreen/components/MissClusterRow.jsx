import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';

/** Offers to link a cluster of misses or, with `targetName`, says where its spot now leads. */
export function MissClusterRow({ clusterNumber, missCount, targetName, onAddLink }) {
  const content = (
    <>
      <Badge label={clusterNumber} />
      <View style={styles.labels}>
        <AppText variant="label" color={targetName ? 'text' : 'linkText'} numberOfLines={2}>
          {targetName ? `Now links to ${targetName}` : 'Add a link here'}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {missCount} misses
        </AppText>
      </View>
      <Icon
        name={targetName ? 'check' : 'link-variant-plus'}
        size={20}
        color={targetName ? 'success' : 'linkText'}
      />
    </>
  );
  if (targetName)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onAddLink} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labels: { flex: 1 },
});
