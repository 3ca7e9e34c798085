// Conversions between instants (epoch milliseconds) and the wall clock of an IANA time zone.
import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

import { splitCalendarDate } from "./calendarDate.js";

/** Formats `epochMs` in `timeZone` with a date-fns `pattern`. */
export const formatZoned = (epochMs, timeZone, pattern) =>
  format(new TZDate(epochMs, timeZone), pattern);

/** Returns "YYYY-MM-DD". */
export const getZonedDate = (epochMs, timeZone) => formatZoned(epochMs, timeZone, "yyyy-MM-dd");

/** Returns "HH:mm". */
export const getZonedTime = (epochMs, timeZone) => formatZoned(epochMs, timeZone, "HH:mm");

/** Returns the instant of `date` ("YYYY-MM-DD") and `time` ("HH:mm") in `timeZone`. */
export const toInstant = (date, time, timeZone) => {
  const { year, month, day } = splitCalendarDate(date);
  const [hour, minute] = time.split(":").map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
};

/** Returns "11:00 AM". */
export const formatZonedTime = (epochMs, timeZone) => formatZoned(epochMs, timeZone, "h:mm a");

/** Returns "January 14, 2027 at 11:00 AM". */
export const formatZonedDateTime = (epochMs, timeZone) =>
  formatZoned(epochMs, timeZone, "MMMM d, yyyy 'at' h:mm a");

/** Returns "Thu, Jan 14 at 11:00 AM". */
export const formatShortZonedDateTime = (epochMs, timeZone) =>
  formatZoned(epochMs, timeZone, "EEE, MMM d 'at' h:mm a");
