import { useEffect, useState } from "react";

import { useAdapters } from "./useAdapters";
import { useSession } from "./useSession";

const REFRESH_INTERVAL_MS = 30_000;

/** The server-corrected time in epoch milliseconds, refreshed periodically and on foreground. */
export const useNow = () => {
  const { appState } = useAdapters();
  const { getTime } = useSession();
  const [now, setNow] = useState(getTime);

  useEffect(() => {
    const refresh = () => setNow(getTime());
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refresh);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState, getTime]);

  return now;
};
