import { containsPoint, getCenter } from '../model/geometry/bounds';

/** Returns the item `target.itemId`, or the pen strokes of the handwritten word within `target.inkBounds`. */
export function findTargetItems(session, { surfaceId, itemId, inkBounds }) {
  const isInWord = (item) => item.tool === 'pen' && containsPoint(inkBounds, getCenter(item.bounds));
  return session.getItems(surfaceId).filter((item) => (inkBounds ? isInWord(item) : item.id === itemId));
}
