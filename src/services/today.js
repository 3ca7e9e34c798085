import { addCalendarDays } from "../../domain/calendarDate.js";
import { OPEN_CASE_STATUSES } from "../../domain/caseStatus.js";
import { toInstant } from "../../domain/zonedTime.js";
import { getPlaceholders, queryCaseRows } from "./caseRows.js";

/** The cases with a service on `date` in the organisation's time zone, earliest first. */
export const listCasesWithService = (session, { id: orgId, timeZone }, date) =>
  queryCaseRows(
    session,
    `SELECT id FROM case_index WHERE org_id = ? AND service_at >= ? AND service_at < ?
     ORDER BY service_at`,
    [
      orgId,
      toInstant(date, "00:00", timeZone),
      toInstant(addCalendarDays(date, 1), "00:00", timeZone),
    ],
  );

/** A closed case is left out, since the phone cannot reply on it. */
export const listCasesAwaitingReply = (session, orgId) =>
  queryCaseRows(
    session,
    `SELECT id FROM case_index
     WHERE org_id = ? AND status IN (${getPlaceholders(OPEN_CASE_STATUSES)}) AND is_awaiting_reply
     ORDER BY updated_at`,
    [orgId, ...OPEN_CASE_STATUSES],
  );

/** The due times of the user's unfinished tasks, other than those of closed cases. */
export const listOwnDueTimes = async ({ database, userId }, orgId) => {
  const rows = await database.all(
    `SELECT data ->> 'dueAt' AS due_at FROM documents AS tasks
     WHERE org_id = ? AND collection = 'tasks' AND is_open = 1 AND NOT is_deleted
       AND data ->> 'assigneeId' = ? AND due_at IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM case_index WHERE id = tasks.case_id AND status = 'closed')`,
    [orgId, userId],
  );
  return rows.map((row) => row.due_at);
};
