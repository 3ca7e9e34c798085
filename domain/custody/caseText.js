import { formatCalendarDate, isCalendarDate } from "../calendarDate.js";

/** Returns "March 12, 1941 – January 8, 2027", or the one known date; null without either. */
export const formatLifeDates = ({ dob, dod }) => {
  const birthDate = isCalendarDate(dob) && formatCalendarDate(dob);
  const deathDate = isCalendarDate(dod) && formatCalendarDate(dod);
  if (birthDate && deathDate) return `${birthDate} – ${deathDate}`;
  if (birthDate) return `Born ${birthDate}`;
  return deathDate ? `Died ${deathDate}` : null;
};

export const formatCaseReference = ({ caseNumber }) =>
  caseNumber ? `Case ${caseNumber}` : "No case number yet";

/** Joins the `parts` that are not blank. */
export const joinDetails = (parts) => parts.filter(Boolean).join(" · ");
