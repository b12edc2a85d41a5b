import { MAX_TITLE_LENGTH } from '../records/libraryTypes';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function formatCopyTitle(title, copyNumber) {
  const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
  return title.slice(0, MAX_TITLE_LENGTH - suffix.length).replace(TRAILING_HIGH_SURROGATE, '') + suffix;
}

/** Returns "`title` copy", numbered if `existingTitles` has it, and shortened to `MAX_TITLE_LENGTH`. */
export function createCopyTitle(title, existingTitles) {
  let copyNumber = 1;
  while (existingTitles.includes(formatCopyTitle(title, copyNumber))) copyNumber += 1;
  return formatCopyTitle(title, copyNumber);
}
