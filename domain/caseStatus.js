export const OPEN_CASE_STATUSES = ["draft", "active", "pending"];

export const isCaseClosed = (caseSummary) => caseSummary.status === "closed";
