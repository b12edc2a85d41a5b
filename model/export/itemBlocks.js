// Reads items as `TextBlock`s through the item registry.
import { sortByReadingOrder } from './sortByReadingOrder';
import { getItemBounds, sortItems } from '../items/items';
import { CONFLICT_LABEL } from '../records/conflictLabel';
import { getRecordType, RECORD_TYPES } from '../records/recordTypes';

function hasContent(block) {
  if (block.kind === 'table') return true;
  return block.kind === 'list' ? block.entries.length > 0 : block.text.trim() !== '';
}

/** Returns the definitions of the item types that are exported only on request. */
export function listOptionalItemTypes() {
  return RECORD_TYPES.filter(({ exportOptionLabel }) => exportOptionLabel);
}

/** Returns whether `item` is exported when the user has turned on the types in `optionalTypes`. */
export function isItemExported(item, optionalTypes) {
  return !getRecordType(item.type).exportOptionLabel || optionalTypes.includes(item.type);
}

/** Returns `{textBlocks, detailBlocks}` for each of the `items` of one surface that has any, in reading order. */
export function listItemBlocks(items, getRecord) {
  const entries = sortItems(items).flatMap((item) => {
    const { getTextBlocks, getDetailBlocks } = getRecordType(item.type);
    const textBlocks = getTextBlocks(item, getRecord).filter(hasContent);
    const detailBlocks = getDetailBlocks(item, getRecord).filter(hasContent);
    if (textBlocks.length + detailBlocks.length === 0) return [];
    if (item.conflict) textBlocks.unshift({ kind: 'label', text: CONFLICT_LABEL });
    return [{ bounds: getItemBounds(item, getRecord), textBlocks, detailBlocks }];
  });
  return sortByReadingOrder(entries);
}
