import { CREMATION } from "../options.js";
import { normalizeSearchText } from "../searchText.js";
import { isOnBody } from "./tags.js";

const isCrematory = (organisation, location) =>
  (organisation.crematoryLocations ?? []).some(
    (crematory) => normalizeSearchText(crematory) === normalizeSearchText(location),
  );

export const isChecklistRequiredAt = (organisation, tag, location) =>
  isOnBody(tag) && isCrematory(organisation, location);

export const isChecklistRequiredForRelease = (caseSummary, tag) =>
  isOnBody(tag) && caseSummary.disposition === CREMATION;

export const isPacemakerCleared = (pacemaker) => pacemaker === "no" || pacemaker === "removed";

/** An entry belongs to its author; a director or an admin may correct anyone's. */
export const canVoidEvent = (user, event) =>
  event.userId === user.id || ["director", "admin"].includes(user.role);

/** The organisation's locations, then the place of death. */
export const listLocations = (organisation, caseSummary) => [
  ...new Set([...organisation.locations, caseSummary?.placeOfDeath].filter(Boolean)),
];

/** Returns the cremation step that a case has reached: "send", "receive", or null for neither. */
export const getNextCremationStep = (caseSummary, tags) => {
  const bodyStatus = tags.find(isOnBody)?.status;
  if (bodyStatus === "sentToCremation") return "receive";
  const mayBeCremated = (caseSummary.disposition ?? CREMATION) === CREMATION;
  return bodyStatus === "inCare" && mayBeCremated ? "send" : null;
};
