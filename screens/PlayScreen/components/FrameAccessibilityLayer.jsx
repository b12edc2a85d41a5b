import { StyleSheet, View } from 'react-native';

import { getActivationProps } from '../../../components/getActivationProps';
import { getBoundsStyle } from '../../../components/getBoundsStyle';
import { useNonInkItems } from '../../../editor/hooks/useNonInkItems';
import { getCenter } from '../../../model/geometry/bounds';
import { toViewBounds } from '../../../model/geometry/viewport';
import { getItemBounds } from '../../../model/items/items';
import { getTargetName } from '../../../model/prototype/hotspots';
import { getRecordType } from '../../../model/records/recordTypes';

function hasVisibleText(item) {
  const { isEditorOnly, getPlainText } = getRecordType(item.type);
  return !isEditorOnly && getPlainText(item) !== '';
}

/** Gives screen readers the text and the `hotspots` of `frame`. `onTap` gets the center of an activated hotspot. */
export function FrameAccessibilityLayer({ session, frame, hotspots, viewport, onTap }) {
  const textItems = useNonInkItems(session, frame.id).filter(hasVisibleText);
  const getElementStyle = (item) => [
    styles.element,
    getBoundsStyle(toViewBounds(viewport, getItemBounds(item, session.getRecord))),
  ];
  return (
    <>
      {textItems.map((item) => (
        <View
          key={item.id}
          accessible
          role="img"
          aria-label={getRecordType(item.type).getAccessibilityLabel(item, session.getRecord)}
          style={getElementStyle(item)}
        />
      ))}
      {hotspots.map((hotspot) => (
        <View
          key={hotspot.id}
          role="link"
          aria-label={`Go to ${getTargetName(hotspot, session.getRecord)}`}
          {...getActivationProps(() => onTap(getCenter(hotspot.bounds)))}
          style={getElementStyle(hotspot)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ element: { pointerEvents: 'none' } });
