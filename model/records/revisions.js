// Creates the revisions of local edits. `author` is `{deviceId, now}`.
import { getRecordType } from './recordTypes';
import { mergeSibling } from './siblings';
import { getOriginVector, isEquivalent, listVersions } from './versions';
import { joinVectors } from './versionVector';

/** Returns the fields of `record` without its revision metadata and derived conflict state. */
export function getContent(record) {
  const { updatedAt, versionVector, restoredFrom, copyId, isRecovered, isRestored, conflict, ...content } =
    record;
  return content;
}

/** Returns the fields that a tombstone of `type` keeps. Only a container's tombstone keeps them all. */
export function listTombstoneFields(type) {
  const { isContainer, fields, parentField, mediaFields } = getRecordType(type);
  const keptFields = ['notebookId', parentField, ...mediaFields];
  return ['id', 'type', ...Object.keys(fields).filter((field) => isContainer || keptFields.includes(field))];
}

function createTombstone(record) {
  const keptFields = listTombstoneFields(record.type);
  const entries = Object.entries(record).filter(([field]) => keptFields.includes(field));
  return { ...Object.fromEntries(entries), isTombstone: true };
}

/** Returns a vector that dominates `superseded` and all tombstones, and is concurrent with other `siblings`. */
function createVector(superseded, siblings, { deviceId }) {
  const tombstones = siblings.filter((sibling) => sibling.isTombstone);
  const versionVector = joinVectors([...superseded, ...tombstones].map((sibling) => sibling.versionVector));

  // Incrementing a key on which a remaining sibling is ahead would reuse that sibling's counter.
  let counterKey = deviceId;
  while (siblings.some((sibling) => sibling.versionVector[counterKey] > (versionVector[counterKey] ?? 0))) {
    counterKey += '+';
  }
  versionVector[counterKey] = (versionVector[counterKey] ?? 0) + 1;
  return versionVector;
}

function createEdit(content, superseded, siblings, author) {
  // Another device's clock may be ahead; a later edit must still take precedence.
  const updatedAt = Math.max(author.now, ...siblings.map((sibling) => sibling.updatedAt + 1));
  return { ...content, updatedAt, versionVector: createVector(superseded, siblings, author) };
}

/** Returns a new revision with the content and `updatedAt` of `revision`. */
function repeatRevision(revision, superseded, siblings, author) {
  return {
    ...revision,
    restoredFrom: getOriginVector(revision),
    versionVector: createVector([revision, ...superseded], siblings, author),
  };
}

/**
 * Returns the revision that stores `record` as an edit of the version among `siblings` that has its id or,
 * with `baseVector`, of the earlier revision that has that vector.
 */
export function createRevision(record, siblings, author, baseVector) {
  const id = siblings[0]?.id ?? record.id;
  const content = id === record.id ? getContent(record) : { ...getContent(record), id, copyId: record.id };
  if (baseVector) return createEdit(content, [{ versionVector: baseVector }], siblings, author);

  const editedVersion = listVersions(siblings).find((version) => version.id === record.id);
  const revision = createEdit(content, editedVersion?.siblings ?? [], siblings, author);
  // Reordering a frame repeats its old name, which must not compete with a rename on another device.
  const repeatsContent = editedVersion && isEquivalent(editedVersion.revision, content);
  return repeatsContent ? { ...revision, restoredFrom: getOriginVector(editedVersion.revision) } : revision;
}

/**
 * Returns the revision that deletes the versions `records`. If a version remains, that one is repeated in
 * place of a tombstone, so two devices that each delete a different version do not delete the record.
 */
function createDeletion(records, siblings, author) {
  const versions = listVersions(siblings);
  const deletedVersions = versions.filter((version) => records.some((record) => record.id === version.id));
  const survivor = versions.find((version) => !deletedVersions.includes(version));
  // Only an item's versions are shown side by side. Deleting any other record deletes all of them.
  const deletesRecord = deletedVersions.includes(versions[0]) && !getRecordType(siblings[0].type).parentField;
  if (!survivor || deletesRecord) {
    return createEdit(createTombstone(versions[0]?.revision ?? siblings[0]), siblings, siblings, author);
  }
  const { copyId, isRecovered, ...revision } = survivor.revision;
  const superseded = [survivor, ...deletedVersions].flatMap((version) => version.siblings);
  return repeatRevision(revision, superseded, siblings, author);
}

/** Returns the new revisions for a change to the versions of the one record that has `siblings`. */
export function createChangeRevisions({ upserts, deletions, baseVector }, siblings, author) {
  let merged = siblings;
  for (const record of upserts)
    merged = mergeSibling(merged, createRevision(record, merged, author, baseVector));
  if (deletions.length > 0) merged = mergeSibling(merged, createDeletion(deletions, merged, author));
  return merged.filter((revision) => !siblings.includes(revision));
}

/** Returns a new revision, with `isRestored`, for each version among `sourceSiblings` of the record that has `siblings`. */
export function createRepeatedRevisions(sourceSiblings, siblings, author) {
  let merged = siblings;
  for (const version of listVersions(sourceSiblings)) {
    const revision = { ...version.revision, isRestored: true };
    merged = mergeSibling(merged, repeatRevision(revision, version.siblings, merged, author));
  }
  return merged.filter((revision) => !siblings.includes(revision));
}

/** Returns the new revisions that restore one record from `savedRevisions`, or none if it is live. */
export function createRestoredRevisions(savedRevisions, siblings, author) {
  if (siblings.some((sibling) => !sibling.isTombstone)) return [];
  return createRepeatedRevisions(savedRevisions.reduce(mergeSibling, []), siblings, author);
}
