import { getCasePath, getCaseRecordPath } from "../paths.js";
import { mergeRecordEdit, validateRecordEdit } from "./recordEdits.js";

const pickSummaryValues = (summaryFields, changedFields) =>
  Object.fromEntries(
    Object.entries(changedFields)
      .filter(([field]) => field in summaryFields)
      .map(([field, value]) => [summaryFields[field], value]),
  );

/**
 * A handler that edits a case's one document in `collection`, creating it on the first save.
 * `summaryFields` maps each field that the case document repeats to its name there.
 */
export const createCaseRecordHandler = ({ title, collection, record, summaryFields = {} }) => {
  const getPath = ({ caseId }) => getCaseRecordPath(caseId, collection);
  return {
    title,
    record,
    getPath,
    isCaseRecord: true,
    validate: async (store, mutation, context) =>
      validateRecordEdit(record, await store.get(getPath(mutation)), mutation, context),
    apply: async (store, mutation, context) => {
      const { orgId, caseId, changedFields } = mutation;
      const document = (await store.get(getPath(mutation))) ?? { orgId, caseId };
      store.set(getPath(mutation), mergeRecordEdit(document, changedFields, context));
      const summaryValues = pickSummaryValues(summaryFields, changedFields);
      if (Object.keys(summaryValues).length === 0) return;
      await store.update(getCasePath(caseId), summaryValues);
    },
  };
};
