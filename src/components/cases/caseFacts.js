import { formatAge, getAge } from "../../../domain/age";
import { formatShortCalendarDate, isCalendarDate } from "../../../domain/calendarDate";
import { formatShortZonedDateTime } from "../../../domain/zonedTime";

const formatDeath = ({ dob, dod }) => {
  const text = `Died ${formatShortCalendarDate(dod)}`;
  const age = getAge(dob, dod);
  if (!age) return text;
  return `${text}, aged ${age.unit === "year" ? age.count : formatAge(dob, dod).toLowerCase()}`;
};

export const formatCaseDates = (caseRow, caseTypes) => {
  if (caseRow.dod) return formatDeath(caseRow);
  const caseType = caseTypes.find(({ id }) => id === caseRow.caseType);
  if (!caseType?.isPreNeed) return "Date of death not recorded";
  return isCalendarDate(caseRow.dob)
    ? `${caseType.name}, born ${formatShortCalendarDate(caseRow.dob)}`
    : caseType.name;
};

/** The lines of a case's card, as `[{ icon, text }]`. */
export const getCaseFacts = (caseRow, { caseTypes, timeZone }) =>
  [
    { icon: "calendar-outline", text: formatCaseDates(caseRow, caseTypes) },
    { icon: "map-marker-outline", text: caseRow.location },
    {
      icon: "candle",
      text: caseRow.serviceAt && `Service ${formatShortZonedDateTime(caseRow.serviceAt, timeZone)}`,
    },
  ].filter(({ text }) => text);

/** Returns "5 of 9 tasks", or null for a case without tasks. */
export const formatTaskProgress = ({ doneCount, totalCount }) =>
  totalCount > 0 ? `${doneCount} of ${totalCount} ${totalCount === 1 ? "task" : "tasks"}` : null;
