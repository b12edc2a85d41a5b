import { hotspotType } from './hotspot';
import { strokeType } from './stroke';

/** Every record type that is drawn on a frame or page. See `defineItemType`. */
export const ITEM_TYPES = [strokeType, hotspotType];
