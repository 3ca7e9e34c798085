import { formatZoned, formatZonedTime, getZonedDate } from "./zonedTime.js";

/** Returns "9:38 AM" today, "Jan 8, 4:12 AM" this year, and otherwise "Dec 30, 2026, 4:12 AM". */
export const formatRecentTime = (epochMs, nowMs, timeZone) => {
  const date = getZonedDate(epochMs, timeZone);
  const today = getZonedDate(nowMs, timeZone);
  if (date === today) return formatZonedTime(epochMs, timeZone);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatZoned(epochMs, timeZone, isThisYear ? "MMM d, h:mm a" : "MMM d, yyyy, h:mm a");
};
