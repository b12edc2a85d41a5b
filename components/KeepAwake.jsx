import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen from locking while it is mounted. Locking would suspend the app, and a running task with it. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
