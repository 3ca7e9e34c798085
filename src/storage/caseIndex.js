import { CASE_RECORD_COLLECTIONS } from "../../domain/collections.js";
import { getNameKey } from "../../domain/duplicateCases.js";
import { normalizeSearchText } from "../../domain/searchText.js";
import { replaceRows } from "./replaceRows.js";

const toIndexRow = (caseSummary) => {
  const { firstName, middleName, lastName, suffix, caseNumber, dod } = caseSummary;
  const searchedParts = [firstName, middleName, lastName, suffix, caseNumber].filter(Boolean);
  // The office system can write a case directly, and one incomplete case must not stop the sync.
  const createdTime = new Date(caseSummary.createdAt ?? caseSummary.updatedAt).toISOString();
  return {
    id: caseSummary.id,
    org_id: caseSummary.orgId,
    status: caseSummary.status ?? "draft",
    case_type: caseSummary.caseType ?? null,
    last_name: getNameKey(lastName),
    first_name: getNameKey(firstName),
    // A case without a date of death sorts by the day on which it was opened.
    sort_date: `${dod ?? createdTime.slice(0, 10)} ${createdTime}`,
    updated_at: caseSummary.updatedAt,
    service_at: caseSummary.serviceAt ?? null,
    is_awaiting_reply: caseSummary.isAwaitingReply ? 1 : 0,
    // The outer spaces let a search match the start or the end of any word.
    search_text: ` ${normalizeSearchText(searchedParts.join(" "))} `,
  };
};

/** `case_index` holds the narrow columns that the case list filters, sorts and searches. */
export const updateCaseIndex = async (transaction, caseSummaries, removedCaseIds) => {
  await replaceRows(transaction, "case_index", caseSummaries.map(toIndexRow));
  for (const caseId of removedCaseIds) {
    await transaction.run("DELETE FROM case_index WHERE id = ?", [caseId]);
  }
};

/** An edit to a record may leave the case document unchanged, and still counts as an update. */
export const indexRecordUpdates = async (transaction, caseIds) => {
  if (caseIds.length === 0) return;
  await transaction.run(
    `UPDATE case_index SET updated_at = records.updated_at
     FROM (
       SELECT case_id, max(data ->> 'updatedAt') AS updated_at FROM documents
       WHERE case_id IN (SELECT value FROM json_each(?))
         AND collection IN (SELECT value FROM json_each(?))
       GROUP BY case_id
     ) AS records
     WHERE id = records.case_id AND case_index.updated_at < records.updated_at`,
    [JSON.stringify(caseIds), JSON.stringify(CASE_RECORD_COLLECTIONS)],
  );
};
