// The actions on a selection in the PDF. Each is an `EditorAction` whose argument is a `PassageContext`.
import { askAboutPassageAction } from '../../editor/ask/pdfAskActions';
import { layOutChip } from '../../model/items/passageLink';
import { createId } from '../../utils/createId';

/**
 * @typedef {object} PassageContext
 * @property {object} study See `createStudy`.
 * @property {object} editor The note editor, which carries `session`, `services`, `adapters` and `overlays`.
 * @property {object} pdfDoc
 * @property {{kind: 'text' | 'area' | 'highlight', passage: object, viewBounds: object}} selection
 */

async function saveAreaImage({ study, editor, selection }) {
  const { bytes, width, height } = await study.reader.renderPassageImage(selection.passage);
  return { imageUri: await editor.services.media.saveBytes(bytes, 'png'), imageAspectRatio: width / height };
}

async function insertChip({ study, editor }, link) {
  study.showPane('page');
  const point = await editor.requestPoint('Tap where the link should go');
  study.reader.clearSelection();
  if (!point) {
    study.showPane('pdf');
    return;
  }
  const layout = layOutChip(link, {
    point,
    page: editor.getSurface(),
    measureText: editor.services.renderer.measureText,
  });
  editor.addItem({ ...link, ...layout });
  editor.adapters.haptics.playImpact();
}

async function linkToNote(context) {
  const { editor, pdfDoc, selection } = context;
  try {
    const imageFields = selection.kind === 'area' ? await saveAreaImage(context) : {};
    await insertChip(context, {
      type: 'passageLink',
      pdfId: pdfDoc.id,
      ...selection.passage,
      ...imageFields,
    });
  } catch (error) {
    console.warn('cannot create a passage link', error);
    editor.overlays.showToast('Couldn’t save the link. Check that this device has free storage.');
  }
}

function addHighlight({ study, editor, pdfDoc, selection }) {
  const highlight = {
    id: createId(),
    type: 'pdfHighlight',
    notebookId: pdfDoc.notebookId,
    pdfId: pdfDoc.id,
    color: editor.services.settings.getState().pdfHighlightColor,
    ...selection.passage,
  };
  editor.session.commitChange({ upserts: [highlight] });
  study.reader.clearSelection();
  study.selectHighlight(highlight, selection.viewBounds);
}

function copyPassage({ study, editor, selection }) {
  editor.adapters.clipboard.copyText(selection.passage.text);
  study.reader.clearSelection();
  editor.overlays.showToast('Copied');
}

export const linkToNoteAction = {
  label: 'Link to note',
  icon: 'link-variant',
  color: 'capsuleLink',
  run: linkToNote,
};

export const PASSAGE_ACTIONS = [
  linkToNoteAction,
  { label: 'Highlight', run: addHighlight },
  askAboutPassageAction,
  { label: 'Copy', isAvailable: ({ selection }) => selection.passage.text !== '', run: copyPassage },
];
