// A deleted container is recovered while it holds something that its deletion had not seen.
import { getReferenceIds, getSurfaceId } from '../../../model/records/recordTypes';

/** Returns the ids of the deleted folders that contain, at any depth, a live folder or untrashed notebook. */
export function findRecoveredFolderIds({ records, deletedContainers }) {
  const recoveredIds = new Set();
  for (const record of records.values()) {
    if (record.deletedAt || (record.type === 'folder' && deletedContainers.has(record.id))) continue;
    let folderId = record.folderId ?? record.parentId;
    while (deletedContainers.has(folderId) && !recoveredIds.has(folderId)) {
      recoveredIds.add(folderId);
      folderId = deletedContainers.get(folderId).parentId;
    }
  }
  return recoveredIds;
}

/** Returns the ids of the deleted surfaces and PDFs that have live contents. `hasInk(id)` covers strokes. */
export function findRecoveredContentIds({ records, deletedContainers }, hasInk) {
  const isDeletedPdf = (id) => deletedContainers.get(id)?.type === 'pdfDoc';
  const usedIds = new Set(
    [...records.values()].flatMap((record) => [
      getSurfaceId(record),
      ...getReferenceIds(record).filter(isDeletedPdf),
    ]),
  );
  return new Set([...deletedContainers.keys()].filter((id) => usedIds.has(id) || hasInk(id)));
}
