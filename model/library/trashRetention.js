import { millisecondsInDay } from 'date-fns/constants';

import { clampNumber } from '../../utils/clampNumber';

export const TRASH_RETENTION_DAYS = 30;

/** Returns the days, rounded up, until the trashed `notebook` is purged. It is 0 once that is due. */
export function getRemainingDayCount(notebook, now) {
  const elapsedDayCount = Math.floor((now - notebook.deletedAt) / millisecondsInDay);
  return clampNumber(TRASH_RETENTION_DAYS - elapsedDayCount, 0, TRASH_RETENTION_DAYS);
}
