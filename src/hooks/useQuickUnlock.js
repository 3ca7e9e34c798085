import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccount } from "./useAccount";
import { useAdapters } from "./useAdapters";
import { useObservable } from "./useObservable";

const BIOMETRIC_METHODS = {
  face: { name: "face recognition", label: "Face recognition", icon: "face-recognition" },
  fingerprint: { name: "fingerprint", label: "Fingerprint", icon: "fingerprint" },
  devicePasscode: { name: "phone passcode", label: "Phone passcode", icon: "cellphone-key" },
};

/** The signed-in user's lock: its state and its actions. */
export const useQuickUnlock = () => {
  const { quickUnlock } = useAccount();
  return { ...quickUnlock, ...useObservable(quickUnlock.state) };
};

/** `{ name, label, icon }`; null when the phone has no screen lock; undefined while loading. */
export const useBiometricMethod = () => {
  const { appState, biometrics } = useAdapters();
  const { data, refetch } = useQuery({
    queryKey: ["biometricMethod"],
    queryFn: async () => BIOMETRIC_METHODS[await biometrics.getMethod()] ?? null,
    staleTime: 0,
  });

  // The user may be back from changing it in the phone's settings.
  useEffect(
    () =>
      appState.subscribe((state) => {
        if (state === "active") refetch();
      }),
    [appState, refetch],
  );
  return data;
};
