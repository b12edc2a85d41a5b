import { StyleSheet, View } from 'react-native';

import { getBoundsStyle, SurfaceLayer } from './SurfaceLayer';
import { getCenter } from '../../model/geometry/bounds';
import { CONFLICT_LABEL } from '../../model/records/conflictLabel';
import { getRecordType } from '../../model/records/recordTypes';
import { useNonInkItems } from '../hooks/useNonInkItems';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Gives screen readers one element for each item that the canvas draws, other than ink. */
export function ItemAccessibilityLayer({ editor, surfaceId }) {
  const { session } = editor;
  const items = useNonInkItems(session, surfaceId);

  function activateItem(item, bounds) {
    const onTap = editor.itemBehaviors[item.type]?.onTap;
    if (onTap) onTap(editor, item, getCenter(bounds));
    else editor.selectItems([item.id]);
  }

  return (
    <SurfaceLayer editor={editor}>
      {items.map((item) => {
        const { getBounds, getAccessibilityLabel, isSelectable } = getRecordType(item.type);
        if (!isSelectable) return null;
        const bounds = getBounds(item, session.getRecord);
        const label = getAccessibilityLabel(item, session.getRecord);
        return (
          <View
            key={item.id}
            accessible
            role="img"
            aria-label={item.conflict ? `${label} ${CONFLICT_LABEL}` : label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => activateItem(item, bounds)}
            style={[styles.item, getBoundsStyle(bounds)]}
          />
        );
      })}
    </SurfaceLayer>
  );
}

const styles = StyleSheet.create({ item: { pointerEvents: 'none' } });
