// A time of day is an "HH:mm" string on the 24-hour clock.
import { removeInvisibleCharacters } from "./invisibleCharacters.js";
import { createFailure, createSuccess } from "./parseResult.js";

const FORMAT_ERROR = "Enter a time such as 9:30 PM or 2130";
const TYPED_TIME = /^(\d{1,2})(?:([:;.h ]?)(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const NAMED_TIMES = new Map([
  ["noon", "12:00"],
  ["midnight", "00:00"],
]);

export const isTimeOfDay = (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

/** Returns "9:30 PM" for "21:30". Any other `time`, such as "Unknown", is returned as it is. */
export const formatTimeOfDay = (time) => {
  if (!isTimeOfDay(time)) return time;
  const [hourText, minuteText] = time.split(":");
  const hour = Number(hourText);
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? "AM" : "PM"}`;
};

const buildTime = (hour, minuteText) => {
  const time = `${String(hour).padStart(2, "0")}:${minuteText}`;
  return isTimeOfDay(time) ? createSuccess(time) : createFailure(FORMAT_ERROR);
};

/** Removes what does not change the minute: seconds, "hrs", and the "12" of "12 noon". */
const extractWords = (text) =>
  removeInvisibleCharacters(text)
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/^(\d{1,2}:\d{2}):[0-5]\d/, "$1")
    .replace(/(\d) ?(h|hrs?\.?|hours)$/, "$1")
    .replace(" h ", "h")
    .replace(/^12(:00)? ?(noon|midnight)$/, "$2");

/** Parses typed text. "9:30" and "10:30" are ambiguous; "09:30", "1030" and "21:30" are not. */
export const parseTimeOfDay = (text) => {
  const words = extractWords(text);
  if (NAMED_TIMES.has(words)) return createSuccess(NAMED_TIMES.get(words));

  const match = words.match(TYPED_TIME);
  if (!match) return createFailure(FORMAT_ERROR);
  const [, hourText, separator, minuteText = "00", period] = match;
  const hour = Number(hourText);
  const isTwelveHourValue = hour >= 1 && hour <= 12;

  if (period) {
    if (!isTwelveHourValue) return createFailure(FORMAT_ERROR);
    return buildTime((hour % 12) + (period === "p" ? 12 : 0), minuteText);
  }

  const result = buildTime(hour, minuteText);
  const isFourDigits = hourText.length === 2 && separator === "";
  if (result.success && isTwelveHourValue && !isFourDigits && !hourText.startsWith("0")) {
    const time = `${hour}:${minuteText}`;
    return createFailure(`This could mean ${time} AM or ${time} PM. Add AM or PM.`);
  }
  return result;
};
