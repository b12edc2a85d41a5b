import { CodeSheet } from './CodeSheet';
import { layOutCodeBlock } from '../../model/code/layOutCodeBlock';
import { constrainBounds, getCenter } from '../../model/geometry/bounds';
import { centerSize, fitSize } from '../../model/geometry/sizes';
import { updateCodeBlock } from '../../model/items/codeBlock';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { createId } from '../../utils/createId';

/** The fraction of the page or view that a new block may span. */
const MAX_SIZE_FRACTION = 0.92;
/** A block is positioned before it has any source. */
const TYPICAL_SIZE = { w: 300, h: 160 };

/**
 * Shows the sheet for `block`, and saves all that happens in it as one undo step. A block that is left without
 * source is deleted. `applyFields(block, fields)` returns the block to save.
 */
async function showCodeSheet(editor, block, { applyFields, startsRun }) {
  const { session, services } = editor;
  const mergeKey = createId();
  let savedBlock = block;

  function saveFields(fields) {
    if (Object.keys(fields).every((name) => fields[name] === savedBlock[name])) return;
    session.saveDraft(savedBlock, fields, { applyFields, mergeKey });
    // The base of the next save: what the sheet shows, which includes no remote edit since `block`.
    savedBlock = { ...session.getRecord(block.id), ...fields, versionVector: block.versionVector };
  }

  await editor.overlays.showOverlay(CodeSheet, { block, startsRun, onSave: saveFields });
  services.settings.setState({ codeLanguage: savedBlock.language });
  const storedBlock = session.getRecord(block.id);
  if (storedBlock?.source.trim() === '') session.commitChange({ deletions: [storedBlock], mergeKey });
  else if (storedBlock) editor.selectItems([block.id]);
}

function insertCode(editor) {
  const { renderer, settings } = editor.services;
  const pageBounds = getSurfaceBounds(editor.getSurface());
  const container = pageBounds ?? editor.view.getVisibleBounds();
  const center = getCenter(editor.getInsertionBounds(TYPICAL_SIZE));

  /** A new block grows about `center`. */
  function applyFields(block, fields) {
    const layout = layOutCodeBlock({ ...block, ...fields }, renderer.measureText);
    const size = fitSize(layout, {
      w: Math.min(layout.w, MAX_SIZE_FRACTION * container.w),
      h: MAX_SIZE_FRACTION * container.h,
    });
    return { ...block, ...fields, bounds: constrainBounds(centerSize(size, center), container) };
  }

  const block = editor.buildItem({
    type: 'codeBlock',
    language: settings.getState().codeLanguage,
    source: '',
    stdin: '',
    lastRun: null,
  });
  return showCodeSheet(editor, block, { applyFields });
}

function editCode(editor, block, { startsRun } = {}) {
  const { measureText } = editor.services.renderer;
  const pageBounds = getSurfaceBounds(editor.getSurface());
  const applyFields = (storedBlock, fields) =>
    updateCodeBlock(storedBlock, fields, { measureText, pageBounds });
  return showCodeSheet(editor, block, { applyFields, startsRun });
}

export const insertCodeAction = {
  label: 'Code',
  icon: 'code-tags',
  isAvailable: (editor) => editor.getSurface()?.type === 'page',
  run: insertCode,
};

export const codeBehavior = {
  onOpen: editCode,
  actions: [
    {
      label: 'Run',
      icon: 'play-outline',
      run: (editor) => editCode(editor, editor.getSelectedItems()[0], { startsRun: true }),
    },
    {
      label: 'Edit',
      icon: 'pencil-outline',
      run: (editor) => editCode(editor, editor.getSelectedItems()[0]),
    },
  ],
};
