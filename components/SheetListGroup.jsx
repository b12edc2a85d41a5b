import { useState } from 'react';

import { ListDivider, ListGroup } from './ListGroup';
import { MIN_ROW_HEIGHT } from './ListRow';
import { SheetList } from './SheetList';

/** A `ListGroup` for any number of `records`, in a `SheetList`. `renderRow(record)` returns a `ListRow`. */
export function SheetListGroup({ records, renderRow }) {
  // Long names and large text make rows taller than the estimate.
  const [measuredHeight, setMeasuredHeight] = useState(0);
  return (
    <ListGroup>
      <SheetList
        data={records}
        contentHeight={Math.max(measuredHeight, records.length * MIN_ROW_HEIGHT)}
        onContentSizeChange={(width, height) => setMeasuredHeight(height)}
        keyExtractor={({ id }) => String(id)}
        ItemSeparatorComponent={ListDivider}
        renderItem={({ item }) => renderRow(item)}
      />
    </ListGroup>
  );
}
