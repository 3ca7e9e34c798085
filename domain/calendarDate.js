// A calendar date is a "YYYY-MM-DD" string. It has no time zone, and sorts as text.
import { millisecondsInDay } from "date-fns/constants";

import { createFailure, createSuccess } from "./parseResult.js";
import { normalizeSearchText } from "./searchText.js";

const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];
const FRENCH_MONTH_NAMES = [
  "janvier",
  "février",
  "mars",
  "avril",
  "mai",
  "juin",
  "juillet",
  "août",
  "septembre",
  "octobre",
  "novembre",
  "décembre",
];
const MONTH_SPELLINGS = MONTH_NAMES.map((name, index) =>
  [name, FRENCH_MONTH_NAMES[index]].map(normalizeSearchText),
);
// A weekday and an article, as in "Wednesday the 12th of March" and "le 12 mars".
const LEADING_WORDS = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]* )?((the|le) )?/;
const MIN_YEAR = 1800;
const FORMAT_ERROR = "Enter a date such as March 12, 1941";

const joinParts = (year, month, day) =>
  `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;

export const splitCalendarDate = (date) => {
  const [year, month, day] = date.split("-").map(Number);
  return { year, month, day };
};

export const isCalendarDate = (value) => /^\d{4}-\d{2}-\d{2}$/.test(value);

/** Returns "March 12, 1941". Any other `date`, such as "Unknown" or null, is returned as it is. */
export const formatCalendarDate = (date) => {
  if (!isCalendarDate(date)) return date;
  const { year, month, day } = splitCalendarDate(date);
  return `${MONTH_NAMES[month - 1]} ${day}, ${year}`;
};

/** Returns "Mar 12, 1941". Any other `date` is returned as it is. */
export const formatShortCalendarDate = (date) => {
  if (!isCalendarDate(date)) return date;
  const { year, month, day } = splitCalendarDate(date);
  return `${MONTH_NAMES[month - 1].slice(0, 3)} ${day}, ${year}`;
};

/** Returns the day that `epochMs` falls on in the phone's time zone. */
export const getLocalDate = (epochMs) => {
  const date = new Date(epochMs);
  return joinParts(date.getFullYear(), date.getMonth() + 1, date.getDate());
};

export const addCalendarDays = (date, dayCount) =>
  new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);

export const countCalendarDays = (startDate, endDate) =>
  (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;

const buildDate = (yearText, month, day) => {
  if (yearText.length === 2) {
    return createFailure(
      `${yearText} could mean 19${yearText} or 20${yearText}. Enter the full year.`,
    );
  }
  const year = Number(yearText);
  if (year < MIN_YEAR) return createFailure(`Enter a year from ${MIN_YEAR} on`);
  if (month < 1 || month > 12) {
    return createFailure(`That date does not exist. There is no month ${month}.`);
  }
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day < 1 || day > daysInMonth) {
    return createFailure(`${MONTH_NAMES[month - 1]} ${day}, ${year} does not exist`);
  }
  return createSuccess(joinParts(year, month, day));
};

const buildSpelledDate = (yearText, monthText, dayText) => {
  const months = MONTH_SPELLINGS.flatMap((spellings, index) =>
    spellings.some((spelling) => spelling.startsWith(monthText)) ? [index + 1] : [],
  );
  if (months.length !== 1) return createFailure(FORMAT_ERROR);
  return buildDate(yearText, months[0], Number(dayText));
};

// The US writes the month first. Canada uses both orders, so only one valid reading is accepted.
const buildNumericDate = (yearText, first, second, country) => {
  const monthFirst = buildDate(yearText, first, second);
  if (country === "US") return monthFirst;
  const dayFirst = buildDate(yearText, second, first);
  if (monthFirst.success && dayFirst.success && first !== second) {
    return createFailure(
      `This could mean ${formatCalendarDate(monthFirst.data)} or ${formatCalendarDate(dayFirst.data)}. Spell the month.`,
    );
  }
  return first > 12 ? dayFirst : monthFirst;
};

// Eight digits have one reading: a year's first two digits, from 18 on, are never a month.
const separateDigits = (words) =>
  words
    .replace(/^(\d{4})(0\d|1[0-2])(\d{2})$/, "$1 $2 $3")
    .replace(/^(\d{2})(\d{2})(\d{4})$/, "$1 $2 $3");

/** Returns the numbers and the month of a typed date, in lower case and separated by one space. */
const extractWords = (text) =>
  normalizeSearchText(text.replaceAll("/", " "))
    .replace(LEADING_WORDS, "")
    .replace(/(\d)(st|nd|rd|th|er)( of)?\b/g, "$1")
    .replace(/(\d)([a-z])/g, "$1 $2")
    .replace(/([a-z])(\d)/g, "$1 $2");

/** Returns `{ success: true, data: "YYYY-MM-DD" }` or `{ success: false, error }`. */
export const parseCalendarDate = (text, { country } = {}) => {
  const words = separateDigits(extractWords(text));

  const yearFirst = words.match(/^(\d{4}) (\d{1,2}) (\d{1,2})$/);
  if (yearFirst) return buildDate(yearFirst[1], Number(yearFirst[2]), Number(yearFirst[3]));

  const spelledYearFirst = words.match(/^(\d{4}) ([a-z]{3,}) (\d{1,2})$/);
  if (spelledYearFirst) return buildSpelledDate(...spelledYearFirst.slice(1));

  const monthFirst = words.match(/^([a-z]{3,}) (\d{1,2}) (\d{4}|\d{2})$/);
  if (monthFirst) return buildSpelledDate(monthFirst[3], monthFirst[1], monthFirst[2]);

  const dayFirst = words.match(/^(\d{1,2}) ([a-z]{3,}) (\d{4}|\d{2})$/);
  if (dayFirst) return buildSpelledDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const numeric = words.match(/^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/);
  if (numeric) return buildNumericDate(numeric[3], Number(numeric[1]), Number(numeric[2]), country);

  return createFailure(FORMAT_ERROR);
};
