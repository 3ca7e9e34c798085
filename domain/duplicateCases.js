import { isCalendarDate } from "./calendarDate.js";
import { normalizeSearchText } from "./searchText.js";

export const getNameKey = (name) => normalizeSearchText(name).replaceAll(" ", "");

const agreeWhereKnown = (first, second) => !first || !second || first === second;

const getKnownDate = (date) => (isCalendarDate(date) ? date : null);

/** True when two cases share a last name and nothing that both record tells them apart. */
export const couldBeSamePerson = (first, second) =>
  getNameKey(first.lastName) === getNameKey(second.lastName) &&
  agreeWhereKnown(getNameKey(first.firstName), getNameKey(second.firstName)) &&
  agreeWhereKnown(getKnownDate(first.dob), getKnownDate(second.dob)) &&
  agreeWhereKnown(first.dod, second.dod);
