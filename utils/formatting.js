import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns `count` with the matching English noun form, such as "1 link" or "2 links". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Returns "Just now", "2 min ago", "3 h ago", "Yesterday", a weekday or a date for `timestamp`. */
export function formatRelativeDate(timestamp, now) {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return format(timestamp, 'EEEE');
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatLengthLimit(maxLength) {
  return `Use ${formatCount(maxLength, 'character')} or fewer.`;
}

/** Returns `text` cut to `maxLength` code points, with an ellipsis if it is longer. */
export function formatExcerpt(text, maxLength) {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('').trimEnd()}…` : text;
}
