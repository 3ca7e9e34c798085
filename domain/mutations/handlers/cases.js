import { newCaseRecord } from "../../caseRecord.js";
import { isReadyToActivate } from "../../caseStatus.js";
import { demographicsRecord } from "../../demographics.js";
import { intakeRecord } from "../../intake.js";
import { getCasePath } from "../../paths.js";
import { vitalsRecord } from "../../vitals.js";
import { assignCaseNumber, getCountersPath } from "../caseNumbers.js";
import { createCaseRecordHandler } from "../caseRecordHandler.js";
import { parseNewRecord } from "../recordEdits.js";
import { syncTemplateTasks } from "../templateTasks.js";
import { dismissDuplicate, flagPossibleDuplicates } from "./duplicates.js";
import { updateCase } from "./updateCase.js";

const keepNames = (...fields) => Object.fromEntries(fields.map((field) => [field, field]));

const vitalsEdit = createCaseRecordHandler({
  title: "Vitals",
  collection: "vitals",
  record: vitalsRecord,
  summaryFields: keepNames(
    "firstName",
    "middleName",
    "lastName",
    "suffix",
    "dob",
    "dod",
    "placeOfDeath",
  ),
});

const activateCompleteDraft = async (store, { caseId }) => {
  const caseSummary = await store.get(getCasePath(caseId));
  if (caseSummary.status === "draft" && isReadyToActivate(caseSummary)) {
    await store.update(getCasePath(caseId), { status: "active" });
  }
};

const createCase = {
  title: "New case",
  record: newCaseRecord,
  isCreation: true,
  getPath: ({ caseId }) => getCasePath(caseId),
  getLockKeys: ({ orgId }) => [getCountersPath(orgId)],
  validate: (store, { changedFields }, context) =>
    parseNewRecord(newCaseRecord, changedFields, context),
  apply: async (store, mutation, context) => {
    const { orgId, caseId, authorId } = mutation;
    if (await store.get(getCasePath(caseId))) return;
    const { caseType, ...vitals } = { ...newCaseRecord.blankValues, ...mutation.changedFields };
    store.set(getCasePath(caseId), {
      orgId,
      caseNumber: null,
      caseType,
      status: "draft",
      directorId: context.author.role === "director" ? authorId : null,
      createdBy: authorId,
      createdAt: context.time,
    });
    await vitalsEdit.apply(store, { ...mutation, changedFields: vitals }, context);
    await syncTemplateTasks(store, mutation, context);
  },
  finalize: async (store, mutation, context) => {
    await assignCaseNumber(store, mutation, context);
    await activateCompleteDraft(store, mutation);
    await flagPossibleDuplicates(store, mutation);
  },
};

export const caseHandlers = {
  createCase,
  updateCase,
  dismissDuplicate,
  updateVitals: {
    ...vitalsEdit,
    apply: async (store, mutation, context) => {
      await vitalsEdit.apply(store, mutation, context);
      if ("dod" in mutation.changedFields) await syncTemplateTasks(store, mutation, context);
    },
    finalize: async (store, mutation) => {
      await activateCompleteDraft(store, mutation);
      const { changedFields } = mutation;
      if ("firstName" in changedFields || "lastName" in changedFields) {
        await flagPossibleDuplicates(store, mutation);
      }
    },
  },
  updateDemographics: createCaseRecordHandler({
    title: "Demographics",
    collection: "demographics",
    record: demographicsRecord,
    summaryFields: keepNames("disposition"),
  }),
  updateIntake: createCaseRecordHandler({
    title: "First call and care alerts",
    collection: "intake",
    record: intakeRecord,
    summaryFields: keepNames(
      "pacemaker",
      "embalmingPermission",
      "embalmingDecidedBy",
      "infectionPrecautions",
    ),
  }),
};
