import { sortByReadingOrder } from '../export/sortByReadingOrder';
import { polygonContainsBounds } from '../geometry/polyline';
import { getItemBounds, getItemText } from '../items/items';
import { getMediaFileNames } from '../records/recordTypes';

/**
 * Returns the `text`, in reading order, of those `items` that lie wholly inside `polygon`, or of all of them if
 * it is null. `unreadItems` are the others that may show printed text, such as a scan that `polygon` cuts.
 */
export function readRegionText({ items, polygon }, getRecord) {
  const entries = items
    .filter((item) => getItemText(item) || getMediaFileNames(item).length > 0)
    .map((item) => ({ item, text: getItemText(item), bounds: getItemBounds(item, getRecord) }));
  const isReadable = ({ text, bounds }) => text && (!polygon || polygonContainsBounds(polygon, bounds));
  return {
    text: sortByReadingOrder(entries.filter(isReadable))
      .map(({ text }) => text)
      .join('\n\n'),
    unreadItems: entries.filter((entry) => !isReadable(entry)).map(({ item }) => item),
  };
}
