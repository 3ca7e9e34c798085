import { CREMATION } from "../options.js";
import { normalizeSearchText } from "../searchText.js";
import { isOnBody } from "./tags.js";

const isCrematory = (organisation, location) =>
  (organisation.crematoryLocations ?? []).some(
    (crematory) => normalizeSearchText(crematory) === normalizeSearchText(location),
  );

export const isChecklistRequiredAt = (organisation, tag, location) =>
  isOnBody(tag) && isCrematory(organisation, location);

/** Only the recorded disposition counts: a case type is a name that the organisation chose. */
export const isToBeCremated = ({ disposition }) => disposition === CREMATION;

/** Returns what releasing `tag` asks for first: "disposition", "checklist" or "recipient". */
export const getReleaseStep = (caseSummary, tag) => {
  if (!isOnBody(tag)) return "recipient";
  if (!caseSummary.disposition) return "disposition";
  return isToBeCremated(caseSummary) ? "checklist" : "recipient";
};

export const isPacemakerCleared = (pacemaker) => pacemaker === "no" || pacemaker === "removed";

/** An entry belongs to its author; a director or an admin may correct anyone's. */
export const canVoidEvent = (user, event) =>
  event.userId === user.id || ["director", "admin"].includes(user.role);

/** The organisation's locations, then the place of death. */
export const listLocations = (organisation, caseSummary) => [
  ...new Set([...organisation.locations, caseSummary?.placeOfDeath].filter(Boolean)),
];

/** Returns the step that Tracking offers next: "disposition", "send", "receive", or null. */
export const getNextCustodyStep = (caseSummary, tags) => {
  const bodyStatus = tags.find(isOnBody)?.status;
  if (bodyStatus === "sentToCremation") return "receive";
  if (bodyStatus !== "inCare") return null;
  if (!caseSummary.disposition) return "disposition";
  return isToBeCremated(caseSummary) ? "send" : null;
};
