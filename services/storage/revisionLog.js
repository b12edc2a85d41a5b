// Snapshots and journals share one format: lines of `{"formatVersion": 1, "revisions": [...]}`.
import { AppError } from '../../utils/AppError';

export const STORAGE_FORMAT_VERSION = 1;

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns one line. It is ASCII, so that a write cut at any byte leaves the file valid UTF-8. */
export function formatLogLine(revisions) {
  const json = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, revisions });
  return `${json.replace(/[\u0080-\uffff]/g, escapeCharacter)}\n`;
}

/** Returns the revisions of `line`, or null if it is damaged. */
function parseLogLine(line) {
  let entry;
  try {
    entry = JSON.parse(line);
  } catch {
    return null;
  }
  if (entry?.formatVersion > STORAGE_FORMAT_VERSION) {
    throw new AppError(
      'format-too-new',
      `formatVersion ${entry.formatVersion} exceeds ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return Array.isArray(entry?.revisions) ? entry.revisions : null;
}

/** Returns the revisions of each readable line of `text`. Throws `format-too-new` for newer data. */
export function parseLog(text) {
  const lines = text.split('\n');
  const isTruncated = lines.pop() !== '' || lines.length === 0;
  const entries = lines.map(parseLogLine);
  return { entries: entries.filter(Boolean), hasDamagedLine: entries.includes(null), isTruncated };
}
