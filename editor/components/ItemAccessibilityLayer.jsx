import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ItemStepper } from './ItemStepper';
import { getActivationProps } from '../../components/getActivationProps';
import { getBoundsStyle } from '../../components/getBoundsStyle';
import { getCenter, uniteBounds } from '../../model/geometry/bounds';
import { toViewTransform } from '../../model/geometry/viewport';
import { CONFLICT_LABEL } from '../../model/records/conflictLabel';
import { getRecordType, getReferenceIds } from '../../model/records/recordTypes';
import { useHandwriting } from '../hooks/useHandwriting';
import { useNonInkItems } from '../hooks/useNonInkItems';

function createEntry(editor, item) {
  const { getBounds, getAccessibilityLabel } = getRecordType(item.type);
  const bounds = getBounds(item, editor.session.getRecord);
  const label = getAccessibilityLabel(item, editor.session.getRecord);

  function activateItem() {
    const onTap = editor.itemBehaviors[item.type]?.onTap;
    if (onTap) onTap(editor, item, getCenter(bounds));
    else editor.selectItems([item.id]);
  }

  return { id: item.id, bounds, label: item.conflict ? `${label} ${CONFLICT_LABEL}` : label, activateItem };
}

function createHandwritingEntry(editor, { text, bounds }, index) {
  return {
    id: `handwriting-${index}`,
    bounds,
    label: `Handwriting: ${text}`,
    activateItem: () => editor.view.revealBounds(bounds),
  };
}

/** Returns a function from an item to its entry, which keeps its identity until the item or one of its references changes. */
function createEntryGetter(editor) {
  const cacheByItem = new WeakMap();
  return function getEntry(item) {
    const references = getReferenceIds(item).map(editor.session.getRecord);
    const isCurrent = cacheByItem
      .get(item)
      ?.references.every((record, index) => record === references[index]);
    if (!isCurrent) cacheByItem.set(item, { references, entry: createEntry(editor, item) });
    return cacheByItem.get(item).entry;
  };
}

const EntryView = memo(function EntryView({ entry: { bounds, label, activateItem }, layerX, layerY }) {
  return (
    <View
      role="img"
      aria-label={label}
      {...getActivationProps(activateItem)}
      style={[styles.entry, getBoundsStyle({ ...bounds, x: bounds.x - layerX, y: bounds.y - layerY })]}
    />
  );
});

/** Pans and zooms with the surface. It encloses all `entries`: TalkBack finds no view outside its parent by touch. */
function EntryLayer({ viewport, entries }) {
  const { x, y, w, h } = uniteBounds(entries.map(({ bounds }) => bounds));
  const transformStyle = useAnimatedStyle(() => ({
    transform: [...toViewTransform(viewport.get()), { translateX: x }, { translateY: y }],
  }));

  return (
    <Animated.View
      testID="item-layer"
      pointerEvents="box-none"
      style={[styles.layer, { width: w, height: h }, transformStyle]}
    >
      {entries.map((entry) => (
        <EntryView key={entry.id} entry={entry} layerX={x} layerY={y} />
      ))}
    </Animated.View>
  );
}

/** Gives screen readers one element for each item other than ink, and for each region of recognized handwriting. */
export function ItemAccessibilityLayer({ editor, surfaceId }) {
  const getEntry = useMemo(() => createEntryGetter(editor), [editor]);
  const itemEntries = useNonInkItems(editor.session, surfaceId)
    .filter((item) => getRecordType(item.type).isSelectable)
    .map(getEntry);
  const handwritingEntries = useHandwriting(editor, surfaceId).map((region, index) =>
    createHandwritingEntry(editor, region, index),
  );
  const entries = [...handwritingEntries, ...itemEntries];
  if (entries.length === 0) return null;

  return (
    <>
      <ItemStepper entries={entries} onReveal={editor.view.revealBounds} />
      <EntryLayer viewport={editor.view.viewport} entries={entries} />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  entry: { pointerEvents: 'none' },
});
