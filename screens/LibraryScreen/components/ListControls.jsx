import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MenuSheet } from '../../../components/MenuSheet';
import { Touchable } from '../../../components/Touchable';
import { useOverlays } from '../../../context/OverlaysContext';
import { useSetting } from '../../../context/ServicesContext';
import { CELL_PADDING } from '../../../theme/grid';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { KIND_PRESENTATIONS } from '../../../theme/notebookKinds';
import { formatCount } from '../../../utils/formatting';

const SORT_OPTIONS = [
  { value: 'edited', label: 'Last edited', icon: 'clock-edit-outline' },
  { value: 'created', label: 'Date created', icon: 'calendar-blank-outline' },
  { value: 'title', label: 'Title', icon: 'sort-alphabetical-variant' },
];
const KIND_OPTIONS = [
  { value: null, label: 'All kinds', icon: 'notebook-multiple' },
  ...Object.entries(KIND_PRESENTATIONS).map(([value, { label, icon }]) => ({ value, label, icon })),
];

function OptionPicker({ title, options, value, onChange, color = 'secondaryText' }) {
  const overlays = useOverlays();
  const selectedOption = options.find((option) => option.value === value);

  function showOptions() {
    const actions = options.map((option) => ({
      ...option,
      isSelected: option === selectedOption,
      onPress: () => onChange(option.value),
    }));
    overlays.showOverlay(MenuSheet, { title, actions });
  }

  return (
    <Touchable aria-label={`${title}: ${selectedOption.label}`} onPress={showOptions} style={styles.picker}>
      <AppText variant="caption" color={color}>
        {selectedOption.label}
      </AppText>
      <Icon name="chevron-down" size={16} color={color} />
    </Touchable>
  );
}

/** The heading of the notebook grid, with the kind filter and the sort order. */
export function ListControls({ filter, results }) {
  const [sortOrder, setSortOrder] = useSetting('librarySortOrder');
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-live="polite" variant="headline" style={styles.heading}>
        {results.isFiltered ? formatCount(results.notebooks.length, 'notebook') : 'Notebooks'}
      </AppText>
      <View style={styles.pickers}>
        <OptionPicker
          title="Show"
          options={KIND_OPTIONS}
          value={filter.kind}
          onChange={filter.setKind}
          color={filter.kind ? 'accentText' : 'secondaryText'}
        />
        <OptionPicker title="Sort by" options={SORT_OPTIONS} value={sortOrder} onChange={setSortOrder} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: CELL_PADDING,
  },
  heading: { flexGrow: 1 },
  pickers: { flexDirection: 'row', gap: SPACING.md },
  picker: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
