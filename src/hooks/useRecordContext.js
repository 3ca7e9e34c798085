import { useEffect, useMemo, useState } from "react";

import { getLocalDate } from "../../domain/calendarDate";
import { useAdapters } from "./useAdapters";
import { useOrganisation } from "./useOrganisation";

const DATE_CHECK_INTERVAL_MS = 30_000;

// A first call can be entered across midnight, and the new day must then be a valid date of death.
const useCurrentDate = () => {
  const { clock } = useAdapters();
  const [currentDate, setCurrentDate] = useState(() => getLocalDate(clock.now()));

  useEffect(() => {
    const intervalId = setInterval(
      () => setCurrentDate(getLocalDate(clock.now())),
      DATE_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock]);

  return currentDate;
};

/** Returns the `context` of record declarations: `{ country, currentDate, organisation }`. */
export const useRecordContext = () => {
  const organisation = useOrganisation();
  const currentDate = useCurrentDate();
  return useMemo(
    () => ({ country: organisation.country, currentDate, organisation }),
    [organisation, currentDate],
  );
};
