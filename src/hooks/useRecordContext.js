import { useMemo } from "react";

import { getLocalDate } from "../../domain/calendarDate";
import { useCurrentTime } from "./useCurrentTime";
import { useMembers } from "./useMembers";
import { useOrganisation } from "./useOrganisation";

/** Returns the `context` of record declarations. `members` includes former staff. */
export const useRecordContext = () => {
  const organisation = useOrganisation();
  const members = useMembers();
  const currentDate = getLocalDate(useCurrentTime());
  return useMemo(
    () => ({ country: organisation.country, currentDate, organisation, members }),
    [organisation, currentDate, members],
  );
};
