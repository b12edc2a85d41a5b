import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';

/** A labeled `SegmentedControl`, above the `description` of its selected option. */
export function ChoiceField({ label, options, value, onChange }) {
  return (
    <View style={styles.field}>
      <AppText role="heading" variant="label">
        {label}
      </AppText>
      <SegmentedControl options={options} value={value} onChange={onChange} />
      <AppText variant="caption" color="secondaryText">
        {options.find((option) => option.value === value).description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
