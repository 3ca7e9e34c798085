import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useAdapters } from "./useAdapters";

/** Asks for permission to present alerts, and again on return from `openSystemSettings`. */
export const useAlertPermission = () => {
  const { appState, links, pushGateway } = useAdapters();
  const { data: isGranted, mutate: register } = useMutation({ mutationFn: pushGateway.register });
  // Android's prompt itself backgrounds the app, so asking on every foreground would never end.
  const isInSettingsRef = useRef(false);

  useEffect(() => {
    register();
    return appState.subscribe((state) => {
      if (state !== "active" || !isInSettingsRef.current) return;
      isInSettingsRef.current = false;
      register();
    });
  }, [appState, register]);

  const openSystemSettings = () => {
    isInSettingsRef.current = true;
    links.openSettings();
  };

  return { isDenied: isGranted === false, openSystemSettings };
};
