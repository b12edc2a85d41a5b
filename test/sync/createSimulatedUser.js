import { getSourceId } from '../../model/records/resolveSiblings';
import { createPage } from '../../model/records/surfaceTypes';
import { createConflictResolver } from '../../services/sync/conflicts/createConflictResolver';
import { indexById } from '../../utils/collections';
import { createId } from '../../utils/createId';
import { buildStroke } from '../builders/recordBuilders';

/** Every edit writes a new serial number to one field of its record, which identifies that edit. */
const SERIAL_FIELDS = {
  folder: 'name',
  notebook: 'title',
  page: 'width',
  pdfDoc: 'pageCount',
  stroke: 'createdAt',
};

export function getSerial(record) {
  return parseInt(record[SERIAL_FIELDS[record.type]], 10);
}

/** A losing version of anything but an item is shown only in the conflicts list. */
export function isEditable(record) {
  return record.type === 'stroke' || getSourceId(record) === record.id;
}

/** Resolves to what a user of `device` can reach: each version of each record whose containers are shown. */
export async function readReachableRecords(device) {
  const records = await device.readPartitions((partition) => [
    ...partition.records.values(),
    ...[...partition.conflicts.values()].flatMap((resolution) => resolution.records),
  ]);
  const recordsById = indexById(records);
  const isShown = (id) => !id || recordsById.has(id);
  return [...recordsById.values()].filter((record) => isShown(record.notebookId) && isShown(record.parentId));
}

/** Makes random edits, and tracks which of them must survive without looking at version vectors. */
export function createSimulatedUser({ random, pickElement }) {
  const savedSerials = new Set();
  const replacedSerials = new Set();
  let lastSerial = 0;

  function assignSerial(record) {
    const field = SERIAL_FIELDS[record.type];
    lastSerial += 1;
    return { ...record, [field]: ['name', 'title'].includes(field) ? String(lastSerial) : lastSerial };
  }

  function createNotebookRecords(folderId = null) {
    const notebook = { id: createId(), type: 'notebook', kind: 'study', folderId, tagIds: [] };
    const page = createPage({ notebookId: notebook.id });
    return [{ ...notebook, createdAt: 0, indexed: true, deletedAt: null }, page, buildStroke(page)];
  }

  async function createChildRecords(device, parent) {
    if (parent.type === 'folder') return createNotebookRecords(parent.id);
    if (parent.type === 'page') return [buildStroke(parent)];
    const child = { id: createId(), notebookId: parent.id, order: 0 };
    if (random() < 0.3) return [{ id: child.id, type: 'folder', parentId: null }];
    if (random() < 0.5) return [createPage(child)];
    const fileUri = await device.media.saveBytes(Uint8Array.of(1, 2, 3, lastSerial), 'pdf');
    return [{ ...child, type: 'pdfDoc', name: 'book.pdf', fileUri }];
  }

  /** Returns `{upserts, deletions, replaced}`, where `replaced` are the records that the user gives up. */
  async function planChange(device, records) {
    const target = pickElement(records.filter(isEditable));
    if (!target) return { upserts: createNotebookRecords() };
    if (random() < 0.15) {
      const contents = records.filter(({ notebookId, parentId }) =>
        [notebookId, parentId].includes(target.id),
      );
      const versions =
        target.type === 'stroke' ? [target] : records.filter((record) => getSourceId(record) === target.id);
      return { deletions: [target, ...contents], replaced: [...versions, ...contents] };
    }
    const canHaveChildren = ['folder', 'notebook', 'page'].includes(target.type);
    if (canHaveChildren && random() < 0.5) return { upserts: await createChildRecords(device, target) };
    return { upserts: [target], replaced: [target] };
  }

  return {
    /** Returns the edits that reached a disk and that no user has replaced after seeing them. */
    listRequiredSerials: () => [...savedSerials].filter((serial) => !replacedSerials.has(serial)),

    async makeEdit(device) {
      const {
        upserts = [],
        deletions,
        replaced = [],
      } = await planChange(device, await readReachableRecords(device));
      const records = upserts.map(assignSerial);
      replaced.forEach((record) => replacedSerials.add(getSerial(record)));
      await device.store.loadAndApplyChange({ upserts: records, deletions });
      await device.store.flush();
      records.forEach((record) => savedSerials.add(getSerial(record)));
    },

    /** Reorders a record, or moves a notebook into or out of the Trash. Neither replaces an edit. */
    async makeNonConflictingEdit(device) {
      const target = pickElement((await readReachableRecords(device)).filter(isEditable));
      if (!target) return;
      await device.saveRecords({
        ...target,
        order: random(),
        deletedAt: target.deletedAt ? null : device.clock.now(),
      });
    },

    /** Draws on a page that a concurrent sync run may be deleting. */
    async drawStroke(device, page) {
      const stroke = assignSerial(buildStroke(page));
      await device.saveRecords(stroke);
      await device.store.flush();
      savedSerials.add(getSerial(stroke));
    },

    async resolveConflict(device) {
      const conflict = pickElement(await device.readConflicts());
      if (!conflict) return;
      const resolver = createConflictResolver(device);
      if (conflict.versions.length === 1) {
        await resolver.keepRecovered(conflict);
      } else if (conflict.record.type === 'stroke' && random() < 0.3) {
        await resolver.keepAllVersions(conflict);
      } else {
        const keptVersion = pickElement(conflict.versions);
        const replaced = conflict.versions.filter((version) => version !== keptVersion).flat();
        replaced.forEach((record) => replacedSerials.add(getSerial(record)));
        await resolver.keepVersion(conflict, conflict.versions.indexOf(keptVersion));
      }
    },
  };
}
