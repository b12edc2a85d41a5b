import { format } from 'date-fns/format';

import { convertToM4a, indexFrames } from './audioFiles';
import { createItem, getItemBounds } from '../../model/items/items';
import { getFramesDurationSec, MAX_FRAME_LENGTH } from '../../model/recording/adts';
import { CARD_SIZE } from '../../model/recording/card';
import { findFreeBounds } from '../../model/recording/findFreeBounds';
import { EMPTY_TRANSCRIPT_FIELDS } from '../../model/recording/transcript';
import { buildWaveform } from '../../model/recording/waveform';
import { getNextOrder } from '../../model/records/ordering';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { AppError } from '../../utils/AppError';
import { withNotebookSession } from '../notebook/openNotebookSession';

const RECOVERED_NOTEBOOK = { kind: 'canvas', title: 'Recovered recording' };
const RECOVERED_BOUNDS = { x: 24, y: 24, ...CARD_SIZE };

/** Resolves to the page of `draft`, else to the first page of its notebook, else to undefined. */
async function findPage({ store, library }, { notebookId, pageId }) {
  if (library.getRecord(notebookId)?.deletedAt !== null) return undefined;
  return withNotebookSession(
    store,
    notebookId,
    (session) => session.getRecord(pageId) ?? session.getRecords('page')[0],
  );
}

/** Resolves to `{page, bounds}`. Audio whose notebook is gone or in the Trash gets a new notebook. */
async function prepareDestination(services, draft) {
  const page = await findPage(services, draft);
  if (page) return { page, bounds: draft.bounds };
  const notebook = await services.library.createNotebook(RECOVERED_NOTEBOOK);
  return { page: await findPage(services, { notebookId: notebook.id }), bounds: RECOVERED_BOUNDS };
}

async function indexCapture({ fileStore, path }) {
  const length = await fileStore.getSize(path);
  const frameIndex = await indexFrames(fileStore, path, { length });
  if (!frameIndex && length > MAX_FRAME_LENGTH)
    throw new AppError('audio-unreadable', `the ${length} bytes of capture ${path} hold no ADTS frame`);
  return frameIndex;
}

function buildFields({ startedAt, language, timeAnchors, levelTrack }, frameIndex) {
  const durationSec = getFramesDurationSec(frameIndex.offsets.length, frameIndex.format);
  return {
    type: 'recording',
    title: `Recording, ${format(startedAt, 'd MMM HH:mm')}`,
    durationSec: Math.max(1, Math.round(durationSec)),
    language,
    timeAnchors,
    waveform: buildWaveform(levelTrack, durationSec),
    ...EMPTY_TRANSCRIPT_FIELDS,
  };
}

/**
 * Turns the ADTS file `capture` (`{fileStore, path}`) into the recording that `draft` describes. Resolves to the
 * record once it is on disk, or to null if the file holds no audio. Repeating it adds no second record or notebook,
 * provided that the fields passed to `updateDraft` are kept.
 */
export async function saveCapture({ store, library, media, fileStore }, capture, { draft, updateDraft }) {
  const frameIndex = await indexCapture(capture);
  if (!frameIndex) return null;
  const { page, bounds } = await prepareDestination({ store, library }, draft);
  updateDraft({ notebookId: page.notebookId, pageId: page.id, bounds });

  return withNotebookSession(store, page.notebookId, async (session) => {
    if (!session.getRecord(draft.recordingId)) {
      const stagingPath = media.createStagingPath('m4a');
      await convertToM4a(capture, { fileStore, path: stagingPath }, frameIndex);
      const audioUri = await media.commitFile(stagingPath);
      const items = await session.loadItems(page.id);
      const occupiedBounds = items.map((item) => getItemBounds(item, session.getRecord));
      const fields = {
        ...buildFields(draft, frameIndex),
        audioUri,
        bounds: findFreeBounds(bounds, occupiedBounds, getSurfaceBounds(page)),
      };
      // Not an undo step: undoing the last stroke must not take the lecture first.
      store.applyChange({
        upserts: [{ ...createItem(fields, page, getNextOrder(items)), id: draft.recordingId }],
      });
    }
    await store.flush();
    return session.getRecord(draft.recordingId);
  });
}
