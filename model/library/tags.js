import { compareNames, getNameKey } from './names';
import { compareStrings, groupBy } from '../../utils/collections';

/** Returns `text` without surplus whitespace or the leading "#" that the interface adds itself. */
export function parseTagName(text) {
  return text
    .replace(/^[\s#]+/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns one `{id, name, recordIds}` per distinct name among `tagRecords`, by name. Two devices can each
 * create a tag of one name; the record with the lowest id represents them.
 */
export function mergeTags(tagRecords) {
  const sortedRecords = [...tagRecords].sort((first, second) => compareStrings(first.id, second.id));
  return [...groupBy(sortedRecords, (record) => getNameKey(record.name)).values()]
    .map((records) => ({ id: records[0].id, name: records[0].name, recordIds: records.map(({ id }) => id) }))
    .sort((first, second) => compareNames(first.name, second.name));
}

export function findTagByName(tags, name) {
  const nameKey = getNameKey(parseTagName(name));
  return tags.find((tag) => getNameKey(tag.name) === nameKey);
}
