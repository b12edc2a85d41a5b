import { AppError } from '../../utils/AppError';

const PART_PATTERN = /^(\d+)$|^(\d*)-(\d*)$/;

function listNumbers(first, last) {
  return Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => Math.min(first, last) + index);
}

function parsePart(part, pageCount) {
  const match = PART_PATTERN.exec(part);
  if (!match) throw new AppError('page-range-invalid', `"${part}" is neither a number nor a range`);
  const [, single, start, end] = match;
  const limits = [single || start || 1, single || end || pageCount].map(Number);
  if (limits.some((limit) => limit < 1 || limit > pageCount))
    throw new AppError('page-range-out-of-bounds', `"${part}" is outside 1 to pageCount (${pageCount})`);
  return listNumbers(...limits);
}

/** Returns the ascending page numbers that `input`, such as "1-3, 7, 9-", names. Blank input names all. */
export function parsePageRange(input, pageCount) {
  const parts = input
    .normalize('NFKC')
    .replace(/\s*(?:[-‐‒–—−~]+|\.\.+|to)\s*/gi, '-')
    .split(/[\s,;、،]+/)
    .filter(Boolean);
  if (parts.length === 0) return Array.from({ length: pageCount }, (_, index) => index + 1);
  const pageNumbers = new Set(parts.flatMap((part) => parsePart(part, pageCount)));
  return [...pageNumbers].sort((first, second) => first - second);
}

/** Returns `pageNumbers` as text that `parsePageRange` reads. */
export function formatPageRange(pageNumbers) {
  const runs = [];
  for (const pageNumber of [...pageNumbers].sort((first, second) => first - second)) {
    if (runs.at(-1)?.last === pageNumber - 1) runs.at(-1).last = pageNumber;
    else runs.push({ first: pageNumber, last: pageNumber });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
