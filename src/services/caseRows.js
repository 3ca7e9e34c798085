import { isCaseClosed } from "../../domain/caseStatus.js";
import { countNotesByOthers } from "../../domain/note.js";

/** A list of case rows is read again when one of these collections changes. */
export const CASE_ROW_COLLECTIONS = ["cases", "pins", "readMarkers", "tags"];

// CROSS JOIN fixes the join order, so that each id is one lookup by primary key.
const SELECT_CASE_ROWS = `
  SELECT
    cases.data AS case_data,
    (SELECT NOT is_deleted FROM documents WHERE case_id = ids.value AND collection = 'pins')
      AS is_pinned,
    (SELECT data ->> 'readNoteCount' FROM documents
      WHERE case_id = ids.value AND collection = 'readMarkers') AS read_note_count,
    (SELECT data ->> 'lastLocation' FROM documents
      WHERE case_id = ids.value AND collection = 'tags' AND NOT is_deleted
        AND data ->> 'kind' = 'decedent' AND data ->> 'isInCare'
      ORDER BY data ->> 'lastScanAt' DESC) AS location
  FROM json_each(?) AS ids CROSS JOIN documents AS cases ON cases.path = 'cases/' || ids.value
  ORDER BY ids.key`;

const countUnreadNotes = (caseSummary, userId, readNoteCount) => {
  if (isCaseClosed(caseSummary)) return 0;
  return Math.max(0, countNotesByOthers(caseSummary, userId) - readNoteCount);
};

/**
 * Returns the case summaries in the order of `caseIds`, each with `isPinned`, `unreadNoteCount`
 * and `location`, which is null unless the decedent is in the organisation's care.
 */
export const readCaseRows = async ({ database, userId }, caseIds) => {
  const rows = await database.all(SELECT_CASE_ROWS, [JSON.stringify(caseIds)]);
  return rows.map((row) => {
    const caseSummary = JSON.parse(row.case_data);
    return {
      ...caseSummary,
      isPinned: Boolean(row.is_pinned),
      unreadNoteCount: countUnreadNotes(caseSummary, userId, row.read_note_count ?? 0),
      location: row.location,
    };
  });
};

/** `sql` selects the `id` column of `case_index`. */
export const queryCaseRows = async (session, sql, params) => {
  const rows = await session.database.all(sql, params);
  return readCaseRows(
    session,
    rows.map(({ id }) => id),
  );
};

/** Returns "?, ?, ?" for an `IN` list of `values`. */
export const getPlaceholders = (values) => values.map(() => "?").join(", ");
