// Conversions between instants (epoch milliseconds) and the wall clock of an IANA time zone.
// date-fns-tz needs only the Intl features that Hermes has, and so no polyfill at launch.
import { formatInTimeZone, fromZonedTime } from "date-fns-tz";

/** Formats `epochMs` in `timeZone` with a date-fns `pattern`. */
export const formatZoned = (epochMs, timeZone, pattern) =>
  formatInTimeZone(epochMs, timeZone, pattern);

/** Returns "YYYY-MM-DD". */
export const getZonedDate = (epochMs, timeZone) => formatZoned(epochMs, timeZone, "yyyy-MM-dd");

/** Returns "HH:mm". */
export const getZonedTime = (epochMs, timeZone) => formatZoned(epochMs, timeZone, "HH:mm");

/** Returns the instant of `date` ("YYYY-MM-DD") and `time` ("HH:mm") in `timeZone`. */
export const toInstant = (date, time, timeZone) =>
  fromZonedTime(`${date}T${time}:00`, timeZone).getTime();

/** Returns "11:00 AM". */
export const formatZonedTime = (epochMs, timeZone) => formatZoned(epochMs, timeZone, "h:mm a");

/** Returns "January 14, 2027 at 11:00 AM". */
export const formatZonedDateTime = (epochMs, timeZone) =>
  formatZoned(epochMs, timeZone, "MMMM d, yyyy 'at' h:mm a");

/** Returns "Thu, Jan 14 at 11:00 AM". */
export const formatShortZonedDateTime = (epochMs, timeZone) =>
  formatZoned(epochMs, timeZone, "EEE, MMM d 'at' h:mm a");

/** Returns "Central Standard Time". It is cut from the text, since Hermes splits it into parts. */
export const getZoneName = (epochMs, timeZone) =>
  new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "long", year: "numeric" })
    .format(epochMs)
    .replace(/^[^A-Z]+/, "");
