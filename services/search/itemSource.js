import { createDocumentsPart } from './createDocumentsPart';
import { ITEM_TYPES } from '../../model/items/itemTypes';
import { getSurfaceId } from '../../model/records/recordTypes';
import {
  createFrameDocument,
  createItemDocuments,
  createPdfNameDocument,
  listLabeledSurfaces,
} from '../../model/search/documents';
import { groupBy } from '../../utils/collections';

function listDocuments(session) {
  const items = ITEM_TYPES.flatMap(({ type }) => session.getRecords(type));
  const itemsBySurfaceId = groupBy(items, getSurfaceId);
  return [
    ...session.getRecords('frame').map(createFrameDocument),
    ...session.getRecords('pdfDoc').map(createPdfNameDocument),
    ...listLabeledSurfaces(session).flatMap(({ surface, label }) =>
      (itemsBySurfaceId.get(surface.id) ?? []).flatMap((item) => createItemDocuments(item, label)),
    ),
  ];
}

/** The `SearchSource` of frame names, PDF names and the plain text of every registered item type. */
export const itemSource = {
  name: 'items',
  rank: 0,
  delayMs: 500,
  listParts: async (session) => [createDocumentsPart(listDocuments(session))],
};
