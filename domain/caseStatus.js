export const OPEN_CASE_STATUSES = ["draft", "active", "pending"];

export const CASE_STATUS_LABELS = {
  draft: "Draft",
  active: "Active",
  pending: "Pending",
  closed: "Closed",
};

// A draft becomes active on the server, when its vitals are complete. Nobody chooses that.
const NEXT_STATUSES = {
  draft: ["closed"],
  active: ["pending", "closed"],
  pending: ["active", "closed"],
  closed: [],
};

export const isCaseClosed = (caseSummary) => caseSummary.status === "closed";

/** The statuses to which a user with `role` may move a case from `status`. */
export const listNextStatuses = (status, role) =>
  NEXT_STATUSES[status].filter((nextStatus) => nextStatus !== "closed" || role === "director");

export const isReadyToActivate = ({ firstName, lastName, dod }) =>
  Boolean(firstName && lastName && dod);
