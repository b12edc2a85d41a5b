import { FormulaEditorSheet } from './FormulaEditorSheet';
import { FormulaErrorSheet } from './FormulaErrorSheet';
import { GraphSheet } from './GraphSheet';
import { StudySheet } from './StudySheet';
import { measureFormulaBlock, updateFormulaBlock } from '../../model/items/formulaBlock';
import { createPlot } from '../../model/math/graph/plots';
import { getFunctionStudy } from '../../model/math/storedStudy';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';

/** The fraction of the page or view that a new block may span. */
const MAX_WIDTH_FRACTION = 0.92;

function getMaxWidth(editor) {
  return MAX_WIDTH_FRACTION * (getSurfaceBounds(editor.getSurface()) ?? editor.view.getVisibleBounds()).w;
}

/** If another device deletes `block` while a sheet is open, this is its last known state, so saving restores it. */
function getLatestBlock({ session }, block) {
  return session.getRecord(block.id) ?? block;
}

function saveBlock(editor, block, fields) {
  const { measureText } = editor.services.renderer;
  const pageBounds = getSurfaceBounds(editor.getSurface());
  editor.session.saveDraft(block, fields, {
    applyFields: (record, editedFields) =>
      updateFormulaBlock(record, editedFields, { measureText, pageBounds }),
  });
}

/** Returns `{study, plot}`, and keeps a new study in `studyResult` without adding an undo step. */
function loadStudy(editor, block) {
  const study = getFunctionStudy(block);
  if (!study.error && study !== block.studyResult && editor.session.getRecord(block.id) === block)
    editor.services.store.applyChange({ upserts: [{ ...block, studyResult: study }] });
  return { study, plot: createPlot(block.latex, study) };
}

/** Keeps `explanation` without adding an undo step, unless the block was edited or deleted meanwhile. */
function saveExplanation({ session, services }, blockId, explanation) {
  const block = session.getRecord(blockId);
  if (block?.latex === explanation.latex)
    services.store.applyChange({ upserts: [{ ...block, explanation }] });
}

/** Returns an unsaved block for the open page, positioned by `getBounds(size)`. */
export function buildFormulaBlock(editor, latex, getBounds) {
  const size = measureFormulaBlock({ latex }, editor.services.renderer.measureText, getMaxWidth(editor));
  return editor.buildItem({
    type: 'formulaBlock',
    latex,
    showsGraph: false,
    studyResult: null,
    bounds: getBounds(size),
  });
}

/** `target` holds the other fields of a `DraftTarget`. */
export function openFormulaDraft({ services, session }, target) {
  return services.textDrafts.openDraft({ kind: 'formula', notebookId: session.notebookId, ...target });
}

async function insertFormula(editor, draftKey) {
  const draft = openFormulaDraft(editor, { key: draftKey });
  const latex = await editor.overlays.showOverlay(FormulaEditorSheet, {
    title: 'New formula',
    confirmLabel: 'Add to page',
    draft,
  });
  if (latex) {
    const block = buildFormulaBlock(editor, latex, editor.getInsertionBounds);
    editor.session.commitChange({ upserts: [block] });
    editor.selectItems([block.id]);
  }
  draft.close();
}

async function editFormula(editor, block) {
  const draft = openFormulaDraft(editor, { baseRecord: block, savedText: block.latex });
  const latex = await editor.overlays.showOverlay(FormulaEditorSheet, {
    title: 'Edit formula',
    confirmLabel: 'Save',
    draft,
  });
  if (latex && latex !== draft.savedText) saveBlock(editor, draft.baseRecord, { latex });
  draft.close();
}

export function resumeFormula(editor, { baseRecord, key }) {
  return baseRecord ? editFormula(editor, baseRecord) : insertFormula(editor, key);
}

async function showFailure(editor, block, title, failure) {
  const isEditRequested = await editor.overlays.showOverlay(FormulaErrorSheet, {
    title,
    latex: block.latex,
    failure,
  });
  if (isEditRequested) await editFormula(editor, block);
}

function showGraph(editor, block) {
  const { plot } = loadStudy(editor, block);
  if (plot.error) return showFailure(editor, block, 'Graph', plot);
  const onChangeShowsGraph = (showsGraph) => saveBlock(editor, getLatestBlock(editor, block), { showsGraph });
  return editor.overlays.showOverlay(GraphSheet, { block, plot, onChangeShowsGraph });
}

function showStudy(editor, block) {
  const { study, plot } = loadStudy(editor, block);
  if (study.error) return showFailure(editor, block, 'Function study', study);
  const onOpenGraph = () => showGraph(editor, getLatestBlock(editor, block));
  const onExplain = (explanation) => saveExplanation(editor, block.id, explanation);
  return editor.overlays.showOverlay(StudySheet, { block, study, plot, onOpenGraph, onExplain });
}

const withSelectedBlock = (action) => (editor) => action(editor, editor.getSelectedItems()[0]);

export const insertFormulaAction = {
  label: 'Formula',
  icon: 'function-variant',
  isAvailable: (editor) => editor.getSurface()?.type === 'page',
  run: insertFormula,
};

export const formulaBehavior = {
  onOpen: editFormula,
  actions: [
    { label: 'Graph', icon: 'chart-bell-curve-cumulative', run: withSelectedBlock(showGraph) },
    { label: 'Study', icon: 'function-variant', run: withSelectedBlock(showStudy) },
    { label: 'Edit', icon: 'pencil-outline', run: withSelectedBlock(editFormula) },
  ],
};
