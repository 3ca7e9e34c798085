import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useAdapters } from "./useAdapters";

/**
 * Asks the first time the screen is focused, and checks again on each return to the screen or the
 * app. `permission` is null until it is known.
 */
export const useCameraPermission = () => {
  const { camera, appState } = useAdapters();
  const [permission, setPermission] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const loadPermission = async () => {
        const current = await camera.getPermission();
        setPermission(current === "undetermined" ? await camera.requestPermission() : current);
      };
      loadPermission();
      return appState.subscribe(async (state) => {
        if (state === "active") setPermission(await camera.getPermission());
      });
    }, [camera, appState]),
  );

  const requestPermission = async () => setPermission(await camera.requestPermission());
  return { permission, requestPermission };
};
