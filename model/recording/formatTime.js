/** Returns `timeSec`, rounded down, as "0:07", "48:12" or "1:30:00". */
export function formatTime(timeSec) {
  const totalSec = Math.floor(timeSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
