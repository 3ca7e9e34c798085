import { getCasePath } from "../../domain/paths.js";
import { formatPersonName } from "../../domain/personName.js";
import { readDocuments } from "../storage/documents.js";

/** Adds `caseName` to each of `documents`: null without a case, or when it is not cached. */
export const addCaseNames = async (database, documents) => {
  const caseIds = [...new Set(documents.map(({ caseId }) => caseId).filter(Boolean))];
  const cases = await readDocuments(database, caseIds.map(getCasePath));
  const nameByCaseId = new Map(cases.map((summary) => [summary.id, formatPersonName(summary)]));
  return documents.map((document) => ({
    ...document,
    caseName: nameByCaseId.get(document.caseId) ?? null,
  }));
};
