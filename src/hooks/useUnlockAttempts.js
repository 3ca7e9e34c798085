import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { formatQuantity } from "../../domain/quantity";
import { getRemainingAttemptCount } from "../../domain/quickUnlock";
import { useAccount } from "./useAccount";
import { useAdapters } from "./useAdapters";
import { useQuickUnlock } from "./useQuickUnlock";

/** The lock screen's state. The last failure leads to full sign-in. */
export const useUnlockAttempts = () => {
  const { haptics } = useAdapters();
  const { requireFullSignIn } = useAccount();
  const { settings, unlockWithPasscode, unlockWithBiometrics } = useQuickUnlock();
  const [entry, setEntry] = useState("");
  const [failureLabel, setFailureLabel] = useState("Not unlocked");
  const remainingCount = getRemainingAttemptCount(settings);

  useEffect(() => {
    if (remainingCount === 0) requireFullSignIn();
  }, [remainingCount, requireFullSignIn]);

  // An attempt that cannot be counted goes to the error boundary rather than allow another.
  const passcodeAttempt = useMutation({
    mutationFn: async (text) => {
      if (await unlockWithPasscode(text)) return;
      haptics.notifyError();
      setFailureLabel("Wrong passcode");
      setEntry("");
    },
    throwOnError: true,
    // The passcode is not kept in the mutation cache.
    gcTime: 0,
  });
  const biometricAttempt = useMutation({
    mutationFn: async () => {
      if ((await unlockWithBiometrics()) === "failure") setFailureLabel("Not recognised");
    },
    throwOnError: true,
  });

  const changeEntry = (text) => {
    if (entry.length === settings.passcode.length) return;
    setEntry(text);
    if (text.length === settings.passcode.length) passcodeAttempt.mutate(text);
  };

  return {
    entry,
    changeEntry,
    showPrompt: biometricAttempt.mutate,
    error:
      settings.failureCount > 0
        ? `${failureLabel}. ${formatQuantity(remainingCount, "attempt")} left.`
        : null,
  };
};
