import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdjustableProps } from '../../components/getAdjustableProps';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { clampNumber } from '../../utils/clampNumber';
import { formatCount } from '../../utils/formatting';

const compareByPosition = ({ bounds: first }, { bounds: second }) => first.y - second.y || first.x - second.x;

/**
 * An invisible control that steps through `entries` (`[{id, bounds, label}]`) from the top, and calls
 * `onReveal(bounds)` for each. A screen reader skips items outside the view, and cannot pan the canvas itself.
 */
export function ItemStepper({ entries, onReveal }) {
  const [currentId, setCurrentId] = useState(null);
  const sortedEntries = [...entries].sort(compareByPosition);
  const index = sortedEntries.findIndex(({ id }) => id === currentId);

  function revealNeighbor(step) {
    const { id, bounds } = sortedEntries[clampNumber(index + step, 0, entries.length - 1)];
    setCurrentId(id);
    onReveal(bounds);
  }

  return (
    <View
      {...getAdjustableProps({
        label: 'Go to item',
        minimum: 0,
        maximum: entries.length,
        value: index + 1,
        onStep: revealNeighbor,
      })}
      aria-valuetext={
        index < 0
          ? formatCount(entries.length, 'item')
          : `${index + 1} of ${entries.length}. ${sortedEntries[index].label}`
      }
      style={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({
  stepper: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
});
