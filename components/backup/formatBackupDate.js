import { format } from 'date-fns/format';

export function formatBackupDate(timestamp) {
  return format(timestamp, "d MMMM yyyy 'at' HH:mm");
}
