import { MAX_TITLE_LENGTH } from '../records/libraryTypes';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns `title` followed by `suffix`, with `title` shortened so that both fit `maxLength`. */
export function appendTitleSuffix(title, suffix, maxLength = MAX_TITLE_LENGTH) {
  return title.slice(0, maxLength - suffix.length).replace(TRAILING_HIGH_SURROGATE, '') + suffix;
}

function formatCopyTitle(title, copyNumber, maxLength) {
  return appendTitleSuffix(title, copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`, maxLength);
}

/** Returns "`title` copy", numbered if `existingTitles` has it, and shortened to `maxLength`. */
export function createCopyTitle(title, existingTitles, maxLength = MAX_TITLE_LENGTH) {
  let copyNumber = 1;
  while (existingTitles.includes(formatCopyTitle(title, copyNumber, maxLength))) copyNumber += 1;
  return formatCopyTitle(title, copyNumber, maxLength);
}
