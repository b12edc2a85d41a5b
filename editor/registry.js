// Everything that plugs into the editor of every notebook kind.
import { askAction, lastAnswerAction } from './ask/askActions';
import { convertInkAction } from './ask/convertInkAction';
import { codeBehavior, insertCodeAction } from './code/codeActions';
import { DraftsOverlay } from './components/DraftsOverlay';
import { exportAction } from './exportAction';
import { formulaBehavior, insertFormulaAction } from './formulas/formulaActions';
import { pickImageAction, takePhotoAction } from './images/imageActions';
import { imageBehavior } from './images/imageBehavior';
import { MentorPinsOverlay } from './mentor/MentorPinsOverlay';
import { mentorNoteBehavior } from './mentor/noteActions';
import { recordAction, recordingBehavior, timedInkBehavior } from './recording/recordingActions';
import { paperSketchAction, scanAction, scanBehavior } from './scan/scanActions';
import { ScanStatusOverlay } from './scan/ScanStatusOverlay';
import {
  copyAction,
  cutAction,
  deleteAction,
  duplicateAction,
  pasteAction,
  pasteHereAction,
} from './selection/editActions';
import { recolorAction, recolorStickiesAction } from './selection/recolorAction';
import { insertStickyAction, textItemBehavior } from './text/textActions';
import { TextEditingOverlay } from './text/TextEditingOverlay';
import { connectorTool } from './tools/connectorTool';
import { eraserTool } from './tools/eraserTool';
import { highlighterTool, penTool } from './tools/inkTools';
import { lassoTool } from './tools/lassoTool';
import { shapeTool } from './tools/shapeTool';
import { textTool } from './tools/textTool';

/**
 * @typedef {object} EditorAction
 * @property {string} label
 * @property {string} icon
 * @property {(editor: object) => void} run
 * @property {(editor: object) => boolean} [isAvailable]
 * @property {boolean} [isIconOnly] In the selection's action bar.
 * @property {boolean} [isSecondary] Moves to a menu where the selection's action bar would wrap.
 */

/** Tools (see `Tool`) in toolbar order. Those that do not fit move to the Insert menu. */
export const FRAME_TOOLS = [penTool, highlighterTool, eraserTool, shapeTool, textTool, lassoTool];
export const PAGE_TOOLS = [
  penTool,
  highlighterTool,
  eraserTool,
  shapeTool,
  textTool,
  connectorTool,
  lassoTool,
];

/** Actions of the Insert menu. */
export const INSERT_ACTIONS = [
  insertStickyAction,
  insertFormulaAction,
  insertCodeAction,
  recordAction,
  scanAction,
  paperSketchAction,
  pickImageAction,
  takePhotoAction,
  pasteAction,
];

/** Actions on a selection, after those of the selected item's behavior. */
export const SELECTION_ACTIONS = [
  askAction,
  convertInkAction,
  recolorAction,
  recolorStickiesAction,
  duplicateAction,
  copyAction,
  cutAction,
  deleteAction,
];

/** Actions offered where the lasso taps empty space, or circles only part of an item. */
export const EMPTY_SELECTION_ACTIONS = [askAction, pasteHereAction, pasteAction];

/** Actions of the header's menu. */
export const NOTEBOOK_ACTIONS = [lastAnswerAction, exportAction];

/**
 * By item type, how the editor responds to an item:
 * `onTap(editor, item, point)` for a tap with a drawing tool, which then draws nothing;
 * `takesTap(editor, item, point)`, to decide with any tool which taps go to `onTap`;
 * `onOpen(editor, item)` for a tap on the item when it is already selected;
 * `onReveal(editor, item, target)` after the editor has scrolled to the item as its `target`;
 * `actions`, shown when it is the only selected item (see `editor.getSelectedItems`).
 */
export const ITEM_BEHAVIORS = {
  sticky: textItemBehavior,
  textBox: textItemBehavior,
  formulaBlock: formulaBehavior,
  codeBlock: codeBehavior,
  mentorNote: mentorNoteBehavior,
  imageItem: imageBehavior,
  scan: scanBehavior,
  recording: recordingBehavior,
  stroke: timedInkBehavior,
};

/** Components with `{editor, surfaceId, area, viewSize}` that are laid over the canvas while a surface is open. */
export const SURFACE_OVERLAYS = [ScanStatusOverlay, DraftsOverlay, MentorPinsOverlay, TextEditingOverlay];
