// A damaged file can hold the record of a notebook, frame or page whose contents are intact in other files.
// A placeholder keeps those contents reachable until sync or a backup returns the record.
import { openPartition } from './openPartition';
import { getInkDirectory, getInkKey, getItemsKey, getNotebookId, NOTEBOOKS_DIRECTORY } from './partitionKeys';
import { getCenter } from '../../model/geometry/bounds';
import { createFrame, DEVICE_PRESETS } from '../../model/prototype/frames';
import { createPage } from '../../model/records/surfaceTypes';

const isSurface = ({ type }) => type === 'frame' || type === 'page';

/** Resolves to the names in `directory` that are not the id of any revision in `partition`. */
async function listUnknownIds(fileStore, directory, partition) {
  return (await fileStore.list(directory)).filter((id) => partition.getSiblings(id).length === 0).sort();
}

async function readRecords(fileStore, key) {
  const { records } = await openPartition(fileStore, key, new Set());
  return [...records.values()];
}

function getNotebookKind({ type, isUnbounded }) {
  if (type === 'frame') return 'design';
  return isUnbounded ? 'canvas' : 'study';
}

function fitsPhoneFrame({ bounds }) {
  const { x, y } = getCenter(bounds);
  return x <= DEVICE_PRESETS.phone.width && y <= DEVICE_PRESETS.phone.height;
}

function createSurface({ id: notebookId, kind }, { surfaces, strokes }) {
  if (kind !== 'design')
    return createPage({ notebookId, pages: surfaces, paper: 'dotted', isUnbounded: kind === 'canvas' });
  const device = strokes.every(fitsPhoneFrame) ? 'phone' : 'tablet';
  return createFrame({ notebookId, device, frames: surfaces });
}

export async function addNotebookPlaceholders(fileStore, libraryPartition) {
  for (const id of await listUnknownIds(fileStore, NOTEBOOKS_DIRECTORY, libraryPartition)) {
    const surface = (await readRecords(fileStore, getItemsKey(id))).find(isSurface);
    if (!surface) continue;
    libraryPartition.addPlaceholder({
      id,
      type: 'notebook',
      kind: getNotebookKind(surface),
      title: 'Recovered notebook',
      folderId: null,
      tagIds: [],
      createdAt: surface.updatedAt,
      updatedAt: surface.updatedAt,
      indexed: false,
      deletedAt: null,
    });
  }
}

export async function addSurfacePlaceholders(fileStore, itemsPartition, libraryPartition) {
  const notebook = libraryPartition.records.get(getNotebookId(itemsPartition.key));
  if (!notebook) return;
  for (const id of await listUnknownIds(fileStore, getInkDirectory(notebook.id), itemsPartition)) {
    const strokes = await readRecords(fileStore, getInkKey(notebook.id, id));
    if (strokes.length === 0) continue;
    const surfaces = [...itemsPartition.records.values()].filter(isSurface);
    itemsPartition.addPlaceholder({
      ...createSurface(notebook, { surfaces, strokes }),
      id,
      updatedAt: strokes[0].updatedAt,
    });
  }
}
