import { formatCalendarDate, isCalendarDate } from "../calendarDate.js";
import { formatPersonName } from "../personName.js";
import { describeTag, formatTagCode, isOnBody } from "./tags.js";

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

/** Says whose tag a failed identity check found. `holderCase` is the case of `tag`. */
export const describeMismatch = ({ code, tag, holderCase }) => {
  const tagName = `Tag ${formatTagCode(code)}`;
  if (!tag) return `${tagName} is not assigned to anyone.`;
  if (!holderCase) return `${tagName} belongs to another case.`;
  const holder = `${formatPersonName(holderCase)} (${formatCaseReference(holderCase)})`;
  return isOnBody(tag)
    ? `${tagName} belongs to ${holder}.`
    : `${tagName} is on “${describeTag(tag)}” of ${holder}, not on a decedent.`;
};
