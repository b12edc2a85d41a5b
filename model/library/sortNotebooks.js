import { compareNames } from './names';
import { compareStrings } from '../../utils/collections';

/** Returns `notebooks` in `sortOrder`: 'edited' or 'created', newest first, or 'title'. */
export function sortNotebooks(notebooks, sortOrder, getEditTime) {
  const compareNotebooks = {
    edited: (first, second) => getEditTime(second) - getEditTime(first),
    created: (first, second) => second.createdAt - first.createdAt,
    title: (first, second) => compareNames(first.title, second.title),
  }[sortOrder];
  return [...notebooks].sort(
    (first, second) => compareNotebooks(first, second) || compareStrings(first.id, second.id),
  );
}
