import { findTimeStep } from "./totp.js";

const FAILURES_PER_PAUSE = 5;
const FIRST_PAUSE_MS = 5 * 60_000;
const MAX_PAUSE_MS = 60 * 60_000;

export const createEnrolment = (secret) => ({
  secret,
  lastUsedStep: 0,
  failureCount: 0,
  pausedUntilMs: 0,
});

/** Every fifth consecutive failure starts a pause, twice as long as the one before. */
const getPauseMs = (failureCount) =>
  failureCount % FAILURES_PER_PAUSE === 0
    ? Math.min(FIRST_PAUSE_MS * 2 ** (failureCount / FAILURES_PER_PAUSE - 1), MAX_PAUSE_MS)
    : 0;

/** Returns `{ isAccepted, retryAfterMs, changes }`; `changes` are to be stored on `enrolment`. */
export const evaluateAttempt = (enrolment, code, timestamp) => {
  if (timestamp < enrolment.pausedUntilMs) {
    return { isAccepted: false, retryAfterMs: enrolment.pausedUntilMs - timestamp, changes: null };
  }

  const step = findTimeStep({ secret: enrolment.secret, code, timestamp });
  if (step !== null && step > enrolment.lastUsedStep) {
    return { isAccepted: true, retryAfterMs: 0, changes: { lastUsedStep: step, failureCount: 0 } };
  }

  const failureCount = enrolment.failureCount + 1;
  const pauseMs = getPauseMs(failureCount);
  return {
    isAccepted: false,
    retryAfterMs: pauseMs,
    changes: { failureCount, pausedUntilMs: pauseMs > 0 ? timestamp + pauseMs : 0 },
  };
};
