import { countCalendarDays } from "./calendarDate.js";
import { formatZoned, getZonedDate } from "./zonedTime.js";

const DAY_NAMES = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Returns "Yesterday", "Today", "Tomorrow", "Wed, Jan 13", or in another year "Jan 13, 2026". */
export const formatRelativeDay = (epochMs, now, timeZone) => {
  const date = getZonedDate(epochMs, timeZone);
  const currentDate = getZonedDate(now, timeZone);
  const pattern = date.slice(0, 4) === currentDate.slice(0, 4) ? "EEE, MMM d" : "MMM d, yyyy";
  return DAY_NAMES[countCalendarDays(currentDate, date)] ?? formatZoned(epochMs, timeZone, pattern);
};
