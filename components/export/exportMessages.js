import { MAX_TILE_COUNT } from '../../model/export/pageLayouts';
import { MAX_SOURCE_MEGABYTE_COUNT } from '../../services/export/pdf/copySourcePages';
import { formatCount } from '../../utils/formatting';

const ERROR_MESSAGES = {
  'export-too-many-tiles': `This canvas would take more than ${MAX_TILE_COUNT} sheets. Choose “One page” instead.`,
  'export-too-large': 'The zip would be over 4 GB. Export your largest notebooks one at a time.',
  'format-too-new': 'A newer version of Nibfolio saved this notebook. Update the app and try again.',
  'print-failed': 'The PDF couldn’t be made. Try again, with fewer pages if it happens again.',
};

export function getExportErrorMessage(error) {
  return ERROR_MESSAGES[error.code] ?? 'Check that this device has free storage space, then try again.';
}

function describeSkippedSource(reason) {
  return ({ name }) => ({ title: `“${name}” is left out`, detail: reason });
}

const NOTICE_DESCRIBERS = {
  'images-missing': ({ count }) => ({
    title: `${formatCount(count, 'image hasn’t', 'images haven’t')} downloaded yet`,
    detail: 'A grey box marks each one. Export again when sync has finished.',
  }),
  'links-unresolved': ({ count }) => ({
    title: `${formatCount(count, 'link')} won’t work`,
    detail: `${count === 1 ? 'It leads to a frame' : 'They lead to frames'} that you didn’t choose.`,
  }),
  'source-missing': describeSkippedSource('It hasn’t downloaded yet. Export again when sync has finished.'),
  'source-too-large': describeSkippedSource(
    `Pages can be added only from PDFs of up to ${MAX_SOURCE_MEGABYTE_COUNT} MB. Your notes still show its page numbers.`,
  ),
  'source-locked': describeSkippedSource(
    'It needs its password. Open it in the notebook once, then export again.',
  ),
  'source-unreadable': describeSkippedSource(
    'Its pages couldn’t be copied. Your notes still show its page numbers.',
  ),
  'source-decrypted': ({ name }) => ({
    title: `“${name}” is included without its password`,
    detail: 'Anyone who has this export can read those pages.',
  }),
  'records-damaged': () => ({
    title: 'Some notes couldn’t be read',
    detail: 'A file of this notebook is damaged, so the export may lack some of your work.',
  }),
  'notebook-failed': ({ error }) => ({
    title: 'This notebook is left out',
    detail: getExportErrorMessage(error),
  }),
};

/** Returns the `{title, detail}` of an `ExportNotice`. */
export function describeNotice(notice) {
  return NOTICE_DESCRIBERS[notice.code](notice);
}
