import { caseRecord } from "../../caseRecord.js";
import { CASE_STATUS_LABELS, isCaseClosed, listNextStatuses } from "../../caseStatus.js";
import { getCasePath } from "../../paths.js";
import { createCaseClosedRejection, createRejection } from "../errors.js";
import { areValuesEqual } from "../fieldConflicts.js";
import { readMembers } from "../members.js";
import { mergeRecordEdit, validateRecordEdit } from "../recordEdits.js";
import { syncTemplateTasks } from "../templateTasks.js";

const assertStatusChangeIsAllowed = (status, nextStatus, { role }) => {
  if (nextStatus === status || listNextStatuses(status, role).includes(nextStatus)) return;
  if (nextStatus === "closed") {
    throw createRejection("not-director", "Only a director can close a case.");
  }
  throw createRejection(
    "invalid-status",
    `A case cannot move from ${CASE_STATUS_LABELS[status]} to ${CASE_STATUS_LABELS[nextStatus]}.`,
  );
};

// The server activating a draft is nobody's edit, so it is no ground for a conflict.
const skipActivation = (baseValues) =>
  baseValues.status === "draft" ? { ...baseValues, status: "active" } : baseValues;

const changesAnything = (caseSummary, changedFields) =>
  Object.entries(changedFields).some(([name, value]) => !areValuesEqual(caseSummary[name], value));

export const updateCase = {
  title: "Case",
  record: caseRecord,
  // Two directors may close one case. `validate` refuses every other change to a closed one.
  allowsClosedCase: true,
  getPath: ({ caseId }) => getCasePath(caseId),

  validate: async (store, mutation, context) => {
    const caseSummary = await store.get(getCasePath(mutation.caseId));
    if (isCaseClosed(caseSummary) && changesAnything(caseSummary, mutation.changedFields)) {
      throw createCaseClosedRejection();
    }
    const members = await readMembers(store, mutation.orgId, [mutation.changedFields.directorId]);
    const baseValues =
      caseSummary.status === "draft" ? mutation.baseValues : skipActivation(mutation.baseValues);
    const changedFields = validateRecordEdit(
      caseRecord,
      caseSummary,
      { ...mutation, baseValues },
      { ...context, members },
    );
    if (changedFields.status) {
      assertStatusChangeIsAllowed(caseSummary.status, changedFields.status, context.author);
    }
    return changedFields;
  },

  apply: async (store, mutation, context) => {
    const caseSummary = await store.get(getCasePath(mutation.caseId));
    if (!caseSummary) return;
    store.set(caseSummary.path, mergeRecordEdit(caseSummary, mutation.changedFields, context));
    if (mutation.changedFields.caseType) await syncTemplateTasks(store, mutation, context);
  },
};
