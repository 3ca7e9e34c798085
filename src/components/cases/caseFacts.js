import { describeAge } from "../../../domain/age";
import { formatShortCalendarDate, isCalendarDate } from "../../../domain/calendarDate";
import { formatQuantity } from "../../../domain/quantity";
import { formatShortZonedDateTime } from "../../../domain/zonedTime";

const formatDeath = ({ dob, dod }) =>
  [`Died ${formatShortCalendarDate(dod)}`, describeAge(dob, dod)?.toLowerCase()]
    .filter(Boolean)
    .join(", ");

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
  totalCount > 0 ? `${doneCount} of ${formatQuantity(totalCount, "task")}` : null;
