import isEqual from 'fast-deep-equal';

import { getItemText } from '../../model/items/items';
import { getRecordType, getSurfaceId } from '../../model/records/recordTypes';
import { getContent } from '../../model/records/revisions';
import { formatCount } from '../../utils/formatting';

/** Item types have their own `label`. */
const TYPE_LABELS = {
  notebook: 'Notebook',
  folder: 'Folder',
  tag: 'Tag',
  frame: 'Frame',
  page: 'Page',
  pdfDoc: 'PDF',
  pdfHighlight: 'Highlight',
  usabilityTestRun: 'Test result',
};

function describeFolder(folderId, library) {
  return `In ${library.getRecord(folderId)?.name ?? 'the Library'}`;
}

function describeTags(tagIds, library) {
  const tags = tagIds.map(library.getRecord).filter(Boolean);
  return tags.map((tag) => `# ${tag.name}`).join('  ') || 'No tags';
}

const FIELD_DESCRIBERS = {
  folderId: describeFolder,
  parentId: describeFolder,
  tagIds: describeTags,
  deletedAt: (deletedAt) => (deletedAt ? 'In the Trash' : 'Not in the Trash'),
  indexed: (isIndexed) => (isIndexed ? 'Shown in system search' : 'Hidden from system search'),
  isStart: (isStart) => (isStart ? 'Start frame' : 'Not the start frame'),
  device: (device) => `Size: ${device}`,
  paper: (paper) => `Paper: ${paper}`,
  color: (color) => `Colour: ${color}`,
};

export function getConflictTitle({ record, resolutions }) {
  if (record.type === 'stroke') return formatCount(resolutions.length, 'ink stroke');
  return TYPE_LABELS[record.type] ?? getRecordType(record.type).label;
}

export function getConflictReason({ record, versions }) {
  if (versions.length > 1) return 'Changed on more than one device.';
  return getRecordType(record.type).isContainer
    ? 'Deleted on one device while it was being worked on in another. That work was kept.'
    : 'Deleted on one device and edited on another. The edit was kept.';
}

/** Returns the `{name, details}` that tell one version of `conflict` from the others. */
export function describeVersion({ versions }, versionIndex, library) {
  const [record] = versions[versionIndex];
  if (getSurfaceId(record)) return { details: getItemText(getContent(record)) };
  const details = Object.entries(FIELD_DESCRIBERS)
    .filter(([field]) => versions.some(([other]) => !isEqual(other[field], record[field])))
    .map(([field, describeField]) => describeField(record[field], library));
  return { name: record.title ?? record.name, details: details.join('\n') };
}
