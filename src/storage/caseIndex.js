import { normalizeSearchText } from "../../domain/searchText.js";
import { replaceRows } from "./replaceRows.js";

const normalizeParts = (...parts) => normalizeSearchText(parts.filter(Boolean).join(" "));

const toIndexRow = (caseSummary) => {
  const { firstName, middleName, lastName, caseNumber, dod } = caseSummary;
  const createdTime = new Date(caseSummary.createdAt).toISOString();
  return {
    id: caseSummary.id,
    org_id: caseSummary.orgId,
    status: caseSummary.status,
    case_type: caseSummary.caseType ?? null,
    // A case without a date of death sorts by the day on which it was opened.
    sort_date: `${dod ?? createdTime.slice(0, 10)} ${createdTime}`,
    sort_name: normalizeParts(lastName, firstName, middleName),
    updated_at: caseSummary.updatedAt,
    search_text: normalizeParts(firstName, middleName, lastName, caseNumber),
  };
};

/** `case_index` holds the narrow columns that the case list filters, sorts and searches. */
export const updateCaseIndex = async (transaction, caseSummaries, removedCaseIds) => {
  await replaceRows(transaction, "case_index", caseSummaries.map(toIndexRow));
  for (const caseId of removedCaseIds) {
    await transaction.run("DELETE FROM case_index WHERE id = ?", [caseId]);
  }
};
