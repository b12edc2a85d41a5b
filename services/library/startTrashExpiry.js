import { millisecondsInHour } from 'date-fns/constants';

/**
 * Purges expired notebooks now and every hour, while sync is off. While it is on, another device may have
 * restored one of them, so only the end of a successful sync run may call `trash.purgeExpiredNotebooks`.
 */
export function startTrashExpiry({ trash, settings }) {
  function purgeUnlessSyncEnabled() {
    if (!settings.getState().syncEnabled) trash.purgeExpiredNotebooks();
  }

  purgeUnlessSyncEnabled();
  setInterval(purgeUnlessSyncEnabled, millisecondsInHour);
}
