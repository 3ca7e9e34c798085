import { useEffect, useState } from "react";

import { useAdapters } from "./useAdapters";
import { useSession } from "./useSession";

const REFRESH_INTERVAL_MS = 60_000;

/** The server-corrected time, refreshed every minute and when the app changes state. */
export const useCurrentTime = () => {
  const { getTime } = useSession();
  const { appState } = useAdapters();
  const [time, setTime] = useState(getTime);

  useEffect(() => {
    const refreshTime = () => setTime(getTime());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [getTime, appState]);

  return time;
};
