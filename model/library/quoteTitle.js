import { formatExcerpt } from '../../utils/formatting';

const MAX_QUOTED_LENGTH = 40;

/** Returns `title` in quotation marks, truncated so that the rest of a toast or heading stays visible. */
export function quoteTitle(title) {
  return `“${formatExcerpt(title, MAX_QUOTED_LENGTH)}”`;
}
