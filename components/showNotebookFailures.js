import { MessageDialog } from './MessageDialog';
import { formatCount } from '../utils/formatting';

/** Tells the user why the action `verb` failed, given the non-empty `failures` of `processNotebooks`. */
export function showNotebookFailures(overlays, verb, failures) {
  const [{ notebook, error }, ...otherFailures] = failures;
  const othersText = otherFailures.length > 0 ? ` and ${formatCount(otherFailures.length, 'other')}` : '';
  overlays.showOverlay(MessageDialog, {
    title: `Couldn’t ${verb} “${notebook.title}”${othersText}`,
    message:
      error.code === 'format-too-new'
        ? 'A newer version of Nibfolio saved it. Update the app and try again.'
        : 'It couldn’t be read from this device’s storage, so it was left as it is. Try again.',
  });
}
