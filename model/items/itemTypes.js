import { codeBlockType } from './codeBlock';
import { createConnectorType } from './connector';
import { formulaBlockType } from './formulaBlock';
import { hotspotType } from './hotspot';
import { imageItemType } from './imageItem';
import { mentorNoteType } from './mentorNote';
import { passageLinkType } from './passageLink';
import { recordingType } from './recording';
import { scanType } from './scan';
import { shapeType } from './shape';
import { stickyType } from './sticky';
import { strokeType } from './stroke';
import { textBoxType } from './textBox';

/** Every record type that is drawn on a frame or page. See `defineItemType`. */
export const ITEM_TYPES = [
  strokeType,
  shapeType,
  textBoxType,
  imageItemType,
  scanType,
  recordingType,
  stickyType,
  formulaBlockType,
  codeBlockType,
  createConnectorType(() => ITEM_TYPES),
  hotspotType,
  passageLinkType,
  mentorNoteType,
];
