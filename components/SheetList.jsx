import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useSheetListSize } from './hooks/useSheetListSize';

/**
 * A virtualized list inside a `Sheet` whose `isContentDraggable` is false. It is `contentHeight` tall, up
 * to `heightFraction` of the window. Other props go to `FlashList`.
 */
export function SheetList({ contentHeight, heightFraction = 0.6, ...listProps }) {
  const { maxHeight } = useSheetListSize(heightFraction);
  return (
    <View style={{ height: Math.min(contentHeight, maxHeight) }}>
      <FlashList
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </View>
  );
}
