import { useEffect, useState } from "react";

import { TOTP_DIGIT_COUNT } from "../../domain/twoFactor";
import { getAccountErrorMessage } from "../services/account/errorMessages";
import { useAdapters } from "./useAdapters";

const TICK_MS = 1000;

/** Returns the whole seconds left, and a function that starts a countdown of `durationMs`. */
const useCountdown = () => {
  const { clock } = useAdapters();
  const [countdown, setCountdown] = useState({ endMs: 0, nowMs: 0 });
  const remainingSeconds = Math.max(0, Math.ceil((countdown.endMs - countdown.nowMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setCountdown(({ endMs }) => ({ endMs, nowMs: clock.now() })),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  const startCountdown = (durationMs) => {
    const nowMs = clock.now();
    setCountdown({ endMs: nowMs + durationMs, nowMs });
  };
  return [remainingSeconds, startCountdown];
};

/** The state of a one-time code, which goes to `onSubmit` as soon as its last digit is entered. */
export const useCodeEntry = ({ activity, onSubmit }) => {
  const { haptics } = useAdapters();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [pauseSeconds, startPause] = useCountdown();

  const submitCode = async (completeCode) => {
    setIsSubmitting(true);
    try {
      await onSubmit(completeCode);
    } catch (error) {
      haptics.notifyError();
      setCode("");
      if (error.details?.retryAfterMs) startPause(error.details.retryAfterMs);
      else setErrorMessage(getAccountErrorMessage(error, activity));
    } finally {
      setIsSubmitting(false);
    }
  };

  const changeCode = (nextCode) => {
    if (isSubmitting || pauseSeconds > 0) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === TOTP_DIGIT_COUNT) submitCode(nextCode);
  };

  return { code, errorMessage, isSubmitting, pauseSeconds, changeCode };
};
