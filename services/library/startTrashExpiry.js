import { millisecondsInHour } from 'date-fns/constants';

/**
 * Purges expired notebooks now and every hour, unless sync was ever set up. Then another device may have restored
 * one of them, so only the end of a successful sync run may call `trash.purgeExpiredNotebooks`.
 */
export function startTrashExpiry({ trash, settings }) {
  function purgeUnlessShared() {
    const { syncEnabled, syncLocation } = settings.getState();
    if (!syncEnabled && !syncLocation) trash.purgeExpiredNotebooks();
  }

  purgeUnlessShared();
  setInterval(purgeUnlessShared, millisecondsInHour);
}
