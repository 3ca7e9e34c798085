export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;
export const MAX_UNLOCK_FAILURES = 3;
const LOCK_TIMEOUT_MS = 5 * 60_000;

// Network time corrections are smaller than this.
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export const isValidPasscode = (passcode) =>
  /^\d+$/.test(passcode) &&
  passcode.length >= MIN_PASSCODE_LENGTH &&
  passcode.length <= MAX_PASSCODE_LENGTH;

export const isQuickUnlockEnabled = (settings) =>
  settings.isBiometricEnabled || settings.passcode !== null;

export const getRemainingAttemptCount = (settings) =>
  Math.max(0, MAX_UNLOCK_FAILURES - settings.failureCount);

/**
 * Compares two `{ wallMs, monotonicMs }` readings. The monotonic clock can stop while the phone
 * sleeps and the wall clock can be changed, so the wall clock measures the timeout, and falling
 * behind the monotonic clock counts as having reached it.
 */
export const hasLockTimeoutElapsed = (start, end) => {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
};
