import { PromptDialog } from './PromptDialog';
import { MAX_TITLE_LENGTH } from '../model/records/libraryTypes';

/** Asks for a new title of `notebook` and saves it. */
export async function promptNotebookTitle({ overlays, library, notebook }) {
  const title = await overlays.showOverlay(PromptDialog, {
    title: 'Rename notebook',
    label: 'Title',
    initialValue: notebook.title,
    lengthLimit: MAX_TITLE_LENGTH,
  });
  if (title && title !== notebook.title) library.saveDraft(notebook, { title });
}
