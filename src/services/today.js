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
