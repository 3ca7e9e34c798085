import { countCalendarDays, isCalendarDate, splitCalendarDate } from "./calendarDate.js";
import { formatQuantity } from "./quantity.js";

/** Returns `{ count, unit }` in completed years, months or days; null without two ordered dates. */
const getAge = (dob, dod) => {
  if (!isCalendarDate(dob) || !isCalendarDate(dod) || dod < dob) return null;
  const birth = splitCalendarDate(dob);
  const death = splitCalendarDate(dod);
  const monthCount =
    (death.year - birth.year) * 12 + (death.month - birth.month) - (death.day < birth.day ? 1 : 0);
  if (monthCount >= 12) return { count: Math.floor(monthCount / 12), unit: "year" };
  if (monthCount >= 1) return { count: monthCount, unit: "month" };
  return { count: countCalendarDays(dob, dod), unit: "day" };
};

/** Returns "85 years", "1 month" or "Under 1 day"; null when the age is not known. */
export const formatAge = (dob, dod) => {
  const age = getAge(dob, dod);
  if (!age) return null;
  if (age.count === 0) return "Under 1 day";
  return formatQuantity(age.count, age.unit);
};

/** Returns "Aged 85", "Aged 1 month" or "Aged under 1 day"; null when the age is not known. */
export const describeAge = (dob, dod) => {
  const age = getAge(dob, dod);
  if (!age) return null;
  return `Aged ${age.unit === "year" ? age.count : formatAge(dob, dod).toLowerCase()}`;
};

/** Returns "1941–2027", "Born 1941" or "Died 2027"; null without either date. */
export const formatLifeYears = (dob, dod) => {
  const birthYear = isCalendarDate(dob) && splitCalendarDate(dob).year;
  const deathYear = isCalendarDate(dod) && splitCalendarDate(dod).year;
  if (birthYear && deathYear) return `${birthYear}–${deathYear}`;
  if (birthYear) return `Born ${birthYear}`;
  return deathYear ? `Died ${deathYear}` : null;
};
