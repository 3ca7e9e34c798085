import { useCallback } from "react";

import { formatRecentTime } from "../../domain/recentTime";
import { useOrganisation } from "./useOrganisation";
import { useSession } from "./useSession";

/** Returns `formatTime(epochMs)`, for when something happened, in the organisation's time zone. */
export const useTimeFormatter = () => {
  const { getTime } = useSession();
  const { timeZone } = useOrganisation();
  return useCallback(
    (epochMs) => formatRecentTime(epochMs, getTime(), timeZone),
    [getTime, timeZone],
  );
};
