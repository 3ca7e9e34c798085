import { enqueueChange, getCaseTarget } from "./changes.js";

/** Changes the case's `status`, `caseType` or `directorId`. */
export const updateCaseField = (session, caseSummary, field, value) =>
  enqueueChange(
    session,
    "updateCase",
    getCaseTarget(caseSummary.orgId, caseSummary.id),
    { [field]: value },
    { [field]: caseSummary[field] ?? null },
  );

export const dismissDuplicate = (session, { orgId, id }, otherCaseId) =>
  enqueueChange(session, "dismissDuplicate", getCaseTarget(orgId, id), { otherCaseId });
