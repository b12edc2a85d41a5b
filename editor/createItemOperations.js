import { getCenter } from '../model/geometry/bounds';
import { findClearBounds } from '../model/geometry/findClearBounds';
import { centerSize } from '../model/geometry/sizes';
import { createItem, getItemsBounds } from '../model/items/items';
import { getNextOrder } from '../model/records/ordering';
import { constrainToSurface } from '../model/records/surfaceTypes';

/** In view points. */
const TOUCH_RADIUS = 10;
const CASCADE_OFFSET = 24;
const MAX_CASCADE_COUNT = 8;

/** The editor's methods for finding, adding and selecting items on the open surface. */
export function createItemOperations({ state, session, view, getTool }) {
  const getScene = () => state.getState().scene;
  const getSurface = () => state.getState().surface;

  /** Returns the selection of those of `itemIds` that exist, or null if none does. */
  function buildSelection(itemIds, lassoPolygon = null) {
    const items = itemIds.map((id) => getScene()?.getItem(id)).filter(Boolean);
    return items.length === 0
      ? null
      : { items, bounds: getItemsBounds(items, session.getRecord), lassoPolygon };
  }

  /** Returns a new topmost item for the open surface from `fields`, which include `type`. Saves nothing. */
  function buildItem(fields) {
    // There is no scene if the screen closed while a sheet was open.
    const order = getScene()?.getNextOrder() ?? getNextOrder(session.getItems(getSurface().id));
    return createItem(fields, getSurface(), order);
  }

  /** Returns bounds of `size` at `center`, or offset from it so that an earlier insertion stays visible. */
  function getCascadedBounds(size, center) {
    const occupiedCenters = session
      .getNonInkItems(getSurface().id)
      .map((item) => getCenter(getItemsBounds([item], session.getRecord)));
    const offsets = Array.from({ length: MAX_CASCADE_COUNT }, (_, index) => index * CASCADE_OFFSET);
    const isFree = (offset) =>
      occupiedCenters.every(({ x, y }) => Math.hypot(x - center.x - offset, y - center.y - offset) > 2);
    const offset = offsets.find(isFree) ?? 0;
    return centerSize(size, { x: center.x + offset, y: center.y + offset });
  }

  return {
    getScene,
    getSurface,
    buildItem,

    /** Saves a new item as one undo step and returns it. */
    addItem(fields) {
      const item = buildItem(fields);
      session.commitChange({ upserts: [item] });
      return item;
    },

    /** Returns the items under the pointer `sample`, topmost first. */
    findItemsAtPoint: (sample) =>
      getScene().findItemsHitBy({ start: sample, end: sample, radius: TOUCH_RADIUS / sample.scale }),

    /** Returns bounds of `size` near the center of the view that, if there is room, cover no item. */
    getInsertionBounds(size) {
      const container = constrainToSurface(view.getVisibleBounds(), getSurface());
      const isClear = (bounds) => getScene()?.findItemsInBounds(bounds).length === 0;
      const bounds =
        findClearBounds(size, { container, isClear }) ?? getCascadedBounds(size, getCenter(container));
      const { x, y } = constrainToSurface(bounds, getSurface());
      return { ...bounds, x, y };
    },

    /** Selects items, with a tool that can move them. `lassoPolygon` is the loop that the user drew, if any. */
    selectItems(itemIds, lassoPolygon) {
      state.setState({
        toolId: getTool().handlesSelection ? getTool().id : 'lasso',
        toolPopover: null,
        selection: buildSelection(itemIds, lassoPolygon),
      });
    },

    getSelectedItems: () => state.getState().selection?.items ?? [],
    clearSelection: () => state.setState({ selection: null }),
    showCallout: (calloutItemId) => state.setState({ calloutItemId, selection: null, toolPopover: null }),
    hideCallout: () => state.setState({ calloutItemId: null }),

    /** Brings the selection up to date after the items `itemIds` changed. */
    refreshSelection({ itemIds }) {
      const selectedIds = state.getState().selection?.items.map((item) => item.id) ?? [];
      const changedIds = new Set(itemIds);
      if (selectedIds.some((id) => changedIds.has(id)))
        state.setState({ selection: buildSelection(selectedIds) });
    },
  };
}
