import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the phone's screen on while it is mounted. */
export function KeepAwake() {
  // Deactivation rejects if the system has already dropped the lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
